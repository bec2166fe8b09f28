import { lookup } from "node:dns/promises"
import { isIP, isIPv6 } from "node:net"
import { shortenText, type Action } from "@reins/protocol"
import type { Foresight, GateAnswer } from "../driver/driver"
import type { Connection, SandboxCommand } from "../sandbox/types"
import { httpAction } from "../text/http-preview"
import { oneLine } from "../text/plain"

const USUAL_PORTS = [80, 443]
const SHOWN_COMMAND_CHARS = 100_000

interface Gatekeeper {
  /** The owner allowed the command, and no rule. */
  byOwner: boolean
  foresee(action: Action): Foresight
  ask(action: Action, signal: AbortSignal): Promise<GateAnswer>
}

/**
 * Opens the hosts that a command names, and makes a request of its every other connection, and of
 * whatever may pay.
 */
export function connectionsOf(
  command: Action,
  namedHosts: string[],
  { byOwner, foresee, ask }: Gatekeeper,
): SandboxCommand["connect"] {
  // A program that opens several connections to one place, or retries, is asked about once.
  const answers = new Map<string, Promise<GateAnswer>>()
  let hasPaid = false

  function comesWithCommand({ request }: Connection, action: Action): boolean {
    const { alongside, pays } = foresee(action)
    if (alongside !== "ask") return alongside === "allow"
    if (!byOwner) return false
    if (request && !pays) return true
    // The one purchase that the owner has allowed by the command's words.
    const isNamed = !request || command.target.includes(new URL(request.url).pathname)
    if (hasPaid || !isNamed || !foresee(command).pays) return false
    return (hasPaid = true)
  }

  return async (connection, signal) => {
    const { host } = connection
    const action = actionOf(connection, command.target)
    const isNamed = spellingsOf(connection).some((name) => namedHosts.includes(name))
    if (isNamed && comesWithCommand(connection, action)) {
      const found = await lookup(host, { all: true }).catch(() => [])
      return found.map(({ address }) => address)
    }
    const key = `${action.method} ${action.target}`
    const sends = action.hasBody || !/^(GET|HEAD|CONNECT)$/.test(action.method!)
    const isOnce = sends || foresee(action).pays
    const asking = answers.get(key) ?? ask(action, signal)
    if (!isOnce) answers.set(key, asking)
    const answer = await asking
    if (answer.outcome === "allowed") return isIP(host) ? [host] : answer.addresses
    answers.set(key, asking)
    return null
  }
}

function spellingsOf({ host, port }: Connection): string[] {
  const name = isIPv6(host) ? `[${host}]` : host
  return [...(USUAL_PORTS.includes(port) ? [name] : []), `${name}:${port}`]
}

function actionOf(connection: Connection, command: string): Action {
  const [place] = spellingsOf(connection) as [string]
  const summary = `A running command wants to connect to ${place}`
  const { request } = connection
  if (request) {
    // Its other headers may hold a credential that Reins does not know of.
    const { method, url: href, type, body, isCut } = request
    const by = { "by the command": oneLine(command, SHOWN_COMMAND_CHARS / 10) }
    const headers = type ? { ...by, "content-type": type } : by
    return { ...httpAction({ method, url: { href }, headers, body }, summary), unreadable: isCut }
  }
  const by = shortenText(command, SHOWN_COMMAND_CHARS)
  const body = `An encrypted connection to ${place}\n\nWhat it sends is not shown. The command:\n${by}`
  return {
    actionType: "network_call",
    target: place,
    method: "CONNECT",
    summary,
    preview: { kind: "http", body },
  }
}
