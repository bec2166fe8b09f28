import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import type { Problem } from "@/services/api"
import { color, space } from "@/theme"
import { Button } from "./Button"
import { Glyph, type LucideIcon } from "./Glyph"
import { Text } from "./Text"

interface Props {
  icon: LucideIcon
  text: string
  hint?: string
  action?: { label: string; onPress: () => void }
}

export function EmptyState({ icon, text, hint, action }: Props) {
  return (
    <View style={styles.state}>
      <Glyph icon={icon} size="hero" tone="dim" />
      <Text centred>{text}</Text>
      {!!hint && (
        <Text preset="caption" centred>
          {hint}
        </Text>
      )}
      {action && <Button preset="primary" {...action} />}
    </View>
  )
}

export function LoadingState() {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t("common.loading")} color={color.dim} />
    </View>
  )
}

export function ProblemState({ problem, onRetry }: { problem: Problem; onRetry: () => void }) {
  const action = { label: t("common.retry"), onPress: onRetry }
  return <EmptyState icon={TriangleAlert} text={problem.message} action={action} />
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.xl,
  },
})
