import { once } from "node:events"
import type { TLSSocket } from "node:tls"
import {
  BEARER_SUBPROTOCOL,
  CLOSE_UNAUTHORIZED,
  DURATIONS,
  LIMITS,
  SUBPROTOCOL,
  type PublicAddress,
} from "@reins/protocol"
import { isPrivateHost } from "@reins/rules"
import WebSocket from "ws"
import { callRelay } from "../link/call-relay"
import { fetchText } from "../link/http"
import { earlierPairing } from "../pairing/join"
import type { Finding } from "./finding"

const WARN_OF_EXPIRY_MS = 7 * 24 * 60 * 60_000
const AT_HOME_ONLY =
  "Phones reach the relay only at home, or through your own VPN. See Away from home in the manual."

/** Whether a phone that is away can use the relay. Nothing where the relay's own check has the cause. */
export async function addressFinding(home: string): Promise<Finding[]> {
  const pairing = earlierPairing(home)
  const told = pairing && (await callRelay(pairing, "GET /host/address").catch(() => null))
  if (!told) return []
  const check = "away"
  const url = told.url ?? pairing.relayUrl
  if (!told.url && isPrivateHost(new URL(url).hostname)) {
    return [{ check, ok: true, warning: true, message: AT_HOME_ONLY }]
  }
  return tryAsPhone({ ...told, url }).then(
    (found) => [{ check, ok: true, ...found }],
    ({ message }: Error) => [{ check, ok: false, message }],
  )
}

/** It sends no token, since the address may lead to someone else. */
export async function tryAsPhone({ url, authority }: PublicAddress & { url: string }) {
  const { protocol, hostname } = new URL(url)
  const isPrivate = isPrivateHost(hostname)
  if (protocol === "http:" && !isPrivate) {
    throw new Error(`${url} is not encrypted, so anyone on the way could take over. Use https.`)
  }
  // A phone has the relay's own authority installed, which vouches only for private addresses.
  const ca = (isPrivate && authority) || undefined
  await tryPage(url, ca)
  const validTo = await trySocket(url, ca)
  await tryLargeBody(url, ca)
  if (validTo && Date.parse(validTo) - Date.now() < WARN_OF_EXPIRY_MS) {
    return { warning: true, message: `The certificate of ${url} ends on ${validTo}. Renew it.` }
  }
  const where = isPrivate ? " Away from home, the phone's VPN must be on." : ""
  return { message: `${url} answers, with its live connection and large uploads.${where}` }
}

async function tryPage(url: string, ca: string | undefined): Promise<void> {
  const { status, body } = await fetchText("the relay", url, "/health", { connect: { ca } }).catch(
    ({ message, cause }: Error) => {
      const { code = "" } = cause as NodeJS.ErrnoException
      const advice = /CERT|SIGNATURE|SSL/.test(code)
        ? "A phone would refuse this certificate."
        : "Some routers do not let their own network use that address: try it on a phone with Wi-Fi off."
      throw new Error(`${message} ${advice}`)
    },
  )
  if (status === 200 && body.includes('"ok":true')) return
  throw new Error(`${url} answers HTTP ${status}, and not as the relay. Check where it leads.`)
}

/** The relay opens a browser's socket before it refuses the token. Gives the certificate's end. */
async function trySocket(url: string, ca: string | undefined): Promise<string | undefined> {
  const protocols = [SUBPROTOCOL, `${BEARER_SUBPROTOCOL}none`]
  const socket = new WebSocket(`${url.replace(/\/+$/, "")}/ws`, protocols, { ca })
  let validTo: string | undefined
  socket.on("upgrade", (response) => {
    validTo = (response.socket as Partial<TLSSocket>).getPeerCertificate?.().valid_to
  })
  try {
    const signal = AbortSignal.timeout(DURATIONS.restTimeout)
    const [code] = await once(socket, "close", { signal })
    if (code !== CLOSE_UNAUTHORIZED) throw new Error("it was cut")
    return validTo
  } catch (error) {
    socket.on("error", () => {}).terminate()
    throw new Error(
      `${url} does not pass WebSockets on (${(error as Error).message}), so the app would stay offline. Turn them on in the proxy.`,
    )
  }
}

async function tryLargeBody(url: string, ca: string | undefined): Promise<void> {
  const request = {
    method: "PUT",
    headers: { "content-type": "application/json" },
    body: JSON.stringify("-".repeat(LIMITS.largeBodyBytes - 2)),
    connect: { ca },
  }
  const answer = await fetchText("the relay", url, "/displays/none/item", request).catch(
    ({ message }: Error) => ({ status: message }),
  )
  if (answer.status === 401) return
  throw new Error(
    `${url} does not take an upload of 8 MB (${answer.status}), so photos and attachments could fail. Raise the proxy's limit.`,
  )
}
