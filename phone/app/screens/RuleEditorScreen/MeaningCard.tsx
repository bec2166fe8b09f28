import type { ApprovalRequest, RuleDraft } from "@reins/protocol"
import { judge, review, RuleIndex, withScriptPins } from "@reins/rules"
import Check from "lucide-react-native/icons/check"
import Hand from "lucide-react-native/icons/hand"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useMemo } from "react"
import { View } from "react-native"
import { Card, Text } from "@/components"
import { FactLine } from "@/components/FactLine"
import { breadthOf, lineOf, pinNoteOf, sentenceOf } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import { rulesInPlay, type RuleBook } from "@/models"
import { relayClock } from "@/services/socket"
import { homePath, visibleLine } from "@/utils/visibleText"
import type { Subject } from "./ruleForm"

interface CoverProps {
  book: RuleBook
  request: ApprovalRequest
  drafts: RuleDraft[]
}

/** Judged as the host will: together with the agent's other rules. */
function Coverage({ book, request, drafts }: CoverProps) {
  const { verdict, reason } = useMemo(() => {
    const now = relayClock.now()
    const index = new RuleIndex([...rulesInPlay(book, [request], now), ...drafts])
    return judge(index, request, { ...request.scene, now })
  }, [book, request, drafts])
  const { stillAsks } = useMemo(
    () => review(book.index, request, { ...request.scene, now: relayClock.now() }),
    [book, request],
  )
  const covers = verdict === "allow"
  return (
    <View role="status">
      <FactLine
        icon={covers ? Check : Hand}
        text={t(covers ? "rules.editor.covers" : "rules.editor.misses")}
      >
        <Text preset="caption" numberOfLines={covers ? 1 : undefined}>
          {covers
            ? lineOf(homePath(request.target, request.scene.home))
            : request.status === "pending"
              ? t("rules.editor.missesHelp", { reason: visibleLine(reason) })
              : visibleLine(reason)}
        </Text>
        {covers && !!stillAsks && <Text preset="caption">{stillAsks}</Text>}
      </FactLine>
    </View>
  )
}

export function MeaningCard({ subject, drafts }: { subject: Subject; drafts: RuleDraft[] }) {
  const { agent, book, request } = subject
  const { name } = agent
  // The relay pins a rule's scripts in this way when it saves it.
  const pinned = useMemo(
    () => drafts.map((draft) => (request ? withScriptPins(draft, request, request.scene) : draft)),
    [drafts, request],
  )
  const pinNote = pinNoteOf(pinned, agent.home)
  const warning = breadthOf(drafts)?.kind
  return (
    <Card testID="meaning">
      {drafts.map((draft, place) => (
        <Text key={place}>{sentenceOf(draft, agent)}</Text>
      ))}
      {!!pinNote && <Text preset="caption">{pinNote}</Text>}
      {warning && (
        <FactLine
          icon={TriangleAlert}
          tone="danger"
          text={t(`rules.${warning}.warning`, { name })}
        />
      )}
      {request && <Coverage book={book} request={request} drafts={pinned} />}
    </Card>
  )
}
