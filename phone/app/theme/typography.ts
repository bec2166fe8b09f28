import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular"
import { JetBrainsMono_700Bold } from "@expo-google-fonts/jetbrains-mono/700Bold"
import type { TextStyle } from "react-native"

/** Metro swaps in copies with no ligatures: see scripts/plain-fonts.js. */
export const fontFiles = { JetBrainsMono_400Regular, JetBrainsMono_700Bold }

export const font = { regular: "JetBrainsMono_400Regular", bold: "JetBrainsMono_700Bold" } as const

const face = (fontSize: number, lineHeight: number, fontFamily: string): TextStyle => ({
  fontSize,
  lineHeight,
  fontFamily,
})

export const typeScale = {
  caption: face(12, 18, font.regular),
  body: face(14, 21, font.regular),
  strong: face(14, 21, font.bold),
  /** Also every input: a smaller one makes Safari zoom. */
  large: face(16, 24, font.regular),
  heading: face(16, 24, font.bold),
  title: face(18, 24, font.regular),
  /** The one sentence that a review leads with. */
  statement: face(18, 26, font.bold),
  lead: face(20, 28, font.regular),
  headline: face(24, 32, font.bold),
  hero: face(36, 44, font.bold),
}

/** How far the phone's text size may enlarge text. Controls must still fit side by side. */
export const mostEnlarged = { text: 2, control: 1.5 } as const

/** Display mode sizes its type to the screen. `advance` and `leading` are shares of that size. */
export const roomType = {
  smallest: 12,
  legible: 24,
  largest: 128,
  advance: 0.6,
  leading: 1.35,
} as const

export const roomFace = (fontSize: number, weight: keyof typeof font = "regular") =>
  face(fontSize, fontSize * roomType.leading, font[weight])
