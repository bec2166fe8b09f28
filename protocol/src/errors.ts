import { z } from "zod"

export const ERROR_STATUS = {
  bad_input: 400,
  wrong_code: 400,
  code_expired: 400,
  approved_each_time: 400,
  unauthorized: 401,
  pro_required: 402,
  forbidden: 403,
  not_found: 404,
  already_decided: 409,
  already_read: 409,
  already_running: 409,
  agent_stopped: 409,
  cannot_start: 409,
  host_offline: 409,
  display_occupied: 409,
  /** The record is no longer the one that the caller saw. */
  changed: 409,
  name_taken: 409,
  /** The computer's Reins is too old for this. */
  over_limit: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
})
export type ErrorBody = z.infer<typeof errorBodySchema>

/** A refusal whose message is fit to show to the owner. */
export class Refusal extends Error implements ErrorBody {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message)
  }
}

export const APPROVED_EACH_TIME = "Must be approved each time"
export const ALREADY_DECIDED = "Already decided"
export const AGENT_IS_STOPPED = "Agent is stopped"

/** The socket close code for a revoked token. The client signs out and does not reconnect. */
export const CLOSE_UNAUTHORIZED = 4401

/** The close reasons that come with it, so that a computer knows what to stop and what to erase. */
export const REVOKED = {
  unpaired: "unpaired",
  /** The same computer paired again with the same account. Its agents go on. */
  replaced: "replaced",
  accountDeleted: "account_deleted",
} as const

/** Why a device was signed out, by close reason. The words are also the message of its 401. */
export const SIGNED_OUT = {
  from_afar: "This device was signed out from another device.",
  by_keeper: "This device was signed out on the computer that runs the relay.",
  restored: "This device was signed out because the relay was restored from a backup.",
  account_deleted: "This device was signed out because its account was deleted.",
} as const

/** Another daemon is already connected as this computer. The reason says so. */
export const CLOSE_DUPLICATE_HOST = 4409

/** The computer speaks another version of the protocol. The reason says which side to update. */
export const CLOSE_OTHER_PROTOCOL = 4426
