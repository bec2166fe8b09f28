/** Enough of a pattern to tell it from its neighbours, and little enough to keep a search short. */
const INDEXED_CHARS = 256
const INDEXED_ANCHORS = 6

interface Node<Item> {
  label: string
  items?: Set<Item>
  children?: Map<number, Node<Item>>
  /** Where patterns go on after a wildcard. */
  wildcard?: Node<Item>
}

/**
 * Finds the few patterns that can match a text, in a time that does not grow with the others.
 * It is a radix tree over each pattern's runs of plain text; the caller confirms each candidate.
 */
export class PatternTrie<Item> {
  private readonly root: Node<Item> = { label: "" }
  size = 0

  add(anchors: string[], item: Item): void {
    const node = this.nodeFor(anchors)
    node.items ??= new Set()
    node.items.add(item)
    this.size++
  }

  delete(anchors: string[], item: Item): void {
    if (this.nodeFor(anchors).items?.delete(item)) this.size--
  }

  /** The patterns that can match whatever the marks in the text turn out to be. */
  candidates(text: string): Item[] {
    const found: Item[] = []
    search(this.root, text, 0, found, undefined)
    return found
  }

  /**
   * Offers each pattern that can match a text with this start, until `take` returns true. Those
   * that spell out all of the start come first.
   */
  offerFrom(start: string, take: (item: Item) => boolean): void {
    offer(this.root, start, take)
  }

  /** False when no pattern can match a text that starts so. */
  mayStartWith(start: string): boolean {
    let node: Node<Item> | undefined = this.root
    for (let at = 0; node; node = node.children?.get(start.charCodeAt(at))) {
      if (!start.startsWith(node.label, at)) return node.label.startsWith(start.slice(at))
      at += node.label.length
      if (node.wildcard || node.items?.size || at === start.length) return true
    }
    return false
  }

  private nodeFor(anchors: string[]): Node<Item> {
    let node = this.root
    let room = INDEXED_CHARS
    for (const [position, anchor] of anchors.slice(0, INDEXED_ANCHORS).entries()) {
      if (room <= 0 || (position > 0 && anchor === "")) break
      if (position > 0) node = node.wildcard ??= { label: "" }
      node = descend(node, anchor.slice(0, room))
      room -= anchor.length
    }
    return node
  }
}

function descend<Item>(from: Node<Item>, text: string): Node<Item> {
  if (text === "") return from
  from.children ??= new Map()
  let child = from.children.get(text.charCodeAt(0)) ?? { label: text }
  let shared = 0
  while (shared < child.label.length && child.label[shared] === text[shared]) shared++
  if (shared < child.label.length) {
    const tail = child
    tail.label = tail.label.slice(shared)
    child = { label: text.slice(0, shared), children: new Map([[tail.label.charCodeAt(0), tail]]) }
  }
  from.children.set(text.charCodeAt(0), child)
  return descend(child, text.slice(shared))
}

function search<Item>(
  from: Node<Item>,
  text: string,
  start: number,
  found: Item[],
  seen: Set<Node<Item>> | undefined,
): void {
  let node: Node<Item> | undefined = from
  let at = start
  while (node && text.startsWith(node.label, at)) {
    at += node.label.length
    // The earliest arrival at a node finds all that a later one would.
    if (!seen?.has(node)) {
      seen?.add(node)
      if (node.items) for (const item of node.items) found.push(item)
      if (node.wildcard) {
        const visited = seen ?? new Set()
        for (let next = at; next < text.length; next++) {
          const child = node.wildcard.children?.get(text.charCodeAt(next))
          if (child) search(child, text, next, found, visited)
        }
      }
    }
    node = at < text.length ? node.children?.get(text.charCodeAt(at)) : undefined
  }
}

function offer<Item>(node: Node<Item>, start: string, take: (item: Item) => boolean): boolean {
  if (!start.startsWith(node.label) && !node.label.startsWith(start)) return false
  const rest = start.slice(node.label.length)
  const children = rest === "" ? node.children?.values() : [node.children?.get(rest.charCodeAt(0))]
  for (const child of children ?? []) if (child && offer(child, rest, take)) return true
  for (const item of node.items ?? []) if (take(item)) return true
  return node.wildcard !== undefined && offer(node.wildcard, "", take)
}
