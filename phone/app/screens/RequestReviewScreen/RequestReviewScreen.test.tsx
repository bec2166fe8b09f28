import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { Refusal } from "@reins/protocol"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { aHost, aRequest, aUser } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { RuleEditorScreen } from "../RuleEditorScreen/RuleEditorScreen"
import { RequestReviewScreen } from "./RequestReviewScreen"

const Stack = createNativeStackNavigator()
const button = (name) => screen.queryByRole("button", { name })

async function press(name) {
  fireEvent.press(button(name))
  await standIn.pass(600)
}

/** The decisions that came with rules. */
let decisions

async function review(fields = {}, account = {}) {
  decisions = []
  standIn.routes["POST /requests/q1/decision"] = (input) => {
    decisions.push(input)
    return aRequest({ ...fields, status: "allowed" })
  }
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
  expect(decisions).toMatchObject([
    { allow: true, revision: 0, ruleDraft: [{ pattern: "du *" }, { pattern: "sort *" }] },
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
  expect(decisions).toMatchObject([{ ruleDraft: [{ pattern: "git *", within: ["~/Pictures"] }] }])
})

test("a grant can be narrowed first, and keeps its time limit", async () => {
  await review({}, { user: aUser({ isPro: true }) })
  await press("Allow for…")
  await press("Change the rule first…")
  fireEvent.press(screen.getByRole("checkbox", { name: "Exactly this" }))
  fireEvent.press(screen.getByRole("checkbox", { name: "8 h" }))
  await standIn.pass(50)
  await press("Save rule and allow")
  expect(decisions).toMatchObject([{ ruleDraft: [{ pattern: "git status", minutes: 480 }] }])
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

test("Always Allow that loses to another device's Allow claims no rule", async () => {
  await review()
  let refuse
  standIn.routes["POST /requests/q1/decision"] = () => new Promise((_, no) => (refuse = no))
  await press("Always Allow")
  await press("Save rule and allow")
  await standIn.replay({ type: "request.updated", request: aRequest({ status: "allowed" }) })
  refuse(new Refusal("already_decided", "Already decided"))
  await standIn.pass(600)
  expect(screen.getByText("Already decided, so no rule was saved")).toBeOnTheScreen()
  expect(screen.queryByText(/^Added/)).toBeNull()
  expect(button("Save rule")).toBeOnTheScreen()
})

test("the editor cannot allow what a trial found after it was opened", async () => {
  await review({ trial: "offered" })
  await press("Always Allow")
  await standIn.replay({
    type: "request.updated",
    request: aRequest({ trial: "done", revision: 1 }),
  })
  await standIn.pass(600)
  expect(button("Save rule and allow")).toBeDisabled()
})

test.each([
  ["too_large", /^Too large to try first/],
  ["needs_network", /^It needs the network/],
  ["failed", /^It could not be tried/],
])("a trial that ends as %s says so, and leaves the request to its words", async (trial, words) => {
  await review({ trial: "running" })
  expect(button("Allow")).toBeDisabled()
  expect(button("Deny")).toBeEnabled()
  await standIn.replay({ type: "request.updated", request: aRequest({ trial, revision: 2 }) })
  await standIn.pass(600)
  expect(screen.getByText(words)).toBeOnTheScreen()
  await press("Allow")
  expect(standIn.socket.sent).toMatchObject([{ allow: true, revision: 2 }])
})
