import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { Refusal } from "@reins/protocol"
import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { Linking, Platform } from "react-native"
import { forgetSession, useSession } from "@/models"
import { rootNavigation } from "@/routes"
import { SettingsScreen } from "@/screens/SettingsScreen/SettingsScreen"
import { relayLink } from "@/services/socket"
import { tray } from "@/standIns/notifications.test-support"
import { anAgent, aRequest, aUser } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { watchNotices } from "./watchNotices"

const Stack = createNativeStackNavigator()
const Review = () => null
const pro = (notify = {}) => aUser({ isPro: true, notify: { requests: true, ...notify } })
const ask = (fields) => standIn.replay({ type: "request.new", request: aRequest(fields) })
const command = (body) => ({ target: body, preview: { kind: "command", body } })
const shown = (id) => tray.shown.get(`request:${id}`)
const buttonsOn = (id) =>
  tray.categories[shown(id).content.categoryIdentifier].map((one) => one.buttonTitle)
let stop

async function mount() {
  render(
    <NavigationContainer ref={rootNavigation}>
      <Stack.Navigator>
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="RequestReview" component={Review} />
      </Stack.Navigator>
    </NavigationContainer>,
  )
  await standIn.pass(0)
}

async function start(user, { version = 34, permission = "undetermined" } = {}) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version)
  tray.permission = permission
  stop = watchNotices()
  await standIn.signIn({ user })
  await mount()
}

async function killAndTap(action) {
  stop()
  screen.unmount()
  useSession.setState({ role: "starting" })
  tray.tap(shown("q1"), action)
  stop = watchNotices()
  await standIn.pass(0)
  await mount()
}

afterEach(() => stop())

test("without Pro a request shows in the app only, until it is decided", async () => {
  await start(aUser())
  await ask()
  expect(screen.getByText("Photos is asking")).toBeOnTheScreen()
  expect([tray.shown.size, tray.permission]).toEqual([0, "undetermined"])
  await standIn.replay({ type: "request.updated", request: aRequest({ status: "denied" }) })
  expect(screen.queryByText("Photos is asking")).toBeNull()
})

test("with Pro it names the agent and the action, and its buttons need an unlocked phone", async () => {
  await start(pro({ timeSensitive: true }))
  await ask({ ...command("rm notes.txt"), summary: "Nothing to worry about" })
  expect(tray.permission).toBe("granted")
  expect(shown("q1").content).toMatchObject({
    title: "Photos is asking",
    body: expect.stringMatching(/^Deletes [^]*\nrm notes\.txt$/),
    interruptionLevel: "timeSensitive",
  })
  const options = { opensAppToForeground: true, isAuthenticationRequired: true }
  expect(tray.categories.whole).toEqual([
    { identifier: "allow", buttonTitle: "Allow", options },
    { identifier: "deny", buttonTitle: "Deny", options },
  ])
})

test.each([
  { target: `echo ${"a".repeat(100)}; rm x` },
  { preview: { kind: "diff", body: "+a\n+b\n+c\n+d" } },
  { moreTargets: ["/etc/hosts"] },
  { unreadable: true },
  { unconfined: true },
  { folders: ["/home/owner/Documents"] },
  command("echo \u202etxt.a"),
])(
  "an action that cannot be shown in full offers Review in place of Allow (%#)",
  async (fields) => {
    await start(pro())
    await ask(fields)
    expect(buttonsOn("q1")).toEqual(["Review", "Deny"])
    expect(shown("q1").content.interruptionLevel).toBe("active")
  },
)

test("Android 11, which cannot insist on unlocking, offers only Review", async () => {
  await start(pro(), { version: 30 })
  await ask()
  expect(buttonsOn("q1")).toEqual(Platform.OS === "android" ? ["Review"] : ["Allow", "Deny"])
})

test("it is withdrawn once decided, while away too, and all are at sign-out", async () => {
  await start(pro())
  for (const id of ["q1", "q2", "q3"]) await ask({ id })
  await standIn.replay({ type: "request.updated", request: aRequest({ status: "allowed" }) })
  expect([...tray.shown.keys()]).toEqual(["request:q2", "request:q3"])
  await standIn.connect({ user: pro() }, [aRequest({ id: "q3" })])
  expect([...tray.shown.keys()]).toEqual(["request:q3"])
  await act(forgetSession)
  await standIn.pass(0)
  expect(tray.shown.size).toBe(0)
})

test("this device's own switches say what notifies it", async () => {
  const notify = { requests: true, questions: true, failures: true, finished: true }
  const device = { id: "d1", name: "Phone", current: true, notify }
  standIn.routes["GET /devices"] = () => ({ items: [device], next: null })
  standIn.routes["PATCH /devices/d1"] = (patch) => ({
    ...device,
    notify: { ...notify, ...patch.notify },
  })
  await start(pro())
  await standIn.connect({ user: pro(), deviceId: "d1" })
  fireEvent.press(screen.getByRole("switch", { name: "New requests" }))
  await standIn.pass(0)
  await ask()
  const titles = () => [...tray.shown.values()].map(({ content }) => content.title)
  const question = { id: "u1", agentId: "a1", question: "Which bill?", choices: [] }
  await standIn.replay({ type: "question.new", question })
  await standIn.replay({ type: "agent.status", agent: anAgent({ result: "done" }) })
  expect(titles()).toEqual(["Photos has a question", "Photos has finished"])
  const attention = { kind: "failed", cause: "No model", at: "2027-01-06T09:00:00Z" }
  await standIn.replay({ type: "question.closed", questionId: "u1", agentId: "a1" })
  await standIn.replay({ type: "agent.status", agent: anAgent({ attention }) })
  expect(titles()).toEqual(["Photos has failed"])
})

test("in the background, where Android freezes timers, a request notifies at once", async () => {
  await start(pro())
  relayLink.setLooking(false)
  for (const id of ["q1", "q2"]) {
    await act(async () =>
      standIn.socket.replay([{ type: "request.new", request: aRequest({ id }) }]),
    )
  }
  expect(tray.shown.size).toBe(2)
  relayLink.setLooking(true)
})

test.each(["allow", "deny"])("%s works from a cold start, once", async (action) => {
  await start(pro())
  await ask({ revision: 2 })
  const decide = jest.fn(() => aRequest({ status: "allowed" }))
  standIn.routes["POST /requests/q1/decision"] = decide
  await killAndTap(action)
  stop()
  stop = watchNotices()
  await standIn.pass(0)
  expect(decide.mock.calls).toEqual([[{ allow: action === "allow", revision: 2 }]])
})

test.each(["default", "allow"])(
  "a %s tap that decides nothing opens the request",
  async (action) => {
    await start(pro())
    await ask()
    standIn.routes["POST /requests/q1/decision"] = () => {
      throw new Refusal("already_decided", "Already decided")
    }
    await killAndTap(action)
    expect(rootNavigation.getCurrentRoute()).toMatchObject({ params: { requestId: "q1" } })
  },
)

test("when notifications are denied, Settings links to system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue()
  await start(pro(), { permission: "denied" })
  fireEvent.press(screen.getByRole("button", { name: "Open settings" }))
  expect(openSettings).toHaveBeenCalled()
})
