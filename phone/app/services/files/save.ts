import sanitize from "sanitize-filename"
import { t } from "@/i18n"
import { callRelay, refused, type Outcome } from "../api"
import { beginSaving } from "./disk"

/** No folders, no hidden file, and no mark that would make `gpj.exe` read as `exe.jpg`. */
export const safeName = (name: string) =>
  sanitize(name.replace(/\p{Cf}/gu, ""), { replacement: "_" }).replace(/^[.\s]+/, "") || "file"

interface Options {
  before?: string
  signal: AbortSignal
  onProgress(share: number): void
}

/** Fetches a file from the agent's computer, and opens the share sheet or the browser's download. */
export async function saveFile(
  agentId: string,
  path: string,
  { before, signal, onProgress }: Options,
): Promise<Outcome<unknown>> {
  const pieceAt = (offset: number) =>
    callRelay("GET /agents/:id/file", {
      id: agentId,
      input: { path, before, as: "bytes", offset },
      signal,
    })
  const first = await pieceAt(0)
  if (!first.ok) return first
  const { name, bytes, modifiedAt } = first.data
  try {
    const saving = beginSaving(safeName(name))
    for (let piece = first.data; ;) {
      if (piece.as !== "bytes" || piece.bytes !== bytes || piece.modifiedAt !== modifiedAt) {
        return refused({ code: "changed", message: t("files.changedMeanwhile") })
      }
      saving.add(piece.base64)
      if (piece.next === null) return { ok: true, data: await saving.handOver() }
      onProgress(piece.next / bytes)
      const next = await pieceAt(piece.next)
      if (!next.ok) return next
      piece = next.data
    }
  } catch {
    return refused({ code: "internal", message: t("files.notSaved") })
  }
}
