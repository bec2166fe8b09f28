import type { RuleDraft } from "@reins/protocol"
import type { Proposal } from "../types"
import { ruleKey } from "../verdict/compile-rule"

export function proposal(
  draft: RuleDraft,
  exact: RuleDraft | null,
  wider: RuleDraft[] = [],
): Proposal {
  const seen = new Set([ruleKey(draft)])
  const isNew = (choice: RuleDraft) => !seen.has(ruleKey(choice)) && seen.add(ruleKey(choice))
  return {
    draft,
    choices: [
      ...(exact && isNew(exact) ? [{ breadth: "exact" as const, draft: exact }] : []),
      { breadth: "proposed", draft },
      ...wider.filter(isNew).map((choice) => ({ breadth: "wider" as const, draft: choice })),
    ],
  }
}
