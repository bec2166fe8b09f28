import { EventEmitter } from "node:events"
import { existsSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { ensurePrivateFolder, writePrivateFile } from "@reins/disk"
import {
  nameKey,
  placeholderFor,
  Refusal,
  type Login,
  type LoginDraft,
  type Logins,
} from "@reins/protocol"
import { isPlainlyKey, keyValuesIn, type KeyValue } from "./key-files"
import { maskFor, type Mask } from "./masker"

const MOST_LOGINS = 200

export interface StoredCookie {
  name: string
  value: string
  /** Begins with a dot if it is for subdomains too. */
  domain: string
  path: string
  /** Where it was set. Another port is another site. */
  port: number
  /** Seconds since 1970. Absent for a session's cookie, which is kept too. */
  expires?: number
  secure: boolean
  httpOnly: boolean
  sameSite?: "Strict" | "Lax" | "None"
}

interface Saved {
  logins: LoginDraft[]
  cookies: StoredCookie[]
  /** Origins that may have stored something. */
  sites: string[]
  /** Origins whose data the browser has yet to erase from its profile. */
  signedOut: string[]
  /** The key files that a command has been shown. */
  keyFiles: string[]
}

const NOTHING: Saved = { logins: [], cookies: [], sites: [], signedOut: [], keyFiles: [] }

/** One agent's logins and cookies, in a private file, and the mask that hides its secrets. */
export class Secrets extends EventEmitter<{ signedOut: [] }> {
  private state = NOTHING
  private readonly keys = new Map<string, string>()
  private currentMask?: Mask
  private readonly path: string

  /** `folder` also holds the agent's browser profile. */
  constructor(readonly folder: string) {
    super()
    this.path = join(folder, "secrets.json")
    if (existsSync(this.path)) this.state = JSON.parse(readFileSync(this.path, "utf8")) as Saved
    this.readKeyFiles(this.state.keyFiles)
  }

  get saved(): Readonly<Saved> {
    return this.state
  }

  /** An agent that is removed and defined again keeps its id, and must not keep these. */
  forgetIfErased(): void {
    if (existsSync(this.path)) return
    this.state = NOTHING
    this.keys.clear()
    this.currentMask = undefined
  }

  get logins(): Login[] {
    return this.state.logins.map(({ name, site }) => ({ name, site }))
  }

  get listed(): Logins {
    return { items: this.logins, sites: this.state.sites }
  }

  update(changes: Partial<Saved>): void {
    const state = { ...this.state, ...changes }
    const json = JSON.stringify(state)
    if (json === JSON.stringify(this.state)) return
    ensurePrivateFolder(this.folder)
    writePrivateFile(this.path, json)
    this.state = state
    if (changes.logins) this.currentMask = undefined
  }

  loginNamed(name: string): LoginDraft | undefined {
    return this.state.logins.find((login) => nameKey(login.name) === nameKey(name))
  }

  /** A login never moves to another site. */
  refuseTaken({ name, site }: Login): void {
    const earlier = this.loginNamed(name)
    if (earlier && earlier.site !== site) {
      throw new Refusal("name_taken", `"${earlier.name}" is the login for ${earlier.site}`)
    }
  }

  saveLogin(login: LoginDraft): void {
    this.refuseTaken(login)
    const earlier = this.loginNamed(login.name)
    const others = this.state.logins.filter((other) => other !== earlier)
    if (others.length >= MOST_LOGINS) {
      throw new Refusal("over_limit", `An agent has at most ${MOST_LOGINS} logins`)
    }
    this.update({ logins: [...others, login] })
  }

  removeLogin(name: string): void {
    const login = this.loginNamed(name)
    if (!login) throw new Refusal("not_found", `No login is named "${name}"`)
    this.update({ logins: this.state.logins.filter((other) => other !== login) })
  }

  readonly mask: Mask = (text) => (this.currentMask ??= maskFor(this.labels()))(text)

  /**
   * For what is read from these key files: it hides all their values. Those that are plainly keys
   * stay hidden afterwards, since a later command may find a copy. Null if there is nothing to hide.
   */
  maskWith(keyFiles: string[]): Mask | null {
    const values = this.readKeyFiles(keyFiles)
    if (values.length > 0) return maskFor(this.labels(values))
    return this.keys.size + this.state.logins.length > 0 ? this.mask : null
  }

  private readKeyFiles(paths: string[]): KeyValue[] {
    return paths.flatMap((path) => {
      const values = keyValuesIn(path)
      const keys = values.filter(isPlainlyKey)
      if (keys.length === 0) return values
      for (const key of keys) this.keys.set(...key)
      this.currentMask = undefined
      this.update({ keyFiles: [...new Set([...this.state.keyFiles, path])] })
      return values
    })
  }

  private labels(more: KeyValue[] = []): Map<string, string> {
    return new Map([
      ...[...more, ...this.keys].map(([value, name]) => [value, `[hidden: ${name}]`] as const),
      ...this.state.logins.map(({ value, name }) => [value, placeholderFor(name)] as const),
    ])
  }
}
