import { lookup } from "node:dns/promises"
import { setMaxListeners } from "node:events"
import { promisify } from "node:util"
import { brotliDecompress, unzip } from "node:zlib"
import { LIMITS } from "@reins/protocol"
import { isPrivateAddress } from "@reins/rules"
import { Pool, type Dispatcher } from "undici"
import { lookupAmong, SILENCE_MS, type HttpCall } from "../../web/http-request"

const MOST_BYTES = 2 * LIMITS.attachmentBytes
const CONNECTIONS_A_SITE = 6
const DECODERS: Record<string, typeof unzip> = { gzip: unzip, deflate: unzip, br: brotliDecompress }
const OF_THE_CONNECTION =
  /^(host|connection|keep-alive|upgrade|te|expect|transfer-encoding|content-(length|encoding)|alt-svc)$/

export interface Answer {
  status: number
  headers: [name: string, value: string][]
  body: Buffer
}

/** Makes the browser's requests for it, each to the addresses that it was judged on. */
export class Carrier {
  private readonly pools = new Map<string, Pool>()
  private readonly lookups = new Map<string, Promise<string[] | null>>()
  private readonly closed = new AbortController()

  constructor() {
    setMaxListeners(0, this.closed.signal)
  }

  /** Null if any of them is private. */
  publicAddressesOf({ hostname }: URL): Promise<string[] | null> {
    const known = this.lookups.get(hostname)
    if (known) return known
    const found = lookup(hostname.replace(/^\[|\]$/g, ""), { all: true }).then((answers) => {
      const addresses = answers.map(({ address }) => address)
      return addresses.some(isPrivateAddress) ? null : addresses
    })
    this.lookups.set(hostname, found)
    found.catch(() => this.lookups.delete(hostname))
    return found
  }

  async carry({ method, url, headers, body }: HttpCall, addresses: string[]): Promise<Answer> {
    const own = Object.entries(headers).filter(([name]) => !OF_THE_CONNECTION.test(name))
    const encoding = headers["content-encoding"]
    const response = await this.poolFor(url, addresses).request({
      method: method as Dispatcher.HttpMethod,
      path: url.pathname + url.search,
      headers: {
        ...Object.fromEntries(own),
        "content-encoding": encoding,
        "accept-encoding": "gzip, br",
      },
      body,
      signal: this.closed.signal,
    })
    const received = Buffer.from(await response.body.arrayBuffer())
    const decoder = DECODERS[String(response.headers["content-encoding"])]
    return {
      status: response.statusCode,
      headers: Object.entries(response.headers)
        .filter(([name]) => !OF_THE_CONNECTION.test(name))
        .flatMap(([name, values = []]) =>
          [values].flat().map((value): [string, string] => [name, value]),
        ),
      body:
        decoder && received.length > 0
          ? await promisify(decoder)(received, { maxOutputLength: MOST_BYTES })
          : received,
    }
  }

  close(): void {
    this.closed.abort()
    for (const pool of this.pools.values()) pool.destroy().catch(() => {})
  }

  private poolFor({ origin }: URL, addresses: string[]): Pool {
    const key = [origin, ...addresses].join(" ")
    const pool =
      this.pools.get(key) ??
      new Pool(origin, {
        connections: CONNECTIONS_A_SITE,
        connect: { lookup: lookupAmong(addresses) },
        headersTimeout: SILENCE_MS,
        bodyTimeout: SILENCE_MS,
        maxResponseSize: MOST_BYTES,
      })
    this.pools.set(key, pool)
    return pool
  }
}
