import type { ApprovalRequest } from "@reins/protocol"
import MessageSquare from "lucide-react-native/icons/message-square"
import { useState } from "react"
import { Countdown, IconButton, LoadingState, ProblemState, Screen } from "@/components"
import { useObstacle } from "@/hooks/useObstacle"
import { useOpenedRequest } from "@/hooks/useOpenedRequest"
import { useReview } from "@/hooks/useReview"
import { useSteady } from "@/hooks/useSteady"
import { t } from "@/i18n"
import { useAgent, useAsTicked, useHost } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { editionOf } from "@/utils/actionText"
import { dayAndTime } from "@/utils/time"
import { AnswerButtons } from "./AnswerButtons"
import { CorrectMail } from "./MailCorrection"
import { NoteSheet } from "./NoteSheet"
import { ChangesBody, listsChanges, WordsBody } from "./ReviewBody"
import { useAnswer } from "./useAnswer"

function Review({ request }: { request: ApprovalRequest }) {
  const agent = useAgent(request.agentId)
  const host = useHost(agent?.hostId)
  const ticked = useAsTicked(request)
  const review = useReview(ticked)
  const answering = useAnswer(request)
  const found = useObstacle(request)
  const obstacle = answering.given ? null : found
  // Neither the second half of a double tap on Review, nor a tap as a trial ends, lands on Allow.
  const steady = useSteady(editionOf(request))
  const [noting, setNoting] = useState(false)

  const closed = obstacle === "decided" || obstacle === "expired"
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
  const answers = { request, answering, obstacle }
  const tappable = { disabled: !!obstacle, held: !steady || !!answering.given }
  const footer = !closed && (
    <>
      <AnswerButtons {...answers} review={review} held={tappable.held} />
      <NoteSheet {...answers} name={name ?? ""} open={noting} onClose={() => setNoting(false)} />
    </>
  )
  const onNote = () => setNoting(true)
  const listed = listsChanges(request)
  // Under 10,000 changes it could not be found, and above them it would push the deletes down.
  const actions = listed && !closed && (
    <IconButton
      {...tappable}
      icon={MessageSquare}
      label={t("review.denyWithNote")}
      onPress={onNote}
    />
  )
  const Body = listed ? ChangesBody : WordsBody
  return (
    <Screen preset={listed ? "fixed" : "scroll"} header={{ ...header, actions }} footer={footer}>
      <Body
        correction={request.mail && <CorrectMail {...answers} />}
        request={ticked}
        {...{ review, closed, tappable, onNote }}
      />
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
