import type { TranscriptStep } from "@reins/protocol"
import { useContext } from "react"
import { FoldedText } from "@/components/steps/FoldedText"
import { MatchContext } from "@/components/steps/Marked"

/** A whole block of one-line steps shows unfolded, so that a script's latest line is in view. */
const OUTPUT_LINES = 20

/** Steps of loose output as one text. The one that a search led to stands apart, to be marked. */
export function OutputBlock({ steps }: { steps: TranscriptStep[] }) {
  const match = useContext(MatchContext)
  const at = steps.findIndex(({ id }) => id === match?.owner)
  const groups =
    at < 0 ? [steps] : [steps.slice(0, at), steps.slice(at, at + 1), steps.slice(at + 1)]
  return groups.map(
    (group, index) =>
      group[0] && (
        <FoldedText
          key={index}
          owner={group[0].id}
          text={group.map(({ text }) => text.replace(/\n$/, "")).join("\n")}
          lines={OUTPUT_LINES}
          tone={group[0].failed ? "danger" : "plain"}
        />
      ),
  )
}
