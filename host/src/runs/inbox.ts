import { EventEmitter } from "node:events"
import { isoTime, type UnreadCause } from "@reins/protocol"
import type { InstructionClaim } from "../driver/driver"
import { takeBackAttachments } from "../files/uploads"
import { uploadsFolder } from "../state/agent-folders"
import {
  closeInstruction,
  eraseInstruction,
  unreadInstructions,
  type StoredInstruction,
} from "../store/instructions"
import { saveQuestion } from "../store/questions"
import type { Services } from "./services"
import type { Transcript } from "./transcript"

interface Entry extends StoredInstruction {
  claimed?: boolean
  /** Taken back while claimed. That takes effect if the claim is released. */
  unwanted?: boolean
}

const fromOwner = ({ kind }: Entry) => kind !== "notice"

/**
 * All that a run has yet to read, oldest first: instructions, notes on denials, and notices.
 * `read` is for the owner's words alone.
 */
export class Inbox extends EventEmitter<{ unread: []; read: [] }> {
  private entries: Entry[]

  constructor(
    private readonly services: Pick<Services, "journal" | "roster" | "clock" | "stateFolder">,
    private readonly agentId: string,
    private readonly transcript: Transcript,
  ) {
    super()
    this.entries = unreadInstructions(services.journal, agentId)
  }

  get hasUnread(): boolean {
    return this.entries.length > 0
  }

  get hasOwnersWords(): boolean {
    return this.entries.some(fromOwner)
  }

  get ownersIds(): string[] {
    return this.entries.filter(fromOwner).map(({ id }) => id)
  }

  /** Unread, and not already on its way into the model. */
  isWaiting(id?: string): boolean {
    return this.entries.some((entry) => !entry.claimed && (id === undefined || entry.id === id))
  }

  /** The caller stores it. */
  add(instruction: StoredInstruction): void {
    this.entries.push({ ...instruction })
    this.emit("unread")
  }

  takeBack(id: string): void {
    const entry = this.entries.find((candidate) => candidate.id === id)
    if (entry?.claimed) entry.unwanted = true
    else if (entry) this.close([entry], "taken_back")
  }

  /** Drops what was dealt with after the backup that this store was restored from. */
  dropSettled(isSettled: (instruction: StoredInstruction) => boolean): void {
    const { journal } = this.services
    const settled = this.entries.filter((entry) => !entry.claimed && isSettled(entry))
    this.entries = this.entries.filter((entry) => !settled.includes(entry))
    for (const { id } of settled) journal.later(() => eraseInstruction(journal, this.agentId, id))
  }

  claim(): InstructionClaim {
    const claimed = this.entries.filter((entry) => !entry.claimed)
    for (const entry of claimed) entry.claimed = true
    let open = true
    const stillUnread = () => claimed.filter((entry) => this.entries.includes(entry))
    return {
      instructions: claimed.map(({ id, text, kind, files, question, device }) => ({
        id,
        text,
        kind,
        files,
        question,
        device,
      })),
      confirm: (memory) => {
        if (!open) return
        open = false
        this.markRead(stillUnread(), memory)
      },
      release: () => {
        if (!open) return
        open = false
        for (const entry of claimed) entry.claimed = false
        this.close(
          stillUnread().filter((entry) => entry.unwanted),
          "taken_back",
        )
        if (this.isWaiting()) this.emit("unread")
      },
    }
  }

  /** The run is over, so the owner's unread words will stay so. A notice waits for the next run. */
  abandon(): void {
    this.close(this.entries.filter(fromOwner), "run_ended")
  }

  private markRead(entries: Entry[], memory: unknown): void {
    const { journal, roster } = this.services
    if (memory !== undefined) {
      const json = JSON.stringify(memory)
      journal.later(() => roster.saveMemory(this.agentId, json))
    }
    for (const { id, text, device, files, questionId, requestId } of entries.filter(fromOwner)) {
      const about = { messageId: id, callId: requestId, questionId }
      this.transcript.add({ kind: "user_message", text, device, files, ...about })
    }
    this.close(entries, null)
    if (entries.some(fromOwner)) this.emit("read")
    journal.flush()
  }

  /** With no `cause` they were read. */
  private close(entries: Entry[], cause: UnreadCause | null): void {
    const { journal, clock } = this.services
    const readAt = cause ? null : isoTime(clock.now())
    this.entries = this.entries.filter((entry) => !entries.includes(entry))
    for (const { id, asked, files } of entries) {
      if (files && cause === "taken_back") {
        takeBackAttachments(uploadsFolder(this.services.stateFolder, this.agentId), files)
      }
      if (asked && cause === "taken_back") journal.later(() => saveQuestion(journal, asked))
      journal.later(() =>
        closeInstruction(journal, this.agentId, id, { readAt, unreadCause: cause }),
      )
    }
  }
}
