// What Reins tells every model, built in or outside.
import type { SandboxMode } from "@reins/protocol"
import type { UnreadInstruction } from "../driver/driver"

export const ON_QUESTIONS =
  "The owner is away and may not see your words. When you need a choice or a fact from them, call ask_owner: a question in plain text never reaches them."

const REACHING_FURTHER =
  "Name any other folder that a command needs in `folders`. Set `unconfined` only for what must reach the system itself, such as sudo, ssh, printing or a job that outlives its command."

export const ON_COMMANDS: Record<SandboxMode, string> = {
  overlay: `Commands run in a sandbox, and the owner judges their file changes before those land, so one script for the whole job is welcome. Deletes always ask. ${REACHING_FURTHER}`,
  read_only: `Commands run in a sandbox. Keep those that change files simple enough to judge at a glance. ${REACHING_FURTHER}`,
  none: "Keep commands simple enough to judge at a glance.",
}

/** An instruction with what came with it: the question that it answers, and its files. */
export function instructionText({ text, question, files = [], device }: UnreadInstruction): string {
  const from = device?.limited
    ? [
        `[Reins: from ${JSON.stringify(device.name)}, a family member. The owner's instructions come first.]`,
      ]
    : []
  const answer = question ? `Answer to your question "${question}": ${text}` : text
  return [...from, answer, ...files.map((path) => `Attached: ${path}`)].join("\n")
}

export const NO_PICTURES =
  "This model does not take pictures, so it was given only the file's path."
export const PICTURE_NOT_SHOWN = "[The picture itself is not shown to you.]"

export const AFTER_STOP =
  "The owner stopped your last task, which denied whatever was waiting for an answer. Do not go on with it unless told to."

export const TASK_OPENING = "Use your tools to do what the owner says next."

export const notesText = (notes: string) =>
  notes && `Your notes from earlier tasks, which the owner may have corrected:\n${notes}`
