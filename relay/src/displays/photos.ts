import { LIMITS, Refusal } from "@reins/protocol"
import { imageMeta } from "image-meta"

const FORMATS = [
  { mime: "image/jpeg", signature: "ffd8ff" },
  { mime: "image/png", signature: "89504e470d0a1a0a" },
]

const unreadable = () => new Refusal("bad_input", "A photo must be a JPEG or PNG file")

function dimensionsOf(bytes: Buffer) {
  try {
    return imageMeta(bytes)
  } catch {
    throw unreadable()
  }
}

export function checkPhoto(base64: string): { dataUri: string; width: number; height: number } {
  const bytes = Buffer.from(base64, "base64")
  if (bytes.length > LIMITS.photoBytes) throw new Refusal("over_limit", "A photo is at most 5 MB")
  const start = bytes.toString("hex", 0, 8)
  const format = FORMATS.find(({ signature }) => start.startsWith(signature))
  if (!format) throw unreadable()
  const { width, height } = dimensionsOf(bytes)
  if (!width || !height) throw unreadable()
  if (Math.max(width, height) > LIMITS.photoEdgePixels) {
    throw new Refusal(
      "over_limit",
      `A photo is at most 2,048 pixels on its long edge, and this one is ${width} × ${height}`,
    )
  }
  return { dataUri: `data:${format.mime};base64,${bytes.toString("base64")}`, width, height }
}
