import { StyleSheet, View } from "react-native"
import { Button, showProblem, Text } from "@/components"
import { t } from "@/i18n"
import { retryInstruction, useAgent, useInstructions } from "@/models"
import { color, layout, size, space } from "@/theme"

export function LastSent({ id }: { id: string }) {
  const message = useInstructions((state) => state.byId[id])
  const agent = useAgent(message?.agentId)
  if (!message) return null
  const failed = message.state === "failed"
  const retry = () => {
    const outcome = retryInstruction(id)
    if (!outcome.ok) showProblem(outcome.problem)
  }
  return (
    <View testID="last-sent" style={styles.sent}>
      <View style={layout.fill}>
        <Text numberOfLines={3}>{message.text}</Text>
        <Text preset="caption" tone={failed ? "danger" : "dim"}>
          {t(`voice.sent.${message.state}`, { name: agent?.name ?? "" })}
        </Text>
      </View>
      {failed && <Button label={t("common.retry")} onPress={retry} />}
    </View>
  )
}

const styles = StyleSheet.create({
  sent: {
    ...layout.row,
    paddingLeft: space.sm,
    borderLeftWidth: size.rule,
    borderLeftColor: color.text,
  },
})
