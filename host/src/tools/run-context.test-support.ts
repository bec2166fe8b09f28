import { randomInt, randomUUID } from "node:crypto"
import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { dirname, join } from "node:path"
import { actionSchema, systemClock, type Action, type DisplayContent } from "@reins/protocol"
import { onTestFinished } from "vitest"
import { ChangeStore } from "../changes"
import type {
  GateAnswer,
  NewStep,
  RunContext,
  Spent,
  TaskEnd,
  UnreadInstruction,
} from "../driver/driver"
import type { Work } from "../driver/work"
import { Executor } from "../executor/executor"
import { realLocation } from "../paths/real-location"
import { RunProcesses } from "../processes/run-processes"
import { Secrets } from "../secrets/secrets"
import { builtInTools } from "."
import { failed } from "./define-tool"

export interface OwnerAnswer {
  allow: boolean
  note?: string
  pause?: boolean
}

/** A run with real files, processes and executor, whose gate the test answers. */
export class StandInRun implements RunContext {
  readonly agentName = "helper"
  readonly root = realpathSync(mkdtempSync(join(tmpdir(), "reins-run-")))
  scene = {
    home: join(this.root, "home"),
    folder: join(this.root, "home", "house"),
    stateFolder: join(this.root, "state"),
  }
  readonly privateFolder = this.scene.stateFolder
  readonly clock = systemClock
  readonly secrets = new Secrets(join(this.scene.stateFolder, "web"))
  readonly hasMail = false
  modelKey: string | undefined
  env: NodeJS.ProcessEnv = { PATH: process.env.PATH, HOME: this.scene.home }
  addresses = ["127.0.0.1"]
  answer: (action: Action) => OwnerAnswer | Promise<OwnerAnswer> = () => ({ allow: true })

  readonly asked: Action[] = []
  readonly steps: NewStep[] = []
  readonly drafts: string[] = []
  readonly shown: DisplayContent[] = []
  readonly read: string[] = []
  readonly activities: string[] = []
  readonly endings: { end: TaskEnd; text: string }[] = []
  readonly questions: { question: string; choices?: string[] }[] = []
  readonly silences: string[] = []
  readonly spent: Spent[] = []
  notes = ""
  readonly task = {
    id: "task",
    bySchedule: false,
    followsStop: false,
    hasChangedNothing: async () => false,
    spend: (spent: Spent) => void this.spent.push(spent),
    overLimit: () => undefined,
    recap: () => "",
    rememberWords() {},
    notes: () => this.notes,
    saveNotes: (notes: string) => void (this.notes = notes),
  }
  displayOnline = true
  unread: UnreadInstruction[] = []
  private readonly changes = new ChangeStore({
    stateFolder: this.scene.stateFolder,
    clock: systemClock,
  })
  private memory = "null"
  private readonly processes = new RunProcesses(randomInt(1, 2 ** 20))
  private turnEnd = { resolve: (_activity: string) => {}, reject: (_error: Error) => {} }

  constructor() {
    mkdirSync(this.scene.folder, { recursive: true })
    onTestFinished(async () => {
      await this.processes.killAll()
      await this.changes.close()
      rmSync(this.root, { recursive: true, force: true })
    })
  }

  path(name: string): string {
    return join(this.scene.folder, name)
  }

  put(name: string, content: string | Buffer): string {
    mkdirSync(dirname(this.path(name)), { recursive: true })
    writeFileSync(this.path(name), content)
    return this.path(name)
  }

  use(name: string, input: unknown, signal = new AbortController().signal) {
    return builtInTools(this)
      .find((tool) => tool.name === name)!
      .run(input, signal)
  }

  /** Does something after the preview is made and before it is allowed. */
  whileAsked(meddle: () => void): void {
    this.answer = () => (meddle(), { allow: true })
  }

  tell(text: string, more: Partial<UnreadInstruction> = {}): void {
    this.unread.push({ id: randomUUID(), text, ...more })
  }

  /** Does `begin`, and gives the activity with which the agent next goes idle. */
  turn(begin: () => void): Promise<string> {
    return new Promise((resolve, reject) => {
      this.turnEnd = { resolve, reject }
      begin()
    })
  }

  async gate(
    action: Action,
    signal = new AbortController().signal,
    work?: Work,
  ): Promise<GateAnswer> {
    const callId = randomUUID()
    if (this.hasUnread()) return { outcome: "returned", callId }
    const { addresses, changes } = this
    const executor = new Executor({
      context: this,
      clock: systemClock,
      changes,
      sandbox: () => null,
    })
    const prepared = await executor.prepare(work, { agentId: "helper" })
    this.asked.push(actionSchema.parse(action))
    const { allow, note, pause = false } = await this.answer(action)
    if (note) this.tell(note, { kind: "note" })
    if (!allow) return { outcome: "denied", callId, reason: "The owner denied this.", pause }
    if (!work) return { outcome: "allowed", callId, addresses }

    const clearance = { confinement: null, addresses }
    const job = {
      callId,
      target: action.target,
      work,
      clearance,
      signal,
      connect: async () => null,
    }
    const execution = prepared ?? (await executor.execute(job, { agentId: "helper" }))
    const result = await executor.land(work, execution, { agentId: "helper", callId }).then(
      () => execution.result,
      (error) => failed(error.message),
    )
    this.step({ kind: "output", callId, text: result.text, failed: result.outcome === "failed" })
    return { outcome: "allowed", callId, addresses, result }
  }

  foresee = () =>
    ({ verdict: "ask", alongside: "allow", pays: false, isRestricted: false }) as const
  locate = (path: string) => ({ path: realLocation(path), inScratch: false })

  claimInstructions() {
    const instructions = [...this.unread]
    const confirm = (memory: unknown) => {
      this.saveMemory(memory)
      this.read.push(...instructions.map(({ text }) => text))
      this.unread = this.unread.filter((instruction) => !instructions.includes(instruction))
    }
    return { instructions, confirm, release() {} }
  }

  spawn: RunContext["spawn"] = (command, args, { cwd = this.scene.folder, env, realPipes } = {}) =>
    this.processes.spawn(
      command,
      args,
      cwd,
      { ...this.env, ...env },
      realPipes ? this.root : undefined,
    )

  step = (step: NewStep) => void this.steps.push(step)
  draft = (text: string) => void this.drafts.push(text)
  hasUnread = () => this.unread.length > 0
  loadMemory = (): unknown => JSON.parse(this.memory)
  saveMemory = (memory: unknown) => void (this.memory = JSON.stringify(memory))
  variable = (name: string) => this.env[name]
  working = (activity: string) => void this.activities.push(activity)
  askOwner = (question: string, choices?: string[]) =>
    String(this.questions.push({ question, choices }))
  markSilent = (cause: string) => (this.silences.push(cause), () => {})
  endTask = (end: TaskEnd, text: string, activity = text) => {
    this.endings.push({ end, text })
    this.turnEnd.resolve(activity)
  }
  idle = (activity: string) => this.turnEnd.resolve(activity)
  crashed = (cause: string) => this.turnEnd.reject(new Error(cause))
  readonly handOffs = {
    find(): never {
      throw new Error("No other agent is on this computer.")
    },
    send() {},
  }
  displays = async () => [
    { id: "hall", userId: "owner", name: "Hall", online: this.displayOnline, currentItemId: null },
  ]
  sendToDisplay = async (_id: string, content: DisplayContent) => void this.shown.push(content)
}
