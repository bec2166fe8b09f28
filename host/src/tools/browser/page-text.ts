import type { Page } from "playwright-core"

/** A node of Playwright's accessibility tree. */
interface PageNode {
  role: string
  name?: string
  text?: string
  ref?: string
  cursor?: string
  placeholder?: string
  checked?: boolean | "mixed"
  selected?: boolean
  disabled?: boolean
  children?: (PageNode | string)[]
}

export interface Control {
  number: number
  ref: string
  role: string
  words: string
}

const CONTROLS =
  /^(button|link|textbox|searchbox|spinbutton|slider|checkbox|radio|switch|combobox|listbox|option|tab|menuitem\w*|treeitem)$/
const FIELDS = /^(textbox|searchbox|spinbutton|slider|combobox|listbox)$/
const INLINE = /^(text|strong|emphasis|code|time|superscript|subscript|mark|insertion|img)$/
const CELLS = /^(cell|gridcell|columnheader|rowheader)$/
const MOST_OPTIONS = 60
/** A frame that has not answered by then is left out. */
const SNAPSHOT_MS = 20_000

const CAPTCHA = /captcha|not a robot|(verify|confirm|prove)(ing)? (that )?you('re| are) (a )?human/i
const CAPTCHA_ROLES = /^(checkbox|textbox|img|heading|iframe)$/
const ONE_TIME_CODE = /one.?time|\botp\b|2fa|(verification|authentication|sms|\d.digit) code/i

const textOf = (node: PageNode | string): string =>
  typeof node === "string"
    ? node
    : (node.name ?? node.text ?? (node.children ?? []).map(textOf).join(" "))

const hasControl = (node: PageNode | string): boolean =>
  typeof node !== "string" && (CONTROLS.test(node.role) || !!node.children?.some(hasControl))

/** Playwright would wait for a frame that has no document, such as a refused or a lazy one. */
async function snapshotOf(page: Page): Promise<PageNode[]> {
  const empty = page.frames().filter((frame) => frame.url() === "")
  const elements = await Promise.all(empty.map((frame) => frame.frameElement().catch(() => null)))
  const show = (element: { style: { visibility: string } }, visibility: string) =>
    void (element.style.visibility = visibility)
  const setAll = (visibility: string) =>
    Promise.allSettled(elements.map((element) => element?.evaluate(show, visibility)))
  await setAll("hidden")
  const nodes = (await page.ariaSnapshotJSON({ mode: "ai", timeout: SNAPSHOT_MS })) as PageNode[]
  await setAll("")
  return nodes
}

/** Reads pages as text. A number is never given twice, so an old one cannot press something new. */
export class PageText {
  controls: Control[] = []
  hasCaptcha = false
  private lastNumber = 0
  private numbers = new Map<string, number>()

  get wantsCode(): boolean {
    return this.controls.some(({ role, words }) => FIELDS.test(role) && ONE_TIME_CODE.test(words))
  }

  /** Another document has taken the page's place. */
  forget(): void {
    this.numbers = new Map()
    this.controls = []
  }

  async read(page: Page): Promise<string[]> {
    const nodes = await snapshotOf(page)
    this.controls = []
    this.hasCaptcha = false
    const lines = this.all(nodes).split("\n")
    return lines.map((line) => line.replace(/ +/g, " ").trim()).filter(Boolean)
  }

  /** By its number, or by its words where only one control has them. */
  find(given: number | string): Control {
    const wanted = String(given).trim().toLowerCase()
    const number = Number(wanted.replace(/^\[|\]$/g, ""))
    const numbered = this.controls.find((control) => control.number === number)
    const named = this.controls.filter(({ words }) => words.toLowerCase() === wanted)
    const found = numbered ?? (named.length === 1 ? named[0] : undefined)
    if (!found) throw new Error(`The page has no control ${given}. Read it, and give a number.`)
    return found
  }

  private all(nodes: (PageNode | string)[] = []): string {
    return nodes.map((node) => (typeof node === "string" ? node : this.one(node))).join(" ")
  }

  private one(node: PageNode): string {
    const { role, name, text, ref, cursor, children } = node
    if (CAPTCHA_ROLES.test(role) && CAPTCHA.test(name ?? "")) this.hasCaptcha = true
    const isClickable = cursor === "pointer" && !children?.some(hasControl)
    if (ref && (CONTROLS.test(role) || isClickable)) return this.control(node, ref)
    const content = children ? this.all(children) : (text ?? name ?? "")
    if (role === "img") return name ? `(picture: ${name})` : ""
    if (CELLS.test(role)) return `${content.replaceAll("\n", " ")} |`
    if (INLINE.test(role)) return content
    return `\n${role === "heading" ? "# " : ""}${content}\n`
  }

  private control(node: PageNode, ref: string): string {
    const { name, text, placeholder, checked, disabled, children = [] } = node
    const role = CONTROLS.test(node.role) ? node.role : "button"
    const isField = FIELDS.test(role)
    const words = isField ? (name ?? placeholder ?? "") : textOf(node)
    const number = this.numbers.get(ref) ?? ++this.lastNumber
    this.numbers.set(ref, number)
    this.controls.push({ number, ref, role, words })
    const isPlainOption = (child: PageNode | string): child is PageNode =>
      typeof child !== "string" && child.role === "option" && !child.ref
    const options = children.filter(isPlainOption)
    const value = isField ? (options.find(({ selected }) => selected)?.name ?? text) : undefined
    const listed = options.slice(0, MOST_OPTIONS).map(textOf).join(" / ")
    const parts = [
      `[${number}] ${role} "${words}"`,
      value && `= "${value}"`,
      listed && `(${listed}${options.length > MOST_OPTIONS ? " / …" : ""})`,
      checked && "(checked)",
      disabled && "(disabled)",
      this.all(children.filter((child) => !isPlainOption(child) && hasControl(child))),
    ]
    const line = parts.filter(Boolean).join(" ")
    return role === "link" ? line : `${line}\n`
  }
}
