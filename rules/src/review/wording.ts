/** "a", "a and b", "a, b and c". */
export function listOf(items: readonly string[], joiner = "and"): string {
  return items.length > 1
    ? `${items.slice(0, -1).join(", ")} ${joiner} ${items.at(-1)}`
    : items.join("")
}

/** The first few, and how many more there are. */
export function someOf(items: readonly string[], most: number): string {
  const all = [...new Set(items)]
  return listOf(all.length > most + 1 ? [...all.slice(0, most), `${all.length - most} more`] : all)
}

export const numberOf = (count: number) => String(count).replace(/\B(?=(?:\d{3})+$)/g, ",")

export const countOf = (count: number, thing: string) =>
  `${numberOf(count)} ${thing}${count === 1 ? "" : "s"}`

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1)

/** A display is written to as the recipient `display:NAME`. */
const DISPLAY = /^display:(?=.)/i

/** And another agent as `agent:NAME`. */
const AGENT = /^agent:(?=.)/i

export const isAgent = (recipient: string) => AGENT.test(recipient)
export const isDisplay = (recipient: string) => DISPLAY.test(recipient)
export const showRecipient = (recipient: string) =>
  recipient.replace(DISPLAY, "the display ").replace(AGENT, "the agent ")
