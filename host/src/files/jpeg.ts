export const JPEG_URI = "data:image/jpeg;base64,"

/** Four bytes a pixel: red, green, blue and opacity. */
export interface Pixels {
  data: Uint8Array | Uint8ClampedArray
  width: number
  height: number
}

export interface Fit {
  edge: number
  /** A picture that is much taller than wide, such as a receipt, may be this tall instead. */
  tallEdge?: number
}

/** An upright JPEG on white, as a data URI. */
export async function jpegOf(source: Buffer | Pixels, { edge, tallEdge }: Fit): Promise<string> {
  const { default: sharp } = await import("sharp")
  try {
    const picture = Buffer.isBuffer(source)
      ? sharp(source, { autoOrient: true, failOn: "error" })
      : sharp(source.data, { raw: { width: source.width, height: source.height, channels: 4 } })
    const shape = tallEdge ? (await picture.metadata()).autoOrient : undefined
    const isTall = shape && shape.height > 2 * shape.width
    const jpeg = await picture
      .resize(edge, isTall ? tallEdge : edge, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 75 })
      .toBuffer()
    return JPEG_URI + jpeg.toString("base64")
  } catch (cause) {
    throw new Error("The picture is damaged, or in a format that Reins cannot open", { cause })
  }
}
