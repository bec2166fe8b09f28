import { chmodSync, lstatSync } from "node:fs"
import { attributesOf, changedAttributes } from "./attributes"
import { sameContent } from "./content"
import { settleDatabases } from "./databases"
import { walk, type Edit } from "./edit"
import { entryAt, isFolder, SET_ID, type Entry } from "./entry"
import { findMoves, keepOriginal } from "./find-moves"
import { layerInside, namesSweptAway, unlock, type Layer } from "./layer"
import { MOST_EDITS } from "./most-edits"
import { childOf, namesIn, onDisk } from "./names"
import { breathe, inParallel } from "./pace"
import { caseless, isSpelled } from "./spelling"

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
  /** A path that changed while the command ran, so that the command may have seen either version. */
  staleAt?: string
}

export interface CommandLayers {
  layers: Layer[]
  /** By the system's own clock, which is the one that stamps files. */
  startedAt: number
  /** Bounds what has to be read. */
  mostBytes: number
  signal: AbortSignal
}

/** What a command did. */
export async function readLayers(command: CommandLayers): Promise<LayerEdits> {
  const { layers, startedAt, mostBytes, signal } = command
  const reader = new LayerReader(layers, mostBytes, signal)
  for (const layer of layers) await reader.read(layer, entryAt(layer.folder))
  // A stamp in the future comes from another computer's clock, and says nothing.
  const [from, until] = [(startedAt + 1) * 1000, (Date.now() + 1) * 1000]
  // A folder that stays changes with each name in it. One that goes may have been moved in unseen.
  const changedMeanwhile = ({ before, after }: Edit) =>
    !!before &&
    !(isFolder(before) && isFolder(after)) &&
    before.ctime > from &&
    before.ctime <= until

  const mayBeSame = ({ source, before, after }: Edit) =>
    source && before?.type === after!.type && before.size === after!.size
  await inParallel(reader.edits.filter(mayBeSame), async (edit) => {
    signal.throwIfAborted()
    if (await sameContent(edit.path, edit.source!, edit.after!, signal)) keepOriginal(edit, edit)
  })
  const isOverlay = layers.every(({ removed }) => !removed)
  const edits = await settleDatabases(reader.edits, { changedMeanwhile, isOverlay, signal })
  await findMoves(edits, signal)

  const changesSomething = ({ before, after, from, rewritten }: Edit) =>
    from ||
    rewritten ||
    after?.attributes ||
    before?.type !== after?.type ||
    before?.mode !== after?.mode ||
    (!isFolder(before) && before?.mtime !== after?.mtime)
  const changing = edits.filter(changesSomething)
  // A move is two edits and one change.
  if (
    changing.length - changing.filter(({ from }) => from).length >
    MOST_EDITS + reader.madeFolders
  ) {
    throw new TooManyChanges()
  }
  return {
    edits: changing,
    dropped: reader.dropped,
    staleAt: changing.find(changedMeanwhile)?.path,
  }
}

class LayerReader {
  readonly edits: Edit[] = []
  readonly dropped: string[] = []
  /** The modes of files that had to be made readable, by inode, for their other hard links. */
  private readonly modes = new Map<number, number>()

  private readonly counts = { gone: 0, written: 0 }
  madeFolders = 0

  constructor(
    private readonly tops: Layer[],
    private bytesLeft: number,
    private readonly signal: AbortSignal,
  ) {}

  async read(layer: Layer, before: Entry | null, after = entryAt(layer.upper)): Promise<void> {
    await breathe(this.signal)
    const path = layer.folder
    if (after?.type === "folder") return this.readFolder(layer, before, after)
    if (after?.type === "special") {
      if (before?.type === "special") return
      this.dropped.push(path)
    }

    const lands = after?.type === "file" || after?.type === "link"
    if (before) {
      const addGone = (gone: string, entry: Entry) => {
        if (gone !== path || !lands) this.add({ path: gone, before: entry, after: null })
      }
      await walk(path, before, addGone, this.signal)
    }
    if (!lands) return
    const taken = after.size > 2 ** 24 ? lstatSync(onDisk(layer.upper)).blocks * 512 : after.size
    if ((this.bytesLeft -= taken) < 0) throw new TooManyChanges("wrote too much to hold back")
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
    if (isFolder(before)) {
      const attributes = changedAttributes(layer.folder, layer.upper, {
        isFaithful: !layer.removed && !this.tops.includes(layer),
        hasNewMode: before!.mode !== after.mode,
      })
      if (attributes) [before!.attributes, after.attributes] = [attributes.before, attributes.after]
    } else {
      const attributes = attributesOf(layer.upper)
      if (Object.keys(attributes).length > 0) after.attributes = attributes
      this.madeFolders++
    }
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
    this.edits.push(edit)
    if (++this.counts[edit.after ? "written" : "gone"] > MOST_EDITS) throw new TooManyChanges()
  }
}
