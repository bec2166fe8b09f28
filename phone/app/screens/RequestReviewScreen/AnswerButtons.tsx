import { useNavigation } from "@react-navigation/native"
import { GRANT_MINUTES, type RuleDraft } from "@reins/protocol"
import type { Review } from "@reins/rules"
import Check from "lucide-react-native/icons/check"
import { useState } from "react"
import { View } from "react-native"
import { Button, Chip, Sheet, Text } from "@/components"
import { FactLine } from "@/components/FactLine"
import { isBestTried } from "@/components/requests/Consequences"
import { confirmBreadth } from "@/components/rules/ruleCommands"
import { sentenceOf } from "@/components/rules/ruleText"
import { useNeedsOwner } from "@/hooks/useObstacle"
import { t } from "@/i18n"
import { useAgent, useIsPro, useKeeping, useRuleBook, useIsOwner } from "@/models"
import { layout } from "@/theme"
import { askForPro } from "@/components/askForPro"
import { editionOf } from "@/utils/actionText"
import { someNames } from "@/utils/losses"
import { visibleLine } from "@/utils/visibleText"
import type { AnswerProps } from "./useAnswer"

export function AnswerButtons(props: AnswerProps & { review: Review; held: boolean }) {
  const { request, answering, obstacle, review, held } = props
  const { id: requestId, agentId } = request
  const { given, give } = answering
  const navigation = useNavigation()
  const agent = useAgent(agentId)
  const isOwner = useIsOwner()
  const needsOwner = useNeedsOwner(request, review)
  const isPro = useIsPro()
  const kept = useKeeping(request)
  const rulesKnown = !!useRuleBook(agentId)
  // The sheet closes when a trial changes the request under it.
  const [grantingFor, setGrantingFor] = useState<string>()
  const granting = grantingFor === editionOf(request)
  const setGranting = (open: boolean) => setGrantingFor(open ? editionOf(request) : undefined)
  const drafts = review.proposals.map(({ draft }) => draft)

  const grant = async (minutes: RuleDraft["minutes"]) => {
    setGranting(false)
    if (!(await confirmBreadth(drafts, agent?.name ?? ""))) return
    await give({ allow: true, ruleDraft: drafts.map((draft) => ({ ...draft, minutes })) })
  }
  const openEditor = (more?: { minutes: string }) => {
    setGranting(false)
    navigation.navigate("RuleEditor", { agentId, requestId, ...more })
  }

  // What a running trial finds would be allowed unseen.
  const shared = {
    grow: true,
    disabled: !!obstacle || needsOwner || request.trial === "running",
    held,
  }
  return (
    <>
      {kept.length > 0 && (
        <Text preset="caption" role="status" centred numberOfLines={1}>
          {t("losses.keeping", { names: someNames(kept) })}
        </Text>
      )}
      {obstacle && (
        <Text preset="caption" role="status" centred>
          {t(`requests.obstacle.${obstacle}`)}
        </Text>
      )}
      {needsOwner && !obstacle && (
        <Text preset="caption" role="status" centred>
          {t("settings.access.needsOwner")}
        </Text>
      )}
      {isOwner && (
        <View style={layout.row}>
          <Button {...shared} label={t("review.alwaysAllow")} onPress={() => openEditor()} />
          <Button
            {...shared}
            label={t("review.allowFor")}
            trailing={!isPro && <Chip label={t("common.pro")} />}
            busy={!!given?.ruleDraft}
            disabled={shared.disabled || !rulesKnown}
            onPress={async () => setGranting(drafts.length === 0 || (await askForPro()))}
          />
        </View>
      )}
      <View style={layout.row}>
        <Button
          {...shared}
          label={t("requests.deny")}
          disabled={!!obstacle}
          busy={given?.allow === false}
          onPress={() => give({ allow: false })}
        />
        <Button
          {...shared}
          preset={isBestTried(request, review) ? "outline" : "primary"}
          label={t(kept.length > 0 ? "losses.allowRest" : "requests.allow")}
          busy={given?.allow && !given.ruleDraft}
          onPress={() => give({ allow: true })}
        />
      </View>
      <Sheet
        open={granting && !obstacle}
        title={t("review.allowFor")}
        onClose={() => setGranting(false)}
      >
        {drafts.length === 0 || !agent ? (
          <Text>{visibleLine(review.noProposalReason ?? t("review.nowCovered"))}</Text>
        ) : (
          <>
            <Text tone="dim">{t("review.grantHelp")}</Text>
            {drafts.map((draft, place) => (
              <FactLine key={place} icon={Check} text={sentenceOf(draft, agent)} />
            ))}
            <View style={layout.row}>
              {GRANT_MINUTES.map((minutes) => (
                <Button
                  key={minutes}
                  grow
                  label={t(`rules.minutes.for${minutes}`)}
                  onPress={() => grant(minutes)}
                />
              ))}
            </View>
            <Button
              preset="quiet"
              label={t("review.grantEdit")}
              onPress={() => openEditor({ minutes: String(GRANT_MINUTES[0]) })}
            />
          </>
        )}
      </Sheet>
    </>
  )
}
