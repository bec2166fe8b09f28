export const space = { hair: 2, xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const

export const radius = { control: 4, card: 8, sheet: 16, round: 999 } as const

export const size = {
  line: 1,
  rule: 2,
  touch: 44,
  header: 56,
  tabBar: 64,
  column: 680,
  qr: 200,
  thumbnail: 36,
  picture: 260,
  longText: 176,
  talk: 112,
  chart: 64,
  /** From this width, an agent's header has room for Search. */
  roomyHeader: 375,
  longPreview: 360,
  textArea: 112,
  composer: 140,
} as const

export const glyphSize = { small: 12, medium: 16, large: 22, hero: 36 } as const
