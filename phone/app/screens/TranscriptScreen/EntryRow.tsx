import type { TranscriptStep } from "@reins/protocol"
import { memo } from "react"
import { View } from "react-native"
import { shallow } from "zustand/shallow"
import { RequestCard, Text } from "@/components"
import { t } from "@/i18n"
import { layout } from "@/theme"
import { clockTime, dayAndTime } from "@/utils/time"
import { CallCard } from "./CallCard"
import type { Entry } from "./entries"
import { InstructionRow, ReadInstruction } from "./InstructionRow"
import { Markdown } from "./Markdown"
import { Copyable, CutMark, FoldedText } from "./parts"
import { RushRow } from "./RushRow"
import { styles } from "./styles"

/** A whole block of one-line steps shows unfolded, so that a script's latest line is in view. */
const OUTPUT_LINES = 20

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
            <Markdown text={step.text} />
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
    case "output": {
      const [step] = entry.steps
      const text = entry.steps.map((one) => one.text.replace(/\n$/, "")).join("\n")
      const tone = step.failed ? "danger" : "plain"
      return (
        <View testID="output" style={styles.lines}>
          <Stamp step={step} />
          <FoldedText owner={entry.key} text={text} lines={OUTPUT_LINES} tone={tone} />
          {entry.steps.at(-1)?.truncated && <CutMark />}
        </View>
      )
    }
    case "call":
      return <CallCard steps={entry.steps} />
    case "said":
      return <ReadInstruction step={entry.steps[0]} />
    case "instruction":
      return <InstructionRow message={entry.message} />
    case "request":
      return <RequestCard request={entry.request} position={entry.place} />
    case "rush":
      return <RushRow steps={entry.steps} />
    case "end":
      return null
  }
}

interface Props {
  entry: Entry
  /** The step that a search led to. */
  found: boolean
}

// Entries are made anew with each batch of steps, from the same records.
const alike = ({ entry: a, found }: Props, next: Props) =>
  found === next.found &&
  shallow(a.steps, next.entry.steps) &&
  shallow({ ...a, steps: null }, { ...next.entry, steps: null })

export const EntryRow = memo(function EntryRow({ entry, found }: Props) {
  return <View style={found && styles.found}>{content(entry)}</View>
}, alike)
