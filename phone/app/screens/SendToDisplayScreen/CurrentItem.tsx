import type { Display, DisplayItem } from "@reins/protocol"
import Monitor from "lucide-react-native/icons/monitor"
import Pencil from "lucide-react-native/icons/pencil"
import { Button, Card, Text } from "@/components"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { useAgent } from "@/models"
import { agoText } from "@/utils/time"
import { fieldsOf, type ItemDraft } from "./draft"

/** Edit shows the rest. */
const GIST_LINES = 4

function gistOf({ kind, payload }: DisplayItem): string {
  if (kind === "note") return payload.text
  if (kind === "list") return [payload.title, payload.items.join(", ")].filter(Boolean).join(": ")
  return kind === "photo" ? t("displays.send.pixels", payload) : payload.title
}

interface Props {
  display: Display
  onEdit: (fields: Partial<ItemDraft>) => void
}

export function CurrentItem({ display: { id, currentItemId, online }, onEdit }: Props) {
  const options = { version: currentItemId ?? undefined }
  const { data, problem } = useRelayQuery("GET /displays/:id/item", { id }, options)
  const item = data?.item
  const agent = useAgent(item?.agentId ?? undefined)
  const now = useRelayNow()
  const sender =
    item?.sentBy === "phone" ? t("displays.send.you") : (agent?.name ?? t("displays.send.anAgent"))
  const title = t(online ? "displays.send.current" : "displays.send.waiting")
  return (
    <Card testID="current-item" icon={Monitor} title={title}>
      {item && <Text numberOfLines={GIST_LINES}>{gistOf(item)}</Text>}
      <Text preset="caption">
        {item
          ? t("displays.send.from", {
              kind: t(`displays.kind.${item.kind}`),
              sender,
              when: agoText(item.createdAt, now),
            })
          : (problem?.message ?? t("common.loading"))}
      </Text>
      {item && item.kind !== "photo" && (
        <Button
          icon={Pencil}
          label={t("displays.send.edit")}
          onPress={() => onEdit(fieldsOf(item))}
        />
      )}
    </Card>
  )
}
