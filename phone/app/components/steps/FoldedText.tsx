import { cutText } from "@reins/protocol"
import { useRecyclingState } from "@shopify/flash-list"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { createContext, useContext } from "react"
import { View } from "react-native"
import { t } from "@/i18n"
import type { Tone } from "@/theme"
import { splitAtWords } from "@/utils/findWords"
import { linesOf } from "@/utils/previewRows"
import { proseText, visibleText } from "@/utils/visibleText"
import { Text } from "../Text"
import { Marked, useMatch } from "./Marked"
import { Copyable, SlimButton } from "./parts"
import { styles } from "./styles"

/** Tells the list to stay where it is, and not to follow its end. */
export const HoldPlaceContext = createContext(() => {})

/** By owner. Kept outside the rows, which are recycled, and made anew after a change of tab. */
const unfolded = new Set<string>()

export const foldAll = () => unfolded.clear()

interface Props {
  /** Rows are recycled, so this says whose text it is. */
  owner: string
  text: string
  lines?: number
  preset?: "caption" | "body" | "strong"
  tone?: Tone
  /** A command or a path, of which every character counts. */
  exact?: boolean
}

const CHARS_A_LINE = 100
/** Folding away less than this would save no room. */
const SLACK = 1.25

/** A long text shows its start. One that a search led to opens, with the matching line marked. */
export function FoldedText({ owner, text, lines = 6, preset = "caption", tone, exact }: Props) {
  const match = useMatch(owner)
  const [open, setOpen] = useRecyclingState(!!match || unfolded.has(owner), [owner, !!match])
  const holdPlace = useContext(HoldPlaceContext)
  const all = linesOf(text)
  const manyLines = all.length > lines * SLACK
  const long = manyLines || text.length > lines * CHARS_A_LINE * SLACK
  const shown =
    long && !open
      ? `${cutText(all.slice(0, lines).join("\n"), lines * CHARS_A_LINE)} …`
      : all.join("\n")
  const { before, line, after } = match
    ? splitAtWords(shown, match.words)
    : { before: "", line: shown, after: "" }
  const piece = (part: string) => (
    <Text preset={preset} tone={tone}>
      {exact ? visibleText(part) : proseText(part)}
    </Text>
  )
  const unfold = manyLines
    ? t("transcript.unfoldLines", { count: all.length })
    : t("transcript.unfold")
  return (
    <View style={styles.lines}>
      <Copyable text={text}>
        {before !== "" && piece(before)}
        <Marked match={match}>{piece(line)}</Marked>
        {after !== "" && piece(after)}
      </Copyable>
      {long && (
        <SlimButton
          icon={open ? ChevronUp : ChevronDown}
          text={open ? t("transcript.fold") : unfold}
          aria-expanded={open}
          onPress={() => {
            if (!open) holdPlace()
            if (open) unfolded.delete(owner)
            else unfolded.add(owner)
            setOpen(!open)
          }}
        />
      )}
    </View>
  )
}
