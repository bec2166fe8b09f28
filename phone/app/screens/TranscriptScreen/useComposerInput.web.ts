import { useLayoutEffect, type RefObject } from "react"
import { useWindowDimensions, type TextInput, type TextInputProps } from "react-native"

function fit(area: HTMLTextAreaElement): void {
  area.style.height = "auto"
  if (area.value) area.style.height = `${area.scrollHeight}px`
}

/** Grows a textarea with its text, and sends on Enter where there is a real keyboard. */
export function useComposerInput(
  input: RefObject<TextInput | null>,
  text: string,
  send: () => void,
): TextInputProps {
  const { width } = useWindowDimensions()
  useLayoutEffect(() => {
    if (input.current instanceof HTMLTextAreaElement) fit(input.current)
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
