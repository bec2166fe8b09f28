import Lock from "lucide-react-native/icons/lock"
import { t } from "@/i18n"
import { visibleLine } from "@/utils/visibleText"
import { Card } from "../Card"
import { Text } from "../Text"

const LISTED = 20

/** Names the calls that no undo reaches, such as a purchase. */
export function Irreversible({ calls = [] }: { calls: string[] | undefined }) {
  if (calls.length === 0) return null
  return (
    <Card testID="irreversible" icon={Lock} tone="danger" title={t("undo.cannot")}>
      {calls.slice(0, LISTED).map((call, index) => (
        <Text key={index} preset="caption" tone="plain" numberOfLines={3}>
          {visibleLine(call)}
        </Text>
      ))}
      {calls.length > LISTED && (
        <Text preset="caption">{t("undo.more", { count: calls.length - LISTED })}</Text>
      )}
    </Card>
  )
}
