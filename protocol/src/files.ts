import { z } from "zod"
import { countSchema, idSchema, pathSchema } from "./fields"
import { LIMITS } from "./limits"
import { pageQuerySchema } from "./pages"

/** `path` is absolute, or relative to the agent's folder, which is the default. */
export const folderQuerySchema = pageQuerySchema.extend({ path: pathSchema.optional() })

export interface FolderEntry {
  name: string
  path: string
  kind: "file" | "folder"
  bytes: number
  modifiedAt: string
}

export const fileQuerySchema = z.object({
  path: pathSchema,
  /** `bytes` gives one piece from `offset`; `text` decodes the start; `picture` makes a JPEG to view. */
  as: z.enum(["bytes", "text", "picture"]).default("bytes"),
  offset: z.coerce.number().int().min(0).default(0),
})

export type FileContent = { name: string; bytes: number; modifiedAt: string } & (
  | { as: "bytes"; base64: string; /** The next piece's offset. */ next: number | null }
  | { as: "text"; text: string; truncated: boolean }
  | { as: "picture"; dataUri: string }
)

const TOO_LARGE = `An attachment is at most ${LIMITS.attachmentBytes / 2 ** 20} MB`

/** One piece of a file on its way to the computer. Sending a piece again changes nothing. */
export const uploadPieceSchema = z.object({
  uploadId: idSchema,
  offset: countSchema.max(LIMITS.attachmentBytes, TOO_LARGE),
  base64: z.base64().max(Math.ceil(LIMITS.filePieceBytes / 3) * 4, "A piece is at most 512 KB"),
})

/** An upload that an instruction carries. It lands in the agent's folder as that is delivered. */
export const attachmentSchema = z.object({
  uploadId: idSchema,
  name: z.string().min(1).max(255),
  bytes: countSchema.max(LIMITS.attachmentBytes, TOO_LARGE),
})
export type Attachment = z.infer<typeof attachmentSchema>

export const attachmentsSchema = z
  .array(attachmentSchema)
  .max(LIMITS.attachments, `A message holds at most ${LIMITS.attachments} files`)
