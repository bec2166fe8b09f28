import { randomUUID } from "node:crypto"
import { realpathSync } from "node:fs"
import { basename, dirname, join } from "node:path"
import { ensurePrivateFolder } from "@reins/disk"
import {
  DURATIONS,
  isoTime,
  type ChangeScope,
  type Clock,
  type KeptFile,
  type KeptFiles,
  type Page,
  type UndoScope,
} from "@reins/protocol"
import { orNull } from "../paths/real-location"
import type { Edit } from "./edit"
import { isFolder, TreeReader } from "./entry"
import { dropSpareVersions, HISTORY_MS, isShortOfSpace } from "./expiry"
import { hold, type Holding } from "./held"
import { KEPT_AREA_PREFIX } from "./kept-areas"
import { KeptIndex } from "./kept-index"
import { Lander } from "./lander"
import type { Layer } from "./layer"
import { shownName } from "./names"
import { netChanges } from "./net-changes"
import { breathe } from "./pace"
import { deleteEdits, moveEdits, writeEdits, type Move } from "./plain-edits"
import { Provenance } from "./provenance"
import { readLayers, type CommandLayers } from "./read-layers"
import { Records, type LandingRecord } from "./records"
import { removeTree } from "./remove-tree"
import { landScratch, readScratch } from "./scratch"
import type { ChangeList, HeldChanges, UndoPlan } from "./types"
import { undoEdits } from "./undo"
import { weigh } from "./weigh"

const MOST_CALLS_FOUND = 100
const EXPIRE_EVERY_MS = 10 * 60_000

interface ChangeStoreOptions {
  stateFolder: string
  clock: Clock
  /** Lack of space removed old versions of the agent's files before their 30 days. */
  onExpiredEarly?(agentId: string): void
  /** A landing was taken back, and these originals had to take new names. */
  onRecovered?(agentId: string, paths: string[]): void
  /** Empties what scratch it can. It is called before anything kept goes for lack of space. */
  freeScratch?(): Promise<void>
}

/** What a command left behind in the sandbox. */
interface Overlay extends CommandLayers {
  scratch: Layer
  /** Names in scratch that only carried real folders, and do not land. */
  mountPoints: string[]
  /** A real path that is known to have changed since the command was shown it. */
  staleAt?: string
  release(): Promise<void>
}

interface Circumstances extends Omit<Holding, "land" | "weigh"> {
  /** The folders that were granted, besides the agent's own. */
  folders?: string[]
  undoDepth?: number
  landScratchToo?(): Promise<void>
}

/** Holds changes back, lands them, and remembers them for undo. One for each state folder. */
export class ChangeStore {
  private readonly stateFolder: string
  private readonly records: Records
  private readonly provenance: Provenance
  private readonly keptIndex: KeptIndex
  private readonly lander: Lander
  private readonly underWay = new Set<Promise<unknown>>()
  private lastListed?: { key: string; list: Promise<ChangeList> }
  private cancelExpiry = () => {}

  constructor(private readonly options: ChangeStoreOptions) {
    this.stateFolder = realpathSync(ensurePrivateFolder(options.stateFolder))
    this.records = new Records(this.stateFolder)
    this.provenance = new Provenance(this.records)
    this.keptIndex = new KeptIndex(this.records)
    const ownArea = ensurePrivateFolder(join(this.stateFolder, "kept"))
    const { records, provenance, keptIndex: kept } = this
    this.lander = new Lander({ ...options, records, provenance, kept, ownArea })
  }

  /** The folders outside the state folder that hold kept files. */
  get keptAreas(): string[] {
    return [...this.lander.otherAreas]
  }

  /** Call it once, before anything is held. From then on kept files expire by themselves. */
  async recoverLandings(): Promise<void> {
    await this.inTurn(async () => {
      for (const record of this.records.withFolders()) {
        // One that cannot be mended now keeps its record and its files for the next start.
        if (record.state !== "landed") await this.lander.recover(record).catch(() => {})
      }
      await removeTree(join(this.stateFolder, "held"))
    })
    const expireRegularly = () => {
      this.cancelExpiry = this.options.clock.after(EXPIRE_EVERY_MS, expireRegularly)
      this.expire().catch(() => {})
    }
    expireRegularly()
  }

  async holdWrite(path: string, bytes: Uint8Array | string): Promise<HeldChanges> {
    const workFolder = join(this.stateFolder, "held", randomUUID())
    const release = () => this.track(removeTree(workFolder))
    try {
      return await this.hold({ edits: await writeEdits(path, bytes, workFolder), release })
    } catch (error) {
      await release()
      throw error
    }
  }

  async holdDeletes(paths: string[]): Promise<HeldChanges> {
    return this.hold({ edits: await deleteEdits(paths) })
  }

  async holdMoves(moves: Move[]): Promise<HeldChanges> {
    return this.hold({ edits: await moveEdits(moves) })
  }

  /** `dropped` are the pipes and sockets that the command made. Rejects with `TooManyChanges`. */
  async holdOverlay(overlay: Overlay) {
    const { layers, scratch, mountPoints, release } = overlay
    const { edits, dropped, staleAt } = await readLayers(overlay)
    const inScratch = await readScratch(scratch, mountPoints)
    const held = await this.hold({
      edits,
      staleAt: overlay.staleAt ?? staleAt,
      release,
      folders: layers.map(({ folder }) => folder),
      landScratchToo() {
        const tree = new TreeReader()
        return landScratch(inScratch, (path) => tree.isFolder(dirname(path)))
      },
    })
    return { held, dropped }
  }

  /** The net changes of a call, a task or a run. */
  landed(agentId: string, scope: ChangeScope): Promise<ChangeList> {
    const { records } = this
    const ids = records.inScope(agentId, scope)
    async function* landings() {
      for (const id of ids) yield await records.stepsOf(id)
    }
    const key = ids.join()
    if (this.lastListed?.key !== key) {
      this.lastListed = { key, list: netChanges(landings(), this.keptIndex) }
    }
    return this.lastListed.list
  }

  /** Whether the agent has created, changed or moved a file to this real path, and left it there. */
  async hasLanded(agentId: string, path: string): Promise<boolean> {
    return this.provenance.hasWritten(agentId, path)
  }

  /** The agent whose landing or undo put the file there that is at this real path now. */
  async authorOf(path: string): Promise<string | undefined> {
    return this.provenance.authorOf(path)
  }

  /** The latest calls that touched a file with this text in its name, each with one such path. */
  async callsNaming(agentId: string, search: string): Promise<{ callId: string; path: string }[]> {
    const plain = (text: string) => text.normalize().toLowerCase()
    const wanted = plain(search)
    const found = new Map<string, string>()
    for (const { callId, json } of this.records.piecesOf(agentId)) {
      await breathe()
      if (found.has(callId) || !plain(json).includes(JSON.stringify(wanted).slice(1, -1))) continue
      const step = (JSON.parse(json) as Edit[]).find(
        ({ path, before, after }) =>
          !(isFolder(before) && isFolder(after)) && plain(basename(path)).includes(wanted),
      )
      if (step && found.set(callId, shownName(step.path)).size === MOST_CALLS_FOUND) break
    }
    return [...found].map(([callId, path]) => ({ callId, path }))
  }

  async planUndo(agentId: string, scope: UndoScope): Promise<UndoPlan> {
    // It is as large as the plan will be.
    this.lastListed = undefined
    const { id, edits, left, undoDepth } = await this.inTurn(() =>
      undoEdits(this.records, this.provenance, agentId, scope),
    )
    return { id, held: await this.hold({ edits, undoDepth }), left, isRedo: undoDepth % 2 === 0 }
  }

  /** Newest first. */
  keptItems(
    agentId: string,
    { search = "", cursor, limit }: { search?: string; cursor?: string; limit: number },
  ): Promise<Page<KeptFile>> {
    return this.keptIndex.items(agentId, search, cursor, limit)
  }

  kept(agentId: string): KeptFiles {
    return this.records.kept(agentId)
  }

  emptyKept(agentId: string): Promise<void> {
    return this.dropKept((record) => record.agentId === agentId)
  }

  async eraseAgent(agentId: string): Promise<void> {
    await Promise.allSettled(this.underWay)
    await this.emptyKept(agentId)
    this.records.eraseAgent(agentId)
  }

  /** Removes kept files that are 30 days old, makes room on a disk that is short of it, and prunes. */
  async expire(): Promise<void> {
    const { clock, onExpiredEarly, freeScratch } = this.options
    const now = clock.now()
    await this.dropKept(({ at }) => now - at >= DURATIONS.keptFiles)
    if (isShortOfSpace(this.stateFolder)) await freeScratch?.().catch(() => {})
    if ([this.stateFolder, ...this.keptAreas].some(isShortOfSpace)) {
      for (const agentId of await this.inTurn(() => dropSpareVersions(this.keptIndex))) {
        onExpiredEarly?.(agentId)
        this.records.expiredEarly(agentId, isoTime(now))
      }
    }
    await this.inTurn(async () => {
      await this.records.prune(now - HISTORY_MS)
      await this.provenance.prune(now - HISTORY_MS, now)
    })
  }

  /** Waits for landings under way. */
  async close(): Promise<void> {
    this.cancelExpiry()
    while (this.underWay.size > 0) await Promise.allSettled(this.underWay)
    this.records.close()
  }

  private dropKept(goes: (record: LandingRecord) => boolean): Promise<void> {
    return this.inTurn(async () => {
      for (const record of this.records.withFolders()) {
        await breathe()
        if (record.state !== "landed" || !goes(record)) continue
        await this.lander.removeFolders(record.folders)
        this.records.keepsNothing(record.id)
      }
    })
  }

  private async hold(circumstances: Circumstances): Promise<HeldChanges> {
    const { edits, folders = [], undoDepth = 0, landScratchToo } = circumstances
    const reinsOwn = edits.find((edit) => this.touchesOwnFiles(edit))
    if (reinsOwn) throw new Error(`${reinsOwn.path} belongs to Reins, and cannot be changed.`)
    const land: Holding["land"] = async (order) => {
      if (order.edits.length > 0) await this.lander.land(order, undoDepth)
      // The owner's files have landed, and no failure after this may say otherwise.
      await landScratchToo?.().catch(() => {})
    }
    return hold({
      ...circumstances,
      land: (order) => this.track(land(order)),
      weigh: (edits, weighing) => {
        const own = orNull(() => realpathSync(weighing.folder)) ?? weighing.folder
        return this.track(weigh(edits, [own, ...folders], this.provenance, weighing))
      },
    })
  }

  private touchesOwnFiles({ path, after }: Edit): boolean {
    return path.includes(`/${KEPT_AREA_PREFIX}`) || (path === this.stateFolder && !isFolder(after))
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.track(this.lander.inTurn(work))
  }

  private track<Result>(work: Promise<Result>): Promise<Result> {
    this.underWay.add(work)
    return work.finally(() => this.underWay.delete(work))
  }
}
