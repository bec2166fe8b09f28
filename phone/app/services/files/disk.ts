import { Directory, File, Paths } from "expo-file-system"
import { readAsStringAsync } from "expo-file-system/legacy"
import { shareAsync } from "expo-sharing"

export const sizeOf = async (uri: string) => new File(uri).size

/** As base64. Only the older interface reads part of a file that way. */
export const readPiece = async (uri: string, position: number, length: number) =>
  length === 0 ? "" : readAsStringAsync(uri, { encoding: "base64", position, length })

/** Gathers a file piece by piece, then hands it to the owner. `name` must be a safe one. */
export function beginSaving(name: string) {
  // The app that it is shared with may read it later, so it stays until the next one.
  const folder = new Directory(Paths.cache, "shared")
  if (folder.exists) folder.delete()
  folder.create()
  // Joined by Expo, a name keeps its brackets, which Android refuses in a URI.
  const file = new File(`${folder.uri.replace(/\/$/, "")}/${encodeURIComponent(name)}`)
  file.create()
  return {
    add: (base64: string) => file.write(base64, { encoding: "base64", append: true }),
    handOver: () => shareAsync(file.uri),
  }
}
