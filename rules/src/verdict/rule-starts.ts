import { hasMark } from "../patterns/marks"
import { guardedSpans } from "../places/guarded"
import type { HostView } from "../places/host-view"
import { holdsHomes, liesIn, nameOf, parentOf } from "../places/paths"
import type { EntryKind, HostProbe } from "../types"
import type { CompiledRule } from "./compile-rule"
import { RulesByText } from "./rules-by-text"

/** A path at the start of a rule, and where it really leads. */
export interface Link {
  written: string
  real: string
}

/** Up to this many starts are looked up on the disk for each request. */
const MOST_CHECKED_EACH_TIME = 32
/** With more, one survey of their folders finds the links, and serves this long. */
const SURVEY_LASTS_MS = 10_000

/** The paths that a rule spells out before any wildcard, where a link may lead elsewhere. */
export function startsOf({ rule, glob, effect, within }: CompiledRule): string[] {
  if (rule.trial) return within
  if (rule.actionType !== "file_write" && rule.actionType !== "file_delete") return []
  return [glob.isLiteral && effect !== "allow" ? glob.prefix : parentOf(glob.prefix)]
}

export function linkAt(written: string, host: HostView): Link | undefined {
  const real = host.follow(written)
  return real === written || hasMark(real) ? undefined : { written, real }
}

/**
 * An allow rule follows no link inside the agent's folder, since the agent may have made it, and
 * none that would open a guarded place or a whole home.
 */
export function mayAllowThrough({ written, real }: Link, { scene }: HostView): boolean {
  return (
    !liesIn(written, scene.folder) &&
    !holdsHomes(real, scene) &&
    guardedSpans(real).length <= guardedSpans(written).length
  )
}

/** Finds the links among the starts of any number of rules, in a time that does not grow with it. */
export class RuleStarts {
  private readonly rules = new RulesByText()
  private survey: { at: number; links: string[] } | undefined

  add(rule: CompiledRule): void {
    const before = this.rules.size
    this.rules.add(startsOf(rule), rule)
    if (this.rules.size > before) this.survey = undefined
  }

  delete(rule: CompiledRule): void {
    this.rules.delete(startsOf(rule), rule)
  }

  links(host: HostView, now: number): Link[] {
    return [...this.suspects(host, now)].flatMap((path) => linkAt(path, host) ?? [])
  }

  private suspects(host: HostView, now: number): Iterable<string> {
    if (this.rules.size <= MOST_CHECKED_EACH_TIME) return this.rules.texts()
    if (!host.probe) return host.recordedLinks()
    if (!this.survey || Math.abs(now - this.survey.at) > SURVEY_LASTS_MS) {
      this.survey = { at: now, links: findLinks(this.rules.texts(), host.probe) }
    }
    return this.survey.links
  }
}

/** The links on the way to these paths. Each folder is listed once, and a missing one not at all. */
function findLinks(paths: Iterable<string>, probe: HostProbe): string[] {
  const links: string[] = []
  const exists = new Map([["/", true]])
  const listings = new Map<string, Map<string, EntryKind>>()
  const entriesOf = (folder: string) => {
    let entries = listings.get(folder)
    if (entries) return entries
    const listed = probe
      .list(folder)
      .map(({ name, kind }) => [name.normalize("NFC"), kind] as const)
    // Where letter case is ignored, another spelling leads to the entry as a link does.
    const respelled = listed.map(([name]) => [name.toLowerCase(), "link"] as const)
    listings.set(folder, (entries = new Map([...respelled, ...listed])))
    return entries
  }
  const visit = (path: string): boolean => {
    const known = exists.get(path)
    if (known !== undefined) return known
    const entries = visit(parentOf(path)) ? entriesOf(parentOf(path)) : undefined
    const name = nameOf(path)
    const kind = entries?.get(name) ?? (entries?.has(name.toLowerCase()) ? "link" : undefined)
    if (kind === "link") links.push(path)
    exists.set(path, kind !== undefined)
    return kind !== undefined
  }
  for (const path of paths) if (path[0] === "/" && path.length < 4096) visit(path)
  return links
}
