import { useNavigation } from "@react-navigation/native"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { layout, mostEnlarged, size, space } from "@/theme"
import { IconButton } from "./Button"
import { Text } from "./Text"

export interface HeaderProps {
  title: string
  subtitle?: ReactNode
  /** The button that leaves the screen: an arrow or a cross. */
  leave?: "back" | "close"
  actions?: ReactNode
}

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: mostEnlarged.control }

function LeaveButton({ kind }: { kind: "back" | "close" }) {
  const navigation = useNavigation()
  const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate("Main"))
  return (
    <IconButton
      icon={kind === "back" ? ChevronLeft : X}
      label={t(`common.${kind}`)}
      onPress={leave}
      style={styles.leave}
    />
  )
}

export function Header({ title, subtitle, leave, actions }: HeaderProps) {
  return (
    <View style={styles.header}>
      {leave && <LeaveButton kind={leave} />}
      <View style={layout.fill}>
        <Text preset="title" role="heading" {...ONE_LINE}>
          {title}
        </Text>
        {subtitle ? (
          <Text preset="caption" {...ONE_LINE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    ...layout.row,
    ...layout.gutter,
    gap: space.xxs,
    minHeight: size.header,
    marginVertical: space.xxs,
  },
  leave: { marginLeft: -space.sm },
})
