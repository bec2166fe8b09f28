import type { Risk, RiskKind } from "@reins/rules"
import Shield from "lucide-react-native/icons/shield"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { Card, Text } from "@/components"
import { t } from "@/i18n"
import { visibleLine } from "@/utils/visibleText"

const EVERYDAY: RiskKind[] = ["writes_outside", "sends_data"]

export function RiskCard({ risks }: { risks: Risk[] }) {
  const grave = risks.some(({ kind }) => !EVERYDAY.includes(kind))
  return (
    <Card
      testID="risk"
      icon={risks.length > 0 ? TriangleAlert : Shield}
      tone={grave ? "danger" : "plain"}
      title={t("review.risk")}
    >
      {risks.map(({ kind, text }) => (
        <Text key={kind}>{visibleLine(text)}</Text>
      ))}
      {risks.length === 0 && <Text tone="dim">{t("review.noRisk")}</Text>}
    </Card>
  )
}
