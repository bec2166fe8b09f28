import { placeholdersIn } from "../../web/placeholders"
import type { HttpCall } from "../../web/http-request"
import type { StandIns } from "./stand-ins"

/** What is used of the DevTools protocol's `Fetch.requestPaused`. */
export interface PausedEvent {
  requestId: string
  frameId: string
  resourceType: string
  request: {
    url: string
    method: string
    headers: Record<string, string>
    hasPostData?: boolean
    postDataEntries?: { bytes?: string }[]
  }
}

export interface Paused {
  id: string
  /** Such as `Document` or `Image`. */
  kind: string
  /** With a placeholder wherever the page put a password's stand-in. */
  request: HttpCall
  hasSecret: boolean
}

const asBytes = (text: string) => Buffer.from(text).toString("latin1")

/** A page that signs in with HTTP Basic has encoded the stand-in, and Reins encodes the password. */
const basicInTheClear = (standIns: StandIns) => (value: string) => {
  const pair = Buffer.from(/^Basic (.+)/.exec(value)?.[1] ?? "", "base64").toString()
  return standIns.restore(pair) === pair ? value : `Basic ${pair}`
}

/** Throws for a request that cannot be shown as it is. */
export function readPaused(event: PausedEvent, url: URL, standIns: StandIns): Paused {
  const { method, headers, hasPostData, postDataEntries: pieces = [] } = event.request
  if ((hasPostData && pieces.length === 0) || pieces.some(({ bytes }) => bytes === undefined)) {
    throw new Error(
      `The page sends ${url.origin} something that Reins cannot read, so it was not sent`,
    )
  }
  const given = Buffer.concat(pieces.map(({ bytes }) => Buffer.from(bytes!, "base64")))
  // Latin-1 keeps every byte of an upload as it is.
  const texts = [given.toString("latin1"), ...Object.values(headers).map(basicInTheClear(standIns))]
  const [body, ...values] = texts.map((text) => standIns.restore(text, asBytes))
  const hasSecret = [body, ...values].some((text, place) => text !== texts[place])
  if (standIns.restore(url.href) !== url.href) {
    throw new Error("The page would put a password in an address, so that was not sent")
  }
  if (hasSecret && texts.some((text) => placeholdersIn(text).length > 0)) {
    throw new Error("The page asks for a password that was not typed, so that was not sent")
  }
  const named = Object.keys(headers).map((name, place) => [name.toLowerCase(), values[place]!])
  return {
    id: event.requestId,
    kind: event.resourceType,
    hasSecret,
    request: {
      method,
      url,
      headers: Object.fromEntries(named) as Record<string, string>,
      body: body ? Buffer.from(body, "latin1") : undefined,
    },
  }
}
