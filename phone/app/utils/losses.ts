import { isLoss, liesAmong, type Changes, type FileChange } from "@reins/protocol"
import { t } from "@/i18n"
import { nameOf } from "./changeText"
import { visibleLine } from "./visibleText"

export const lossCount = ({ counts, rewritten = 0 }: Changes) => counts.deleted + rewritten

/** What stays of the deleted files, in sentences. A grave one is about something that will be gone. */
export function lossSentences(changes: Changes): { text: string; grave: boolean }[] {
  const { counts, items, copied = 0, converted = 0, packed = 0 } = changes
  const only = counts.deleted - copied
  const copies = () => {
    if (only === 0) return t("losses.allCopied", { count: copied })
    if (copied === 0) return t("losses.noneCopied", { count: only })
    return `${t("losses.copied", { count: copied })} ${t("losses.notCopied", { count: only })}`
  }
  const wereSought = copied > 0 || items.some(({ copy }) => copy !== undefined)
  return [
    wereSought && { text: copies(), grave: only > 0 },
    converted > 0 && { text: t("losses.converted", { count: converted }), grave: false },
    packed > 0 && { text: t("losses.packed", { count: packed }), grave: false },
  ].filter((sentence) => !!sentence)
}

/** "a.jpg, b.jpg and 3 more" */
export function someNames(paths: string[]): string {
  const names = paths
    .slice(0, 2)
    .map((path) => visibleLine(nameOf(path)))
    .join(", ")
  return paths.length > 2 ? t("losses.andMore", { names, count: paths.length - 2 }) : names
}

/**
 * `kept` after these files or folders are unticked, or ticked again. Ticking something in a kept
 * folder leaves the rest of that folder kept, file by file, so `listed` must hold every loss.
 */
export function toggled(kept: string[], paths: string[], keep: boolean, listed: FileChange[]) {
  const isNamed = liesAmong(paths)
  const others = kept.filter((path) => !isNamed(path))
  if (keep) return [...others, ...paths]
  const folders = new Set(others.filter((folder) => paths.some(liesAmong([folder]))))
  const isInFolders = liesAmong([...folders])
  const rest = listed.filter((one) => isLoss(one) && isInFolders(one.path) && !isNamed(one.path))
  return [...others.filter((path) => !folders.has(path)), ...rest.map(({ path }) => path)]
}
