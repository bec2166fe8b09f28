export type FileKind = "picture" | "markdown" | "table" | "text" | "other"

/** HTML and SVG are left out, so they are shown as the text that they are and never run. */
const ENDINGS: [FileKind, RegExp][] = [
  ["picture", /\.(jpe?g|png|gif|webp|hei[cf]|tiff?|bmp|avif)$/i],
  ["markdown", /\.(md|markdown)$/i],
  ["table", /\.[ct]sv$/i],
  ["other", /\.(pdf|zip|gz|7z|rar|dmg|iso|exe|docx?|xlsx?|pptx?|od[tsp]|mp[34]|m4[av]|mov|wav)$/i],
]

/** A file of an unknown kind is tried as text. */
export const fileKindOf = (path: string): FileKind =>
  ENDINGS.find(([, ending]) => ending.test(path))?.[0] ?? "text"
