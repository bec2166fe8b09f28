import {
  joinedNotice,
  needsAnswer,
  outcomeNotice,
  questionNotice,
  questionTag,
  requestNotice,
  requestTag,
  type Agent,
  type Notice,
  type ToPhone,
} from "@reins/protocol"
import { headlineOf, review, RuleIndex } from "@reins/rules"
import { t } from "@/i18n"
import { useAccount, useAgents, useDevices, useRequests, useSession } from "@/models"
import { reportFault } from "@/services/crashReports"
import { pushGateway } from "@/services/push"
import { relayClock, relayLink, type FrameOf } from "@/services/socket"
import { announce, withdraw } from "./announce"
import { answerTap } from "./answerTap"

/** Registers the account for notifications exactly while it has Pro. */
function followAccount(): () => void {
  let registered: string | null | undefined
  const follow = () => {
    const { role } = useSession.getState()
    const { user } = useAccount.getState()
    // Until the session is read, last run's notifications may still be wanted.
    if (role === "starting") return
    const wanted = role === "owner" && user?.isPro ? user.id : null
    if (wanted === registered) return
    registered = wanted
    ;(wanted ? pushGateway.register(wanted) : pushGateway.unregister()).catch(reportFault)
  }
  follow()
  const stops = [useAccount.subscribe(follow), useSession.subscribe(follow)]
  return () => stops.forEach((stop) => stop())
}

const nameOf = (agentId: string) =>
  useAgents.getState().byId[agentId]?.name ?? t("notifications.anAgent")

/** Turns one session's frames into notices, each once. */
class NoticeWatch {
  /** Unset until the first snapshot: what waits then is not news. */
  private openTags?: Set<string>
  private readonly agents = new Map<string, Agent>()

  hear(frame: ToPhone): void {
    switch (frame.type) {
      case "snapshot":
        return this.catchUp(frame)
      case "request.new": {
        const { request } = frame
        const waits = request.id in useRequests.getState().pending
        if (!waits || this.openTags?.has(requestTag(request.id))) return
        const { risks } = review(new RuleIndex(), request, {
          ...request.scene,
          now: relayClock.now(),
        })
        const reading = { headline: headlineOf(request), risks }
        return this.open(requestNotice(request, nameOf(request.agentId), reading))
      }
      case "request.updated":
        if (frame.request.status !== "pending") this.close(requestTag(frame.request.id))
        return
      case "question.new":
        return this.open(questionNotice(frame.question, nameOf(frame.question.agentId)))
      case "question.closed":
        return this.close(questionTag(frame.questionId))
      case "agent.status":
        return this.compare(frame.agent)
      case "agent.removed":
      case "host.removed":
        return withdraw(({ agentId }) => !!agentId && !(agentId in useAgents.getState().byId))
      case "devices.changed":
        if (frame.joined && frame.joined.id !== useDevices.getState().thisId) {
          announce(joinedNotice(frame.joined))
        }
    }
  }

  private catchUp({ pendingIds, questions = [], agents }: FrameOf<"snapshot">): void {
    const tags = new Set([
      ...pendingIds.map(requestTag),
      ...questions.map(({ id }) => questionTag(id)),
    ])
    this.openTags = new Set([...(this.openTags ?? tags)].filter((tag) => tags.has(tag)))
    withdraw((notice) => notice.kind === "closed" || (needsAnswer(notice) && !tags.has(notice.tag)))
    for (const question of questions) this.hear({ type: "question.new", question })
    agents.forEach((agent) => this.compare(agent))
  }

  private open(notice: Notice): void {
    if (this.openTags?.has(notice.tag)) return
    this.openTags?.add(notice.tag)
    announce(notice)
  }

  private close(tag: string): void {
    if (this.openTags?.delete(tag)) withdraw((notice) => notice.tag === tag)
  }

  private compare(agent: Agent): void {
    const before = this.agents.get(agent.id)
    this.agents.set(agent.id, agent)
    if (!before) return
    const { attention, result, activity, taskFacts: facts } = agent
    const hasEnded = result !== before.result || agent.taskId !== before.taskId
    if (attention && attention.at !== before.attention?.at && attention.kind !== "unfinished") {
      announce(outcomeNotice(agent, attention.kind, attention.cause, facts))
    } else if (hasEnded && (result === "done" || result === "unfinished")) {
      announce(outcomeNotice(agent, result, activity, facts))
    }
  }
}

/** Tells the owner what needs them, and acts on their taps. Returns a function that stops it. */
export function watchNotices(): () => void {
  let watch = new NoticeWatch()
  const stops = [
    followAccount(),
    useSession.subscribe(({ role }, before) => {
      if (role === before.role || before.role === "starting") return
      watch = new NoticeWatch()
      withdraw(() => true)
    }),
    relayLink.onBatch((frames) => frames.forEach((frame) => watch.hear(frame))),
    pushGateway.onNotification((tap) => void answerTap(tap)),
  ]
  return () => stops.forEach((stop) => stop())
}
