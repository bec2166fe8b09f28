import { existsSync, mkdtempSync, realpathSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { signInAt } from "./bearer"
import { Computer } from "./computer"
import { createDatabase } from "./database"
import { Link } from "./link"
import { Owner } from "./owner"
import { webFolder } from "./programs"
import { Served } from "./served"
import { until } from "./until"

/** A real relay in a scratch folder, and the owners and computers that a test adds to it. */
export class World {
  readonly root = realpathSync(mkdtempSync(join(tmpdir(), "reins-")))
  relay!: Served
  private readonly computers: Computer[] = []
  private readonly cleanUps: (() => unknown)[] = []
  private skipped = 0

  static async start(relayEnv: NodeJS.ProcessEnv = {}) {
    const world = new World()
    const database = await createDatabase(process.env.E2E_DATABASE_URL)
    world.cleanUps.push(database.drop)
    const options = {
      dataFolder: join(world.root, "relay"),
      webFolder: existsSync(webFolder) ? webFolder : undefined,
    }
    const env = { REINS_SIGN_IN_RATE: "10000", ...database.env, ...relayEnv }
    world.relay = new Served("relay", options, env)
    await world.relay.start()
    return world
  }

  get url() {
    return `http://127.0.0.1:${this.relay.port}`
  }

  /** Does `ask`, and returns the one-time code that the relay then prints. */
  async printedCode(email: string, ask: () => Promise<unknown>) {
    const from = this.relay.output.length
    await ask()
    return this.codeSince(from, email)
  }

  async signIn(email = "owner@home.example") {
    const from = this.relay.output.length
    const token = await signInAt(this.url, email, () => this.codeSince(from, email))
    const owner = new Owner(this.url, email, token)
    this.cleanUps.push(() => owner.close())
    await owner.frame("snapshot")
    return owner
  }

  /** A breakable way to the relay. */
  async link() {
    const link = await Link.open(() => this.relay.port)
    this.cleanUps.push(() => link.close())
    return link
  }

  async unpairedComputer(name = "study-pc", { skewMs = 0, env = {} } = {}) {
    const options = { env, skewMs: skewMs + this.skipped }
    const computer = new Computer(name, this.root, await this.link(), options)
    this.computers.push(computer)
    return computer
  }

  /** A paired computer whose daemon is online. */
  async computer(owner: Owner, ...how: Parameters<World["unpairedComputer"]>) {
    const computer = await this.unpairedComputer(...how)
    await computer.pair(owner)
    return computer
  }

  /** Moves the relay's clock and every computer's. */
  async skip(ms: number) {
    this.skipped += ms
    const parts = [this.relay, ...this.computers.map(({ daemon }) => daemon)]
    await Promise.all(parts.map((part) => part.skip(ms)))
  }

  async close() {
    await Promise.all(this.computers.map((computer) => computer.close()))
    await this.relay.kill()
    for (const cleanUp of this.cleanUps.reverse()) await cleanUp()
    rmSync(this.root, { recursive: true, force: true, maxRetries: 5 })
  }

  private codeSince(from: number, email: string) {
    const line = new RegExp(`code for ${email}: (\\d{6})`)
    return until(() => line.exec(this.relay.output.slice(from))?.[1], "a printed code")
  }
}
