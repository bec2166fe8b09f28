import type { RefObject } from "react"
import type { TextInput, TextInputProps } from "react-native"

/** A phone's multiline input grows by itself, and its Return key makes a new line. */
export function useComposerInput(
  _input: RefObject<TextInput | null>,
  _text: string,
  _send: () => void,
): TextInputProps {
  return {}
}
