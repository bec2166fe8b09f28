import { STATUS_CODES, type IncomingMessage } from "node:http"
import type { Duplex } from "node:stream"
import { BEARER_SUBPROTOCOL, ERROR_STATUS, LIMITS, Refusal, SUBPROTOCOL } from "@reins/protocol"
import { WebSocketServer } from "ws"
import type { Relay } from "../core/relay"
import { whyTokenEnded } from "../identity/ended-tokens"
import { authenticate, bearerOf } from "../identity/tokens"
import { DisplaySession } from "../live/display-session"
import { HostSession } from "../live/host-session"
import { PhoneSession } from "../live/phone-session"
import { Wire } from "../live/wire"
import { asRefusal, notFound } from "../refusals"
import { isExposed } from "./exposure"

const SESSIONS = { owner: PhoneSession, display: DisplaySession, host: HostSession }
const ROLES_BY_PATH = new Map<string, (keyof typeof SESSIONS)[]>([
  ["/ws", ["owner", "display"]],
  ["/host/ws", ["host"]],
])

function offeredToken(request: IncomingMessage): string | undefined {
  return request.headers["sec-websocket-protocol"]
    ?.split(",")
    .map((offer) => offer.trim())
    .find((offer) => offer.startsWith(BEARER_SUBPROTOCOL))
    ?.slice(BEARER_SUBPROTOCOL.length)
}

function turnAway(socket: Duplex, { code, message }: Refusal): void {
  const [status, body] = [ERROR_STATUS[code], JSON.stringify({ code, message })]
  socket.end(
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
      `Content-Type: application/json\r\nContent-Length: ${Buffer.byteLength(body)}\r\n\r\n${body}`,
    () => socket.destroy(),
  )
}

/** The handler for a server's `upgrade` event. */
export function acceptSockets(relay: Relay) {
  const serverFor = (maxPayload: number) =>
    new WebSocketServer({
      noServer: true,
      clientTracking: false,
      autoPong: false,
      maxPayload,
      handleProtocols: (offers) => offers.has(SUBPROTOCOL) && SUBPROTOCOL,
    })
  const [trusted, restricted] = [serverFor(LIMITS.socketMessageBytes), serverFor(64 * 1024)]

  async function accept(request: IncomingMessage, socket: Duplex, head: Buffer): Promise<void> {
    const offered = offeredToken(request)
    const token = bearerOf(request) ?? offered
    try {
      const roles = ROLES_BY_PATH.get(request.url?.split("?")[0] ?? "")
      if (!roles) throw notFound("socket")
      if (isExposed(relay, request.socket)) throw new Refusal("forbidden", "Use HTTPS")
      const caller = await authenticate(relay.db.reader, token, roles)
      if (relay.tasks.closing) throw new Refusal("unavailable", "The relay is shutting down")
      const server = caller.role === "display" ? restricted : trusted
      server.handleUpgrade(request, socket, head, (opened) => {
        const session = new SESSIONS[caller.role](relay, caller, new Wire(opened))
        relay.tasks.run("Serving a socket", () => session.serve())
      })
    } catch (error) {
      const refusal = asRefusal("Opening a socket", error)
      if (refusal.code !== "unauthorized" || !token) return turnAway(socket, refusal)
      const reason = await whyTokenEnded(relay.db.reader, token)
      const isComputer = request.url?.startsWith("/host/")
      if (!offered && !(reason && isComputer)) return turnAway(socket, refusal)
      // A browser cannot see a handshake's status, only a close code. A computer needs the reason.
      restricted.handleUpgrade(request, socket, head, (opened) => new Wire(opened).revoke(reason))
    }
  }

  return (request: IncomingMessage, socket: Duplex, head: Buffer) => {
    socket.on("error", () => socket.destroy())
    relay.tasks.run(
      "Opening a socket",
      () => accept(request, socket, head),
      () => socket.destroy(),
    )
  }
}
