import { GRANT_MINUTES, type Rule } from "@reins/protocol"
import { useController } from "react-hook-form"
import { Chip } from "@/components"
import { ChoiceRow } from "@/components/rules/ChoiceRow"
import { useHasPassed } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { useIsPro } from "@/models"
import { askForPro } from "@/components/askForPro"
import type { RuleForm } from "./ruleForm"

export function LastsChoice({ rule }: { rule: Rule | undefined }) {
  const { field } = useController<RuleForm, "lasts">({ name: "lasts" })
  const expired = useHasPassed(rule?.expiresAt)
  const isPro = useIsPro()
  const choice = (lasts: RuleForm["lasts"]) => ({
    selected: field.value === lasts,
    onPress: async () => {
      if (typeof lasts !== "number" || (await askForPro())) field.onChange(lasts)
    },
  })
  return (
    <ChoiceRow label={t(isPro ? "rules.editor.lasts" : "rules.editor.lastsWithoutPro")}>
      {!!rule?.expiresAt && !expired && (
        <Chip label={t("rules.editor.asNow")} {...choice("kept")} />
      )}
      <Chip label={t("rules.editor.forGood")} {...choice("always")} />
      {GRANT_MINUTES.map((minutes) => (
        <Chip key={minutes} label={t(`rules.minutes.for${minutes}`)} {...choice(minutes)} />
      ))}
    </ChoiceRow>
  )
}
