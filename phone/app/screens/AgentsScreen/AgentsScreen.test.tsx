import { NavigationContainer } from "@react-navigation/native"
import { fireEvent, render, screen, within } from "@testing-library/react-native"
import { ConfirmationHost } from "@/components"
import { aHost, anAgent, aRequest } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { AgentsScreen } from "./AgentsScreen"
import { lineUp } from "./lineUp"

const agent = (id, status, fields = {}) => anAgent({ id, name: id, status, ...fields })

async function show(agents, state = {}, pending = []) {
  await standIn.signIn({ agents, ...state }, pending)
  render(
    <NavigationContainer>
      <AgentsScreen />
      <ConfirmationHost />
    </NavigationContainer>,
  )
  await standIn.pass(600)
}

test("those that wait come first, and archiving hides only an agent at rest", () => {
  const archived = { archived: true }
  const agents = [
    agent("away", "offline", { pendingCount: 1 }),
    agent("busy", "running", archived),
    agent("calm", "idle"),
    agent("old", "stopped", archived),
    agent("waits", "waiting", archived),
  ]
  expect(lineUp(agents)).toEqual({ listed: ["waits", "busy", "calm", "away"], archived: ["old"] })
})

test("a row names the host, the wish, the demo, and a share that is never rounded up", async () => {
  const fields = { demo: true, pendingCount: 1, askedCount: 1, automaticCount: 999 }
  await show([agent("a1", "waiting", fields)], {}, [aRequest({ target: "cat \u202efdp.sh" })])
  const row = within(screen.getByTestId("agent-row"))
  const texts = ["demo", "waiting · 1", /^Asks: [^\u202e]+$/, "study-pc", "99% on its own"]
  for (const text of texts) expect(row.getByText(text)).toBeOnTheScreen()
})

test("a script's row says what it will do to files, and not its words", async () => {
  const counts = { created: 0, changed: 0, moved: 170, deleted: 30 }
  const changes = { counts, items: [], total: 200, intoFolders: 6, deletedBytes: 0 }
  await show([agent("a1", "waiting")], {}, [aRequest({ target: "bash tidy.sh", changes })])
  expect(screen.getByText("Asks: Moves 170 files into 6 folders and deletes 30")).toBeOnTheScreen()
})

test("Stop all reaches every agent that may be running, and no other", async () => {
  const hosts = [aHost(), aHost({ id: "h2", online: false })]
  await show(
    [agent("idle", "idle"), agent("done", "stopped"), agent("unseen", "stopped", { hostId: "h2" })],
    { hosts },
  )
  fireEvent.press(screen.getByRole("button", { name: "Stop all" }))
  await standIn.replay({ type: "agent.status", agent: agent("late", "running") })
  fireEvent.press(screen.getByRole("button", { name: "Stop them all" }))
  await standIn.pass(1)
  expect(standIn.socket.sent).toMatchObject(
    ["idle", "unseen", "late"].map((agentId) => ({ type: "stop", agentId })),
  )
})
