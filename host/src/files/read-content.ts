import { decodeText, isText } from "./decode-text"
import { readApart, readDocument } from "./documents"
import { isPicture, mayBeDocument } from "./formats"
import { readPiece, withFile } from "./open-file"
import { MODEL_PICTURE_EDGE, pictureOf } from "./picture"

const LARGEST_TEXT_BYTES = 32 * 2 ** 20
/** Enough to tell a file's kind. */
const START_BYTES = 4096

export interface TextContent {
  text: string
  /** For a text file that does not say its own encoding. */
  encoding?: string
  /** The pages that are pictures, and where each one's note ends in `text`. */
  scans?: { page: number; end: number }[]
  drawPages?(pages: number[]): Promise<string[]>
}

/** What a model can take from a file. */
export function readContent(
  real: string,
  encoding?: string,
): Promise<TextContent | { picture: string }> {
  return withFile(real, async (file, { size }) => {
    const start = await readPiece(file, 0, START_BYTES)
    const notText = new Error(`${real} is not text, a document or a picture (${size} bytes)`)
    if (isPicture(start)) return { picture: await pictureOf(file, MODEL_PICTURE_EDGE) }
    if (mayBeDocument(start)) {
      const bytes = await readDocument(file)
      const content = await readApart("text", bytes)
      if (!content) throw notText
      const drawPages = async (pages: number[]) =>
        (await readApart("pages", bytes, pages, MODEL_PICTURE_EDGE)).pictures
      return { ...content, drawPages }
    }
    if (!isText(decodeText(start, encoding))) throw notText
    if (size > LARGEST_TEXT_BYTES)
      throw new Error(`${real} is over 32 MB. Use a command to take a part.`)
    const decoded = decodeText(await file.readFile(), encoding)
    if (!isText(decoded)) throw notText
    return { text: decoded.text, encoding: decoded.isGuessed ? decoded.encoding : undefined }
  })
}
