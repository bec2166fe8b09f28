export const duration = {
  motion: 300,
  /** How long a row that has moved ignores taps. */
  steady: 600,
  /** The press that asks to leave display mode. */
  longHold: 1200,
  /** How long an untouched sheet may cover a display. */
  abandoned: 30_000,
  toast: 6000,
  tick: 1000,
  slowTick: 30_000,
  /** How long a list keeps its order after a finger has left it. */
  hold: 1200,
} as const
