import type { User } from "@reins/protocol"
import { callRelay, type Outcome } from "@/services/api"

/** Each call answers with the account as the relay now records it. */
export interface Billing {
  purchasePro(): Promise<Outcome<User>>
  restore(): Promise<Outcome<User>>
  status(): Promise<Outcome<User>>
}

const switchPro = (active: boolean) => callRelay("PUT /me/pro", { input: { active } })
const readAccount = () => callRelay("GET /me")

/** The local version, which charges nothing: the relay's record is the only receipt. */
export const billing: Billing & { endPro(): Promise<Outcome<User>> } = {
  purchasePro: () => switchPro(true),
  restore: readAccount,
  status: readAccount,
  endPro: () => switchPro(false),
}
