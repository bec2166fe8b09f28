import { isoTime } from "@reins/protocol"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { anInstruction } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { QuestionCard } from "./QuestionCard"

const button = (name) => screen.getByRole("button", { name })

test("an answer that did not arrive says so, and Retry sends the same one again", async () => {
  const asked = { question: "Which?", choices: ["This", "That"], createdAt: isoTime(Date.now()) }
  const question = { id: "k1", agentId: "a1", runId: "run1", ...asked }
  const sent = []
  standIn.routes["POST /questions/k1/answer"] = (input) => {
    sent.push(input)
    return anInstruction({ ...input, state: "sending" })
  }
  await standIn.signIn({ questions: [question] })
  render(<QuestionCard question={question} />)
  await standIn.pass(600)
  fireEvent.press(button("This"))
  await standIn.pass(50)
  expect(screen.getByText("Sending “This”")).toBeOnTheScreen()
  expect(button("That")).toBeDisabled()

  await standIn.replay({
    type: "message.ack",
    message: anInstruction({ ...sent[0], state: "failed" }),
  })
  expect(screen.getByText("Didn't reach Photos: “This”")).toBeOnTheScreen()
  fireEvent.press(button("Retry"))
  await standIn.pass(50)
  expect(sent).toEqual([sent[0], sent[0]])
})
