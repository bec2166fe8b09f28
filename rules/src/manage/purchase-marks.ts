import type { RuleDraft } from "@reins/protocol"
import { escapePattern } from "../patterns/glob"
import { hasMark } from "../patterns/marks"
import { HostView } from "../places/host-view"
import { endpointOf } from "../places/hosts"
import { asSent, readAction } from "../reading/read-action"
import type { JudgedAction, JudgedRequest } from "../types"

/** The rules that make a call's path a purchase from now on, and have its site watched. */
export function purchaseMarks({ actionType, target, method = "GET" }: JudgedAction): RuleDraft[] {
  const endpoint = actionType === "network_call" && method !== "CONNECT" && endpointOf(target)
  if (!endpoint || hasMark(endpoint.path)) return []
  const site: RuleDraft = {
    actionType: "purchase",
    effect: "ask",
    pattern: escapePattern(endpoint.target),
  }
  return [
    { ...site, pattern: site.pattern + escapePattern(endpoint.path), methods: [method] },
    site,
  ]
}

/** The sites that an allowed purchase goes to, as far as it names any. */
export function shopsPaidBy(request: JudgedRequest): string[] {
  const { needs } = readAction(asSent(request), new HostView(request.scene))
  return needs.flatMap((need) => {
    if (need.kind === "network") return hasMark(need.target) ? [] : need.target
    const text = need.kind === "purchase" ? need.text.trim() : ""
    return (/[.:]/.test(text) && !/\s/.test(text) && endpointOf(text)?.target) || []
  })
}
