import type { ApprovalRequest } from "@reins/protocol"
import { review, RuleIndex } from "@reins/rules"
import { useMemo, useState } from "react"
import { Countdown, LoadingState, ProblemState, Screen, Tappable, Text } from "@/components"
import { useOpenedRequest } from "@/hooks/useOpenedRequest"
import { t } from "@/i18n"
import { useObstacle } from "@/hooks/useObstacle"
import { useAgent, useHost, useRuleBook } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { relayClock } from "@/services/socket"
import { space } from "@/theme"
import { dayAndTime } from "@/utils/time"
import { visibleLine } from "@/utils/visibleText"
import { ActionInFull } from "./ActionInFull"
import { AnswerButtons } from "./AnswerButtons"
import { DenyWithNote } from "./DenyWithNote"
import { OutcomeCard } from "./OutcomeCard"
import { RiskCard } from "./RiskCard"
import { useAnswer } from "./useAnswer"
import { WhyCard } from "./WhyCard"

const SUMMARY_LINES = 2
const ONE_LINER = /^.{0,160}$/

const isOneLiner = ({ target, moreTargets, preview }: ApprovalRequest) =>
  ONE_LINER.test(target) && ONE_LINER.test(preview.body) && !moreTargets?.length

/** The agent's own words, quoted, and kept short so that they cannot crowd out the action. */
function Summary({ text }: { text: string }) {
  const [whole, setWhole] = useState(false)
  return (
    <Tappable aria-expanded={whole} hitSlop={space.sm} onPress={() => setWhole(!whole)}>
      <Text preset="strong" numberOfLines={whole ? undefined : SUMMARY_LINES}>
        {t("review.summary", { summary: visibleLine(text) })}
      </Text>
    </Tappable>
  )
}

function Review({ request }: { request: ApprovalRequest }) {
  const agent = useAgent(request.agentId)
  const host = useHost(agent?.hostId)
  const book = useRuleBook(request.agentId)
  const obstacle = useObstacle(request)
  const answering = useAnswer(request)
  const reading = useMemo(
    () =>
      review(book?.index ?? new RuleIndex(), request, { ...request.scene, now: relayClock.now() }),
    [book, request],
  )

  const closed = (obstacle === "decided" || obstacle === "expired") && !answering.given
  const name = agent?.name
  const header = {
    leave: "close" as const,
    title: name ? t(closed ? "review.asked" : "review.asks", { name }) : t("review.title"),
    // The time goes first, since a long host name is cut short.
    subtitle: (
      <>
        {closed ? (
          dayAndTime(request.createdAt)
        ) : (
          <Countdown until={request.expiresAt} phrase={(time) => t("review.expiresIn", { time })} />
        )}
        {host && ` · ${host.name}`}
      </>
    ),
  }
  const answers = { request, answering, obstacle: answering.given ? null : obstacle }
  // A long action must not push its own risk out of sight.
  const riskFirst = reading.risks.length > 0 && !isOneLiner(request)
  const summary = request.summary.trim()

  return (
    <Screen header={header} footer={!closed && <AnswerButtons {...answers} reading={reading} />}>
      {closed && <OutcomeCard request={request} />}
      {!request.target.trim().startsWith(summary) && <Summary text={summary} />}
      {riskFirst && <RiskCard risks={reading.risks} />}
      <ActionInFull request={request} readAs={reading.actionType} />
      {!riskFirst && <RiskCard risks={reading.risks} />}
      {!closed && <WhyCard agentId={request.agentId} reading={reading} book={book} />}
      {!closed && <DenyWithNote {...answers} name={name ?? ""} />}
    </Screen>
  )
}

export function RequestReviewScreen({ route }: ScreenPropsOf<"RequestReview">) {
  const { request, problem, retry } = useOpenedRequest(route.params.requestId)
  if (request) return <Review request={request} />
  return (
    <Screen header={{ title: t("review.title"), leave: "close" }}>
      {problem ? <ProblemState problem={problem} onRetry={retry} /> : <LoadingState />}
    </Screen>
  )
}
