import { chmodSync } from "node:fs"
import { sameContent } from "./content"
import { walk, type Edit } from "./edit"
import { entryAt, isFolder, SET_ID, type Entry } from "./entry"
import { findMoves, keepOriginal } from "./find-moves"
import { layerInside, namesSweptAway, unlock, type Layer } from "./layer"
import { childOf, namesIn, onDisk } from "./names"
import { breathe, inParallel } from "./pace"
import { caseless, isSpelled } from "./spelling"

/** A list of more would take too much of the daemon's memory. */
export const MOST_EDITS = 250_000
const OWNER_READS = 0o400

export class TooManyChanges extends Error {
  constructor(what = `changed more than ${MOST_EDITS.toLocaleString("en")} files`) {
    super(`It ${what}`)
  }
}

interface LayerEdits {
  edits: Edit[]
  /** Pipes and sockets that the command made, which never land. */
  dropped: string[]
}

/** What a command did. `mostBytes` bounds what has to be read, since a sparse file is free to make. */
export async function readLayers(
  layers: Layer[],
  mostBytes: number,
  signal: AbortSignal,
): Promise<LayerEdits> {
  const reader = new LayerReader(mostBytes)
  for (const layer of layers) await reader.read(layer, entryAt(layer.folder))
  const { edits, dropped } = reader

  const mayBeSame = ({ source, before, after }: Edit) =>
    source && before?.type === after!.type && before.size === after!.size
  await inParallel(edits.filter(mayBeSame), async (edit) => {
    signal.throwIfAborted()
    if (await sameContent(edit.path, edit.source!, edit.after!)) keepOriginal(edit, edit.before!)
  })
  await findMoves(edits, signal)

  const changesSomething = ({ before, after, from, rewritten }: Edit) =>
    from ||
    rewritten ||
    before?.type !== after?.type ||
    before?.mode !== after?.mode ||
    (!isFolder(before) && before?.mtime !== after?.mtime)
  return { edits: edits.filter(changesSomething), dropped }
}

class LayerReader {
  readonly edits: Edit[] = []
  readonly dropped: string[] = []
  /** The modes of files that had to be made readable, by inode, for their other hard links. */
  private readonly modes = new Map<number, number>()

  constructor(private bytesLeft: number) {}

  async read(layer: Layer, before: Entry | null, after = entryAt(layer.upper)): Promise<void> {
    await breathe()
    const path = layer.folder
    if (after?.type === "folder") return this.readFolder(layer, before, after)
    if (after?.type === "special") {
      if (before?.type === "special") return
      this.dropped.push(path)
    }

    const lands = after?.type === "file" || after?.type === "link"
    if (before) {
      await walk(path, before, (gone, entry) => {
        if (gone !== path || !lands) this.add({ path: gone, before: entry, after: null })
      })
    }
    if (!lands) return
    if ((this.bytesLeft -= after.size) < 0) throw new TooManyChanges("wrote too much to hold back")
    after.mode = this.modes.get(after.inode) ?? after.mode
    if (!(after.mode & OWNER_READS)) {
      this.modes.set(after.inode, after.mode)
      chmodSync(onDisk(layer.upper), after.mode | OWNER_READS)
    }
    after.mode &= ~SET_ID
    this.add({ path, before, after, source: layer.upper, rewritten: true })
  }

  private async readFolder(layer: Layer, before: Entry | null, after: Entry): Promise<void> {
    unlock(layer, after)
    this.add({ path: layer.folder, before, after })
    const written = await namesIn(layer.upper)
    const swept = isFolder(before) ? await namesSweptAway(layer, written) : []
    // On a disk that ignores case, each of a name's two spellings would find the other's file.
    const sweptNames = new Set(swept.map(caseless))
    const isRespelled = (name: string) =>
      sweptNames.has(caseless(name)) && !isSpelled(childOf(layer.folder, name))
    for (const name of written) {
      const inside = layerInside(layer, name)
      await this.read(
        inside,
        isFolder(before) && !isRespelled(name) ? entryAt(inside.folder) : null,
      )
    }
    for (const name of swept) {
      const inside = layerInside(layer, name)
      await this.read(inside, entryAt(inside.folder), null)
    }
  }

  private add(edit: Edit): void {
    if (this.edits.push(edit) > MOST_EDITS) throw new TooManyChanges()
  }
}
