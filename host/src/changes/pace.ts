import { setImmediate } from "node:timers/promises"

const SLICE_MS = 2
/** One of Node's four threads stays free for the rest of the daemon. */
const THREADS = 3

let lastBreath = 0

/**
 * Lets the event loop turn if it is due, and says whether it did. A loop of synchronous calls with
 * this in it is several times quicker than asynchronous calls, and delays Stop no more. It rejects
 * once `signal` has aborted.
 */
export async function breathe(signal?: AbortSignal): Promise<boolean> {
  signal?.throwIfAborted()
  if (performance.now() - lastBreath < SLICE_MS) return false
  await setImmediate()
  lastBreath = performance.now()
  return true
}

/** After a failure it starts no more, and rejects once those under way have ended. */
export async function inParallel<Item>(
  items: Iterable<Item>,
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const queue = items[Symbol.iterator]()
  const failures: unknown[] = []
  const worker = async () => {
    for (let next; failures.length === 0 && !(next = queue.next()).done; await breathe()) {
      await work(next.value).catch((error) => failures.push(error))
    }
  }
  await Promise.all(Array.from({ length: THREADS }, worker))
  if (failures.length > 0) throw failures[0]
}

/** Rejects as soon as `signal` aborts, and leaves the work to end by itself. */
export function unlessAborted<Result>(
  work: Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(signal!.reason)
    signal?.addEventListener("abort", giveUp)
    work.then(resolve, reject).finally(() => signal?.removeEventListener("abort", giveUp))
    if (signal?.aborted) giveUp()
  })
}

/** Runs what it is given one at a time, in order. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve()
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = last.then(work)
    last = result.catch(() => {})
    return result
  }
}
