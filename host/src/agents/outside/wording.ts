// All that Reins says to an outside agent's model.
import type { SandboxMode } from "@reins/protocol"
import { bounded } from "../../text/bounded-text"
import type { UnreadInstruction } from "../../driver/driver"
import { instructionText, ON_COMMANDS, ON_QUESTIONS } from "../guidance"
import type { OutsideDefinition } from "./program"

const CALL_CHARS = 300

export function briefingFor(
  { driver, folder, standingInstructions }: OutsideDefinition,
  sandbox: SandboxMode = "none",
): string {
  const whereabouts =
    `You work through Reins, which lets the owner approve your actions from a phone. Your folder is ${folder}: ` +
    "commands start there and relative paths count from there. Ignore any other working directory you were told of. " +
    "Act only through the reins tools. If the folder has an AGENTS.md, CLAUDE.md or GEMINI.md, read it first."
  return paragraphs(
    driver === "preset" && whereabouts,
    driver === "preset" && ON_COMMANDS[sandbox],
    driver === "preset" && ON_QUESTIONS,
    standingInstructions && `Standing instructions from the owner:\n${standingInstructions}`,
  )
}

// The owner's text never opens a prompt, where an agent would take a leading slash for a command.
export const taskText = (task: string) => `Task from the owner:\n${task}`

const HEADINGS = {
  instruction: "Instruction from the owner",
  note: "The owner denied your action, and said",
  notice: "Notice from Reins",
}

export const instructionsText = (instructions: UnreadInstruction[]) =>
  paragraphs(
    ...instructions.map(
      (each) => `${HEADINGS[each.kind ?? "instruction"]}:\n${instructionText(each)}`,
    ),
  )

export const steeringText = (instructions: UnreadInstruction[]) =>
  paragraphs(instructionsText(instructions), "Acknowledge this in one line before you act again.")

export const GO_ON =
  "Your last turn was cut short. Go on with the task, changed as the owner has said. " +
  "Check what an unfinished action did before you repeat it."

export const callText = (tool: string, input: unknown, outcome: string) =>
  `- ${tool} ${bounded(JSON.stringify(input), CALL_CHARS)}: ${outcome}`

export const recapText = (prompt: string, callsMade: string[]) =>
  paragraphs(
    prompt,
    callsMade.length > 0 && `You have since made these calls:\n${callsMade.join("\n")}`,
  )

export const MAY_BE_REPEATED = "Some of this may have reached you before. Act on it only once."

export const END_YOUR_TURN =
  "[Reins: call no more tools, and end your turn. The owner's next message follows it.]"

export const paragraphs = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join("\n\n")
