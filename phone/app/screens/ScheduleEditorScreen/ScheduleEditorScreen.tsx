import { zodResolver } from "@hookform/resolvers/zod"
import type { Agent, Schedule } from "@reins/protocol"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Trash from "lucide-react-native/icons/trash"
import { useRef } from "react"
import { useController, useForm } from "react-hook-form"
import { z } from "zod"
import {
  askToConfirm,
  Button,
  EmptyState,
  FormNotice,
  Screen,
  showProblem,
  showToast,
  TaskField,
  taskSchema,
  useAwayText,
  useKeepEdits,
  WhenKnown,
} from "@/components"
import { TimingFields } from "@/components/schedules/TimingFields"
import { t } from "@/i18n"
import { addSchedule, deleteSchedule, replaceSchedule, useAgent } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { cronOf, deviceTimeZone, newTiming, timingOf, timingSchema } from "@/utils/scheduleTiming"

const resolver = zodResolver(z.object({ task: taskSchema, timing: timingSchema }))

function Editor({ agent, schedule }: { agent: Agent; schedule: Schedule | undefined }) {
  const timeZone = schedule?.timeZone ?? deviceTimeZone()
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: {
      task: schedule?.task ?? "",
      timing: schedule?.cron ? timingOf(schedule.cron) : newTiming(),
    },
  })
  const { value, onChange } = useController({ control, name: "timing" }).field
  const away = useAwayText(agent.hostId)
  const leave = useKeepEdits(formState.isDirty)
  const tried = useRef(new Set<string>())

  const save = () =>
    handleSubmit(async ({ task, timing }) => {
      const draft = { task, timeZone, cron: cronOf(timing) }
      tried.current.add(`${draft.cron} ${task}`)
      const outcome = schedule
        ? await replaceSchedule(agent.id, schedule.id, draft)
        : await addSchedule(agent.id, draft, (one) => tried.current.has(`${one.cron} ${one.task}`))
      if (!outcome.ok) return setError("root", { message: outcome.problem.message })
      leave()
    })()

  const erase = async ({ id }: Schedule) => {
    const confirmed = await askToConfirm({
      title: t("schedules.deleteTitle"),
      message: t("schedules.deleteHelp", { name: agent.name }),
      action: t("common.delete"),
      danger: true,
    })
    if (!confirmed) return
    const outcome = await deleteSchedule(agent.id, id)
    if (!outcome.ok) return showProblem(outcome.problem)
    showToast({ text: t("schedules.deleted") })
    leave()
  }

  const title = t(schedule ? "schedules.edit" : "schedules.new")
  return (
    <Screen
      header={{ title, subtitle: agent.name, leave: "close" }}
      footer={
        <>
          <FormNotice away={away} failure={formState.errors.root?.message} />
          <Button
            preset="primary"
            label={t("schedules.save")}
            disabled={!!away}
            busy={formState.isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      <TaskField control={control} name="task" label={t("schedules.task")} />
      <TimingFields {...{ value, onChange, timeZone }} showErrors={formState.isSubmitted} />
      {schedule && (
        <Button
          preset="caution"
          icon={Trash}
          label={t("schedules.delete")}
          disabled={!!away}
          onPress={() => erase(schedule)}
        />
      )}
    </Screen>
  )
}

export function ScheduleEditorScreen({ route }: ScreenPropsOf<"ScheduleEditor">) {
  const { agentId, scheduleId } = route.params
  const agent = useAgent(agentId)
  const schedule = agent?.schedules?.find(({ id }) => id === scheduleId)
  if (agent && (schedule || !scheduleId)) return <Editor agent={agent} schedule={schedule} />
  return (
    <Screen header={{ title: t("schedules.edit"), leave: "close" }}>
      <WhenKnown>
        <EmptyState icon={CalendarClock} text={t("schedules.gone")} />
      </WhenKnown>
    </Screen>
  )
}
