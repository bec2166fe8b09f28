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
  /** The kept version, from before this call, task or run deleted or changed the file. */
  before: idSchema.optional(),
  /**
   * `bytes` gives one piece from `offset`. `text` gives the start of a text or a document, `picture` a
   * JPEG of a picture or of a PDF's `page`, and `sheets` a workbook's tables.
   */
  as: z.enum(["bytes", "text", "picture", "sheets"]).default("bytes"),
  page: z.coerce.number().int().min(1).optional(),
  offset: z.coerce.number().int().min(0).default(0),
})

export interface Sheet {
  name: string
  /** Empty rows are left out. */
  rows: { number: number; cells: string[] }[]
  truncated: boolean
}

export type FileContent = { name: string; bytes: number; modifiedAt: string } & (
  | { as: "bytes"; base64: string; /** The next piece's offset. */ next: number | null }
  | { as: "text"; text: string; truncated: boolean }
  | { as: "picture"; dataUri: string; /** Of a PDF. */ pages?: number }
  | { as: "sheets"; sheets: Sheet[] }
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
