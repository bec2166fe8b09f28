import rateLimit from "@fastify/rate-limit"
import { ERROR_STATUS, Refusal } from "@reins/protocol"
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from "fastify"
import type { Relay } from "../core/relay"
import { asRefusal, notFound } from "../refusals"
import { addApi } from "./api"
import { isExposed } from "./exposure"
import { acceptSockets } from "./upgrade"
import { addWebApp, CONTENT_SECURITY_POLICY, isNavigation, sendApp } from "./web-app"

const AUTHORITY_PATH = "/reins-ca.pem"

function refusalOf(error: FastifyError | Refusal, bodyLimit?: number): Refusal {
  if (error instanceof Refusal) return error
  const { statusCode = 500 } = error
  if (statusCode === 413)
    return new Refusal("over_limit", `This request's body is at most ${(bodyLimit ?? 0) / 1024} KB`)
  if (statusCode === 415) return new Refusal("bad_input", "A body must be sent as application/json")
  if (statusCode === 403 || statusCode === 404) return notFound("page")
  return statusCode < 500 ? new Refusal("bad_input", error.message) : asRefusal("A request", error)
}

function noSchemas(): never {
  throw new Error("Input is checked with zod, not with a JSON schema")
}

const refuse = (reply: FastifyReply, { code, message }: Refusal) =>
  reply.status(ERROR_STATUS[code]).send({ code, message })

export async function createApp(relay: Relay): Promise<FastifyInstance> {
  const { settings, authority, webFolder } = relay
  const proxies = settings.REINS_TRUST_PROXY
  const app = Fastify({
    trustProxy: typeof proxies === "number" ? (_, hop) => hop < proxies : proxies,
    requestTimeout: 120_000,
    // No route has a JSON schema. Without these, Fastify loads compilers for them all the same.
    schemaController: {
      compilersFactory: { buildValidator: noSchemas, buildSerializer: noSchemas },
    },
    routerOptions: { maxParamLength: 400 },
    frameworkErrors: (error, _, reply) => void refuse(reply, refusalOf(error)),
  })

  const headers = {
    "content-security-policy": CONTENT_SECURITY_POLICY,
    "x-content-type-options": "nosniff",
    "referrer-policy": "no-referrer",
    "cache-control": "no-store",
  }
  app.addHook("onRequest", async (request, reply) => {
    reply.headers(headers)
    if (!isExposed(relay, request.socket) || request.url === AUTHORITY_PATH) return
    if (isNavigation(request)) return reply.redirect(`https://${request.host}${request.url}`, 307)
    throw new Refusal("forbidden", "This relay answers other computers only over HTTPS")
  })

  // Clients send this content type with an empty body too.
  const parseJson = app.getDefaultJsonParser("error", "error")
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      if (body === "") done(null, undefined)
      else void parseJson(request, body, done)
    },
  )
  // A web page elsewhere can post plain text without asking, and JSON only with the relay's leave.
  app.removeContentTypeParser("text/plain")

  app.setErrorHandler((error: FastifyError, request, reply) =>
    refuse(reply, refusalOf(error, request.routeOptions.bodyLimit)),
  )
  const fellBack = new WeakSet<object>()
  app.setNotFoundHandler((request, reply) => {
    // A missing index.html comes back here.
    if (!webFolder || !isNavigation(request) || fellBack.has(request))
      return refuse(reply, notFound("page"))
    fellBack.add(request)
    return sendApp(reply)
  })

  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_, { max, after }) =>
      new Refusal("rate_limited", `At most ${max} tries a minute. Try again in ${after}.`),
  })
  if (webFolder) await addWebApp(app, webFolder)
  addApi(app, relay)
  app.get(AUTHORITY_PATH, async (_, reply) => {
    if (!authority) throw notFound("authority: this relay does not use one of its own")
    return reply.type("application/x-x509-ca-cert").send(authority.pem)
  })
  app.server.on("upgrade", acceptSockets(relay))
  await app.ready()
  return app
}
