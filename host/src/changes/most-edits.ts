/** A list of more would take too much of the daemon's memory. */
export const MOST_EDITS = 250_000
