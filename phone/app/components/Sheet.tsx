import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { t } from "@/i18n"
import { color, layout, radius, size, space } from "@/theme"
import { IconButton } from "./Button"
import { Text } from "./Text"

interface Props {
  open: boolean
  title: string
  onClose: () => void
  children: ReactNode
}

/** iOS shows one at a time: close a sheet before opening another or calling `askToConfirm`. */
export function Sheet({ open, title, onClose, children }: Props) {
  const { bottom } = useSafeAreaInsets()
  if (!open) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={layout.fill} />
        <View style={[styles.sheet, { paddingBottom: bottom + space.md }]}>
          <View style={styles.top}>
            <Text preset="heading" role="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon={X} label={t("common.close")} tone="dim" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: color.scrim },
  sheet: {
    ...layout.column,
    maxHeight: "85%",
    backgroundColor: color.card,
    borderColor: color.muted,
    borderWidth: size.line,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  top: { ...layout.row, padding: space.xs, paddingLeft: space.md },
  content: { ...layout.stack, ...layout.gutter },
})
