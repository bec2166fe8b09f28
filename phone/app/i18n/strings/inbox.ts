export const inbox = {
  title: "Inbox",
  waiting_one: "{{count}} request",
  waiting_other: "{{count}} requests, oldest first",
  empty: "Nothing waiting.",
  emptyHint: "When an agent needs your answer, it shows here.",
} as const
