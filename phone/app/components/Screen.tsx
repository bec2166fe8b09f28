import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { useIsFocused } from "@react-navigation/native"
import { useContext, useState, type ReactNode } from "react"
import { Platform, ScrollView, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { layoutChanged, scrolled } from "@/hooks/useStandsStill"
import { color, layout, space } from "@/theme"
import { OfflineBanner } from "./Banner"
import { Header, type HeaderProps } from "./Header"
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "./keyboard"
import { ToastHost } from "./Toast"

interface Props {
  /** Left out by an agent's tabs, which sit under the agent's own header. */
  header?: HeaderProps
  /** `scroll` pads, spaces and scrolls its children. `fixed` is bare, for a List. */
  preset?: "scroll" | "fixed"
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode
  children?: ReactNode
}

/** Android and browsers scroll the focused field into view as the keyboard opens. iOS does not. */
function Page({ footerHeight, children }: { footerHeight: number; children: ReactNode }) {
  const props = {
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: styles.content,
    onLayout: layoutChanged,
    onContentSizeChange: layoutChanged,
    onScroll: scrolled,
    scrollEventThrottle: 16,
    children,
  } as const
  if (Platform.OS !== "ios") return <ScrollView {...props} />
  return <KeyboardAwareScrollView {...props} bottomOffset={footerHeight + space.xl} />
}

export function Screen({ header, preset = "scroll", footer, children }: Props) {
  const insets = useSafeAreaInsets()
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined
  const focused = useIsFocused()
  const [footerHeight, setFooterHeight] = useState(0)
  // A browser would otherwise let the keyboard reach the controls of a covered tab.
  const covered = !focused && Platform.OS === "web"
  const edges = {
    paddingTop: header || !inTabs ? insets.top : 0,
    paddingBottom: inTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  }
  return (
    <View style={[styles.ground, edges, covered && styles.covered]}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.column}>
        {header && <Header {...header} />}
        {header && <OfflineBanner />}
        {preset === "scroll" ? (
          <Page footerHeight={footerHeight}>{children}</Page>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {focused && <ToastHost />}
        {footer ? (
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: color.ground },
  // `visibility` keeps the layout, and so a list's place. Only the web has it.
  covered: Platform.select<object>({ web: { visibility: "hidden" }, default: {} }),
  column: { ...layout.column, flex: 1 },
  content: { ...layout.stack, flexGrow: 1, padding: space.md, paddingTop: space.xxs },
  footer: { ...layout.tight, ...layout.gutter, paddingVertical: space.xs },
})
