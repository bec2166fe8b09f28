import {
  joinedNotice,
  outcomeNotice,
  questionNotice,
  questionTag,
  requestNotice,
  requestTag,
  saidText,
  type DeviceRef,
  type Notice,
} from "@reins/protocol"
import { agentOf } from "../core/agents"
import type { Milestone } from "../core/milestones"
import type { Transaction } from "../core/transaction"
import { ruleEngine } from "../rules/engine"
import { notify, withdraw } from "./outbox"

const DAY = 24 * 60 * 60_000
/** A question does not expire, but no push service keeps a message for longer. */
const QUESTION_MS = 28 * DAY

const closedNotice = (tag: string): Notice => ({
  kind: "closed",
  tag,
  title: "No longer waiting",
  body: "It needs no answer from you now.",
  path: "inbox",
})

const missedNotice = (tag: string, agent: { id: string; name: string }): Notice => ({
  kind: "missed",
  tag,
  title: `You missed a request from ${agent.name}`,
  body: "It counts as denied. You can try it again from Inbox.",
  path: "inbox",
  agentId: agent.id,
})

async function withdrawAllOf(tx: Transaction, agentId: string): Promise<void> {
  const rows = await tx.sql.once((db) =>
    db
      .selectFrom("notices")
      .select("tag")
      .distinct()
      .where("userId", "=", tx.userId)
      .where("agentId", "=", agentId),
  )
  for (const { tag } of rows) await withdraw(tx, closedNotice(tag), tx.now + DAY)
}

/** Runs in the transaction that reached the milestone, so no crash can lose its notice. */
export async function noticeFor(tx: Transaction, milestone: Milestone): Promise<void> {
  const agent = () => agentOf(milestone.agent)
  const tomorrow = tx.now + DAY
  switch (milestone.type) {
    case "request.opened": {
      const { request } = milestone
      const write = async () => {
        const { headlineOf, review, RuleIndex } = await ruleEngine()
        const { risks } = review(new RuleIndex(), request, { ...request.scene, now: tx.now })
        return requestNotice(request, agent().name, { headline: headlineOf(request), risks })
      }
      return notify(tx, write, Date.parse(request.expiresAt))
    }
    case "request.closed": {
      const { id, missed } = milestone.request
      const tag = requestTag(id)
      return withdraw(tx, missed ? missedNotice(tag, agent()) : closedNotice(tag), tomorrow)
    }
    case "question.opened":
      return notify(
        tx,
        () => questionNotice(milestone.question, agent().name),
        tx.now + QUESTION_MS,
      )
    case "question.closed":
      return withdraw(tx, closedNotice(questionTag(milestone.questionId)), tomorrow)
    case "attention": {
      const { kind, cause } = milestone.attention
      if (kind === "unfinished") return
      const facts = kind === "silent" ? undefined : agent().taskFacts
      return notify(tx, () => outcomeNotice(agent(), kind, cause, facts), tomorrow)
    }
    case "task.ended": {
      const { result, text, said, facts } = milestone.step
      // A failure or a pause comes as `attention` too, with its cause.
      if (result !== "done" && result !== "unfinished") return
      return notify(
        tx,
        () => outcomeNotice(agent(), result, said ? saidText(said) : text, facts),
        tomorrow,
      )
    }
    case "agent.deleted":
      return withdrawAllOf(tx, milestone.agent.id)
  }
}

export const noticeJoined = (tx: Transaction, device: DeviceRef) =>
  notify(tx, () => joinedNotice(device), tx.now + DAY)

export function noticeProEnding(tx: Transaction, endsAt: number): Promise<void> {
  const days = Math.round((endsAt - tx.now) / DAY)
  const notice: Notice = {
    kind: "pro",
    tag: "pro",
    title: days > 1 ? `Reins Pro ends in ${days} days` : "Reins Pro is about to end",
    body: "Notifications stop then. Open Reins to renew it.",
    path: "agents",
  }
  return notify(tx, () => notice, endsAt)
}
