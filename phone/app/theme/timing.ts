export const duration = {
  motion: 300,
  /** How long a row that has moved ignores taps. */
  steady: 600,
  toast: 6000,
  tick: 1000,
} as const
