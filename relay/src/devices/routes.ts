import { devicePatchSchema } from "@reins/protocol"
import { ownersOnly } from "../core/access"
import type { Deadline } from "../core/deadline"
import { DONE, wholeList, type Handlers } from "../core/handlers"
import { query } from "../storage/query"
import { changeDevice, deviceOf, listDevices, requireDevice, signOutDevice } from "./records"

export const deviceRoutes = {
  "GET /devices": async ({ sql, caller }) => {
    const all = await listDevices(sql, caller.userId)
    const rows = all.filter(({ id }) => !caller.access || id === caller.subjectId)
    return wholeList(rows.map((row) => deviceOf(row, caller.subjectId)))
  },
  "PATCH /devices/:id": ({ write, id, input, caller }) => {
    const patch = input(devicePatchSchema)
    const ownSwitches =
      id === caller.subjectId && Object.keys(patch).every((key) => key === "notify")
    return write((tx) => {
      if (caller.access && !ownSwitches) throw ownersOnly()
      return changeDevice(tx, id, patch)
    })
  },
  "DELETE /devices/:id": ({ write, id, caller }) =>
    write(async (tx) => {
      await requireDevice(tx.sql, tx.userId, id)
      await signOutDevice(tx, id, id === caller.subjectId ? undefined : "from_afar")
      return DONE
    }),
  "DELETE /devices": ({ write, caller }) =>
    write(async (tx) => {
      for (const { id } of await listDevices(tx.sql, tx.userId)) {
        if (id !== caller.subjectId) await signOutDevice(tx, id, "from_afar")
      }
      return DONE
    }),
} satisfies Handlers

/** Finishes a sign-out that the command line began, since only the relay can close a socket. */
export const signOutDeadline: Deadline = {
  earliest: query((db) =>
    db
      .selectFrom("devices")
      .select((row) => ["userId", row.lit(0).as("at")])
      .where("signedOutAt", "is not", null)
      .limit(1),
  ),
  async settle(tx) {
    const due = await tx.sql.once((db) =>
      db
        .selectFrom("devices")
        .select("id")
        .where("userId", "=", tx.userId)
        .where("signedOutAt", "is not", null),
    )
    for (const { id } of due) await signOutDevice(tx, id, "by_keeper")
  },
}
