import { useNavigation } from "@react-navigation/native"
import type { ApprovalRequest } from "@reins/protocol"
import { useState } from "react"
import { sendAnswer } from "@/components/requests/sendAnswer"
import type { Obstacle } from "@/hooks/useObstacle"
import type { Answer } from "@/models"

/** Sends an answer, and returns to the previous screen once the relay has recorded it. */
export function useAnswer(request: ApprovalRequest) {
  const navigation = useNavigation()
  const [given, setGiven] = useState<Answer>()
  const give = async (answer: Answer) => {
    setGiven(answer)
    const recorded = await sendAnswer(request, answer)
    if (recorded && navigation.isFocused() && navigation.canGoBack()) navigation.goBack()
    else setGiven(undefined)
  }
  return { given, give }
}

export interface AnswerProps {
  request: ApprovalRequest
  answering: ReturnType<typeof useAnswer>
  obstacle: Obstacle | null
}
