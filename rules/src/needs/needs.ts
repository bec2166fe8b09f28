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
  /** Those of them that a redirect gives it, and so are not among its words. */
  inputs?: string[]
  script?: Script
  /** Some of its paths are not its own: other words of the command name them, or the call asks for them. */
  lentBy?: "words" | "call"
  /** Why no wildcard covers some of its words. */
  caution?: string
  /** The words that a proposal is made from. */
  words: string[]
  /** How many of them a useful rule keeps before its ` *`; null where only all of them will do. */
  stem: number | null
  /** It changes or prints files, or runs code, so its proposal is kept to folders. */
  keptToFolders: boolean
  /** It only looks at names. */
  inspectsOnly?: boolean
  /** The program's name in the table, or as it was typed. */
  program: string
  /** Why its words do not tell its whole effect: it runs code, or too little is known of it. */
  untold?: "code" | "unknown"
  /** `only`: it is `rm` or the like, which does nothing else. */
  deletes?: "only" | "also"
  /** It is one of the programs that read or print. */
  looks?: boolean
  /** Those of its paths that it only makes symbolic links to. */
  linkTargets?: string[]
  /** It uses the network. */
  online?: boolean
  /** The program, this one or one that starts it, that cannot work in a sandbox. */
  unconfinedBy?: string
  /** Only a rule with `unconfined` covers it, or one that names `unconfinedBy`. */
  needsUnconfinedRule?: boolean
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
  /** It is only what a word that is not known yet may turn out to be. */
  guessed?: boolean
  /** Too little of its name is known to tell that it is neither code nor guarded. */
  unnamed?: boolean
  /** It puts new content there. */
  content?: boolean
  /** It leaves the file with nothing in it. */
  empties?: boolean
  /** For a delete of something other than files here: what is lost. */
  lost?: string
  /** For a file that leaves its place by a move: where it goes. */
  movedTo?: string
  /** A rule that matches this spelling of the command covers the change too. */
  namedBy?: CommandNeed
}

export interface NetworkNeed {
  kind: "network"
  target: string
  /** `UNKNOWN` where it is hidden, as in a tunnel. */
  path: string
  query: string
  /** How much of the target a pattern must spell out: the name, when it is private. */
  spelled: number
  /** Null when it is not known. */
  method: string | null
  required: boolean
  /** It is anything but a GET or HEAD without a body. */
  sends: boolean
  /** It looks like paying. */
  pays?: boolean
  /** It sends to a site where purchases are watched, so only a rule that names its path covers it. */
  atShop?: boolean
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
  /** It runs outside the sandbox, or would if there were one. */
  unconfined?: boolean
  /** Some of it could not be read. */
  partial?: boolean
  /** It holds code written for this once. */
  oneOff?: boolean
  /** It names a path in scratch, where a link may lead anywhere. */
  usesScratch?: boolean
  /** The places that exist among those that its code spells out. */
  mentioned?: string[]
  /** Where the links lead that a walk through folders comes upon. */
  stumbledOn?: string[]
  /** The hosts that it names to a program which may call them. */
  hosts?: string[]
}

export const isCommand = (need: Need): need is CommandNeed => need.kind === "command"
export const isFileNeed = (need: Need): need is FileNeed =>
  need.kind === "write" || need.kind === "delete"
export const isDelete = (need: Need): need is FileNeed => need.kind === "delete" && need.required

/** A question that no rule answers. */
export const refusal = (text: string, reason: string): Doubt => ({
  kind: "doubt",
  text,
  reason,
  coverable: false,
})

export const isSending = (method: string | null) => method !== "GET" && method !== "HEAD"
