import { DURATIONS, type ErrorBody, type Page, type Routes } from "@reins/protocol"
import { create } from "apisauce"
import { millisecondsInMinute } from "date-fns/constants"
import { noAnswer, refused, type Outcome } from "./outcome"
import { queryClient } from "./queryClient"

export type RouteName = keyof Routes
export type OutputOf<Name extends RouteName> = Routes[Name]["output"]
/** `input` is a GET's query, else the body. `id` fills `:id`, and `input` any other parameter. */
export type CallOf<Name extends RouteName> = (Name extends `${string}:id${string}`
  ? { id: string }
  : { id?: undefined }) & { signal?: AbortSignal } & (Routes[Name]["input"] extends undefined
    ? { input?: undefined }
    : object extends Routes[Name]["input"]
      ? { input?: Routes[Name]["input"] }
      : { input: Routes[Name]["input"] })
export type CallArguments<Name extends RouteName> =
  object extends CallOf<Name> ? [call?: CallOf<Name>] : [call: CallOf<Name>]

export const http = create({ baseURL: undefined, timeout: DURATIONS.restTimeout })

const SLOW_ROUTES: Partial<Record<RouteName, number>> = {
  "GET /agents/:id/undo": DURATIONS.undo + DURATIONS.restTimeout,
  "POST /agents/:id/undo": DURATIONS.undo + DURATIONS.restTimeout,
  // Half a megabyte, perhaps over a weak mobile link.
  "GET /agents/:id/file": millisecondsInMinute,
  "PUT /agents/:id/upload": millisecondsInMinute,
}

interface Caller {
  address: string
  token?: string
  onUnauthorized?: (message?: string) => void
}
let caller: Caller = { address: "" }

export function setCaller(next: Caller): void {
  if (next.token !== caller.token) queryClient.clear()
  caller = next
}

/** A list goes into a query as `paths=a&paths=b`. */
const REPEATED_NAMES = { indexes: null }

/** Calls one of the relay's routes. It never throws. */
export async function callRelay<Name extends RouteName>(
  route: Name,
  ...[call]: CallArguments<Name>
): Promise<Outcome<OutputOf<Name>>> {
  const { address, token, onUnauthorized } = caller
  const [method, path = ""] = route.split(" ")
  const fields: Record<string, unknown> = { ...(call?.input as object), id: call?.id }
  const response = await http.any<OutputOf<Name>, Partial<ErrorBody>>({
    method,
    baseURL: address,
    url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(fields[name]))),
    timeout: SLOW_ROUTES[route] ?? DURATIONS.restTimeout,
    signal: call?.signal,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    ...(method === "GET"
      ? { params: call?.input, paramsSerializer: REPEATED_NAMES }
      : { data: call?.input ?? {} }),
  })
  // An answer to a session that has ended must not reach the next one's stores.
  if (caller.token !== token) return noAnswer("unconfirmed")
  if (response.status === 401 && !response.ok) onUnauthorized?.(response.data?.message)
  if (response.ok) {
    const { data } = response
    return data && typeof data === "object" ? { ok: true, data } : noAnswer("notRelay")
  }
  const { code, message } = response.data ?? {}
  if (code && message) return refused({ code, message })
  if (response.problem === "TIMEOUT_ERROR") return noAnswer(SLOW_ROUTES[route] ? "slow" : "timeout")
  return noAnswer(response.problem === "CLIENT_ERROR" ? "notRelay" : "unreachable")
}

/** Follows `next` to the last page. */
export async function everyPage<Item>(
  pageAt: (cursor: string | undefined) => Promise<Outcome<Page<Item>>>,
): Promise<Outcome<Item[]>> {
  const items: Item[] = []
  let cursor: string | undefined
  do {
    const page = await pageAt(cursor)
    if (!page.ok) return page
    items.push(...page.data.items)
    cursor = page.data.next ?? undefined
  } while (cursor)
  return { ok: true, data: items }
}
