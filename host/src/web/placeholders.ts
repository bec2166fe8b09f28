import { unescape } from "node:querystring"
import { placeholderFor } from "@reins/protocol"
import type { Secrets } from "../secrets/secrets"
import { COOKIE_PREFIX, cookiesFor } from "./cookies"
import type { HttpCall } from "./http-request"

const PLACEHOLDER = /\{\{\s*secret:\s*([^{}]+?)\s*\}\}|%7B%7Bsecret(?:%3A|:)([^&=]+?)%7D%7D/gi
const XML_SIGNS = /[&<>"']/g

const nameIn = (plain?: string, escaped = "") => plain ?? unescape(escaped.replaceAll("+", " "))

export const placeholdersIn = (text: string) =>
  [...text.matchAll(PLACEHOLDER)].map(([, plain, escaped]) => nameIn(plain, escaped))

export const replacePlaceholders = (text: string, valueOf: (name: string) => string) =>
  text.replace(PLACEHOLDER, (_, plain?: string, escaped?: string) =>
    valueOf(nameIn(plain, escaped)),
  )

/** For the model. */
export function describeLogins(secrets: Secrets, site?: string): string {
  const logins = secrets.logins.filter((login) => !site || login.site === site)
  const named = logins.map(({ name, site }) => `${placeholderFor(name)} for ${site}`)
  return named.length > 0 ? `Saved logins: ${named.join(", ")}.` : ""
}

/** Throws unless the login was saved for this very site. */
export function loginValue(secrets: Secrets, name: string, { origin }: URL): string {
  const login = secrets.loginNamed(name)
  if (login?.site === origin) return login.value
  if (login) throw new Error(`${placeholderFor(name)} goes only to ${login.site}, not to ${origin}`)
  const remedy = "To have one saved, call ask_owner with `login` and `site`."
  throw new Error(`No login is named "${name}". ${describeLogins(secrets)} ${remedy}`)
}

/** The request as it goes out. Throws if a secret in it may not go there. */
export async function filledIn(secrets: Secrets, request: HttpCall): Promise<HttpCall> {
  const { url, headers, body } = request
  if (placeholdersIn(unescape(url.href)).length > 0) {
    throw new Error("A secret cannot go in a URL, which servers log. Use a header or the body.")
  }
  const cookies = await cookiesFor(secrets, url)
  const fill = (text: string, encode: (value: string) => string) =>
    replacePlaceholders(text, (name) => {
      const cookie = cookies.find(({ key }) => COOKIE_PREFIX + key === name)
      return encode(cookie ? unescape(cookie.value) : loginValue(secrets, name, url))
    })
  const fillHeader = (text: string) => {
    const basic =
      placeholdersIn(text).length > 0 && /^basic +(?=.*:.*secret:|\{.*\}:)(.+)/i.exec(text)
    // The model cannot encode what it does not have.
    if (basic) return `Basic ${Buffer.from(fill(basic[1]!, String)).toString("base64")}`
    return fill(text, asBytes)
  }
  // Latin-1 keeps every byte of an upload as it is.
  const bytes = body?.toString("latin1") ?? ""
  const encode = encoderFor(headers["content-type"], bytes)
  const filled = bytes.replace(PLACEHOLDER, (found) =>
    asBytes(fill(Buffer.from(found, "latin1").toString(), encode)),
  )
  const entries = Object.entries(headers).map(([name, value]) => [name, fillHeader(value)] as const)
  return {
    ...request,
    headers: Object.fromEntries(entries),
    body: body && Buffer.from(filled, "latin1"),
  }
}

const asBytes = (text: string) => Buffer.from(text).toString("latin1")

function encoderFor(type = "", body: string): (value: string) => string {
  const isUntyped = !type || type.startsWith("text/plain")
  if (/json|graphql/.test(type) || (isUntyped && /^\s*(\[|\{\s*")/.test(body))) {
    return (value) => JSON.stringify(value).slice(1, -1)
  }
  if (type.includes("urlencoded") || (!type && /^[\w.[\]%-]+=/.test(body)))
    return encodeURIComponent
  if (type.includes("xml"))
    return (value) => value.replace(XML_SIGNS, (sign) => `&#${sign.charCodeAt(0)};`)
  return String
}

/** A site may put the password that it was given into the address of another. */
export function refuseStrayLogin(secrets: Secrets, url: URL): void {
  for (const name of placeholdersIn(secrets.mask(url.href))) loginValue(secrets, name, url)
}
