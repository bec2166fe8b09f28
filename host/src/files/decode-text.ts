import { isUtf8 } from "node:buffer"
import { detect } from "chardet"
import { decode } from "iconv-lite"

/** Detecting takes 200 ms a megabyte, on the thread of every gate. */
const SAMPLE_BYTES = 2 ** 18

export interface DecodedText {
  text: string
  encoding: string
  hasBom: boolean
}

/** The one place where a file's bytes become text. */
export function decodeText(bytes: Buffer): DecodedText {
  // The detector takes short UTF-8, such as "Water £38", for Latin-1.
  const isPlain = isUtf8(bytes) && !bytes.includes(0)
  const found = (!isPlain && detect(bytes.subarray(0, SAMPLE_BYTES))) || "UTF-8"
  // As browsers do: such a file is nearly always from Windows, and an edit may add a euro sign.
  const encoding = /^(ASCII|ISO-8859-1)$/.test(found) ? "windows-1252" : found
  let hasBom = false
  const text = decode(bytes, encoding, { stripBOM: () => (hasBom = true) })
  return { text, encoding, hasBom }
}

export const isText = ({ text }: DecodedText) => !text.includes("\0")
