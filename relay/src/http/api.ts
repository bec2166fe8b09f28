import {
  idSchema,
  LIMITS,
  Refusal,
  type ComputerRoute,
  type DisplayRoutes,
  type HostRoutes,
  type OpenRoutes,
  type OwnerRoutes,
} from "@reins/protocol"
import type { FastifyInstance, FastifyRequest } from "fastify"
import { agentRoutes } from "../agents/routes"
import { answerRoutes } from "../computer/answers"
import { computerRoutes } from "../computer/routes"
import { digestRoutes } from "../digest/routes"
import { getStepsWithFiles } from "../computer/step-search"
import { ROUTE_ACCESS, type Who } from "../core/access"
import { readAgent } from "../core/agents"
import { signatureOf, type Caller, type Role } from "../core/caller"
import { DONE, type AllHandlers, type RouteCall, type OpenCall } from "../core/handlers"
import type { Relay } from "../core/relay"
import { admit, subjectOfRoute } from "../devices/admit"
import { noteUse } from "../devices/last-use"
import { hostRoutes, leaveAccount } from "../hosts/routes"
import { authenticate, bearerOf, isValid } from "../identity/tokens"
import { getInstructions } from "../instructions/history"
import { questionRoutes } from "../questions/routes"
import { notFound, parse, signedOut } from "../refusals"
import { getRequests, requestRoutes } from "../requests/routes"
import { acceptRestore } from "../restore/records"
import { ruleRoutes } from "../rules/routes"
import { getSteps } from "../steps/history"
import type { Sql } from "../storage/query"
import { ACCOUNT_ROUTES, RATE_LIMITED } from "./account-routes"
import { isNavigation, sendApp } from "./web-app"

const OPEN: AllHandlers<keyof OpenRoutes> = {
  "GET /health": async ({ relay }) => {
    if (!relay.db.reachable) throw new Refusal("unavailable", "The relay cannot reach its database")
    return DONE
  },
  ...ACCOUNT_ROUTES.open,
}

export const ROUTES_BY_ROLE: {
  owner: AllHandlers<keyof OwnerRoutes | ComputerRoute>
  display: AllHandlers<keyof DisplayRoutes>
  host: AllHandlers<keyof HostRoutes>
} = {
  owner: {
    ...ACCOUNT_ROUTES.owner,
    ...hostRoutes,
    ...agentRoutes,
    ...requestRoutes,
    ...questionRoutes,
    ...answerRoutes,
    ...computerRoutes,
    ...ruleRoutes,
    ...digestRoutes,
    "GET /agents/:id/steps": getStepsWithFiles,
    "GET /agents/:id/messages": getInstructions,
    "DELETE /me/restored": ({ write }) => write(acceptRestore),
  },
  display: ACCOUNT_ROUTES.display,
  host: {
    "GET /host/agents/:id/steps": (call) => getSteps(call),
    "GET /host/agents/:id/requests": getRequests,
    "GET /host/address": async ({ relay: { settings, authority } }) => ({
      url: settings.REINS_PUBLIC_URL ?? null,
      authority: authority?.pem ?? null,
    }),
    "DELETE /host": leaveAccount,
    ...ACCOUNT_ROUTES.host,
  },
}

/** Routes that take a photo, rules, a piece of a file or standing instructions. Every other body is small. */
const LARGE_BODY = /\/(item|rules|decision|upload|settings|agents$)\b/
const [LARGE_BYTES, SMALL_BYTES] = [LIMITS.largeBodyBytes, 64 * 1024]

/** The path's parameters other than `:id` count as fields of it. */
function inputOf({ method, query, body, params }: FastifyRequest): unknown {
  const given = method === "GET" || method === "HEAD" ? query : body
  const { id, ...fields } = params as Record<string, string>
  return Object.keys(fields).length > 0 ? { ...(given as object), ...fields } : given
}

const openCall = (relay: Relay, request: FastifyRequest): OpenCall => ({
  relay,
  sql: relay.db.reader,
  ip: request.ip,
  input: (schema) => parse(schema, inputOf(request)),
})

async function callBy(
  caller: Caller,
  route: string,
  relay: Relay,
  request: FastifyRequest,
): Promise<RouteCall> {
  const { id = "-" } = request.params as { id?: string }
  if (!idSchema.safeParse(id).success) throw notFound("record")
  // It may have been revoked or limited while its body was on the way.
  async function check(sql: Sql): Promise<void> {
    if (!(await isValid(sql, caller))) throw signedOut()
    if (caller.role !== "owner") return
    const who = (ROUTE_ACCESS as Record<string, Who | undefined>)[route]
    await admit(sql, caller, who, subjectOfRoute(route, id))
  }
  await check(relay.db.reader)
  noteUse(relay, caller)
  const hostId = caller.role === "host" ? caller.subjectId : undefined
  const write: RouteCall["write"] = (work) =>
    relay.write(
      caller.userId,
      async (tx) => {
        await check(tx.sql)
        return work(tx)
      },
      signatureOf(caller),
    )
  return {
    ...openCall(relay, request),
    caller,
    id,
    write,
    withAgent: (work) => write(async (tx) => work(tx, await tx.agents.require(id))),
    readAgent: () => readAgent(relay.db.reader, caller.userId, id, hostId),
  }
}

export function addApi(app: FastifyInstance, relay: Relay): void {
  const rateLimit = { max: relay.settings.REINS_SIGN_IN_RATE, timeWindow: 60_000 }
  const optionsFor = (name: string) => {
    const [method = "", url = ""] = name.split(" ")
    const bodyLimit = LARGE_BODY.test(name) ? LARGE_BYTES : SMALL_BYTES
    return { method, url, bodyLimit, config: { rateLimit: RATE_LIMITED.test(name) && rateLimit } }
  }

  for (const [name, handle] of Object.entries(OPEN)) {
    app.route({ ...optionsFor(name), handler: (request) => handle(openCall(relay, request)) })
  }

  const callers = new WeakMap<FastifyRequest, Caller>()
  for (const [role, routes] of Object.entries(ROUTES_BY_ROLE)) {
    for (const [name, handle] of Object.entries<(call: RouteCall) => Promise<unknown>>(routes)) {
      app.route({
        ...optionsFor(name),
        exposeHeadRoute: false,
        // Before the body is read, so that a stranger cannot make the relay hold one.
        async onRequest(request, reply) {
          // The app's pages and the API share some paths.
          if (relay.webFolder && isNavigation(request)) return sendApp(reply)
          callers.set(
            request,
            await authenticate(relay.db.reader, bearerOf(request.raw), [role as Role]),
          )
        },
        handler: async (request) =>
          handle(await callBy(callers.get(request)!, name, relay, request)),
      })
    }
  }
}
