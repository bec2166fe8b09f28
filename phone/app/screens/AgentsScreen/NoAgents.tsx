import { useNavigation } from "@react-navigation/native"
import Bot from "lucide-react-native/icons/bot"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Laptop from "lucide-react-native/icons/laptop"
import { ScrollView, StyleSheet } from "react-native"
import { Card, EmptyState } from "@/components"
import { t } from "@/i18n"
import { useHosts, useIsOwner } from "@/models"
import { layout, space } from "@/theme"

/** Shows the paired computers, so that a pairing is seen to have worked. */
export function NoAgents() {
  const navigation = useNavigation()
  const pair = {
    label: t("agents.pairHost"),
    onPress: () => navigation.navigate("Pair", { target: "host" }),
  }
  const create = { label: t("newAgent.title"), onPress: () => navigation.navigate("NewAgent") }
  const hosts = Object.values(useHosts((state) => state.byId))
  if (!useIsOwner())
    return (
      <EmptyState
        icon={Bot}
        text={t("settings.access.empty")}
        hint={t("settings.access.limitedHelp")}
      />
    )
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        icon={Bot}
        text={t("agents.empty")}
        hint={t("agents.emptyHint")}
        action={hosts.length > 0 ? create : pair}
      />
      {hosts.map(({ id, name, online }) => (
        <Card
          key={id}
          testID="paired-host"
          icon={online ? Laptop : CloudOff}
          title={name}
          aside={t(`agents.hostState.${online ? "online" : "offline"}`)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { ...layout.stack, flexGrow: 1, padding: space.md },
})
