import type { DisplayItem } from "@reins/protocol"
import Monitor from "lucide-react-native/icons/monitor"
import { Card, Text } from "@/components"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { useAgent } from "@/models"
import { agoText } from "@/utils/time"

function gistOf({ kind, payload }: DisplayItem): string {
  if (kind === "note") return payload.text
  if (kind === "list") return payload.items.join(", ")
  return kind === "photo" ? t("displays.send.pixels", payload) : payload.title
}

export function CurrentItem({ displayId }: { displayId: string }) {
  const { data, problem } = useRelayQuery("GET /displays/:id/item", { id: displayId })
  const item = data?.item
  const agent = useAgent(item?.agentId ?? undefined)
  const now = useRelayNow()
  const sender =
    item?.sentBy === "phone" ? t("displays.send.you") : (agent?.name ?? t("displays.send.anAgent"))
  return (
    <Card testID="current-item" icon={Monitor} title={t("displays.send.current")}>
      <Text numberOfLines={1}>{item ? gistOf(item) : t("displays.showing")}</Text>
      <Text preset="caption">
        {item
          ? t("displays.send.from", {
              kind: t(`displays.kind.${item.kind}`),
              sender,
              when: agoText(item.createdAt, now),
            })
          : (problem?.message ?? t("common.loading"))}
      </Text>
    </Card>
  )
}
