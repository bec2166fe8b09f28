import { useLayoutEffect, type RefObject } from "react"
import { useWindowDimensions, type TextInput, type TextInputProps } from "react-native"

/** Grows a textarea with its text, and sends on Enter where there is a real keyboard. */
export function useComposerInput(
  input: RefObject<TextInput | null>,
  text: string,
  send: () => void,
): TextInputProps {
  const { width } = useWindowDimensions()
  useLayoutEffect(() => {
    const area = input.current
    if (!(area instanceof HTMLTextAreaElement)) return
    area.style.height = "auto"
    if (text) area.style.height = `${area.scrollHeight}px`
  }, [input, text, width])

  return {
    numberOfLines: 1,
    onKeyPress(event) {
      const key = event.nativeEvent
      if (!(key instanceof KeyboardEvent) || key.key !== "Enter" || key.shiftKey) return
      // Safari reports the Enter that ends a composition only by this code.
      if (key.isComposing || key.keyCode === 229) return
      if (matchMedia("(pointer: coarse)").matches) return
      event.preventDefault()
      send()
    },
  }
}
