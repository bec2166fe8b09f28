import type { RunContext } from "../../driver/driver"
import { bounded } from "../../text/bounded-text"
import { httpAction } from "../../text/http-preview"
import { webAddress } from "../../web/http-request"
import { describeLogins, filledIn } from "../../web/placeholders"
import { RETURNED, type ToolCall } from "../define-tool"
import { priceOf } from "../price"
import type { ToolResult } from "../tool"
import type { BrowserInput } from "./input"
import { Session } from "./session"
import { choose, click, type, upload, type Act } from "./steps"

const FEW_LINES = 4
const CODE_NOTE = "[Only the owner has a one-time code. Get it with ask_owner.]"
const captchaQuestion = (what: string) =>
  `${what}, which only a person may solve. Please do this step yourself, or say how I should go on.`

function required<Value>(value: Value | undefined, name: string, action: string): Value {
  if (value === undefined) throw new Error(`${action} needs \`${name}\``)
  return value
}

/** As many whole lines from `offset` on as the model has room for. */
function pageOf(lines: string[], offset: number, room: number): string {
  let [end, bytes] = [offset, 0]
  while (end < lines.length && (bytes += Buffer.byteLength(lines[end]!) + 1) <= room) end++
  end = Math.max(end, offset + 1)
  const text = bounded(lines.slice(offset, end).join("\n"), room) || "[No text]"
  return end < lines.length ? `${text}\n[There is more: read with offset ${end}]` : text
}

/** A run's use of the browser, which starts with the first page and again after it has ended. */
export class Browsing {
  private session?: Session
  private starting?: Promise<Session>
  /** The page as the model last saw it. */
  private seen: string[] = []

  constructor(
    private readonly context: RunContext,
    private readonly program: string,
    private readonly pageBytes: () => number,
  ) {}

  async run(input: BrowserInput, call: ToolCall): Promise<ToolResult> {
    if (input.action === "open") return this.open(input, call)
    const { session } = this
    if (!session || session.ended) throw new Error(session?.ended ?? "No page is open. Open one.")
    const { title, perform } = this.actOf(session, input)
    const price = priceOf(input)
    return call.free(title, async () => {
      const step = { call, summary: input.summary ?? "", price, act: perform }
      return this.report(session, await session.take(step), input)
    })
  }

  private async open(input: BrowserInput, call: ToolCall): Promise<ToolResult> {
    const given = required(input.url, "url", "open").trim()
    const url = webAddress(/^[a-z][\w+-]*:(?!\d)/i.test(given) ? given : `https://${given}`)
    const request = { method: "GET", url, headers: {} }
    await filledIn(this.context.secrets, request)
    const summary = input.summary ?? ""
    let report: ToolResult | undefined
    const result = await call.gated(httpAction(request, summary), async ({ addresses }) => {
      const session = await this.start()
      const act = () => {
        session.traffic.open(url, addresses)
        // The traffic's notes say why a page did not come.
        return session.tabs.page.goto(url.href, { waitUntil: "commit" }).catch(() => {})
      }
      report = this.report(session, await session.take({ call, summary, act }), input)
      return report
    })
    return report ?? result
  }

  private async start(): Promise<Session> {
    if (this.session && !this.session.ended) return this.session
    this.starting ??= Promise.resolve(this.session?.closing)
      .then(() => Session.start(this.context, this.program))
      .finally(() => (this.starting = undefined))
    return (this.session = await this.starting)
  }

  private actOf(session: Session, { action, control, text, submit }: BrowserInput): Act {
    const target = () => session.tabs.text.find(required(control, "control", action))
    const words = () => required(text, "text", action)
    switch (action) {
      case "click":
        return click(session, target())
      case "type":
        return type(session, target(), words(), submit)
      case "choose":
        return choose(session, target(), words())
      case "upload":
        return upload(this.context, session, target(), words())
      case "back":
        return { title: "Go back", perform: () => session.tabs.back() }
      default:
        return { title: "Read the page", perform: async () => {} }
    }
  }

  private report(
    session: Session,
    { report, lines }: Awaited<ReturnType<Session["take"]>>,
    { action, offset = 0 }: BrowserInput,
  ): ToolResult {
    const before = new Set(this.seen)
    const changed = lines.filter((line) => !before.has(line))
    const isMuchTheSame =
      /type|choose|upload/.test(action) &&
      lines.length === this.seen.length &&
      changed.length <= FEW_LINES
    this.seen = lines
    if (report.outcome === "returned" && report.text === RETURNED.text) return report
    const { text: controls, page } = session.tabs
    const isOpen = page.url().startsWith("http")
    const hasField = controls.controls.some(({ role }) => role === "textbox")
    const logins =
      isOpen && hasField && describeLogins(this.context.secrets, new URL(page.url()).origin)
    const hints = [...(logins ? [`[${logins}]`] : []), ...(controls.wantsCode ? [CODE_NOTE] : [])]
    const shown = isMuchTheSame
      ? [...changed, "[The rest of the page is as before]"].join("\n")
      : pageOf([...hints, ...lines], action === "read" ? offset : 0, this.pageBytes())
    const showsPage = isOpen && (report.outcome === "done" || session.traffic.step.hasNavigated)
    const question = report.question && captchaQuestion(report.question)
    if (question) this.context.askOwner(question)
    const text = [report.text, showsPage && shown, question && "[The owner has been asked to help]"]
    return { ...report, question, text: text.filter(Boolean).join("\n") || "No page came" }
  }
}
