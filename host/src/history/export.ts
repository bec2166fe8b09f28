import { pipeline } from "node:stream/promises"
import { LIMITS, type ApprovalRequest, type TranscriptStep } from "@reins/protocol"
import { stringify } from "csv-stringify"
import { callRelay, type RelayAddress } from "../link/call-relay"

export type HistoryFormat = "jsonl" | "csv"
type HistoryList = "steps" | "requests"

const COLUMNS = {
  steps: ["seq", "at", "runId", "kind", "outcome", "text"] satisfies (keyof TranscriptStep)[],
  requests: [
    "createdAt",
    "actionType",
    "target",
    "summary",
    "status",
    "decidedBy",
    "ruleId",
    "decidedAt",
    "note",
  ] satisfies (keyof ApprovalRequest)[],
}

export async function* pagesOfHistory(relay: RelayAddress, id: string, list: HistoryList) {
  let cursor: string | null = null
  do {
    const input = { limit: LIMITS.pageItems, order: "asc" as const, ...(cursor && { cursor }) }
    const page: { items: object[]; next: string | null } = await callRelay(
      relay,
      `GET /host/agents/:id/${list}`,
      { id, input },
    )
    yield page.items
    cursor = page.next
  } while (cursor)
}

export function writeHistory(
  pages: AsyncIterable<object[]>,
  list: HistoryList,
  format: HistoryFormat,
  output: NodeJS.WritableStream,
): Promise<void> {
  if (format === "jsonl") return pipeline(jsonLines(pages), output)
  // The mark tells spreadsheets it is UTF-8; escaping keeps an agent's "=…" from being a formula.
  const csv = stringify({
    columns: COLUMNS[list],
    header: true,
    bom: true,
    escape_formulas: true,
    quoted_string: true,
  })
  return pipeline(records(pages), csv, output)
}

async function* jsonLines(pages: AsyncIterable<object[]>) {
  for await (const page of pages) yield page.map((item) => `${JSON.stringify(item)}\n`).join("")
}

async function* records(pages: AsyncIterable<object[]>) {
  for await (const page of pages) yield* page
}
