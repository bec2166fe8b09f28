import type { RuleDraft, Scene } from "@reins/protocol"
import { escapePattern } from "../patterns/glob"
import { BELOW, NAME, UNKNOWN, hasMark } from "../patterns/marks"
import { codeSpans, guardedSpans, secretSpans, startupSpans } from "../places/guarded"
import {
  commonFolderOf,
  isTooBroad,
  knownFolderOf,
  liesIn,
  parentOf,
  shortenHome,
  treeAround,
} from "../places/paths"
import type { UncoveredWrite } from "../sandbox/judge-changes"
import type { Proposal } from "../types"
import { proposal } from "./proposal"

/** The write rule for a path, whose marks become wildcards. */
export function writeDraft(path: string, { home }: Scene): RuleDraft {
  const pattern = escapePattern(shortenHome(path, home))
    .replaceAll(NAME, "*")
    .replaceAll(BELOW, "**")
    .replace(/\s$|\n/g, "?")
  return { actionType: "file_write", pattern }
}

export function proposeWrite(path: string, scene: Scene): Proposal | null {
  if (path.includes(UNKNOWN)) return null
  const draftOf = (text: string) => writeDraft(text, scene)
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

/** One rule for each tree that a command's changes lie in, and one for each guarded place or rewrite. */
export function proposeChanges(writes: UncoveredWrite[], scene: Scene): (Proposal | null)[] {
  const proposals: (Proposal | null)[] = []
  const trees = new Map<string, Set<string>>()
  for (const { path, newContent, rewrites } of writes) {
    const tree = path[0] === "/" ? treeAround(path, scene) : undefined
    if (rewrites) {
      proposals.push(hasMark(path) ? null : proposal(writeDraft(path, scene), null))
    } else if (tree === undefined || guardedSpans(path, newContent).length > 0) {
      proposals.push(proposeWrite(path, scene))
    } else {
      const folder = path.endsWith(BELOW) ? path : parentOf(path)
      trees.set(tree, (trees.get(tree) ?? new Set()).add(folder))
    }
  }
  for (const [tree, folders] of trees) {
    const common = commonFolderOf([...folders].map(knownFolderOf))
    const depth = folders.size === 1 && folders.has(common) ? NAME : BELOW
    const wider = [common, tree].map((folder) => writeDraft(`${folder}/${BELOW}`, scene))
    proposals.push(proposal(writeDraft(`${common}/${depth}`, scene), null, wider))
  }
  return proposals
}
