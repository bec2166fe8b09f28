import type { RunContext } from "../driver/driver"
import type { Sandbox, SandboxResult } from "../sandbox/types"
import { BASH_ENVIRONMENT, bashArguments } from "./bash"
import type { CommandOutput } from "./command-output"
import type { Execution, Grant, Assignment } from "./types"

export async function runConfined(
  context: Pick<RunContext, "spawn" | "scene">,
  sandbox: Sandbox,
  { target, signal, connect }: Assignment,
  confinement: NonNullable<Grant["confinement"]>,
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
  const holdsChanges = context.scene.sandbox === "overlay"
  const irreversible = ran.usedNetwork || (!holdsChanges && !confinement.trial)
  const thrownAway = confinement.trial && !signal.aborted && whyUseless(ran, holdsChanges)
  if (!signal.aborted && !thrownAway) {
    return { result: output.resultOf(ran), held: ran.held, irreversible }
  }
  await ran.held.discard()
  if (thrownAway) return { result: output.resultOf(ran), thrownAway }
  return { result: output.cutOff(holdsChanges ? " It changed no file." : ""), irreversible }
}

function whyUseless(trial: SandboxResult, holdsChanges: boolean): Execution["thrownAway"] {
  if (trial.tooLarge) return "too_large"
  if (trial.triedNetwork) return "needs_network"
  // Where its folders are read-only, a failure may only mean that it wanted to write.
  if (!holdsChanges && trial.exitCode !== 0) return "failed"
}
