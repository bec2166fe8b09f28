import { zodResolver } from "@hookform/resolvers/zod"
import { agentSettingsPatchSchema, type AgentSettings } from "@reins/protocol"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { StyleSheet } from "react-native"
import {
  Button,
  Card,
  ComputerState,
  FormNotice,
  Screen,
  showToast,
  TaskField,
  Text,
  useAwayText,
  useKeepEdits,
} from "@/components"
import { useReachable } from "@/hooks/useReachable"
import { refreshRoute, useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useAgent } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { callRelay } from "@/services/api"
import { size } from "@/theme"
import { visibleText } from "@/utils/visibleText"

const resolver = zodResolver(agentSettingsPatchSchema)

const TEXTS = {
  StandingInstructions: { name: "standingInstructions", words: "standing" },
  Notes: { name: "notes", words: "notes" },
} as const

/** Edits one of the texts that an agent reads before its tasks. */
export function AgentTextScreen({ route }: ScreenPropsOf<keyof typeof TEXTS>) {
  const { name, words } = TEXTS[route.name]
  const { agentId: id } = route.params
  const agent = useAgent(id)
  const away = useAwayText(agent?.hostId)
  const settings = useRelayQuery("GET /agents/:id/settings", { id }, { enabled: useReachable(id) })
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    values: { [name]: settings.data?.[name] ?? "" } as Pick<Partial<AgentSettings>, typeof name>,
    resetOptions: { keepDirtyValues: true },
  })
  const leave = useKeepEdits(formState.isDirty)
  /** The stored text that the owner has seen, and another device's that a save has run into. */
  const [seen, setSeen] = useState<string>()
  const [rival, setRival] = useState<string>()
  const stored = settings.data?.[name]
  if (!formState.isDirty && rival === undefined && seen !== stored) setSeen(stored)

  const save = handleSubmit(async (edited) => {
    const input = { ...edited, ifUnchangedFrom: rival ?? seen }
    const outcome = await callRelay("PATCH /agents/:id/settings", { id, input })
    if (!outcome.ok && outcome.problem.code === "changed") {
      const now = await callRelay("GET /agents/:id/settings", { id })
      if (now.ok) setRival(now.data[name])
    }
    if (!outcome.ok) return setError("root", { message: outcome.problem.message })
    void refreshRoute("GET /agents/:id/settings", id)
    showToast({ text: t(`agents.${words}.saved`) })
    leave()
  })

  const footer = (
    <>
      <FormNotice away={away} failure={formState.errors.root?.message} />
      <Button
        preset="primary"
        label={t("common.save")}
        disabled={!!away || !formState.isDirty}
        busy={formState.isSubmitting}
        onPress={() => save()}
      />
    </>
  )
  return (
    <Screen
      header={{ title: t(`agents.${words}.title`), subtitle: agent?.name, leave: "back" }}
      footer={settings.data && footer}
    >
      {rival !== undefined && (
        <Card testID="rival" attention title={t(`agents.${words}.rival`)}>
          <Text selectable>{visibleText(rival)}</Text>
          <Text preset="caption">{t("agents.standing.rivalHelp")}</Text>
        </Card>
      )}
      {settings.data ? (
        <TaskField
          control={control}
          name={name}
          label={t(`agents.${words}.field`)}
          hint={t(`agents.${words}.hint`)}
          style={styles.page}
        />
      ) : (
        <ComputerState agentId={id} {...settings} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({ page: { height: size.picture } })
