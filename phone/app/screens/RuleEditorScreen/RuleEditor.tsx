import { zodResolver } from "@hookform/resolvers/zod"
import type { ApprovalRequest } from "@reins/protocol"
import { refusalOf, type Proposal } from "@reins/rules"
import { useDeferredValue, useMemo } from "react"
import { FormProvider, useFieldArray, useForm, useWatch } from "react-hook-form"
import { Button, Screen, Text } from "@/components"
import { t } from "@/i18n"
import { useObstacle } from "@/hooks/useObstacle"
import { useOnline } from "@/models"
import { DryRunCard } from "./DryRunCard"
import { LastsChoice } from "./LastsChoice"
import { MeaningCard } from "./MeaningCard"
import { RuleFields } from "./RuleFields"
import {
  draftOf,
  entryOf,
  isComplete,
  ruleFormSchema,
  type RuleForm,
  type Subject,
} from "./ruleForm"
import { useSaving } from "./useSaving"

interface SaveProps {
  label: string
  busy: boolean
  refused: boolean
  /** Why it cannot be saved now. */
  hindrance?: string
  onPress: () => void
}

function SaveButton({ hindrance, refused, ...button }: SaveProps) {
  const why = !button.busy && hindrance
  return (
    <>
      {!!why && (
        <Text preset="caption" role="status" centred>
          {why}
        </Text>
      )}
      <Button preset="primary" disabled={refused || !!why} {...button} />
    </>
  )
}

function SaveAndAllow({ request, ...button }: SaveProps & { request: ApprovalRequest }) {
  const obstacle = useObstacle(request)
  return <SaveButton {...button} hindrance={obstacle ? t(`requests.obstacle.${obstacle}`) : ""} />
}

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
}

export function RuleEditor({ subject, opening, proposals }: Props) {
  const { agent, request, rule } = subject
  const online = useOnline()
  const form = useForm({ resolver: zodResolver(ruleFormSchema), defaultValues: opening })
  const { control, formState } = form
  const { fields, append, remove } = useFieldArray({ control, name: "entries" })
  const [entries, lasts] = useWatch({ control, name: ["entries", "lasts"] })
  const { busy, save } = useSaving(subject, formState.isDirty)

  // Judging follows the typing, and never holds it up.
  const settled = useDeferredValue(entries)
  const drafts = useMemo(
    () => settled.filter(isComplete).map((entry) => draftOf(entry, lasts)),
    [settled, lasts],
  )
  const refused = entries.some(refusalOf)

  const button = { busy, refused, onPress: () => form.handleSubmit(save)() }
  const count = entries.length
  const footer = request ? (
    <SaveAndAllow {...button} request={request} label={t("rules.editor.saveAndAllow", { count })} />
  ) : (
    <SaveButton
      {...button}
      label={t("rules.editor.save", { count })}
      hindrance={online ? "" : t("rules.editor.offline")}
    />
  )
  const subtitle = t("rules.editor.onlyFor", { name: agent.name })

  return (
    <FormProvider {...form}>
      <Screen header={{ title: titleOf(subject, lasts), subtitle, leave: "close" }} footer={footer}>
        {fields.map(({ id, origin }, place) => {
          const isException = origin === undefined
          return (
            <RuleFields
              key={id}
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
