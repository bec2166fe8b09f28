import { isDeepStrictEqual } from "node:util"
import type { CDPSession } from "playwright-core"
import type { Secrets, StoredCookie } from "../../secrets/secrets"
import { changeCookies, cookieKey, isOfNotedSite } from "../../web/cookies"
import type { Tabs } from "./tabs"

/** Keeps the browser's cookies in step with the agent's own, which `fetch` uses too. */
export class BrowserCookies {
  /** What the browser held when it was last looked at. */
  private known?: Map<string, StoredCookie>
  /** The agent's cookies at that time. Any change makes a new list. */
  private matched?: StoredCookie[]

  constructor(
    private readonly devTools: CDPSession,
    private readonly secrets: Secrets,
  ) {}

  async toBrowser(tabs: Pick<Tabs, "eraseDataOf">): Promise<void> {
    if (this.matched === this.secrets.saved.cookies) return
    await this.fromBrowser()
    const { cookies, signedOut } = this.secrets.saved
    await this.devTools.send("Storage.clearCookies")
    for (const origin of signedOut) await tabs.eraseDataOf(origin)
    this.secrets.update({ signedOut: [] })
    // One by one, since the browser refuses a whole list for one cookie that it dislikes.
    await Promise.allSettled(
      cookies.map(({ port: sourcePort, ...cookie }) =>
        this.devTools.send("Storage.setCookies", { cookies: [{ ...cookie, sourcePort }] }),
      ),
    )
    this.known = await this.read()
    this.matched = cookies
  }

  async fromBrowser(): Promise<void> {
    const { known, secrets } = this
    if (!known) return
    const now = await this.read()
    // The owner has signed it out meanwhile.
    if (secrets.saved.signedOut.length > 0) return
    const changed = [...now].filter(([key, cookie]) => !isDeepStrictEqual(known.get(key), cookie))
    const put = changed.map(([, cookie]) => cookie).filter((one) => isOfNotedSite(secrets, one))
    const removed = [...known.keys()].filter((key) => !now.has(key))
    const wasMatched = this.matched === secrets.saved.cookies
    if (put.length + removed.length > 0) changeCookies(secrets, put, removed)
    if (wasMatched) this.matched = secrets.saved.cookies
    this.known = now
  }

  private async read(): Promise<Map<string, StoredCookie>> {
    const { cookies } = await this.devTools.send("Storage.getCookies")
    const stored = cookies.map((cookie): StoredCookie => {
      const { name, value, domain, path, secure, httpOnly, sameSite, sourcePort: port } = cookie
      const expires = cookie.session ? undefined : cookie.expires
      return { name, value, domain, path, port, expires, secure, httpOnly, sameSite }
    })
    return new Map(stored.map((cookie) => [cookieKey(cookie), cookie]))
  }
}
