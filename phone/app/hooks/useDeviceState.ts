import { useCallback, useEffect, useState } from "react"
import { AppState } from "react-native"
import { reportFault } from "@/services/crashReports"

/** Reads what the owner can change in system settings, again each time they come back. */
export function useDeviceState<Value>(read: (() => Promise<Value>) | null) {
  const [value, setValue] = useState<Value>()
  const refresh = useCallback(() => void read?.().then(setValue, reportFault), [read])
  useEffect(() => {
    refresh()
    const returns = AppState.addEventListener("change", (state) => state === "active" && refresh())
    return () => returns.remove()
  }, [refresh])
  return [value, refresh] as const
}
