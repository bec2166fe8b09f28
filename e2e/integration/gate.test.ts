import { describe, expect, test } from "vitest"
import { until } from "../support"
import { workerWith } from "./sandbox.test-support"

describe("a file tool is judged together with its changes", () => {
  const empty = async (worker) => {
    await worker.use("read_file", { path: "list.txt" })
    return worker.use("write_file", { path: "list.txt", content: "" })
  }

  test("emptying a file is a delete, which no write rule approves", async () => {
    const { worker, files, answer } = await workerWith({ "list.txt": "milk\n" })
    await worker.choose("work")
    const result = empty(worker)
    expect(await answer(false)).toMatchObject({ actionType: "file_delete", status: "pending" })
    await result
    expect(files()).toEqual({ "list.txt": "milk\n" })
  })

  test("a Never rule for deleting it denies that", async () => {
    const { worker, owner, files, path } = await workerWith({ "list.txt": "milk\n" })
    await worker.choose("work")
    const never = { actionType: "file_delete", pattern: path("list.txt"), effect: "deny" } as const
    await owner.addRule(worker.id, never)
    expect(await empty(worker)).toMatch(/Denied by rule/)
    expect(files()).toEqual({ "list.txt": "milk\n" })
  })
})

describe("a command that a rule started", () => {
  test.each([0, 2])("is one request, when it takes %i seconds", async (seconds) => {
    const script = `sleep ${seconds}; rm a.txt`
    const { worker, allowRule, answer, requests, steps } = await workerWith({
      "a.txt": "a",
      script,
    })
    await allowRule("bash script")
    const result = worker.shell("bash script")
    const { id } = await answer(true)
    await result
    expect(await requests()).toMatchObject([{ id, actionType: "file_delete", status: "allowed" }])
    const cards = (await steps()).filter(({ kind }) => kind === "tool_call")
    expect(cards.map(({ callId }) => callId)).toEqual([id])
  })

  async function underWay(command: string) {
    const house = await workerWith({})
    await house.worker.choose("work")
    await house.owner.send({ type: "resume", agentId: house.worker.id, lastSeq: 0 })
    const result = house.worker.shell(command)
    await house.owner.frame("step.draft", ({ text }) => text.includes("begun"))
    return { ...house, result }
  }

  test("runs to its end and lands, while an instruction waits", async () => {
    const { worker, owner, result, files } = await underWay("echo begun; sleep 3; echo a > a.txt")
    await worker.instruct("Tell me when finished")
    await owner.frame("message.ack", ({ message }) => message.state === "delivered")
    expect(files()).toEqual({})
    expect(await result).toBe("begun")
    expect(files()).toEqual({ "a.txt": "a\n" })
  })

  test.each(["Interrupt", "Stop"])("keeps what it printed after %s", async (how) => {
    const { worker, owner, steps, files } = await underWay("touch a.txt; echo begun; sleep 600")
    if (how === "Stop") await owner.send({ type: "stop", agentId: worker.id })
    else await worker.instruct("Leave it", true)
    const cut = await until(async () => (await steps()).find(({ text }) => /Cut off/.test(text)))
    expect(cut.text).toContain("begun")
    expect(files()).toEqual({})
  })
})

test.each([`rm "$(tr + / <<< a+list.txt)"`, `echo milk > "$(tr + / <<< a+list.txt)"`])(
  "allowed unseen, %s shows what is lost before it lands",
  async (command) => {
    const before = { "a/list.txt": Array.from({ length: 40 }, (_, n) => `item ${n}\n`).join("") }
    const { worker, files, answer } = await workerWith(before)
    const result = worker.shell(command)
    expect((await answer(true)).changes).toBeUndefined()
    expect((await answer(false)).changes.total).toBe(1)
    await result
    expect(files()).toEqual(before)
  },
)
