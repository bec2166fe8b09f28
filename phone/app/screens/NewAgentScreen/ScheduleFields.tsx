import { useController, type Control } from "react-hook-form"
import { Toggle } from "@/components"
import { TimingFields } from "@/components/schedules/TimingFields"
import { t } from "@/i18n"
import type { NewAgentForm } from "@/models"
import { deviceTimeZone } from "@/utils/scheduleTiming"

export function ScheduleFields({ control }: { control: Control<NewAgentForm> }) {
  const scheduled = useController({ control, name: "scheduled" }).field
  const startNow = useController({ control, name: "startNow" }).field
  const { field: timing, formState } = useController({ control, name: "timing" })
  return (
    <>
      <Toggle
        label={t("newAgent.scheduled")}
        value={scheduled.value}
        onChange={scheduled.onChange}
      />
      {scheduled.value && (
        <>
          <TimingFields
            value={timing.value}
            onChange={timing.onChange}
            timeZone={deviceTimeZone()}
            showErrors={formState.isSubmitted}
          />
          <Toggle
            label={t("newAgent.startNow")}
            value={startNow.value}
            onChange={startNow.onChange}
          />
        </>
      )}
    </>
  )
}
