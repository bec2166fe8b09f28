import { decodeText, isText } from "./decode-text"
import { readPiece, withFile } from "./open-file"
import { isPdf, pdfText } from "./pdf-text"
import { isPicture, MODEL_PICTURE_EDGE, pictureOf } from "./picture"

const LARGEST_BYTES = 32 * 2 ** 20
/** Enough to tell a file's kind. */
const START_BYTES = 4096

/** What a model can take from a file. The text may end once it has passed `mostChars`. */
export function readContent(
  real: string,
  mostChars: number,
): Promise<{ text: string } | { picture: string }> {
  return withFile(real, async (file, { size }) => {
    const start = await readPiece(file, 0, START_BYTES)
    const notText = new Error(`${real} is not text, a PDF or a picture (${size} bytes)`)
    if (!isPicture(start) && !isPdf(start) && !isText(decodeText(start))) throw notText
    if (size > LARGEST_BYTES)
      throw new Error(`${real} is over 32 MB. Use a command to take a part.`)
    const bytes = await file.readFile()
    if (isPicture(start)) return { picture: await pictureOf(bytes, MODEL_PICTURE_EDGE) }
    if (isPdf(start)) return { text: await pdfText(bytes, mostChars) }
    const decoded = decodeText(bytes)
    if (!isText(decoded)) throw notText
    return { text: decoded.text }
  })
}
