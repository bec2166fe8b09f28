import { factsText, saidText, usageText, type TranscriptStep } from "@reins/protocol"
import Square from "lucide-react-native/icons/square"
import Undo from "lucide-react-native/icons/undo-2"
import { View } from "react-native"
import { Card, RESULT_GLYPHS, Text } from "@/components"
import { FoldedText } from "@/components/steps/FoldedText"
import { Marked, useMatch } from "@/components/steps/Marked"
import { t } from "@/i18n"
import { useThisDeviceId } from "@/models"
import { useUndone } from "@/models/undone"
import { shownText } from "@/components/steps/stepText"
import { clockTime } from "@/utils/time"
import { visibleLine } from "@/utils/visibleText"
import { ChangesLine } from "./ChangesLine"

const bare = (text: string) => text.trim().replace(/\.$/, "").toLowerCase()

/** How a task ended, or that the agent was stopped, with Reins' own facts on it. */
export function EndingRow({ step }: { step: TranscriptStep }) {
  const { id, agentId, runId, taskId, at, result, changes, facts, said, usage } = step
  // The line of changes says what happened to files.
  const known = facts && factsText(facts, { withFiles: !facts.files })
  const text = shownText(step, useThisDeviceId())
  const title = result ? t(`transcript.result.${result}`) : text
  // Why a task is unfinished is among its facts.
  const saysMore = result !== "unfinished" && bare(text) !== "" && bare(text) !== bare(title)
  const match = useMatch(id)
  const scope = taskId ? { taskId } : { runId }
  const undone = useUndone(agentId, scope)
  return (
    <View testID="ending">
      <Marked match={saysMore ? undefined : match}>
        <Card
          icon={undone ? Undo : result ? RESULT_GLYPHS[result] : Square}
          title={undone && result ? t(`undo.undoneResult.${undone}`, { result: title }) : title}
          tone={result === "failed" || result === "unfinished" ? "danger" : "plain"}
          aside={clockTime(at)}
        >
          {!!known && <Text>{known}</Text>}
          {saysMore && <FoldedText owner={id} text={text} preset="body" />}
          {!!changes?.total && <ChangesLine agentId={agentId} scope={scope} changes={changes} />}
          {!!said && <Text preset="caption">{saidText(visibleLine(said))}</Text>}
          {usage && <Text preset="caption">{usageText(usage)}</Text>}
        </Card>
      </Marked>
    </View>
  )
}
