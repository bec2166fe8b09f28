import { StyleSheet } from "react-native"
import { size, space } from "./spacing"

export const layout = StyleSheet.create({
  // In a browser, a long word would otherwise push its neighbours out of the row.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  spread: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
  },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  stack: { gap: space.sm },
  tight: { gap: space.xs },
  gutter: { paddingHorizontal: space.md },
  column: { width: "100%", maxWidth: size.column, alignSelf: "center" },
})
