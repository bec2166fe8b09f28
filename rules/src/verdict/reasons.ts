export const EACH_TIME = "Must be approved each time"
export const STATE_FOLDER_REASON = "No rule covers Reins' own state"

const MOST_CHARS = 80

/** Keeps a long command or pattern from swamping a sentence. */
export function brief(text: string): string {
  const line = text.split("\n", 1)[0] ?? ""
  return line === text && line.length <= MOST_CHARS ? text : `${line.slice(0, MOST_CHARS)}…`
}
