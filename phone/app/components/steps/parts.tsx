import Scissors from "lucide-react-native/icons/scissors"
import type { ReactNode } from "react"
import { View } from "react-native"
import { t } from "@/i18n"
import { layout, type Tone } from "@/theme"
import { copyText } from "../copyText"
import { Glyph, type LucideIcon } from "../Glyph"
import { Tappable, type TappableProps } from "../Tappable"
import { Text } from "../Text"
import { styles } from "./styles"

interface NoteProps {
  icon: LucideIcon
  text: string
  tone?: Tone
  /** Underlines a name that can be opened. */
  link?: boolean
}

export function Note({ icon, text, tone = "dim", link }: NoteProps) {
  return (
    <View style={styles.note}>
      <Glyph icon={icon} size="small" tone={tone} />
      <Text preset="caption" tone={tone} style={[layout.shrink, link && styles.link]}>
        {text}
      </Text>
    </View>
  )
}

export const CutMark = () => <Note icon={Scissors} text={t("transcript.cut")} />

/** A caption that can be tapped. */
export function SlimButton({
  icon,
  text,
  tone = "plain",
  link,
  ...rest
}: NoteProps & TappableProps) {
  return (
    <Tappable aria-label={text} {...rest} style={styles.slim}>
      <Note icon={icon} text={text} tone={tone} link={link} />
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
      harmless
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
