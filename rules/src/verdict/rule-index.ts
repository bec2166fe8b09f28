import type { ActionType, Effect, Scene } from "@reins/protocol"
import { PatternTrie } from "../patterns/pattern-trie"
import type { RuleLike } from "../types"
import { compileRule, ruleKey, type CompiledRule } from "./compile-rule"
import { RuleStarts } from "./rule-starts"
import { RulesByText } from "./rules-by-text"

/** The rules compiled for one home and folder, since a pattern may start at either. */
export class RuleTables {
  readonly tries: Record<Effect, Partial<Record<ActionType, PatternTrie<CompiledRule>>>> = {
    allow: {},
    ask: {},
    deny: {},
  }
  readonly wholes = new RulesByText()
  /** Trial rules stand only here, by folder, so that none can act as the pattern `*`. */
  readonly trials = new RulesByText()
  /** Every rule by the folders of its `within`. */
  readonly folders = new RulesByText()
  readonly starts = new RuleStarts()
  readonly byId = new Map<string, CompiledRule>()

  constructor(readonly scene: Scene) {}

  add(id: string, rule: RuleLike): void {
    const compiled = compileRule(id, rule, this.scene)
    this.byId.set(id, compiled)
    this.file("add", compiled)
  }

  delete(id: string): void {
    const compiled = this.byId.get(id)
    if (!compiled) return
    this.byId.delete(id)
    this.file("delete", compiled)
  }

  private file(step: "add" | "delete", compiled: CompiledRule): void {
    const { effect, rule, within } = compiled
    this.folders[step](within, compiled)
    this.starts[step](compiled)
    if (!rule.trial) {
      const trie = (this.tries[effect][rule.actionType] ??= new PatternTrie())
      trie[step](compiled.anchors, compiled)
      this.wholes[step](compiled.wholes, compiled)
    } else if (effect === "allow" && rule.pattern.trim() === "*" && !within.includes("/")) {
      this.trials[step](within, compiled)
    }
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
