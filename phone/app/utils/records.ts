export type ById<Item> = Record<string, Item>

export function indexById<Item extends { id: string }>(items: Item[]): ById<Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]))
}

export function keepWhere<Item>(
  items: ById<Item>,
  keep: (item: Item, id: string) => boolean,
): ById<Item> {
  return Object.fromEntries(Object.entries(items).filter(([id, item]) => keep(item, id)))
}

export function without<Item>(items: ById<Item>, id: string): ById<Item> {
  const { [id]: _dropped, ...rest } = items
  return rest
}

// One collator: on Android, each `localeCompare` makes its own.
const names = new Intl.Collator(undefined, { numeric: true })

export const byName = (a: { name: string }, b: { name: string }) => names.compare(a.name, b.name)
