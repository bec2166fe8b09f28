import { showToast } from "@/components"
import { t } from "@/i18n"
import { isOpen, useAgents, useInstructions, useQuestions, type SentInstruction } from "@/models"
import { rootNavigation } from "@/routes"

let inView: string | undefined

/** While an agent's transcript is in view, its rows tell of failures themselves. */
export function markInView(agentId: string): () => void {
  inView = agentId
  return () => void (inView === agentId && (inView = undefined))
}

function failureOf(instruction: SentInstruction, before: SentInstruction | undefined) {
  if (!before || !isOpen(before)) return undefined
  if (instruction.unreadCause === "run_ended") return "notRead"
  if (before.takingBack && instruction.readAt) return "tooLate"
  return before.state === "sending" && instruction.state === "failed" ? "failed" : undefined
}

function announce(agentId: string, text: string): void {
  const onPress = () => rootNavigation.navigate("Agent", { agentId, screen: "Transcript" })
  const action = agentId === inView ? undefined : { label: t("transcript.show"), onPress }
  showToast({ text, tone: "danger", action })
}

/** Tells the owner, on any screen, of words that went wrong. Returns a function that stops. */
export function announceFailedInstructions(): () => void {
  const stops = [
    useInstructions.subscribe(({ byId }, before) => {
      for (const instruction of Object.values(byId)) {
        const { id, agentId } = instruction
        const failure = failureOf(instruction, before.byId[id])
        if (!failure || (agentId === inView && failure !== "tooLate")) continue
        const name = useAgents.getState().byId[agentId]?.name ?? ""
        announce(agentId, t(`transcript.receipt.${failure}`, { name }))
      }
    }),
    useQuestions.subscribe(({ overtaken }, before) => {
      if (overtaken && overtaken !== before.overtaken) {
        announce(overtaken.agentId, t("questions.overtaken"))
      }
    }),
  ]
  return () => stops.forEach((stop) => stop())
}
