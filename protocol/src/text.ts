/** At most `limit` UTF-16 units, never ending in half a character. */
export function cutText(text: string, limit: number): string {
  if (text.length <= limit) return text
  const splitsPair = text.codePointAt(limit - 1)! > 0xffff
  return text.slice(0, splitsPair ? limit - 1 : limit)
}

/** As `cutText`, ending in an ellipsis where something was cut. */
export function shortenText(text: string, limit: number): string {
  return text.length > limit ? `${cutText(text, limit - 1)}…` : text
}
