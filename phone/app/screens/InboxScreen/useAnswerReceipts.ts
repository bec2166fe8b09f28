import { useFocusEffect } from "@react-navigation/native"
import { useCallback } from "react"
import { showToast } from "@/components"
import { t } from "@/i18n"
import { useAgents, useInstructions } from "@/models"

/** A question's card leaves as its answer is delivered, so the last receipt is a toast. */
export function useAnswerReceipts(): void {
  useFocusEffect(
    useCallback(
      () =>
        useInstructions.subscribe(({ byId }, before) => {
          for (const { id, agentId, questionId, state } of Object.values(byId)) {
            if (!questionId || state !== "delivered" || before.byId[id]?.state !== "sending")
              continue
            const name = useAgents.getState().byId[agentId]?.name ?? ""
            showToast({ text: t("questions.reached", { name }) })
          }
        }),
      [],
    ),
  )
}
