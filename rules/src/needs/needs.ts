import type { Subject } from "../patterns/marks"
import type { Risk } from "../types"

export interface Script {
  path: string
  /** Its content's hash; null when paths are only text. */
  pin: string | null
}

/** One simple command. Words are joined by `GAP`. */
export interface CommandNeed {
  kind: "command"
  text: string
  /** False for what is free, such as a wrapper: only ask and deny rules look at it. */
  required: boolean
  /** An allow rule must match one of these. */
  forms: Subject[]
  /** An ask or deny rule may match any of these. */
  views: (isWatched: (start: string) => boolean) => string[]
  /** Every path it names, resolved. */
  paths: string[]
  /** Those of them known to be folders. */
  folders: string[]
  script?: Script
  /** Why no wildcard covers some of its words. */
  caution?: string
  /** The words that a proposal is made from. */
  words: string[]
  /** How many of them a useful rule keeps before its ` *`; null where only all of them will do. */
  stem: number | null
  /** Whether it changes files, so that its proposal is narrowed to folders. */
  confined: boolean
  /** It only looks at names. */
  inspectsOnly?: boolean
}

export interface FileNeed {
  kind: "write" | "delete"
  /** Links followed. */
  path: string
  /** Before links were followed. */
  written: string
  /** False for a change that its command's rule covers. */
  required: boolean
  /** It reaches all that lies under the path. */
  tree?: boolean
  /** Too little of its name is known to tell that it is neither code nor guarded. */
  unnamed?: boolean
  /** It puts new content there. */
  content?: boolean
  /** For a file that leaves its place by a move: where it goes. */
  movedTo?: string
  /** A rule that matches this spelling of the command covers the change too. */
  namedBy?: CommandNeed
}

export interface NetworkNeed {
  kind: "network"
  target: string
  /** How much of the target a pattern must spell out: the name, when it is private. */
  spelled: number
  /** Null when it is not known. */
  method: string | null
  required: boolean
}

export interface NameNeed {
  kind: "message_send" | "other" | "purchase"
  text: string
}

/** Something that no pattern for a part can cover. */
export interface Doubt {
  kind: "doubt"
  text: string
  reason: string
  /** Whether a rule for exactly the whole request covers it. */
  coverable: boolean
}

export type Need = CommandNeed | FileNeed | NetworkNeed | NameNeed | Doubt

/** All that a request will do. It does not depend on the rules. */
export interface Reading {
  needs: Need[]
  /** The texts that a rule for the whole request may equal, the most useful first. */
  wholes: string[]
  risks: Risk[]
}
