import { t } from "@/i18n"

/** The host words a decision for the agent too, to whom the reader is "the owner". */
export const toTheOwner = (decision: string) =>
  decision.replace(/\bthe owner( sends)?\b/, (_, sends) =>
    t(sends ? "transcript.youSend" : "transcript.you"),
  )
