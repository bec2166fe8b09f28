import type { Preview } from "@reins/protocol"
import { t } from "@/i18n"
import { visibleText } from "./visibleText"

export interface PreviewRow {
  text: string
  look: "plain" | "context" | "added" | "removed"
}

/** A longer line is drawn in pieces, so that no single view holds a megabyte. */
const PIECE = /[^]{1,1000}/gu
const HUNK = /^@@ -\d+(?:,\d+)? \+(\d+)(?:,\d+)? @@(.*)$/
const GLANCE = { lines: 12, chars: 600 }

function lookOf(line: string, kind: Preview["kind"], inHunk: boolean): PreviewRow["look"] {
  if (kind !== "diff") return "plain"
  if (!inHunk && /^(\+\+\+|---) /.test(line)) return "context"
  if (line.startsWith("+")) return "added"
  return line.startsWith("-") ? "removed" : "context"
}

export const linesOf = (body: string) => body.replace(/\n$/, "").split("\n")

/** For a diff that is shown under its file's name. */
export const withoutFileLines = (diff: string) =>
  diff.replace(/^(?:(?!@@).*\n){0,4}?--- .*\n\+\+\+ .*\n/, "")

/** Where a hunk begins, in words. One that opens the file needs none. */
function hunkInWords(line: string): string[] {
  const [, start, rest] = HUNK.exec(line) ?? []
  if (start === undefined) return [line]
  return Number(start) <= 1 && !rest ? [] : [t("common.fromLine", { line: Number(start) }) + rest]
}

export function previewRows({ kind, body }: Preview): PreviewRow[] {
  let inHunk = false
  return linesOf(visibleText(body)).flatMap((line) => {
    inHunk ||= line.startsWith("@@")
    const look = lookOf(line, kind, inHunk)
    return (kind === "diff" ? hunkInWords(line) : [line])
      .flatMap((shown) => shown.match(PIECE) ?? [" "])
      .map((text) => ({ text, look }))
  })
}

/** The start of a text, as much as a card shows. */
export function glanceAt(body: string): { text: string; whole: boolean } {
  const text = linesOf(body.slice(0, GLANCE.chars)).slice(0, GLANCE.lines).join("\n")
  return { text, whole: text === body || `${text}\n` === body }
}
