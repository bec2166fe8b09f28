import { folderListing } from "../../files/folder-survey"
import type { RunContext } from "../../driver/driver"
import { AFTER_STOP, notesText, TASK_OPENING } from "../guidance"
import { fromOwner, fromReins, REINS_MARK, type Entry } from "./conversation"
import type { Memory } from "./memory"

/** Characters for each token of the window. */
const SHARE = { listing: 0.2, recap: 0.5 }
const LONGEST = { listing: 4000, recap: 16_000 }

/**
 * Begins a task in the conversation with what the model would otherwise guess at. It stands there,
 * and not in the system prompt, so that a server can reuse all that came before.
 */
export async function openTask(context: RunContext, memory: Memory, windowTokens: number) {
  const { task, scene } = context
  const room = (part: keyof typeof SHARE) => Math.min(LONGEST[part], windowTokens * SHARE[part])
  if (!memory.taskId) task.rememberWords(memory.conversation.flatMap(ownersOwnWords))
  const recap = task.bySchedule ? task.recap(room("recap")) : ""
  if (task.bySchedule) memory.conversation = recap ? [fromOwner(fromReins(recap))] : []

  const listing = await folderListing(scene, room("listing"))
  const parts = [
    task.followsStop && AFTER_STOP,
    notesText(task.notes()),
    `Today is ${new Date().toDateString()}. Your folder is ${scene.folder}. Paths start there.`,
    listing && `Your folder holds:\n${listing}`,
  ].filter(Boolean)
  // Without Reins' mark, which a weak model would copy into its first answer.
  const text = [...parts, TASK_OPENING].join("\n\n")
  const latest = memory.conversation.findLast((entry) => entry.from === "owner" && entry.isOpening)
  const isNews = task.followsStop || text !== latest?.text
  memory.taskId = task.id
  if (isNews) memory.conversation.push({ from: "owner", text, isOpening: true })
  memory.save()
}

const ownersOwnWords = ({ from, text }: Entry) =>
  from === "owner" && !text.startsWith(REINS_MARK) ? [text] : []
