import { isoTime, Refusal } from "@reins/protocol"
import { anInstruction } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { startAgent, useInstructions } from "."

const START = "POST /agents/a1/start"
const onItsWay = ({ id, task }) =>
  anInstruction({ id, text: task, starts: true, state: "sending", sentAt: isoTime(Date.now()) })
const held = () => Object.values(useInstructions.getState().byId)

beforeEach(() => standIn.signIn())

test("a task keeps its id until the relay has it, and fails after 15 s like an instruction", async () => {
  const ids = []
  standIn.routes[START] = (input) => {
    if (ids.push(input.id) === 1) throw new Refusal("unavailable", "Busy")
    return { ok: true, message: onItsWay(input) }
  }
  expect((await startAgent("a1", "Sort the post")).ok).toBe(false)
  expect((await startAgent("a1", "Sort the post")).ok).toBe(true)
  expect(ids[1]).toBe(ids[0])

  standIn.socket.close()
  await standIn.pass(1000)
  await standIn.connect()
  expect(standIn.socket.sent).toEqual([])
  await standIn.pass(15_000)
  expect(held()).toMatchObject([{ text: "Sort the post", state: "failed" }])

  await startAgent("a1", "Sort the post")
  expect(ids[2]).not.toBe(ids[0])
})

test("a slow answer does not undo the receipt that overtook it", async () => {
  standIn.routes[START] = async (input) => {
    const message = onItsWay(input)
    await standIn.replay({ type: "message.ack", message: { ...message, state: "delivered" } })
    return { ok: true, message }
  }
  await startAgent("a1", "Sort the post")
  expect(held()).toMatchObject([{ state: "delivered" }])
})
