const MOST_WORDS = 1024
const MOST_CHARS = 4096
const RANGE = /^(?:(-?\d{1,9})\.\.(-?\d{1,9})|([A-Za-z])\.\.([A-Za-z]))(?:\.\.-?(\d{1,9}))?$/

function rangeOf(body: string): string[] | null {
  const [found, fromNumber, toNumber, fromLetter = "", toLetter = "", by] = RANGE.exec(body) ?? []
  if (!found) return null
  const from = fromNumber ? Number(fromNumber) : fromLetter.charCodeAt(0)
  const to = toNumber ? Number(toNumber) : toLetter.charCodeAt(0)
  const ends = [fromNumber ?? "", toNumber ?? ""]
  const width = ends.some((end) => /^0\d/.test(end))
    ? Math.max(...ends.map((end) => end.length))
    : 0
  const step = (Number(by) || 1) * (to < from ? -1 : 1)
  return Array.from({ length: Math.min(Math.floor((to - from) / step), MOST_WORDS) + 1 }, (_, n) =>
    fromNumber
      ? String(from + n * step).padStart(width, "0")
      : `\\${String.fromCharCode(from + n * step)}`,
  )
}

/** Splits at the leftmost braces that expand; null when none do, and empty when it is unclear. */
function splitOnce(word: string): string[] | null {
  const open: { start: number; commas: number[] }[] = []
  let best: { start: number; end: number; items: string[] } | undefined
  for (let at = 0; at < word.length; at++) {
    const char = word[at]
    if (char === "\\") at++
    else if (char === "{") open.push({ start: at, commas: [] })
    else if (char === ",") open.at(-1)?.commas.push(at)
    else if (char === "}") {
      const group = open.pop()
      // Bash pairs a stray brace with an earlier one that was already closed, as in `{a},}`.
      if (!group && /^[^{]*\{.*,/s.test(word.slice(0, at))) return []
      if (!group || (best && best.start < group.start)) continue
      const { start, commas } = group
      const items =
        commas.length > 0
          ? [start, ...commas].map((from, n) => word.slice(from + 1, commas[n] ?? at))
          : rangeOf(word.slice(start + 1, at))
      if (items) best = { start, end: at + 1, items }
    }
  }
  return best?.items.map((item) => word.slice(0, best.start) + item + word.slice(best.end)) ?? null
}

/** Brace expansion of a word whose quoted characters are escaped; null when it cannot be told. */
export function expandBraces(word: string, spend: (steps: number) => void): string[] | null {
  if (!word.includes("{")) return [word]
  if (word.length > MOST_CHARS) return null
  const done: string[] = []
  const pending = [word]
  for (let next = pending.pop(); next !== undefined; next = pending.pop()) {
    spend(1 + (next.length >> 6))
    const split = splitOnce(next)
    if (split?.length === 0) return null
    if (split) pending.push(...split.reverse())
    else done.push(next)
    if (done.length + pending.length > MOST_WORDS) return null
  }
  return done
}
