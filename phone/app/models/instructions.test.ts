import { isoTime, type FromPhone, type OutboundMessage } from "@reins/protocol"
import { anInstruction, anAgent } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import {
  loadInstructions,
  retryInstruction,
  sendInstruction,
  takeBackInstruction,
  useInstructions,
} from "."

const held = () => Object.values(useInstructions.getState().byId)
const sentMessages = () => standIn.socket.sent.filter(({ type }: FromPhone) => type === "message")
const acknowledge = (fields: Partial<OutboundMessage>) =>
  standIn.replay({ type: "message.ack", message: { ...held()[0]!, ...fields } })

async function reconnect() {
  standIn.socket.close()
  await standIn.pass(1000)
  await standIn.connect()
}

beforeEach(() => standIn.signIn())

test("with no answer it fails at 15 s, and Retry sends the same id with a new deadline", async () => {
  sendInstruction("a1", "  Buy milk too\n", { source: "voice" })
  const { id, sentAt } = held()[0]!
  await standIn.pass(14_999)
  expect(held()).toMatchObject([{ state: "sending", text: "Buy milk too" }])
  await standIn.pass(1)
  expect(held()).toMatchObject([{ state: "failed" }])

  retryInstruction(id)
  retryInstruction(id)
  expect(sentMessages()).toMatchObject([
    { id, sentAt, source: "voice" },
    { id, sentAt: isoTime(Date.parse(sentAt) + 15_000), source: "voice" },
  ])
})

test("a reconnection resends in order what is within its 15 s, and never what failed", async () => {
  sendInstruction("a1", "Failed")
  await standIn.pass(15_000)
  sendInstruction("a1", "First")
  sendInstruction("a1", "Second")
  const first = sentMessages().slice(1)
  await reconnect()
  expect(sentMessages()).toEqual(first)
})

test("a message whose acknowledgement was lost turns from failed to delivered", async () => {
  sendInstruction("a1", "Buy milk too")
  await standIn.pass(15_000)
  const items = [{ ...held()[0], state: "delivered" }]
  standIn.routes["GET /agents/a1/messages"] = () => ({ items, next: null })
  await reconnect()
  expect(held()).toEqual(items)
})

test("a slow list does not undo a receipt that came meanwhile", async () => {
  const read = anInstruction({ readAt: isoTime(Date.now()) })
  standIn.routes["GET /agents/a1/messages"] = () =>
    new Promise((resolve) => setTimeout(resolve, 500, { items: [anInstruction()], next: null }))
  void loadInstructions("a1")
  await standIn.replay({ type: "message.ack", message: read })
  await standIn.pass(500)
  expect(held()).toEqual([read])
})

test("nothing is sent when empty, too long, stopped or offline", async () => {
  const refusal = (text: string) => {
    const outcome = sendInstruction("a1", text)
    return outcome.ok || outcome.problem.message
  }
  expect(refusal(" \n")).toBe("Enter a message")
  expect(refusal("x".repeat(4001))).toBe("A message is at most 4,000 characters")
  await standIn.replay({ type: "agent.status", agent: anAgent({ status: "stopped" }) })
  expect(refusal("Hello")).toBe("Agent is stopped")
  await standIn.replay({ type: "agent.status", agent: anAgent() })
  standIn.socket.close()
  expect(refusal("Hello")).toMatch(/^Can't reach the relay/)
  expect([held(), sentMessages()]).toEqual([[], []])
})

test("a refused message keeps its words until it is discarded", async () => {
  sendInstruction("a1", "Buy milk too")
  const messageId = held()[0]!.id
  await standIn.replay({
    type: "error",
    code: "agent_stopped",
    message: "Agent is stopped",
    messageId,
  })
  expect(held()).toMatchObject([{ state: "failed", refusal: "Agent is stopped" }])
  void takeBackInstruction(messageId)
  await standIn.replay({ type: "error", code: "not_found", message: "No such message", messageId })
  expect(held()).toEqual([])
})

test("a message is taken back only when the host says so", async () => {
  await standIn.replay({ type: "message.ack", message: anInstruction() })
  void takeBackInstruction("m1")
  await acknowledge({})
  expect(held()).toMatchObject([{ takingBack: true, unreadCause: null }])
  await acknowledge({ unreadCause: "taken_back" })
  expect(held()).toMatchObject([{ unreadCause: "taken_back" }])
})
