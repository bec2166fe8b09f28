import { request as postPlain } from "node:http"
import { request as postSecure } from "node:https"
import { DURATIONS, type ApprovalRequest } from "@reins/protocol"
import { agentOf, type AgentRow } from "../core/agents"
import type { Milestone } from "../core/milestones"
import type { Relay } from "../core/relay"
import type { Transaction } from "../core/transaction"
import { readUser } from "../identity/users"

function post(url: string, notice: object): Promise<void> {
  return new Promise((resolve, reject) => {
    const options = {
      method: "POST",
      headers: { "content-type": "application/json" },
      signal: AbortSignal.timeout(DURATIONS.restTimeout),
    }
    const send = new URL(url).protocol === "https:" ? postSecure : postPlain
    send(url, options, (response) => {
      const status = response.resume().statusCode ?? 0
      if (status < 300) resolve()
      else reject(new Error(`it answered ${status}`))
    })
      .on("error", reject)
      .end(JSON.stringify(notice))
  })
}

/** Says who is asking. What for stays on the relay: the summary too can quote the target. */
function pushNotice(relay: Relay, userId: string, agent: AgentRow, request: ApprovalRequest) {
  const url = relay.settings.REINS_PUSH_URL
  if (!url || relay.hub.looking.isLooking(userId)) return
  relay.tasks.run("Posting to REINS_PUSH_URL", async () => {
    const { isPro, notify } = await readUser(relay.db.reader, userId, relay.clock.now())
    if (!isPro || !notify.requests) return
    await post(url, {
      title: `${agentOf(agent).name} is asking`,
      message: "Open Reins to review the request.",
      timeSensitive: notify.timeSensitive,
      userId,
      agentId: request.agentId,
      requestId: request.id,
      expiresAt: request.expiresAt,
    })
  })
}

export async function noticeFor(relay: Relay, tx: Transaction, milestone: Milestone) {
  if (milestone.type !== "request.opened") return
  tx.onDelivered(() => pushNotice(relay, tx.userId, milestone.agent, milestone.request))
}
