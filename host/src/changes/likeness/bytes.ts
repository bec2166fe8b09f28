// Whether most of a file's bytes are still there, wherever they now lie. It reads only samples.
import type { Content } from "../content"
import { breathe } from "../pace"
import { ENOUGH, spread, sum } from "./share"

const SAMPLES = 48
const SAMPLE_BYTES = 64
/** How far from its old place a sample is looked for. */
const REACH_BYTES = 4 * 2 ** 20

/** Padding, which any file might hold. */
const isFlat = (bytes: Buffer) => new Set(bytes).size < 4

/** `ranges` are the parts of the old file that hold data. */
export async function keepsMostBytes(
  old: Content,
  now: Content,
  ranges: [start: number, end: number][],
  signal?: AbortSignal,
): Promise<boolean> {
  const length = Math.min(SAMPLE_BYTES, Math.ceil(old.size / 8))
  const all = placesIn(ranges, SAMPLES * 2).map((at) => ({ at, bytes: old.slice(at, length) }))
  const telling = all.filter(({ bytes }) => !isFlat(bytes))
  const samples = spread(telling.length > 0 ? telling : all, SAMPLES)
  const shifts = new Set([0, now.size - old.size])
  let near = { start: -1, bytes: Buffer.alloc(0) as Buffer }
  let [found, lost] = [0, 0]

  const isThere = ({ at, bytes }: (typeof samples)[number]) => {
    if (telling.length === 0) return now.slice(at, length).equals(bytes)
    for (const shift of shifts) {
      if (at + shift >= 0 && now.slice(at + shift, bytes.length).equals(bytes)) return true
    }
    const start = now.size <= 2 * REACH_BYTES ? 0 : Math.max(0, at - REACH_BYTES)
    if (near.start !== start) near = { start, bytes: now.slice(start, 2 * REACH_BYTES) }
    const index = near.bytes.indexOf(bytes)
    if (index >= 0) shifts.add(start + index - at)
    return index >= 0
  }
  for (const sample of samples) {
    await breathe(signal)
    if (isThere(sample)) found++
    else lost++
    if (found >= samples.length * ENOUGH) return true
    if (lost > samples.length * (1 - ENOUGH)) return false
  }
  return samples.length === 0
}

function placesIn(ranges: [number, number][], count: number): number[] {
  const step = sum(ranges.map(([start, end]) => end - start)) / count
  const places = new Set<number>()
  let skip = 0
  for (const [start, end] of ranges) {
    let at = start + skip
    for (; at < end; at += step) places.add(Math.floor(at))
    skip = at - end
  }
  return [...places]
}
