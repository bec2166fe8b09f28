import type { RuleDraft, Scene } from "@reins/protocol"
import { LIMITS, fitsBytes } from "@reins/protocol/limits"
import { escapePattern } from "../patterns/glob"
import { BELOW, NAME, UNKNOWN, hasMark } from "../patterns/marks"
import { patternOfWords } from "../patterns/shell-pattern"
import { codeSpans, guardedSpans, secretSpans, startupSpans } from "../places/guarded"
import { isAddress } from "../places/hosts"
import {
  holdsHomes,
  isTooBroad,
  knownFolderOf,
  liesIn,
  parentOf,
  shortenHome,
} from "../places/paths"
import type { Proposal } from "../types"
import { ruleKey } from "../verdict/compile-rule"
import type { CommandNeed, FileNeed, Need, NetworkNeed, Reading, Script } from "../needs/needs"

const MOST_FOLDERS = 64
const MOST_PROPOSALS = 100

function proposal(draft: RuleDraft, exact: RuleDraft | null, wider: RuleDraft[] = []): Proposal {
  const seen = new Set([ruleKey(draft)])
  const isNew = (choice: RuleDraft) => !seen.has(ruleKey(choice)) && seen.add(ruleKey(choice))
  return {
    draft,
    choices: [
      ...(exact && isNew(exact) ? [{ breadth: "exact" as const, draft: exact }] : []),
      { breadth: "proposed", draft },
      ...wider.filter(isNew).map((choice) => ({ breadth: "wider" as const, draft: choice })),
    ],
  }
}

export function pinsOf(scripts: (Script | undefined)[]): Pick<RuleDraft, "scriptPins"> {
  const pins = scripts.flatMap((script) =>
    script?.pin ? [[script.path, script.pin] as const] : [],
  )
  return pins.length > 0 ? { scriptPins: Object.fromEntries(pins) } : {}
}

const fitsLimits = ({ draft }: Proposal) => fitsBytes(draft.pattern, LIMITS.patternBytes)

/** A rule for each part; null when some part has none. */
export function proposeParts(needs: Need[], scene: Scene): Proposal[] | null {
  const proposals = new Map<string, Proposal>()
  for (const need of needs) {
    const next = proposeFor(need, scene)
    if (!next || !fitsLimits(next)) return null
    const earlier = proposals.get(ruleKey(next.draft))
    // An exact choice must cover every part that its proposal stands for.
    const exactOf = ({ choices }: Proposal) => choices[0] && ruleKey(choices[0].draft)
    if (earlier && exactOf(earlier) !== exactOf(next)) {
      earlier.choices = earlier.choices.filter(({ breadth }) => breadth !== "exact")
    }
    proposals.set(ruleKey(next.draft), earlier ?? next)
  }
  return proposals.size > MOST_PROPOSALS ? null : [...proposals.values()]
}

export function proposeWhole({ wholes: [whole], needs }: Reading): Proposal[] | null {
  if (whole === undefined) return null
  const pins = pinsOf(needs.map((need) => (need.kind === "command" ? need.script : undefined)))
  const only = proposal(
    { actionType: "shell_command", pattern: escapePattern(whole), ...pins },
    null,
  )
  return fitsLimits(only) ? [only] : null
}

export function proposeFor(need: Need, scene: Scene): Proposal | null {
  switch (need.kind) {
    case "command":
      return proposeCommand(need, scene)
    case "write":
      return proposeWrite(need, scene)
    case "network":
      return proposeCall(need)
    case "message_send": {
      const domain = /@[^@]+$/.exec(need.text)?.[0]
      const draft = { actionType: need.kind, pattern: escapePattern(need.text) }
      return proposal(
        draft,
        null,
        domain ? [{ ...draft, pattern: `*${escapePattern(domain)}` }] : [],
      )
    }
    case "other": {
      const tool = /^(\S+) /.exec(need.text)?.[1]
      const draft = { actionType: need.kind, pattern: escapePattern(need.text) }
      return proposal(draft, null, tool ? [{ ...draft, pattern: `${escapePattern(tool)} *` }] : [])
    }
    default:
      return null
  }
}

function proposeCommand(need: CommandNeed, scene: Scene): Proposal | null {
  const { words, stem } = need
  const draftOf = (kept: string[], tail: string): RuleDraft | null =>
    kept.some(hasMark)
      ? null
      : {
          actionType: "shell_command",
          pattern: patternOfWords(kept, scene.home) + tail,
          ...pinsOf([need.script]),
        }
  const exact = draftOf(words, "")
  const open = stem === null ? null : draftOf(words.slice(0, stem), " *")
  const within = need.confined ? foldersFor(need, scene) : undefined
  const program = need.caution || need.script ? null : draftOf(words.slice(0, 1), " *")
  if (!open || within === null) return exact && proposal(exact, null, program ? [program] : [])
  const narrowed = (draft: RuleDraft) => (within ? { ...draft, within } : draft)
  return proposal(narrowed(open), exact, program ? [narrowed(program), program] : [])
}

/** The folders that a command which changes files is kept to; null when none would be narrow. */
function foldersFor({ paths, folders }: CommandNeed, scene: Scene): string[] | null {
  const within = isTooBroad(scene.folder, scene) ? [] : [scene.folder]
  for (const path of paths) {
    if (within.some((folder) => liesIn(path, folder))) continue
    if (path.includes(UNKNOWN) || within.length === MOST_FOLDERS) return null
    const known = knownFolderOf(path)
    const options = known !== path || folders.includes(path) ? [known] : [parentOf(path), path]
    // In a system folder the rule reaches no further than what the command named.
    const isNarrow = parentOf(known) !== "/" && !holdsHomes(known, scene)
    const folder =
      options.find((option) => !isTooBroad(option, scene)) ?? (isNarrow ? known : undefined)
    if (folder === undefined) return null
    within.push(folder)
  }
  return within.length > 0 ? within.map((folder) => shortenHome(folder, scene.home)) : null
}

function proposeWrite({ path }: FileNeed, scene: Scene): Proposal | null {
  if (path.includes(UNKNOWN)) return null
  const draftOf = (text: string): RuleDraft => ({
    actionType: "file_write",
    pattern: escapePattern(shortenHome(text, scene.home))
      .replaceAll(NAME, "*")
      .replaceAll(BELOW, "**")
      .replace(/\s$/, "?"),
  })
  const exact = draftOf(path)
  const folder = parentOf(path)
  const ending = path.slice(codeSpans(path)[0]?.[0] ?? path.length)
  const guarded = secretSpans(path).length + startupSpans(path).length > 0
  if (isTooBroad(knownFolderOf(folder), scene) || guarded) {
    return hasMark(path) ? null : proposal(exact, null)
  }
  if (hasMark(path)) return proposal(exact, null)
  const tree =
    liesIn(path, scene.folder) && !isTooBroad(scene.folder, scene) ? scene.folder : folder
  if (guardedSpans(path).length === 0) {
    const wider = [draftOf(`${folder}/${BELOW}`), draftOf(`${tree}/${BELOW}`)]
    return proposal(draftOf(`${folder}/${NAME}`), exact, wider)
  }
  if (ending[0] !== ".") return proposal(exact, null)
  const kinds = [`${folder}/${NAME}${ending}`, `${tree}/${BELOW}/${NAME}${ending}`]
  return proposal(exact, null, kinds.map(draftOf))
}

function proposeCall({ target, method, spelled }: NetworkNeed): Proposal | null {
  if (hasMark(target)) return null
  const anyMethod: RuleDraft = { actionType: "network_call", pattern: escapePattern(target) }
  if (method === null) return null
  const draft = { ...anyMethod, methods: [method] }
  const labels = target.split(".")
  // `*.co.uk` would be a whole country's sites.
  const hasSiblings = labels.length > 2 && (labels[1]?.length ?? 0) > 3
  const siblings = { ...draft, pattern: ["*", ...labels.slice(1)].join(".") }
  const offersSiblings = hasSiblings && spelled === 0 && !isAddress(target)
  return proposal(draft, null, offersSiblings ? [anyMethod, siblings] : [anyMethod])
}
