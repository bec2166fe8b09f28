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
  requestsHint: "Each time an agent asks.",
  timeSensitive: "Time-sensitive",
  timeSensitiveHint: "Break through Focus modes.",
  blocked: "Notifications are turned off for Reins.",
  onPhone:
    "They stop once the phone suspends Reins. Then your relay can post to a push address of your own.",
  inBrowser:
    "In a browser, requests show only while Reins is open. When it is closed, your relay can post to a push address of your own.",
} as const
