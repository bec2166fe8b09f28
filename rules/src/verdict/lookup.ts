import type { ActionType } from "@reins/protocol"
import { hasMark } from "../patterns/marks"
import type { HostView } from "../places/host-view"
import type { CompiledRule } from "./compile-rule"
import { followFolders, followPattern } from "./linked-rules"
import type { RuleTables } from "./rule-index"

const NONE: CompiledRule[] = []

/** The rules that are active for one agent at one moment. */
export class Lookup {
  private linkedRules: Map<string, CompiledRule[]> | undefined

  constructor(
    private readonly tables: RuleTables[],
    private readonly agentId: string | undefined,
    private readonly now: number,
    private readonly host?: HostView,
  ) {}

  /** The allow rules that may match a text. */
  allowing(actionType: ActionType, text: string): CompiledRule[] {
    return this.gather((tables) => tables.allowing[actionType]?.candidates(text))
  }

  /** The ask and deny rules that may match a text, whatever its marks turn out to be. */
  restricting(actionType: ActionType, text: string): CompiledRule[] {
    return this.gather((tables) => tables.restricting[actionType]?.candidates(text, true))
  }

  /** The file rules whose patterns go through a link, as they read at its target. */
  linked(actionType: ActionType, shelf: "allowing" | "restricting"): CompiledRule[] {
    const { host } = this
    if (!host?.isPresent) return NONE
    const key = `${shelf} ${actionType}`
    let rules = (this.linkedRules ??= new Map()).get(key)
    if (!rules) {
      rules = this.gather((tables) => tables[shelf][actionType]?.all()).flatMap((rule) =>
        followPattern(rule, host),
      )
      this.linkedRules.set(key, rules)
    }
    return rules
  }

  restricts(actionType: ActionType): boolean {
    return this.tables.some((tables) => tables.restricting[actionType]?.size)
  }

  /** Whether an ask or deny rule may match some command that starts with this text. */
  watchesCommandsFrom(start: string): boolean {
    return (
      hasMark(start) ||
      this.tables.some((tables) => tables.restricting.shell_command?.mayStartWith(start))
    )
  }

  /** The rules that equal a whole request. */
  equalling(wholes: string[]): CompiledRule[] {
    const rules: CompiledRule[] = []
    for (const whole of wholes) rules.push(...this.gather((tables) => tables.wholes.get(whole)))
    return rules
  }

  private gather(find: (tables: RuleTables) => Iterable<CompiledRule> | undefined): CompiledRule[] {
    let active = NONE
    for (const tables of this.tables) {
      for (const candidate of find(tables) ?? NONE) {
        const owner = candidate.rule.agentId
        const foreign = owner !== undefined && this.agentId !== undefined && owner !== this.agentId
        if (foreign || !(this.now < candidate.endsAt)) continue
        if (active === NONE) active = []
        const hasFolders = this.host?.isPresent && candidate.within.length > 0
        active.push(hasFolders ? followFolders(candidate, this.host) : candidate)
      }
    }
    return active
  }
}

/** Lasting before temporary, then the most specific, so that the order of rules changes nothing. */
export function bestOf(rules: CompiledRule[]): CompiledRule | undefined {
  let best = rules[0]
  for (const rule of rules) if (best && outranks(rule, best)) best = rule
  return best
}

function outranks(one: CompiledRule, other: CompiledRule): boolean {
  if (one.endsAt !== other.endsAt) return one.endsAt > other.endsAt
  const longer = one.glob.marked.length - other.glob.marked.length
  return longer === 0 ? one.id < other.id : longer > 0
}
