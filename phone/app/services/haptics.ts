import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics"

const FEELS = {
  done: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  failed: () => notificationAsync(NotificationFeedbackType.Error),
  chosen: selectionAsync,
}

/** Only ever beside something that can be seen: many devices have no motor. */
export function haptic(feel: keyof typeof FEELS): void {
  FEELS[feel]().catch(() => undefined)
}
