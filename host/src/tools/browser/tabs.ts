import type { BrowserContext, CDPSession, Page } from "playwright-core"
import { EventEmitter, once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"
import { PageText } from "./page-text"

const MOST_TABS = 5
const COMMIT_MS = 10_000
const PICTURE_MS = 3000
const PICTURE_CHARS = 300_000
const CAPTCHA_WIDGETS =
  ":is(div.g-recaptcha, div.h-captcha, div.cf-turnstile):not([data-size=invisible])"

/** The agent looks at the newest tab that has a page. */
export class Tabs {
  readonly text = new PageText()
  private readonly events = new EventEmitter<{ document: [] }>()
  private readonly open: { page: Page; devTools: Promise<CDPSession | undefined> }[] = []

  constructor(
    private readonly browser: BrowserContext,
    private readonly notes: Set<string>,
    private readonly onCrash: () => void,
  ) {
    for (const page of browser.pages()) this.add(page)
    browser.on("page", (page) => this.add(page))
  }

  get page(): Page {
    return this.current.page
  }

  async ensureOne(): Promise<void> {
    if (this.open.length === 0) await this.browser.newPage()
  }

  /** Only a tab can, since the browser as a whole has no storage of its own. */
  async eraseDataOf(origin: string): Promise<void> {
    const devTools = await this.browser.newCDPSession(this.page)
    await devTools.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" })
    await devTools.detach()
  }

  /** Leaves a tab that a link opened, once it has no earlier page of its own. */
  async back(): Promise<void> {
    const { page, devTools } = this.current
    const history = await (await devTools)?.send("Page.getNavigationHistory")
    const earlier = history?.entries[history.currentIndex - 1]
    if (earlier?.url.startsWith("http")) await page.goBack({ waitUntil: "commit" }).catch(() => {})
    else if (this.open.length > 1) await page.close()
    else throw new Error("There is no earlier page")
  }

  /** Until a tab shows a new document. A page can still call that off, so the wait has an end. */
  async nextDocument(): Promise<void> {
    await once(this.events, "document", { signal: AbortSignal.timeout(COMMIT_MS) }).catch(() => {})
  }

  /** Resolves once the page has loaded, and run what was due. */
  async caughtUp(): Promise<void> {
    const { page, devTools } = this.current
    // Playwright's own evaluate would first load its helpers into each new page.
    const wait = { expression: "new Promise((resolve) => setTimeout(resolve))", awaitPromise: true }
    const ran = async () => (await devTools)?.send("Runtime.evaluate", wait)
    // Either fails if the page is replaced meanwhile.
    await page
      .waitForLoadState("domcontentloaded")
      .then(ran)
      .catch(() => {})
  }

  async read(): Promise<{ lines: string[]; hasCaptcha: boolean }> {
    const { page, text } = this
    const widgets = page.locator(CAPTCHA_WIDGETS).count()
    const [lines, title, count] = await Promise.all([text.read(page), page.title(), widgets])
    return {
      lines: [`${title} (${page.url()})`.trim(), ...lines],
      hasCaptcha: text.hasCaptcha || count > 0,
    }
  }

  /** Not Playwright's own screenshot, which waits for a navigation that is being held. */
  async picture(): Promise<string | undefined> {
    const devTools = await this.open.at(-1)?.devTools
    for (const quality of [60, 20]) {
      const taking = devTools?.send("Page.captureScreenshot", { format: "jpeg", quality })
      const taken = await Promise.race([taking, sleep(PICTURE_MS)]).catch(() => undefined)
      const picture = taken && `data:image/jpeg;base64,${taken.data}`
      if (!picture || picture.length <= PICTURE_CHARS) return picture || undefined
    }
  }

  private get current() {
    const tab = this.open.findLast(({ page }) => /^https?:/.test(page.url())) ?? this.open.at(-1)
    if (!tab) throw new Error("The page has closed itself. Open one.")
    return tab
  }

  private add(page: Page): void {
    const tab = { page, devTools: this.browser.newCDPSession(page).catch(() => undefined) }
    this.open.push(tab)
    this.events.emit("document")
    if (this.open.length > MOST_TABS) this.open[0]!.page.close().catch(() => {})
    page.setDefaultTimeout(0)
    page.on("framenavigated", (frame) => frame.parentFrame() || this.events.emit("document"))
    page.on("crash", this.onCrash)
    page.on(
      "domcontentloaded",
      () => this.open.includes(tab) && page === this.page && this.text.forget(),
    )
    page.on("close", () => {
      this.open.splice(this.open.indexOf(tab), 1)
      this.text.forget()
    })
    page.on("websocket", () => this.notes.add("The page's WebSocket was refused"))
    // Whatever a yes makes it send is held like the rest.
    page.on("dialog", (dialog) => {
      if (dialog.message()) this.notes.add(`The page said: ${dialog.message()}`)
      ;(dialog.type() === "prompt" ? dialog.dismiss() : dialog.accept()).catch(() => {})
    })
  }
}
