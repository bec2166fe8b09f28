import { LIMITS, stepKindSchema, type StepKind } from "@reins/protocol"
import SearchX from "lucide-react-native/icons/search-x"
import { useState } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import {
  Chip,
  EmptyState,
  Field,
  List,
  LoadingState,
  ProblemState,
  Screen,
  Text,
} from "@/components"
import { t } from "@/i18n"
import { useAgents, useConnection } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { layout, space } from "@/theme"
import { seqAt } from "./seqAt"
import { StepMatch } from "./StepMatch"
import { useStepSearch, type SearchHit } from "./useStepSearch"

export function TranscriptSearchScreen({ route, navigation }: ScreenPropsOf<"TranscriptSearch">) {
  const { agentId } = route.params
  const name = useAgents((state) => state.byId[agentId]?.name)
  const link = useConnection((state) => state.link)
  const [typed, setTyped] = useState("")
  const [kind, setKind] = useState<StepKind>()
  const { hits, words, problem, reload, loadMore } = useStepSearch(agentId, typed, kind)

  const open = async ({ id, seq, at, file, callId }: SearchHit) => {
    if (file) return navigation.navigate("Changes", { agentId, callId, file })
    const step = seq ?? (await seqAt(agentId, at))
    if (!navigation.isFocused()) return
    const params = { step: step?.toString(), found: id, words }
    navigation.popTo("Agent", { agentId, screen: "Transcript", params })
  }

  const failure = problem && <ProblemState problem={problem} onRetry={reload} />
  const nothing = (
    <EmptyState
      icon={SearchX}
      text={t("transcript.search.none")}
      hint={t("transcript.search.noneHint")}
    />
  )

  return (
    <Screen
      preset="fixed"
      header={{ title: t("transcript.search.title"), subtitle: name, leave: "back" }}
    >
      <View style={styles.controls}>
        <Field
          label={t("transcript.search.field")}
          placeholder={t("transcript.search.field")}
          labelHidden
          verbatim
          autoFocus
          inputMode="search"
          maxLength={LIMITS.searchChars}
          value={typed}
          onChangeText={setTyped}
        />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
          contentContainerStyle={styles.kinds}
        >
          {stepKindSchema.options.map((option) => (
            <Chip
              key={option}
              label={t(`transcript.kind.${option}`)}
              selected={kind === option}
              onPress={() => setKind(kind === option ? undefined : option)}
            />
          ))}
        </ScrollView>
        {link === "offline" && <Text preset="caption">{t("transcript.search.offline")}</Text>}
      </View>
      {!hits || link === "connecting" ? (
        (failure ?? <LoadingState />)
      ) : (
        <List
          data={hits}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <StepMatch hit={item} words={words} onPress={() => open(item)} />
          )}
          keyboardDismissMode="on-drag"
          onEndReached={loadMore}
          ListFooterComponent={failure}
          empty={failure ?? nothing}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: { ...layout.gutter, gap: space.xxs, paddingBottom: space.xxs },
  bleed: { marginHorizontal: -space.md },
  kinds: { ...layout.row, ...layout.gutter, gap: space.xxs },
})
