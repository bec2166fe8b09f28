import { zodResolver } from "@hookform/resolvers/zod"
import type { Agent, Schedule } from "@reins/protocol"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Trash from "lucide-react-native/icons/trash"
import { useEffect, useRef } from "react"
import { useController, useForm } from "react-hook-form"
import { z } from "zod"
import {
  askToConfirm,
  Button,
  Chip,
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
import { ChoiceRow } from "@/components/rules/ChoiceRow"
import { TimingFields } from "@/components/schedules/TimingFields"
import { whenText } from "@/components/schedules/whenText"
import { t } from "@/i18n"
import { addSchedule, deleteSchedule, replaceSchedule, scheduleKey, useAgent } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { callRelay } from "@/services/api"
import {
  cronOf,
  deviceTimeZone,
  invalidFields,
  newTiming,
  timingOf,
  type Timing,
} from "@/utils/scheduleTiming"
import { visibleLine } from "@/utils/visibleText"
import { FollowedAgent, WatchedFolder } from "./TriggerFields"

const STARTS = ["clock", "file", "agent"] as const

const schema = z
  .object({
    task: taskSchema,
    start: z.enum(STARTS),
    timing: z.custom<Timing>(),
    onFile: z.string(),
    after: z.string(),
  })
  .refine(({ start, timing }) => start !== "clock" || invalidFields(timing).length === 0, {
    path: ["timing"],
  })
  .refine(({ start, after }) => start !== "agent" || after !== "", {
    path: ["after"],
    error: t("schedules.invalid.after"),
  })
const resolver = zodResolver(schema)

function Editor({ agent, schedule }: { agent: Agent; schedule: Schedule | undefined }) {
  const timeZone = schedule?.timeZone ?? deviceTimeZone()
  const { control, handleSubmit, setError, clearErrors, subscribe, formState } = useForm<
    z.infer<typeof schema>
  >({
    resolver,
    defaultValues: {
      task: schedule?.task ?? "",
      start: schedule?.onFile ? "file" : schedule?.after ? "agent" : "clock",
      timing: schedule?.cron ? timingOf(schedule.cron) : newTiming(),
      onFile: schedule?.onFile ?? agent.folder,
      after: schedule?.after ?? "",
    },
  })
  const start = useController({ control, name: "start" }).field
  const timing = useController({ control, name: "timing" }).field
  const onFile = useController({ control, name: "onFile" }).field
  const after = useController({ control, name: "after" }).field
  const away = useAwayText(agent.hostId)
  const leave = useKeepEdits(formState.isDirty)
  // What the computer refused was the form as it stood then.
  useEffect(() => {
    const callback = ({ type }: { type?: string }) => type === "change" && clearErrors("root")
    return subscribe({ formState: { values: true }, callback })
  }, [subscribe, clearErrors])
  const tried = useRef(new Set<string>())
  /** The version that the owner has seen. */
  const seen = useRef(schedule?.version)

  const showRival = async (id: string) => {
    const listed = await callRelay("GET /agents/:id/schedules", { id: agent.id })
    const rival = listed.ok ? listed.data.items.find((one) => one.id === id) : undefined
    if (!rival) return
    seen.current = rival.version
    const message = t("schedules.changed", {
      when: whenText(rival, agent),
      task: visibleLine(rival.task),
    })
    setError("root", { message })
  }

  const save = () =>
    handleSubmit(async ({ task, start, timing, onFile, after }) => {
      const triggers = {
        clock: { timeZone, cron: cronOf(timing) },
        file: { onFile },
        agent: { after },
      }
      const draft = { task, ...triggers[start] }
      tried.current.add(scheduleKey(draft))
      const outcome = schedule
        ? await replaceSchedule(agent.id, schedule.id, draft, seen.current)
        : await addSchedule(agent.id, draft, (one) => tried.current.has(scheduleKey(one)))
      if (outcome.ok) return leave()
      setError("root", { message: outcome.problem.message })
      if (schedule && outcome.problem.code === "changed") await showRival(schedule.id)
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
      <ChoiceRow label={t("schedules.startsOn")}>
        {STARTS.map((option) => (
          <Chip
            key={option}
            label={t(`schedules.starts.${option}`)}
            selected={start.value === option}
            onPress={() => start.onChange(option)}
          />
        ))}
      </ChoiceRow>
      {start.value === "clock" && (
        <TimingFields
          value={timing.value}
          onChange={timing.onChange}
          timeZone={timeZone}
          showErrors={formState.isSubmitted}
        />
      )}
      {start.value === "file" && (
        <WatchedFolder agent={agent} value={onFile.value} onChange={onFile.onChange} />
      )}
      {start.value === "agent" && (
        <FollowedAgent
          agent={agent}
          value={after.value}
          onChange={after.onChange}
          error={formState.errors.after?.message}
        />
      )}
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
