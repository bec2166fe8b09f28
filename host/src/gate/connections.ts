import { lookup } from "node:dns/promises"
import { isIP, isIPv6 } from "node:net"
import { shortenText, type Action } from "@reins/protocol"
import type { GateAnswer } from "../driver/driver"
import type { Connection, SandboxCommand } from "../sandbox/types"

const USUAL_PORTS = [80, 443]
const SHOWN_COMMAND_CHARS = 100_000

export type AskToConnect = (action: Action, signal: AbortSignal) => Promise<GateAnswer>

/** Opens the hosts that a command names, and makes a request of its every other connection. */
export function connectionsOf(
  command: string,
  namedHosts: string[],
  ask: AskToConnect,
): SandboxCommand["connect"] {
  // A program that opens several connections to one place, or retries, is asked about once.
  const answers = new Map<string, Promise<GateAnswer>>()
  return async (connection, signal) => {
    const { host } = connection
    if (spellingsOf(connection).some((name) => namedHosts.includes(name))) {
      const found = await lookup(host, { all: true }).catch(() => [])
      return found.map(({ address }) => address)
    }
    const action = actionOf(connection, command)
    const key = `${action.method} ${action.target}`
    if (!answers.has(key)) answers.set(key, ask(action, signal))
    const answer = await answers.get(key)!
    if (answer.outcome !== "allowed") return null
    return isIP(host) ? [host] : answer.addresses
  }
}

function spellingsOf({ host, port }: Connection): string[] {
  const name = isIPv6(host) ? `[${host}]` : host
  return [...(USUAL_PORTS.includes(port) ? [name] : []), `${name}:${port}`]
}

function actionOf(connection: Connection, command: string): Action {
  const [place] = spellingsOf(connection) as [string]
  const { method, url } = connection.request ?? { method: "CONNECT", url: place }
  const what = connection.request ? `${method} ${url}` : `An encrypted connection to ${place}`
  const by = shortenText(command, SHOWN_COMMAND_CHARS)
  return {
    actionType: "network_call",
    target: url,
    method,
    summary: `A running command wants to connect to ${place}`,
    preview: { kind: "http", body: `${what}\n\nWhat it sends is not shown. The command:\n${by}` },
  }
}
