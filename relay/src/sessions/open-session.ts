import type { Session } from "@reins/protocol"
import type { Transaction } from "../core/transaction"
import { addDevice } from "../devices/records"
import { readUser } from "../identity/users"
import { noticeJoined } from "../push/notices"

/** Signs a new device in to the account, and tells the others. */
export async function openSession(
  tx: Transaction,
  deviceName?: string,
  access?: string | null,
): Promise<Session> {
  const user = await readUser(tx.sql, tx.userId, tx.now)
  const { device, token } = await addDevice(tx, deviceName, access)
  await noticeJoined(tx, device)
  return { token, user }
}
