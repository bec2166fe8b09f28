import { guardedReason } from "../needs/reasons"
import { secretSpans } from "../places/guarded"
import { guessesOf } from "./arg"
import type { Invocation } from "./call"
import { commandNeed } from "./command-need"

const URL_START = /(?:^|=)((?:https?|ftps?|wss?|ssh|sftp|git|rsync):\/\/[^\s"']+)/i

/** Adds a command's own need, ahead of those that reading it gave. */
export function finishCall(call: Invocation): void {
  if (call.role === "free" && call.scope.lead.length > 0) call.role = "ruled"
  if (call.role === "ruled") checkWords(call)
  const need = commandNeed(call)
  if (need.online || need.untold) {
    for (const own of call.needs) if (own.kind === "network") call.reader.hosts.push(own.target)
  }
  for (const { need: change, at } of call.changes) {
    if (change.required && at > 0) change.namedBy = commandNeed(call, at)
  }
  const { needs } = call.reader
  if (call.position === needs.length) needs.push(need)
  else needs.splice(call.position, 0, need)
}

/** What holds for any program: its input, the guarded names and the addresses among its words. */
function checkWords(call: Invocation): void {
  const { paths, files, reader } = call
  const { input } = call.scope
  if (paths.length === 0 && !call.filters) paths.push(reader.host.follow(files.folder))
  if (input.kind === "file") {
    call.inputs = files.reach(input.file, "names").paths
    paths.push(...call.inputs)
  }
  call.args.forEach((arg, at) => {
    if (!call.plainText?.has(at)) {
      const named = secretSpans(arg.text).length > 0
      const hidden =
        !named &&
        arg.values[0] !== arg.text &&
        guessesOf(arg).some((value) => secretSpans(value).length > 0)
      if (named || hidden) {
        call.spell(guardedReason(arg.text), ...(hidden ? [at] : []))
        call.risk("touches_guarded", "Touches keys or credentials")
      }
    }
    if (call.namesItsHosts) return
    for (const value of guessesOf(arg)) {
      const url = value.includes("://") && URL_START.exec(value)?.[1]
      if (url) files.contact(url, null)
    }
  })
}
