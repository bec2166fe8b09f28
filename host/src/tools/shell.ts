import { once } from "node:events"
import { setImmediate, setTimeout } from "node:timers/promises"
import { z } from "zod"
import type { RunContext } from "../driver/driver"
import { BoundedText } from "../text/bounded-text"
import { CUT_OFF, defineTool, done, failed, summarySchema } from "./define-tool"
import type { GatedTool, ToolResult } from "./tool"

// With -p bash ignores exported functions, CDPATH and SHELLOPTS, which change what words mean.
const BASH_OPTIONS = ["--noprofile", "--norc", "-p", "-c", "--"]
// A nested bash would read BASH_ENV, and ~/.bashrc too if it took itself for the outermost shell.
const NO_START_UP_FILES = { BASH_ENV: "", ENV: "", SHLVL: "1" }
const LAST_OUTPUT_MS = 250

export function shellTool(context: RunContext): GatedTool {
  return defineTool(context, {
    name: "shell",
    description:
      "Run a bash command. Each call starts afresh in your folder, with no input and no terminal.",
    input: z.object({
      command: z
        .string()
        .regex(/\S/, "Give a command")
        .refine((command) => !command.includes("\0"), "A command cannot hold a NUL character"),
      summary: summarySchema,
    }),
    run: ({ command, summary }, call) =>
      call.gated(commandAction(command, summary || `Run ${command}`), () =>
        runBash(context, command, call.signal),
      ),
  })
}

export function commandAction(command: string, summary: string) {
  const preview = { kind: "command", body: command } as const
  return { actionType: "shell_command", target: command, summary, preview } as const
}

export function quoteWord(word: string): string {
  return /^[\w./+,:@-]+$/.test(word) ? word : `'${word.replaceAll("'", `'\\''`)}'`
}

async function runBash(
  context: RunContext,
  command: string,
  signal: AbortSignal,
): Promise<ToolResult> {
  const spawned = context.spawn("bash", [...BASH_OPTIONS, command], {
    cwd: context.scene.folder,
    env: NO_START_UP_FILES,
    realPipes: true,
  })
  const { child } = spawned
  const output = new BoundedText()
  const collect = (text: string) => void output.add(text)
  const pipes = [child.stdout, child.stderr]
  const closed = Promise.allSettled(pipes.map((pipe) => once(pipe, "close"))).then(() => true)
  for (const pipe of pipes) pipe.setEncoding("utf8").on("data", collect)
  child.stdin.destroy()

  try {
    await once(child, "exit", { signal })
  } catch (error) {
    if (!signal.aborted) throw error
    await spawned.killTree()
    return failed(`${CUT_OFF} the owner interrupted.\n${output}`.trimEnd())
  }

  // A background job can hold the pipes for good. They stay drained, so that it can go on.
  const lastOutput = setTimeout(LAST_OUTPUT_MS).then(() => setImmediate(false))
  const finished = await Promise.race([closed, lastOutput])
  for (const pipe of pipes) pipe.off("data", collect).resume()

  const lines = [output.toString().trimEnd()]
  if (!finished) lines.push("[A background job is still running]")
  if (child.signalCode) lines.push(`[Ended by ${child.signalCode}]`)
  else if (child.exitCode !== 0) lines.push(`[Exit status ${child.exitCode}]`)
  const text = lines.filter(Boolean).join("\n") || "[No output]"
  return child.exitCode === 0 ? done(text) : failed(text)
}
