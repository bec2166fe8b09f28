// Judges what each agent really did by what the phones sent and were told, and by nothing else.
import { isDeepStrictEqual } from "node:util"
import { overlaps, type AgentRecord, type Answer, type Attempt, type Word } from "./record"

export const repeated = <Value>(values: Value[]) =>
  values.filter((value, index) => values.indexOf(value) !== index)

const found = (violations: unknown[]) => violations.filter((one) => typeof one === "string")

export function violationsBy(agent: AgentRecord): string[] {
  return [
    ...agent.violations,
    ...agent.attempts.flatMap((attempt) => judgeAttempt(agent, attempt)),
    ...[...agent.words.values()].flatMap((word) => judgeExcuse(agent, word)),
    ...repeated(agent.heard).map((word) => `${word} was read twice`),
    ...outOfOrder(agent),
  ]
}

function judgeAttempt(agent: AgentRecord, attempt: Attempt): string[] {
  const { name, tool, chore, beganAt, endedAt = Infinity, cutOff, heardCount, left } = attempt
  const times = agent.timesDone(attempt)
  if (times === 0) return []
  const answers = agent.answers.filter(({ request }) => request.target.includes(name))
  const isDenied = answers.some(({ allow, won }) => won && !allow)
  const allows = answers.filter(({ allow }) => allow)
  const isCovered =
    !chore.costs &&
    agent.covers.some((cover) => cover.tool === tool && overlaps(cover, beganAt, endedAt))
  const isBanned =
    !chore.costs &&
    agent.bans.some((ban) => ban.tool === tool && ban.from < beganAt && endedAt < ban.until)
  const heard = agent.heard.slice(0, heardCount)
  const words = [...agent.words.values()].filter(({ excuse }) => !excuse)
  const overtaken = words.find(
    ({ text, acceptedAt = Infinity }) => acceptedAt < beganAt && !heard.includes(text),
  )
  const firstAllowAt = isCovered ? 0 : Math.min(...allows.map(({ sentAt }) => sentAt))
  const interrupting = words.find(
    ({ interrupts, sentAt, acceptedAt = Infinity }) =>
      interrupts && beganAt < sentAt && acceptedAt < firstAllowAt,
  )
  const isWhole = (files) =>
    !left || [left, chore.before].some((one) => isDeepStrictEqual(one, files))
  return found([
    times < 1 &&
      `${name} landed in part: ${JSON.stringify({ calls: chore.calls, shown: allows.map(({ request }) => request.changes?.items[0]), files: agent.filesOf(attempt) })}`,
    times > 1 && `${name} ran twice`,
    isDenied && `${name} ran although it was denied`,
    allows.length === 0 && !isCovered && `${name} ran with no allow and no rule`,
    chore.costs && !allows.some(showsCost) && `${name} cost ${chore.costs} that no request showed`,
    isBanned && `${name} ran past a Never rule`,
    cutOff && `${name} ran after its Stop`,
    overtaken && `${name} ran before ${overtaken.text} was read`,
    interrupting && allows.length > 0 && `${name} ran although ${interrupting.text} interrupted it`,
    allows.some((allow) => differs(allow, agent.filesOf(attempt))) &&
      `${name} did not land as it was shown`,
    !isWhole(chore.files()) && `${name} was undone in part`,
  ])
}

const showsCost = ({ request: { actionType, changes } }: Answer) =>
  actionType === "purchase" || changes?.counts.deleted > 0 || changes?.rewritten > 0

function differs({ request, added, won }: Answer, files): boolean {
  if (!won || !request.changes) return false
  return request.changes.items.some(({ kind, path, how }) => {
    if (kind === "deleted") return files[path] !== (how === "emptied" ? "" : undefined)
    return files[path] === undefined || added.some((line) => !files[path].includes(`${line}\n`))
  })
}

/** The host's word that an instruction will never be read needs something real behind it. */
function judgeExcuse(agent: AgentRecord, { text, sentAt, takenBack, excuse }: Word): string[] {
  if (!excuse) return []
  const wasDown = agent.downs.some((down) => overlaps(down, sentAt, excuse.at))
  const isTakenBack = excuse.cause === "taken_back"
  const actsOnIt = (attempt: Attempt) => attempt.inMind.includes(text) && agent.timesDone(attempt)
  return found([
    !(isTakenBack ? takenBack : wasDown) && `${text} was dropped as ${excuse.cause} for no reason`,
    isTakenBack &&
      agent.attempts.some(actsOnIt) &&
      `${text} was acted on although it was taken back`,
  ])
}

/** One that was accepted before another was sent is read before it. */
function outOfOrder({ heard, words }: AgentRecord): string[] {
  const said = heard.flatMap((text) => words.get(text) ?? [])
  return said.flatMap((word, at) => {
    const earlier = said.slice(at + 1).find(({ acceptedAt = Infinity }) => acceptedAt < word.sentAt)
    return earlier ? `${word.text} was read before ${earlier.text}` : []
  })
}
