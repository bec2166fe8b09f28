import { hasMark } from "../../patterns/marks"
import { guessesOf, isKnown } from "../../shell/arg"
import type { Invocation, Placed } from "../../shell/call"
import type { Parsed } from "../parsed"
import type { Program } from "../program"
import { isHarmless, readOperands } from "./operands"

export const UNCOMMITTED = "changes that are not committed"
export const COMMITS_ELSEWHERE = "commits or branches on the remote"

/** git's `ext::` addresses are commands, and its SSH addresses pass no proxy. */
export function inspectGitRemote(call: Invocation, parsed: Parsed, program: Program): void {
  for (const { arg, at } of parsed.operands) {
    if (guessesOf(arg).some((value) => /^\w+::/.test(value))) call.runsAnother(arg.text, at)
    const host = /^[\w.-]+@([^/:]+):/.exec(arg.text)?.[1]
    if (host) call.files.contact(host, null)
    if (host || /^(?:ssh|git):/.test(arg.text)) call.traits.unconfinedBy ??= call.traits.program
  }
  readOperands(call, parsed, program)
}

/** `+branch` forces, and `:branch` deletes. */
export function inspectGitPush(call: Invocation, parsed: Parsed, program: Program): void {
  const forces = parsed.operands.some(({ arg }) =>
    guessesOf(arg).some((value) => /^[+:]./.test(value)),
  )
  if (forces && !isHarmless(call, parsed)) call.loses(COMMITS_ELSEWHERE)
  inspectGitRemote(call, parsed, program)
}

/** A forced fetch into a branch replaces that branch's commits. */
export function inspectGitFetch(call: Invocation, parsed: Parsed, program: Program): void {
  const forced = parsed.has("-f", "--force")
  const replaces = (refspec: string) =>
    (forced || refspec[0] === "+") && /:(?!refs\/remotes\/)./.test(refspec)
  if (parsed.operands.slice(1).some(({ arg }) => guessesOf(arg).some(replaces)))
    call.loses("the commits that only a branch held")
  inspectGitRemote(call, parsed, program)
}

/** With `--staged` alone it leaves the files as they are. */
export function inspectGitRestore(call: Invocation, parsed: Parsed, program: Program): void {
  if (!isHarmless(call, parsed) || parsed.has("-W", "--worktree")) call.loses(UNCOMMITTED)
  readOperands(call, parsed, program)
}

/** Given a branch it switches, and given a path it overwrites the changes there. */
export function inspectGitCheckout(call: Invocation, parsed: Parsed, program: Program): void {
  const { operands } = parsed
  const end = call.args.findIndex(({ text }) => text === "--")
  const restores =
    operands.some(({ at }) => end >= 0 && at > end) ||
    operands.length > 1 ||
    (!parsed.has("-b", "--orphan", "-t", "--track", "--detach") &&
      operands.some((word) => mayBePath(call, word)))
  if (restores) call.loses(UNCOMMITTED)
  readOperands(call, parsed, program)
}

/** No branch's name starts with a dot, ends with a slash or holds a wildcard. */
function mayBePath({ files, reader: { host } }: Invocation, { arg }: Placed): boolean {
  if (!isKnown(arg)) return !hasMark(arg.text)
  if (/^[.:/]|\/$|[*?[ ]/.test(arg.text)) return true
  return host.isPresent
    ? host.kindOf(files.locate(arg.text).path) !== null
    : /\.[A-Za-z]\w{0,4}$|(?:^|\/)(?:[A-Z]\w*file|README|LICENSE)$/.test(arg.text) &&
        !/\d\.x$/.test(arg.text)
}

/** `git diff`, `git blame` and `git grep` also print files that lie in no repository. */
export function inspectGitReader(call: Invocation, parsed: Parsed, program: Program): void {
  call.keptToFolders = true
  readOperands(call, parsed, program)
}
