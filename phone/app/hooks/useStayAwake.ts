import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { useCallback, useEffect, useId, useState } from "react"
import { AppState } from "react-native"

/**
 * Unlike `useKeepAwake`, asks again on return: a browser lets go when the page is hidden. Safari
 * refuses until the page is touched, so while `needsTouch` holds, pass a touch on to `touched`.
 */
export function useStayAwake(wanted = true) {
  const tag = useId()
  const [needsTouch, setNeedsTouch] = useState(false)

  useEffect(() => {
    if (!wanted) return
    const hold = () =>
      void activateKeepAwakeAsync(tag).catch((error: Error) =>
        setNeedsTouch(error.name === "NotAllowedError"),
      )
    hold()
    const returns = AppState.addEventListener("change", (state) => state === "active" && hold())
    return () => {
      returns.remove()
      deactivateKeepAwake(tag).catch(() => undefined)
    }
  }, [tag, wanted])

  const touched = useCallback(() => {
    setNeedsTouch(false)
    // A browser may still refuse, as when the battery is low. The screen then dims as usual.
    activateKeepAwakeAsync(tag).catch(() => undefined)
  }, [tag])

  return { needsTouch, touched }
}
