import { useNavigation } from "@react-navigation/native"
import type { Rule, RuleDraft } from "@reins/protocol"
import { withScriptPins } from "@reins/rules"
import { useEffect, useState } from "react"
import { showProblem, showToast, useKeepEdits } from "@/components"
import { sendAnswer } from "@/components/requests/sendAnswer"
import { canTryAgain, tryAgain } from "@/components/requests/tryAgain"
import { confirmBreadth } from "@/components/rules/ruleCommands"
import { t } from "@/i18n"
import { editRule, saveRules } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import type { Outcome } from "@/services/api"
import { haptic } from "@/services/haptics"
import type { Subject } from "./ruleForm"

/** What the button that was tapped said that it would do. */
export type SaveKind = "save" | "saveAndAllow" | "saveAndRetry"

export function saveKindOf({ agent, request }: Subject, closed: boolean): SaveKind {
  if (!request) return "save"
  if (!closed) return "saveAndAllow"
  return request.missed && canTryAgain(agent) ? "saveAndRetry" : "save"
}

function succeeded(outcome: Outcome<unknown>): boolean {
  if (outcome.ok) haptic("done")
  else showProblem(outcome.problem)
  return outcome.ok
}

function edit(rule: Rule, [edited, ...add]: RuleDraft[], keepEnd: boolean) {
  return editRule(rule.id, {
    trial: false,
    unconfined: false,
    ...(!keepEnd && { minutes: null }),
    ...edited,
    add,
    ifVersion: rule.version,
  })
}

async function store(subject: Subject, drafts: RuleDraft[], kind: SaveKind, keepEnd: boolean) {
  const { agent, request, rule } = subject
  if (rule) return succeeded(await edit(rule, drafts, keepEnd))
  if (!request) return succeeded(await saveRules(agent.id, drafts))
  if (kind === "saveAndAllow") return sendAnswer(request, { allow: true, ruleDraft: drafts })
  const pinned = drafts.map((draft) => withScriptPins(draft, request, request.scene))
  if (!succeeded(await saveRules(agent.id, pinned))) return false
  showToast({ text: t("rules.added", { name: agent.name, count: drafts.length }) })
  if (kind === "saveAndRetry") await tryAgain(request, agent)
  return true
}

/** Saves and leaves. Leaving a changed form in any other way takes a question. */
export function useSaving(subject: Subject, changed: boolean) {
  const navigation = useNavigation<ScreenPropsOf<"RuleEditor">["navigation"]>()
  const [stage, setStage] = useState<"editing" | "saving" | "saved">("editing")

  useKeepEdits(changed && stage !== "saved")

  useEffect(() => {
    if (stage !== "saved" || !navigation.isFocused()) return
    // The review is answered too, so the owner returns to where they were before it.
    const overReview = navigation.getState().routes.at(-2)?.name === "RequestReview"
    navigation.pop(overReview ? 2 : 1)
  }, [stage, navigation])

  /** `keepEnd` leaves an edited grant to end when it would have. */
  const save = async (drafts: RuleDraft[], kind: SaveKind, keepEnd = false) => {
    if (!(await confirmBreadth(drafts, subject.agent.name))) return
    setStage("saving")
    setStage((await store(subject, drafts, kind, keepEnd)) ? "saved" : "editing")
  }
  return { busy: stage !== "editing", save }
}
