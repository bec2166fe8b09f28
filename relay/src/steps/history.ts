import { basename } from "node:path"
import { setImmediate as nextTurn } from "node:timers/promises"
import {
  searchPattern,
  stepQuerySchema,
  type FoundStep,
  type Page,
  type TranscriptStep,
} from "@reins/protocol"
import type { Compilable } from "kysely"
import type { RouteCall } from "../core/handlers"
import { beyond, bytesOf, inSpan, PAGE_BYTES, readPage, spanOf, type Span } from "../storage/paging"
import type { Builder, Sql } from "../storage/query"

/** A search reads this many steps, then lets other work have a turn. */
const SEARCH_WINDOW = 2000

/** By call: a file that it changed, whose name holds the words of a search. */
export type NamedFiles = Map<string, string>

interface Source {
  named: NamedFiles
  sql: Sql
  agentKey: number
  kind: TranscriptStep["kind"] | undefined
}

function stepsIn(db: Builder, { agentKey, kind }: Source, span: Span) {
  const steps = db.selectFrom("steps").where("agentKey", "=", agentKey)
  if (!kind) return steps.where(inSpan("seq", span)).orderBy("seq", span.order)
  // Compared as pairs, or SQLite passes over its index of kinds and reads every step.
  return steps
    .where((is) => is(is.refTuple("kind", "seq"), ">", is.tuple(kind, span.above)))
    .where((is) => is(is.refTuple("kind", "seq"), "<", is.tuple(kind, span.below)))
    .orderBy("kind", span.order)
    .orderBy("seq", span.order)
}

/** With `likes`, only the steps whose stored form matches one of them. */
async function readSteps(
  source: Source,
  wanted: Span,
  likes?: string[],
): Promise<Page<TranscriptStep>> {
  const read = <Row>(span: Span, pick: (steps: ReturnType<typeof stepsIn>) => Compilable<Row>) =>
    source.sql.once((db, dialect) => {
      const steps = stepsIn(db, source, span).limit(span.limit)
      if (!likes) return pick(steps)
      const operator = dialect === "sqlite" ? "like" : "ilike"
      return pick(steps.where((is) => is.or(likes.map((like) => is("body", operator, like)))))
    })
  const { rows, next } = await readPage(
    wanted,
    (span) => read(span, (steps) => steps.select(["seq as place", bytesOf("body").as("size")])),
    (span) => read(span, (steps) => steps.select("body")),
  )
  return { items: rows.map(({ body }) => JSON.parse(body) as TranscriptStep), next }
}

/** A step lists only the first of its changes. The computer has named the rest. */
function fileIn({ changes, callId }: TranscriptStep, pattern: RegExp, named: NamedFiles) {
  if (!changes || !callId) return undefined
  const isMatch = (path: string) => pattern.test(basename(path).normalize())
  const paths = changes.items.flatMap(({ path, from }) => [path, from])
  return paths.find((path) => path && isMatch(path)) ?? named.get(callId)
}

/** The database narrows by the search's ASCII letters and digits, and the rest is judged here. */
async function search(source: Source, start: Span, texts: string[]): Promise<Page<FoundStep>> {
  const patterns = texts.map(searchPattern)
  const likes = texts.map((text) => `%${text.normalize().replace(/[^a-z\d]+/gi, "%")}%`)
  for (const callId of source.named.keys()) likes.push(`%"${callId}"%`)
  const items: FoundStep[] = []
  let bytes = 0
  for (let span = start; ; await nextTurn()) {
    const [edge] = await source.sql.once((db) =>
      stepsIn(db, source, span).select("seq").limit(1).offset(SEARCH_WINDOW),
    )
    const ascending = span.order === "asc"
    const bound = edge && { [ascending ? "below" : "above"]: edge.seq }
    const page = await readSteps(source, { ...span, ...bound, limit: SEARCH_WINDOW }, likes)
    for (const step of page.items) {
      const file = fileIn(step, patterns[0]!, source.named)
      if (!file && !patterns.some((pattern) => pattern.test(step.text.normalize()))) continue
      if (items.length === span.limit || bytes > PAGE_BYTES)
        return { items, next: String(items.at(-1)?.seq) }
      items.push({ ...step, file })
      bytes += step.text.length
    }
    if (page.next) span = beyond(span, Number(page.next))
    else if (edge) span = beyond(span, edge.seq + (ascending ? -1 : 1))
    else return { items, next: null }
  }
}

export async function getSteps(
  { sql, readAgent, input }: RouteCall,
  named: NamedFiles = new Map(),
): Promise<Page<FoundStep>> {
  const { key } = await readAgent()
  const filter = input(stepQuerySchema)
  const [source, span] = [{ sql, agentKey: key, kind: filter.kind, named }, spanOf(filter, "asc")]
  if (!filter.search) return readSteps(source, span)
  return search(source, span, filter.or ? [filter.search, filter.or] : [filter.search])
}
