import { EventEmitter } from "node:events"
import { isoTime, type Instruction, type UnreadCause } from "@reins/protocol"
import type { InstructionClaim, UnreadInstruction } from "../driver/driver"
import { closeInstruction, recordReceipt, unreadInstructions } from "../store/instructions"
import type { Services } from "./services"
import type { Transcript } from "./transcript"

interface Entry extends UnreadInstruction {
  claimed?: boolean
  /** Taken back while claimed. That takes effect if the claim is released. */
  unwanted?: boolean
}

/**
 * Stores an instruction together with its receipt, and says whether it is new. A repeat only gets
 * its receipt again. One that the owner has already seen fail is dropped.
 */
export function storeInstruction(
  { journal, clock }: Services,
  { id, agentId, text, deliverBy }: Instruction,
  unreadCause: UnreadCause | null,
): boolean {
  let stored = false
  journal.commit(() => {
    if (recordReceipt(journal, agentId, id) || clock.now() > Date.parse(deliverBy)) return
    journal
      .sql(
        `insert into instructions (agent_id, id, text, ack_at, unread_cause)
         select id, ?, ?, ?, ? from agents where id = ?`,
      )
      .run(id, unreadCause ? "" : text, isoTime(clock.now()), unreadCause, agentId)
    stored = recordReceipt(journal, agentId, id)
  })
  return stored
}

/** A run's unread instructions, oldest first. */
export class Inbox extends EventEmitter<{ unread: []; read: []; closed: [] }> {
  private entries: Entry[]

  constructor(
    private readonly services: Services,
    private readonly agentId: string,
    private readonly transcript: Transcript,
  ) {
    super()
    this.setMaxListeners(0)
    this.entries = unreadInstructions(services.journal, agentId)
  }

  get hasUnread(): boolean {
    return this.entries.length > 0
  }

  /** Unread, and not already on its way into the model. */
  isWaiting(id?: string): boolean {
    return this.entries.some((entry) => !entry.claimed && (id === undefined || entry.id === id))
  }

  deliver(instruction: Instruction): boolean {
    if (!storeInstruction(this.services, instruction, null)) return false
    this.entries.push({ id: instruction.id, text: instruction.text })
    this.emit("unread")
    return true
  }

  takeBack(id: string): void {
    const entry = this.entries.find((candidate) => candidate.id === id)
    if (entry?.claimed) entry.unwanted = true
    else if (entry) this.close([entry], "taken_back")
  }

  claim(): InstructionClaim {
    const claimed = this.entries.filter((entry) => !entry.claimed)
    for (const entry of claimed) entry.claimed = true
    let open = true
    const stillUnread = () => claimed.filter((entry) => this.entries.includes(entry))
    return {
      instructions: claimed.map(({ id, text }) => ({ id, text })),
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

  /** The run is over, so what is unread will stay so. */
  abandon(): void {
    this.close(this.entries, "run_ended")
    this.emit("closed")
  }

  private markRead(entries: Entry[], memory: unknown): void {
    const { journal, roster } = this.services
    if (memory !== undefined) {
      const json = JSON.stringify(memory)
      journal.later(() => roster.saveMemory(this.agentId, json))
    }
    for (const { id, text } of entries) {
      this.transcript.add({ kind: "user_message", text, messageId: id })
    }
    this.close(entries, null)
    if (entries.length > 0) this.emit("read")
    journal.flush()
  }

  /** With no `cause` they were read. */
  private close(entries: Entry[], cause: UnreadCause | null): void {
    const { journal, clock } = this.services
    const readAt = cause ? null : isoTime(clock.now())
    this.entries = this.entries.filter((entry) => !entries.includes(entry))
    for (const { id } of entries) {
      journal.later(() =>
        closeInstruction(journal, this.agentId, id, { readAt, unreadCause: cause }),
      )
    }
  }
}
