import type { FileHandle } from "node:fs/promises"
import { realLocation } from "../paths/real-location"
import { withFile } from "./open-file"

const JPEG_URI = "data:image/jpeg;base64,"
/** A receipt's small print is still legible. */
export const MODEL_PICTURE_EDGE = 1568
export const THUMBNAIL_EDGE = 512

const LARGEST_BYTES = 64 * 2 ** 20
/** JPEG, PNG, GIF, WebP, TIFF, AVIF and HEIC. Nothing else, such as SVG, may reach a decoder. */
const RASTER =
  /^(\xff\xd8\xff|\x89PNG\r\n|GIF8[79]a|RIFF.{4}WEBP|II\*\0|MM\0\*|.{4}ftyp(avif|hei[cx]|mif1))/s

export const jpegPart = (dataUri: string) => ({
  mimeType: "image/jpeg",
  data: dataUri.slice(JPEG_URI.length),
})

export const isPicture = (start: Buffer) => RASTER.test(start.toString("latin1", 0, 16))

/** An upright JPEG, as a data URI, at most `edge` pixels a side, of a file or of its bytes. */
export async function pictureOf(
  source: string | FileHandle | Buffer,
  edge: number,
): Promise<string> {
  const bytes = Buffer.isBuffer(source) ? source : await readPicture(source)
  if (!isPicture(bytes)) throw new Error("This is not a picture")
  const { default: sharp } = await import("sharp")
  const jpeg = await sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(edge, edge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 75 })
    .toBuffer()
    .catch((cause: unknown) => {
      throw new Error("The picture is damaged, or in a format that Reins cannot open", { cause })
    })
  return JPEG_URI + jpeg.toString("base64")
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
