import { zodResolver } from "@hookform/resolvers/zod"
import { parseMoney, type PurchaseLimit } from "@reins/protocol"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { z } from "zod"
import { Button, FormField, showToast, Text, useKeepEdits } from "@/components"
import { useReachable } from "@/hooks/useReachable"
import { refreshRoute } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { callRelay } from "@/services/api"
import { layout } from "@/theme"
import { spentText } from "@/utils/moneyText"

const resolver = zodResolver(
  z.object({
    text: z
      .string()
      .refine((text) => text.trim() === "" || !!parseMoney(text), t("purchases.invalid")),
  }),
)

export function LimitForm({ id, limit, spent, uncounted }: PurchaseLimit & { id: string }) {
  const reachable = useReachable(id)
  const { control, handleSubmit, setError, resetField, formState } = useForm({
    resolver,
    values: { text: limit ? `${limit.amount} ${limit.currency}` : "" },
    resetOptions: { keepDirtyValues: true },
  })
  useKeepEdits(formState.isDirty)
  const save = handleSubmit(async ({ text }) => {
    const input = { limit: parseMoney(text) ?? null }
    const outcome = await callRelay("PUT /agents/:id/purchase-limit", { id, input })
    if (!outcome.ok) return setError("text", { message: outcome.problem.message })
    resetField("text", { defaultValue: text })
    void refreshRoute("GET /agents/:id/purchase-limit", id)
    showToast({ text: t(input.limit ? "purchases.saved" : "purchases.cleared") })
  })
  return (
    <View style={layout.tight}>
      {limit && <Text preset="statement">{spentText({ spent, limit })}</Text>}
      {limit && uncounted > 0 && (
        <Text preset="caption">
          {t("purchases.uncounted", { count: uncounted, currency: limit.currency })}
        </Text>
      )}
      <FormField
        control={control}
        name="text"
        label={t("purchases.field")}
        hint={t("purchases.hint")}
        autoCapitalize="characters"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      <Button
        label={t("purchases.save")}
        preset={formState.isDirty ? "primary" : "outline"}
        disabled={!reachable || !formState.isDirty}
        busy={formState.isSubmitting}
        onPress={() => save()}
      />
    </View>
  )
}
