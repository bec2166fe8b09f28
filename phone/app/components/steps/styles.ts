import { StyleSheet } from "react-native"
import { color, layout, radius, size, space } from "@/theme"

export const styles = StyleSheet.create({
  lines: { gap: space.hair },
  note: { ...layout.row, ...layout.shrink, gap: space.xxs },
  block: { padding: space.sm, borderRadius: radius.control, backgroundColor: color.surface },
  ruled: { paddingLeft: space.sm, borderLeftWidth: size.rule, borderLeftColor: color.text },
  ruledDim: { borderLeftColor: color.muted },
  ruledDanger: { borderLeftColor: color.dangerText },
  line: { flex: 1, height: size.line, backgroundColor: color.border },
  link: { textDecorationLine: "underline" },
  // A full touch target that takes little more room than its caption.
  slim: { ...layout.row, gap: space.xxs, minHeight: size.touch, marginVertical: -space.xs },
  edge: { ...layout.row, justifyContent: "center", height: size.touch },
  found: {
    marginHorizontal: -space.xxs,
    padding: space.xxs,
    borderRadius: radius.control,
    backgroundColor: color.border,
  },
})
