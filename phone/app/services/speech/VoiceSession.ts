import { DURATIONS, type Clock } from "@reins/protocol"
import type { Listening, Recogniser, SpeechFault } from "./recogniser"

/** `talking` and `finishing` are hold-to-talk; `asleep` and `awake` are continuous mode. */
export type VoicePhase = "off" | "talking" | "finishing" | "asleep" | "awake"

export interface VoiceState {
  phase: VoicePhase
  /** The words that would be sent if the owner stopped speaking now. */
  heard: string
  fault?: SpeechFault
}

/** "Hey Reins", in each way that a recogniser spells it. */
const WAKE_WORD = /\bhey[\s,.!]+(?:rein|rain|reign|raine|rayne)['’]?s\b[\s,.!?:]*/i
const LEADING_WAKE_WORD = new RegExp(`^${WAKE_WORD.source}`, "i")

/** In continuous mode, a pause this long ends a sentence. */
export const SENTENCE_PAUSE = 1500
/** How long a recogniser gets to hand over the last words. */
const LAST_WORDS_WAIT = 3000
/** A recogniser that has just ended refuses to start at once. */
const RESTART_GAP = 200

interface Parts {
  recogniser: Pick<Recogniser, "listen">
  clock: Clock
  onChange(state: VoiceState): void
}

/** Decides when the microphone is open, and which words become an instruction. */
export class VoiceSession {
  private state: VoiceState = { phase: "off", heard: "" }
  private listening?: Listening
  /** The current recording began before the wake word, so only what follows it counts. */
  private needsWakeWord = false
  private deliver?: (sentence: string) => void
  private readonly timers = new Map<"sentence" | "silence", () => void>()

  constructor(private readonly parts: Parts) {}

  deliverTo(deliver: (sentence: string) => void): void {
    this.deliver = deliver
  }

  press(): void {
    if (this.state.phase === "off") this.begin("talking")
  }

  release(): void {
    if (this.state.phase !== "talking") return
    this.become({ phase: "finishing" })
    if (this.listening) this.finishRecording()
    else this.recordingEnded()
  }

  converse(): void {
    if (this.state.phase === "off") this.begin("asleep")
  }

  /** Closes the microphone, and drops what has not been sent. */
  stop(fault?: SpeechFault): void {
    this.timers.forEach((cancel) => cancel())
    this.timers.clear()
    this.listening?.cancel()
    this.listening = undefined
    this.become({ phase: "off", heard: "", fault })
  }

  private begin(phase: VoicePhase): void {
    this.become({ phase, heard: "", fault: undefined })
    this.record()
  }

  private record(): void {
    // A recogniser may end by itself while the button is held. Its words so far are kept.
    const before = this.state.heard
    let last = ""
    this.needsWakeWord = this.state.phase === "asleep"
    this.listening = this.parts.recogniser.listen({
      onText: (text) => {
        if (text !== last) this.hear(`${before} ${text}`.trim())
        last = text
      },
      onEnd: (fault) => {
        this.listening = undefined
        if (fault) this.stop(fault)
        else this.recordingEnded()
      },
    })
  }

  private hear(text: string): void {
    const { phase } = this.state
    if (phase === "talking" || phase === "finishing") return this.become({ heard: text })
    this.schedule("sentence", SENTENCE_PAUSE, () => this.finishRecording())
    const wake = (this.needsWakeWord ? WAKE_WORD : LEADING_WAKE_WORD).exec(text)
    // A recogniser can also take the wake word back, once it has heard more.
    if (this.needsWakeWord && !wake) return this.become({ phase: "asleep", heard: "" })
    this.become({ phase: "awake", heard: wake ? text.slice(wake.index + wake[0].length) : text })
    this.schedule("silence", DURATIONS.voiceSilence, () => {
      this.needsWakeWord = true
      this.become({ phase: "asleep", heard: "" })
    })
  }

  private finishRecording(): void {
    this.schedule("sentence", LAST_WORDS_WAIT, () => {
      this.listening?.cancel()
      this.listening = undefined
      this.recordingEnded()
    })
    this.listening?.finish()
  }

  private recordingEnded(): void {
    const { phase, heard } = this.state
    if (phase === "finishing") this.stop()
    else this.schedule("sentence", RESTART_GAP, () => this.record())
    if (phase === "talking") return
    this.become({ heard: "" })
    if (/[\p{L}\p{N}]/u.test(heard)) this.deliver?.(heard)
  }

  private schedule(name: "sentence" | "silence", ms: number, task: () => void): void {
    this.timers.get(name)?.()
    this.timers.set(name, this.parts.clock.after(ms, task))
  }

  private become(change: Partial<VoiceState>): void {
    this.state = { ...this.state, ...change }
    this.parts.onChange(this.state)
  }
}
