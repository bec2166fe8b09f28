import { useRelayNow } from "@/hooks/useRelayTime"
import { t } from "@/i18n"
import { spanText } from "@/utils/time"
import { Text } from "./Text"

interface Props {
  until: string
  /** Words round the time, in place of "9:12 left". */
  phrase?: (time: string) => string
}

export function Countdown({ until, phrase = (time) => t("common.timeLeft", { time }) }: Props) {
  const left = Date.parse(until) - useRelayNow()
  return <Text preset="caption">{left > 0 ? phrase(spanText(left)) : t("common.expired")}</Text>
}
