import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { useEffect, useId } from "react"
import { AppState } from "react-native"

// A browser may refuse, as when the battery is low. The screen then dims as usual.
const ignore = () => undefined

/** Unlike `useKeepAwake`, asks again on return: a browser lets go when the page is hidden. */
export function useStayAwake(wanted = true): void {
  const tag = useId()
  useEffect(() => {
    if (!wanted) return
    const hold = () => void activateKeepAwakeAsync(tag).catch(ignore)
    hold()
    const returns = AppState.addEventListener("change", (state) => state === "active" && hold())
    return () => {
      returns.remove()
      deactivateKeepAwake(tag).catch(ignore)
    }
  }, [tag, wanted])
}
