import { useNavigation } from "@react-navigation/native"
import type { Changes, ChangeScope } from "@reins/protocol"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Undo from "lucide-react-native/icons/undo-2"
import { StyleSheet, View } from "react-native"
import { Glyph, Tappable, Text } from "@/components"
import { useIsOwner } from "@/models"
import { scopeName, useUndone } from "@/models/undone"
import { t } from "@/i18n"
import { color, layout, radius, size, space } from "@/theme"
import { countsText } from "@/utils/changeText"

interface Props {
  agentId: string
  scope: ChangeScope
  changes: Changes
}

/** What a call or a task did to files. It opens the list, and offers Undo. */
export function ChangesLine({ agentId, scope, changes }: Props) {
  const navigation = useNavigation()
  const isOwner = useIsOwner()
  const of = scopeName(scope)
  const undone = useUndone(agentId, scope)
  const done = t(`undo.counts.${of}`, { counts: countsText(changes) })
  const counts = undone
    ? t("undo.undoneCounts", { state: t(`undo.undone.${undone}`), counts: done })
    : done
  return (
    <View testID="changes-line" style={styles.line}>
      <Tappable
        aria-label={t("undo.openChanges", { counts })}
        onPress={() => navigation.navigate("Changes", { agentId, ...scope })}
        style={[styles.target, layout.fill]}
      >
        <Text preset="caption" tone="plain" style={layout.fill}>
          {counts}
        </Text>
        <Glyph icon={ChevronRight} tone="dim" />
      </Tappable>
      {isOwner && undone !== "wholly" && (
        <Tappable
          aria-label={t(`undo.open.${of}`)}
          onPress={() => navigation.navigate("Undo", { agentId, ...scope })}
          style={[styles.target, styles.undo]}
        >
          <Glyph icon={Undo} size="small" />
          <Text preset="caption" tone="plain">
            {t("common.undo")}
          </Text>
        </Tappable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", borderRadius: radius.control, backgroundColor: color.surface },
  target: {
    ...layout.row,
    gap: space.xxs,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
  },
  undo: { paddingHorizontal: space.sm, borderLeftWidth: size.line, borderLeftColor: color.muted },
})
