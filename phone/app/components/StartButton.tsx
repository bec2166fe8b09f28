import { zodResolver } from "@hookform/resolvers/zod"
import { agentStartSchema, type Agent } from "@reins/protocol"
import Play from "lucide-react-native/icons/play"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { StyleSheet } from "react-native"
import { t } from "@/i18n"
import { startAgent } from "@/models"
import { size } from "@/theme"
import { Button } from "./Button"
import { FormField } from "./Field"
import { Sheet } from "./Sheet"

interface Props {
  agent: Agent
  label: string
  disabled?: boolean
  /** Hides the button alone: a task being typed outlasts a dropped link. */
  hidden?: boolean
  onStarted?: () => void
}

/** Asks for a new task. What was typed is still there when the sheet is opened again. */
export function StartButton({ agent, label, disabled, hidden, onStarted }: Props) {
  const [open, setOpen] = useState(false)
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(agentStartSchema),
    defaultValues: { task: "" },
  })
  const submit = handleSubmit(async ({ task }) => {
    const outcome = await startAgent(agent.id, task)
    if (!outcome.ok) return setError("task", { message: outcome.problem.message })
    reset()
    setOpen(false)
    onStarted?.()
  })
  return (
    <>
      {!hidden && (
        <Button icon={Play} label={label} disabled={disabled} onPress={() => setOpen(true)} />
      )}
      <Sheet
        open={open}
        title={t("agents.start.title", { name: agent.name })}
        onClose={() => setOpen(false)}
      >
        <FormField
          control={control}
          name="task"
          label={t("agents.start.task")}
          hint={t("agents.start.hint")}
          multiline
          autoFocus
          style={styles.task}
        />
        <Button
          preset="primary"
          label={t("agents.start.submit")}
          busy={formState.isSubmitting}
          onPress={() => submit()}
        />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({ task: { height: size.textArea, textAlignVertical: "top" } })
