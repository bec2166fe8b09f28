import { unescape } from "node:querystring"
import { placeholderFor } from "@reins/protocol"
import { Cookie, CookieJar, getPublicSuffix } from "tough-cookie"
import type { Secrets, StoredCookie } from "../secrets/secrets"

const MOST_COOKIES = 1000
const MOST_SITES = 500
const USUAL_PORTS = [80, 443]
const SAME_SITE = { strict: "Strict", lax: "Lax", none: "None" } as const
/** Other values, such as `accepted` and `2027-01-06`, are settings that a page may also show. */
const CREDENTIAL = /^(?=.*\d)(?=.*[a-z]).{6,}$|^.{16,}$/i

const portOf = (url: URL) => Number(url.port || (url.protocol === "https:" ? 443 : 80))

const isSamePort = (a: number, b: number) =>
  a === b || (USUAL_PORTS.includes(a) && USUAL_PORTS.includes(b))

const ownerOf = (host: string) =>
  getPublicSuffix(host, { allowSpecialUseDomain: true, ignoreError: true }) ?? host

/** Such as `www.shop.example` and `api.shop.example`. */
export const isSameOwner = (a: URL, b: URL) =>
  ownerOf(a.hostname) === ownerOf(b.hostname) && isSamePort(portOf(a), portOf(b))

const isOfSite = ({ domain, port }: StoredCookie, site: URL) =>
  ownerOf(domain.replace(/^\./, "")) === ownerOf(site.hostname) && isSamePort(port, portOf(site))

export const cookieKey = ({ name, domain, path, port }: StoredCookie) =>
  JSON.stringify([name, domain, path, USUAL_PORTS.includes(port) ? 0 : port])

const isFresh = ({ expires = Infinity }: StoredCookie) => expires * 1000 > Date.now()

export async function cookiesFor(secrets: Secrets, url: URL): Promise<Cookie[]> {
  const jar = new CookieJar()
  for (const cookie of secrets.saved.cookies.filter((one) => isFresh(one) && isOfSite(one, url))) {
    const { name, value, domain, path, secure } = cookie
    const scope = { domain: domain.replace(/^\.|[[\]]/g, ""), hostOnly: !domain.startsWith(".") }
    await jar.store.putCookie(new Cookie({ key: name, value, path, secure, ...scope }))
  }
  return jar.getCookies(url.href, { sort: true })
}

/** Keeps what a response's `Set-Cookie` headers set, and forgets what they expire. */
export async function receiveCookies(secrets: Secrets, url: URL, headers: string[]) {
  if (headers.length === 0) return
  const jar = new CookieJar(undefined, { looseMode: true })
  const received: StoredCookie[] = []
  for (const header of headers) {
    const cookie = await jar.setCookie(header, url.href, { ignoreError: true })
    if (!cookie) continue
    const expires = (cookie.expiryTime() ?? Infinity) / 1000
    received.push({
      name: cookie.key,
      value: cookie.value,
      domain: cookie.hostOnly ? url.hostname : `.${cookie.domain}`,
      path: cookie.path ?? "/",
      port: portOf(url),
      expires: expires === Infinity ? undefined : Math.max(expires, 0),
      secure: cookie.secure,
      httpOnly: cookie.httpOnly,
      sameSite: SAME_SITE[cookie.sameSite as keyof typeof SAME_SITE],
    })
  }
  noteSite(secrets, url)
  changeCookies(secrets, received)
}

export function changeCookies(secrets: Secrets, put: StoredCookie[], removed: string[] = []) {
  const cookies = new Map([...secrets.saved.cookies, ...put].map((one) => [cookieKey(one), one]))
  for (const key of removed) cookies.delete(key)
  secrets.update({ cookies: [...cookies.values()].filter(isFresh).slice(-MOST_COOKIES) })
}

/** Lists it among the sites that the owner can sign the agent out of. */
export function noteSite(secrets: Secrets, { origin }: URL): void {
  const { sites } = secrets.saved
  if (!sites.includes(origin)) secrets.update({ sites: [...sites, origin].slice(-MOST_SITES) })
}

export function isOfNotedSite(secrets: Secrets, cookie: StoredCookie): boolean {
  return secrets.saved.sites.some((site) => isOfSite(cookie, new URL(site)))
}

/** Of the site's other hosts too, since one of them may sign it straight back in. */
export function signOut(secrets: Secrets, origin: string): void {
  const site = new URL(origin)
  const { cookies, sites, signedOut } = secrets.saved
  const left = sites.filter((other) => isSameOwner(new URL(other), site))
  secrets.update({
    cookies: cookies.filter((cookie) => !isOfSite(cookie, site)),
    sites: sites.filter((other) => !left.includes(other)),
    signedOut: [...new Set([...signedOut, ...left])],
  })
  secrets.emit("signedOut")
}

export const COOKIE_PREFIX = "cookie:"

/** For text from the web. A form may need a cookie's value back, so its label can be filled in. */
export function maskWebText(secrets: Secrets, text: string): string {
  let masked = secrets.mask(text)
  for (const { name, value, httpOnly } of secrets.saved.cookies) {
    if (!CREDENTIAL.test(value) && !(httpOnly && value.length >= 8)) continue
    for (const spelling of new Set([value, encodeURIComponent(value), unescape(value)])) {
      masked = masked.replaceAll(spelling, () => placeholderFor(COOKIE_PREFIX + name))
    }
  }
  return masked
}
