import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { aHost, aRequest, aUser } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { RuleEditorScreen } from "../RuleEditorScreen/RuleEditorScreen"
import { RequestReviewScreen } from "./RequestReviewScreen"

const Stack = createNativeStackNavigator()
const button = (name) => screen.queryByRole("button", { name })

async function press(name) {
  fireEvent.press(button(name))
  await standIn.pass(50)
}

async function review(fields = {}, account = {}) {
  standIn.routes["GET /agents/a1/requests"] = () => ({ items: [], next: null })
  await standIn.signIn(account, [aRequest(fields)])
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen
          name="RequestReview"
          component={RequestReviewScreen}
          initialParams={{ requestId: "q1" }}
        />
        <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  )
  await standIn.pass(600)
}

test("Always Allow takes two taps, and sends its rules with the decision", async () => {
  await review({ target: "du -sh Photos | sort -h" })
  await press("Always Allow")
  await press("Save 2 rules and allow")
  expect(standIn.socket.sent).toMatchObject([
    { type: "decision", allow: true, ruleDraft: [{ pattern: "du *" }, { pattern: "sort *" }] },
  ])
})

test("a part's rule can be left out, and widening another keeps its folders", async () => {
  await review({ target: "du -sh Photos && git status" })
  await press("Always Allow")
  await press("Remove du *")
  await press("Keep it inside folders…")
  fireEvent.changeText(screen.getByLabelText("Only inside these folders"), "~/Pictures")
  fireEvent.press(screen.getByRole("checkbox", { name: "git *" }))
  await standIn.pass(50)
  expect(screen.getByText("Does not cover this request")).toBeOnTheScreen()
  await press("Save rule and allow")
  expect(standIn.socket.sent).toMatchObject([
    { ruleDraft: [{ pattern: "git *", within: ["~/Pictures"] }] },
  ])
})

test("a grant can be narrowed first, and keeps its time limit", async () => {
  await review({}, { user: aUser({ isPro: true }) })
  await press("Allow for…")
  await press("Change the rule first…")
  fireEvent.press(screen.getByRole("checkbox", { name: "Exactly this" }))
  fireEvent.press(screen.getByRole("checkbox", { name: "8 h" }))
  await standIn.pass(50)
  await press("Save rule and allow")
  expect(standIn.socket.sent).toMatchObject([
    { ruleDraft: [{ pattern: "git status", minutes: 480 }] },
  ])
})

test("every file of a change is shown, whatever the preview leaves out", async () => {
  const preview = { kind: "diff", body: "+milk" }
  await review({ actionType: "file_write", target: "list.md", moreTargets: ["~/.bashrc"], preview })
  for (const text of ["list.md", "~/.bashrc", "+milk", "Changes a guarded place: ~/.bashrc"]) {
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen()
  }
})

test("no answer can be given while the computer is offline", async () => {
  await review({}, { hosts: [aHost({ online: false })] })
  for (const name of ["Allow", "Deny", "Always Allow", "Allow for…", "Deny with a note…"]) {
    expect(button(name)).toBeDisabled()
  }
  expect(screen.getByText("Its computer is offline")).toBeOnTheScreen()
})

test("a note survives a send that fails", async () => {
  await review()
  await press("Deny with a note…")
  fireEvent.changeText(screen.getByLabelText(/^Tell Photos/), "Use the other disk")
  await press("Deny and send")
  await standIn.replay({ type: "error", requestId: "q1", code: "internal", message: "Failed" })
  await press("Deny with a note…")
  expect(screen.getByDisplayValue("Use the other disk")).toBeOnTheScreen()
})
