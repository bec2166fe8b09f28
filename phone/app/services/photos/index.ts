import { LIMITS } from "@reins/protocol"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import * as Picker from "expo-image-picker"

export type PhotoSource = "library" | "camera"
export interface Photo {
  uri: string
  base64: string
  width: number
  height: number
}

/** At this quality even 2,048 × 2,048 pixels of noise stay under the 5 MB limit. */
const QUALITY = 0.8
/** A JPEG would turn what is transparent in these to black. */
const MAY_BE_TRANSPARENT = /png|gif|webp|avif|svg/

/** Drawing it anew also leaves behind where and when it was taken. */
async function redraw(original: string, format: SaveFormat, longEdge: number): Promise<Photo> {
  const context = ImageManipulator.manipulate(original)
  let image = await context.renderAsync()
  const scale = longEdge / Math.max(image.width, image.height)
  if (scale < 1) {
    const scaled = (edge: number) => Math.max(1, Math.round(edge * scale))
    const size = { width: scaled(image.width), height: scaled(image.height) }
    image = await context.resize(size).renderAsync()
  }
  const { base64 = "", ...photo } = await image.saveAsync({
    format,
    compress: QUALITY,
    base64: true,
  })
  return { ...photo, base64 }
}

async function fitForDisplay({ uri, mimeType = "" }: Picker.ImagePickerAsset): Promise<Photo> {
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG
  const photo = await redraw(uri, format, LIMITS.photoEdgePixels)
  if (photo.base64.length * 0.75 <= LIMITS.photoBytes) return photo
  // At half the edge, a PNG fits even if it does not compress at all.
  return redraw(uri, format, LIMITS.photoEdgePixels / 2)
}

export async function pickPhoto(
  source: PhotoSource,
): Promise<Photo | "cancelled" | "cameraDenied" | "photoUnreadable"> {
  const fromCamera = source === "camera"
  try {
    if (fromCamera && !(await Picker.requestCameraPermissionsAsync()).granted) return "cameraDenied"
    const launch = fromCamera ? Picker.launchCameraAsync : Picker.launchImageLibraryAsync
    const [asset] = (await launch({ mediaTypes: ["images"] })).assets ?? []
    return asset ? await fitForDisplay(asset) : "cancelled"
  } catch {
    return "photoUnreadable"
  }
}
