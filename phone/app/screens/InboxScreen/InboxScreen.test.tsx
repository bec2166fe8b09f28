import { NavigationContainer } from "@react-navigation/native"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { aRequest } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { InboxScreen } from "./InboxScreen"

const firstAllow = () => screen.getAllByRole("button", { name: "Allow" })[0]

beforeEach(async () => {
  await standIn.signIn({}, [aRequest(), aRequest({ id: "q2" })])
  render(<InboxScreen />, { wrapper: NavigationContainer })
  await standIn.pass(600)
})

test.each(["q1", "q2"])("when %s leaves, a second tap does not allow the other", async (id) => {
  await standIn.replay({ type: "request.updated", request: aRequest({ id, status: "allowed" }) })
  fireEvent.press(firstAllow())
  expect(standIn.socket.sent).toEqual([])
  await standIn.pass(600)
  fireEvent.press(firstAllow())
  expect(standIn.socket.sent).toMatchObject([{ requestId: id === "q1" ? "q2" : "q1" }])
})

test("a request that joins the end does not hold up the others", async () => {
  await standIn.replay({ type: "request.new", request: aRequest({ id: "q3" }) })
  fireEvent.press(firstAllow())
  expect(standIn.socket.sent).toMatchObject([{ requestId: "q1", allow: true }])
})
