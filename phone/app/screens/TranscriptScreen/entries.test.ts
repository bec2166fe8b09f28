import { isoTime } from "@reins/protocol"
import { anInstruction, aRequest, aStep } from "@/standIns/records.test-support"
import { entriesOf } from "./entries"

const at = (second: number) => isoTime(second * 1000)
const step: typeof aStep = (seq, fields) => aStep(seq, { at: at(seq * 10), ...fields })
const outline = (sources: Partial<Parameters<typeof entriesOf>[0]>) =>
  entriesOf({
    ...{
      steps: [],
      draft: "",
      behind: false,
      pending: [],
      questions: [],
      instructions: [],
      startedAt: at(0),
    },
    ...sources,
  }).map(({ type, key, steps }) => `${type} ${steps?.map(({ seq }) => seq) ?? key}`)

test("a call, its decision and its output form one card, among other calls too", () => {
  const steps = [
    step(2, { kind: "tool_call", callId: "a" }),
    step(3, { kind: "tool_call", callId: "b" }),
    step(4, { kind: "decision", callId: "a" }),
    step(5, { kind: "output", callId: "b" }),
    step(6, { kind: "output", callId: "a" }),
  ]
  expect(outline({ steps })).toEqual(["call 2,4,6", "call 3,5"])
})

test("loose lines join into the same blocks wherever the stretch starts", () => {
  const steps = [23, 24, 25, 26, 27].map((seq) => step(seq, { kind: "output" }))
  steps.push(step(28, { kind: "output", failed: true }))
  expect(outline({ steps })).toEqual(["output 23,24,25", "output 26,27", "output 28"])
  expect(outline({ steps: steps.slice(2) })).toEqual(["output 25", "output 26,27", "output 28"])
})

test("each instruction stands once: where it was read, taken back or left, or at the end", () => {
  const steps = [
    step(1),
    step(2, { kind: "user_message", messageId: "read" }),
    step(3),
    step(4, { runId: "run2", kind: "tool_call", callId: "q1" }),
  ]
  const instructions = [
    anInstruction({ id: "read", sentAt: at(1) }),
    anInstruction({ id: "withdrawn", sentAt: at(11), unreadCause: "taken_back" }),
    anInstruction({ id: "left", sentAt: at(21), unreadCause: "run_ended" }),
    anInstruction({ id: "failed", sentAt: at(22), state: "failed" }),
    anInstruction({ id: "discarded", sentAt: at(23), state: "failed", unreadCause: "taken_back" }),
    anInstruction({ id: "waiting", sentAt: at(41) }),
  ]
  expect(outline({ steps, instructions, pending: [aRequest()], draft: "So" })).toEqual([
    "run run s1",
    "thought 1",
    "instruction withdrawn",
    "said 2",
    "thought 3",
    "instruction left",
    "run run s4",
    "draft draft",
    "request q1",
    "instruction failed",
    "instruction waiting",
  ])
})

test("messages from before the stretch stay out, unless they went unread in this run", () => {
  const instructions = [
    anInstruction({ id: "read", sentAt: at(60), readAt: at(61) }),
    anInstruction({ id: "old run", sentAt: at(5), unreadCause: "run_ended" }),
    anInstruction({ id: "this run", sentAt: at(70), unreadCause: "run_ended" }),
  ]
  expect(outline({ steps: [step(200)], instructions, startedAt: at(50) })).toEqual([
    "thought 200",
    "instruction this run",
  ])
})

test("a result and a Stop stand alone, and a call that Stop cut off keeps its output", () => {
  const steps = [
    step(2, { kind: "output" }),
    step(3, { kind: "output", result: "done" }),
    step(4, { kind: "tool_call", callId: "a" }),
    step(5, { kind: "output", callId: "a", stopped: true }),
    step(6, { kind: "output", stopped: true }),
  ]
  expect(outline({ steps })).toEqual(["output 2", "ending 3", "call 4,5", "ending 6"])
})

test("an open question stands once, for its call and for its answer on the way", () => {
  const steps = [step(2, { kind: "tool_call", callId: "a", questionId: "w1" }), step(3)]
  const instructions = [anInstruction({ questionId: "w1", state: "sending", sentAt: at(40) })]
  const place = { agentId: "a1", runId: "run1", createdAt: at(20) }
  const questions = [{ id: "w1", question: "Which one?", choices: [], ...place }]
  const answers = { w1: { id: "m1" } }
  expect(outline({ steps, instructions, questions, answers })).toEqual(["thought 3", "question w1"])
  expect(outline({ steps, instructions, questions })).toContain("instruction m1")
  expect(outline({ steps, instructions })).toEqual(["call 2", "thought 3", "instruction m1"])
})

test("what the agent is doing ends the list, unless its text or a call says so", () => {
  const activity = "Thinking for 3 min"
  expect(outline({ activity })).toEqual(["activity activity"])
  expect(outline({ activity, draft: "So" })).toEqual(["draft draft"])
  expect(outline({ activity, steps: [step(2, { kind: "tool_call" })] })).toEqual(["call 2"])
})
