import type { RuleDraft, Scene } from "@reins/protocol"
import { LIMITS, fitsBytes } from "@reins/protocol/limits"
import { escapePattern } from "../patterns/glob"
import {
  isCommand,
  type CommandNeed,
  type Need,
  type NetworkNeed,
  type Reading,
  type Script,
} from "../needs/needs"
import { UNKNOWN, hasMark } from "../patterns/marks"
import { patternOfWords } from "../patterns/shell-pattern"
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
import { namesProgram } from "../verdict/cover"
import { proposal } from "./proposal"
import { proposeWrite } from "./write-proposals"

const MOST_FOLDERS = 64
const MOST_PROPOSALS = 100

export function pinsOf(scripts: (Script | undefined)[]): Pick<RuleDraft, "scriptPins"> {
  const pins = scripts.flatMap((script) =>
    script?.pin ? [[script.path, script.pin] as const] : [],
  )
  return pins.length > 0 ? { scriptPins: Object.fromEntries(pins) } : {}
}

const fitsLimits = ({ draft }: Proposal) => fitsBytes(draft.pattern, LIMITS.patternBytes)

/** Each proposal once; null when some part has none. */
export function merged(parts: (Proposal | null)[]): Proposal[] | null {
  const proposals = new Map<string, Proposal>()
  for (const next of parts) {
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

export const proposeParts = (needs: Need[], scene: Scene) =>
  merged(needs.map((need) => proposeFor(need, scene)))

export function proposeWhole({ wholes: [whole], needs }: Reading, scene: Scene): Proposal[] | null {
  if (whole === undefined) return null
  const commands = needs.filter(isCommand)
  const draft = commandDraft(escapePattern(whole), commands)
  const asking = commands.find(({ lentBy }) => lentBy === "call")
  const within = asking && foldersFor(asking, scene)
  return merged([proposal(within ? { ...draft, within } : draft, null)])
}

function commandDraft(pattern: string, needs: CommandNeed[]): RuleDraft {
  const unconfined = needs.some(
    (need) => need.needsUnconfinedRule && !namesProgram(pattern, need.unconfinedBy),
  )
  const pins = pinsOf(needs.map(({ script }) => script))
  return { actionType: "shell_command", pattern, ...pins, ...(unconfined && { unconfined }) }
}

export function proposeFor(need: Need, scene: Scene): Proposal | null {
  switch (need.kind) {
    case "command":
      return proposeCommand(need, scene)
    case "write":
      return proposeWrite(need.path, scene)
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
    kept.some(hasMark) ? null : commandDraft(patternOfWords(kept, scene.home) + tail, [need])
  const open = stem === null ? null : draftOf(words.slice(0, stem), " *")
  const within = need.keptToFolders ? foldersFor(need, scene) : undefined
  const narrowed = (draft: RuleDraft) => (within ? { ...draft, within } : draft)
  const spelled = draftOf(words, "")
  const exact = spelled && need.lentBy ? narrowed(spelled) : spelled
  const program = need.caution || need.script ? null : draftOf(words.slice(0, 1), " *")
  if (!open || within === null) return exact && proposal(exact, null, program ? [program] : [])
  return proposal(narrowed(open), exact, program ? [narrowed(program), program] : [])
}

/** The folders that a rule for these paths is kept to; null when none would be narrow. */
export function foldersFor(
  { paths, folders }: Pick<CommandNeed, "paths" | "folders">,
  scene: Scene,
): string[] | null {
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

function proposeCall({ target, path, method, spelled, sends }: NetworkNeed): Proposal | null {
  if (hasMark(target)) return null
  const anyMethod: RuleDraft = { actionType: "network_call", pattern: escapePattern(target) }
  // A tunnel hides its method.
  const draft = method === null ? anyMethod : { ...anyMethod, methods: [method] }
  if (sends && method !== null) {
    if (hasMark(path)) return null
    return proposal({ ...draft, pattern: escapePattern(target + (path || "/")) }, null, [draft])
  }
  const labels = target.split(".")
  // `*.co.uk` would be a whole country's sites.
  const hasSiblings = labels.length > 2 && (labels[1]?.length ?? 0) > 3
  const siblings = { ...draft, pattern: ["*", ...labels.slice(1)].join(".") }
  const offersSiblings = hasSiblings && spelled === 0 && !isAddress(target)
  return proposal(draft, null, offersSiblings ? [anyMethod, siblings] : [anyMethod])
}
