export const notifications = {
  title: "Notifications",
  asking: "{{agent}} is asking",
  askingFor: "{{agent}} · {{type}}",
  anAgent: "An agent",
  view: "View",
  tooLong: "Too long to show here. Review it before you allow it.",
  allowed: "Allowed",
  denied: "Denied",
  channel: { usual: "Requests", urgent: "Time-sensitive requests" },
  requests: "New requests",
  requestsHint: "When an agent asks and Reins is not on screen.",
  timeSensitive: "Time-sensitive",
  timeSensitiveHint: "Break through Focus modes.",
  blocked: "Notifications are turned off for Reins.",
  inBrowser:
    "In a browser, requests show only while Reins is open. These switches also control your relay's own push address.",
} as const
