import { getStateFromPath, type LinkingOptions } from "@react-navigation/native"
import { useSession } from "@/models"
import type { StackParams } from "@/routes"

const agentTabs = { Transcript: "transcript", AgentRequests: "requests", AgentRules: "rules" }

export const linking: LinkingOptions<StackParams> = {
  prefixes: ["reins://"],
  getStateFromPath(path, config) {
    const signedIn = useSession.getState().role === "owner"
    return getStateFromPath(signedIn ? path.replace("/sign-in?join=", "/join?code=") : path, config)
  },
  config: {
    // The relay's own routes start at the root.
    path: "app",
    initialRouteName: "Main",
    screens: {
      SignIn: "sign-in",
      Join: "join",
      Main: {
        screens: {
          Agents: "agents",
          Inbox: "inbox",
          AllRules: "rules",
          Displays: "displays",
          Settings: "settings",
        },
      },
      Pair: {
        path: "pair/:target",
        parse: { target: (text) => (text === "display" || text === "device" ? text : "host") },
      },
      Agent: { path: "agents/:agentId", ...{ screens: agentTabs } },
      AgentOptions: "agents/:agentId/options",
      TranscriptSearch: "agents/:agentId/search",
      Away: "away",
      Purchases: "agents/:agentId/purchases",
      NewAgent: "new-agent",
      Changes: "agents/:agentId/changes",
      Undo: "agents/:agentId/undo",
      Folder: "agents/:agentId/folder",
      File: "agents/:agentId/file",
      Kept: "agents/:agentId/kept",
      Schedules: "agents/:agentId/schedules",
      ScheduleEditor: "agents/:agentId/schedule-editor",
      Logins: "agents/:agentId/logins",
      StandingInstructions: "agents/:agentId/standing-instructions",
      Notes: "agents/:agentId/notes",
      Spending: "agents/:agentId/usage",
      RequestReview: "requests/:requestId",
      RuleEditor: "agents/:agentId/rule-editor",
      RuleDetail: "agents/:agentId/rules/:ruleId",
      CopyRules: "agents/:agentId/copy-rules",
      SendToDisplay: "displays/:displayId",
      Devices: "devices",
      BecomeDisplay: "become-display",
      DisplayMode: "display",
      Voice: "voice",
    },
  },
}
