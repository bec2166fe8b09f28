import Square from "lucide-react-native/icons/square"
import SquareCheck from "lucide-react-native/icons/square-check"
import { StyleSheet } from "react-native"
import { size } from "@/theme"
import { Glyph } from "../Glyph"
import { Tappable } from "../Tappable"

interface Props {
  label: string
  ticked: boolean
  /** Absent where it cannot be changed. */
  onChange?: (ticked: boolean) => void
}

export function Tick({ label, ticked, onChange }: Props) {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={ticked}
      disabled={!onChange}
      onPress={() => onChange?.(!ticked)}
      style={styles.target}
    >
      <Glyph icon={ticked ? SquareCheck : Square} size="large" />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  target: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
})
