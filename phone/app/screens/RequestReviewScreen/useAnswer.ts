import { useNavigation } from "@react-navigation/native"
import type { ApprovalRequest } from "@reins/protocol"
import { useState } from "react"
import { showProblem } from "@/components"
import { type Obstacle } from "@/hooks/useObstacle"
import { decide, type Answer } from "@/models"

/** Sends an answer, and returns to the previous screen once the relay has recorded it. */
export function useAnswer({ id }: ApprovalRequest) {
  const navigation = useNavigation()
  const [given, setGiven] = useState<Answer>()
  const give = async (answer: Answer) => {
    setGiven(answer)
    const outcome = await decide(id, answer)
    if (!outcome.ok) {
      setGiven(undefined)
      showProblem(outcome.problem)
    } else if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack()
    else setGiven(undefined)
  }
  return { given, give }
}

export interface AnswerProps {
  request: ApprovalRequest
  answering: ReturnType<typeof useAnswer>
  obstacle: Obstacle | null
}
