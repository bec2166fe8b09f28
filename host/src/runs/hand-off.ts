import { randomUUID } from "node:crypto"
import { nameKey } from "@reins/protocol"
import type { HandOffs } from "../driver/hand-offs"
import { landAttachments, storePiece } from "../files/uploads"
import { uploadsFolder } from "../state/agent-folders"
import { saveHandOff, waitingHandOffs } from "../store/hand-offs"
import { schedulesOf } from "../store/schedules"
import type { Services } from "./services"
import type { Tasks } from "./tasks"

/** How many agents may pass work on, one to the next, before a person is asked. */
const LONGEST_CHAIN = 3
const MOST_WAITING = 20

/** One that has never run does. One that was stopped stays so until a person starts it. */
export function takesHandOffs({ journal, roster }: Services, agentId: string): boolean {
  const agent = roster.byId(agentId)
  if (!agent?.definition || schedulesOf(journal, agentId).some(({ paused }) => paused)) return false
  return agent.state !== "stopped" || agent.runId === null
}

function whyAsk(chain: string[], { id, handle }: { id: string; handle: string }) {
  if (chain.includes(id)) return `This work has come back round to ${handle}`
  if (chain.length > LONGEST_CHAIN)
    return `This work has already passed through ${chain.length} agents`
  return undefined
}

export function handOffsOf(
  services: Services,
  sender: { agentId: string; name: string; tasks: Tasks },
): HandOffs {
  const { journal, roster, home, stateFolder } = services
  const chain = () => [...(sender.tasks.current.chain ?? []), sender.agentId]
  const requireTaking = (id: string, name: string) => {
    journal.flush()
    if (!takesHandOffs(services, id))
      throw new Error(`"${name}" is stopped, and only the owner can start it.`)
    if (waitingHandOffs(journal).filter(({ agentId }) => agentId === id).length >= MOST_WAITING) {
      throw new Error(`"${name}" already has ${MOST_WAITING} hand-offs waiting.`)
    }
  }
  return {
    find(name) {
      const others = roster
        .list()
        .filter(({ id, definition }) => definition && id !== sender.agentId)
      const found = others.find(({ handle }) => nameKey(handle) === nameKey(name))
      if (!found) {
        const names = others.map(({ handle }) => handle).join(", ") || "none"
        throw new Error(`No other agent on this computer is named "${name}". The others: ${names}.`)
      }
      requireTaking(found.id, found.handle)
      return { id: found.id, name: found.handle, askAnyway: whyAsk(chain(), found) }
    },
    send({ id, name, askAnyway }, text, files) {
      requireTaking(id, name)
      const uploads = uploadsFolder(stateFolder, id)
      const attachments = files.map(({ name, content }) => {
        const uploadId = randomUUID()
        storePiece(uploads, { uploadId, offset: 0, base64: content.toString("base64") })
        return { uploadId, name, bytes: content.length }
      })
      const { folder } = roster.known(id).definition!
      const landed = landAttachments(uploads, { home, folder, stateFolder }, attachments)
      // The owner has just been asked, so the count begins again.
      const passedBy = askAnyway ? [sender.agentId] : chain()
      const from = {
        kind: "agent",
        id: sender.agentId,
        name: sender.name,
        chain: passedBy,
      } as const
      journal.commit(() => saveHandOff(journal, id, { from, text, files: landed }))
      roster.emit("handedOff")
    },
  }
}
