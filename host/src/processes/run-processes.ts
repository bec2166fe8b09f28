import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process"
import type { SpawnedProcess } from "../driver/driver"
import { tagged, type ProcessInfo } from "../platform"
import { spawnOnPipes } from "./pipes"
import { commandTag, runTagOf } from "./tags"
import { killTree } from "./tree"

/** Every process of one run. */
export class RunProcesses {
  /** Started for the run and not yet seen to exit, so their numbers cannot have been reused. */
  private readonly roots = new Set<number>()
  private commands = 0

  constructor(readonly tag: number) {}

  readonly includes = ({ pid, tags }: ProcessInfo): boolean =>
    this.roots.has(pid) || tags.some((tag) => runTagOf(tag) === this.tag)

  spawn(
    command: string,
    args: string[],
    cwd: string,
    env: NodeJS.ProcessEnv,
    pipeFolder?: string,
  ): SpawnedProcess {
    const tag = commandTag(this.tag, ++this.commands)
    const start = tagged(tag, command, args, env, cwd)
    const options = { cwd, env: start.env, detached: true }
    const child = pipeFolder
      ? (spawnOnPipes(
          start.command,
          start.args,
          "pipe",
          pipeFolder,
          options,
        ) as ChildProcessWithoutNullStreams)
      : spawn(start.command, start.args, options)
    // Writing to a program that has just been ended is no reason for the daemon to fall.
    child.stdin.on("error", () => {})
    child.on("error", () => {})
    if (child.pid) child.once("exit", this.adopt(child.pid))
    const isRoot = (pid: number) => pid === child.pid && this.roots.has(pid)
    return {
      child,
      killTree: async () =>
        void (await killTree(({ pid, tags }) => isRoot(pid) || tags.includes(tag))),
    }
  }

  /** Counts a process as the run's. Call the result when it exits. */
  adopt(pid: number): () => void {
    this.roots.add(pid)
    return () => void this.roots.delete(pid)
  }

  /** Returns the pids that would not end. */
  killAll(): Promise<number[]> {
    return killTree(this.includes)
  }
}
