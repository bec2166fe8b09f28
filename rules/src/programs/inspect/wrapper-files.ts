import type { Invocation } from "../../shell/call"
import type { Parsed } from "../parsed"
import { wraps } from "./wrappers"

const runsLocked = wraps({ skip: 1 })
const runsRecorded = wraps({ lead: "runner", code: "-c --command", skip: 1, opensShell: true })

/** BSD's `lockf` removes its lock file afterwards, even one that was there before. */
export function inspectLockf(call: Invocation, parsed: Parsed): void {
  const [lock, command] = parsed.operands
  if (lock && command && !parsed.has("-k")) call.files.delete(lock.arg, false)
  runsLocked(call, parsed)
}

/** `script` writes what its command prints over the file that it is given. */
export function inspectScript(call: Invocation, parsed: Parsed): void {
  const [record] = parsed.operands
  if (record) call.write(record)
  runsRecorded(call, parsed)
}
