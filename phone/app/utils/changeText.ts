import type { Changes, Scene } from "@reins/protocol"
import prettyBytes from "pretty-bytes"
import { t } from "@/i18n"
import { homePath, visibleLine } from "./visibleText"

export const sizeText = (bytes: number) => prettyBytes(bytes)

/** "moved 170, deleted 30, created 1" */
export function countsText({ counts, total }: Pick<Changes, "counts" | "total">): string {
  const parts = (["moved", "deleted", "changed", "created"] as const)
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`changes.count.${kind}`, { n: counts[kind] }))
  return parts.join(", ") || t(total > 0 ? "changes.onlyFolders" : "changes.none")
}

export const nameOf = (path: string) => path.slice(path.lastIndexOf("/") + 1)
export const parentOf = (path: string) => path.slice(0, path.lastIndexOf("/")) || "/"

/** "Downloads/Papers" inside the agent's folder. Any other starts with `~` or `/`. */
export function folderText(path: string, { home, folder }: Pick<Scene, "home" | "folder">): string {
  const name = nameOf(folder)
  const inside = `${path}/`.startsWith(`${folder}/`) && folder !== home && /^[^~]/.test(name)
  return visibleLine(inside ? name + path.slice(folder.length) : homePath(path, home))
}
