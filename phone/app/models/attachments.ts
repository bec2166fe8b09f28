import { LIMITS, type Attachment } from "@reins/protocol"
import { randomUUID } from "expo-crypto"
import { create } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { t } from "@/i18n"
import { callRelay, refused, type Outcome } from "@/services/api"
import { readPiece } from "@/services/files/disk"
import type { PickedFile } from "@/services/files/pick"
import { sizeText } from "@/utils/changeText"
import { without, type ById } from "@/utils/records"
import { visibleLine } from "@/utils/visibleText"
import { onAgentGone } from "./agentGone"

/** A file in the composer. It goes to the computer at once, and lands only with its message. */
export interface Upload extends Attachment {
  agentId: string
  uri: string
  /** How much of it the computer has. */
  sent: number
  state: "uploading" | "ready" | "failed"
  failure?: string
}

/** Holds the files of the New agent form, which wait on this device until the agent exists. */
export const AGENT_TO_BE = ""

const useUploads = create<{ byId: ById<Upload> }>(() => ({ byId: {} }))

const ofAgent = (byId: ById<Upload>, agentId: string) =>
  Object.values(byId).filter((upload) => upload.agentId === agentId)

export const uploadsFor = (agentId: string) => ofAgent(useUploads.getState().byId, agentId)
export const attachmentsFor = (agentId: string): Attachment[] =>
  uploadsFor(agentId).map(({ uploadId, name, bytes }) => ({ uploadId, name, bytes }))
export const useUploadsFor = (agentId: string) =>
  useUploads(useShallow(({ byId }) => ofAgent(byId, agentId)))

const held = (uploadId: string) => useUploads.getState().byId[uploadId]
const put = (upload: Upload) =>
  useUploads.setState(({ byId }) => ({ byId: { ...byId, [upload.uploadId]: upload } }))

async function sendPiece({
  agentId,
  uploadId,
  uri,
  bytes,
  sent,
}: Upload): Promise<Partial<Upload>> {
  const length = Math.min(LIMITS.filePieceBytes, bytes - sent)
  const base64 = await readPiece(uri, sent, length).catch(() => undefined)
  if (base64 === undefined) return { state: "failed", failure: t("files.attach.unreadable") }
  const input = { uploadId, offset: sent, base64 }
  const outcome = await callRelay("PUT /agents/:id/upload", { id: agentId, input })
  if (outcome.ok)
    return { sent: sent + length, state: sent + length < bytes ? "uploading" : "ready" }
  // After a refusal the computer may no longer have the earlier pieces.
  const { code, message } = outcome.problem
  const kept = code === undefined || code === "host_offline" || code === "unavailable"
  return { state: "failed", failure: message, sent: kept ? sent : 0 }
}

async function sendRest(uploadId: string): Promise<void> {
  for (let upload = held(uploadId); upload?.state === "uploading"; upload = held(uploadId)) {
    const progress = await sendPiece(upload)
    if (held(uploadId)) put({ ...upload, ...progress })
  }
}

/** Starts to send each file that fits. Answers with why one did not. */
export function attachFiles(agentId: string, files: PickedFile[]): string | undefined {
  let refusal: string | undefined
  for (const { name, bytes, uri } of files) {
    if (bytes > LIMITS.attachmentBytes) {
      refusal = t("files.attach.tooLarge", { name: visibleLine(name), size: sizeText(bytes) })
    } else if (uploadsFor(agentId).length >= LIMITS.attachments) {
      refusal = t("files.attach.tooMany", { count: LIMITS.attachments })
    } else {
      const uploadId = randomUUID()
      put({
        agentId,
        uploadId,
        name,
        bytes,
        uri,
        sent: 0,
        state: agentId === AGENT_TO_BE ? "ready" : "uploading",
      })
      void sendRest(uploadId)
    }
  }
  return refusal
}

/** Goes on from the piece that failed. */
export function retryUpload(uploadId: string): void {
  const upload = held(uploadId)
  if (upload?.state !== "failed") return
  put({ ...upload, state: "uploading", failure: undefined })
  void sendRest(uploadId)
}

export function handUploadsTo(agentId: string): void {
  for (const upload of uploadsFor(AGENT_TO_BE)) {
    put({ ...upload, agentId, state: "uploading" })
    void sendRest(upload.uploadId)
  }
}

/** Resolves once the computer has every file, or one has failed. Earlier failures are tried again. */
export async function finishUploads(agentId: string): Promise<Outcome<Attachment[]>> {
  for (const { uploadId } of uploadsFor(agentId)) retryUpload(uploadId)
  while (uploadsFor(agentId).some(({ state }) => state === "uploading")) {
    await new Promise<void>((resume) => {
      const stop = useUploads.subscribe(() => resume(stop()))
    })
  }
  const failed = uploadsFor(agentId).find(({ state }) => state === "failed")
  if (!failed) return { ok: true, data: attachmentsFor(agentId) }
  const message = t("files.attach.notSent", {
    name: visibleLine(failed.name),
    cause: failed.failure ?? "",
  })
  return refused({ code: "bad_input", message })
}

export const removeUpload = (uploadId: string) =>
  useUploads.setState(({ byId }) => ({ byId: without(byId, uploadId) }))

export const clearUploads = (agentId: string) =>
  uploadsFor(agentId).forEach(({ uploadId }) => removeUpload(uploadId))

onAgentGone(clearUploads)
