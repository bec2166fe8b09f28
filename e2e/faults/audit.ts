import { expect } from "vitest"
import { repeated, violationsBy } from "./oracle"
import { now } from "./record"

const ALLOWED = ["allowed", "auto_allowed"]

/** The oracle's verdict on one agent, and then the relay's records held against what happened. */
export async function audit(traffic, agent) {
  const [steps, requests, rules, messages] = await Promise.all(
    ["steps", "requests", "rules", "messages"].map((list) => traffic.owner.all(list, agent.id)),
  )
  for (const { text, unreadCause } of messages) {
    const word = agent.words.get(text)
    if (word && unreadCause) word.excuse ??= { cause: unreadCause, at: now() }
  }
  expect(violationsBy(agent), `promises broken to ${agent.name}`).toEqual([])

  const done = agent.attempts.filter((attempt) => agent.timesDone(attempt)).map(({ name }) => name)
  const told = traffic.phones.flatMap((phone) => phone.frames)
  auditActions(done, requests, steps)
  auditDecisions(agent.answers, requests, done)
  auditSteps(steps, told, agent.id)
  auditRules(rules, requests)
  auditInstructions(messages, agent, told)
  const totals = {
    actions: done.length,
    requests: requests.length,
    automatic: requests.filter(({ status }) => status === "auto_allowed").length,
    landings: steps.filter(({ changes, callId }) => changes && callId).length,
    steps: steps.length,
    instructions: messages.length,
    heard: agent.heard.length,
    trials: requests.filter(({ revision }) => revision > 0).length,
    notes: agent.heard.filter((word) => word.startsWith("note")).length,
    stops: agent.stops,
  }
  return { rules, totals }
}

function auditActions(done, requests, steps) {
  const allowedSteps = steps.filter(({ outcome }) => ALLOWED.includes(outcome))
  const recorded = new Set(allowedSteps.map(({ callId }) => callId))
  const allowed = requests.filter(({ id, status }) => ALLOWED.includes(status) && recorded.has(id))
  const unrecorded = done.filter((name) => !allowed.some(({ target }) => target.includes(name)))
  expect(unrecorded, "actions without an allow on record").toEqual([])
  const pending = requests.filter(({ status }) => status === "pending")
  expect(pending, "left pending").toEqual([])
}

function auditDecisions(answers, requests, done) {
  const winners = answers.filter(({ won }) => won)
  expect(repeated(winners.map(({ request }) => request.id)), "second winners").toEqual([])
  for (const { request: shown, allow } of winners) {
    const { id: requestId, target } = shown
    const request = requests.find(({ id }) => id === requestId)
    // Its action went on under another request, and the oracle has judged that.
    if (allow && request.closeCause === "changed") continue
    // An allow that never reached a waiting agent is closed with its cause, and nothing ran.
    if (allow && request.closeCause)
      expect(done.filter((name) => target.includes(name))).toEqual([])
    else expect(request.status, target).toBe(allow ? "allowed" : "denied")
  }
}

function auditSteps(steps, told, agentId) {
  expect(steps.filter(({ seq }, index) => seq !== index + 1).slice(0, 1), "a gap").toEqual([])
  const printed = steps.flatMap(({ text }) => text.match(/^line \S+$/gm) ?? [])
  expect(repeated(printed), "doubled output").toEqual([])
  for (const { step } of told.filter((frame) => frame.step?.agentId === agentId)) {
    expect(steps[step.seq - 1], "a step that a phone saw").toEqual(step)
  }
}

function auditRules(rules, requests) {
  expect(repeated(rules.map(({ pattern }) => pattern)), "doubled rules").toEqual([])
  for (const rule of rules) {
    const answered = requests.filter(({ ruleIds }) => ruleIds.includes(rule.id))
    expect(rule.hitCount, `hits of ${rule.pattern}`).toBe(answered.length)
  }
}

function auditInstructions(messages, { id: agentId, heard, words }, told) {
  for (const message of messages.filter(({ text }) => words.has(text))) {
    const fate = message.readAt ? "read" : (message.unreadCause ?? message.state)
    expect(["read", "run_ended", "taken_back", "failed"], message.text).toContain(fate)
    if (message.unreadCause) continue
    expect(heard.includes(message.text), `${message.text} was ${fate}`).toBe(fate === "read")
  }
  for (const { message } of told.filter((frame) => frame.message?.agentId === agentId)) {
    const stored = messages.find(({ id }) => id === message.id)
    expect(stored, `acknowledged ${message.id}`).toBeDefined()
    if (message.state === "delivered") expect(stored.state).toBe("delivered")
    if (message.readAt) expect(stored.readAt).toBe(message.readAt)
  }
}

export function auditSavedRules(traffic, rules) {
  const kept = rules.map(({ id }) => id)
  for (const [id, pattern] of traffic.rules.saved) {
    const deleted = traffic.rules.deleted.get(id)
    if (deleted !== false) expect(kept.includes(id), `rule ${pattern}`).toBe(!deleted)
  }
}
