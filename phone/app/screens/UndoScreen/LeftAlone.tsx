import type { Agent, UndoReport } from "@reins/protocol"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import Hand from "lucide-react-native/icons/hand"
import { useState } from "react"
import { View } from "react-native"
import { Card, Text } from "@/components"
import { SlimButton } from "@/components/steps/parts"
import { t } from "@/i18n"
import { shortPath } from "@/utils/actionText"
import { visibleLine } from "@/utils/visibleText"

const AT_FIRST = 3

interface Props {
  agent: Agent
  report: UndoReport
  done: boolean
}

/** The files that an undo does not touch, each with the reason. */
export function LeftAlone({ agent, report: { left, leftCount }, done }: Props) {
  const [all, setAll] = useState(false)
  if (leftCount === 0) return null
  const shown = all ? left : left.slice(0, AT_FIRST)
  return (
    <Card
      testID="left-alone"
      icon={Hand}
      title={t(done ? "undo.left" : "undo.leaves", { count: leftCount })}
    >
      {shown.map(({ path, reason }) => (
        <View key={path}>
          <Text>{visibleLine(shortPath(path, agent))}</Text>
          <Text preset="caption">{visibleLine(reason)}</Text>
        </View>
      ))}
      {shown.length < left.length ? (
        <SlimButton
          icon={ChevronDown}
          text={t("undo.showAll", { count: left.length - shown.length })}
          onPress={() => setAll(true)}
        />
      ) : (
        leftCount > left.length && (
          <Text preset="caption">{t("undo.more", { count: leftCount - left.length })}</Text>
        )
      )}
    </Card>
  )
}
