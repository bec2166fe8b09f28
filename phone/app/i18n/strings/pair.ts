export const pair = {
  host: {
    title: "Pair host",
    help: "Pair the computer that your agents run on. Type this code where Reins asks for it.",
    waiting: "Waiting for your computer",
  },
  display: {
    title: "Pair display",
    help: "On the tablet, sign in to Reins, open Displays and make it a display. Then scan or type this code.",
    waiting: "Waiting for the display",
  },
  device: {
    title: "Add a device",
    help: "Scan this with the other phone's camera, or choose Join from another device at its Sign in. The code works once.",
    waiting: "Waiting for the device",
  },
  command: "Or run this on the computer",
  copyCommand: "Copy command",
  qr: "Pairing QR code",
  expired: "Code expired",
  expiredHelp: "A code lasts 10 minutes.",
  regenerate: "Regenerate",
  paired: "Paired {{name}}",
} as const
