import { chmodSync, opendirSync } from "node:fs"
import { entryAt, OWNER_ALL, type Entry } from "./entry"
import { childOf, fromDisk, namesIn, onDisk } from "./names"

/** One folder of an overlay whose command has ended. */
export interface Layer {
  /** The real folder. */
  folder: string
  /** What the command wrote. In it, a device marks a removed name. */
  upper: string
  /** The two as the command saw them. */
  merged: string
  /** A mirror has no such marks and no merged view: it lists the removed names, by real folder. */
  removed?: ReadonlyMap<string, string[]>
}

export const layerInside = ({ folder, upper, merged, removed }: Layer, name: string): Layer => ({
  removed,
  folder: childOf(folder, name),
  upper: childOf(upper, name),
  merged: childOf(merged, name),
})

/** A command may have locked its own folder, and Reins has to read and empty it. */
export function unlock({ merged }: Layer, { mode }: Entry): void {
  if ((mode & OWNER_ALL) !== OWNER_ALL) chmodSync(onDisk(merged), mode | OWNER_ALL)
}

/**
 * The real names that went when the command removed this folder and made it anew. The mark for that
 * is an attribute which Node cannot read, so the merged view is asked: it shows all of them or none.
 */
export async function namesSweptAway(layer: Layer, upperNames: string[]): Promise<string[]> {
  if (layer.removed) return layer.removed.get(layer.folder) ?? []
  const written = new Set(upperNames)
  const isGone = (name: string) => !entryAt(childOf(layer.merged, name))
  const listing = opendirSync(onDisk(layer.folder), { encoding: "latin1" })
  try {
    let first
    while ((first = listing.readSync()) && written.has(fromDisk(first.name)));
    if (!first || !isGone(fromDisk(first.name))) return []
  } finally {
    listing.closeSync()
  }
  return (await namesIn(layer.folder)).filter((name) => !written.has(name) && isGone(name))
}
