import { getDocumentAsync } from "expo-document-picker"
import * as Picker from "expo-image-picker"
import { sizeOf } from "./disk"

export type FileSource = "camera" | "photos" | "files"

export interface PickedFile {
  name: string
  bytes: number
  uri: string
}

async function pickPhotos(fromCamera: boolean) {
  const launch = fromCamera ? Picker.launchCameraAsync : Picker.launchImageLibraryAsync
  const { assets } = await launch({
    mediaTypes: ["images"],
    allowsMultipleSelection: !fromCamera,
    // JPEG in place of HEIC, which few models and programs read.
    preferredAssetRepresentationMode:
      Picker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  })
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? "photo.jpg" }))
}

/** No files, if the owner cancelled. */
export async function pickFiles(
  source: FileSource,
): Promise<PickedFile[] | "cameraDenied" | "unreadable"> {
  try {
    if (source === "camera" && !(await Picker.requestCameraPermissionsAsync()).granted) {
      return "cameraDenied"
    }
    const picked =
      source === "files"
        ? ((await getDocumentAsync({ multiple: true, base64: false })).assets ?? [])
        : await pickPhotos(source === "camera")
    return await Promise.all(
      picked.map(async ({ name, uri }) => ({ name, uri, bytes: await sizeOf(uri) })),
    )
  } catch {
    return "unreadable"
  }
}
