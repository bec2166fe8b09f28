import { SaxesParser } from "saxes"

const PARAGRAPHS = new Set(["w:p", "text:p", "text:h"])
const CELLS = new Set(["w:tc", "table:table-cell"])
const ROWS = new Set(["w:tr", "table:table-row"])
/** Settings, words struck out under review, and second copies for older programs. */
const UNSAID = new Set(["w:pPr", "w:del", "w:moveFrom", "mc:Fallback", "text:tracked-changes"])
const MARKS: Record<string, string> = {
  "w:tab": "\t",
  "w:br": "\n",
  "w:cr": "\n",
  "w:noBreakHyphen": "-",
  "text:tab": "\t",
  "text:line-break": "\n",
  "text:s": " ",
}

/** One XML part of a Word or OpenDocument file: a line for each paragraph, or row of a table. */
export function letterText(xml: string): string {
  const open: string[] = []
  const isSaid = () => !open.some((name) => UNSAID.has(name))
  /** The text so far, and that of each table cell that is open in it. */
  const levels = [""]
  const add = (text: string) => isSaid() && (levels[levels.length - 1] += text)
  const parser = new SaxesParser()
  parser.on("opentag", ({ name, attributes }) => {
    open.push(name)
    if (CELLS.has(name)) levels.push("")
    add(MARKS[name]?.repeat(Math.min(Number(attributes["text:c"]) || 1, 100)) ?? "")
  })
  parser.on("text", (text) => {
    if (open.at(-1) === "w:t" || open.includes("text:p") || open.includes("text:h")) add(text)
  })
  let isFirstCell = true
  parser.on("closetag", ({ name }) => {
    if (CELLS.has(name)) {
      const cell = levels.pop()!.trim().replace(/\n+/g, " ")
      add(isFirstCell ? cell : ` | ${cell}`)
      isFirstCell = false
    }
    if (ROWS.has(name)) isFirstCell = true
    if (ROWS.has(name) || PARAGRAPHS.has(name)) add("\n")
    open.pop()
  })
  parser.write(xml).close()
  return levels.join("").trim()
}
