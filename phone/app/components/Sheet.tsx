import X from "lucide-react-native/icons/x"
import { useLayoutEffect, useState, type ReactNode } from "react"
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type ModalProps,
} from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { layoutChanged, scrolled } from "@/hooks/useStandsStill"
import { t } from "@/i18n"
import { color, duration, layout, radius, size, space } from "@/theme"
import { IconButton } from "./Button"
import { KeyboardAvoidingView } from "./keyboard"
import { RowKey } from "./Tappable"
import { Text } from "./Text"

interface Props {
  open: boolean
  title: string
  onClose: () => void
  children: ReactNode
}

const ORIENTATIONS: ModalProps["supportedOrientations"] = ["portrait", "landscape"]

/** Set for the rest of the render in which a sheet closed. */
let fading = false

/** iOS never shows a modal that is opened while another fades out, so it waits. */
function useTurn(): boolean {
  const [begun, setBegun] = useState(Platform.OS !== "ios")
  useLayoutEffect(() => {
    const begin = () => setBegun(true)
    const timer = fading ? setTimeout(begin, duration.steady) : void begin()
    return () => {
      clearTimeout(timer)
      fading = true
      void Promise.resolve().then(() => (fading = false))
    }
  }, [])
  return begun
}

/** iOS shows one at a time: close a sheet before opening another or calling `askToConfirm`. */
export function Sheet({ open, ...props }: Props) {
  // A row may open it, but it is no part of that row's list.
  return open ? (
    <RowKey value={undefined}>
      <OpenSheet {...props} />
    </RowKey>
  ) : null
}

function OpenSheet({ title, onClose, children }: Omit<Props, "open">) {
  const { bottom } = useSafeAreaInsets()
  if (!useTurn()) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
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
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onContentSizeChange={layoutChanged}
            onScroll={scrolled}
            scrollEventThrottle={16}
          >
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
