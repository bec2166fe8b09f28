import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import { useFocusEffect } from "@react-navigation/native"
import ScrollText from "lucide-react-native/icons/scroll-text"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useCallback, useEffect, useMemo, useRef, type Ref } from "react"
import { useShallow } from "zustand/react/shallow"
import { EmptyState, LoadingState, ProblemState, Screen, showProblem } from "@/components"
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
  usePendingRequests,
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
  const stretch = useTranscript(agentId)
  const { steps, draft, behind, known, problem, view } = stretch
  const name = useAgents((state) => state.byId[agentId]?.name ?? "")
  const startedAt = useAgents((state) => state.byId[agentId]?.startedAt ?? "")
  const offline = useConnection((state) => state.link === "offline")
  const pending = usePendingRequests(agentId)
  const messages = useInstructions(
    useShallow(({ byId }) => Object.values(byId).filter((one) => one.agentId === agentId)),
  )
  const entries = useMemo(
    () => entriesOf({ steps, draft, behind, pending, messages, startedAt }),
    [steps, draft, behind, pending, messages, startedAt],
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
  const failed = messages.some((message) => message.state === "failed" && isOpen(message))
  const news = pending.length > 0 ? "jumpToRequest" : failed ? "jumpToFailure" : "jump"
  return <StepList key={view} {...{ ref, agentId, stretch, entries, news }} />
}

export function TranscriptScreen({
  route,
  navigation,
}: BottomTabScreenProps<AgentTabParams, "Transcript">) {
  const agentId = useAgentId()
  const list = useRef<StepListHandle>(null)
  const showEnd = useCallback(() => list.current?.jumpToLatest(), [])

  useEffect(() => openTranscript(agentId), [agentId])
  // Whoever answers the last request wants to see what comes of it.
  const answeringLast = useRequests((state) => {
    const [only, another] = pendingOf(state, agentId)
    return !!only && !another && only.id in state.answering
  })
  useEffect(() => {
    if (answeringLast) showEnd()
  }, [answeringLast, showEnd])

  const step = Number(route.params?.step)
  useEffect(() => {
    if (!Number.isInteger(step)) return
    navigation.setParams({ step: undefined })
    void showStep(agentId, step).then((problem) => problem && showProblem(problem))
  }, [agentId, step, navigation])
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
