import { createECDH, createPublicKey, randomBytes, randomUUID, verify } from "node:crypto"
import { once } from "node:events"
import { createServer, type IncomingHttpHeaders, type IncomingMessage } from "node:http"
import { createRequire } from "node:module"
import type { AddressInfo } from "node:net"
import { buffer } from "node:stream/consumers"
import type { PushedNotice, WebPushSubscription } from "@reins/protocol"

const ece = createRequire(import.meta.url)("http_ece") as {
  decrypt(body: Buffer, options: object): Buffer
}

interface Pushed {
  notice: PushedNotice
  headers: IncomingHttpHeaders
  /** Whom the relay named as its contact. */
  contact: string
}

/** One browser's subscription, and what has been pushed to it. */
class Subscriber {
  readonly received: Pushed[] = []
  /** The status of the next answers, after which it takes messages again. */
  readonly refusals: number[] = []
  private readonly key = createECDH("prime256v1")
  readonly subscription: WebPushSubscription

  constructor(
    endpoint: string,
    private readonly relayKey: string,
    withdraws: boolean,
  ) {
    const p256dh = this.key.generateKeys("base64url")
    const keys = { p256dh, auth: randomBytes(16).toString("base64url") }
    this.subscription = { endpoint, keys, withdraws }
  }

  get notices(): PushedNotice[] {
    return this.received.map(({ notice }) => notice)
  }

  /** Returns the status to answer with. Throws if the message cannot be decrypted. */
  take({ headers }: IncomingMessage, body: Buffer): number {
    const contact = this.signedBy(headers.authorization ?? "")
    if (!contact) return 403
    if (!headers.ttl || headers["content-encoding"] !== "aes128gcm") return 400
    if (body.length > 4096) return 413
    const refusal = this.refusals.shift()
    if (refusal) return refusal
    const { auth } = this.subscription.keys
    const text = ece.decrypt(body, { version: "aes128gcm", privateKey: this.key, authSecret: auth })
    this.received.push({ notice: JSON.parse(text.toString()), headers, contact })
    return 201
  }

  /** RFC 8292: the contact in a token that the subscription's key has signed for this service. */
  private signedBy(authorization: string): string | undefined {
    const [, head, claims = "", signature = "", named] =
      /^vapid t=([\w-]+)\.([\w-]+)\.([\w-]+), ?k=([\w-]+)$/.exec(authorization) ?? []
    if (named !== this.relayKey) return undefined
    const point = Buffer.from(named, "base64url")
    const [x, y] = [1, 33].map((at) => point.toString("base64url", at, at + 32))
    const key = createPublicKey({ format: "jwk", key: { kty: "EC", crv: "P-256", x, y } })
    const signed = Buffer.from(`${head}.${claims}`)
    const signer = { key, dsaEncoding: "ieee-p1363" } as const
    if (!verify("sha256", signed, signer, Buffer.from(signature, "base64url"))) return undefined
    const { aud, exp, sub } = JSON.parse(Buffer.from(claims, "base64url").toString())
    const hoursLeft = (exp * 1000 - Date.now()) / 3_600_000
    const forHere = aud === new URL(this.subscription.endpoint).origin
    const local = /localhost|\.(local|invalid)\b/.test(sub)
    return forHere && hoursLeft > 0 && hoursLeft <= 24 && !local ? sub : undefined
  }
}

/** A push service on loopback that checks each signature, and decrypts as the browser would. */
export class PushService {
  /** Every POST, refused ones too. */
  posts = 0
  private readonly subscribers = new Map<string | undefined, Subscriber>()
  private readonly server = createServer((request, response) => {
    void buffer(request).then((body) => {
      response.statusCode = this.subscribers.get(request.url)?.take(request, body) ?? 404
      this.posts++
      response.end(response.statusCode === 403 ? '{"reason":"BadJwtToken"}' : undefined)
    })
  })

  static async start(): Promise<PushService> {
    const service = new PushService()
    await once(service.server.listen(0, "127.0.0.1"), "listening")
    return service
  }

  get port(): number {
    return (this.server.address() as AddressInfo).port
  }

  /** `relayKey` is the `publicKey` of `GET /push`. */
  subscribe(relayKey: string, { withdraws = true } = {}): Subscriber {
    const path = `/${randomUUID()}`
    const subscriber = new Subscriber(`http://127.0.0.1:${this.port}${path}`, relayKey, withdraws)
    this.subscribers.set(path, subscriber)
    return subscriber
  }

  close(): void {
    this.server.close()
    this.server.closeAllConnections()
  }
}
