export const access = {
  question: "What may it use?",
  everything: "Everything",
  chosen: "Chosen agents",
  everythingHelp:
    "It can do all that you can: approve purchases, change rules, and sign out other devices.",
  chosenHelp:
    "It sees, instructs and stops only these, and opens the files in their folders. It never changes rules, schedules or the account.",
  agents: "Agents",
  noAgents: "There are no agents to choose yet.",
  approve: "May approve",
  approveHint:
    "Never a purchase, a hand-off, or what reaches keys or runs outside the sandbox. Requests reach you either way.",
  showCode: "Show code",
  change: "Change what it may use",
  changeNamed: "Change what {{name}} may use",
  summary: {
    everything: "May use everything",
    none: "May use no agent",
    some: "May use {{names}}, and cannot approve",
    approving: "May use {{names}}, and can approve",
  },
  thisDevice: "This device",
  limitedHelp: "An owner can change this under Devices.",
  empty: "No agent is shared with this device.",
  ownersOnly: "Only an owner's device can open this.",
  needsOwner: "Only an owner can allow this",
  needsPro: "This needs Pro, which only an owner can turn on.",
  handOff: "Hand-off",
  setBy: {
    line: "Task set by {{names}}",
    agent: "the agent {{name}}",
    schedule: "its schedule",
    computer: "someone at the computer",
  },
  switch: {
    title: "Join with this code",
    same: "This device is already signed in to that account, {{email}}. Joining again gives it only what the code allows.",
    other: "This device is signed in as {{own}}. The code joins the account of {{email}}.",
    action: "Sign out and join",
    stay: "Stay signed in",
  },
} as const
