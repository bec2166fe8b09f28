import { useNavigation } from "@react-navigation/native"
import type { ApprovalRequest } from "@reins/protocol"
import Hand from "lucide-react-native/icons/hand"
import { View } from "react-native"
import { useSteady } from "@/hooks/useSteady"
import { t } from "@/i18n"
import { useObstacle } from "@/hooks/useObstacle"
import { decide, useAgent, useHost, useRequests } from "@/models"
import { layout } from "@/theme"
import { aimOf, detailOf, fitsOnCard, shortPath } from "@/utils/actionText"
import { glanceAt } from "@/utils/previewRows"
import { homePath, visibleLine } from "@/utils/visibleText"
import { ACTION_GLYPHS } from "./actionGlyphs"
import { Button } from "./Button"
import { Card } from "./Card"
import { Countdown } from "./Countdown"
import { PreviewBlock } from "./PreviewBlock"
import { Text } from "./Text"
import { showProblem, useToasting } from "./Toast"

/** A longer name goes under the title, where it cannot push the action type out of sight. */
const TITLE_NAME_CHARS = 14

interface Props {
  request: ApprovalRequest
  /** Anything that changes when the card moves, such as its index. It then ignores taps briefly. */
  position: string | number
  /** Names the agent and its host, for a list across agents. */
  named?: boolean
}

/** The action itself. The agent's summary is left to the review, where the risk stands beside it. */
function ActionGlance({ request }: { request: ApprovalRequest }) {
  const { actionType, method, preview, cwd, scene, moreTargets = [] } = request
  const target = actionType.startsWith("file_") ? shortPath(request.target, scene) : request.target
  const aim = aimOf({ actionType, method, target })
  const detail = detailOf(request)
  const { text, whole } = glanceAt(aim)
  const alone = detail.trim() === ""
  return (
    <>
      {!alone && <Text>{visibleLine(text) + (whole ? "" : "…")}</Text>}
      <PreviewBlock
        glance
        preview={alone ? { kind: "command", body: aim } : { ...preview, body: detail }}
      />
      {moreTargets.length > 0 && (
        <Text preset="caption">{t("requests.moreFiles", { count: moreTargets.length })}</Text>
      )}
      {!!cwd && cwd !== scene.folder && (
        <Text preset="caption">
          {t("requests.inFolder", { folder: visibleLine(homePath(cwd, scene.home)) })}
        </Text>
      )}
    </>
  )
}

export function RequestCard({ request, position, named }: Props) {
  const { id, actionType } = request
  const navigation = useNavigation()
  const agent = useAgent(request.agentId)
  const host = useHost(agent?.hostId)
  const obstacle = useObstacle(request)
  const answering = useRequests((state) => state.answering[id])
  // A tap meant for a toast that has just gone would land here.
  const toasting = useToasting()
  const steady = useSteady(`${id} ${position} ${obstacle} ${toasting}`)
  const whole = fitsOnCard(request)
  const type = t(`requests.actionType.${actionType}`)
  const name = agent?.name
  const nameInTitle = named && name && name.length <= TITLE_NAME_CHARS
  const origin = [!nameInTitle && name, host?.name, agent?.demo && t("agents.demo")]

  const answerWith = (choice: "allow" | "deny") => ({
    label: t(`requests.${choice}`),
    disabled: obstacle !== null,
    held: !steady || answering !== undefined,
    busy: answering === choice,
    onPress: async () => {
      const outcome = await decide(id, { allow: choice === "allow" })
      if (!outcome.ok) showProblem(outcome.problem)
    },
  })

  return (
    <Card
      testID="request-card"
      attention={!named && !obstacle}
      icon={named ? ACTION_GLYPHS[actionType] : Hand}
      title={nameInTitle ? `${name} · ${type}` : type}
      aside={<Countdown until={request.expiresAt} />}
    >
      {named && <Text preset="caption">{origin.filter(Boolean).join(" · ")}</Text>}
      <ActionGlance request={request} />
      {(actionType === "purchase" || actionType === "file_delete") && (
        <Text preset="caption">{t("requests.eachTime")}</Text>
      )}
      <View style={layout.row}>
        <Button grow {...answerWith("deny")} />
        <Button
          grow
          label={t("requests.review")}
          preset={whole ? "outline" : "primary"}
          held={!steady}
          onPress={() => navigation.navigate("RequestReview", { requestId: id })}
        />
        {whole && <Button grow preset="primary" {...answerWith("allow")} />}
      </View>
      {obstacle && <Text preset="caption">{t(`requests.obstacle.${obstacle}`)}</Text>}
    </Card>
  )
}
