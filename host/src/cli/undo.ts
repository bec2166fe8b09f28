import { thisCaller } from "../local/caller"
import { withDaemon } from "../local/client"
import { reinsHome } from "../state/home"
import { listChanges } from "../text/list-changes"

export interface UndoOptions {
  task?: boolean
  dryRun?: boolean
  yes?: boolean
}

export function undoLatest(name: string, { task, dryRun, yes }: UndoOptions): Promise<void> {
  return withDaemon(reinsHome(), async (daemon) => {
    const agent = { caller: thisCaller(), name }
    const { scope, folder, report } = await daemon.call("undo.preview", { ...agent, task })
    const isEmpty = report.changes.total === 0
    const title = isEmpty ? "has nothing to undo." : "can be undone. The undo:"
    console.log(
      [
        `The latest ${task ? "task" : "run"} of "${name}" ${title}`,
        ...listChanges(report, folder),
      ].join("\n"),
    )
    if (isEmpty || dryRun) return
    if (!yes && process.stdin.isTTY) {
      const { confirm } = await import("@inquirer/prompts")
      if (!(await confirm({ message: "Undo it?", default: false }))) return
    }
    const { leftCount } = await daemon.call("undo", {
      ...agent,
      scope: { ...scope, planId: report.planId },
    })
    console.log(leftCount > 0 ? `Undone, but for ${leftCount} left alone.` : "Undone.")
  })
}
