import { NavigationContainer } from "@react-navigation/native"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { aHost, aRequest } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { RequestCard } from "./RequestCard"

async function show(body) {
  const request = aRequest({ target: body, preview: { kind: "command", body } })
  await standIn.signIn({}, [request])
  render(<RequestCard request={request} />, { wrapper: NavigationContainer })
}
const allow = () => screen.queryByRole("button", { name: "Allow" })

test("Allow waits until the card has stood still", async () => {
  await show("git status")
  fireEvent.press(allow())
  expect(standIn.socket.sent).toEqual([])
  await standIn.pass(600)
  fireEvent.press(allow())
  expect(standIn.socket.sent).toEqual([
    { type: "decision", requestId: "q1", allow: true, revision: 0 },
  ])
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

const deleted = (name) => ({ kind: "deleted", path: `/home/owner/Pictures/${name}`, bytes: 10 })
function tried(names, fields = {}) {
  const counts = { created: 0, changed: 0, moved: 0, deleted: names.length }
  const items = names.map(deleted)
  return aRequest({
    actionType: "file_delete",
    scene: { ...aRequest().scene, sandbox: "overlay" },
    trial: "done",
    revision: 1,
    changes: { counts, items, total: items.length, intoFolders: 0, deletedBytes: 10 },
    ...fields,
  })
}
const card = (request) => <RequestCard request={request} />

test("a finger that came down before a trial ended allows nothing", async () => {
  await show("git status")
  await standIn.pass(600)
  fireEvent(allow(), "pressIn")
  screen.rerender(card(tried(["a.jpg"])))
  await standIn.pass(600)
  fireEvent.press(allow())
  expect(standIn.socket.sent).toEqual([])

  fireEvent(allow(), "pressIn")
  fireEvent.press(allow())
  expect(standIn.socket.sent).toMatchObject([{ allow: true, revision: 1 }])
})

test("Allow stands on a card only beside every file that it deletes", async () => {
  await show("git status")
  screen.rerender(card(tried(["a", "b", "c"])))
  expect(allow()).toBeOnTheScreen()
  screen.rerender(card(tried(["a", "b", "c", "d"])))
  expect(allow()).toBeNull()
})

test.each([
  ["a command in the sandbox", "shell_command", "command", "overlay", {}, true],
  ["an unconfined command", "shell_command", "command", "overlay", { unconfined: true }, false],
  ["a command with no sandbox", "shell_command", "command", "none", {}, false],
  ["a command on a Mac", "shell_command", "command", "read_only", {}, false],
  ["the delete tool with no sandbox", "file_delete", "text", "none", {}, true],
  ["a script's own delete", "file_delete", "text", undefined, {}, false],
])("deleted files are said to be kept: %s", async (_, actionType, kind, sandbox, more, kept) => {
  await show("git status")
  const target = kind === "command" ? "rm a.jpg" : "a.jpg"
  const scene = { ...aRequest().scene, sandbox }
  screen.rerender(
    card(aRequest({ actionType, target, preview: { kind, body: target }, scene, ...more })),
  )
  expect(!!screen.queryByText(/kept for 30 days/)).toBe(kept)
})
