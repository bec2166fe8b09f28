import { once } from "node:events"
import { mkdirSync } from "node:fs"
import { createServer, type AddressInfo } from "node:net"
import { join } from "node:path"
import { launch } from "./command"
import type { Link } from "./link"
import type { Owner } from "./owner"
import { programs } from "./programs"
import { Puppet } from "./puppet"
import { Served } from "./served"
import { until } from "./until"

/** A computer with a home folder of its own, a real daemon, and a breakable link to the relay. */
export class Computer {
  readonly home: string
  readonly stateFolder: string
  readonly daemon: Served
  hostId = ""
  owner!: Owner
  private readonly cleanUps: (() => unknown)[] = []

  constructor(
    readonly name: string,
    root: string,
    readonly link: Link,
    { skewMs = 0, env = {} } = {},
  ) {
    this.home = join(root, name, "home")
    this.stateFolder = join(root, name, "state")
    mkdirSync(this.home, { recursive: true })
    const { PATH, REINS_SANDBOX } = process.env
    const base = { PATH, REINS_SANDBOX, HOME: this.home, REINS_HOME: this.stateFolder }
    this.daemon = new Served("host", { home: this.stateFolder }, { ...base, ...env }, skewMs)
  }

  /** Makes a folder under the home folder. */
  folder(name: string) {
    const folder = join(this.home, name)
    mkdirSync(folder, { recursive: true })
    return folder
  }

  async launch(args: string[], cwd = this.home) {
    const { reins } = await programs()
    const launched = launch(process.execPath, [reins, ...args], { cwd, env: this.daemon.env })
    this.closeWith(() => launched.child.kill("SIGKILL"))
    return launched
  }

  /** Runs the CLI to its end. */
  async reins(...args: string[]) {
    const { child, finished } = await this.launch(args)
    child.stdin.end()
    return finished
  }

  /** `reins pair` with this code, or a new one; then the daemon, until the relay sees it online. */
  async pair(owner: Owner, code?: string) {
    code ??= (await owner.call("POST /pairing", "", { target: "host" })).code
    const options = ["--relay", this.link.url, "--name", this.name, "--yes"]
    const paired = await this.reins("pair", code, ...options)
    if (paired.code !== 0) throw new Error(`reins pair failed: ${paired.stderr}`)
    this.owner = owner
    if (!this.daemon.running) await this.daemon.start()
    this.hostId = (await this.online()).id
  }

  online(wanted = true) {
    return until(
      async () => {
        const { items } = await this.owner.call("GET /hosts")
        return items.find((host) => host.name === this.name && host.online === wanted)
      },
      `${this.name} to be ${wanted ? "online" : "offline"}`,
    )
  }

  /** Starts a script agent in `~/NAME`. Returns once it is listed, unless its id is given. */
  async puppet(name: string, id?: string) {
    const server = createServer().listen(0, "127.0.0.1")
    await once(server, "listening")
    const port = String((server.address() as AddressInfo).port)
    const folder = this.folder(name)
    const script = [process.execPath, (await programs()).puppet, port]
    const run = await this.launch(["run", name, "--", ...script], folder)
    const failed = run.finished.then(({ stderr }) => {
      throw new Error(`reins run ended early: ${stderr}`)
    })
    const [socket] = await Promise.race([once(server, "connection"), failed]).finally(() =>
      server.close(),
    )
    id ??= await until(async () => {
      const { items } = await this.owner.call("GET /agents")
      const mine = items.filter((agent) => agent.hostId === this.hostId)
      return mine.find((agent) => agent.handle === name && agent.status === "running")?.id
    }, `${name} to be running`)
    return new Puppet(id, folder, run, socket)
  }

  closeWith(cleanUp: () => unknown) {
    this.cleanUps.push(cleanUp)
  }

  async close() {
    await this.daemon.kill("SIGTERM")
    for (const cleanUp of this.cleanUps) await cleanUp()
  }
}
