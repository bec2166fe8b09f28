import type { ActionType, Effect } from "@reins/protocol"
import { firstMark, hasMark } from "../patterns/marks"
import type { HostView } from "../places/host-view"
import { liesIn, upwardsFrom } from "../places/paths"
import type { CompiledRule } from "./compile-rule"
import type { RuleTables } from "./rule-index"
import { linkAt, mayAllowThrough, startsOf, type Link } from "./rule-starts"

const NONE: CompiledRule[] = []
/** How many rules are tried against a text that is not fully known, so that judging stays quick. */
export const MOST_GUESSES = 32

/** The rules that are active for one agent at one moment. */
export class Lookup {
  private knownLinks: Link[] | undefined

  constructor(
    private readonly tables: RuleTables[],
    private readonly agentId: string | undefined,
    private readonly now: number,
    readonly host: HostView,
  ) {}

  with(more: RuleTables): Lookup {
    return new Lookup([...this.tables, more], this.agentId, this.now, this.host)
  }

  /** The rules that may match a text whatever its marks turn out to be. */
  candidates(effect: Effect, actionType: ActionType, text: string): CompiledRule[] {
    return this.gather((tables) => tables.tries[effect][actionType]?.candidates(text))
  }

  /** The rules that may match for some value of its marks. One over `MOST_GUESSES` means more. */
  guesses(effect: Effect, actionType: ActionType, text: string): CompiledRule[] {
    const mark = firstMark(text)
    if (mark < 0) return NONE
    const rules: CompiledRule[] = []
    const take = (rule: CompiledRule) => this.isActive(rule) && rules.push(rule) > MOST_GUESSES
    for (const { tries } of this.tables)
      tries[effect][actionType]?.offerFrom(text.slice(0, mark), take)
    return rules
  }

  restricts(actionType: ActionType): boolean {
    return this.tables.some(
      ({ tries }) => tries.ask[actionType]?.size || tries.deny[actionType]?.size,
    )
  }

  /** Whether an ask or deny rule may match some command that starts with this text. */
  watchesCommandsFrom(start: string): boolean {
    const watches = ({ tries: { ask, deny } }: RuleTables) =>
      ask.shell_command?.mayStartWith(start) || deny.shell_command?.mayStartWith(start)
    return hasMark(start) || this.tables.some(watches)
  }

  /** The rules that equal a whole request. */
  equalling(wholes: string[]): CompiledRule[] {
    const rules: CompiledRule[] = []
    for (const whole of wholes) rules.push(...this.gather((tables) => tables.wholes.get(whole)))
    return rules
  }

  /** The links that rules start with. */
  get links(): Link[] {
    const { host, now } = this
    return (this.knownLinks ??= host.isPresent
      ? this.tables.flatMap(({ starts }) => starts.links(host, now))
      : [])
  }

  /** The allow rules that `find` gives for a path, or else for a name it has through a link. */
  allowingAt(path: string, find: (name: string) => CompiledRule[]): CompiledRule[] {
    const direct = find(path)
    if (direct.length > 0) return direct
    return this.links
      .filter((link) => liesIn(path, link.real) && mayAllowThrough(link, this.host))
      .flatMap((link) =>
        find(link.written + path.slice(link.real.length)).filter((rule) => startsIn(rule, link)),
      )
  }

  get hasTrialRules(): boolean {
    return this.tables.some(({ trials }) => trials.size > 0)
  }

  trialRulesFor(path: string): CompiledRule[] {
    return this.allowingAt(path, (name) =>
      upwardsFrom(name).flatMap((folder) => this.gather(({ trials }) => trials.get(folder))),
    )
  }

  /** Whether some rule has this folder in its `within`. */
  namesFolder(folder: string): boolean {
    return this.tables.some(({ folders }) => {
      for (const rule of folders.get(folder) ?? NONE) if (this.isActive(rule)) return true
      return false
    })
  }

  /** A rule's folders, and those that their links lead to. */
  foldersOf({ within, effect }: CompiledRule): string[] {
    const { host } = this
    const links = host.isPresent ? within.flatMap((folder) => linkAt(folder, host) ?? []) : []
    const followed = links.filter((link) => effect !== "allow" || mayAllowThrough(link, host))
    return [...within, ...followed.map(({ real }) => real)]
  }

  byId(id: string): CompiledRule[] {
    return this.tables.flatMap(({ byId }) => byId.get(id) ?? [])
  }

  private isActive({ rule, endsAt }: CompiledRule): boolean {
    const { agentId } = this
    const foreign = rule.agentId !== undefined && agentId !== undefined && rule.agentId !== agentId
    return !foreign && this.now < endsAt
  }

  private gather(find: (tables: RuleTables) => Iterable<CompiledRule> | undefined): CompiledRule[] {
    let active = NONE
    for (const tables of this.tables) {
      for (const candidate of find(tables) ?? NONE) {
        if (!this.isActive(candidate)) continue
        if (active === NONE) active = []
        active.push(candidate)
      }
    }
    return active
  }
}

/** A link that lies under a rule's wildcard is not the rule's own. */
export const startsIn = (rule: CompiledRule, { written }: Link) =>
  startsOf(rule).some((start) => liesIn(start, written))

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
