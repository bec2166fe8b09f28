import { NavigationContainer } from "@react-navigation/native"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { useSession } from "@/models"
import { standIn } from "@/standIns/relay.test-support"
import { SignInScreen } from "./SignInScreen"

async function submit(fields, name) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(screen.getByLabelText(label), text)
  }
  fireEvent.press(screen.getByRole("button", { name }))
  await standIn.pass(10)
}

test("the native app asks for its relay, and will not sign in over plain HTTP", async () => {
  render(<SignInScreen />, { wrapper: NavigationContainer })
  await submit({ "Relay address": "http://relay.test", Email: "owner@example.com" }, "Send code")
  expect(screen.getByText(/Use the https:\/\/ address/)).toBeOnTheScreen()

  await submit({ "Relay address": " Relay.test:8787/app/agents " }, "Send code")
  await submit({ "One-time code": "123456" }, "Sign in")
  expect(screen.getByText("That code is not right")).toBeOnTheScreen()
  await submit({ "One-time code": "000000" }, "Sign in")
  expect(useSession.getState().role).toBe("owner")
  expect(standIn.socket.url).toBe("wss://relay.test:8787/ws")
})
