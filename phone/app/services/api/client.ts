import { DURATIONS, type ErrorBody, type Page, type Routes } from "@reins/protocol"
import { create } from "apisauce"
import { mishap, refused, type Outcome } from "./outcome"

export type RouteName = keyof Routes
export type OutputOf<Name extends RouteName> = Routes[Name]["output"]
/** `id` fills the path. `input` is a GET's query, else the body. */
export type CallOf<Name extends RouteName> = (Name extends `${string}:id${string}`
  ? { id: string }
  : { id?: undefined }) &
  (Routes[Name]["input"] extends undefined
    ? { input?: undefined }
    : object extends Routes[Name]["input"]
      ? { input?: Routes[Name]["input"] }
      : { input: Routes[Name]["input"] })
export type CallArguments<Name extends RouteName> =
  object extends CallOf<Name> ? [call?: CallOf<Name>] : [call: CallOf<Name>]

export const http = create({ baseURL: undefined, timeout: DURATIONS.restTimeout })

interface Caller {
  address: string
  token?: string
  onUnauthorized?: () => void
}
let caller: Caller = { address: "" }

export function setCaller(next: Caller): void {
  caller = next
}

/** Calls one of the relay's routes. It never throws. */
export async function callRelay<Name extends RouteName>(
  route: Name,
  ...[call]: CallArguments<Name>
): Promise<Outcome<OutputOf<Name>>> {
  const { address, token, onUnauthorized } = caller
  const [method, path = ""] = route.split(" ")
  const response = await http.any<OutputOf<Name>, Partial<ErrorBody>>({
    method,
    baseURL: address,
    url: path.replace(":id", encodeURIComponent(call?.id ?? "")),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    ...(method === "GET" ? { params: call?.input } : { data: call?.input ?? {} }),
  })
  // An answer to a session that has ended must not reach the next one's stores.
  if (caller.token !== token) return mishap("unconfirmed")
  if (response.status === 401) onUnauthorized?.()
  if (response.ok) {
    const { data } = response
    return data && typeof data === "object" ? { ok: true, data } : mishap("notRelay")
  }
  const { code, message } = response.data ?? {}
  if (code && message) return refused({ code, message })
  if (response.problem === "TIMEOUT_ERROR") return mishap("timeout")
  return mishap(response.problem === "CLIENT_ERROR" ? "notRelay" : "unreachable")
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
