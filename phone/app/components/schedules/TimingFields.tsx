import { View } from "react-native"
import { t } from "@/i18n"
import { layout } from "@/theme"
import {
  dateIn,
  invalidFields,
  REPEATS,
  WEEK,
  weekdayName,
  type Timing,
} from "@/utils/scheduleTiming"
import { Chip } from "../Chip"
import { Field } from "../Field"
import { ChoiceRow } from "../rules/ChoiceRow"
import { Text } from "../Text"

const DAYS_IN_EVERY_MONTH = 28

interface Props {
  value: Timing
  onChange(value: Timing): void
  timeZone: string
  /** Set once the form has been sent. */
  showErrors: boolean
}

/** Once, hourly, daily, weekly or monthly, at a time. */
export function TimingFields({ value, onChange, timeZone, showErrors }: Props) {
  const { repeat, days, cron } = value
  const change = (fields: Partial<Timing>) => onChange({ ...value, ...fields })
  const errorOf = (field: ReturnType<typeof invalidFields>[number]) =>
    showErrors && invalidFields(value).includes(field) ? t(`schedules.invalid.${field}`) : undefined
  const typed = (field: "time" | "minute" | "date" | "dayOfMonth") => ({
    label: t(`schedules.${field}`),
    value: value[field] ?? "0",
    error: errorOf(field),
    verbatim: true,
    keyboardType: "numbers-and-punctuation" as const,
    onChangeText: (text: string) => change({ [field]: text }),
  })
  const toggle = (day: number) =>
    change({ days: days.includes(day) ? days.filter((one) => one !== day) : [...days, day] })

  return (
    <View style={layout.tight}>
      <ChoiceRow label={t("schedules.repeat")}>
        {[...REPEATS, ...(cron ? (["cron"] as const) : [])].map((option) => (
          <Chip
            key={option}
            label={t(`schedules.repeats.${option}`)}
            selected={repeat === option}
            onPress={() => change({ repeat: option })}
          />
        ))}
      </ChoiceRow>
      {repeat === "once" && (
        <>
          <Field {...typed("date")} hint={t("schedules.dateHint")} />
          <ChoiceRow>
            {(["today", "tomorrow"] as const).map((name, ahead) => (
              <Chip
                key={name}
                label={t(`schedules.${name}`)}
                selected={value.date === dateIn(ahead)}
                onPress={() => change({ date: dateIn(ahead) })}
              />
            ))}
          </ChoiceRow>
        </>
      )}
      {repeat === "weekly" && (
        <ChoiceRow label={t("schedules.days")}>
          {WEEK.map((day) => (
            <Chip
              key={day}
              label={weekdayName(day)}
              selected={days.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </ChoiceRow>
      )}
      {errorOf("days") && (
        <Text preset="caption" tone="danger" role="alert">
          {errorOf("days")}
        </Text>
      )}
      {repeat === "monthly" && (
        <Field
          {...typed("dayOfMonth")}
          keyboardType="number-pad"
          hint={Number(value.dayOfMonth) > DAYS_IN_EVERY_MONTH ? t("schedules.shortMonths") : ""}
        />
      )}
      {repeat === "cron" ? (
        <Text preset="caption">{t("schedules.cronHint", { cron })}</Text>
      ) : repeat === "hourly" ? (
        <Field {...typed("minute")} keyboardType="number-pad" />
      ) : (
        <Field {...typed("time")} hint={t("schedules.timeHint", { zone: timeZone })} />
      )}
    </View>
  )
}
