import { once } from "node:events"
import type { Server as HttpServer } from "node:http"
import { createServer, type AddressInfo, type Socket } from "node:net"
import { createServer as createTlsServer, type SecureContextOptions } from "node:tls"
import { DURATIONS } from "@reins/protocol"

const TLS_HANDSHAKE = 0x16

export interface Listener {
  port: number
  useCertificate(certificate: SecureContextOptions): void
  close(): Promise<void>
}

/**
 * With a certificate, one port speaks both HTTPS and plain HTTP, told apart by the first byte. So
 * a host on this computer keeps one address whether or not phones are let in.
 */
export async function listen(
  http: HttpServer,
  at: { host: string; port: number },
  certificate?: SecureContextOptions,
): Promise<Listener> {
  const serve = (socket: Socket) => void http.emit("connection", socket)
  const tls =
    certificate && createTlsServer({ ...certificate, handshakeTimeout: DURATIONS.silence }, serve)
  tls?.on("tlsClientError", (_, socket) => socket.destroy())

  const sockets = new Set<Socket>()
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket)
    socket.once("close", () => sockets.delete(socket))
    if (!tls) return serve(socket)
    const giveUp = () => socket.destroy()
    socket.on("error", giveUp).setTimeout(DURATIONS.silence, giveUp)
    socket.once("data", (first: Buffer) => {
      socket.setTimeout(0).off("timeout", giveUp).pause().unshift(first)
      if (first[0] === TLS_HANDSHAKE) return void tls.emit("connection", socket)
      serve(socket)
      socket.resume()
    })
  })

  try {
    await once(server.listen({ ...at, backlog: 4096 }), "listening")
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException
    const cause =
      code === "EADDRINUSE" ? `Port ${at.port} is in use. Choose another with --port.` : message
    throw Object.assign(new Error(cause), { code })
  }
  // This starts the HTTP server's own watch for requests that never finish.
  http.emit("listening")

  return {
    port: (server.address() as AddressInfo).port,
    useCertificate: (next) => tls?.setSecureContext(next),
    async close() {
      const closed = once(server.close(), "close")
      for (const socket of sockets) socket.destroy()
      http.close()
      await closed
    },
  }
}
