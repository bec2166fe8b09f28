import type { Agent, UndoReport } from "@reins/protocol"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import FileX from "lucide-react-native/icons/file-x"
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
  /** Lists the files that are gone for good, and not those that stay as they are. */
  lost?: boolean
}

/** The files that an undo does not touch, each with the reason. */
export function LeftAlone({ agent, report, done, lost = false }: Props) {
  const [all, setAll] = useState(false)
  const left = report.left.filter((file) => !!file.lost === lost)
  const lostCount = report.lostCount ?? 0
  const leftCount = lost ? lostCount : report.leftCount - lostCount
  if (leftCount === 0) return null
  const shown = all ? left : left.slice(0, AT_FIRST)
  return (
    <Card
      testID={lost ? "lost" : "left-alone"}
      icon={lost ? FileX : Hand}
      tone={lost ? "danger" : "plain"}
      title={t(lost ? "undo.lost" : done ? "undo.left" : "undo.leaves", { count: leftCount })}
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
