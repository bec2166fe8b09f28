import type { ActionType, Scene } from "@reins/protocol"
import { PatternTrie } from "../patterns/pattern-trie"
import type { RuleLike } from "../types"
import { compileRule, ruleKey, type CompiledRule } from "./compile-rule"

type Shelves = Partial<Record<ActionType, PatternTrie<CompiledRule>>>

/** The rules compiled for one home and folder, since a pattern may start at either. */
export class RuleTables {
  readonly allowing: Shelves = {}
  /** Ask and deny rules. */
  readonly restricting: Shelves = {}
  readonly wholes = new Map<string, Set<CompiledRule>>()
  readonly byId = new Map<string, CompiledRule>()

  constructor(readonly scene: Scene) {}

  add(id: string, rule: RuleLike): void {
    const compiled = compileRule(id, rule, this.scene)
    this.byId.set(id, compiled)
    this.shelfOf(compiled).add(compiled.glob.anchors, compiled)
    for (const whole of compiled.wholes) {
      this.wholes.set(whole, (this.wholes.get(whole) ?? new Set()).add(compiled))
    }
  }

  delete(id: string): void {
    const compiled = this.byId.get(id)
    if (!compiled) return
    this.byId.delete(id)
    this.shelfOf(compiled).delete(compiled.glob.anchors, compiled)
    for (const whole of compiled.wholes) {
      const rules = this.wholes.get(whole)
      if (rules?.delete(compiled) && rules.size === 0) this.wholes.delete(whole)
    }
  }

  private shelfOf({ effect, rule }: CompiledRule): PatternTrie<CompiledRule> {
    const shelves = effect === "allow" ? this.allowing : this.restricting
    return (shelves[rule.actionType] ??= new PatternTrie())
  }
}

/** A set of rules, indexed so that a decision does not slow down as it grows. */
export class RuleIndex {
  private readonly rules = new Map<string, RuleLike>()
  private tables: RuleTables | undefined

  constructor(rules: readonly RuleLike[] = []) {
    for (const rule of rules) this.put(rule)
  }

  /** Adds a rule, or replaces the one with its id. A draft goes by its `ruleKey`. */
  put(rule: RuleLike): void {
    const id = rule.id ?? ruleKey(rule)
    this.remove(id)
    this.rules.set(id, rule)
    this.tables?.add(id, rule)
  }

  remove(id: string): void {
    this.rules.delete(id)
    this.tables?.delete(id)
  }

  /** For the engine's own use. */
  tablesFor(scene: Scene): RuleTables {
    if (this.tables?.scene.home !== scene.home || this.tables.scene.folder !== scene.folder) {
      this.tables = new RuleTables(scene)
      for (const [id, rule] of this.rules) this.tables.add(id, rule)
    }
    return this.tables
  }
}
