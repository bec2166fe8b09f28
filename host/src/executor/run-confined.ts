import { holdNothing } from "../changes/held"
import type { RunContext } from "../driver/driver"
import type { Sandbox, SandboxResult } from "../sandbox/types"
import { BASH_ENVIRONMENT, bashArguments } from "./bash"
import type { CommandOutput } from "./command-output"
import type { Execution, Clearance, Assignment } from "./types"

const BLIND =
  "Its result may rest on a place that only seemed empty or missing, so nothing that it wrote was kept."

export async function runConfined(
  context: Pick<RunContext, "spawn" | "scene">,
  sandbox: Sandbox,
  { target, signal, connect }: Assignment,
  confinement: NonNullable<Clearance["confinement"]>,
  output: CommandOutput,
): Promise<Execution> {
  const ran = await sandbox.run({
    ...confinement,
    argv: ["bash", ...bashArguments(target)],
    cwd: context.scene.folder,
    env: BASH_ENVIRONMENT,
    spawn: context.spawn,
    connect,
    onOutput: output.add,
    signal,
  })
  const irreversible = ran.usedNetwork
  const thrownAway = confinement.trial && !signal.aborted && whyUseless(ran)
  const isBlind = confinement.sees === "folders" && ran.unseen.length > 0
  if (!signal.aborted && !thrownAway && !isBlind) {
    const failure = output.failureOf(ran)
    return { result: output.resultOf(ran), held: ran.held, irreversible, failure }
  }
  await ran.held.discard()
  if (signal.aborted) return { result: output.cutOff(" It changed no file."), irreversible }
  if (thrownAway) return { result: output.resultOf(ran), thrownAway }
  const { text } = output.resultOf({ ...ran, notes: [...ran.notes, BLIND] })
  return { result: { outcome: "failed", text }, held: await holdNothing(), irreversible }
}

function whyUseless(trial: SandboxResult): Execution["thrownAway"] {
  if (trial.tooLarge) return "too_large"
  if (trial.triedNetwork) return "needs_network"
}
