import { expect, it, onTestFinished } from "vitest"
import { call, startWorld } from "../support"
import { Terminal } from "../support/terminal"

it("lets the relay's keeper replace a lost phone and invite a partner, and no agent", async () => {
  const computer = await (await startWorld()).unpairedComputer()
  expect((await computer.reins("devices")).stderr).toContain("the relay's computer")
  const terminal = new Terminal(await computer.launch(["start", "--port", "0"]))
  const url = await terminal.address()
  const lost = await terminal.signIn(url)
  onTestFinished(() => lost.close())
  const [{ id }] = (await lost.call("GET /devices")).items
  await lost.call("PATCH /devices/:id", id, { name: "Old phone" })
  expect((await computer.reins("devices")).stdout).toMatch(/Old phone +owner@home.example/)

  const fromRun = await computer.reins("run", "sly", "--", "reins", "devices", "add")
  expect(fromRun).toMatchObject({ code: 2, stdout: "" })
  expect((await computer.reins("devices", "sign-out", "Tablet")).stderr).toContain("No device")
  await computer.reins("devices", "sign-out", "old phone")
  await expect(lost.call("GET /agents")).rejects.toMatchObject({ status: 401 })

  const [, code] = /enter (\w{8})/.exec((await computer.reins("devices", "add")).stdout)
  const { user } = await call(url, "POST /pairing/device", { input: { code, name: "New phone" } })
  expect(user.email).toBe(lost.email)

  const { stdout } = await computer.reins("invite", "Partner@home.example")
  expect(stdout).toMatch(/owner@home.example +has an account\npartner@home.example +may sign up/)
  const removed = await computer.reins("invite", "partner@home.example", "--remove", "--json")
  expect(JSON.parse(removed.stdout)).toEqual({ accounts: [lost.email], invited: [] })
})
