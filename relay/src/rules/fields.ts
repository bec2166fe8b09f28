import type { RuleDraft } from "@reins/protocol"

type Place = { folder: string }

export const protocolNeededBy = ({ trial, unconfined }: RuleDraft) => (trial || unconfined ? 2 : 1)

export function retargetRule(rule: RuleDraft, from: Place, to: Place): RuleDraft {
  const moved = (path: string) =>
    path === from.folder || path.startsWith(`${from.folder}/`)
      ? to.folder + path.slice(from.folder.length)
      : path
  return { ...rule, pattern: moved(rule.pattern), within: rule.within?.map(moved) }
}
