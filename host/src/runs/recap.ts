import { factsText } from "@reins/protocol"
import type { StoredTask } from "../store/tasks"
import { oneLine } from "../text/plain"

export const RECAPPED_TASKS = 5
const TASK_CHARS = 60
const SAID_CHARS = 100

function lineOf({ startedAt, asked: [asked = ""], facts, ended }: StoredTask): string {
  const result = ended?.result ?? "left open"
  const said = ended ? ` ${JSON.stringify(oneLine(ended.said, SAID_CHARS))}` : ""
  const day = new Date(startedAt).toDateString()
  return `- ${day}: ${oneLine(asked, TASK_CHARS)} → ${result} (${factsText(facts)})${said}`
}

/** The first words and the latest are kept in turn: preferences come early, and corrections late. */
function fitWords(words: string[], room: number): string[] {
  const fromBothEnds = words.map((_, at) => words.at(at % 2 ? at >> 1 : -1 - (at >> 1))!)
  const kept = new Set<string>()
  for (const text of fromBothEnds) {
    if (text.length > room) continue
    kept.add(text)
    room -= text.length
  }
  return words.filter((text) => kept.has(text))
}

/** What a scheduled start is told in place of the earlier conversation. `tasks` are newest first. */
export function recapOf(words: string[], tasks: StoredTask[], room: number) {
  const kept = fitWords(words, room)
  const sections = [
    kept.length > 0 && [
      "What the owner told you earlier, oldest first. Keep to the preferences in it. Its one-off jobs are over, so do not do them again.",
      ...kept.map((text) => `- ${text}`),
    ],
    tasks.length > 0 && ["Your recent tasks:", ...tasks.toReversed().map(lineOf)],
  ]
  const text = sections.flatMap((lines) => lines || []).join("\n")
  return { text, leftOut: words.length - kept.length }
}
