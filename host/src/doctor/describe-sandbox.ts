import type { SandboxReport } from "@reins/protocol"

export function describeSandbox({ mode, mirror, cause, fix }: SandboxReport): string {
  if (mode === "overlay") {
    return `Commands run in a sandbox, which holds their changes back${mirror ? " in a copy of each folder" : ""}.`
  }
  return [
    "There is no sandbox, so rules approve less, and an allowed command can do all that you can.",
    cause,
    fix && `To mend it, run this and restart Reins: ${fix}`,
  ]
    .filter(Boolean)
    .join("\n  ")
}
