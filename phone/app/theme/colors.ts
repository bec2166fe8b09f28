export const color = {
  ground: "#000000",
  card: "#09090b",
  surface: "#18181b",
  border: "#27272a",
  /** Quiet fills, such as a chart's bars. */
  muted: "#3f3f46",
  /** The edge of something that can be tapped. */
  outline: "#52525b",
  dim: "#a1a1aa",
  text: "#f4f4f5",
  danger: "#dc2626",
  dangerText: "#f87171",
  onDanger: "#ffffff",
  scrim: "rgba(0, 0, 0, 0.72)",
  clear: "transparent",
} as const

/** The colours of text and glyphs. */
export const tones = {
  plain: color.text,
  dim: color.dim,
  danger: color.dangerText,
  inverse: color.ground,
  onDanger: color.onDanger,
} as const
export type Tone = keyof typeof tones

export const opacity = { pressed: 0.65, disabled: 0.4 } as const
