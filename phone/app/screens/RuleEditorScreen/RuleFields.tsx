import { ACTION_TYPES, effectSchema, type Agent } from "@reins/protocol"
import type { Proposal } from "@reins/rules"
import Folder from "lucide-react-native/icons/folder"
import Hand from "lucide-react-native/icons/hand"
import X from "lucide-react-native/icons/x"
import { useState } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { ACTION_GLYPHS, Banner, Button, Chip, FormField, IconButton } from "@/components"
import { ChoiceRow } from "@/components/rules/ChoiceRow"
import { EffectChip } from "@/components/rules/RuleFacts"
import { lineOf } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import { color, layout, size, space } from "@/theme"
import { BreadthChoice } from "./BreadthChoice"
import { TrialChoice, UnconfinedSwitch } from "./CommandReach"
import { isTrial, refusalIn, type Entry, type RuleForm } from "./ruleForm"

const METHODS = ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"]
const FIELD = { characterWidth: 9.6, margins: 2 * (space.md + space.sm + size.line), lines: 8 }

/** A browser's text area does not grow by itself. The font's fixed width makes this close. */
function useLinesFor() {
  const { width, fontScale } = useWindowDimensions()
  const perLine = (Math.min(width, size.column) - FIELD.margins) / FIELD.characterWidth / fontScale
  return (text: string) => {
    const wrapped = text.split("\n", FIELD.lines).map((line) => {
      return line.length <= perLine ? 1 : Math.ceil(line.length / perLine + 0.5)
    })
    return Math.min(
      FIELD.lines,
      wrapped.reduce((sum, lines) => sum + lines),
    )
  }
}

interface Props {
  agent: Agent
  place: number
  numbered: boolean
  /** Lets the owner choose the action type and effect, which a request has already fixed. */
  open: boolean
  autoFocus: boolean
  choices: Proposal["choices"]
  onRemove?: () => void
}

export function RuleFields(props: Props) {
  const { agent, place, numbered, open, autoFocus, choices, onRemove } = props
  const { control, setValue, getValues, formState } = useFormContext<RuleForm>()
  const name = `entries.${place}` as const
  const entry = useWatch({ control, name }) ?? getValues(name)
  const { actionType, effect, pattern, within, methods } = entry
  const [foldersShown, setFoldersShown] = useState(false)
  if (within !== "" && !foldersShown) setFoldersShown(true)
  const [wasUnconfined] = useState(entry.unconfined)
  const linesFor = useLinesFor()
  const isException = entry.origin === undefined
  const refusal = refusalIn(entry)
  const trial = isTrial(entry)

  const change = (fields: Partial<Entry>) =>
    setValue(
      name,
      { ...entry, ...fields },
      { shouldDirty: true, shouldValidate: formState.isSubmitted },
    )
  const toggle = (method: string) =>
    change({
      methods: methods.includes(method)
        ? methods.filter((m) => m !== method)
        : [...methods, method],
    })
  const typeChip = (type: Entry["actionType"]) => ({
    icon: ACTION_GLYPHS[type],
    label: t(`requests.actionType.${type}`),
  })

  return (
    <View testID="rule-fields" style={[layout.tight, place > 0 && styles.further]}>
      {open ? (
        <>
          <ChoiceRow label={t("rules.editor.actionType")}>
            {ACTION_TYPES.map((type) => (
              <Chip
                key={type}
                {...typeChip(type)}
                selected={type === actionType}
                onPress={() => change({ actionType: type })}
              />
            ))}
          </ChoiceRow>
          <ChoiceRow label={t("rules.editor.effect")}>
            {effectSchema.options.map((option) => (
              <Chip
                key={option}
                label={t(`rules.effect.${option}`)}
                selected={option === effect}
                onPress={() => change({ effect: option })}
              />
            ))}
          </ChoiceRow>
        </>
      ) : (
        <View style={layout.row}>
          <Chip {...typeChip(actionType)} />
          <EffectChip effect={effect} />
          {onRemove && (
            <IconButton
              icon={X}
              tone="dim"
              label={t("rules.editor.remove", { pattern: lineOf(pattern) })}
              onPress={onRemove}
              style={styles.remove}
            />
          )}
        </View>
      )}
      {(open || trial) && <TrialChoice agent={agent} entry={entry} onChange={change} />}
      {refusal && <Banner icon={Hand} tone="danger" text={refusal} />}
      {!trial && (
        <FormField
          control={control}
          name={`${name}.pattern`}
          label={
            numbered ? t("rules.editor.numbered", { n: place + 1 }) : t("rules.editor.pattern")
          }
          hint={
            choices.length > 1 || isException ? undefined : t(`rules.editor.hint.${actionType}`)
          }
          verbatim
          multiline
          blurOnSubmit
          autoFocus={autoFocus}
          numberOfLines={linesFor(pattern)}
        />
      )}
      <View>
        {!trial && <BreadthChoice choices={choices} entry={entry} onChange={change} />}
        {actionType === "shell_command" && !foldersShown && !isException && (
          <Button
            preset="link"
            icon={Folder}
            label={t("rules.editor.limitFolders")}
            onPress={() => setFoldersShown(true)}
          />
        )}
      </View>
      {actionType === "shell_command" && foldersShown && (
        <FormField
          control={control}
          name={`${name}.within`}
          label={t(trial ? "rules.editor.trialFolders" : "rules.editor.within")}
          hint={t(trial ? "rules.editor.trialFoldersHint" : "rules.editor.withinHint")}
          verbatim
          multiline
          numberOfLines={linesFor(within)}
        />
      )}
      {(open || wasUnconfined) && (
        <UnconfinedSwitch agent={agent} entry={entry} onChange={change} />
      )}
      {actionType === "network_call" && (
        <ChoiceRow label={t("rules.editor.methods")}>
          <Chip
            label={t("rules.editor.everyMethod")}
            selected={methods.length === 0}
            onPress={() => change({ methods: [] })}
          />
          {[...new Set([...METHODS, ...methods])].map((method) => (
            <Chip
              key={method}
              label={method}
              selected={methods.includes(method)}
              onPress={() => toggle(method)}
            />
          ))}
        </ChoiceRow>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  further: { paddingTop: space.md, borderTopWidth: size.line, borderColor: color.border },
  remove: { marginLeft: "auto", marginVertical: -space.xs },
})
