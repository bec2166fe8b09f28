import type { ApprovalRequest } from "@reins/protocol"
import { headlineOf } from "@reins/rules"
import { useState } from "react"
import { View } from "react-native"
import { Tappable, Text } from "@/components"
import { SetBy } from "@/components/requests/SetBy"
import { t } from "@/i18n"
import { layout, space } from "@/theme"
import { summaryOf } from "@/utils/actionText"
import { visibleLine } from "@/utils/visibleText"

const SUMMARY_LINES = 2

/** Reins' own reading, then the agent's words: quoted, and too short to crowd out the action. */
export function Lead({ request }: { request: ApprovalRequest }) {
  const [whole, setWhole] = useState(request.actionType === "purchase")
  const summary = summaryOf(request)
  return (
    <View style={layout.tight}>
      <Text testID="headline" preset="statement">
        {visibleLine(headlineOf(request))}
      </Text>
      <SetBy request={request} />
      {summary !== "" && (
        <Tappable aria-expanded={whole} hitSlop={space.sm} onPress={() => setWhole(!whole)}>
          <Text tone="dim" numberOfLines={whole ? undefined : SUMMARY_LINES}>
            {t("requests.says", { summary })}
          </Text>
        </Tappable>
      )}
    </View>
  )
}
