import { once } from "node:events"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import type { CDPSession } from "playwright-core"
import type { RunContext } from "../../driver/driver"
import { maskWebText } from "../../web/cookies"
import { done, failed, gatedApart, type ToolCall } from "../define-tool"
import type { Price } from "../price"
import type { ToolResult } from "../tool"
import { askToSend, type Asking } from "./ask-to-send"
import { BrowserCookies } from "./browser-cookies"
import { Downloads } from "./downloads"
import { launch, type Chromium } from "./launch"
import { StandIns } from "./stand-ins"
import { Tabs } from "./tabs"
import { Traffic } from "./traffic"

/** Long enough for the owner to find a one-time code. */
const IDLE_MS = 15 * 60_000
const HUNG_MS = 30_000
/** A page has settled once it has been still this long. */
const STILL_MS = 25
/** A press that has done nothing yet may have set a short timer. */
const AFTER_PRESS_MS = 500
const LONG_POLL_MS = 3000
const MOST_SETTLING_MS = 10_000
/** A send this soon after a step may be that step's, so it is asked and not dropped. */
const LATE_MS = 15_000
const MOST_REQUESTS_A_STEP = 10

export interface Step {
  call: ToolCall
  summary: string
  price?: Price
  /** Does the step. It need not end while what it caused is held. */
  act(): Promise<unknown>
}

/** One running browser. It does one thing at a time. */
export class Session {
  readonly tabs: Tabs
  readonly traffic: Traffic
  readonly standIns: StandIns
  private readonly cookies: BrowserCookies
  private readonly downloads: Downloads
  /** Aborts, with the cause, once the browser is gone. */
  private readonly life = new AbortController()
  private queue: Promise<unknown> = Promise.resolve()
  private turns = 0
  private lastStepAt = 0
  private cancelIdle = () => {}
  closing?: Promise<void>

  static async start(context: RunContext, program: string): Promise<Session> {
    const profile = join(context.secrets.folder, "profile")
    const chromium = await launch(context, program, profile)
    try {
      const devTools = await chromium.browser.newBrowserCDPSession()
      const session = new Session(context, chromium, devTools, profile)
      // On the browser itself, so that it covers every tab, frame and worker from its start.
      await devTools.send("Fetch.enable", { patterns: [{ urlPattern: "*" }] })
      await session.downloads.enable()
      return session
    } catch (error) {
      await chromium.close()
      throw error
    }
  }

  private constructor(
    private readonly context: RunContext,
    private readonly chromium: Chromium,
    devTools: CDPSession,
    profile: string,
  ) {
    const { secrets } = context
    this.standIns = new StandIns(secrets)
    this.traffic = new Traffic(context, devTools, this.standIns, () => this.tabs.nextDocument())
    this.cookies = new BrowserCookies(devTools, secrets)
    this.downloads = new Downloads(context, devTools, join(profile, "downloads"))
    const crashed = () => this.close("The page crashed")
    this.tabs = new Tabs(chromium.browser.contexts()[0]!, this.traffic.notes, crashed)
    chromium.browser.on("disconnected", () => this.close("The browser has ended"))
    secrets.on("signedOut", this.signedOut)
    this.traffic.on("held", () => this.turns === 0 && this.askAboutLateSends())
  }

  /** Why it can no longer be used. */
  get ended(): string | undefined {
    return (this.life.signal.reason as Error | undefined)?.message
  }

  /** Does the step, asks about what it sends, and gives what came of it. */
  take({ call, summary, price, act }: Step): Promise<{ report: ToolResult; lines: string[] }> {
    return this.inTurn(async () => {
      const { traffic, tabs, downloads } = this
      await this.watched(tabs.ensureOne().then(() => this.cookies.toBrowser(tabs)))
      traffic.beginStep(tabs.page.url())
      const asking = { gated: call.gated, summary, price, picture: () => tabs.picture() }
      const results = await this.askUntilSettled(act(), asking, call.signal)
      for (const download of downloads.begun.splice(0)) {
        await this.watched(download.isWhole)
        results.push(await downloads.land(download, call))
      }
      await this.watched(this.cookies.fromBrowser())
      const refused = results.find(({ outcome }) => outcome !== "done")
      const outcome = refused ?? (traffic.step.hasFailed ? failed("") : done(""))
      const page = await this.readSettled()
      const question = page.hasCaptcha
        ? `${new URL(tabs.page.url()).host} shows a CAPTCHA`
        : undefined
      const notes = [...traffic.notes].slice(0, MOST_REQUESTS_A_STEP).map((note) => `[${note}]`)
      traffic.notes.clear()
      const mask = (text: string) => maskWebText(this.context.secrets, this.standIns.restore(text))
      const text = mask([...results.map(({ text }) => text), ...notes].join("\n"))
      return {
        report: { ...outcome, text, question },
        lines: mask(page.lines.join("\n")).split("\n"),
      }
    }).finally(() => (this.lastStepAt = performance.now()))
  }

  private readonly signedOut = () => this.close("The owner signed you out of a site")

  private close(cause: string): void {
    if (this.ended) return
    this.life.abort(new Error(`${cause}, so no page is open. Open one to go on.`))
    this.cancelIdle()
    this.context.secrets.off("signedOut", this.signedOut)
    this.traffic.close()
    this.closing = this.chromium.close()
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    this.turns++
    this.cancelIdle()
    const result = this.queue.then(work).finally(() => {
      this.traffic.step.allowed.clear()
      if (--this.turns > 0 || this.ended) return
      const idle = () => this.close("The browser was closed after 15 idle minutes")
      this.cancelIdle = this.context.clock.after(IDLE_MS, idle)
      if (this.traffic.held.length > 0) this.askAboutLateSends()
    })
    this.queue = result.catch(() => {})
    return result
  }

  private async askUntilSettled(acting: Promise<unknown>, asking: Asking, signal: AbortSignal) {
    const { traffic } = this
    const results: ToolResult[] = []
    acting.catch(() => {})
    try {
      for (let round = 0; round < MOST_REQUESTS_A_STEP; round++) {
        await this.settle(acting, signal)
        if (traffic.held.length === 0) return results
        const result = await askToSend(this.context, traffic, asking)
        if (result) results.push(result)
        if (result && result.outcome !== "done") return results
      }
      traffic.notes.add("The page keeps sending, and the rest was dropped")
      return results
    } finally {
      for (const held of traffic.held.splice(0)) traffic.drop(held)
    }
  }

  /** Until the page is still, or waits for the gate. */
  private async settle(acting: Promise<unknown>, signal: AbortSignal): Promise<void> {
    const { traffic, tabs, downloads } = this
    const ends = AbortSignal.any([signal, this.life.signal])
    const isAwaited = ({ since, isVital }: { since: number; isVital: boolean }) =>
      isVital || performance.now() - since < LONG_POLL_MS
    const isBusy = () => [...traffic.underWay.values()].some(isAwaited)
    const hasDoneNothing = ({ control, hasNavigated, allowed } = traffic.step) =>
      control !== undefined && !hasNavigated && allowed.size + downloads.begun.length === 0
    const beStill = async () => {
      if (traffic.held.length === 0) await acting.then(() => tabs.caughtUp())
      // A tracker's send often comes just ahead of what the press is for.
      const isEarly = hasDoneNothing() && traffic.held.every(({ isElsewhere }) => isElsewhere)
      await sleep(isEarly ? AFTER_PRESS_MS : STILL_MS)
      return "still"
    }
    const isVital = () => [...traffic.underWay.values()].some((one) => one.isVital)
    const deadline = performance.now() + MOST_SETTLING_MS
    while (performance.now() < deadline || isVital()) {
      if (traffic.held.some(({ isNavigation }) => isNavigation) && !isBusy()) return
      const round = new AbortController()
      const stirred = once(traffic, "stirred", { signal: AbortSignal.any([ends, round.signal]) })
      const waited = isBusy() ? sleep(LONG_POLL_MS / 10) : beStill()
      const first = Promise.race([stirred, waited])
      const outcome = await (isBusy() ? first : this.watched(first)).finally(() => round.abort())
      if (outcome === "still") return
    }
  }

  /** A navigation that is held would keep the page from being read. */
  private async readSettled(): ReturnType<Tabs["read"]> {
    const { traffic } = this
    const dropNavigations = () => {
      for (const held of traffic.held.filter(({ isNavigation }) => isNavigation)) {
        traffic.held.splice(traffic.held.indexOf(held), 1)
        traffic.notes.add(`The page then wanted to go to ${held.action.target}, and did not`)
        traffic.drop(held)
      }
    }
    traffic.on("held", dropNavigations)
    dropNavigations()
    return this.watched(this.tabs.read()).finally(() => traffic.off("held", dropNavigations))
  }

  /** Between steps, a page's timer may send. It is asked if it pays or may be the last step's. */
  private askAboutLateSends(): void {
    const { traffic, context, tabs } = this
    const isLate = performance.now() - this.lastStepAt > LATE_MS
    if (isLate) traffic.beginStep()
    for (const held of traffic.held.splice(0)) {
      const { control } = traffic.step
      if (!isLate || context.foresee({ ...held.action, control }).pays) traffic.held.push(held)
      else traffic.drop(held)
    }
    if (traffic.held.length === 0) return
    const gated = gatedApart(context, this.life.signal)
    const asking = { gated, summary: "", picture: () => tabs.picture() }
    void this.inTurn(async () => {
      const results = await this.askUntilSettled(Promise.resolve(), asking, this.life.signal)
      for (const { text } of results) traffic.notes.add(`The page sent by itself. ${text}`)
      // A page that insists is not asked about again and again.
      if (results.some(({ outcome }) => outcome === "denied")) {
        this.close("The page sent something by itself, which was denied")
      } else await this.watched(this.cookies.fromBrowser())
    }).catch(() => {})
  }

  /** For what the browser should answer at once. */
  private async watched<Result>(work: Promise<Result>): Promise<Result> {
    const { signal } = this.life
    const hung = () => this.close("The page did not respond for 30 seconds and was closed")
    const cancel = this.context.clock.after(HUNG_MS, hung)
    const over = new AbortController()
    const ended = once(signal, "abort", { signal: over.signal })
    try {
      signal.throwIfAborted()
      await Promise.race([ended, work])
      signal.throwIfAborted()
      return await work
    } finally {
      cancel()
      ended.catch(() => {})
      over.abort()
    }
  }
}
