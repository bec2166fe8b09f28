import { isLoss, liesAmong, type Changes, type FileChange } from "@reins/protocol"

/**
 * What is left of these changes once the owner has kept some files or folders out of them. Nothing,
 * where that cannot be counted because the list is cut short of what was kept.
 */
export function withoutKept(changes: Changes, except: string[] = []): Changes | undefined {
  if (except.length === 0) return changes
  const { counts, items, rewritten = 0, copied = 0, converted = 0, packed = 0 } = changes
  const [isKept, losses] = [liesAmong(except), items.filter(isLoss)]
  const kept = losses.filter(({ path }) => isKept(path))
  const listed = new Set(kept.map(({ path }) => path))
  if (losses.length < counts.deleted + rewritten && !except.every((path) => listed.has(path)))
    return undefined
  const deletes = kept.filter(({ kind }) => kind === "deleted")
  const rewrites = kept.length - deletes.length
  const among = (test: (change: FileChange) => unknown) => deletes.filter(test).length
  // A folder that holds a kept file is not removed either.
  const stays = (change: FileChange) =>
    kept.includes(change) ||
    (change.kind === "deleted" && kept.some(({ path }) => path.startsWith(`${change.path}/`)))
  const rest = items.filter((change) => !stays(change))
  return {
    ...changes,
    counts: {
      ...counts,
      deleted: counts.deleted - deletes.length,
      changed: counts.changed - rewrites,
    },
    items: rest,
    total: changes.total - items.length + rest.length,
    deletedBytes: deletes.reduce((left, { bytes }) => left - bytes, changes.deletedBytes),
    rewritten: rewritten - rewrites,
    copied: copied - among(({ copy }) => copy),
    converted: converted - among(({ into }) => into?.how === "converted"),
    packed: packed - among(({ into }) => into?.how === "packed"),
  }
}

/** Ends a sentence whose figures still count what was kept. */
export const BUT_FOR_KEPT = ", except what is kept"
