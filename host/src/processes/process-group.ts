import type { ProcessInfo } from "../platform"

const LOOK_EVERY_MS = 1000

/**
 * A command's process, and the group that it leads. A job that it left in the background stays in
 * that group, which is all that marks one on macOS, where Apple's programs hide their environment.
 */
export class ProcessGroup {
  private state: "led" | "leaderless" | "gone" = "led"

  constructor(
    private readonly leader: number,
    private readonly onGone: () => void,
  ) {}

  includes({ pid, group }: ProcessInfo): boolean {
    if (this.state === "led") return pid === this.leader
    return this.state === "leaderless" && group === this.leader
  }

  /** Its number cannot be given to another process while the group has members, and can after. */
  leaderExited(): void {
    if (!exists(-this.leader) || exists(this.leader)) {
      this.state = "gone"
      return this.onGone()
    }
    this.state = "leaderless"
    setTimeout(() => this.leaderExited(), LOOK_EVERY_MS).unref()
  }
}

function exists(pid: number): boolean {
  try {
    return process.kill(pid, 0)
  } catch {
    return false
  }
}

/**
 * For a script that keeps its terminal, and so shares its caller's group: the group's orphans that
 * were not in `before`, a table read before the script began.
 */
export function newOrphansOfOwnGroup(before: ProcessInfo[]): (info: ProcessInfo) => boolean {
  const own = before.find(({ pid }) => pid === process.pid)?.group
  const earlier = new Set(before.map(({ pid, started }) => `${pid}@${started}`))
  return ({ pid, parent, group, started }) =>
    group === own && parent === 1 && !earlier.has(`${pid}@${started}`)
}
