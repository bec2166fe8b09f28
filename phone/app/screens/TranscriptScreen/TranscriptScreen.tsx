import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import { useFocusEffect } from "@react-navigation/native"
import ScrollText from "lucide-react-native/icons/scroll-text"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useCallback, useEffect, useMemo, useRef, type Ref } from "react"
import { useShallow } from "zustand/react/shallow"
import { EmptyState, LoadingState, ProblemState, Screen, showProblem } from "@/components"
import { foldAll } from "@/components/steps/FoldedText"
import { t } from "@/i18n"
import {
  isOpen,
  loadInstructions,
  openTranscript,
  pendingOf,
  showLatest,
  showStep,
  useAgents,
  useConnection,
  useInstructions,
  useOpenQuestions,
  usePendingRequests,
  useQuestions,
  useRequests,
  useTranscript,
} from "@/models"
import { useAgentId, type AgentTabParams } from "@/routes"
import { relayLink } from "@/services/socket"
import { Composer } from "./Composer"
import { entriesOf } from "./entries"
import { markInView } from "./failureNotices"
import { StepList, type StepListHandle } from "./StepList"

function Steps({ agentId, ref }: { agentId: string; ref: Ref<StepListHandle> }) {
  const held = useTranscript(agentId)
  const { steps, draft, liveOutput, behind, known, problem, view } = held
  const foundId = held.found?.id
  const answers = useQuestions((state) => state.answers)
  const name = useAgents((state) => state.byId[agentId]?.name ?? "")
  const startedAt = useAgents((state) => state.byId[agentId]?.startedAt ?? "")
  const offline = useConnection((state) => state.link === "offline")
  // A script's activity is only its latest line again.
  const activity = useAgents(({ byId: { [agentId]: agent } }) =>
    !offline && agent?.status === "running" && agent.kind !== "script" ? agent.activity : undefined,
  )
  const pending = usePendingRequests(agentId)
  const questions = useOpenQuestions(agentId)
  const instructions = useInstructions(
    useShallow(({ byId }) => Object.values(byId).filter((one) => one.agentId === agentId)),
  )
  const entries = useMemo(
    () =>
      entriesOf({
        steps,
        draft,
        liveOutput,
        behind,
        pending,
        questions,
        instructions,
        answers,
        foundId,
        activity,
        startedAt,
      }),
    [
      steps,
      draft,
      liveOutput,
      behind,
      pending,
      questions,
      instructions,
      answers,
      foundId,
      activity,
      startedAt,
    ],
  )

  if (!known && !offline) {
    if (!problem) return <LoadingState />
    return <ProblemState problem={problem} onRetry={() => void showLatest(agentId)} />
  }
  if (entries.length === 0) {
    return known ? (
      <EmptyState
        icon={ScrollText}
        text={t("transcript.empty")}
        hint={t("transcript.emptyHint", { name })}
      />
    ) : (
      <EmptyState
        icon={WifiOff}
        text={t("transcript.notKept")}
        hint={t("transcript.notKeptHint")}
      />
    )
  }
  const failed = instructions.some(
    (instruction) => instruction.state === "failed" && isOpen(instruction),
  )
  const asks = pending.length > 0 ? "jumpToRequest" : questions.length > 0 && "jumpToQuestion"
  const atTheEnd = asks || (failed ? "jumpToFailure" : "jump")
  return <StepList key={view} {...{ ref, agentId, held, entries, atTheEnd }} />
}

export function TranscriptScreen({
  route,
  navigation,
}: BottomTabScreenProps<AgentTabParams, "Transcript">) {
  const agentId = useAgentId()
  const list = useRef<StepListHandle>(null)
  const showEnd = useCallback(() => list.current?.jumpToLatest(), [])

  useEffect(() => openTranscript(agentId), [agentId])
  useEffect(() => foldAll, [])
  // Whoever answers the last request wants to see what comes of it.
  const answeringLast = useRequests((state) => {
    const [only, another] = pendingOf(state, agentId)
    return !!only && !another && only.id in state.answering
  })
  useEffect(() => {
    if (answeringLast) showEnd()
  }, [answeringLast, showEnd])

  const { found: id = "", words = "" } = route.params ?? {}
  const step = Number(route.params?.step)
  useEffect(() => {
    if (!Number.isInteger(step)) return
    navigation.setParams({ step: undefined, found: undefined, words: undefined })
    void showStep(agentId, step, { id, words }).then((problem) => problem && showProblem(problem))
  }, [agentId, step, id, words, navigation])
  useEffect(() => {
    const load = () => void loadInstructions(agentId)
    load()
    return relayLink.onConnected(load)
  }, [agentId])
  useFocusEffect(useCallback(() => markInView(agentId), [agentId]))

  return (
    <Screen preset="fixed" footer={<Composer key={agentId} agentId={agentId} onSent={showEnd} />}>
      <Steps key={agentId} ref={list} agentId={agentId} />
    </Screen>
  )
}
