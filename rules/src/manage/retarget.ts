import type { RuleDraft, Scene } from "@reins/protocol"
import { escapePattern } from "../patterns/glob"
import { quoteInPattern } from "../patterns/shell-pattern"
import { liesIn, shortenHome, tidyScene } from "../places/paths"
import type { RuleLike } from "../types"
import { scriptsNamedBy } from "./drafts"

const escapeRegExp = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")

/** The ways in which a rule may spell a folder. */
const spellingsOf = ({ folder, home }: Scene) => [...new Set([folder, shortenHome(folder, home)])]

/** The rule for another agent, with what names the first one's folder pointed at the second's. */
export function retargetRule(rule: RuleLike, fromScene: Scene, toScene: Scene): RuleDraft {
  const from = tidyScene(fromScene)
  const to = tidyScene(toScene)
  const { actionType, effect, methods, trial, unconfined } = rule
  const target = shortenHome(to.folder, to.home)
  const moved = (text: string, spell: (folder: string) => string) => {
    const old = spellingsOf(from)
      .map(spell)
      .find((folder) => folder !== "/" && liesIn(text, folder))
    return old === undefined ? text : spell(target) + text.slice(old.length)
  }
  const isFileRule = actionType === "file_write" || actionType === "file_delete"
  let { pattern } = rule
  if (isFileRule) pattern = moved(pattern.trim(), escapePattern)
  else if (actionType === "shell_command" && from.folder !== "/")
    pattern = movedWords(pattern, from, to)
  const within = rule.within?.map((folder) => moved(folder.trim(), (text) => text))
  // A pin says what one file holds, so it goes only to a rule that names that same file.
  const named = scriptsNamedBy({ actionType, effect, pattern }, to)
  const pins = Object.entries(rule.scriptPins ?? {}).filter(([path]) => named.includes(path))
  const scriptPins = pins.length > 0 ? Object.fromEntries(pins) : undefined
  const fields = Object.entries({ effect, within, methods, trial, unconfined, scriptPins })
  return {
    actionType,
    pattern,
    ...Object.fromEntries(fields.filter(([, value]) => value !== undefined)),
  }
}

function movedWords(pattern: string, from: Scene, to: Scene): string {
  const old = spellingsOf(from).map((folder) => escapeRegExp(escapePattern(folder)))
  const start = new RegExp(`(?<=^|[\\s=<>])(['"]?)(?:${old.join("|")})(?=[/\\s'"]|$)`, "g")
  const needsQuotes = quoteInPattern(to.folder) !== to.folder
  const bare = needsQuotes ? quoteInPattern(to.folder) : shortenHome(to.folder, to.home)
  return pattern.replace(
    start,
    (_found, quote: string) => quote + escapePattern(quote ? to.folder : bare),
  )
}
