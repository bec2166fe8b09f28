import X from "lucide-react-native/icons/x"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { create } from "zustand"
import { holdRows } from "@/hooks/useStandsStill"
import { t } from "@/i18n"
import type { Problem } from "@/services/api"
import { haptic } from "@/services/haptics"
import { color, duration, layout, radius, size, space } from "@/theme"
import { Button, IconButton } from "./Button"
import { Text } from "./Text"

export interface Toast {
  text: string
  tone?: "plain" | "danger"
  action?: { label: string; onPress: () => void }
}

/** The last of `toasts` is shown. */
type Toasts = { toasts: Toast[]; notice?: Toast }

const useToast = create<Toasts>(() => ({ toasts: [] }))
const current = ({ toasts, notice }: Toasts) => toasts.at(-1) ?? notice
const dismiss = () =>
  useToast.setState(({ toasts }) =>
    toasts.length > 0 ? { toasts: toasts.slice(0, -1) } : { notice: undefined },
  )

/** An Undo that it covers comes back afterwards, unless this one `replaces` it. */
export function showToast(toast: Toast, replaces?: Toast): void {
  const waits = (one: Toast) => one !== replaces && one.action?.label === t("common.undo")
  useToast.setState(({ toasts }) => ({ toasts: [...toasts.filter(waits), toast] }))
}

export const withdrawToast = (toast: Toast) =>
  useToast.setState(({ toasts }) => ({ toasts: toasts.filter((one) => one !== toast) }))

export const isToastOpen = (toast: Toast) => useToast.getState().toasts.includes(toast)

/** News that waits behind a toast, and so never hides an error or an Undo. Returns its withdrawal. */
export function showNotice(notice: Toast): () => void {
  useToast.setState({ notice })
  return () => useToast.setState((state) => (state.notice === notice ? { notice: undefined } : {}))
}

/** Says what failed. Retry is offered unless the relay refused, when it would refuse again. */
export function showProblem(problem: Problem, retry?: () => void): void {
  const action = retry && !problem.code ? { label: t("common.retry"), onPress: retry } : undefined
  haptic("failed")
  showToast({ text: problem.message, tone: "danger", action })
}

let timer: ReturnType<typeof setTimeout> | undefined
useToast.subscribe((state, before) => {
  const toast = current(state)
  if (toast === current(before)) return
  clearTimeout(timer)
  // A tap meant for it would land on the rows that take its room.
  if (!toast) return holdRows()
  AccessibilityInfo.announceForAccessibility(toast.text)
  timer = setTimeout(dismiss, duration.toast)
})

/** Takes room of its own at the foot of a screen, so that it hides nothing of a request. */
export function ToastHost() {
  const toast = useToast(current)
  if (!toast) return null
  const { text, tone, action } = toast
  return (
    <View style={styles.place}>
      <View testID="toast" role="status" style={styles.toast}>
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
  place: { ...layout.gutter, paddingVertical: space.xs },
  toast: {
    ...layout.row,
    padding: space.xxs,
    paddingLeft: space.sm,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: color.outline,
    backgroundColor: color.surface,
  },
})
