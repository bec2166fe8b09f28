import { LIMITS } from "@reins/protocol"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import * as Picker from "expo-image-picker"

export type PhotoSource = "library" | "camera"
export interface Photo {
  uri: string
  base64: string
}

/** At this quality even 2,048 × 2,048 pixels of noise stay under the 5 MB limit. */
const QUALITY = 0.8

/** Drawing it anew also leaves behind where and when it was taken. */
async function fitForDisplay(original: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(original)
  let image = await context.renderAsync()
  const scale = LIMITS.photoEdgePixels / Math.max(image.width, image.height)
  if (scale < 1) {
    const scaled = (edge: number) => Math.max(1, Math.round(edge * scale))
    const size = { width: scaled(image.width), height: scaled(image.height) }
    image = await context.resize(size).renderAsync()
  }
  const options = { format: SaveFormat.JPEG, compress: QUALITY, base64: true }
  const { uri, base64 = "" } = await image.saveAsync(options)
  return { uri, base64 }
}

export async function pickPhoto(
  source: PhotoSource,
): Promise<Photo | "cancelled" | "cameraDenied" | "photoUnreadable"> {
  const fromCamera = source === "camera"
  try {
    if (fromCamera && !(await Picker.requestCameraPermissionsAsync()).granted) return "cameraDenied"
    const launch = fromCamera ? Picker.launchCameraAsync : Picker.launchImageLibraryAsync
    const [asset] = (await launch({ mediaTypes: ["images"] })).assets ?? []
    return asset ? await fitForDisplay(asset.uri) : "cancelled"
  } catch {
    return "photoUnreadable"
  }
}
