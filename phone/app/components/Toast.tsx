import X from "lucide-react-native/icons/x"
import { useEffect } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { create } from "zustand"
import { t } from "@/i18n"
import type { Problem } from "@/services/api"
import { color, duration, layout, radius, size, space } from "@/theme"
import { Button, IconButton } from "./Button"
import { Text } from "./Text"

interface Toast {
  text: string
  tone?: "plain" | "danger"
  action?: { label: string; onPress: () => void }
}

const useToast = create<{ toast?: Toast; notice?: Toast }>(() => ({}))
const dismiss = () =>
  useToast.setState(({ toast }) => (toast ? { toast: undefined } : { notice: undefined }))

export function showToast(toast: Toast): void {
  useToast.setState({ toast })
}

/** News that waits behind a toast, and so never hides an error or an Undo. Returns its withdrawal. */
export function showNotice(notice: Toast): () => void {
  useToast.setState({ notice })
  return () => useToast.setState((state) => (state.notice === notice ? { notice: undefined } : {}))
}

/** Says what failed. Retry is offered unless the relay refused, when it would refuse again. */
export function showProblem(problem: Problem, retry?: () => void): void {
  const action = retry && !problem.code ? { label: t("common.retry"), onPress: retry } : undefined
  showToast({ text: problem.message, tone: "danger", action })
}

export function ToastHost() {
  const toast = useToast((state) => state.toast ?? state.notice)
  const { top } = useSafeAreaInsets()
  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.text)
    const timer = setTimeout(dismiss, duration.toast)
    return () => clearTimeout(timer)
  }, [toast])
  if (!toast) return null
  const { text, tone, action } = toast
  // Under the header: it covers neither Stop nor the answers, and the keyboard cannot cover it.
  return (
    <View style={[styles.place, { top: top + size.header + space.xs }]}>
      <View role="status" style={styles.toast}>
        <Text tone={tone} numberOfLines={4} style={layout.fill}>
          {text}
        </Text>
        {action && (
          <Button
            label={action.label}
            onPress={() => {
              dismiss()
              action.onPress()
            }}
          />
        )}
        <IconButton icon={X} label={t("common.dismiss")} tone="dim" onPress={dismiss} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  place: { position: "absolute", left: space.md, right: space.md, pointerEvents: "box-none" },
  toast: {
    ...layout.row,
    ...layout.column,
    padding: space.xxs,
    paddingLeft: space.sm,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: color.outline,
    backgroundColor: color.surface,
  },
})
