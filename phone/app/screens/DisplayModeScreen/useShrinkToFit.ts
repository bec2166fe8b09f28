import { useState } from "react"
import type { LayoutChangeEvent } from "react-native"
import { roomType } from "@/theme"

const STEP = 0.94

/**
 * Only the platform knows where lines break, and how wide a borrowed glyph is. So a type that was
 * worked out shrinks for as long as what is drawn in it is too tall.
 */
export function useShrinkToFit(guess: number, content: string, height: number) {
  const subject = `${guess} ${height} ${content}`
  const [shrunk, setShrunk] = useState<{ subject: string; type: number }>()
  const type = shrunk?.subject === subject ? shrunk.type : guess
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    if (nativeEvent.layout.height <= Math.ceil(height) || type <= roomType.smallest) return
    setShrunk({ subject, type: Math.max(roomType.smallest, Math.floor(type * STEP)) })
  }
  return { type, onLayout }
}
