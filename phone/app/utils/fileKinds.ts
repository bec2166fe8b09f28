export type FileKind = "picture" | "pdf" | "workbook" | "markdown" | "table" | "text" | "other"

/** HTML and SVG are left out, so they are shown as the text that they are and never run. */
const ENDINGS: [FileKind, RegExp][] = [
  ["picture", /\.(jpe?g|png|gif|webp|hei[cf]|tiff?|bmp|avif)$/i],
  ["pdf", /\.pdf$/i],
  ["workbook", /\.(xls[xm]?|ods)$/i],
  ["markdown", /\.(md|markdown)$/i],
  ["table", /\.[ct]sv$/i],
  ["other", /\.(zip|gz|7z|rar|dmg|iso|exe|doc|pptx?|odp|mp[34]|m4[av]|mov|wav)$/i],
]

export const isDocument = (path: string) => /\.(pdf|xls[xm]?|od[st]|docx)$/i.test(path)

/** A letter is shown as its text, and a file of an unknown kind is tried as text. */
export const fileKindOf = (path: string): FileKind =>
  ENDINGS.find(([, ending]) => ending.test(path))?.[0] ?? "text"
