import { realpathSync } from "node:fs"
import { homedir } from "node:os"
import { setTimeout as sleep } from "node:timers/promises"
import { ensurePrivateFolder } from "@reins/disk"
import { systemClock, type Clock } from "@reins/protocol"
import { ChangeStore } from "../changes"
import type { AgentDefinition } from "../driver/definition"
import { clearAbandonedUploads } from "../files/uploads"
import { RuleBook } from "../gate/rule-book"
import { HostClock, type SavedClock } from "../link/host-clock"
import { Outbox } from "../link/outbox"
import { RelayLink } from "../link/relay-link"
import type { AgentSummary, DaemonStatus } from "../local/calls"
import { listenLocally } from "../local/server"
import { IDLE_SLEEP_INHIBITOR } from "../platform"
import { KeepAwake } from "../processes/keep-awake"
import type { Services } from "../runs/services"
import { Supervisor } from "../runs/supervisor"
import { openSandboxes } from "../sandbox"
import { workFolder } from "../state/agent-folders"
import { Scheduler } from "../schedules/scheduler"
import { uploadsFolder } from "../state/agent-folders"
import { Vault } from "../state/vault"
import { openStore } from "../store"
import { lockStore } from "../store/database"
import { fileNotices } from "../undo/file-notices"
import { Undo } from "../undo/undo"
import { changeHandlers } from "./change-handlers"
import { computerHandlers } from "./computer-handlers"
import { tellCutOffMails } from "./cut-off-mails"
import { eraseDiscarded } from "./erase-discarded"
import { linkHandlers, type DaemonParts } from "./link-handlers"
import { loginHandlers } from "./login-handlers"
import { Orders } from "./orders"
import { ownerCalls } from "./owner-calls"
import { PairingFollower } from "./pairing-follower"
import { Scripts } from "./scripts"
import { summarise } from "./summary"

export interface DaemonOptions {
  /** Reins' state folder. */
  home: string
  clock?: Clock
  env?: NodeJS.ProcessEnv
  /** Gets a line when the link or the store is in trouble. Default: standard error. */
  log?: (line: string) => void
}

export interface Daemon {
  /** Adds the agent, or replaces its definition. */
  defineAgent(name: string, definition: AgentDefinition): Promise<AgentSummary>
  listAgents(): AgentSummary[]
  /** Refuses an agent that is working. An idle one begins a new run. */
  startAgent(name: string, task?: string): Promise<AgentSummary>
  status(): DaemonStatus
  /** Ends every agent's processes. Defined agents are idle at the next start. */
  close(): Promise<void>
}

/** A command that changes the store without a daemon holds the lock for a moment. */
const LOCK_WAIT_MS = 500
const SAVE_CLOCK_EVERY_MS = 60_000
const FAREWELL_MS = 1000

export async function startDaemon(options: DaemonOptions): Promise<Daemon> {
  const stateFolder = realpathSync(ensurePrivateFolder(options.home))
  const unlock = lockStore(stateFolder, LOCK_WAIT_MS)
  if (!unlock) throw new Error(`Reins is already running for ${stateFolder}.`)
  const closers: (() => unknown)[] = [unlock]
  let closing: Promise<void> | undefined
  const close = () =>
    (closing ??= (async () => {
      for (const step of closers.reverse()) await step()
    })())
  try {
    return { ...(await assemble(stateFolder, options, closers)), close }
  } catch (error) {
    await close()
    throw error
  }
}

async function assemble(
  stateFolder: string,
  { clock: wall = systemClock, env = process.env, log = console.error }: DaemonOptions,
  closers: (() => unknown)[],
): Promise<Omit<Daemon, "close">> {
  const home = env.HOME || homedir()
  const { journal, roster } = openStore(stateFolder, home)
  closers.push(() => journal.close())
  journal.on("fault", ({ message }) => log(`Cannot write (${message}). Nothing is approved.`))
  journal.scrubSoon()
  const vault = new Vault(stateFolder)
  roster.on("discarded", () => {
    vault.forgetErased()
    void eraseDiscarded(stateFolder)
  })
  void eraseDiscarded(stateFolder)
  for (const { id } of roster.list()) clearAbandonedUploads(uploadsFolder(stateFolder, id))

  const clock = new HostClock(wall, journal.setting<SavedClock>("clock"))
  const saveClock = () => journal.later(() => journal.saveSetting("clock", clock.save()))
  const clockSaver = setInterval(saveClock, SAVE_CLOCK_EVERY_MS)
  closers.push(saveClock, () => clearInterval(clockSaver))

  const changes = new ChangeStore({
    stateFolder,
    clock,
    ...fileNotices({ journal, roster, clock }),
    freeScratch: async (): Promise<void> =>
      (await opening).freeSpace(roster.list().map(({ id }) => workFolder(stateFolder, id))),
  })
  closers.push(() => changes.close())
  const opening = changes.recoverLandings().then(() => openSandboxes({ stateFolder, changes, env }))
  const sandboxes = await opening
  closers.push(() => sandboxes.close())
  roster.sandbox = sandboxes.report.mode

  const outbox = new Outbox(journal)
  const rules = new RuleBook({ journal, roster })
  const link = new RelayLink(
    clock,
    outbox,
    linkHandlers(() => parts, log),
  )
  const services: Services = {
    stateFolder,
    home,
    env,
    clock,
    journal,
    roster,
    rules,
    outbox,
    link,
    changes,
    sandboxes,
    vault,
  }
  const supervisor = new Supervisor(services)
  const scheduler = new Scheduler(services, supervisor, log)
  const undo = new Undo(services, supervisor)
  closers.push(() => undo.forgetPreview())
  const handlers = {
    ...computerHandlers(services, supervisor, scheduler),
    ...loginHandlers(services),
    ...changeHandlers(services, supervisor, undo),
  }
  const orders = new Orders(services, supervisor, handlers, log)
  const follower = new PairingFollower(services, supervisor, orders, log)
  const scripts = new Scripts(services, supervisor)
  const parts: DaemonParts = { services, supervisor, scheduler, undo, orders, follower }

  const awake = new KeepAwake(IDLE_SLEEP_INHIBITOR)
  supervisor.on("changed", () =>
    awake.set(supervisor.all().some(({ state }) => state === "running")),
  )

  const summaryOf = (id: string) => summarise(roster.byId(id)!, supervisor.runOf(id))
  const daemon: Omit<Daemon, "close"> = {
    defineAgent: async (name, definition) => summaryOf(await supervisor.define(name, definition)),
    listAgents() {
      journal.flush()
      return roster.list().map((agent) => summarise(agent, supervisor.runOf(agent.id)))
    },
    async startAgent(name, task) {
      return summaryOf((await supervisor.start(roster.named(name).id, task)).agentId)
    },
    status: () => ({
      pid: process.pid,
      link: link.state,
      linkProblem: link.problem,
      blocked: link.blocked,
      relayUrl: link.pairing?.relayUrl ?? null,
      email: link.pairing?.email ?? null,
      hostName: link.pairing?.hostName ?? null,
      unsentEvents: outbox.count(),
      storeProblem: journal.fault?.message ?? null,
      sandbox: sandboxes.report,
      agents: daemon.listAgents(),
    }),
  }

  let stopListening = () => {}
  closers.push(async () => {
    await follower.close()
    await Promise.all([scheduler.close(), supervisor.close()])
    const deadline = performance.now() + FAREWELL_MS
    do await sleep(10)
    while (!outbox.drained && performance.now() < deadline)
    link.use(null)
    stopListening()
  })
  await supervisor.recover()
  tellCutOffMails(services)
  await follower.start()
  scheduler.look()
  stopListening = await listenLocally(stateFolder, (session) => ({
    ...ownerCalls(parts, daemon.status),
    ...scripts.callsOf(session),
  }))
  return daemon
}
