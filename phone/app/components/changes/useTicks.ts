import { isLoss, liesAmong, LIMITS, type Changes, type FileChange } from "@reins/protocol"
import { useMemo } from "react"
import { lossCount, toggled } from "@/utils/losses"
import { groupOf } from "./changeRows"

/** The files and folders that the owner keeps out of a request. */
export interface Keeping {
  paths: string[]
  /** Absent once it is answered. */
  onChange?: (paths: string[]) => void
}

/** What the ticks of a list show and do. Only a part of a long list may be `listed` yet. */
export function useTicks(
  keeping: Keeping | undefined,
  changes: Changes | undefined,
  listed: FileChange[],
) {
  const { paths: kept, onChange } = keeping ?? {}
  const isKept = useMemo(() => liesAmong(kept ?? []), [kept])
  const losses = useMemo(() => listed.filter(isLoss), [listed])
  if (!kept || !changes) return undefined
  const areAllListed = losses.length >= lossCount(changes)

  const tickFor = (paths: string[], ticked: boolean) => {
    // Without the whole list, a kept folder cannot be split into its files.
    const mayChange = ticked || areAllListed || paths.every((path) => kept.includes(path))
    const change = (tick: boolean) => onChange?.(toggled(kept, paths, !tick, listed))
    return { ticked, onChange: onChange && mayChange ? change : undefined }
  }
  return {
    ofFile: (change: FileChange) =>
      isLoss(change) ? tickFor([change.path], !isKept(change.path)) : undefined,
    /** A folder that was to go, and now stays. */
    holdsKept: ({ kind, entry, path }: FileChange) =>
      kind === "deleted" && entry === "folder" && kept.some(liesAmong([path])),
    /** For the losses of the group of `first`, in and below a folder. */
    ofFolder(folder: string, first: FileChange) {
      const [isInside, group] = [liesAmong([folder]), groupOf(first)]
      const files = losses.filter((one) => groupOf(one) === group && isInside(one.path))
      if (files.length === 0 || !onChange) return undefined
      const isWhole = areAllListed || groupOf(listed.at(-1)!) !== group
      const byName = isWhole && files.length <= LIMITS.pageItems && !kept.includes(folder)
      const paths = byName ? files.map(({ path }) => path) : [folder]
      return tickFor(paths, !paths.every(isKept))
    },
  }
}
