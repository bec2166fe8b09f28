import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { askToConfirm, showProblem, showToast } from "@/components"
import { confirmBreadth } from "@/components/rules/ruleCommands"
import { t } from "@/i18n"
import { decide, editRule, saveRules } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import type { Outcome } from "@/services/api"
import { draftOf, type RuleForm, type Subject } from "./ruleForm"

async function store(subject: Subject, { entries, lasts }: RuleForm): Promise<Outcome<unknown>> {
  const { agent, request, rule } = subject
  const drafts = entries.map((entry) => draftOf(entry, lasts))
  if (request) return decide(request.id, { allow: true, ruleDraft: drafts })
  const [edited, ...exceptions] = drafts
  if (!rule || !edited) return saveRules(agent.id, drafts)
  // Exceptions go first, so that a failure never leaves the wider rule without them.
  const guarded = exceptions.length > 0 && (await saveRules(agent.id, exceptions))
  if (guarded && !guarded.ok) return guarded
  return editRule(rule.id, lasts === "always" ? { ...edited, minutes: null } : edited)
}

/** Saves the form and leaves. Leaving a changed form in any other way takes a question. */
export function useSaving(subject: Subject, changed: boolean) {
  const navigation = useNavigation<ScreenPropsOf<"RuleEditor">["navigation"]>()
  const [stage, setStage] = useState<"editing" | "saving" | "saved">("editing")

  usePreventRemove(changed && stage !== "saved", async ({ data }) => {
    const discard = await askToConfirm({
      title: t("rules.editor.discardTitle"),
      message: t("rules.editor.discardHelp"),
      action: t("rules.editor.discard"),
    })
    if (discard) navigation.dispatch(data.action)
  })

  useEffect(() => {
    if (stage !== "saved" || !navigation.isFocused()) return
    // The review is answered too, so the owner returns to where they were before it.
    const overReview = navigation.getState().routes.at(-2)?.name === "RequestReview"
    navigation.pop(overReview ? 2 : 1)
  }, [stage, navigation])

  const save = async (values: RuleForm) => {
    const { name } = subject.agent
    const drafts = values.entries.map((entry) => draftOf(entry))
    if (!(await confirmBreadth(drafts, name))) return
    setStage("saving")
    const outcome = await store(subject, values)
    setStage(outcome.ok ? "saved" : "editing")
    if (!outcome.ok) showProblem(outcome.problem)
    else if (subject.request) showToast({ text: t("rules.added", { name, count: drafts.length }) })
  }
  return { busy: stage !== "editing", save }
}
