import type { Scene } from "@reins/protocol"
import { showMarks } from "../patterns/marks"
import { quoteInPattern } from "../patterns/shell-pattern"
import { shortenHome } from "../places/paths"
import type { Arg } from "./arg"

export function showCommand(words: readonly Pick<Arg, "text">[], { home }: Scene): string {
  const show = ({ text }: Pick<Arg, "text">) => {
    if (/^[\w./=:-]+$/.test(text) && text[0] !== "/") return text
    const shown = showMarks(text === home ? text : shortenHome(text, home))
    return /^[^\s'"$`;&|<>()]+$/.test(shown) ? shown : quoteInPattern(shown)
  }
  let shown = ""
  for (const word of words) shown += shown === "" ? show(word) : ` ${show(word)}`
  return shown
}
