import { once } from "node:events"
import {
  chmodSync,
  lstatSync,
  mkdtempSync,
  readlinkSync,
  rmdirSync,
  rmSync,
  symlinkSync,
} from "node:fs"
import { createServer, type Socket } from "node:net"
import { dirname } from "node:path"
import { LIMITS } from "@reins/protocol"
import split from "split2"
import type { AnswerMessage, CallMessage, Calls, Handlers } from "./calls"
import { socketPath } from "./client"

/** The shorter of Linux's and macOS's limits on a socket's path. */
const LONGEST_PATH_BYTES = 103
const SHORT_FOLDER = "/tmp/reins-socket-"

/** `handlersFor` gets a signal that aborts when that connection closes. Returns the way to stop. */
export async function listenLocally(
  home: string,
  handlersFor: (closed: AbortSignal) => Handlers<Calls>,
): Promise<() => void> {
  const published = socketPath(home)
  removeSocket(published)
  const fits = Buffer.byteLength(published) <= LONGEST_PATH_BYTES
  const path = fits ? published : socketPath(mkdtempSync(SHORT_FOLDER))

  const sockets = new Set<Socket>()
  const server = createServer((socket) => {
    const closed = new AbortController()
    sockets.add(socket)
    socket.on("close", () => {
      sockets.delete(socket)
      closed.abort()
    })
    serve(socket, handlersFor(closed.signal))
  })
  await once(server.listen(path), "listening")
  chmodSync(path, 0o600)
  if (!fits) symlinkSync(path, published)

  return () => {
    server.close()
    for (const socket of sockets) socket.destroySoon()
    removeSocket(published)
  }
}

function serve(socket: Socket, handlers: Handlers<Calls>): void {
  const answer = async ({ id, name, input }: CallMessage): Promise<AnswerMessage> => {
    try {
      if (!Object.hasOwn(handlers, name)) {
        throw new Error("The running daemon is another version of Reins. Restart it.")
      }
      return { id, output: await handlers[name](input) }
    } catch (error) {
      return { id, error: (error as Error).message }
    }
  }
  socket
    .on("error", () => {})
    .pipe(split((line) => ({ ...JSON.parse(line) }), { maxLength: LIMITS.socketMessageBytes }))
    .on("error", () => socket.destroy())
    .on("data", (call: CallMessage) => {
      void answer(call).then((message) => socket.write(`${JSON.stringify(message)}\n`))
    })
}

/** Also the short folder that it links to, if any. */
function removeSocket(published: string): void {
  const linked = lstatSync(published, { throwIfNoEntry: false })?.isSymbolicLink()
  const target = linked ? readlinkSync(published) : ""
  rmSync(published, { force: true })
  if (!target.startsWith(SHORT_FOLDER)) return
  try {
    rmSync(target, { force: true })
    rmdirSync(dirname(target))
  } catch {
    // Cleared by a reboot, and perhaps someone else's by now.
  }
}
