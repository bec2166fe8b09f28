import type { ApprovalRequest } from "@reins/protocol"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import FlaskConical from "lucide-react-native/icons/flask-conical"
import { View } from "react-native"
import { useRelayAction } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { layout } from "@/theme"
import { Button } from "../Button"
import { FactLine } from "../FactLine"
import { Text } from "../Text"
import { showProblem } from "../Toast"

interface Props {
  request: ApprovalRequest
  primary: boolean
  disabled: boolean
  held: boolean
}

/** Try it first, and what came of it. */
export function TrialNote({ request: { id, trial, changes }, primary, ...tappable }: Props) {
  const { run, busy } = useRelayAction("POST /requests/:id/trial")
  if (!trial) return null
  if (changes?.total) return <Text preset="caption">{t("requests.trial.held")}</Text>
  if (trial !== "offered" && trial !== "running") {
    return (
      <View testID="trial" role="status">
        <FactLine
          icon={trial === "done" ? FlaskConical : CircleAlert}
          text={t(`requests.trial.${trial}`)}
        />
      </View>
    )
  }
  const running = trial === "running"
  const start = async () => {
    const outcome = await run({ id })
    if (!outcome.ok) showProblem(outcome.problem)
  }
  return (
    <View testID="trial" style={layout.tight}>
      <Button
        {...tappable}
        preset={primary ? "primary" : "outline"}
        icon={FlaskConical}
        label={t(`requests.trial.${trial}`)}
        busy={busy || running}
        onPress={start}
      />
      <Text preset="caption">{t("requests.trial.help")}</Text>
    </View>
  )
}
