import type { Locator } from "playwright-core"
import type { RunContext } from "../../driver/driver"
import { oneLine } from "../../text/plain"
import { fileToSend } from "../file-to-send"
import type { Control } from "./page-text"
import type { Session } from "./session"

/** How long a control may stay hidden, covered or disabled. */
const READY = { timeout: 5000 }
const WORDS_CHARS = 200

interface FormControl {
  innerText: string
  value?: string
  form?: { elements: Iterable<FormControl> } | null
  type?: string
  ownerDocument: { location: { href: string } }
}

export interface Act {
  /** For the transcript. */
  title: string
  perform(): Promise<unknown>
}

const locate = ({ tabs }: Session, { ref }: Control): Locator =>
  tabs.page.locator(`aria-ref=${ref}`)

/** Playwright's message goes on with a log of its tries. */
const explain = (control: Control) => (error: Error) => {
  const cause = /Timeout/.test(error.message)
    ? "it is hidden, covered, disabled or gone"
    : error.message.split("\n")[0]!.replace(/^\w+\.\w+: (Error: )*/, "")
  throw new Error(`Could not use [${control.number}] "${control.words}": ${cause}`)
}

export function click(session: Session, control: Control): Act {
  const target = locate(session, control)
  async function perform() {
    // As it reads now: a Next button may have become Pay since the page was read.
    const [text, value] = await Promise.all([
      // A drawing has no inner text.
      target.innerText(READY).catch(() => target.textContent(READY)),
      target.getAttribute("value", READY),
    ])
    const words = text?.trim() || (control.role === "button" && value) || control.words
    session.traffic.pressed(oneLine(words, WORDS_CHARS))
    await target.click({ ...READY, noWaitAfter: true })
  }
  return { title: `Press "${control.words}"`, perform: () => perform().catch(explain(control)) }
}

export function type(session: Session, control: Control, text: string, submit = false): Act {
  const field = locate(session, control)
  async function perform() {
    // The field's own frame, which may be another site's.
    const placeOf = (element: FormControl) => element.ownerDocument.location.href
    const site = new URL(await field.evaluate(placeOf, undefined, READY))
    await field.fill(session.standIns.toType(text, site), READY)
    if (!submit) return
    // Enter presses the form's first button.
    const buttonOf = ({ form }: FormControl) => {
      const button = [...(form?.elements ?? [])].find(({ type }) => type === "submit")
      return button?.innerText || button?.value || ""
    }
    const words = await field.evaluate(buttonOf, undefined, READY)
    session.traffic.pressed(oneLine(words, WORDS_CHARS) || "Enter")
    await field.press("Enter", { ...READY, noWaitAfter: true })
  }
  const title = `Type "${text}" in "${control.words}"`
  return { title, perform: () => perform().catch(explain(control)) }
}

export function choose(session: Session, control: Control, option: string): Act {
  const perform = () => locate(session, control).selectOption(option, READY)
  const title = `Choose "${option}" in "${control.words}"`
  return { title, perform: () => perform().catch(explain(control)) }
}

/** The page gets the file's name and bytes, and never its path. */
export function upload(context: RunContext, session: Session, control: Control, path: string): Act {
  const { name, bytes: buffer } = fileToSend(context, path)
  async function perform() {
    const [chooser] = await Promise.all([
      session.tabs.page.waitForEvent("filechooser", READY),
      locate(session, control).click({ ...READY, noWaitAfter: true }),
    ])
    await chooser.setFiles({ name, mimeType: "", buffer }, READY)
  }
  return { title: `Attach ${name}`, perform: () => perform().catch(explain(control)) }
}
