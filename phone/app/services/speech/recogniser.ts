import type { Permission } from "@/services/permission"

export type SpeechFault = "denied" | "unsupported" | "failed"

export interface Listener {
  /** Everything heard since `listen`, as now understood. */
  onText(text: string): void
  /** Called once, unless cancelled. Hearing nothing is not a fault. */
  onEnd(fault?: SpeechFault): void
}

export interface Listening {
  /** Stops recording. The last words may still arrive before `onEnd`. */
  finish(): void
  cancel(): void
}

/** Speech to text on this device. Audio never leaves it. */
export interface Recogniser {
  isSupported(): Promise<boolean>
  /** A browser may have to download its English first. Call `install` from a tap. */
  pack?: { isMissing(): Promise<boolean>; install(): Promise<boolean> }
  permission(): Promise<Permission>
  askPermission(): Promise<Permission>
  listen(listener: Listener): Listening
}

/** The phones' recognisers and the browsers' share these error codes. */
export function faultOf(code: string): SpeechFault | undefined {
  if (["no-speech", "speech-timeout", "aborted"].includes(code)) return undefined
  if (code === "not-allowed") return "denied"
  return ["language-not-supported", "service-not-allowed"].includes(code) ? "unsupported" : "failed"
}

export const joinWords = (parts: string[]) => parts.join(" ").replace(/\s+/g, " ").trim()
