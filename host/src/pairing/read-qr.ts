import { readFile } from "node:fs/promises"
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader"
import decoder from "zxing-wasm/reader/zxing_reader.wasm"

/** The text of each QR code in a PNG or JPEG file. The decoder is bundled, never downloaded. */
export async function readQrCodes(picturePath: string): Promise<string[]> {
  // The bundler hands over the file's bytes, where the package's types expect an address.
  const { buffer } = decoder as unknown as Uint8Array<ArrayBuffer>
  prepareZXingModule({ overrides: { wasmBinary: buffer } })
  const found = await readBarcodes(await readFile(picturePath), { formats: ["QRCode"] })
  return found.map(({ text }) => text)
}
