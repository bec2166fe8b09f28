import { zodResolver } from "@hookform/resolvers/zod"
import { agentPatchSchema, type Agent } from "@reins/protocol"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { Button, FormField, showToast } from "@/components"
import { t } from "@/i18n"
import { changeAgent, useOnline } from "@/models"
import { layout } from "@/theme"

const schema = agentPatchSchema.pick({ name: true }).required()

export function RenameForm({ agent }: { agent: Agent }) {
  const online = useOnline()
  const { control, handleSubmit, setError, resetField, formState } = useForm({
    resolver: zodResolver(schema),
    values: { name: agent.name },
    resetOptions: { keepDirtyValues: true },
  })
  const submit = handleSubmit(async ({ name }) => {
    const outcome = await changeAgent(agent.id, { name })
    if (!outcome.ok) return setError("name", { message: outcome.problem.message })
    resetField("name", { defaultValue: name })
    showToast({ text: t("agents.manage.renamed", { name }) })
  })
  return (
    <View style={layout.tight}>
      <FormField
        control={control}
        name="name"
        label={t("agents.manage.name")}
        hint={t("agents.manage.nameHint", { handle: agent.handle })}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t("agents.manage.rename")}
        preset={formState.isDirty ? "primary" : "outline"}
        disabled={!online || !formState.isDirty}
        busy={formState.isSubmitting}
        onPress={() => submit()}
      />
    </View>
  )
}
