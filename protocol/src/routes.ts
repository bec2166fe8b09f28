import type { z } from "zod"
import type {
  codeRequestSchema,
  CodeSent,
  oneTimeCodeSchema,
  proSwitchSchema,
  Session,
  signOutSchema,
  User,
  userPatchSchema,
  verifySchema,
} from "./accounts"
import type {
  Agent,
  agentPatchSchema,
  agentStartSchema,
  DayCount,
  dayCountQuerySchema,
} from "./agents"
import type { ComputerRoutes } from "./computer-routes"
import type {
  Device,
  devicePatchSchema,
  NoticeReach,
  PushAddress,
  pushRenewalSchema,
  pushSubscriptionSchema,
  pushTestSchema,
} from "./devices"
import type { DigestDay, digestQuerySchema } from "./digest"
import type { agentItemSchema, Display, DisplayContent, DisplayItem } from "./displays"
import type { instructionQuerySchema, OutboundMessage } from "./instructions"
import type { Done, Page, pageQuerySchema } from "./pages"
import type {
  claimSchema,
  farewellSchema,
  Host,
  hostClaimSchema,
  newPairingSchema,
  PairingCode,
  pairingPeekSchema,
  PairingTarget,
  renameSchema,
} from "./pairing"
import type { answerSchema, Question } from "./questions"
import type { ApprovalRequest, decisionSchema, requestQuerySchema } from "./requests"
import type { Rule, ruleCopySchema, RuleDraft, RulePatch } from "./rules"
import type { Schedule } from "./schedules"
import type { FoundStep, stepQuerySchema } from "./steps"

type Of<Schema> = z.output<Schema>
type Query<Schema> = Partial<z.output<Schema>>
interface Route<Input, Output> {
  /** The query of a GET, else the body. */
  input: Input
  output: Output
}
type None = undefined

/** Routes that need no token. */
export interface OpenRoutes {
  "GET /health": Route<None, Done>
  "POST /auth/code": Route<Of<typeof codeRequestSchema>, CodeSent>
  "POST /auth/verify": Route<Of<typeof verifySchema>, Session>
  /** A browser has replaced its subscription by itself. */
  "POST /push/renewal": Route<Of<typeof pushRenewalSchema>, Done>
  /** Whose account a code joins. It does not use the code up. */
  "POST /pairing/peek": Route<
    Of<typeof pairingPeekSchema>,
    { email: string; target: PairingTarget }
  >
  "POST /pairing/host": Route<
    Of<typeof hostClaimSchema>,
    { token: string; host: Host; email: string }
  >
  /** The agents that a computer must erase before it leaves. Its token may have been revoked. */
  "POST /pairing/farewell": Route<Of<typeof farewellSchema>, { deletedAgentIds: string[] }>
  /** Signs a further device in, with a code from Add a device. */
  "POST /pairing/device": Route<Of<typeof claimSchema>, Session>
}

export interface OwnerRoutes {
  "POST /auth/signout": Route<Of<typeof signOutSchema>, Done>
  "GET /me": Route<None, User>
  "PATCH /me": Route<Of<typeof userPatchSchema>, User>
  /** Sends the one-time code that `DELETE /me` takes. */
  "POST /me/delete-code": Route<None, CodeSent>
  "DELETE /me": Route<Of<typeof oneTimeCodeSchema>, Done>
  /** The owner has seen `restoredAt`, so rules approve again. */
  "DELETE /me/restored": Route<None, User>
  /** The local billing switch. Nothing is charged. */
  "PUT /me/pro": Route<Of<typeof proSwitchSchema>, User>

  "GET /devices": Route<None, Page<Device>>
  "PATCH /devices/:id": Route<Of<typeof devicePatchSchema>, Device>
  /** Signs it out, closes its sockets and ends its notifications. */
  "DELETE /devices/:id": Route<None, Done>
  /** The same for every device but the caller. */
  "DELETE /devices": Route<None, Done>

  /** `publicKey` is what a browser subscribes with. */
  "GET /push": Route<None, { publicKey: string; address: PushAddress | null }>
  "PUT /push/subscription": Route<Of<typeof pushSubscriptionSchema>, Device>
  "DELETE /push/subscription": Route<None, Device>
  /** Sends one notice now. A failure is refused as `unavailable`, with its cause. */
  "POST /push/test": Route<Of<typeof pushTestSchema>, Done>

  "POST /pairing": Route<Of<typeof newPairingSchema>, PairingCode>
  /** Revokes the calling token, and answers with one that can only show items. */
  "POST /pairing/display": Route<Of<typeof claimSchema>, { token: string; display: Display }>
  "GET /hosts": Route<None, Page<Host>>
  "PATCH /hosts/:id": Route<Of<typeof renameSchema>, Host>
  /** Unpairs it. Its agents are hidden until the same computer is paired again. */
  "DELETE /hosts/:id": Route<None, Done>

  "GET /agents": Route<None, Page<Agent>>
  "PATCH /agents/:id": Route<Of<typeof agentPatchSchema>, Agent>
  "DELETE /agents/:id": Route<None, Done>
  "POST /agents/:id/start": Route<Of<typeof agentStartSchema>, Done & { message: OutboundMessage }>
  /** Takes its `attention` out of Inbox. */
  "DELETE /agents/:id/attention": Route<None, Done>
  /** As the computer last reported them. */
  "GET /agents/:id/schedules": Route<None, Page<Schedule>>
  /** Oldest first by default. */
  "GET /agents/:id/steps": Route<Query<typeof stepQuerySchema>, Page<FoundStep>>
  /** Newest first by default. */
  "GET /agents/:id/requests": Route<Query<typeof requestQuerySchema>, Page<ApprovalRequest>>
  /** Newest first by default. */
  "GET /agents/:id/messages": Route<Query<typeof instructionQuerySchema>, Page<OutboundMessage>>
  /** Oldest first, with every day present. */
  "GET /agents/:id/days": Route<Query<typeof dayCountQuerySchema>, Page<DayCount>>

  /** While you were away: the days on which something happened, newest first. */
  "GET /digest": Route<Query<typeof digestQuerySchema>, Page<DigestDay>>

  /** Marks a network call as a purchase, and saves ask rules that remember its path and site. */
  "POST /requests/:id/purchase": Route<None, ApprovalRequest>
  "GET /requests/:id": Route<None, ApprovalRequest>
  /** The `decision` frame, for a notification answered from a cold start. */
  "POST /requests/:id/decision": Route<Of<typeof decisionSchema>, ApprovalRequest>

  /** Newest first, with empty previews. */
  "GET /missed": Route<Query<typeof pageQuerySchema>, Page<ApprovalRequest>>
  "POST /requests/:id/dismiss": Route<None, ApprovalRequest>
  /** Try again: tells the agent to go on, starting it if it has stopped. */
  "POST /requests/:id/retry": Route<None, OutboundMessage>

  /** The open ones, oldest first. */
  "GET /questions": Route<None, Page<Question>>
  "POST /questions/:id/answer": Route<Of<typeof answerSchema>, OutboundMessage>

  "GET /agents/:id/rules": Route<Query<typeof pageQuerySchema>, Page<Rule>>
  /** A draft equal to an existing rule renews that rule. */
  "POST /agents/:id/rules": Route<RuleDraft, Rule>
  /** Saves all or none. */
  "POST /agents/:id/rules/batch": Route<{ drafts: RuleDraft[] }, Page<Rule>>
  /** Copies other agents' rules to this one. */
  "POST /agents/:id/rules/copy": Route<Of<typeof ruleCopySchema>, Page<Rule>>
  "PATCH /rules/:id": Route<RulePatch, Rule>
  "DELETE /rules/:id": Route<None, Done>
  /** Undoes a delete of the last 24 hours, with its hits and expiry. */
  "POST /rules/:id/restore": Route<None, Rule>

  "GET /displays": Route<None, Page<Display>>
  "PATCH /displays/:id": Route<Of<typeof renameSchema>, Display>
  "DELETE /displays/:id": Route<None, Done>
  "GET /displays/:id/photo": DisplayRoutes["GET /display/photo"]
  "GET /displays/:id/item": Route<None, { item: DisplayItem | null }>
  /** Send: refused with `display_occupied` when the display shows something. */
  "POST /displays/:id/item": Route<DisplayContent, DisplayItem>
  /** Replace current. */
  "PUT /displays/:id/item": Route<DisplayContent, DisplayItem>
  "DELETE /displays/:id/item": Route<None, Done>
}

export interface DisplayRoutes {
  /** The current item's photo. */
  "GET /display/photo": Route<None, { itemId: string; dataUri: string }>
  /** Sends a one-time code to the account. */
  "POST /display/exit-code": Route<None, CodeSent>
  /** Unpairs the display and signs the owner back in. */
  "POST /display/exit": Route<Of<typeof oneTimeCodeSchema>, Session>
}

/** A host reads only its own agents. Its socket is `/host/ws`. */
/** `REINS_PUBLIC_URL`, and the PEM of the relay's own certificate authority, where it has them. */
export interface PublicAddress {
  url: string | null
  authority: string | null
}

export interface HostRoutes {
  "GET /host/agents/:id/steps": OwnerRoutes["GET /agents/:id/steps"]
  "GET /host/agents/:id/requests": OwnerRoutes["GET /agents/:id/requests"]
  "GET /host/address": Route<None, PublicAddress>
  "GET /host/notifications": Route<None, NoticeReach>
  /** A computer unpairs itself, before it joins another account. */
  "DELETE /host": Route<None, Done>
  "GET /host/displays": Route<None, Page<Display>>
  "PUT /host/displays/:id/item": Route<Of<typeof agentItemSchema>, DisplayItem>
}

export type Routes = OpenRoutes & OwnerRoutes & ComputerRoutes & DisplayRoutes & HostRoutes
