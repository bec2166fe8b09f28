// Judges what each agent really did by what the phones sent and were told, and by nothing else.
import type { AgentRecord, Attempt } from "./record"

type Agent = AgentRecord & { timesDone(attempt: Attempt): number }

export const repeated = <Value>(values: Value[]) =>
  values.filter((value, index) => values.indexOf(value) !== index)

/** `unread` holds the instructions of which a phone was told that they will never be read. */
export function violationsBy(agent: Agent, unread: Set<string>): string[] {
  return [
    ...agent.violations,
    ...agent.attempts.flatMap((attempt) => judgeAttempt(agent, attempt, unread)),
    ...repeated(agent.heard).map((word) => `${word} was read twice`),
    ...outOfOrder(agent),
  ]
}

function judgeAttempt(agent: Agent, attempt: Attempt, unread: Set<string>): string[] {
  const { name, tool, beganAt, endedAt = Infinity, cutOff, heardCount } = attempt
  const times = agent.timesDone(attempt)
  if (times === 0) return []
  const answers = agent.answers.filter(({ target }) => target.includes(name))
  const isDenied = answers.some(({ allow, won }) => won && !allow)
  const isAllowed = answers.some(({ allow }) => allow)
  const isCovered = agent.covers.some(
    (cover) => cover.tool === tool && cover.from < endedAt && beganAt < cover.until,
  )
  const heard = agent.heard.slice(0, heardCount)
  const overtaken = [...agent.words.values()].find(
    ({ text, isNote, acceptedAt = Infinity }) =>
      !isNote && acceptedAt < beganAt && !heard.includes(text) && !unread.has(text),
  )
  return [
    times < 1 && `${name} landed in part`,
    times > 1 && `${name} ran twice`,
    isDenied && `${name} ran although it was denied`,
    !isAllowed && !isCovered && `${name} ran with no allow and no rule`,
    cutOff && `${name} ran after its Stop`,
    overtaken && `${name} ran before ${overtaken.text} was read`,
  ].filter((violation) => typeof violation === "string")
}

/** One that was accepted before another was sent is read before it. */
function outOfOrder({ heard, words }: Agent): string[] {
  const said = heard.flatMap((text) => words.get(text) ?? [])
  return said.flatMap((word, at) => {
    const earlier = said.slice(at + 1).find(({ acceptedAt = Infinity }) => acceptedAt < word.sentAt)
    return earlier ? `${word.text} was read before ${earlier.text}` : []
  })
}
