import type { View, ViewProps } from "react-native"

/** Only a browser has a keyboard's focus to lose, or reports a press late. */
export const isInUse = (_control: View | null) => false

/** A phone gives a touch to the control that it began on. */
export const keepsPress: ViewProps = {}
