import { millisecondsInMinute } from "date-fns/constants"

/** `uri` is a picker's `blob:` address. */
const blobAt = async (uri: string) => (await fetch(uri)).blob()

export const sizeOf = async (uri: string) => (await blobAt(uri)).size

export async function readPiece(uri: string, position: number, length: number): Promise<string> {
  const piece = (await blobAt(uri)).slice(position, position + length)
  const reader = new FileReader()
  await new Promise((resolve, reject) => {
    reader.onload = resolve
    reader.onerror = reject
    reader.readAsDataURL(piece)
  })
  return (reader.result as string).split(",")[1] ?? ""
}

export function beginSaving(name: string) {
  const pieces: Blob[] = []
  return {
    add(base64: string) {
      pieces.push(new Blob([Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0))]))
    },
    async handOver() {
      // With its real type, a page or a drawing opened from here would run as this app.
      const href = URL.createObjectURL(new Blob(pieces, { type: "application/octet-stream" }))
      Object.assign(document.createElement("a"), { href, download: name }).click()
      setTimeout(() => URL.revokeObjectURL(href), millisecondsInMinute)
    },
  }
}
