import { spawn, type SpawnOptions } from "node:child_process"

export interface Finished {
  code: number | null
  stdout: string
  stderr: string
}

/** A command under way: its output so far, and `finished`. */
export function launch(program: string, args: string[], options: SpawnOptions) {
  const child = spawn(program, args, { ...options, stdio: "pipe" })
  const output = { stdout: "", stderr: "" }
  for (const name of ["stdout", "stderr"] as const) {
    child[name].setEncoding("utf8").on("data", (text) => (output[name] += text))
  }
  const finished = new Promise<Finished>((resolve) =>
    child.on("close", (code) => resolve({ code, ...output })),
  )
  return { child, output, finished }
}

export type Launched = ReturnType<typeof launch>
