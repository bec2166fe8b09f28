import { existsSync } from "node:fs"
import { setTimeout as sleep } from "node:timers/promises"
import { Client } from "@modelcontextprotocol/sdk/client/index.js"
import { SSEClientTransport, SseError } from "@modelcontextprotocol/sdk/client/sse.js"
import {
  StreamableHTTPClientTransport,
  StreamableHTTPError,
} from "@modelcontextprotocol/sdk/client/streamableHttp.js"
import type { Transport } from "@modelcontextprotocol/sdk/shared/transport.js"
import { version } from "../../../package.json"
import type { McpServerDefinition } from "../../driver/definition"
import type { RunContext } from "../../driver/driver"
import { absolutePath } from "../../paths/agent-paths"
import { causeOf } from "../../text/cause"
import { ProcessTransport } from "./process-transport"
import { withVariables } from "./variables"

const START_LIMIT_MS = 60_000
/** How a server of the older kind, SSE, answers the newer kind's first request. */
const NOT_STREAMABLE = [400, 404, 405]

export const statusOf = (error: unknown) =>
  error instanceof StreamableHTTPError || error instanceof SseError ? error.code : undefined

export function explain(error: unknown): string {
  if (statusOf(error) === 401) {
    return "it wants a sign-in (HTTP 401). Reins cannot sign in with OAuth, so give it a token in `headers`."
  }
  // Node wraps "connect ECONNREFUSED" in "fetch failed".
  const { cause } = error instanceof TypeError ? error : { cause: undefined }
  return causeOf((cause instanceof AggregateError ? cause.errors[0] : cause) ?? error)
}

/** Aborting `closing` gives up on a server that is still starting. */
export async function connect(
  context: RunContext,
  given: McpServerDefinition,
  closing: AbortSignal,
): Promise<Client> {
  const {
    command,
    args = [],
    env,
    cwd = ".",
    url = "",
    type,
    headers,
  } = withVariables(given, (name) => context.variable(name))
  if (command) {
    const folder = absolutePath(cwd, context.scene)
    if (!existsSync(folder)) throw new Error(`its folder ${folder} is missing`)
    const transport = new ProcessTransport(() => context.spawn(command, args, { cwd: folder, env }))
    return open(transport, closing).catch((error: unknown) => {
      throw new Error(`${causeOf(error)}\n${transport.errorOutput}`.trimEnd())
    })
  }

  if (!/^https?:\/\//i.test(url) || !URL.canParse(url))
    throw new Error("its url is not an http or https address")
  const options = { requestInit: { headers } }
  const overSse = () => open(new SSEClientTransport(new URL(url), options), closing)
  if (type === "sse") return overSse()
  return open(new StreamableHTTPClientTransport(new URL(url), options), closing).catch(
    (error: unknown) => {
      if (!NOT_STREAMABLE.includes(statusOf(error) ?? 0)) throw error
      return overSse().catch((later: unknown) =>
        Promise.reject(statusOf(later) === 401 ? later : error),
      )
    },
  )
}

async function open(transport: Transport, closing: AbortSignal): Promise<Client> {
  closing.throwIfAborted()
  const client = new Client({ name: "reins", version })
  // The SDK's own limit does not cover an SSE server that never sends its first event.
  const settled = new AbortController()
  const signal = AbortSignal.any([closing, settled.signal])
  const limit = sleep(START_LIMIT_MS, undefined, { signal }).then(() => {
    throw new Error(`no answer in ${START_LIMIT_MS / 1000} seconds`)
  })
  try {
    await Promise.race([client.connect(transport), limit])
    return client
  } catch (error) {
    await Promise.allSettled([client.close()])
    throw error
  } finally {
    settled.abort()
  }
}
