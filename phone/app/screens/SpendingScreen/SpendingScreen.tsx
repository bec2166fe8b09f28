import { zodResolver } from "@hookform/resolvers/zod"
import { spendingLimitsSchema, type AgentSettings } from "@reins/protocol"
import { useForm } from "react-hook-form"
import { z } from "zod"
import {
  Button,
  Card,
  ComputerState,
  FormField,
  FormNotice,
  Screen,
  showToast,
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
import { monthUsageText } from "@/utils/usageText"

const { shape } = spendingLimitsSchema
/** Tokens are whole, so any mark in them groups thousands. In money, a comma before cents is a point. */
const tokens = z.string().transform((text) => Number(text.replace(/[\s,.'](?=\d{3})/g, "") || NaN))
const money = z.string().transform((text) => Number(text.trim().replace(/,(?=\d\d?$)/, ".") || NaN))
const resolver = zodResolver(
  z.object({
    taskTokens: tokens.pipe(shape.taskTokens),
    monthTokens: tokens.pipe(shape.monthTokens),
    taskCost: money.pipe(shape.taskCost),
    monthCost: money.pipe(shape.monthCost),
  }),
)

const typed = (limits?: AgentSettings["limits"]) => ({
  taskTokens: limits?.taskTokens.toLocaleString("en-US") ?? "",
  monthTokens: limits?.monthTokens.toLocaleString("en-US") ?? "",
  taskCost: String(limits?.taskCost ?? ""),
  monthCost: String(limits?.monthCost ?? ""),
})

/** What an agent's model has used this month, and the limits at which it pauses. */
export function SpendingScreen({ route }: ScreenPropsOf<"Spending">) {
  const { agentId: id } = route.params
  const agent = useAgent(id)
  const away = useAwayText(agent?.hostId)
  const settings = useRelayQuery("GET /agents/:id/settings", { id }, { enabled: useReachable(id) })
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    values: typed(settings.data?.limits),
    resetOptions: { keepDirtyValues: true },
  })
  const leave = useKeepEdits(formState.isDirty)
  const currency = settings.data?.currency

  const save = handleSubmit(async (limits) => {
    const outcome = await callRelay("PATCH /agents/:id/settings", { id, input: { limits } })
    if (!outcome.ok) return setError("root", { message: outcome.problem.message })
    void refreshRoute("GET /agents/:id/settings", id)
    showToast({ text: t("agents.spending.saved") })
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
  const field = (name: keyof typeof shape, inputMode: "numeric" | "decimal") => (
    <FormField
      control={control}
      name={name}
      inputMode={inputMode}
      label={t(`agents.spending.${name}`, { currency: currency ?? "" })}
    />
  )
  return (
    <Screen
      header={{ title: t("agents.spending.title"), subtitle: agent?.name, leave: "back" }}
      footer={settings.data && footer}
    >
      <Card title={t("agents.spending.month")}>
        <Text>{(agent && monthUsageText(agent)) ?? t("agents.spending.none")}</Text>
        {agent?.kind === "outside" && <Text preset="caption">{t("agents.spending.outside")}</Text>}
      </Card>
      {settings.data ? (
        <>
          <Text>{t("agents.spending.help")}</Text>
          {currency && field("taskCost", "decimal")}
          {currency && field("monthCost", "decimal")}
          {field("taskTokens", "numeric")}
          {field("monthTokens", "numeric")}
          {!currency && <Text preset="caption">{t("agents.spending.noPrices")}</Text>}
        </>
      ) : (
        <ComputerState agentId={id} {...settings} />
      )}
    </Screen>
  )
}
