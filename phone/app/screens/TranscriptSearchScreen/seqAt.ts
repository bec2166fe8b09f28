import { callRelay } from "@/services/api"

/** The seq of the last step at or before a time, found by halving. Nothing, if a call fails. */
export async function seqAt(id: string, time: string): Promise<number | undefined> {
  const stepBelow = async (seq?: number) => {
    const input = { order: "desc" as const, limit: 1, cursor: seq?.toString() }
    const page = await callRelay("GET /agents/:id/steps", { id, input })
    return page.ok ? page.data.items[0] : undefined
  }
  let [low, high] = [1, Infinity]
  while (low < high) {
    const step = await stepBelow(high === Infinity ? undefined : Math.ceil((low + high) / 2) + 1)
    if (!step) return undefined
    if (high === Infinity) high = step.seq
    if (Date.parse(step.at) <= Date.parse(time)) low = step.seq
    else high = step.seq - 1
  }
  return low
}
