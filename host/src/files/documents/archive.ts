import { once } from "node:events"
import { promisify } from "node:util"
import { list } from "tar"
import yauzl from "yauzl"

/** The files that a zip or tar archive lists. Nothing is unpacked to the disk. */
export async function archiveEntries(file: string, isZip: boolean) {
  const entries: { name: string; bytes: number }[] = []
  if (isZip) {
    const zip = await promisify<string, yauzl.ZipFile>(yauzl.open)(file)
    zip.on("entry", (entry: yauzl.Entry) =>
      entries.push({ name: entry.fileName, bytes: entry.uncompressedSize }),
    )
    await once(zip, "end")
  } else {
    await list({
      file,
      strict: true,
      onReadEntry: ({ path, size }) => void entries.push({ name: path, bytes: size }),
    })
  }
  return entries
}
