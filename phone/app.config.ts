import type { ConfigContext, ExpoConfig } from "expo/config"

const camera = "Reins uses the camera to scan a pairing code, or to take a photo for a display."
const microphone = "Reins listens only while you speak an instruction to an agent."

export default ({ config }: ConfigContext): Partial<ExpoConfig> => ({
  ...config,
  plugins: [
    "expo-font",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", backgroundColor: "#000000" }],
    "./plugins/local-notifications-only",
    ["expo-notifications", { icon: "./assets/mark.png" }],
    ["expo-camera", { cameraPermission: camera, microphonePermission: microphone }],
    [
      "expo-image-picker",
      {
        photosPermission: "Reins sends the photo you choose to a display in your home.",
        cameraPermission: camera,
        microphonePermission: microphone,
      },
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission: microphone,
        speechRecognitionPermission: "Reins turns your speech into text on this phone.",
      },
    ],
    "./plugins/trust-installed-authorities",
  ],
})
