import type { ApprovalRequest } from "@reins/protocol"
import { t } from "@/i18n"
import { useAgents, useThisDeviceId } from "@/models"
import { visibleLine } from "@/utils/visibleText"
import { Text } from "../Text"

/** Who set the request's task. A card leaves it out when that was the owner who is looking. */
export function SetBy({
  request: { setBy = [] },
  brief,
}: {
  request: ApprovalRequest
  brief?: boolean
}) {
  const ownId = useThisDeviceId()
  const agents = useAgents((state) => state.byId)
  const isOwn = setBy.every(({ kind, id }) => id === ownId || (brief && kind === "computer"))
  if (isOwn) return null
  const names = setBy.map(({ kind, id = "", name = "" }) =>
    kind === "device"
      ? name
      : t(`settings.access.setBy.${kind}`, { name: agents[id]?.name ?? name }),
  )
  return (
    <Text testID="set-by" preset="caption" tone="plain">
      {visibleLine(t("settings.access.setBy.line", { names: names.join(", ") }))}
    </Text>
  )
}
