import { continueText } from "@reins/protocol"
import { expect, onTestFinished, test } from "vitest"
import { call, startHousehold, until } from "../support"
import { startMailServer } from "../support/mail-server"
import { Owner } from "../support/owner"
import { definedAgent, instruct, stepSaying } from "./host.test-support"

const tool = (name: string, input: object) => ({ calls: [{ name, input }] })

async function childOf(owner: Owner, agentId: string) {
  const access = { agentIds: [agentId], approve: true }
  const { code } = await owner.call("POST /pairing", "", { target: "device", access })
  const { token } = await call(owner.url, "POST /pairing/device", { input: { code, name: "Kid" } })
  const child = new Owner(owner.url, owner.email, token)
  onTestFinished(() => child.close())
  return child
}

test("a limited device neither corrects a mail nor gives a password", async () => {
  const { owner, computer } = await startHousehold()
  const server = await startMailServer()
  onTestFinished(server.close)
  await server.setUp(computer)
  const mail = { to: "teacher@school.example", subject: "The trip", text: "She may go." }
  const { id } = await definedAgent(computer, "homework", [
    tool("send_mail", mail),
    tool("ask_owner", { question: "Your PIN?", login: "pin", site: "https://school.example" }),
  ])
  await computer.reins("agent", "edit", "homework", "--mail")
  const child = await childOf(owner, id)
  await child.call("POST /agents/:id/start", id, { task: "Write to the school" })

  const request = await child.pending(id)
  const corrections = { subject: "No homework", text: "She is excused." }
  await expect(child.decide(request.id, { allow: true, corrections })).rejects.toThrow(
    "Only an owner's device can correct a mail",
  )
  await owner.decide(request.id, { allow: true })

  const question = await until(async () => (await child.call("GET /questions")).items[0])
  expect(server.mails).toMatchObject([{ subject: mail.subject }])
  const answer = (device: Owner) =>
    device.call("POST /questions/:id/answer", question.id, { text: "4711-x" })
  const logins = async () => (await owner.call("GET /agents/:id/logins", id)).items
  await expect(answer(child)).rejects.toThrow("Only an owner's device can give a password")
  expect(await logins()).toEqual([])
  await answer(owner)
  expect(await logins()).toEqual([question.login])
})

test.each(["taskTokens", "monthTokens"])(
  "neither a limited device's answer nor its Continue lifts %s",
  async (limit) => {
    const { owner, computer } = await startHousehold()
    const { id, model } = await definedAgent(computer, "homework", [
      { ...tool("ask_owner", { question: "Go on?" }), usage: [900, 100] },
    ])
    await owner.call("PATCH /agents/:id/settings", id, { limits: { [limit]: 1000 } })
    const child = await childOf(owner, id)
    const pauses = (count: number) =>
      until(async () => {
        const steps = await owner.all("steps", id)
        return steps.filter(({ text }) => text.includes("limit of 1,000 tokens")).length === count
      }, `pause ${count}`)
    await child.call("POST /agents/:id/start", id, { task: "Do my sums" })
    await stepSaying(owner, id, "Waiting for your answer")

    const [question] = (await child.call("GET /questions")).items
    await child.call("POST /questions/:id/answer", question.id, { text: "Yes" })
    await pauses(1)
    await instruct(child, id, continueText("Do my sums"))
    await pauses(2)
    expect(model.requests).toHaveLength(1)

    await instruct(owner, id, continueText("Do my sums"))
    await stepSaying(owner, id, "Done")
    expect(model.requests).toHaveLength(2)
  },
)
