import type { NotifySettings, User } from "@reins/protocol"
import { callRelay, type Outcome } from "@/services/api"
import { billing } from "@/services/billing"
import { forgetSession, revokingCall, useAccount } from "./session"

async function adopt(call: Promise<Outcome<User>>): Promise<Outcome<User>> {
  const outcome = await call
  if (outcome.ok) useAccount.setState({ user: outcome.data })
  return outcome
}

export const purchasePro = () => adopt(billing.purchasePro())
export const restorePro = () => adopt(billing.restore())
export const refreshPro = () => adopt(billing.status())
export const endPro = () => adopt(billing.endPro())

export const saveNotifySettings = (notify: Partial<NotifySettings>) =>
  adopt(callRelay("PATCH /me", { input: { notify } }))

export const confirmRestore = () => adopt(callRelay("DELETE /me/restored"))

export async function deleteAccount(input: { code: string }): Promise<Outcome<unknown>> {
  const outcome = await revokingCall(() => callRelay("DELETE /me", { input }))
  if (outcome.ok) await forgetSession()
  return outcome
}
