import { useNavigation } from "@react-navigation/native"
import type { Agent, KeptFiles } from "@reins/protocol"
import History from "lucide-react-native/icons/history"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { askToConfirm, Button, Card, showProblem, showToast, Text } from "@/components"
import { Note } from "@/components/steps/parts"
import { useReachable } from "@/hooks/useReachable"
import { useRelayAction, useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { sizeText } from "@/utils/changeText"
import { dayAndTime } from "@/utils/time"

const amountOf = ({ files, bytes }: KeptFiles) =>
  files > 0 ? t("undo.kept.amount", { count: files, size: sizeText(bytes) }) : t("undo.kept.none")

export function KeptFilesCard({ agent: { id, name } }: { agent: Agent }) {
  const navigation = useNavigation()
  const enabled = useReachable(id)
  const { data, problem, reload } = useRelayQuery(
    "GET /agents/:id/kept",
    { id, input: { limit: 1 } },
    { enabled },
  )
  const emptying = useRelayAction("DELETE /agents/:id/kept")

  const empty = async ({ bytes }: KeptFiles) => {
    const confirmed = await askToConfirm({
      title: t("undo.kept.emptyTitle"),
      message: t("undo.kept.emptyHelp", { name, size: sizeText(bytes) }),
      action: t("undo.kept.emptyConfirm"),
      danger: true,
    })
    if (!confirmed) return
    const outcome = await emptying.run({ id })
    reload()
    if (outcome.ok) showToast({ text: t("undo.kept.emptied") })
    else showProblem(outcome.problem)
  }

  const unknown = enabled ? (problem?.message ?? t("common.loading")) : t("undo.kept.away")
  return (
    <Card testID="kept-files" icon={History} title={t("undo.kept.title")}>
      <Text tone={data ? "plain" : "dim"}>{data ? amountOf(data) : unknown}</Text>
      <Text preset="caption">{t("undo.kept.help")}</Text>
      {!!data?.expiredEarlyAt && (
        <Note
          icon={TriangleAlert}
          tone="danger"
          text={t("undo.kept.early", { time: dayAndTime(data.expiredEarlyAt) })}
        />
      )}
      {!!data?.files && (
        <Button
          label={t("losses.list.open")}
          onPress={() => navigation.navigate("Kept", { agentId: id })}
        />
      )}
      {!!data?.files && (
        <Button
          preset="caution"
          label={t("undo.kept.empty")}
          disabled={!enabled}
          busy={emptying.busy}
          onPress={() => empty(data)}
        />
      )}
    </Card>
  )
}
