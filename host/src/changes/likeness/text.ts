// Whether a text still says most of what it said, however it has been sorted, wrapped or respelled.
import { breathe } from "../pace"
import { ENOUGH, spread, sum } from "./share"

const SAMPLED_LINES = 400
/** A word in more sampled lines than this says nothing about which line it is in. */
const COMMON = 60
/** A line is still there if this much of its weight and of its words is. Next month's row of a bank export shares less. */
const SAME_LINE = 0.7
const SAME_WORDS = 0.6
const PHRASE_WORDS = 4
const PIECE_CHARS = 200

const WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{So}]|\p{L}[\p{L}\p{M}]*|(?<![\d.])\d+\.\d+(?![\d.])|\d+/gu
const RUN_TOGETHER_DATE = /\b((?:19|20)\d\d)(0\d|1[0-2])([0-3]\d)\b/g
const LIST_NUMBER = /^\d+[.)]\s/gm
const DECIMAL_COMMA = /(?<![\d,./-])(\d+),(\d\d)(?![\d,.])/g
const TRAILING_ZEROS = /(?<![\d.])(\d+\.\d*?)0+(?![\d.])/g
const MONTHS = new Map(
  "january february march april may june july august september october november december"
    .split(" ")
    .flatMap((name, n) => [name, name.slice(0, 3)].map((word) => [word, String(n + 1)] as const)),
)

/** With each number and date in one spelling. */
function wordsOf(text: string): string[] {
  const plain = text
    .toLowerCase()
    .replace(RUN_TOGETHER_DATE, "$1 $2 $3")
    .replace(LIST_NUMBER, "")
    .replace(DECIMAL_COMMA, "$1.$2")
    .replace(TRAILING_ZEROS, "$1")
  return (plain.match(WORD) ?? []).map(
    (word) => MONTHS.get(word) ?? word.replace(/^(19|20)(?=\d\d$)/, "").replace(/^0+(?=.)/, ""),
  )
}

const linesOf = (text: string) => text.split(/\s*[\r\n]\s*/).filter(Boolean)

export async function keepsMostText(old: string, now: string, signal?: AbortSignal) {
  const sampled = [...new Set(spread(linesOf(old.trim()), SAMPLED_LINES))]
  const lines = linesOf(now.trim())
  return (await keepsLines(sampled, lines, signal)) || (await keepsPhrases(old, lines, signal))
}

async function keepsLines(sampled: string[], lines: string[], signal?: AbortSignal) {
  let missing = sum(sampled.map(({ length }) => length)) * ENOUGH
  const unmatched = new Set(sampled)
  const changed: string[] = []
  for (const line of lines) {
    if (unmatched.delete(line)) missing -= line.length
    else changed.push(line)
  }
  if (missing <= 0) return true

  const index = new LineIndex(sampled)
  const credited: number[] = sampled.map((line) => (unmatched.has(line) ? 0 : 1))
  for (const line of changed) {
    await breathe(signal)
    // Each line stands in for one old line at most.
    let best = { at: 0, gain: 0, share: 0 }
    for (const [at, share] of index.sharesIn(line)) {
      const gain = (share - credited[at]!) * sampled[at]!.length
      if (gain > 0 && share > best.share) best = { at, gain, share }
    }
    if (best.gain === 0) continue
    credited[best.at] = best.share
    if ((missing -= best.gain) <= 0) return true
  }
  return false
}

interface Tally {
  weight: number
  words: number
}

/** Finds the old lines that a new one continues. Rare and long words count most. */
class LineIndex {
  private readonly holders = new Map<string, number[]>()
  private readonly totals: Tally[]

  constructor(private readonly lines: string[]) {
    const words = lines.map((line) => [...new Set(wordsOf(line))])
    words.forEach((ofLine, at) => {
      for (const word of ofLine) if (!this.holders.get(word)?.push(at)) this.holders.set(word, [at])
    })
    this.totals = words.map((ofLine) => {
      const weights = ofLine.map((word) => this.weightOf(word)).filter(Boolean)
      return { weight: sum(weights), words: weights.length }
    })
  }

  *sharesIn(line: string): Generator<[at: number, share: number]> {
    const shared = new Map<number, Tally>()
    let whole = 0
    for (const word of new Set(wordsOf(line))) {
      const weight = this.weightOf(word)
      whole += weight
      if (weight === 0) continue
      for (const at of this.holders.get(word) ?? []) {
        const tally = shared.get(at) ?? { weight: 0, words: 0 }
        shared.set(at, { weight: tally.weight + weight, words: tally.words + 1 })
      }
    }
    for (const [at, { weight, words }] of shared) {
      const share = weight / this.totals[at]!.weight
      const wasOnlyCut = weight >= whole * 0.99
      if (share >= SAME_LINE && words >= this.totals[at]!.words * SAME_WORDS) yield [at, 1]
      else if (wasOnlyCut) yield [at, share]
    }
  }

  private weightOf(word: string): number {
    const inLines = this.holders.get(word)?.length ?? 1
    if (inLines > COMMON) return 0
    return (Math.log(this.lines.length / inLines) + 0.05) * Math.min(word.length, 8)
  }
}

/** For a text whose line ends have moved. */
async function keepsPhrases(old: string, lines: string[], signal?: AbortSignal) {
  const starts = Array.from({ length: Math.ceil(old.length / PIECE_CHARS) }, (_, n) => n)
  const pieces =
    starts.length <= SAMPLED_LINES
      ? [wordsOf(old)]
      : spread(starts, SAMPLED_LINES).map((n) =>
          wordsOf(old.slice(n * PIECE_CHARS, (n + 1) * PIECE_CHARS)).slice(1, -1),
        )
  const phrases = new Set(pieces.flatMap((words) => [...phrasesOf(words)]))
  let missing = phrases.size * ENOUGH
  let words: string[] = []
  for (const line of lines) {
    await breathe(signal)
    words = words.slice(1 - PHRASE_WORDS).concat(wordsOf(line))
    for (const phrase of phrasesOf(words)) if (phrases.delete(phrase) && --missing <= 0) return true
  }
  return false
}

function* phrasesOf(words: string[]): Generator<string> {
  for (let end = PHRASE_WORDS; end <= words.length; end++) {
    yield words.slice(end - PHRASE_WORDS, end).join(" ")
  }
}
