// The program that `readApart` starts.
import type { Answer, Order } from "."
import { JOBS } from "./jobs"
import { Unreadable } from "./unreadable"

async function perform({ job, input }: Order): Promise<void> {
  let answer: Answer
  try {
    answer = { output: await (JOBS[job] as (...input: unknown[]) => unknown)(...input) }
  } catch (error) {
    const what = job === "picture" ? "picture" : "file"
    answer = { error: error instanceof Unreadable ? error.message : `The ${what} is damaged` }
  }
  process.send?.(answer)
}

process.on("disconnect", () => process.exit())
process.on("message", (order: Order) => void perform(order))
