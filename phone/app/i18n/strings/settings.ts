export const settings = {
  pro: {
    upgrade: "Upgrade to Pro",
    pitch: "Pro adds voice, notifications and time-limited approvals.",
    noCharge: "This version charges nothing.",
    purchase: "Purchase",
  },
} as const
