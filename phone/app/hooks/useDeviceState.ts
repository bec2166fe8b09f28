import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { AppState } from "react-native"
import { reportFault } from "@/services/crashReports"

/** Reads what the owner can change elsewhere, again each time they come back to this screen. */
export function useDeviceState<Value>(read: () => Promise<Value>) {
  const [value, setValue] = useState<Value>()
  const refresh = useCallback(() => void read().then(setValue, reportFault), [read])
  useFocusEffect(
    useCallback(() => {
      refresh()
      const returns = AppState.addEventListener("change", (now) => now === "active" && refresh())
      return () => returns.remove()
    }, [refresh]),
  )
  return [value, refresh] as const
}
