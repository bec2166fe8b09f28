import { isUtf8 } from "node:buffer"
import { detect } from "chardet"
import { decode, encodingExists } from "iconv-lite"

/** Detecting takes 200 ms a megabyte, on the thread of every gate. */
const SAMPLE_BYTES = 2 ** 18

export interface DecodedText {
  text: string
  encoding: string
  hasBom: boolean
  /** Nothing in the file says its encoding, and its letters would read otherwise in another. */
  isGuessed: boolean
}

/** The one place where a file's bytes become text. */
export function decodeText(bytes: Buffer, named?: string): DecodedText {
  if (named && !encodingExists(named)) {
    throw new Error(`"${named}" is not an encoding. Name one such as windows-1250 or utf-8.`)
  }
  // The detector takes short UTF-8, such as "Water £38", for Latin-1.
  const isPlain = isUtf8(bytes) && !bytes.includes(0)
  const found = named || (!isPlain && detect(bytes.subarray(0, SAMPLE_BYTES))) || "UTF-8"
  // As browsers do: such a file is nearly always from Windows, and an edit may add a euro sign.
  const encoding = /^(ASCII|ISO-8859-1)$/.test(found) ? "windows-1252" : found
  let hasBom = false
  const text = decode(bytes, encoding, { stripBOM: () => (hasBom = true) })
  return { text, encoding, hasBom, isGuessed: !isPlain && !hasBom && !named }
}

export const isText = ({ text }: DecodedText) => !text.includes("\0")
