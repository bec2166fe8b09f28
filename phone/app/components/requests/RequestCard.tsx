import { useNavigation } from "@react-navigation/native"
import type { ApprovalRequest } from "@reins/protocol"
import { headlineOf } from "@reins/rules"
import Hand from "lucide-react-native/icons/hand"
import { useMemo } from "react"
import { View } from "react-native"
import { useNeedsOwner, useObstacle } from "@/hooks/useObstacle"
import { useReview } from "@/hooks/useReview"
import { useSteady } from "@/hooks/useSteady"
import { t } from "@/i18n"
import { useAgent, useAsTicked, useHost, useRequests } from "@/models"
import { layout } from "@/theme"
import { editionOf, summaryOf } from "@/utils/actionText"
import { visibleLine } from "@/utils/visibleText"
import { ACTION_GLYPHS } from "../actionGlyphs"
import { Button } from "../Button"
import { Card } from "../Card"
import { Countdown } from "../Countdown"
import { ChoiceLink } from "../rules/ChoiceOffer"
import { Text } from "../Text"
import { ActionGlance, showsEnough } from "./ActionGlance"
import { Consequences, isBestTried, isGrave } from "./Consequences"
import { sendAnswer } from "./sendAnswer"
import { SetBy } from "./SetBy"
import { TrialNote } from "./TrialNote"

/** The agent's own words stay small, except for a purchase, where they may hold the price. */
const ASIDE = { preset: "caption", numberOfLines: 2 } as const

interface Props {
  request: ApprovalRequest
  /** Names the agent and its host, for a list across agents. */
  named?: boolean
}

export function RequestCard({ request: asked, named }: Props) {
  const request = useAsTicked(asked)
  const { id, actionType, trial } = request
  const navigation = useNavigation()
  const agent = useAgent(request.agentId)
  const host = useHost(agent?.hostId)
  const obstacle = useObstacle(request)
  const review = useReview(request)
  const needsOwner = useNeedsOwner(request, review)
  const headline = useMemo(() => headlineOf(request), [request])
  const answering = useRequests((state) => state.answering[id])
  const steady = useSteady(`${editionOf(request)} ${obstacle}`)
  const enough = showsEnough(request)
  const tryFirst = isBestTried(request, review)
  const summary = summaryOf(request)
  const type = t(`requests.actionType.${actionType}`)
  const origin = [type, host?.name, agent?.demo && t("agents.demo")].filter(Boolean).join(" · ")
  const grave = review.risks.some((risk) => isGrave(risk) && headline.includes(risk.text))
  const tappable = { disabled: obstacle !== null, held: !steady || answering !== undefined }

  const trialNote = <TrialNote request={request} primary={tryFirst} {...tappable} />
  const answerWith = (choice: "allow" | "deny") => ({
    ...tappable,
    label: t(`requests.${choice}`),
    busy: answering === choice,
    onPress: () => sendAnswer(request, { allow: choice === "allow" }, !named),
  })

  return (
    <Card
      testID="request-card"
      attention={!named && !obstacle}
      icon={named ? ACTION_GLYPHS[review.actionType] : Hand}
      title={named ? agent?.name : undefined}
      eyebrow={named ? undefined : type}
      aside={<Countdown until={request.expiresAt} />}
    >
      <Text testID="headline" preset="heading" tone={grave ? "danger" : "plain"}>
        {visibleLine(headline)}
      </Text>
      {named && <Text preset="caption">{origin}</Text>}
      <SetBy request={request} brief />
      {summary !== "" && (
        <Text {...(actionType !== "purchase" && ASIDE)}>{t("requests.says", { summary })}</Text>
      )}
      {tryFirst && trialNote}
      <ActionGlance request={request} headline={headline} />
      <Consequences request={request} review={review} said={headline} />
      {!tryFirst && trialNote}
      <View style={layout.row}>
        <Button grow {...answerWith("deny")} />
        <Button
          grow
          label={t("requests.review")}
          preset={enough || tryFirst ? "outline" : "primary"}
          onPress={() => navigation.navigate("RequestReview", { requestId: id })}
        />
        {enough && (
          <Button
            grow
            preset={tryFirst ? "outline" : "primary"}
            {...answerWith("allow")}
            disabled={tappable.disabled || needsOwner || trial === "running"}
          />
        )}
      </View>
      {obstacle && <Text preset="caption">{t(`requests.obstacle.${obstacle}`)}</Text>}
      {needsOwner && !obstacle && <Text preset="caption">{t("settings.access.needsOwner")}</Text>}
      {agent && !obstacle && <ChoiceLink agent={agent} />}
    </Card>
  )
}
