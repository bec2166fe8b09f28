import { useNavigation } from "@react-navigation/native"
import type { Rule } from "@reins/protocol"
import Trash from "lucide-react-native/icons/trash"
import { memo, useLayoutEffect, useRef } from "react"
import { StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { useOnline, useIsOwner } from "@/models"
import { color, layout, radius, size, space } from "@/theme"
import { Card } from "../Card"
import { Glyph } from "../Glyph"
import { Text } from "../Text"
import { deleteWithUndo } from "./ruleCommands"
import { RuleFacts, RuleSentence } from "./RuleFacts"
import { Swipeable, type SwipeableMethods } from "./swipeable"

const SWIPE_TO_DELETE = 2 * size.touch

const deleteBacking = () => (
  <View aria-hidden style={styles.backing}>
    <Glyph icon={Trash} tone="onDanger" />
    <Text preset="strong" tone="onDanger">
      {t("common.delete")}
    </Text>
  </View>
)

/** A swipe deletes it. A tap opens its detail, where Revoke does the same. */
export const RuleRow = memo(function RuleRow({ rule }: { rule: Rule }) {
  const { id, agentId } = rule
  const navigation = useNavigation()
  const online = useOnline()
  const isOwner = useIsOwner()
  const swipe = useRef<SwipeableMethods>(null)
  // The rule under the finger when the swipe began: the list may hand this row another since.
  const swiped = useRef<Rule>(null)

  useLayoutEffect(() => {
    if (!swiped.current) return
    swiped.current = null
    swipe.current?.reset()
  }, [id])

  const remove = async () => {
    if (swiped.current?.id !== id || !(await deleteWithUndo(rule))) swipe.current?.close()
  }
  // In a browser, the end of a swipe is also a click.
  const open = () => swiped.current ?? navigation.navigate("RuleDetail", { agentId, ruleId: id })

  return (
    <Swipeable
      ref={swipe}
      enabled={online && isOwner}
      childrenContainerStyle={styles.front}
      rightThreshold={SWIPE_TO_DELETE}
      overshootRight={false}
      renderRightActions={deleteBacking}
      onSwipeableOpenStartDrag={() => void (swiped.current = rule)}
      onSwipeableWillOpen={remove}
      onSwipeableClose={() => void (swiped.current = null)}
    >
      <Card testID="rule-row" onPress={open}>
        <RuleSentence rule={rule} />
        <RuleFacts rule={rule} />
      </Card>
    </Swipeable>
  )
})

const styles = StyleSheet.create({
  // A pressed card is see-through, and would show the red behind it.
  front: { backgroundColor: color.ground, borderRadius: radius.card },
  backing: {
    ...layout.row,
    flex: 1,
    justifyContent: "flex-end",
    margin: size.line,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: color.danger,
  },
})
