import { shortenText } from "@reins/protocol/text"
import { showMarks } from "../patterns/marks"

export const EACH_TIME = "Must be approved each time"
export const NO_RULE = "No rule covers"
export const STATE_FOLDER_REASON = "No rule covers Reins' own state"

export const REWRITE_REASON = "Rewriting a file is asked, unless a rule names that one file"
export const MAY_DELETE = "A word that is not known yet could make it a delete"
export const UNKNOWN_CODE = "The code it runs is not known until it runs"

const MOST_CHARS = 80

/** Keeps a long command or pattern from swamping a sentence. */
export function brief(text: string): string {
  if (text.length <= MOST_CHARS && !text.includes("\n")) return text
  const [line = ""] = text.split("\n", 1)
  return shortenText(line === text ? line : `${line}…`, MOST_CHARS)
}

export const guardedReason = (place: string) =>
  `${brief(showMarks(place))} is a guarded place, so a rule must name it`
