// A picture is its pixels. Its tags may be larger than they are, and may all go.
const JPEG_SCAN = 0xda
export const JPEG_END = Buffer.of(0xff, 0xd9)
const PNG_START = Buffer.from("\x89PNG\r\n\x1a\n", "latin1")

/** The encoded pixels of a whole JPEG or PNG. Null for anything else. */
export function pixelsOf(bytes: Buffer): Buffer | null {
  if (bytes[0] === 0xff && bytes[1] === 0xd8) return jpegScans(bytes)
  return bytes.subarray(0, PNG_START.length).equals(PNG_START) ? pngData(bytes) : null
}

function jpegScans(bytes: Buffer): Buffer | null {
  let at = 2
  while (at + 4 <= bytes.length && bytes[at] === 0xff) {
    if (bytes[at + 1] === JPEG_SCAN) {
      const end = bytes.lastIndexOf(JPEG_END)
      return end > at ? bytes.subarray(at, end) : null
    }
    at += bytes[at + 1] === 0xff ? 1 : 2 + bytes.readUInt16BE(at + 2)
  }
  return null
}

function pngData(bytes: Buffer): Buffer | null {
  const chunks: Buffer[] = []
  for (let at = PNG_START.length; at + 12 <= bytes.length; at += 12 + bytes.readUInt32BE(at)) {
    const type = bytes.toString("latin1", at + 4, at + 8)
    if (type === "IDAT") chunks.push(bytes.subarray(at + 8, at + 8 + bytes.readUInt32BE(at)))
    if (type === "IEND") return Buffer.concat(chunks)
  }
  return null
}
