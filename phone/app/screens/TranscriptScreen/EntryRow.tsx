import type { TranscriptStep } from "@reins/protocol"
import Loader from "lucide-react-native/icons/loader"
import { memo, useMemo, useRef } from "react"
import { View } from "react-native"
import { shallow } from "zustand/shallow"
import { QuestionCard, RequestCard, Text } from "@/components"
import { Markdown } from "@/components/steps/Markdown"
import { MatchContext, type Match } from "@/components/steps/Marked"
import { Copyable, CutMark, Note } from "@/components/steps/parts"
import { styles } from "@/components/steps/styles"
import { t } from "@/i18n"
import type { Found } from "@/models"
import { layout } from "@/theme"
import { clockTime, dayAndTime } from "@/utils/time"
import { proseLine } from "@/utils/visibleText"
import { BurstRow } from "./BurstRow"
import { CallCard } from "./CallCard"
import { EndingRow } from "./EndingRow"
import type { Entry } from "./entries"
import { HandOffRow } from "./HandOffRow"
import { InstructionRow, ReadInstruction } from "./InstructionRow"
import { OutputBlock } from "./OutputBlock"

function Stamp({ step: { at, kind, failed } }: { step: TranscriptStep }) {
  const what = failed ? t("transcript.failure") : t(`transcript.kind.${kind}`)
  return <Text preset="caption">{t("transcript.stamp", { time: clockTime(at), what })}</Text>
}

function content(entry: Entry) {
  switch (entry.type) {
    case "run":
      return (
        <View style={layout.row}>
          <View style={styles.line} />
          <Text preset="caption">{t("transcript.run", { time: dayAndTime(entry.at) })}</Text>
          <View style={styles.line} />
        </View>
      )
    case "thought": {
      const [step] = entry.steps
      return (
        <View testID="thought" style={styles.lines}>
          <Stamp step={step} />
          <Copyable holdsLinks text={step.text}>
            <Markdown text={step.text} owner={step.id} />
          </Copyable>
          {step.truncated && <CutMark />}
        </View>
      )
    }
    case "draft":
      return (
        <View testID="draft" style={styles.lines}>
          <Text preset="caption">{t("transcript.writing")}</Text>
          <Markdown text={entry.text} />
        </View>
      )
    case "activity":
      return <Note icon={Loader} text={proseLine(entry.text)} />
    case "output": {
      const [step] = entry.steps
      if (step.from) return <HandOffRow step={step} />
      return (
        <View testID="output" style={styles.lines}>
          <Stamp step={step} />
          <OutputBlock steps={entry.steps} />
          {entry.steps.at(-1)?.truncated && <CutMark />}
        </View>
      )
    }
    case "call":
      return <CallCard steps={entry.steps} live={entry.live} note={entry.note} />
    case "ending":
      return <EndingRow step={entry.steps[0]} />
    case "said":
      return <ReadInstruction step={entry.steps[0]} />
    case "instruction":
      return <InstructionRow instruction={entry.instruction} />
    case "request":
      return <RequestCard request={entry.request} />
    case "question":
      return <QuestionCard question={entry.question} />
    case "burst":
      return <BurstRow steps={entry.steps} />
    case "end":
      return null
  }
}

interface Props {
  entry: Entry
  /** Set on the row that a search led to. */
  found?: Found
  /** Told how far down that row its mark is. */
  onMarked(key: string, y: number): void
}

// Entries are made anew with each batch of steps, from the same records.
const alike = ({ entry: a, found }: Props, next: Props) =>
  found === next.found &&
  shallow(a.steps, next.entry.steps) &&
  shallow({ ...a, steps: null }, { ...next.entry, steps: null })

export const EntryRow = memo(function EntryRow({ entry, found, onMarked }: Props) {
  const row = useRef<View>(null)
  const { key } = entry
  const match = useMemo(
    (): Match | undefined =>
      found && {
        owner: found.id,
        words: found.words,
        onMarked: (mark) =>
          row.current && mark.measureLayout(row.current, (_x, y) => onMarked(key, y)),
      },
    [found, key, onMarked],
  )
  return (
    <View ref={row} collapsable={!found}>
      <MatchContext value={match}>{content(entry)}</MatchContext>
    </View>
  )
}, alike)
