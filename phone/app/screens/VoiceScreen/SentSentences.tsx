import { StyleSheet, View } from "react-native"
import { Button, Text } from "@/components"
import { t } from "@/i18n"
import { useAgent } from "@/models"
import { color, layout, size, space } from "@/theme"
import type { Sentence } from "./useSentences"

function SentenceRow({ sentence: { agentId, text, state, cause } }: { sentence: Sentence }) {
  const name = useAgent(agentId)?.name ?? ""
  const failed = state === "failed"
  return (
    <View testID="last-sent" style={styles.sent}>
      <Text numberOfLines={3}>{text}</Text>
      <Text preset="caption" tone={failed ? "danger" : "dim"}>
        {failed && cause ? t("voice.notSent", { cause }) : t(`voice.sent.${state}`, { name })}
      </Text>
    </View>
  )
}

export function SentSentences(props: { sentences: Sentence[]; onRetry: () => void }) {
  const count = props.sentences.filter(({ state }) => state === "failed").length
  return (
    <View style={layout.tight}>
      {props.sentences.map((sentence) => (
        <SentenceRow key={sentence.key} sentence={sentence} />
      ))}
      {count > 0 && (
        <Button
          label={count > 1 ? t("voice.retryAll", { count }) : t("common.retry")}
          onPress={props.onRetry}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  sent: { paddingLeft: space.sm, borderLeftWidth: size.rule, borderLeftColor: color.text },
})
