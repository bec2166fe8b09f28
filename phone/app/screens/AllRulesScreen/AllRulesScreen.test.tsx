import { NavigationContainer } from "@react-navigation/native"
import { isoTime, Refusal } from "@reins/protocol"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { anAgent, aRule } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { AllRulesScreen } from "./AllRulesScreen"

async function show(listRules) {
  standIn.routes["GET /agents/a1/rules"] = listRules
  await standIn.signIn()
  render(<AllRulesScreen />, { wrapper: NavigationContainer })
  await standIn.pass(50)
}

test("a grant counts down to expired, and is marked until its host has it", async () => {
  const grant = aRule({ kind: "temporary", expiresAt: isoTime(Date.now() + 5000) })
  await show(() => ({ items: [grant], next: null }))
  expect(screen.getByText("0:05 left")).toBeOnTheScreen()
  expect(screen.getByText("not on study-pc yet")).toBeOnTheScreen()

  const agent = anAgent({ rulesVersion: 1, hostRulesVersion: 1 })
  await standIn.replay({ type: "agent.status", agent })
  expect(screen.queryByText("not on study-pc yet")).toBeNull()
  await standIn.pass(6000)
  expect(screen.getByText("expired")).toBeOnTheScreen()
})

test("rules that failed to load are not shown as none, and Retry brings them", async () => {
  await show(() => {
    throw new Refusal("unavailable", "The database is busy")
  })
  expect(screen.getByText("The database is busy")).toBeOnTheScreen()
  expect(screen.queryByText(/No rules yet/)).toBeNull()

  standIn.routes["GET /agents/a1/rules"] = () => ({ items: [aRule()], next: null })
  fireEvent.press(screen.getByRole("button", { name: "Retry" }))
  await standIn.pass(50)
  expect(screen.getByText("git *")).toBeOnTheScreen()
})

test("a trial rule says that it needs a sandbox", async () => {
  const rule = aRule({ pattern: "*", trial: true, within: ["~/Pictures"] })
  await show(() => ({ items: [rule], next: null }))
  expect(screen.getByText(/because it has no sandbox/)).toBeOnTheScreen()
})
