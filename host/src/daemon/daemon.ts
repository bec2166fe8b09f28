import { realpathSync } from "node:fs"
import { homedir } from "node:os"
import { setTimeout as sleep } from "node:timers/promises"
import { systemClock, type Clock } from "@reins/protocol"
import type { AgentDefinition } from "../driver/definition"
import { RuleBook } from "../gate/rule-book"
import { HostClock, type SavedClock } from "../link/host-clock"
import { Outbox } from "../link/outbox"
import { RelayLink } from "../link/relay-link"
import type { AgentSummary, DaemonStatus } from "../local/calls"
import { listenLocally } from "../local/server"
import type { Services } from "../runs/services"
import { Supervisor } from "../runs/supervisor"
import { ensurePrivateFolder } from "../state/home"
import { openStore } from "../store"
import { openQuestions } from "../store/questions"
import { tryLock } from "../store/lock"
import { computerHandlers } from "./computer-handlers"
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
const LOCK_TRIES = 10
const SAVE_CLOCK_EVERY_MS = 60_000
const FAREWELL_MS = 1000

export async function startDaemon(options: DaemonOptions): Promise<Daemon> {
  const stateFolder = realpathSync(ensurePrivateFolder(options.home))
  const undo: (() => unknown)[] = [await takeLock(stateFolder)]
  let closing: Promise<void> | undefined
  const close = () =>
    (closing ??= (async () => {
      for (const step of undo.reverse()) await step()
    })())
  try {
    return { ...(await assemble(stateFolder, options, undo)), close }
  } catch (error) {
    await close()
    throw error
  }
}

async function takeLock(stateFolder: string): Promise<() => void> {
  for (let tries = 0; tries < LOCK_TRIES; tries++) {
    const unlock = tryLock(stateFolder)
    if (unlock) return unlock
    await sleep(50)
  }
  throw new Error(`Reins is already running for ${stateFolder}.`)
}

async function assemble(
  stateFolder: string,
  { clock: wall = systemClock, env = process.env, log = console.error }: DaemonOptions,
  undo: (() => unknown)[],
): Promise<Omit<Daemon, "close">> {
  const home = env.HOME || homedir()
  const { journal, roster } = openStore(stateFolder, home)
  undo.push(() => journal.close())
  journal.on("fault", ({ message }) => log(`Cannot write (${message}). Nothing is approved.`))

  const clock = new HostClock(wall, journal.setting<SavedClock>("clock"))
  const saveClock = () => journal.later(() => journal.saveSetting("clock", clock.save()))
  const clockSaver = setInterval(saveClock, SAVE_CLOCK_EVERY_MS)
  undo.push(saveClock, () => clearInterval(clockSaver))

  const outbox = new Outbox(journal)
  const rules = new RuleBook({ journal, roster, clock })
  const link: RelayLink = new RelayLink(clock, outbox, {
    log,
    hello: () => ({
      rulesVersions: rules.versions(),
      pendingIds: supervisor.all().flatMap((run) => run.gate.pendingIds),
      unreadIds: supervisor.all().flatMap((run) => run.inbox.messageIds),
      questionIds: openQuestions(journal).map(({ id }) => id),
    }),
    obey: (batch) => orders.obey(batch),
    welcomed() {
      // After either side is restored from a backup, the relay's picture of them is stale.
      journal.later(() => roster.list().forEach(({ id }) => roster.update(id)))
      saveClock()
      supervisor.wakeAll()
    },
    revoked() {
      log("This computer was unpaired. Its agents are stopped; run reins pair to pair it again.")
      void follower.disown("This computer was unpaired")
    },
  })
  const services: Services = { stateFolder, home, env, clock, journal, roster, rules, outbox, link }
  const supervisor = new Supervisor(services)
  const orders = new Orders(services, supervisor, computerHandlers(), log)
  const scripts = new Scripts(services, supervisor)
  const follower = new PairingFollower(services, supervisor, log)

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
      relayUrl: link.pairing?.relayUrl ?? null,
      email: link.pairing?.email ?? null,
      hostName: link.pairing?.hostName ?? null,
      unsentEvents: outbox.count(),
      storeProblem: journal.fault?.message ?? null,
      agents: daemon.listAgents(),
    }),
  }

  let stopListening = () => {}
  undo.push(async () => {
    await follower.close()
    await supervisor.close()
    const deadline = performance.now() + FAREWELL_MS
    do await sleep(10)
    while (!outbox.drained && performance.now() < deadline)
    link.use(null)
    stopListening()
  })
  await supervisor.recover()
  await follower.start()
  stopListening = await listenLocally(stateFolder, (session) => ({
    ...ownerCalls(services, supervisor, daemon),
    ...scripts.callsOf(session),
  }))
  return daemon
}
