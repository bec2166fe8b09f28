let engine: Promise<typeof import("@reins/rules")> | undefined

/** Loaded at its first use, since its shell parser and program table would slow every start. */
export const ruleEngine = () => (engine ??= import("@reins/rules"))
