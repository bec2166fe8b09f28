import { imageMeta } from "image-meta"
import { Refusal } from "./errors"
import { LIMITS } from "./limits"

const FORMATS = [
  { mime: "image/jpeg", signature: [0xff, 0xd8, 0xff] },
  { mime: "image/png", signature: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a] },
]

const unreadable = () => new Refusal("bad_input", "A photo must be a JPEG or PNG file")

function dimensionsOf(bytes: Uint8Array) {
  try {
    return imageMeta(bytes)
  } catch {
    throw unreadable()
  }
}

/** Throws a Refusal unless a display can show it. A host checks before it asks the owner. */
export function checkPhoto(bytes: Uint8Array): { mime: string; width: number; height: number } {
  if (bytes.length > LIMITS.photoBytes) throw new Refusal("over_limit", "A photo is at most 5 MB")
  const format = FORMATS.find(({ signature }) => signature.every((byte, at) => bytes[at] === byte))
  if (!format) throw unreadable()
  const { width, height } = dimensionsOf(bytes)
  if (!width || !height) throw unreadable()
  if (Math.max(width, height) > LIMITS.photoEdgePixels) {
    throw new Refusal(
      "over_limit",
      `A photo is at most 2,048 pixels on its long edge, and this one is ${width} × ${height}`,
    )
  }
  return { mime: format.mime, width, height }
}
