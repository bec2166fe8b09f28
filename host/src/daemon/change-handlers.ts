import { basename } from "node:path"
import { ALREADY_DECIDED, Refusal, type ChangeScope } from "@reins/protocol"
import { isKeyPath } from "@reins/rules"
import type { ChangeList } from "../changes"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"
import type { Undo } from "../undo/undo"
import type { ComputerHandlers } from "./computer-calls"

/** The owner's routes about what a call would change, or has changed. */
export function changeHandlers(
  { changes }: Services,
  supervisor: Supervisor,
  undo: Undo,
): ComputerHandlers {
  const listOf = async (agentId: string, scope: ChangeScope): Promise<ChangeList> =>
    (scope.planId && undo.listOf(agentId, scope)) ||
    (scope.callId && supervisor.runOf(agentId)?.gate.heldBy(scope.callId)) ||
    changes.landed(agentId, scope)

  return {
    "POST /requests/:id/trial"({ agent, id }) {
      const run = supervisor.runOf(agent.id)
      if (!run) throw new Refusal("already_decided", ALREADY_DECIDED)
      run.gate.requests.tryFirst(id)
      return { ok: true }
    },

    async "GET /agents/:id/changes"({ agent, input }) {
      const start = Number(input.cursor ?? 0)
      if (!Number.isInteger(start) || start < 0) {
        throw new Refusal("bad_input", "That cursor is not from this list")
      }
      const { list } = await listOf(agent.id, input)
      const end = start + input.limit
      return { items: list.slice(start, end), next: end < list.length ? String(end) : null }
    },

    async "GET /agents/:id/change"({ agent, input }) {
      const changed = await listOf(agent.id, input)
      const sides = changed.sides(input.path)
      if (!sides) throw new Refusal("not_found", "The computer no longer holds that change")
      const from = changed.list.find(({ path, from }) => from && path === input.path)?.from
      if (isKeyPath(input.path) || (from && isKeyPath(from))) {
        return { kind: "none", reason: "This file holds keys, so it is not shown." }
      }
      const { before, after, missing } = sides
      if (missing) return { kind: "none", reason: missing }
      if (Buffer.isBuffer(before) || Buffer.isBuffer(after)) {
        return { kind: "none", reason: "A file whose name is not valid text cannot be shown." }
      }
      const { detailOf } = await import("../files/change-detail")
      return detailOf(before, input.side ? null : after, basename(input.path))
    },

    "GET /agents/:id/undo": ({ agent, input }) => undo.preview(agent.id, input),
    "POST /agents/:id/undo": ({ agent, input }) => undo.perform(agent.id, input),
    "GET /agents/:id/changed": async ({ agent, input }) => ({
      items: await changes.callsNaming(agent.id, input.search),
      next: null,
    }),
    "GET /agents/:id/kept": async ({ agent, input }) => ({
      ...changes.kept(agent.id),
      ...(await changes.keptItems(agent.id, input)),
    }),
    async "DELETE /agents/:id/kept"({ agent }) {
      await changes.emptyKept(agent.id)
      return changes.kept(agent.id)
    },
  }
}
