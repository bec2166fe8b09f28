import type { SandboxReport } from "@reins/protocol"

export function describeSandbox({ mode, cause, fix }: SandboxReport): string {
  if (mode === "overlay") return "Commands run in a sandbox, which holds their changes back."
  if (mode === "read_only") {
    return "Commands run in a sandbox, which cannot hold their changes back on this system."
  }
  return [
    "There is no sandbox, so rules approve less, and an allowed command can do all that you can.",
    cause,
    fix && `To mend it, run this and restart Reins: ${fix}`,
  ]
    .filter(Boolean)
    .join("\n  ")
}
