import { createHash, randomUUID } from "node:crypto"
import { realpathSync } from "node:fs"
import { dirname, join } from "node:path"
import { ensurePrivateFolder } from "@reins/disk"
import { isoTime, type ChangeScope, type Clock, type KeptFiles } from "@reins/protocol"
import type { Edit } from "./edit"
import { isFolder, TreeReader } from "./entry"
import { expiryOf } from "./expiry"
import { hold, type Holding } from "./held"
import { KEPT_AREA_PREFIX } from "./kept-areas"
import { Lander } from "./lander"
import type { Layer } from "./layer"
import { shownName } from "./names"
import { netChanges } from "./net-changes"
import { breathe } from "./pace"
import { deleteEdits, moveEdits, writeEdits, type Move } from "./plain-edits"
import { readLayers } from "./read-layers"
import { Records, type LandingRecord } from "./records"
import { removeTree } from "./remove-tree"
import { landScratch, readScratch } from "./scratch"
import type { Author, ChangeList, HeldChanges, UndoPlan } from "./types"
import { undoEdits } from "./undo"

const EXPIRE_EVERY_MS = 10 * 60_000

interface ChangeStoreOptions {
  stateFolder: string
  clock: Clock
  /** Lack of space removed some of the agent's kept files before their 30 days. */
  onExpiredEarly?(agentId: string): void
}

/** What a command left behind in the sandbox. */
interface Overlay {
  layers: Layer[]
  scratch: Layer
  /** Names in scratch that only carried real folders, and do not land. */
  mountPoints: string[]
  /** By the system's own clock, which is the one that stamps files. */
  startedAt: number
  /** A real path that is known to have changed since the command was shown it. */
  staleAt?: string
  mostBytes: number
  signal: AbortSignal
  release(): Promise<void>
}

/** Holds changes back, lands them, and remembers them for undo. One for each state folder. */
export class ChangeStore {
  private readonly stateFolder: string
  private readonly records: Records
  private readonly lander: Lander
  private readonly underWay = new Set<Promise<unknown>>()
  private lastListed?: { key: string; list: Promise<ChangeList> }
  private cancelExpiry = () => {}

  constructor(private readonly options: ChangeStoreOptions) {
    this.stateFolder = realpathSync(ensurePrivateFolder(options.stateFolder))
    this.records = new Records(this.stateFolder)
    const ownArea = ensurePrivateFolder(join(this.stateFolder, "kept"))
    this.lander = new Lander(this.records, ownArea, options.clock)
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
    const { layers, scratch, mountPoints, startedAt, mostBytes, signal, release } = overlay
    const { edits, dropped } = await readLayers(layers, mostBytes, signal)
    const inScratch = await readScratch(scratch, mountPoints)
    // A stamp in the future comes from another computer's clock, and says nothing.
    const [from, until] = [(startedAt + 1) * 1000, (Date.now() + 1) * 1000]
    const staleAt =
      overlay.staleAt ??
      edits.find(
        ({ before }) => before && !isFolder(before) && before.ctime > from && before.ctime <= until,
      )?.path
    const held = await this.hold({ edits, staleAt, release }, false, () => {
      const tree = new TreeReader()
      return landScratch(inScratch, (path) => tree.isFolder(dirname(path)))
    })
    return { held, dropped }
  }

  /** The net changes of a call or a run. */
  landed(agentId: string, scope: ChangeScope): Promise<ChangeList> {
    const { records } = this
    const ids = records.inScope(agentId, scope)
    async function* landings() {
      for (const id of ids) yield await records.stepsOf(id)
    }
    const key = ids.join()
    if (this.lastListed?.key !== key) this.lastListed = { key, list: netChanges(landings()) }
    return this.lastListed.list
  }

  /** Whether the agent has ever created, changed or moved a file to this real path. */
  async hasLanded(agentId: string, path: string): Promise<boolean> {
    return this.records.hasWritten(agentId, path)
  }

  async planUndo(agentId: string, scope: ChangeScope): Promise<UndoPlan> {
    const { edits, left } = await this.inTurn(() =>
      undoEdits(this.records, agentId, this.records.inScope(agentId, scope)),
    )
    const held = await this.hold({ edits }, true)
    return {
      id: createHash("sha256").update(JSON.stringify(held.list)).digest("hex").slice(0, 32),
      held,
      left: [...left].map(([path, reason]) => ({ path: shownName(path), reason })),
    }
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

  /** Removes kept files that are 30 days old, and the oldest ones on a disk that is short of space. */
  async expire(): Promise<void> {
    const { clock, onExpiredEarly } = this.options
    const early = new Set<string>()
    await this.dropKept((record) => {
      const why = expiryOf(record, clock.now())
      if (why === "space") early.add(record.agentId)
      return why !== null
    })
    for (const agentId of early) {
      this.records.expiredEarly(agentId, isoTime(clock.now()))
      onExpiredEarly?.(agentId)
    }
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

  private async hold(
    holding: Omit<Holding, "land">,
    isUndo = false,
    landScratchToo?: () => Promise<void>,
  ): Promise<HeldChanges> {
    const { edits } = holding
    const reinsOwn = edits.find((edit) => this.touchesOwnFiles(edit))
    if (reinsOwn) throw new Error(`${reinsOwn.path} belongs to Reins, and cannot be changed.`)
    const land = async (author: Author) => {
      if (held.list.length > 0) await this.lander.land(edits, author, isUndo)
      // The owner's files have landed, and no failure after this may say otherwise.
      const written = held.list.filter(({ kind, entry }) => kind !== "deleted" && !entry)
      const paths = written.map(({ path }) => path)
      await this.records.wrote(author.agentId, paths).catch(() => {})
      await landScratchToo?.().catch(() => {})
    }
    const held = await hold({ ...holding, land: (author) => this.track(land(author)) })
    return held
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
