export const notifications = {
  title: "Notifications",
  anAgent: "An agent",
  view: "View",
  allowed: "Allowed",
  denied: "Denied",
  buttons: { allow: "Allow", deny: "Deny", open: "Review" },
  unreadable: { title: "Reins", body: "Open Reins to see what is new." },
  channel: { usual: "Requests", urgent: "Time-sensitive requests" },
  kinds: {
    requests: "New requests",
    questions: "Questions",
    failures: "Failures",
    finished: "Finished tasks",
  },
  timeSensitive: "Time-sensitive",
  timeSensitiveHint: "Requests and questions break through Focus modes.",
  timeSensitiveInBrowser:
    "A browser can't break through Focus modes. Some keep the notice on screen.",
  blocked: "Notifications are turned off for Reins.",
  blockedInBrowser: "Notifications are blocked for Reins. Allow them in the browser's settings.",
  switch: "Notify this device",
  switchHint: "Also when Reins is closed. The browser's push service carries them, encrypted.",
  refusedByBrowser: "The browser could not turn notifications on: {{cause}}",
  reach: {
    on: "This device is notified when Reins is closed.",
    off: "This device hears nothing while Reins is closed.",
    failing: "This device could not be reached.",
    needsHomeScreen:
      "On an iPhone or iPad, only the home-screen app can be notified. Tap Share, then Add to Home Screen, and open Reins from there.",
    unsupported:
      "This browser can't be notified while Reins is closed. It needs Web Push, and an address whose certificate it trusts.",
    native: "The app notifies you until the phone suspends it.",
  },
  lastFailure: "Last failure, {{when}}: {{cause}}",
  test: "Send a test",
  testSent: "The test was sent. It should show in a moment.",
  address: {
    title: "Push address",
    help: "Your relay also posts to an address of your own.",
    none: "To be reached after that, give your relay a push address (REINS_PUSH_URL).",
    test: "Test the push address",
  },
} as const
