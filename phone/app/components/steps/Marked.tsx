import { createContext, useContext, useRef, type ReactNode } from "react"
import { View } from "react-native"
import { styles } from "./styles"

/** What a search led to. */
export interface Match {
  /** The id of the step or the message. */
  owner: string
  words: string
  /** Tells the list what to bring into view. */
  onMarked(mark: View): void
}

export const MatchContext = createContext<Match | undefined>(undefined)

export function useMatch(owner: string | undefined): Match | undefined {
  const match = useContext(MatchContext)
  return match?.owner === owner ? match : undefined
}

/** Marks its children if there is a match. */
export function Marked({ match, children }: { match: Match | undefined; children: ReactNode }) {
  const view = useRef<View>(null)
  if (!match) return children
  return (
    <View
      ref={view}
      testID="marked"
      collapsable={false}
      onLayout={() => view.current && match.onMarked(view.current)}
      style={styles.found}
    >
      {children}
    </View>
  )
}
