import { once } from "node:events"
import { setImmediate, setTimeout } from "node:timers/promises"
import { SCRATCH } from "@reins/protocol"
import type { RunContext } from "../driver/driver"
import { BASH_ENVIRONMENT, bashArguments } from "./bash"
import type { CommandOutput } from "./command-output"
import type { Execution, Assignment } from "./types"

const LAST_OUTPUT_MS = 250
const NO_SCRATCH =
  "Unconfined, /tmp is the computer's and not yours. Put what it needs in your folder."

export async function runUnconfined(
  context: Pick<RunContext, "spawn" | "scene">,
  { target, signal }: Assignment,
  output: CommandOutput,
): Promise<Execution> {
  const options = { env: BASH_ENVIRONMENT, realPipes: true }
  const spawned = context.spawn("bash", bashArguments(target), options)
  const { child } = spawned
  const pipes = [child.stdout, child.stderr]
  const closed = Promise.allSettled(pipes.map((pipe) => once(pipe, "close"))).then(() => true)
  for (const pipe of pipes) pipe.setEncoding("utf8").on("data", output.add)
  child.stdin.destroy()

  try {
    await once(child, "exit", { signal })
    // A background job can hold the pipes for good.
    const lastOutput = setTimeout(LAST_OUTPUT_MS).then(() => setImmediate(false))
    const finished = await Promise.race([closed, lastOutput])
    const { exitCode, signalCode } = child
    const notes = finished ? [] : ["A background job is still running"]
    if (context.scene.sandbox === "overlay" && exitCode !== 0 && target.includes(SCRATCH)) {
      notes.push(NO_SCRATCH)
    }
    return { result: output.resultOf({ exitCode, signalCode, notes }), irreversible: true }
  } catch (error) {
    if (!signal.aborted) throw error
    await spawned.killTree()
    return { result: output.cutOff(), irreversible: true }
  } finally {
    // They stay drained, so that such a job can go on.
    for (const pipe of pipes) pipe.off("data", output.add).resume()
  }
}
