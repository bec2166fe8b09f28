import type { ComputerSetup, Host } from "@reins/protocol"
import { folderChoices } from "@reins/rules"
import { useEffect, type ReactNode } from "react"
import { useController, useWatch, type UseFormReturn } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { askToConfirm, Chip, FormField, TaskField, Text } from "@/components"
import { AttachField } from "@/components/Attachments"
import { ChoiceRow } from "@/components/rules/ChoiceRow"
import { FolderChoices } from "@/components/rules/FolderChoices"
import { t } from "@/i18n"
import { AGENT_TO_BE, type NewAgentForm } from "@/models"
import { layout, size } from "@/theme"
import { CHORE_NAMES, isTyped, withChore, type Chore } from "./newAgentForm"
import { PlaceFields } from "./PlaceFields"

interface Props {
  form: UseFormReturn<NewAgentForm>
  host: Host
  setup: ComputerSetup
  /** The choice of computer. */
  computer: ReactNode
}

function StartingPoints({ form, setup }: Pick<Props, "form" | "setup">) {
  const task = useWatch({ control: form.control, name: "task" })
  const chosen = CHORE_NAMES.find((chore) => task === t(`newAgent.chores.${chore}.task`))
  const fill = async (chore: Chore) => {
    const question = {
      title: t("newAgent.replace.title"),
      message: t("newAgent.replace.help"),
      action: t("newAgent.replace.confirm"),
    }
    if (chore === chosen || (isTyped(form.getValues(), "task") && !(await askToConfirm(question))))
      return
    form.reset(withChore(form.getValues(), chore, setup.folders))
  }
  return (
    <ChoiceRow label={t("newAgent.start")}>
      {CHORE_NAMES.map((chore) => (
        <Chip
          key={chore}
          label={t(`newAgent.chores.${chore}.label`)}
          selected={chore === chosen}
          onPress={() => fill(chore)}
        />
      ))}
    </ChoiceRow>
  )
}

/** What is settled once the agent exists. */
export function Definition({ form, host, setup, computer }: Props) {
  const { control, getValues, setValue } = form
  const folder = useWatch({ control, name: "folder" })
  const choice = useController({ control, name: "choice" }).field
  useEffect(() => {
    const { models, folders } = setup
    if (!models.some(({ id }) => id === getValues("modelId")))
      setValue("modelId", models[0]?.id ?? "")
    if (!getValues("folder") && folders.length === 1) setValue("folder", folders[0] ?? "")
  }, [setup, getValues, setValue])

  const place = { home: setup.home, folder, sandbox: host.sandbox?.mode }
  return (
    <>
      <StartingPoints form={form} setup={setup} />
      <FormField control={control} name="name" label={t("newAgent.name")} />
      {computer}
      <PlaceFields control={control} hostId={host.id} setup={setup} />
      <TaskField control={control} name="task" label={t("newAgent.task")} />
      <AttachField agentId={AGENT_TO_BE} />
      <TaskField
        control={control}
        name="standingInstructions"
        label={t("agents.standing.title")}
        hint={t("newAgent.standingHint")}
        style={styles.short}
      />
      {folder !== "" && (
        <View style={layout.tight}>
          <Text preset="caption">{t("newAgent.asks")}</Text>
          <FolderChoices place={place} value={choice.value} onChange={choice.onChange} />
          {folderChoices(place).length === 0 && (
            <Text>{t("newAgent.asksAll", { host: host.name })}</Text>
          )}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({ short: { height: size.textArea } })
