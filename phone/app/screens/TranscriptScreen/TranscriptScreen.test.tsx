import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { NavigationContainer } from "@react-navigation/native"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { Image } from "react-native"
import { ToastHost } from "@/components"
import { sendInstruction } from "@/models"
import { AgentIdContext, type AgentTabParams } from "@/routes"
import { aStep } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { announceFailedInstructions } from "./failureNotices"
import { Markdown } from "@/components/steps/Markdown"
import { TranscriptScreen } from "./TranscriptScreen"

const Tabs = createBottomTabNavigator<AgentTabParams>()

async function open() {
  render(
    <NavigationContainer>
      <AgentIdContext value="a1">
        <Tabs.Navigator tabBar={() => null}>
          <Tabs.Screen name="Transcript" component={TranscriptScreen} />
        </Tabs.Navigator>
      </AgentIdContext>
    </NavigationContainer>,
  )
  await standIn.pass(200)
}

beforeEach(() => standIn.signIn())

test("a failed load offers Retry, and Markdown shows no image and no hidden character", async () => {
  await open()
  const text =
    "# Plan\n![chart](https://spy.example/a.png)\n\n- use `rm --force`\u202e\n\n| a |\n|-|\n| b |"
  standIn.routes["GET /agents/a1/steps"] = () => ({ items: [aStep(1, { text })], next: null })
  fireEvent.press(screen.getByLabelText("Retry"))
  await standIn.pass(200)
  expect(screen.getByText("use rm --force‹U+202E›")).toBeTruthy()
  expect(screen.getByText("Image: chart")).toBeTruthy()
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([])
})

test.each([
  ["endless emphasis", `${"*".repeat(9000)}deep${"*".repeat(9000)}`],
  ["endless quotes", `${">".repeat(5000)} deep`],
  ["only a link definition", "[deep]: https://shop.example"],
])("a thought of %s is shown as it was written", (_, text) => {
  render(<Markdown text={text} />)
  expect(screen.getByText(text)).toBeTruthy()
})

test("a double tap on Send sends once, and the row tells of the failure", async () => {
  standIn.routes["GET /agents/a1/steps"] = () => ({ items: [], next: null })
  await open()
  fireEvent.changeText(screen.getByLabelText("Message Photos"), "Buy milk too")
  fireEvent.press(screen.getByLabelText("Send"))
  fireEvent.press(screen.getByLabelText("Send"))
  await standIn.pass(15_000)
  expect(standIn.socket.sent.filter(({ type }) => type === "message")).toHaveLength(1)
  expect(screen.getByText("Didn't reach Photos")).toBeTruthy()
})

test("away from the transcript, a failure is still told", async () => {
  const stop = announceFailedInstructions()
  render(<ToastHost />)
  sendInstruction("a1", "Buy milk too")
  await standIn.pass(15_000)
  stop()
  expect(screen.getByText("Didn't reach Photos")).toBeTruthy()
})
