import { LIMITS, type KeptFile } from "@reins/protocol"
import History from "lucide-react-native/icons/history"
import SearchX from "lucide-react-native/icons/search-x"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { ComputerState, EmptyState, Field, List, ProblemState, Screen } from "@/components"
import { ChangedFile } from "@/components/changes/ChangedFile"
import { GetBack } from "@/components/changes/GetBack"
import { useReachable } from "@/hooks/useReachable"
import { useRelayPages } from "@/hooks/useRelayQuery"
import { useThrottled } from "@/hooks/useThrottled"
import { t } from "@/i18n"
import { useAgent } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { duration, layout, space } from "@/theme"
import { folderText, parentOf } from "@/utils/changeText"
import { dayAndTime } from "@/utils/time"

const keyOf = ({ callId, path }: KeptFile) => `${callId} ${path}`

export function KeptScreen({ route }: ScreenPropsOf<"Kept">) {
  const { agentId } = route.params
  const { name, home = "", folder = "" } = useAgent(agentId) ?? {}
  const reachable = useReachable(agentId)
  const [typed, setTyped] = useState("")
  const [expanded, setExpanded] = useState<string>()
  const search = useThrottled(typed.trim(), duration.motion) || undefined
  const pages = useRelayPages(
    "GET /agents/:id/kept",
    { id: agentId, input: { search } },
    { enabled: reachable, gcTime: 0 },
  )
  const place = { home, folder }

  const rowOf = (file: KeptFile) => {
    const { path, bytes, callId, at } = file
    const [key, scope] = [keyOf(file), { callId }]
    return (
      <ChangedFile
        change={{ kind: "deleted", path, bytes }}
        source={{ agentId, place, scope, reachable, side: "before" }}
        subtitle={t("losses.list.facts", {
          folder: folderText(parentOf(path), place),
          time: dayAndTime(at),
        })}
        expanded={expanded === key}
        onToggle={() => setExpanded(expanded === key ? undefined : key)}
        actions={
          <GetBack
            key={key}
            isKept
            restorable
            {...{ agentId, scope, path }}
            disabled={!reachable}
          />
        }
      />
    )
  }
  const empty = search ? (
    <EmptyState
      icon={SearchX}
      text={t("losses.list.noMatch")}
      hint={t("losses.list.noMatchHint")}
    />
  ) : (
    <EmptyState icon={History} text={t("losses.list.none")} hint={t("losses.list.noneHint")} />
  )

  return (
    <Screen
      preset="fixed"
      header={{ title: t("losses.list.title"), subtitle: name, leave: "back" }}
    >
      <View style={styles.search}>
        <Field
          label={t("losses.list.search")}
          placeholder={t("losses.list.search")}
          labelHidden
          verbatim
          inputMode="search"
          maxLength={LIMITS.searchChars}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {pages.items ? (
        <List
          data={pages.items}
          extraData={[expanded, reachable]}
          keyExtractor={keyOf}
          renderItem={({ item }) => rowOf(item)}
          ItemSeparatorComponent={null}
          keyboardDismissMode="on-drag"
          onEndReached={pages.loadMore}
          ListFooterComponent={
            pages.problem && <ProblemState problem={pages.problem} onRetry={pages.reload} />
          }
          empty={empty}
        />
      ) : (
        <ComputerState agentId={agentId} {...pages} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ search: { ...layout.gutter, paddingBottom: space.xs } })
