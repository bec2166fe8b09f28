import type { ErrorBody, ErrorCode } from "@reins/protocol"
import { t } from "@/i18n"

type NoAnswer = "timeout" | "slow" | "unreachable" | "notRelay" | "unconfirmed"

/** `message` is always fit to show. Only a refusal has a `code`. */
export type Problem =
  | { kind: "refused"; code: ErrorCode; message: string }
  | { kind: NoAnswer; code?: undefined; message: string }

export type Failure = { ok: false; problem: Problem }
export type Outcome<Data> = { ok: true; data: Data } | Failure

export function noAnswer(kind: NoAnswer): Failure {
  return { ok: false, problem: { kind, message: t(`common.${kind}`) } }
}

export function refused({ code, message }: ErrorBody): Failure {
  return { ok: false, problem: { kind: "refused", code, message } }
}
