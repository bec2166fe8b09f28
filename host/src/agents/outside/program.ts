import { once } from "node:events"
import { mkdir } from "node:fs/promises"
import { join } from "node:path"
import { Readable, Writable } from "node:stream"
import { text as readText } from "node:stream/consumers"
import { setTimeout as sleep } from "node:timers/promises"
import {
  ndJsonStream,
  PROTOCOL_VERSION,
  RequestError,
  type AuthStatusResponse,
  type ClientApp,
  type ClientConnection,
  type ClientContext,
  type InitializeResponse,
  type NewSessionResponse,
  type PromptRequest,
  type PromptResponse,
} from "@agentclientprotocol/sdk"
import { causeOf } from "../../text/cause"
import type { DefinitionOf } from "../../driver/definition"
import type { RunContext, SpawnedProcess } from "../../driver/driver"
import { requireFolder } from "../../files/missing"
import { jpegPart } from "../../files/picture"
import { checkVersion, installAdvice, PRESETS } from "./presets"
import { tableOf } from "./presets/files"
import type { Launch, Preset } from "./presets/preset"
import { SERVER_NAME, type ToolAddress } from "./tool-server"

export type OutsideDefinition = DefinitionOf<"preset" | "acp">

export interface ProgramContext extends Pick<RunContext, "spawn" | "privateFolder"> {
  scene: Pick<RunContext["scene"], "home" | "folder">
}

const START_LIMIT_MS = 90_000
const LAST_WORDS_MS = 1000
const LAST_WORDS_CHARS = 600
const NOT_FOUND = 127
const SIGNED_OUT = RequestError.authRequired().code

const presetOf = (definition: OutsideDefinition): Preset | undefined =>
  definition.driver === "preset" ? PRESETS[definition.preset] : undefined

export const isSignInError = (error: unknown) =>
  error instanceof RequestError && error.code === SIGNED_OUT

/** An outside agent's process, and its one session. Its errors say what the owner can do. */
export class Program {
  readonly preset: Preset | undefined
  readonly title: string
  sessionId = ""
  private info?: InitializeResponse
  private connection?: ClientConnection
  private spawned?: SpawnedProcess
  private ending: Promise<string> = new Promise(() => {})
  /** Its model has been told where it works. */
  briefed = false
  takesPictures = false
  /** Ended on purpose. */
  closed = false

  constructor(
    private readonly definition: OutsideDefinition,
    private readonly context: ProgramContext,
    readonly tools: ToolAddress,
  ) {
    this.preset = presetOf(definition)
    this.title = this.preset?.title ?? "The agent"
  }

  private get agent(): ClientContext {
    if (!this.connection) throw new Error(`${this.title} is not running`)
    return this.connection.agent
  }

  get version() {
    return this.info?.agentInfo?.version
  }

  get canSteer() {
    return tableOf(this.info?._meta?.steering).supported === true
  }

  get alive() {
    return this.connection?.signal.aborted === false
  }

  /** Says how it ended, once it has. */
  get ended() {
    return this.ending
  }

  /** Starts it and opens a session: `earlier` if it can, and otherwise a new one. */
  async open(client: ClientApp, earlier?: string): Promise<void> {
    const tooLong = sleep(START_LIMIT_MS, undefined, { ref: false }).then(() => {
      throw new Error(
        `${this.title} did not answer in ${START_LIMIT_MS / 1000} seconds. ${this.startAdvice}`,
      )
    })
    try {
      await Promise.race([this.start(client, earlier), tooLong])
    } catch (error) {
      const died = this.connection && !this.alive
      throw new Error(died ? `${await this.ending}\n${this.startAdvice}` : this.explain(error))
    }
  }

  prompt(text: string, pictures: string[]): Promise<PromptResponse> {
    return this.agent.request("session/prompt", this.saying(text, pictures))
  }

  /** Whether it accepted the text for the running turn. */
  steer(text: string, pictures: string[]): Promise<boolean> {
    const _meta = { steering: { idleBehavior: "promptRequired" } }
    return this.agent.request("_session/steering", { ...this.saying(text, pictures), _meta }).then(
      (answer) => tableOf(answer).outcome !== "promptRequired",
      () => false,
    )
  }

  cancel(): void {
    this.agent.notify("session/cancel", { sessionId: this.sessionId }).catch(() => {})
  }

  explain(error: unknown): string {
    if (isSignInError(error)) {
      const advice = this.preset?.signIn ?? "Sign in with its own command on the computer."
      return `${this.title} is not signed in. ${advice}`
    }
    if (!(error instanceof RequestError)) return causeOf(error)
    const { details, message } = tableOf(error.data)
    return [this.title, error.message, details ?? message].filter(Boolean).join(": ")
  }

  async close(): Promise<void> {
    this.closed = true
    this.connection?.close()
    await this.spawned?.killTree()
  }

  private saying(text: string, pictures: string[]): PromptRequest {
    const images = pictures.map((picture) => ({ type: "image" as const, ...jpegPart(picture) }))
    return { sessionId: this.sessionId, prompt: [{ type: "text", text }, ...images] }
  }

  private get startAdvice() {
    if (this.preset) return installAdvice(this.preset)
    return "Check that its --acp command is installed and speaks the Agent Client Protocol."
  }

  private async start(client: ClientApp, earlier: string | undefined): Promise<void> {
    requireFolder(this.context.scene.folder)
    const { program, cwd, launch } = await this.prepare()
    this.connect(client, this.spawn(program, launch, cwd))

    const info = (this.info = await this.agent.request("initialize", {
      protocolVersion: PROTOCOL_VERSION,
      // Without notices, some agents pass off their own warnings as the model's words.
      clientCapabilities: { session: { notices: {} } },
    }))
    if (this.preset) checkVersion(this.preset, this.version)
    if (info.protocolVersion !== PROTOCOL_VERSION) {
      throw new Error(
        `${this.title} speaks version ${info.protocolVersion} of the Agent Client Protocol. Install a release that speaks version ${PROTOCOL_VERSION}.`,
      )
    }

    const session = { cwd, mcpServers: this.offeredServers(), _meta: launch.sessionMeta }
    const { loadSession, sessionCapabilities, promptCapabilities, auth } =
      info.agentCapabilities ?? {}
    this.takesPictures = promptCapabilities?.image === true
    if (earlier && (sessionCapabilities?.resume || loadSession)) {
      const method = sessionCapabilities?.resume ? "session/resume" : "session/load"
      this.sessionId = await this.agent.request(method, { ...session, sessionId: earlier }).then(
        () => earlier,
        () => "",
      )
    }
    this.sessionId ||= (
      await this.agent.request<NewSessionResponse>("session/new", session)
    ).sessionId
    if (auth?.status) {
      const { state } = await this.agent.request<AuthStatusResponse>("auth/status", {})
      if (state === "unauthenticated") throw RequestError.authRequired()
    }
    await launch.onSession?.(this.agent, this.sessionId)
  }

  private async prepare(): Promise<{ program: string; cwd: string; launch: Launch }> {
    const { definition, context, tools } = this
    if (definition.driver === "acp") {
      const launch = { args: ["-c", definition.command], env: {} }
      return { program: "/bin/sh", cwd: context.scene.folder, launch }
    }
    const { program, prepare } = PRESETS[definition.preset]
    const home = join(context.privateFolder, definition.preset)
    const workspace = join(home, "workspace")
    await mkdir(workspace, { recursive: true, mode: 0o700 })
    const query = async (args: string[], env: Launch["env"]) => {
      const { child } = this.spawn(program, { args, env }, workspace)
      child.stdin.end()
      const [output, ending] = await Promise.all([readText(child.stdout), this.ending])
      if (child.exitCode !== 0) throw new Error(`${ending}\n${this.startAdvice}`)
      return output
    }
    const ownerHome = context.scene.home
    const input = { ownerHome, env: process.env, home, workspace, tools, query }
    return {
      program,
      cwd: workspace,
      launch: await prepare({ ...input, model: definition.model }),
    }
  }

  private spawn(program: string, { args, env }: Launch, cwd: string): SpawnedProcess {
    if (this.closed) throw new Error(`${this.title} was stopped`)
    const options = { cwd, env: { ...env, PWD: cwd }, keepModelKeys: true }
    const { child } = (this.spawned = this.context.spawn(program, args, options))
    let lastWords = ""
    child.stderr.setEncoding("utf8").on("data", (text: string) => {
      lastWords = (lastWords + text).slice(-LAST_WORDS_CHARS)
    })
    const allSaid = once(child.stderr, "close").catch(() => {})
    this.ending = once(child, "exit").then(
      async ([status, signal]) => {
        await Promise.race([allSaid, sleep(LAST_WORDS_MS)])
        const how =
          status === NOT_FOUND ? "was not found" : `ended (${signal ?? `status ${status}`})`
        return `${this.title} ${how}. ${lastWords.trim()}`.trim()
      },
      (error: unknown) => `${this.title} could not be started: ${causeOf(error)}.`,
    )
    return this.spawned
  }

  private connect(client: ClientApp, { child, killTree }: SpawnedProcess): void {
    const output = Readable.toWeb(child.stdout) as ReadableStream<Uint8Array>
    const connection = client.connect(ndJsonStream(Writable.toWeb(child.stdin), output))
    this.connection = connection
    // Either can outlast the other: a child may hold the pipes, or the program may close them.
    void this.ending.then(() => connection.close())
    void connection.closed
      .then(() => Promise.race([this.ending, sleep(LAST_WORDS_MS, undefined, { ref: false })]))
      .then(killTree)
  }

  /** A preset names the server in its own settings, where its time limit can be raised. */
  private offeredServers() {
    if (this.preset || !this.info?.agentCapabilities?.mcpCapabilities?.http) return []
    const headers = Object.entries(this.tools.headers).map(([name, value]) => ({ name, value }))
    return [{ type: "http" as const, name: SERVER_NAME, url: this.tools.url, headers }]
  }
}
