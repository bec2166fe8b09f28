import type { ApprovalRequest } from "@reins/protocol"
import type { Review } from "@reins/rules"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import MessageSquare from "lucide-react-native/icons/message-square"
import { useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Button, ChangeList, ConfinementNote, Text } from "@/components"
import { LossSummary } from "@/components/changes/LossSummary"
import { Picture } from "@/components/Picture"
import { Consequences, isBestTried } from "@/components/requests/Consequences"
import { TrialNote } from "@/components/requests/TrialNote"
import { ChoiceCard } from "@/components/rules/ChoiceOffer"
import { t } from "@/i18n"
import { keepOutOf, useAgent, useKeeping } from "@/models"
import { layout, space } from "@/theme"
import { isCommand } from "@/utils/actionText"
import { lossCount } from "@/utils/losses"
import { ActionInFull } from "./ActionInFull"
import { Lead } from "./Lead"
import { CorrectedMail } from "./MailCorrection"
import { MarkPurchase } from "./MarkPurchase"
import { OutcomeCard } from "./OutcomeCard"
import { PageSend } from "./PageSend"
import { RiskCard } from "./RiskCard"
import { WhyCard } from "./WhyCard"

interface Props {
  request: ApprovalRequest
  review: Review
  closed: boolean
  tappable: { disabled: boolean; held: boolean }
  onNote: () => void
  /** The way to correct a mail. */
  correction?: ReactNode
}

/** A diff says more of one file than a list of one row does. */
export const listsChanges = ({ changes, preview }: ApprovalRequest) =>
  !!changes?.total && !(preview.kind === "diff" && changes.total <= 1)

/** A request that stands on its words. The risk comes first, so that no length can hide it. */
export function WordsBody({ request, review, closed, tappable, onNote, correction }: Props) {
  const agent = useAgent(request.agentId)
  return (
    <>
      {closed && <OutcomeCard request={request} />}
      <Lead request={request} />
      {!closed && <LossSummary request={request} />}
      <RiskCard request={request} review={review} />
      {!!request.picture && !request.fields && (
        <Picture dataUri={request.picture} label={t("requests.picture")} />
      )}
      {!closed && (
        <TrialNote request={request} primary={isBestTried(request, review)} {...tappable} />
      )}
      {request.fields ? (
        <PageSend request={request} readAs={review.actionType} />
      ) : (
        <ActionInFull request={request} readAs={review.actionType} />
      )}
      <CorrectedMail request={request} />
      <MarkPurchase request={request} review={review} />
      {!closed && (
        <>
          {correction}
          <WhyCard agentId={request.agentId} review={review} />
          <Button
            {...tappable}
            preset="link"
            icon={MessageSquare}
            label={t("review.denyWithNote")}
            onPress={onNote}
          />
          {agent && <ChoiceCard once agent={agent} />}
          {agent && <ConfinementNote agent={agent} />}
        </>
      )}
    </>
  )
}

/** A request whose changes are known. They are the preview, and the command is a tap away. */
export function ChangesBody({ request, review, closed }: Props) {
  const { id, agentId, changes, revision } = request
  const agent = useAgent(agentId)
  const [unfolded, setUnfolded] = useState(false)
  // The summary gets shorter as files are unticked, which must not move the next tick.
  const [summaryHeight, setSummaryHeight] = useState(0)
  const unticked = useKeeping(request)
  // One loss and nothing else is a matter of Allow or Deny.
  const hasChoice = !closed && !!changes && lossCount(changes) > 0 && changes.total > 1
  const keeping = hasChoice
    ? { paths: unticked, onChange: (paths: string[]) => keepOutOf(request, paths) }
    : request.except && { paths: request.except }
  const what = isCommand(request) ? "Command" : "Action"
  const header = (
    <>
      {closed && <OutcomeCard request={request} />}
      <View
        style={[layout.stack, hasChoice && unticked.length > 0 && { minHeight: summaryHeight }]}
        onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}
      >
        <Lead request={request} />
        <View testID="risk" style={layout.tight}>
          {!closed && <LossSummary request={request} />}
          <Consequences request={request} review={review} />
        </View>
      </View>
      <Button
        preset="link"
        icon={unfolded ? ChevronDown : ChevronRight}
        label={t(`review.${unfolded ? "hide" : "show"}${what}`)}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        style={styles.toggle}
      />
      {unfolded && <ActionInFull request={request} readAs={review.actionType} />}
      {unfolded && !closed && <WhyCard agentId={agentId} review={review} />}
      {hasChoice && <Text preset="caption">{t("losses.untick")}</Text>}
    </>
  )
  // The computer drops the changes of a request that was not allowed.
  const kept = ["pending", "allowed", "auto_allowed"].includes(request.status)
  return (
    <ChangeList
      key={revision}
      agentId={agentId}
      changes={changes}
      scope={kept ? { callId: id } : undefined}
      version={revision}
      keeping={keeping}
      unfoldFew={!closed}
      header={header}
      footer={!closed && agent && <ChoiceCard once agent={agent} />}
    />
  )
}

const styles = StyleSheet.create({ toggle: { marginVertical: -space.sm } })
