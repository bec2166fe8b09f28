import { StatusBar } from "expo-status-bar"
import Monitor from "lucide-react-native/icons/monitor"
import { useState } from "react"
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { EmptyState, LoadingState, OfflineBanner, Text } from "@/components"
import { useStayAwake } from "@/hooks/useStayAwake"
import { t } from "@/i18n"
import { useShown } from "@/models"
import { color, duration, space } from "@/theme"
import { ExitSheet } from "./ExitSheet"
import { ShownItem } from "./ShownItem"

const MARGIN_SHARE = 0.06

export function DisplayModeScreen() {
  const { needsTouch, touched } = useStayAwake()
  const item = useShown((state) => state.item)
  const [leaving, setLeaving] = useState(false)
  const { width, height } = useWindowDimensions()
  const { top, right, bottom, left } = useSafeAreaInsets()
  const least = Math.min(width, height) * MARGIN_SHARE
  const paddingHorizontal = Math.max(least, left, right)
  const paddingVertical = Math.max(least, top, bottom)
  const box = { width: width - 2 * paddingHorizontal, height: height - 2 * paddingVertical }
  const askToLeave = () => setLeaving(true)

  return (
    <View style={styles.ground}>
      <StatusBar hidden />
      <ScrollView contentContainerStyle={styles.page}>
        <Pressable
          testID="display"
          accessibilityHint={t("displays.mode.exitHint")}
          accessibilityActions={[{ name: "longpress", label: t("displays.mode.exitTitle") }]}
          onAccessibilityAction={askToLeave}
          delayLongPress={duration.longHold}
          onLongPress={askToLeave}
          onPress={needsTouch ? touched : undefined}
          // A browser follows a lifted finger with a click, which would land on the new sheet.
          onTouchEnd={(event) => leaving && event.preventDefault()}
          style={[styles.stage, { paddingHorizontal, paddingVertical }]}
        >
          {item === undefined && <LoadingState />}
          {item === null && (
            <EmptyState
              icon={Monitor}
              text={t("displays.mode.blank")}
              hint={t("displays.mode.exitHint")}
            />
          )}
          {item && <ShownItem item={item} box={box} />}
        </Pressable>
      </ScrollView>
      <View style={[styles.offline, { bottom }]}>
        <OfflineBanner />
        {needsTouch && (
          <Text preset="caption" centred>
            {t("displays.mode.touchOnce")}
          </Text>
        )}
      </View>
      {leaving && <ExitSheet onClose={() => setLeaving(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: color.ground },
  page: { flexGrow: 1 },
  stage: { flexGrow: 1, justifyContent: "center", cursor: "auto", userSelect: "none" },
  offline: { position: "absolute", left: 0, right: 0, padding: space.hair, pointerEvents: "none" },
})
