import { Refusal } from "@reins/protocol"
import { isKeyPath } from "@reins/rules"
import type { Services } from "../runs/services"

/** Where a file lies as it was before the call, task or run that has this id. */
export async function keptVersion(
  changes: Services["changes"],
  agentId: string,
  id: string,
  path: string,
): Promise<string> {
  for (const scope of [{ callId: id }, { taskId: id }, { runId: id }]) {
    const landed = await changes.landed(agentId, scope)
    const sides = landed.sides(path)
    if (!sides) continue
    const from = landed.list.find((change) => change.from && change.path === path)?.from
    if (from && isKeyPath(from)) throw new Refusal("forbidden", "This file holds keys")
    if (typeof sides.before === "string") return sides.before
    throw new Refusal("not_found", sides.missing ?? "No earlier version of that file is kept")
  }
  throw new Refusal("not_found", "The computer no longer holds that change")
}
