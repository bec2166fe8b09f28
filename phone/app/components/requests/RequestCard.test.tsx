import { NavigationContainer } from "@react-navigation/native"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { aHost, aRequest } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { RequestCard } from "./RequestCard"

async function show(body) {
  const request = aRequest({ target: body, preview: { kind: "command", body } })
  await standIn.signIn({}, [request])
  render(<RequestCard request={request} position={0} />, { wrapper: NavigationContainer })
}
const allow = () => screen.queryByRole("button", { name: "Allow" })

test("Allow waits until the card has stood still", async () => {
  await show("git status")
  fireEvent.press(allow())
  expect(standIn.socket.sent).toEqual([])
  await standIn.pass(600)
  fireEvent.press(allow())
  expect(standIn.socket.sent).toEqual([{ type: "decision", requestId: "q1", allow: true }])
})

test("an action too long for the card is not offered Allow", async () => {
  await show(`echo ${"a".repeat(600)}; rm x`)
  expect(allow()).toBeNull()
})

test("direction characters are spelled out, and an offline host disables Allow", async () => {
  await show("cat \u202efdp.sh")
  await standIn.pass(600)
  await standIn.replay({ type: "host.updated", host: aHost({ online: false }) })
  expect(screen.getByText("cat ‹U+202E›fdp.sh")).toBeOnTheScreen()
  expect(allow()).toBeDisabled()
})
