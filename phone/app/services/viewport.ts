/** The native app has KeyboardAvoidingView for this. */
export const fitAboveKeyboard = (): (() => void) => () => {}
