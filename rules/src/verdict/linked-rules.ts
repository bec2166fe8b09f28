import { Glob } from "../patterns/glob"
import { hasMark } from "../patterns/marks"
import { guardedSpans } from "../places/guarded"
import type { HostView } from "../places/host-view"
import { holdsHomes, liesIn, parentOf, tidyPath } from "../places/paths"
import type { CompiledRule } from "./compile-rule"

/**
 * Where a path that a rule names really is, if a link leads elsewhere. An allow rule follows no link
 * inside the agent's folder, since the agent may have made it, and none that would open a guarded
 * place or a whole home.
 */
function linkTarget(path: string, { effect }: CompiledRule, host: HostView): string | undefined {
  const { scene } = host
  if (effect === "allow" && liesIn(path, scene.folder)) return undefined
  const real = host.follow(path)
  if (real === path || hasMark(real)) return undefined
  const opensMore = holdsHomes(real, scene) || guardedSpans(real).length > guardedSpans(path).length
  return effect === "allow" && opensMore ? undefined : real
}

/** A file rule as it reads once the links at the start of its pattern are followed. */
export function followPattern(rule: CompiledRule, host: HostView): CompiledRule[] {
  const { prefix, marked, isLiteral } = rule.glob
  const start = isLiteral && rule.effect !== "allow" ? prefix : parentOf(prefix)
  const real = linkTarget(start, rule, host)
  if (real === undefined) return []
  return [{ ...rule, glob: new Glob(tidyPath(real + marked.slice(start.length)), "path") }]
}

/** A command rule whose folders include those that their links lead to. */
export function followFolders(rule: CompiledRule, host: HostView): CompiledRule {
  const linked = rule.within.flatMap((folder) => linkTarget(folder, rule, host) ?? [])
  return linked.length > 0 ? { ...rule, within: [...rule.within, ...linked] } : rule
}
