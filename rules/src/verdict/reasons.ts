export const EACH_TIME = "Must be approved each time"
export const STATE_FOLDER_REASON = "No rule covers Reins' own state"

const MOST_CHARS = 80

/** Keeps a long command or pattern from swamping a sentence. */
export function brief(text: string): string {
  if (text.length <= MOST_CHARS && !text.includes("\n")) return text
  return `${text.slice(0, MOST_CHARS).split("\n", 1)[0]}…`
}
