import { zodResolver } from "@hookform/resolvers/zod"
import type { Rule } from "@reins/protocol"
import type { Proposal } from "@reins/rules"
import { useDeferredValue, useMemo } from "react"
import { FormProvider, useFieldArray, useForm, useWatch } from "react-hook-form"
import { Button, Card, Screen, Text } from "@/components"
import { t } from "@/i18n"
import { sentenceOf } from "@/components/rules/ruleText"
import { useOtherDevice } from "@/hooks/useOtherDevice"
import { DryRunCard } from "./DryRunCard"
import { LastsChoice } from "./LastsChoice"
import { MeaningCard } from "./MeaningCard"
import { RuleFields } from "./RuleFields"
import {
  draftsOf,
  entryOf,
  isComplete,
  refusalIn,
  ruleFormSchema,
  type RuleForm,
  type Subject,
} from "./ruleForm"
import { SaveButton } from "./SaveButton"
import { useSaving, type SaveKind } from "./useSaving"

function titleOf({ request, rule }: Subject, lasts: RuleForm["lasts"]): string {
  if (!request) return t(rule ? "rules.editor.edit" : "rules.add")
  if (typeof lasts !== "number") return t("rules.editor.always")
  return t("rules.editor.grant", { span: t(`rules.minutes.for${lasts}`) })
}

interface Props {
  subject: Subject
  opening: RuleForm
  /** One for each entry of `opening`, when it came from a request. */
  proposals: Proposal[]
  /** The rule as it is now, when that is no longer the one that the form was opened on. */
  newer?: Rule
  onReopen: () => void
}

export function RuleEditor({ subject, opening, proposals, newer, onReopen }: Props) {
  const { agent, request, rule } = subject
  const device = useOtherDevice(newer?.device)
  const form = useForm({ resolver: zodResolver(ruleFormSchema), defaultValues: opening })
  const { control, formState } = form
  const { fields, append, remove } = useFieldArray({ control, name: "entries" })
  const [entries, lasts] = useWatch({ control, name: ["entries", "lasts"] })
  const { busy, save } = useSaving(subject, formState.isDirty)

  // Judging follows the typing, and never holds it up.
  const settled = useDeferredValue(entries)
  const drafts = useMemo(
    () => settled.filter(isComplete).flatMap((entry) => draftsOf(entry, lasts)),
    [settled, lasts],
  )
  const typed = entries.flatMap((entry) => draftsOf(entry))
  const refused = entries.some(refusalIn)

  const submit = (kind: SaveKind) =>
    form.handleSubmit((values) => {
      const all = values.entries.flatMap((entry) => draftsOf(entry, values.lasts))
      return save(all, kind, values.lasts === "kept")
    })()
  const count = entries.length
  const footer = (
    <SaveButton
      subject={subject}
      labelOf={(kind) => t(`rules.editor.${kind}`, { count: Math.max(count, typed.length) })}
      busy={busy}
      refused={refused || (!!newer && !busy)}
      onSave={submit}
    />
  )
  const subtitle = t("rules.editor.onlyFor", { name: agent.name })

  return (
    <FormProvider {...form}>
      <Screen header={{ title: titleOf(subject, lasts), subtitle, leave: "close" }} footer={footer}>
        {newer && !busy && (
          <Card
            testID="stale"
            attention
            title={device ? t("rules.editor.staleOn", { device }) : t("rules.editor.stale")}
          >
            <Text>{sentenceOf(newer, agent)}</Text>
            <Button label={t("rules.editor.reopen")} onPress={onReopen} />
          </Card>
        )}
        {fields.map(({ id, origin }, place) => {
          const isException = origin === undefined
          return (
            <RuleFields
              key={id}
              agent={agent}
              place={place}
              numbered={count > 1}
              open={!request && !isException}
              autoFocus={!request && !rule && !isException}
              choices={proposals[origin ?? -1]?.choices ?? []}
              onRemove={count > 1 && (isException || request) ? () => remove(place) : undefined}
            />
          )
        })}
        {!refused && (
          <>
            {(!request || opening.lasts !== "always") && <LastsChoice rule={rule} />}
            {drafts.length > 0 && <MeaningCard subject={subject} drafts={drafts} />}
            {drafts.length > 0 && (
              <DryRunCard
                subject={subject}
                drafts={drafts}
                onException={(draft) => append(entryOf(draft), { shouldFocus: false })}
              />
            )}
          </>
        )}
      </Screen>
    </FormProvider>
  )
}
