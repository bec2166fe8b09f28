import { useRecyclingState } from "@shopify/flash-list"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import Scissors from "lucide-react-native/icons/scissors"
import { createContext, useContext, type ReactNode } from "react"
import { View } from "react-native"
import { Glyph, Tappable, Text, type LucideIcon, type TappableProps } from "@/components"
import { t } from "@/i18n"
import { layout, type Tone } from "@/theme"
import { copyText } from "@/components/copyText"
import { linesOf } from "@/utils/previewRows"
import { visibleText } from "@/utils/visibleText"
import { styles } from "./styles"

/** Tells the list to stay where it is, and not to follow its end. */
export const HoldPlaceContext = createContext(() => {})

interface NoteProps {
  icon: LucideIcon
  text: string
  tone?: Tone
}

export function Note({ icon, text, tone = "dim" }: NoteProps) {
  return (
    <View style={styles.note}>
      <Glyph icon={icon} size="small" tone={tone} />
      <Text preset="caption" tone={tone} style={layout.shrink}>
        {text}
      </Text>
    </View>
  )
}

export const CutMark = () => <Note icon={Scissors} text={t("transcript.cut")} />

/** A caption that can be tapped. */
export function SlimButton({ icon, text, tone = "plain", ...rest }: NoteProps & TappableProps) {
  return (
    <Tappable aria-label={text} {...rest} style={styles.slim}>
      <Note icon={icon} text={text} tone={tone} />
    </Tappable>
  )
}

interface CopyableProps {
  text: string
  /** Leaves the links inside within a screen reader's reach. */
  holdsLinks?: boolean
  children: ReactNode
}

/** Not a button: it would hide its text's structure, and put every step in the tab order. */
export function Copyable({ text, holdsLinks, children }: CopyableProps) {
  return (
    <Tappable
      role={undefined}
      tabIndex={-1}
      accessible={!holdsLinks}
      accessibilityHint={t("transcript.copyHint")}
      onPress={() => void copyText(text)}
    >
      {children}
    </Tappable>
  )
}

interface FoldedProps {
  /** Rows are recycled, so this says whose text it is. */
  owner: string
  text: string
  lines?: number
  preset?: "caption" | "body" | "strong"
  tone?: Tone
}

const CHARS_A_LINE = 100
/** Folding away less than this would save no room. */
const SLACK = 1.25

export function FoldedText({ owner, text, lines = 6, preset = "caption", tone }: FoldedProps) {
  const [open, setOpen] = useRecyclingState(false, [owner])
  const holdPlace = useContext(HoldPlaceContext)
  const all = linesOf(text)
  const long = all.length > lines * SLACK || text.length > lines * CHARS_A_LINE * SLACK
  const start = () =>
    all
      .slice(0, lines)
      .join("\n")
      .slice(0, lines * CHARS_A_LINE)
  return (
    <View style={styles.lines}>
      <Copyable text={text}>
        <Text preset={preset} tone={tone}>
          {visibleText(long && !open ? `${start()} …` : all.join("\n"))}
        </Text>
      </Copyable>
      {long && (
        <SlimButton
          icon={open ? ChevronUp : ChevronDown}
          text={open ? t("transcript.fold") : t("transcript.unfold", { count: all.length })}
          aria-expanded={open}
          onPress={() => {
            if (!open) holdPlace()
            setOpen(!open)
          }}
        />
      )}
    </View>
  )
}
