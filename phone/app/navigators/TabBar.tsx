import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import Bot from "lucide-react-native/icons/bot"
import Hand from "lucide-react-native/icons/hand"
import Inbox from "lucide-react-native/icons/inbox"
import ListChecks from "lucide-react-native/icons/list-checks"
import Monitor from "lucide-react-native/icons/monitor"
import ScrollText from "lucide-react-native/icons/scroll-text"
import Settings from "lucide-react-native/icons/settings"
import { StyleSheet, View } from "react-native"
import { Glyph, Tappable, Text } from "@/components"
import { t } from "@/i18n"
import { useInboxCount, usePendingCount } from "@/models"
import { color, font, layout, mostEnlarged, size, space } from "@/theme"

const GLYPHS = {
  Agents: Bot,
  Inbox,
  AllRules: ListChecks,
  Displays: Monitor,
  Settings,
  Transcript: ScrollText,
  AgentRequests: Hand,
  AgentRules: ListChecks,
}

/** What the narrowest bar holds. Tabs are even, until a count needs more than its share. */
const BAR_CHARS = 40

export function TabBar({
  state,
  navigation,
  insets,
  agentId,
}: BottomTabBarProps & { agentId?: string }) {
  const counts = { Inbox: useInboxCount(), AgentRequests: usePendingCount(agentId) }
  const evenShare = BAR_CHARS / state.routes.length
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof GLYPHS
          const selected = index === state.index
          const count = name === "Inbox" || name === "AgentRequests" ? counts[name] : 0
          const counted = count > 0
          const label = t(`common.tabs.${name}`) + (counted ? ` ${count}` : "")
          const tone = selected || counted ? "plain" : "dim"
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, { flex: Math.max(evenShare, label.length) }]}
            >
              <Glyph icon={GLYPHS[name]} size="large" tone={tone} />
              <Text
                preset="caption"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={mostEnlarged.control}
                style={selected && styles.selected}
              >
                {label}
              </Text>
            </Tappable>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: color.ground, borderTopWidth: size.line, borderTopColor: color.border },
  tabs: { ...layout.column, flexDirection: "row" },
  tab: {
    minHeight: size.tabBar,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
  },
  selected: { fontFamily: font.bold },
})
