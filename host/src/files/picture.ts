import { createHash } from "node:crypto"
import type { FileHandle } from "node:fs/promises"
import { realLocation } from "../paths/real-location"
import { readApart } from "./documents"
import { isBmp, isHeic, isPicture } from "./formats"
import { JPEG_URI, jpegOf } from "./jpeg"
import { withFile } from "./open-file"

/** A receipt's small print is still legible. */
export const MODEL_PICTURE_EDGE = 1568
export const THUMBNAIL_EDGE = 512

const LARGEST_BYTES = 64 * 2 ** 20
const MOST_REMEMBERED = 40

/** A HEIC photo takes seconds, so whoever asks for one again gets the first answer. */
const decoded = new Map<string, Promise<string>>()

export const jpegPart = (dataUri: string) => ({
  mimeType: "image/jpeg",
  data: dataUri.slice(JPEG_URI.length),
})

/** An upright JPEG, as a data URI, at most `edge` pixels a side, of a file or of its bytes. */
export async function pictureOf(
  source: string | FileHandle | Buffer,
  edge: number,
  tallEdge?: number,
): Promise<string> {
  const bytes = Buffer.isBuffer(source) ? source : await readPicture(source)
  if (!isPicture(bytes)) throw new Error("This is not a picture")
  const fit = { edge, tallEdge }
  if (!isHeic(bytes) && !isBmp(bytes)) return jpegOf(bytes, fit)
  const key = `${edge} ${tallEdge} ${createHash("sha1").update(bytes).digest("hex")}`
  const decoding = decoded.get(key) ?? readApart("picture", bytes, fit)
  decoded.set(key, decoding)
  if (decoded.size > MOST_REMEMBERED) decoded.delete(decoded.keys().next().value!)
  decoding.catch(() => decoded.delete(key))
  return decoding
}

async function readPicture(file: string | FileHandle): Promise<Buffer> {
  if (typeof file === "string") return withFile(realLocation(file), readPicture)
  if ((await file.stat()).size > LARGEST_BYTES) throw new Error("The picture is over 64 MB")
  return file.readFile()
}

/** For a model: those of these files that are pictures. The paths are real ones. */
export async function picturesAmong(paths: string[]): Promise<string[]> {
  const pictures = await Promise.allSettled(
    paths.map((path) => withFile(path, (file) => pictureOf(file, MODEL_PICTURE_EDGE))),
  )
  return pictures.flatMap((picture) => (picture.status === "fulfilled" ? picture.value : []))
}
