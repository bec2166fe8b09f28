import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process"
import type { SpawnedProcess } from "../driver/driver"
import { tagged } from "../platform"
import { spawnOnPipes } from "./pipes"
import { ProcessGroup } from "./process-group"
import { commandTag, runTagOf } from "./tags"
import { killTree, type Seed } from "./tree"

/** Every process of one run. */
export class RunProcesses {
  private readonly groups = new Set<ProcessGroup>()
  private commands = 0

  /** `alsoIncludes` finds processes that neither a tag nor a group gives away. */
  constructor(
    readonly tag: number,
    private readonly alsoIncludes?: Seed,
  ) {}

  readonly includes: Seed = (info) =>
    info.tags.some((tag) => runTagOf(tag) === this.tag) ||
    [...this.groups].some((group) => group.includes(info)) ||
    this.alsoIncludes?.(info) === true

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
    const group = child.pid ? this.adopt(child.pid) : undefined
    child.once("exit", () => group?.leaderExited())
    const isMember: Seed = (info) => info.tags.includes(tag) || group?.includes(info) === true
    return { child, killTree: async () => void (await killTree(isMember)) }
  }

  /** Counts a process as the run's. Tell the result when it exits. */
  adopt(pid: number): ProcessGroup {
    const group = new ProcessGroup(pid, () => this.groups.delete(group))
    this.groups.add(group)
    return group
  }

  /** Returns the pids that would not end. */
  killAll(): Promise<number[]> {
    return killTree(this.includes)
  }
}
