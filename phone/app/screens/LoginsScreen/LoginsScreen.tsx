import type { Login, Logins } from "@reins/protocol"
import KeyRound from "lucide-react-native/icons/key-round"
import LogOut from "lucide-react-native/icons/log-out"
import Pencil from "lucide-react-native/icons/pencil"
import Plus from "lucide-react-native/icons/plus"
import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import {
  askToConfirm,
  Button,
  ComputerState,
  FormNotice,
  Glyph,
  IconButton,
  Screen,
  showProblem,
  showToast,
  Text,
  useAwayText,
} from "@/components"
import { useReachable } from "@/hooks/useReachable"
import { refreshRoute, useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useAgent } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { callRelay } from "@/services/api"
import { color, layout, size, space } from "@/theme"
import { LoginSheet } from "./LoginSheet"

interface RowProps {
  id: string
  away?: string
}

function LoginRow({ id, away, login }: RowProps & { login: Login }) {
  const { name, site } = login
  const [changing, setChanging] = useState(false)
  const remove = async () => {
    const confirmed = await askToConfirm({
      title: t("logins.removeTitle", { name }),
      message: t("logins.removeHelp"),
      action: t("logins.removeConfirm"),
      danger: true,
    })
    if (!confirmed) return
    const outcome = await callRelay("DELETE /agents/:id/logins", { id, input: { name } })
    void refreshRoute("GET /agents/:id/logins", id)
    if (!outcome.ok) showProblem(outcome.problem)
  }
  return (
    <View testID="login" style={styles.row}>
      <Glyph icon={KeyRound} tone="dim" />
      <View style={layout.fill}>
        <Text>{name}</Text>
        <Text preset="caption">{site}</Text>
      </View>
      <IconButton
        icon={Pencil}
        label={t("logins.change", { name })}
        disabled={!!away}
        onPress={() => setChanging(true)}
      />
      <IconButton
        icon={Trash}
        label={t("logins.remove", { name })}
        disabled={!!away}
        onPress={remove}
      />
      <LoginSheet
        agentId={id}
        {...{ login, away }}
        open={changing}
        onClose={() => setChanging(false)}
      />
    </View>
  )
}

function SiteRow({ id, away, site }: RowProps & { site: string }) {
  const signOut = async () => {
    const outcome = await callRelay("DELETE /agents/:id/cookies", { id, input: { site } })
    void refreshRoute("GET /agents/:id/logins", id)
    if (outcome.ok) showToast({ text: t("logins.signedOut", { site }) })
    else showProblem(outcome.problem, signOut)
  }
  return (
    <View style={styles.row}>
      <Text style={layout.fill}>{site.replace("https://", "")}</Text>
      <Button
        preset="quiet"
        icon={LogOut}
        label={t("logins.signOut")}
        aria-label={t("logins.signOutOf", { site })}
        disabled={!!away}
        onPress={signOut}
      />
    </View>
  )
}

function Lists({ items, sites, ...row }: Logins & RowProps) {
  return (
    <>
      <Text preset="caption">{t("logins.help")}</Text>
      <View>
        {items.map((login) => (
          <LoginRow key={login.name} {...row} login={login} />
        ))}
        {items.length === 0 && <Text tone="dim">{t("logins.none")}</Text>}
      </View>
      <View style={styles.sites}>
        <Text preset="strong" role="heading">
          {t("logins.sites")}
        </Text>
        {[...sites].sort().map((site) => (
          <SiteRow key={site} {...row} site={site} />
        ))}
        {sites.length === 0 && <Text tone="dim">{t("logins.noSites")}</Text>}
      </View>
    </>
  )
}

export function LoginsScreen({ route }: ScreenPropsOf<"Logins">) {
  const { agentId: id } = route.params
  const agent = useAgent(id)
  const away = useAwayText(agent?.hostId)
  const logins = useRelayQuery("GET /agents/:id/logins", { id }, { enabled: useReachable(id) })
  const [adding, setAdding] = useState(false)
  const footer = (
    <>
      <FormNotice away={away} />
      <Button
        preset="primary"
        icon={Plus}
        label={t("logins.add")}
        disabled={!!away}
        onPress={() => setAdding(true)}
      />
      <LoginSheet agentId={id} away={away} open={adding} onClose={() => setAdding(false)} />
    </>
  )
  return (
    <Screen
      header={{ title: t("logins.title"), subtitle: agent?.name, leave: "back" }}
      footer={logins.data && footer}
    >
      {logins.data ? (
        <Lists {...logins.data} id={id} away={away} />
      ) : (
        <ComputerState agentId={id} {...logins} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    minHeight: size.header,
    paddingVertical: space.xxs,
    borderBottomWidth: size.line,
    borderBottomColor: color.border,
  },
  sites: { marginTop: space.md, gap: space.xxs },
})
