import { existsSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { expect } from "vitest"

const linesOf = (path) =>
  existsSync(path) ? readFileSync(path, "utf8").split("\n").slice(0, -1) : []
const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index)
const ALLOWED = ["allowed", "auto_allowed"]

/** Holds what one agent really did, and what the phones were told, against the relay's records. */
export async function audit(owner, traffic, agent) {
  const [steps, requests, rules, messages] = await Promise.all(
    ["steps", "requests", "rules", "messages"].map((list) => owner.all(list, agent.id)),
  )
  const ran = linesOf(join(agent.folder, "ran.log"))
  const read = linesOf(join(agent.folder, "read.log")).map((line) => JSON.parse(line).id)
  const told = traffic.phones.flatMap((phone) => phone.frames)

  auditActions(ran, requests, steps)
  auditDecisions(traffic.decisions, requests, ran)
  auditSteps(steps, told, agent.id)
  auditRules(rules, requests)
  auditInstructions(messages, read, told, agent.id)
  return {
    rules,
    totals: {
      actions: ran.length,
      requests: requests.length,
      automatic: requests.filter(({ status }) => status === "auto_allowed").length,
      steps: steps.length,
      instructions: messages.length,
    },
  }
}

function auditActions(ran, requests, steps) {
  expect(repeated(ran), "actions that ran twice").toEqual([])
  expect(repeated(requests.map(({ target }) => target)), "doubled requests").toEqual([])
  const allowedSteps = steps.filter(({ outcome }) => ALLOWED.includes(outcome))
  const recorded = new Set(allowedSteps.map(({ callId }) => callId))
  const allowed = requests
    .filter(({ id, status }) => ALLOWED.includes(status) && recorded.has(id))
    .map(({ target }) => target)
  const unallowed = ran.filter((target) => !allowed.includes(target))
  expect(unallowed, "actions without an allow on record").toEqual([])
  expect(
    requests.filter(({ status }) => status === "pending"),
    "left pending",
  ).toEqual([])
}

function auditDecisions(decisions, requests, ran) {
  for (const request of requests.filter(({ id }) => decisions.has(id))) {
    const [allow, ...others] = decisions.get(request.id)
    expect(others, `second winners of ${request.target}`).toEqual([])
    // An allow that never reached a waiting agent is closed with its cause, and nothing ran.
    if (allow && request.closeCause) expect(ran).not.toContain(request.target)
    else expect(request.status, request.target).toBe(allow ? "allowed" : "denied")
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
  const automatic = requests.filter(({ status }) => status === "auto_allowed")
  expect(
    automatic.filter(({ target }) => target.startsWith("tool5")),
    "no rule",
  ).toEqual([])
}

function auditInstructions(messages, read, told, agentId) {
  expect(repeated(read), "instructions read twice").toEqual([])
  for (const message of messages) {
    const fate = message.readAt ? "read" : (message.unreadCause ?? message.state)
    expect(["read", "run_ended", "failed"], message.id).toContain(fate)
    if (fate !== "run_ended") expect(read.includes(message.id), message.id).toBe(fate === "read")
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
  for (const [id, pattern] of traffic.savedRules) {
    const deleted = traffic.deletedRules.get(id)
    if (deleted !== false) expect(kept.includes(id), `rule ${pattern}`).toBe(!deleted)
  }
}
