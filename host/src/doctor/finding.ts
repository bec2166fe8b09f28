export interface Finding {
  check: string
  ok: boolean
  /** Reins works, but with less than it could. */
  warning?: boolean
  message: string
}
