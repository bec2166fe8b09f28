import { zodResolver } from "@hookform/resolvers/zod"
import type { Agent } from "@reins/protocol"
import Play from "lucide-react-native/icons/play"
import { useEffect, useState } from "react"
import { useForm } from "react-hook-form"
import { z } from "zod"
import { t } from "@/i18n"
import { draftFor, saveDraft, startWithUploads } from "@/models"
import { AttachField } from "./Attachments"
import { Button } from "./Button"
import { TaskField, taskSchema } from "./formParts"
import { Sheet } from "./Sheet"

const resolver = zodResolver(z.object({ task: taskSchema }))

/** The task is the agent's kept draft, so it outlasts the sheet and the app. */
function StartForm({ agentId, onSent }: { agentId: string; onSent(): void }) {
  const { control, subscribe, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { task: draftFor(agentId) },
  })
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft(agentId, values.task),
      }),
    [agentId, subscribe],
  )
  const submit = handleSubmit(async ({ task }) => {
    const outcome = await startWithUploads(agentId, task)
    if (!outcome.ok) return setError("task", { message: outcome.problem.message })
    // From here the transcript holds the task, with its receipts and Retry.
    if (draftFor(agentId).trim() === task) saveDraft(agentId, "")
    onSent()
  })
  return (
    <>
      <TaskField
        control={control}
        name="task"
        label={t("agents.start.task")}
        hint={t("agents.start.hint")}
        autoFocus
      />
      <AttachField agentId={agentId} />
      <Button
        preset="primary"
        label={t("agents.start.submit")}
        busy={formState.isSubmitting}
        onPress={() => submit()}
      />
    </>
  )
}

interface Props {
  agent: Agent
  label: string
  disabled?: boolean
  /** Hides the button alone: a task being typed outlasts a dropped link. */
  hidden?: boolean
  /** The relay has the task. */
  onSent(): void
}

export function StartButton({ agent, label, disabled, hidden, onSent }: Props) {
  const [open, setOpen] = useState(false)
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
        <StartForm
          agentId={agent.id}
          onSent={() => {
            setOpen(false)
            onSent()
          }}
        />
      </Sheet>
    </>
  )
}
