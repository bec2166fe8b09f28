import type { ToPhone } from "@reins/protocol"
import { flushCache, openCache } from "@/services/storage/offlineCache"
import { anAgent, aStep } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import {
  GATHER_MS,
  loadNewerSteps,
  loadOlderSteps,
  openTranscript,
  setReadingAtEnd,
  showStep,
  useTranscripts,
} from "."
import { WINDOW } from "./stepWindow"

const range = (from: number, through: number) =>
  Array.from({ length: through - from + 1 }, (_, index) => from + index)
const held = () => useTranscripts.getState().byAgent.a1!
const seqs = () => held().steps.map(({ seq }) => seq)
const lastSent = () => standIn.socket.sent.at(-1)

let stored: number
let close: () => void

async function replay(...frames: ToPhone[]) {
  await standIn.replay(...frames)
  await standIn.pass(GATHER_MS)
}

function arrive(from: number, through: number, fields = {}) {
  stored = Math.max(stored, through)
  const steps = range(from, through).map((seq) => aStep(seq, fields))
  return replay(...steps.map((step) => ({ type: "step" as const, step })))
}

async function reconnect(missed: number) {
  standIn.socket.close()
  stored += missed
  await standIn.pass(1000)
  await standIn.connect()
}

beforeEach(async () => {
  stored = 100_000
  standIn.routes["GET /agents/a1/steps"] = ({ order, cursor, limit }) => {
    const from = order === "asc" ? Number(cursor) + 1 : Number(cursor ?? stored + 1) - Number(limit)
    const through = Math.min(stored, from + Number(limit) - 1)
    const items = range(from, through).map((seq) => aStep(seq))
    const more = order === "desc" || through < stored
    return { items: order === "asc" ? items : items.reverse(), next: more ? "more" : null }
  }
  await standIn.signIn({ agents: [anAgent(), anAgent({ id: "a2" })] })
  close = openTranscript("a1")
  await standIn.pass(1)
})
afterEach(() => close())

test("it opens on the newest page, follows from its last seq, and unfollows on leaving", () => {
  expect(seqs()).toEqual(range(99_901, 100_000))
  close()
  close = () => {}
  expect(standIn.socket.sent).toEqual([
    { type: "resume", agentId: "a1", lastSeq: 100_000 },
    { type: "unfollow", agentId: "a1" },
  ])
})

test("repeats and other agents' steps are dropped, and a gap is asked for again", async () => {
  await arrive(99_999, 100_002)
  await arrive(100_003, 100_003, { agentId: "a2" })
  await arrive(100_005, 100_006)
  expect(seqs()).toEqual(range(99_901, 100_002))
  expect(lastSent()).toEqual({ type: "resume", agentId: "a1", lastSeq: 100_002 })
})

test("after a short absence it resumes from its last seq, and after a long one it skips ahead", async () => {
  await reconnect(300)
  expect(lastSent()).toMatchObject({ type: "resume", lastSeq: 100_000 })
  await arrive(100_001, 100_300)
  expect(seqs()).toEqual(range(99_901, 100_300))
  await reconnect(50_000)
  expect(seqs()).toEqual(range(150_201, 150_300))
  expect(lastSent()).toMatchObject({ type: "resume", lastSeq: 150_300 })
})

test("what is held stays bounded in steps and in characters", async () => {
  await arrive(100_001, 105_000)
  expect(seqs().length).toBeLessThanOrEqual(WINDOW.steps)
  await arrive(105_001, 105_300, { text: "x".repeat(20_000) })
  expect(seqs().length * 20_000).toBeLessThanOrEqual(WINDOW.chars)
  expect(seqs()).toEqual(range(seqs()[0]!, 105_300))
})

test("a reader who is further back keeps their steps, and pages on to the present", async () => {
  setReadingAtEnd("a1", false)
  await loadOlderSteps("a1")
  await arrive(100_001, 102_000)
  expect([seqs()[0], held().behind, lastSent()?.type]).toEqual([99_801, true, "unfollow"])
  for (let page = 0; page < 20; page++) await loadNewerSteps("a1")
  expect(seqs()).toEqual(range(seqs()[0]!, 102_000))
  expect([held().behind, lastSent()]).toMatchObject([false, { type: "resume", lastSeq: 102_000 }])
})

test("text being written ends with its thought, and is never cached", async () => {
  const write = (text: string) => replay({ type: "step.draft", agentId: "a1", text })
  await write("I will")
  expect(held().draft).toBe("I will")
  await arrive(100_001, 100_001)
  expect(held().draft).toBe("")

  await write("Next I")
  await flushCache()
  useTranscripts.setState({ byAgent: {} })
  await openCache()
  expect([seqs(), held().draft]).toEqual([range(99_901, 100_001), ""])
})

test("a call's live output is apart from the model's text, and ends with its output", async () => {
  await replay(
    { type: "step.draft", agentId: "a1", callId: "a", text: "copied 1" },
    { type: "step.draft", agentId: "a1", callId: "b", text: "10%" },
  )
  await arrive(100_001, 100_001, { kind: "output", callId: "a" })
  expect([held().draft, held().liveOutput]).toEqual(["", { b: "10%" }])
})

test("after a jump to an old step, the newest steps are still the ones kept", async () => {
  await arrive(100_001, 100_150)
  await showStep("a1", 700, { id: "s700", words: "" })
  await showStep("a1", 5000, { id: "s5000", words: "" })
  expect(seqs()).toContain(5000)
  await flushCache()
  close()
  close = () => {}
  expect(seqs()).toEqual(range(99_951, 100_150))
  useTranscripts.setState({ byAgent: {} })
  await openCache()
  expect([seqs(), held().behind]).toEqual([range(99_951, 100_150), false])
})
