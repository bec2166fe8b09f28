import type { CompiledRule } from "./compile-rule"

/** Rules filed under any number of texts each. */
export class RulesByText {
  private readonly sets = new Map<string, Set<CompiledRule>>()

  get size(): number {
    return this.sets.size
  }

  texts(): Iterable<string> {
    return this.sets.keys()
  }

  get(text: string): ReadonlySet<CompiledRule> | undefined {
    return this.sets.get(text)
  }

  add(texts: readonly string[], rule: CompiledRule): void {
    for (const text of texts) this.sets.set(text, (this.sets.get(text) ?? new Set()).add(rule))
  }

  delete(texts: readonly string[], rule: CompiledRule): void {
    for (const text of texts) {
      const rules = this.sets.get(text)
      if (rules?.delete(rule) && rules.size === 0) this.sets.delete(text)
    }
  }
}
