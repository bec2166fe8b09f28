import { zodResolver } from "@hookform/resolvers/zod"
import { loginDraftSchema, siteSchema, type Login } from "@reins/protocol"
import { useForm, useWatch } from "react-hook-form"
import { Button, FormField, FormNotice, Sheet, showToast, Text } from "@/components"
import { PasswordField } from "@/components/PasswordField"
import { refreshRoute } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { callRelay } from "@/services/api"

const resolver = zodResolver(loginDraftSchema)

interface Props {
  agentId: string
  /** The one whose password is changed. Absent for a new one. */
  login?: Login
  open: boolean
  away?: string
  onClose(): void
}

/** What is typed outlives the sheet, so closing it or a failed save loses nothing. */
export function LoginSheet({ agentId: id, login, open, away, onClose }: Props) {
  const defaultValues = { name: "", site: "", ...login, value: "" }
  const { control, handleSubmit, setError, reset, formState } = useForm({ resolver, defaultValues })
  const site = siteSchema.safeParse(useWatch({ control, name: "site" })).data

  const save = handleSubmit(async (input) => {
    const outcome = await callRelay("PUT /agents/:id/logins", { id, input })
    if (!outcome.ok) return setError("root", { message: outcome.problem.message })
    await refreshRoute("GET /agents/:id/logins", id)
    showToast({ text: t("logins.saved", { site: input.site }) })
    reset()
    onClose()
  })

  return (
    <Sheet open={open} title={t(login ? "logins.changeTitle" : "logins.add")} onClose={onClose}>
      {!login && (
        <>
          <FormField
            control={control}
            name="site"
            label={t("logins.site")}
            hint={t("logins.siteHint")}
            inputMode="url"
            verbatim
          />
          <FormField
            control={control}
            name="name"
            label={t("logins.name")}
            hint={t("logins.nameHint")}
            verbatim
          />
        </>
      )}
      <PasswordField
        control={control}
        name="value"
        label={t("logins.value")}
        hint={site && t("logins.asked.goesTo", { site })}
      />
      {site?.startsWith("http:") && (
        <Text preset="caption" tone="danger">
          {t("logins.unencrypted")}
        </Text>
      )}
      <FormNotice away={away} failure={formState.errors.root?.message} />
      <Button
        preset="primary"
        label={t("common.save")}
        disabled={!!away}
        busy={formState.isSubmitting}
        onPress={() => save()}
      />
    </Sheet>
  )
}
