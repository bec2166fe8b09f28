import type { LookupFunction } from "node:net"
import { DURATIONS } from "@reins/protocol"
import type { Dispatcher } from "undici"

interface HttpOptions {
  method?: string
  headers?: Record<string, string>
  body?: string | Buffer
  signal?: AbortSignal
  /** How long the server may say nothing. Default: five minutes. */
  silenceMs?: number
  /** How to find the server, and whether to believe it. */
  connect?: { lookup?: LookupFunction; ca?: string; rejectUnauthorized?: boolean }
}

export type HttpResponse = Dispatcher.ResponseData

/**
 * One request on a connection of its own, since a kept one could lead to an address that was
 * judged for another. It follows no redirect. Read the body, or destroy it.
 */
export async function sendHttp(url: URL, options: HttpOptions = {}): Promise<HttpResponse> {
  const { method = "GET", headers, body, signal, silenceMs, connect } = options
  // Loaded on first use, because most runs of the daemon and the CLI never need it.
  const { Client, buildConnector } = (await import("undici")).default
  const dial = buildConnector(connect ?? {})
  const client: Dispatcher = new Client(url.origin, {
    headersTimeout: silenceMs,
    bodyTimeout: silenceMs,
    // undici misses a close that comes while it first compiles its parser, and then never answers.
    connect: (target, connected) =>
      dial(target, (...result) => {
        const closedEarly = () => void client.destroy(new Error("the server hung up"))
        result[1]?.once("close", closedEarly)
        client.once("connect", () => result[1]?.off("close", closedEarly))
        connected(...result)
      }),
  })
  // By itself it heeds the signal only once it has connected.
  const abort = () => void client.destroy(signal?.reason as Error)
  signal?.addEventListener("abort", abort)
  const path = url.pathname + url.search
  try {
    const request = { path, method: method as Dispatcher.HttpMethod, headers, body, signal }
    return await client.request(request)
  } catch (error) {
    throw error instanceof AggregateError ? error.errors[0] : error
  } finally {
    signal?.removeEventListener("abort", abort)
    client.close().catch(() => {})
  }
}

/** For a short answer that is due within seconds. A failure names the server. */
export async function fetchText(
  serverName: string,
  baseUrl: string,
  path: string,
  options: HttpOptions,
): Promise<{ status: number; body: string }> {
  const url = new URL(baseUrl.replace(/\/+$/, "") + path)
  const signal = AbortSignal.timeout(DURATIONS.restTimeout)
  try {
    const { statusCode, body } = await sendHttp(url, { ...options, signal })
    return { status: statusCode, body: await body.text() }
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException
    const why = signal.aborted ? "no answer in 10 s" : message || code
    throw new Error(`Cannot reach ${serverName} at ${baseUrl} (${why}).`, { cause })
  }
}
