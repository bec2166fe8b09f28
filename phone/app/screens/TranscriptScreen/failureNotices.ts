import { showToast } from "@/components"
import { t } from "@/i18n"
import { isOpen, useAgents, useInstructions, type SentInstruction } from "@/models"
import { rootNavigation } from "@/routes"

let inView: string | undefined

/** While an agent's transcript is in view, its rows tell of failures themselves. */
export function markInView(agentId: string): () => void {
  inView = agentId
  return () => void (inView === agentId && (inView = undefined))
}

function failureOf(message: SentInstruction, before: SentInstruction | undefined) {
  if (!before || !isOpen(before)) return undefined
  if (message.unreadCause === "run_ended") return "notRead"
  if (before.takingBack && message.readAt) return "tooLate"
  return before.state === "sending" && message.state === "failed" ? "failed" : undefined
}

/** Tells the owner, on any screen, of a message that went wrong. Returns a function that stops. */
export function announceFailedInstructions(): () => void {
  return useInstructions.subscribe(({ byId }, before) => {
    for (const message of Object.values(byId)) {
      const { id, agentId } = message
      const failure = failureOf(message, before.byId[id])
      if (!failure || (agentId === inView && failure !== "tooLate")) continue
      const name = useAgents.getState().byId[agentId]?.name ?? ""
      const onPress = () => rootNavigation.navigate("Agent", { agentId, screen: "Transcript" })
      showToast({
        text: t(`transcript.receipt.${failure}`, { name }),
        tone: "danger",
        action: agentId === inView ? undefined : { label: t("transcript.show"), onPress },
      })
    }
  })
}
