import { mkdtemp, rm } from "node:fs/promises"
import { homedir, tmpdir } from "node:os"
import { join } from "node:path"
import { client } from "@agentclientprotocol/sdk"
import { withoutSecrets } from "../../processes/environment"
import { RunProcesses } from "../../processes/run-processes"
import { runTag } from "../../processes/tags"
import { causeOf } from "../../text/cause"
import { Program, type OutsideDefinition, type ProgramContext } from "./program"
import { startToolServer } from "./tool-server"

/** Starts the agent as a run would, with no tools and no prompt, and ends it again. */
export async function diagnoseOutsideAgent(
  definition: OutsideDefinition,
): Promise<{ ok: boolean; message: string }> {
  const privateFolder = await mkdtemp(join(tmpdir(), "reins-doctor-"))
  const processes = new RunProcesses(runTag(privateFolder, "doctor"))
  const inherited = withoutSecrets(process.env, [], true)
  const context: ProgramContext = {
    privateFolder,
    scene: { home: homedir(), folder: definition.folder },
    spawn: (command, args, { cwd = definition.folder, env } = {}) =>
      processes.spawn(command, args, cwd, { ...inherited, ...env }),
  }
  const tools = await startToolServer([], "")
  const program = new Program(definition, context, tools)
  try {
    await program.open(client({ name: "reins" }))
    const name = [program.title, program.version].filter(Boolean).join(" ")
    const caveat = program.preset ? "" : " Reins gates only what it asks about."
    return { ok: true, message: `${name} is ready.${caveat}` }
  } catch (error) {
    return { ok: false, message: causeOf(error) }
  } finally {
    await program.close()
    await processes.killAll()
    tools.close()
    await rm(privateFolder, { recursive: true, force: true, maxRetries: 3 })
  }
}
