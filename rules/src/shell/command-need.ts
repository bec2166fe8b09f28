import { GAP, showMarks, type Span, type Subject } from "../patterns/marks"
import { secretSpans } from "../places/guarded"
import { liesIn } from "../places/paths"
import type { CommandNeed } from "../needs/needs"
import type { Invocation } from "./call"
import type { LeadWord, Scope } from "./reader"
import { showCommand } from "./show-command"
import { viewsOf } from "./views"

/** The need of a statement that a rule must spell out in full, such as `PATH=/opt/bin`. */
export function leadNeed(scope: Scope, own: string[], caution: string): CommandNeed {
  const words = [...scope.lead.map(({ text }) => text), ...own]
  const text = words.join(GAP)
  return {
    kind: "command",
    text: showMarks(text),
    required: true,
    forms: [{ text, spelled: [[0, text.length]] }],
    views: () => [text],
    paths: [],
    folders: [],
    caution,
    words,
    stem: null,
    keptToFolders: false,
    program: own[0] ?? "",
    untold: "code",
  }
}

const setsVariable = ({ text, spelled }: LeadWord) => spelled && text.includes("=")

/** With `alsoSpelled`, the same command for a rule that names that word too. */
export function commandNeed(call: Invocation, alsoSpelled?: number): CommandNeed {
  const { scope, args, role, traits } = call
  const spellings = spellingsOf(call)
  const isSpelled = (at: number) => at === alsoSpelled || call.spelled?.has(at) === true
  const forms: Subject[] = []
  for (const words of role === "wrapper" ? [] : spellings) {
    forms.push(subjectOf(scope.lead, words, call, isSpelled))
    // A rule may name the wrappers too, if it also names what they run.
    if (scope.typedLead)
      forms.push(subjectOf(scope.typedLead, words, call, (at) => at === 0 || isSpelled(at)))
  }
  const own = spellings[0] ?? []
  // A script that is spelled out may still be given other files.
  const onlyScript = call.script && [...(call.spelled ?? [])].every((at) => at + 1 === call.stem)
  const untold = call.script || scope.lead.some(setsVariable) ? "code" : traits.untold
  const exactOnly = call.stem === null || scope.raised || (call.spelled && !onlyScript)
  return {
    kind: "command",
    text: showCommand(scope.lead.length > 0 ? [...scope.lead, ...args] : args, call.reader.scene),
    required: role === "ruled",
    forms,
    views: (isWatched) => viewsOf(call, spellings, isWatched),
    paths: call.paths,
    folders: call.folders,
    inputs: call.inputs,
    script: call.script,
    caution: call.caution ?? scope.caution,
    words: scope.lead.length > 0 ? [...scope.lead.map(({ text }) => text), ...own] : own,
    stem: exactOnly ? null : scope.lead.length + (call.stem ?? 0),
    // Code is shown the places that it is given, and the agent may be able to edit its imports.
    keptToFolders: call.keptToFolders || untold === "code",
    inspectsOnly: call.inspectsOnly,
    program: traits.program,
    untold,
    deletes: traits.deletes,
    linkTargets: traits.linkTargets,
    looks: traits.looks,
    online: traits.online,
    unconfinedBy: traits.unconfinedBy,
  }
}

function subjectOf(
  lead: readonly LeadWord[],
  words: string[],
  call: Invocation,
  isSpelled: (at: number) => boolean,
): Subject {
  const spelled: Span[] = []
  let text = ""
  for (const word of lead) {
    if (word.spelled) spelled.push([text.length, text.length + word.text.length])
    text += word.text + GAP
  }
  words.forEach((word, at) => {
    if (at > 0) text += GAP
    const start = text.length
    text += word
    if (isSpelled(at)) spelled.push([start, text.length])
    else if (call.spelled && !call.plainText?.has(at)) {
      for (const [from, to] of secretSpans(word)) spelled.push([start + from, start + to])
    }
  })
  return { text, spelled }
}

/**
 * A rule's relative paths start at the agent's folder. So a script is spelled from there, in each
 * way that a rule may name it, and as it was typed only where that means the same file.
 */
function spellingsOf({ args, anchored, folder, files, reader }: Invocation): string[][] {
  const typed = args.map(({ text }) => text)
  if (!anchored) return [typed]
  const own = reader.scene.folder
  const respell = (style: (relative: string, at: number) => string) =>
    typed.map((text, at) => {
      const path = anchored.get(at)
      if (path === undefined) return text
      return liesIn(path, own) && path !== own && own !== "/"
        ? style(path.slice(own.length + 1), at)
        : path
    })
  const others = [
    respell((relative, at) => (at === 0 ? `./${relative}` : relative)),
    respell((relative, at) => (at === 0 && relative.includes("/") ? relative : `./${relative}`)),
    respell((relative) => `${own}/${relative}`),
  ]
  // `tools/../x` must not pass for something in `tools`.
  const climbs = [...anchored.keys()].some((at) =>
    /[^./]\.*\/+(?:\.\/+)*\.\.(?:\/|$)/.test(typed[at] ?? ""),
  )
  return folder === own && files.folder === own && !climbs ? [typed, ...others] : others
}
