import { GAP } from "../patterns/marks"
import type { HostView } from "../places/host-view"
import type { Need, Reading } from "../verdict/needs"

/** Reads commands of plain words; anything else is asked. */
export function readShell(source: string, start: string, host: HostView): Reading {
  const words = source.trim().split(/ +/)
  const text = words.join(GAP)
  const needs: Need[] = []
  if (!/^[\w ./-]+$/.test(source) || start !== host.place.folder) {
    needs.push({ kind: "doubt", text: source, reason: "Not understood", coverable: false })
  } else if (words[0] === "rm") {
    needs.push({ kind: "delete", path: start, written: start, required: true })
  } else {
    const stem = words[0] === "git" ? 2 : 1
    needs.push({
      kind: "command",
      text: source,
      required: true,
      forms: [{ text, spelled: [] }],
      views: () => [text],
      paths: [start],
      folders: [],
      words,
      stem,
      confined: false,
    })
  }
  return { needs, wholes: [source], risks: [] }
}
