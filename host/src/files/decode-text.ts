import { isUtf8 } from "node:buffer"
import { detect } from "chardet"
import { decode } from "iconv-lite"

export interface DecodedText {
  text: string
  encoding: string
  hasBom: boolean
}

/** The one place where a file's bytes become text. */
export function decodeText(bytes: Buffer): DecodedText {
  // The detector takes short UTF-8, such as "Water £38", for Latin-1.
  const encoding = isUtf8(bytes) && !bytes.includes(0) ? "UTF-8" : (detect(bytes) ?? "UTF-8")
  let hasBom = false
  const text = decode(bytes, encoding, { stripBOM: () => (hasBom = true) })
  return { text, encoding, hasBom }
}

export const isText = ({ text }: DecodedText) => !text.includes("\0")
