/** What share of a file must still be there after an edit. A little under half, as it is sampled. */
export const ENOUGH = 0.48

/** At most `most` of the items, evenly spread. */
export function spread<Item>(items: Item[], most: number): Item[] {
  if (items.length <= most) return items
  return Array.from(
    { length: most },
    (_, n) => items[Math.floor(((n + 0.5) * items.length) / most)]!,
  )
}

export const sum = (numbers: number[]) => numbers.reduce((total, one) => total + one, 0)
