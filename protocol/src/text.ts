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

/** As in "$84.20". Without a currency, only the figure. */
export function moneyText({ amount, currency }: { amount: number; currency?: string }): string {
  const style = currency ? ({ style: "currency", currency } as const) : { minimumFractionDigits: 2 }
  const money = new Intl.NumberFormat("en-US", style)
  return amount > 0 && amount < 0.005 ? `under ${money.format(0.01)}` : money.format(amount)
}
