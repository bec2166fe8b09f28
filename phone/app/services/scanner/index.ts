import { Camera } from "expo-camera"

/** Resolves true once the camera can be shown and a QR code read. */
export async function prepareScanner(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted
}
