import {
  execFileSync,
  spawn,
  type ChildProcess,
  type SpawnOptions,
  type StdioNull,
  type StdioOptions,
  type StdioPipe,
} from "node:child_process"
import { randomUUID } from "node:crypto"
import { closeSync, constants, openSync, rmSync } from "node:fs"
import { Socket } from "node:net"
import { join } from "node:path"
import type { Readable } from "node:stream"
import { NEEDS_REAL_PIPES } from "../platform"

/**
 * `spawn` for a program that may write to /dev/stdout or /dev/stderr by name. The child's `close`
 * event does not wait for its output, so wait for the streams.
 */
export function spawnOnPipes(
  command: string,
  args: string[],
  stdin: StdioPipe | StdioNull,
  pipeFolder: string,
  options: Omit<SpawnOptions, "stdio">,
): ChildProcess & { stdout: Readable; stderr: Readable } {
  const pipes = NEEDS_REAL_PIPES ? openPipes(2, pipeFolder) : []
  const [out, err] = pipes
  try {
    const stdio: StdioOptions = [stdin, out?.writeEnd ?? "pipe", err?.writeEnd ?? "pipe"]
    const child = spawn(command, args, { ...options, stdio })
    return Object.assign(child, {
      stdout: out?.reader ?? child.stdout!,
      stderr: err?.reader ?? child.stderr!,
    })
  } finally {
    for (const { writeEnd } of pipes) closeSync(writeEnd)
  }
}

/** Node cannot make a nameless pipe, so each has a name until both its ends are open. */
function openPipes(count: number, folder: string): { reader: Readable; writeEnd: number }[] {
  const paths = Array.from({ length: count }, () => join(folder, `.pipe-${randomUUID()}`))
  try {
    const env = { PATH: `/usr/bin:/bin:${process.env.PATH}` }
    execFileSync("mkfifo", ["-m", "600", ...paths], { env, stdio: "pipe" })
    return paths.map((path) => {
      const fd = openSync(path, constants.O_RDONLY | constants.O_NONBLOCK)
      const writeEnd = openSync(path, constants.O_WRONLY)
      return { reader: new Socket({ fd, readable: true, writable: false }), writeEnd }
    })
  } finally {
    for (const path of paths) rmSync(path, { force: true })
  }
}
