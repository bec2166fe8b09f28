import { EventEmitter } from "node:events"
import { STATUS_CODES } from "node:http"
import type { Action } from "@reins/protocol"
import type { CDPSession } from "playwright-core"
import type { RunContext } from "../../driver/driver"
import { causeOf } from "../../text/cause"
import { httpAction } from "../../text/http-preview"
import { isSameOwner, maskWebText, noteSite } from "../../web/cookies"
import { isSend, webAddress, type HttpCall } from "../../web/http-request"
import { filledIn, placeholdersIn, refuseStrayLogin } from "../../web/placeholders"
import { Carrier, type Answer } from "./carrier"
import { readPaused, type Paused, type PausedEvent } from "./paused"
import { pageAction } from "./sent-fields"
import type { StandIns } from "./stand-ins"
import { isTracker } from "./trackers"

const NEVER_CARRIED = /^(Ping|CSPViolationReport|EventSource|Prefetch|Media)$/
const SHOWN_IN_A_PAGE = /^(text\/(html|plain|xml)|application\/(xhtml\+xml|json|xml))|^$/
const NOTHING: Answer = { status: 204, headers: [], body: Buffer.alloc(0) }
const NO_PASSWORD =
  "That send held no saved password. If the page encrypts it first, Reins cannot sign in here: do not try again, since the site may lock the account."
const MOST_HELD = 50
const THEN = ", then "

/** A request of the page's that waits for the gate. */
export interface Held extends Paused {
  action: Action
  /** It puts a new document in a tab or a window. */
  isNavigation: boolean
  /** It goes to someone other than the site that is open. */
  isElsewhere: boolean
}

/** Every request of every page, frame and worker stops here, and is carried, held or dropped. */
export class Traffic extends EventEmitter<{ stirred: []; held: [] }> {
  held: Held[] = []
  /** When each request that is under way began. A long poll among them never ends. */
  readonly underWay = new Map<Paused | PausedEvent, { since: number; isVital: boolean }>()
  /** For the model: what did not go as the page meant. */
  readonly notes = new Set<string>()
  /** The open page has been told a password, so a picture of it might show one. */
  showsSecret = false
  /** Of the step that is under way. */
  step = newStep()
  private site?: URL
  /** The addresses of each host that the gate has opened. */
  private readonly opened = new Map<string, string[]>()
  private readonly carrier = new Carrier()

  constructor(
    private readonly context: RunContext,
    private readonly devTools: CDPSession,
    private readonly standIns: StandIns,
    private readonly nextDocument: () => Promise<void>,
  ) {
    super()
    devTools.on("Fetch.requestPaused", (event) => {
      const sorted = this.sort(event).catch((error) => this.fail(event.requestId, causeOf(error)))
      void this.track(event, event.resourceType === "Document", sorted)
    })
  }

  /** `shown` is the address in the tab, which closing another may have changed. */
  beginStep(shown?: string): void {
    if (shown?.startsWith("http")) this.site = new URL(shown)
    const { control, sent, hasNavigated, isRefused } = this.step
    const isOpen = !!control && sent.size === 0 && !hasNavigated && !isRefused
    const press = this.site && httpAction({ method: "POST", url: this.site, headers: {} }, "")
    this.step = newStep()
    // A press of Pay that has sent nothing yet may still, by a timer or after a confirmation.
    if (isOpen && press && this.context.foresee({ ...press, control }).pays) {
      this.step.control = control
    }
  }

  pressed(words: string): void {
    const [earlier] = this.step.control?.split(THEN) ?? []
    this.step.control = earlier && earlier !== words ? earlier + THEN + words : words
  }

  /** The gate has allowed this address to be opened. */
  open(url: URL, addresses: string[]): void {
    this.opened.set(url.host, addresses)
    this.step.opening = url.href
  }

  /** Sends what was allowed. What follows from it is let through until the step ends. */
  release(held: Held, addresses: string[], byOwner: boolean): Promise<string> {
    const { url } = held.request
    if (held.isNavigation) this.opened.set(url.host, addresses)
    if (isSend(held.request)) {
      this.step.allowed.set(url.host, { addresses, byOwner })
      this.step.sent.add(identityOf(held.request))
      if (this.standIns.isFresh && !held.hasSecret) this.notes.add(NO_PASSWORD)
      this.standIns.isFresh = false
    }
    return this.track(held, true, this.carry(held, addresses, held.isNavigation))
  }

  /** The addresses for a request that an allowed one takes with it. */
  async addressesOf(url: URL, isNavigation = false): Promise<string[] | null> {
    const isOpen = isNavigation ? this.step.opening === url.href : false
    const own = isOpen || url.host === this.site?.host ? this.opened.get(url.host) : undefined
    return own ?? this.step.allowed.get(url.host)?.addresses ?? this.carrier.publicAddressesOf(url)
  }

  drop({ id }: Paused): void {
    this.fail(id)
  }

  close(): void {
    this.carrier.close()
  }

  private async sort(event: PausedEvent): Promise<void> {
    const url = webAddress(event.request.url)
    const isNavigation = event.resourceType === "Document" && (await this.isTab(event.frameId))
    const isElsewhere = !isNavigation && !(this.site && isSameOwner(url, this.site))
    const asksAhead = event.request.headers["Access-Control-Request-Method"]
    if (asksAhead) return this.fulfil(event.requestId, answerToPreflight(event))
    if (NEVER_CARRIED.test(event.resourceType)) return this.fulfil(event.requestId, NOTHING)

    const paused = readPaused(event, url, this.standIns)
    const { request, hasSecret } = paused
    const sends = isSend(request) || hasSecret
    if (sends && !isNavigation && isTracker(url, isElsewhere))
      return this.fulfil(paused.id, NOTHING)
    refuseStrayLogin(this.context.secrets, url)
    if (hasSecret) await filledIn(this.context.secrets, request)
    const addresses = await (sends
      ? this.ifFollowing(request)
      : this.ifLoaded(paused, isNavigation))
    if (addresses) return void (await this.carry(paused, addresses, isNavigation))
    if (this.held.length >= MOST_HELD) throw new Error("The page sends too much at once")
    const action = await this.actionOf(request)
    this.held.push({ ...paused, action, isNavigation, isElsewhere })
    this.emit("held")
  }

  /** A send goes unasked only in the wake of an allowed one. Null: it is held. */
  private async ifFollowing(request: HttpCall): Promise<string[] | null> {
    const { allowed, sent } = this.step
    const before = allowed.get(request.url.host)
    if (!before) return null
    const foreseen = this.context.foresee(await this.actionOf(request))
    const isCovered = before.byOwner && !foreseen.pays && !foreseen.isRestricted
    if (sent.has(identityOf(request))) throw new Error("The page repeated a send. It went once.")
    return isCovered || foreseen.alongside === "allow" ? before.addresses : null
  }

  /** What a page loads comes with it, and so does a link on its own site. Null: it is held. */
  private async ifLoaded({ request }: Paused, isNavigation: boolean): Promise<string[] | null> {
    const { url } = request
    const { step } = this
    if (isNavigation && step.opening === url.href) {
      const addresses = await this.addressesOf(url, true)
      step.opening = undefined
      return addresses
    }
    if (isNavigation && !this.opened.has(url.host)) return null
    const control = isNavigation && !step.hasNavigated ? step.control : undefined
    const foreseen = this.context.foresee({
      ...httpAction({ ...request, headers: {} }, ""),
      control,
    })
    if (foreseen.alongside === "deny" && !isNavigation) {
      throw new Error(`A Never rule keeps the page from loading ${url.origin}`)
    }
    if (foreseen.alongside !== "allow" && (isNavigation || foreseen.pays)) return null
    const addresses = await this.addressesOf(url)
    if (addresses || isNavigation) return addresses
    throw new Error(`The page was kept from loading ${url.origin}, which is a private address`)
  }

  /** Says how it went. Never rejects. */
  private async carry(paused: Paused, addresses: string[], isNavigation: boolean): Promise<string> {
    const { id, request, hasSecret } = paused
    const { secrets } = this.context
    try {
      const outgoing = hasSecret ? await filledIn(secrets, request) : request
      const answer = await this.carrier.carry(outgoing, addresses)
      const shown = isNavigation && this.arrive(request.url, answer) && this.nextDocument()
      if (secrets.logins.length > 0 && /^(Document|XHR|Fetch)$/.test(paused.kind)) {
        this.showsSecret ||= placeholdersIn(secrets.mask(answer.body.toString())).length > 0
      }
      await this.fulfil(id, answer)
      await shown
      return `HTTP ${answer.status} ${STATUS_CODES[answer.status] ?? ""}`.trim()
    } catch (error) {
      const cause = `${request.url.origin} did not answer: ${causeOf(error)}`
      const note = isSend(request) ? `${cause}. It may still have acted on what was sent.` : cause
      if (isNavigation || isSend(request)) this.step.hasFailed = true
      this.fail(id, isNavigation || isSend(request) ? note : undefined)
      return note
    }
  }

  /** Whether it becomes the page. What a page cannot show as text is made a download. */
  private arrive(url: URL, { status, headers }: Answer): boolean {
    const header = (name: string) => headers.find(([key]) => key === name)?.[1] ?? ""
    noteSite(this.context.secrets, url)
    this.step.hasNavigated = true
    const isRedirect = status >= 300 && status < 400 && header("location")
    const disposition = header("content-disposition")
    if (!isRedirect && /^attachment/i.test(disposition)) return false
    if (!isRedirect && !SHOWN_IN_A_PAGE.test(header("content-type").toLowerCase())) {
      const others = headers.filter(([name]) => name !== "content-disposition")
      const value = `attachment${disposition.replace(/^[^;]*/, "")}`
      headers.splice(0, Infinity, ...others, ["content-disposition", value])
      return false
    }
    if (status === 204 || status === 205) return false
    this.site = url
    if (isRedirect) return false
    this.showsSecret = false
    if (status >= 400) this.notes.add(`The site answered HTTP ${status}`)
    return true
  }

  private actionOf(request: HttpCall): Promise<Action> {
    return pageAction(request, (text) => maskWebText(this.context.secrets, text))
  }

  /** A tab's main frame has the tab's own id. */
  private isTab(targetId: string): Promise<boolean> {
    return this.devTools.send("Target.getTargetInfo", { targetId }).then(
      ({ targetInfo }) => targetInfo.type === "page",
      () => false,
    )
  }

  private async fulfil(requestId: string, { status, headers, body }: Answer): Promise<void> {
    const answer = {
      requestId,
      responseCode: status,
      responsePhrase: STATUS_CODES[status] ?? "Unknown",
      responseHeaders: headers.map(([name, value]) => ({ name, value })),
      body: body.toString("base64"),
    }
    // The page may have left, or given up.
    await this.devTools.send("Fetch.fulfillRequest", answer).catch(() => this.fail(requestId))
  }

  /** An aborted navigation leaves the page as it is. */
  private fail(requestId: string, note?: string): void {
    if (note) this.notes.add(note)
    this.devTools.send("Fetch.failRequest", { requestId, errorReason: "Aborted" }).catch(() => {})
  }

  private async track<Result>(key: Paused | PausedEvent, isVital: boolean, work: Promise<Result>) {
    this.underWay.set(key, { since: performance.now(), isVital })
    this.emit("stirred")
    try {
      return await work
    } finally {
      this.underWay.delete(key)
      this.emit("stirred")
    }
  }
}

const newStep = () => ({
  /** The words on what was pressed. */
  control: undefined as string | undefined,
  opening: undefined as string | undefined,
  /** The hosts that a send has been allowed to. */
  allowed: new Map<string, { addresses: string[]; byOwner: boolean }>(),
  sent: new Set<string>(),
  hasNavigated: false,
  hasFailed: false,
  isRefused: false,
})

export const identityOf = ({ method, url, body }: HttpCall) =>
  `${method} ${url.href}\n${body?.toString("latin1") ?? ""}`

/** The request that it asks about is judged like any other, so the site need not be asked. */
function answerToPreflight({ request: { headers } }: PausedEvent): Answer {
  const allowed = {
    origin: headers.Origin,
    methods: headers["Access-Control-Request-Method"],
    headers: headers["Access-Control-Request-Headers"],
    credentials: "true",
  }
  return {
    ...NOTHING,
    headers: Object.entries(allowed).map(([name, value]) => [
      `access-control-allow-${name}`,
      value ?? "",
    ]),
  }
}
