const SECOND = 1000
const MINUTE = 60 * SECOND
const KB = 1024
const MB = 1024 * KB

export const LIMITS = {
  targetBytes: 64 * KB,
  previewBytes: MB,
  patternBytes: 64 * KB,
  shellDepth: 64,
  rulesPerAgent: 10_000,
  pendingPerAgent: 100,
  signInTries: 5,
  stepChars: 20_000,
  instructionChars: 4000,
  summaryChars: 500,
  activityChars: 200,
  nameChars: 64,
  searchChars: 200,
  noteChars: 2000,
  listItems: 100,
  listItemChars: 200,
  dashboardWidgets: 12,
  photoEdgePixels: 2048,
  photoBytes: 5 * MB,
  pageItems: 1000,
  /** Changes that a request or a step carries. The rest are paged from the computer. */
  listedChanges: 100,
  /** Paths that one Allow leaves out. */
  exceptions: 10_000,
  choices: 10,
  attachments: 10,
  attachmentBytes: 25 * MB,
  /** Of a table that the phone shows. */
  tableColumns: 40,
  filePieceBytes: 512 * KB,
  /** One socket message. A full preview can grow sixfold when written as JSON. */
  largeBodyBytes: 8 * MB,
  socketMessageBytes: 16 * MB,
} as const

export const DURATIONS = {
  request: 10 * MINUTE,
  pairingCode: 10 * MINUTE,
  signInCode: 10 * MINUTE,
  /** How long before Pro ends the owner is told. */
  proWarning: 3 * 24 * 60 * 60 * SECOND,
  instructionAck: 15 * SECOND,
  expiredGrantListed: 24 * 60 * MINUTE,
  restTimeout: 10 * SECOND,
  /** How long the relay waits for a computer's answer. An undo may take `undo`. */
  computerCall: 8 * SECOND,
  undo: 10 * MINUTE,
  /** How long deleted and replaced files are kept. */
  keptFiles: 30 * 24 * 60 * MINUTE,
  /** Phones and hosts ping this often. */
  heartbeat: 8 * SECOND,
  /** A link that has been silent this long is dead. */
  silence: 20 * SECOND,
  voiceSilence: 30 * SECOND,
} as const

export const GRANT_MINUTES = [15, 60, 480] as const

/** 1, 2, 4 s and so on up to 30 s; `attempt` starts at 0. */
export function reconnectDelay(attempt: number): number {
  return Math.min(SECOND * 2 ** attempt, 30 * SECOND)
}

export function fitsBytes(text: string, limit: number): boolean {
  if (text.length > limit) return false
  // A UTF-16 unit is at most three UTF-8 bytes, so short text needs no encoding.
  return text.length * 3 <= limit || new TextEncoder().encode(text).length <= limit
}
