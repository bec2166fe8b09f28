import type { HostFacts, Scene } from "@reins/protocol"
import { UNKNOWN, hasMark } from "../patterns/marks"
import type { HostProbe, SceneNow } from "../types"
import { expandOnDisk, findKeys, type Budget } from "./expand"
import { knownFolderOf, liesIn, tidyPath, tidyScene } from "./paths"

type Fact = HostFacts[string]

/** The pin of a script that does not exist, so that creating it counts as a change. */
export const MISSING_SCRIPT = "missing"
const MOST_PATHS_IN_A_FACT = 50
const MOST_ENTRIES = 100_000
/** Each name in a path costs a look at the disk. */
const MOST_NAMES = 64

const recordings = new WeakMap<HostProbe, HostFacts>()

/** Judging with the returned probe fills `facts`, with which others read the request the same way. */
export function recordFacts(source: HostProbe): { probe: HostProbe; facts: HostFacts } {
  const facts: HostFacts = {}
  const probe: HostProbe = {
    realPath: (path) => source.realPath(path),
    kindOf: (path) => source.kindOf(path),
    hashOf: (path) => source.hashOf(path),
    list: (folder) => source.list(folder),
    resolvesPrivately: (name) => source.resolvesPrivately(name),
    bashIsModern: () => source.bashIsModern?.() ?? false,
  }
  recordings.set(probe, facts)
  return { probe, facts }
}

/** Several questions are asked of one glob, and a folder may hold thousands of files. */
function listingOnce(probe: HostProbe): HostProbe {
  let listings: Map<string, ReturnType<HostProbe["list"]>> | undefined
  const list = (folder: string) => {
    listings ??= new Map()
    if (!listings.has(folder)) listings.set(folder, probe.list(folder))
    return listings.get(folder) ?? []
  }
  return { ...probe, list }
}

/** The disk and DNS during one decision: asked live, replayed from facts, or absent. */
export class HostView {
  readonly scene: Scene
  /** The sites where the agent has bought. */
  readonly shops: string[]
  /** False when paths are only text. */
  readonly isPresent: boolean
  /** Absent when facts are replayed. What is learned straight from it is not recorded. */
  readonly probe: HostProbe | undefined
  private readonly facts: HostFacts | undefined
  private readonly budget: Budget = { entries: MOST_ENTRIES }
  private answers: Map<string, Fact> | undefined
  private linkedRoots: { root: string; real: string }[] | undefined

  constructor(scene: Omit<SceneNow, "now">) {
    this.scene = tidyScene(scene)
    this.shops = scene.shops ?? []
    this.probe = scene.probe && listingOnce(scene.probe)
    this.facts = scene.probe ? recordings.get(scene.probe) : scene.facts
    this.isPresent = Boolean(this.probe ?? this.facts)
  }

  /** Where an absolute path leads. After a link, `..` climbs from the link's target. */
  follow(path: string): string {
    if (path[0] !== "/") return UNKNOWN
    if (!this.isPresent) return tidyPath(path)
    if (path.split("/", MOST_NAMES + 1).length > MOST_NAMES) return UNKNOWN
    const [first = "", ...rest] = path.split(/\/\.\.(?=\/|$)/)
    let reached = this.followLinks(tidyPath(first || "/"))
    for (const piece of rest) reached = this.followLinks(tidyPath(`${reached}/..${piece}`))
    return reached
  }

  kindOf(path: string): string | null {
    return hasMark(path) ? null : this.askText("kind", path, (probe) => probe.kindOf(path))
  }

  /** Null when paths are only text. */
  pinOf(path: string): string | null {
    if (!this.isPresent) return null
    return this.askText("hash", path, (probe) => probe.hashOf(path)) ?? MISSING_SCRIPT
  }

  resolvesPrivately(name: string): boolean {
    return this.ask("private", name, (probe) => probe.resolvesPrivately(name) || null) === true
  }

  bashIsModern(): boolean {
    return this.ask("modern", "bash", (probe) => probe.bashIsModern?.() || null) === true
  }

  /** Holds `UNKNOWN` when there was too much to look through. */
  keysUnder(folder: string): string[] {
    const answer = this.ask("keys under", folder, (probe) => {
      const keys = findKeys(folder, probe, this.budget) ?? [UNKNOWN]
      return keys.length > 0 ? keys : null
    })
    return Array.isArray(answer) ? answer : []
  }

  /** Leaves a list among the facts, for those who read the request later. */
  leave(key: string, list: string[]): void {
    if (this.probe && this.facts) this.facts[key] = list
  }

  left(key: string): string[] | undefined {
    const fact = this.facts?.[key]
    return Array.isArray(fact) ? fact : undefined
  }

  /** The paths that the facts say lead somewhere else. */
  recordedLinks(): string[] {
    return Object.keys(this.facts ?? {}).flatMap((key) => /^real (.*)/s.exec(key)?.[1] ?? [])
  }

  /**
   * Expands a path with marks and keeps what `pick` makes of each match, so that a folder's whole
   * listing never travels with a request. Holds `UNKNOWN` when there was too much to look through.
   */
  pickMatches(
    question: string,
    path: string,
    pick: (match: string, isLink: boolean, probe: HostProbe) => string | null,
  ): string[] {
    const answer = this.ask(question, path, (probe) => {
      const matches = expandOnDisk(path, probe, this.budget)
      if (!matches) return [UNKNOWN]
      const picked = matches.flatMap((match) => pick(match.path, match.isLink, probe) ?? [])
      if (picked.length <= MOST_PATHS_IN_A_FACT) return picked.length > 0 ? picked : null
      return [...picked.slice(0, MOST_PATHS_IN_A_FACT), UNKNOWN]
    })
    return Array.isArray(answer) ? answer : []
  }

  private followLinks(path: string): string {
    if (path[0] !== "/") return UNKNOWN
    const known = knownFolderOf(path)
    const real = this.realPath(known)
    if (real === known) return path
    return tidyPath(`${this.inSceneTerms(real)}/${path.slice(known.length)}`)
  }

  /** The agent's folder or the home may itself be a link, and patterns use the scene's names. */
  inSceneTerms(path: string): string {
    const { stateFolder, folder, home } = this.scene
    this.linkedRoots ??= [stateFolder, folder, home].flatMap((root) =>
      root && root !== "/" ? { root, real: this.realPath(root) } : [],
    )
    for (const { root, real } of this.linkedRoots) {
      if (liesIn(path, real)) return root === real ? path : root + path.slice(real.length)
    }
    return path
  }

  realPath(path: string): string {
    const differing = this.askText("real", path, (probe) => {
      const real = tidyPath(probe.realPath(path))
      return real === path ? null : real
    })
    return differing ?? path
  }

  private askText(question: string, about: string, find: (probe: HostProbe) => string | null) {
    const answer = this.ask(question, about, find)
    return typeof answer === "string" ? answer : null
  }

  /** Null is the usual answer to every question, and is not recorded. */
  private ask(question: string, about: string, find: (probe: HostProbe) => Fact): Fact {
    if (!this.isPresent) return null
    const key = `${question} ${about}`
    if (!this.probe) return this.facts?.[key] ?? null
    this.answers ??= new Map()
    let answer = this.answers.get(key)
    if (answer === undefined) this.answers.set(key, (answer = find(this.probe)))
    if (this.facts && answer !== null) this.facts[key] = answer
    else if (this.facts) delete this.facts[key]
    return answer
  }
}
