import type { TranscriptStep } from "@reins/protocol"
import Check from "lucide-react-native/icons/check"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Loader from "lucide-react-native/icons/loader"
import Lock from "lucide-react-native/icons/lock"
import MessageCircleQuestion from "lucide-react-native/icons/message-circle-question-mark"
import Square from "lucide-react-native/icons/square"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Undo from "lucide-react-native/icons/undo-2"
import { StyleSheet, View } from "react-native"
import { useShallow } from "zustand/react/shallow"
import { Card, Glyph, Text } from "@/components"
import { FoldedText } from "@/components/steps/FoldedText"
import { Markdown } from "@/components/steps/Markdown"
import { CutMark, Note } from "@/components/steps/parts"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { useAgents, useOnline } from "@/models"
import { scopeName, useUndone } from "@/models/undone"
import { duration, layout, space, typeScale } from "@/theme"
import { shortPath } from "@/utils/actionText"
import { linesOf } from "@/utils/previewRows"
import { outputText, tookText } from "@/components/steps/stepText"
import { clockTime } from "@/utils/time"
import { proseText } from "@/utils/visibleText"
import { CallDecision, OUTCOME_GLYPHS } from "./CallDecision"
import { ChangesLine } from "./ChangesLine"

const LIVE = { lines: 6, chars: 600 }

function partsOf(steps: TranscriptStep[]) {
  const outputs = steps.filter(({ kind }) => kind === "output")
  const decision = steps.findLast(({ kind }) => kind === "decision")
  return {
    call: steps.find(({ kind }) => kind === "tool_call"),
    decision,
    allowed: decision?.outcome === "allowed" || decision?.outcome === "auto_allowed",
    outputs,
    ending: outputs.at(-1),
  }
}
type Parts = ReturnType<typeof partsOf>

function glyphOf({ call, decision, allowed, outputs, ending }: Parts) {
  if (call?.questionId) return MessageCircleQuestion
  if (ending?.stopped) return Square
  if (outputs.some(({ failed }) => failed)) return TriangleAlert
  if (ending?.undid) return Undo
  if (allowed) return Check
  if (decision?.outcome) return OUTCOME_GLYPHS[decision.outcome]
  return ending ? Check : Ellipsis
}

function kindOf({ call, ending }: Parts): string {
  if (ending?.undid) return t(`undo.undid.${scopeName(ending.undid)}`)
  const { actionType, questionId } = call ?? {}
  return [
    questionId ? t("transcript.question") : t(`transcript.kind.${call ? "tool_call" : "output"}`),
    actionType && t(`requests.actionType.${actionType}`),
    ending?.ms !== undefined && tookText(ending.ms),
  ]
    .filter(Boolean)
    .join(" · ")
}

function Elapsed({ since }: { since: string }) {
  const ms = useRelayNow() - Date.parse(since)
  return ms < duration.tick ? null : ` · ${t("transcript.running", { time: tookText(ms) })}`
}

function LiveOutput({ text }: { text: string }) {
  const end = linesOf(text.slice(-LIVE.chars)).slice(-LIVE.lines).join("\n")
  return (
    <Text testID="live-output" preset="caption">
      {proseText(end)}
    </Text>
  )
}

interface Props {
  steps: [TranscriptStep, ...TranscriptStep[]]
  /** The end of its output so far. */
  live?: string
  note?: string
}

/** A tool call with its decision and its output. Any of the three may be missing. */
export function CallCard({ steps, live, note }: Props) {
  const [first] = steps
  const { agentId, callId, runId } = first
  const online = useOnline()
  const { home, folder, working } = useAgents(
    useShallow(({ byId }) => {
      const { home, folder, kind, status, runId: current } = byId[agentId] ?? {}
      // A script performs its own calls, so nothing says when one has ended.
      const busy = kind !== "script" && (status === "running" || status === "waiting")
      return { home, folder, working: busy && current === runId }
    }),
  )
  const parts = partsOf(steps)
  const { call, decision, allowed, outputs, ending } = parts
  // A command that rules let begin has no decision until it ends.
  const running = online && working && !ending && (decision ? allowed : live !== undefined)
  const undone = useUndone(agentId, { callId })
  const glyph = running ? Loader : undone ? Undo : glyphOf(parts)
  const { actionType, text = t("transcript.call") } = call ?? {}
  const ofFile = actionType === "file_write" || actionType === "file_delete"
  const changes = outputs.findLast((output) => output.changes?.total)?.changes
  return (
    <Card testID="call">
      <View style={looks.head}>
        <View style={looks.firstLine}>
          <Glyph icon={glyph} tone={glyph === TriangleAlert ? "danger" : "plain"} />
        </View>
        <View style={layout.fill}>
          {call?.questionId ? (
            <Markdown owner={call.id} text={text} />
          ) : (
            <FoldedText
              exact
              owner={call?.id ?? `title ${first.id}`}
              preset="body"
              lines={4}
              text={ofFile && home && folder ? shortPath(text, { home, folder }) : text}
            />
          )}
        </View>
        <View style={looks.firstLine}>
          <Text preset="caption">{clockTime(first.at)}</Text>
        </View>
      </View>
      <Text preset="caption" style={looks.kind}>
        {kindOf(parts)}
        {running && <Elapsed since={(decision ?? first).at} />}
      </Text>
      {running && !!live && <LiveOutput text={live} />}
      {outputs.map(({ id, text, failed, stopped }) =>
        text.trim() ? (
          <FoldedText
            key={id}
            owner={id}
            text={outputText(text)}
            tone={failed && !stopped ? "danger" : "dim"}
          />
        ) : null,
      )}
      {steps.some(({ truncated }) => truncated) && <CutMark />}
      {changes && <ChangesLine agentId={agentId} scope={{ callId }} changes={changes} />}
      {ending?.irreversible && <Note icon={Lock} text={t("undo.irreversible")} />}
      {ending?.stopped && <Note icon={Square} tone="plain" text={t("transcript.cutOff")} />}
      {decision && <CallDecision step={decision} note={note} />}
    </Card>
  )
}

const looks = StyleSheet.create({
  head: { flexDirection: "row", gap: space.xs },
  firstLine: {
    minHeight: typeScale.body.lineHeight,
    alignSelf: "flex-start",
    justifyContent: "center",
  },
  kind: { marginTop: -space.xxs },
})
