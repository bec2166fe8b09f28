import { Camera } from "expo-camera"
import readerAddress from "zxing-wasm/reader/zxing_reader.wasm"

const overrides = { locateFile: () => readerAddress }

/** Left alone, expo-camera would fetch its QR reader from a CDN. This loads the relay's copy. */
export async function prepareScanner(): Promise<boolean> {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return false
  const { prepareZXingModule } = await import("barcode-detector")
  await prepareZXingModule({ overrides, fireImmediately: true })
  return true
}
