import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { ActionType, ChangeScope, PairingTarget } from "@reins/protocol"

export type MainTabParams = {
  Agents: undefined
  Inbox: undefined
  AllRules: undefined
  Displays: undefined
  Settings: undefined
}

/** These tabs learn their agent from `useAgentId()`. */
export type AgentTabParams = {
  /** From a search: the seq to open on, the id of the step or message to mark, and the words. */
  Transcript: { step?: string; found?: string; words?: string } | undefined
  AgentRequests: undefined
  AgentRules: undefined
}

/** Parameters are strings, because on the web they live in the address. */
export type StackParams = {
  /** `join` is a code from Add a device. */
  SignIn: { join?: string } | undefined
  /** The same link, on a device that is signed in. */
  Join: { code: string }
  Main: NavigatorScreenParams<MainTabParams> | undefined
  Pair: { target: PairingTarget }
  Agent: { agentId: string; screen?: keyof AgentTabParams; params?: AgentTabParams["Transcript"] }
  AgentOptions: { agentId: string }
  TranscriptSearch: { agentId: string }
  Away: undefined
  Purchases: { agentId: string }
  NewAgent: undefined
  Schedules: { agentId: string }
  ScheduleEditor: { agentId: string; scheduleId?: string }
  Logins: { agentId: string }
  StandingInstructions: { agentId: string }
  Notes: { agentId: string }
  Spending: { agentId: string }
  /** The changes of one call or one run, or their undo. */
  Changes: { agentId: string; file?: string } & ChangeScope
  Undo: { agentId: string } & ChangeScope
  /** `path` is absolute. Without it, the agent's own folder. */
  Folder: { agentId: string; path?: string }
  /** With `before`, the version kept from before that call, task or run. */
  File: { agentId: string; path: string; before?: string }
  Kept: { agentId: string }
  RequestReview: { requestId: string }
  /** From a request, of an existing rule, or new and perhaps prefilled. */
  RuleEditor: {
    agentId: string
    requestId?: string
    ruleId?: string
    actionType?: ActionType
    pattern?: string
    minutes?: string
  }
  RuleDetail: { agentId: string; ruleId: string }
  CopyRules: { agentId: string }
  SendToDisplay: { displayId: string }
  Devices: undefined
  BecomeDisplay: undefined
  DisplayMode: undefined
  Voice: { agentId?: string } | undefined
}

export type ScreenPropsOf<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>

declare global {
  namespace ReactNavigation {
    // Only an interface can merge with the library's own.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
