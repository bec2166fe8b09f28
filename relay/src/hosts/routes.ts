import { renameSchema } from "@reins/protocol"
import { DONE, wholeList, type RouteCall, type Handlers } from "../core/handlers"
import { agentsIn } from "../devices/admit"
import { listHosts, renameHost, unpairHost } from "./records"

export const hostRoutes = {
  "GET /hosts": async ({ relay, sql, caller: { userId, access } }) => {
    const hosts = await listHosts(sql, userId, relay.clock.now())
    const own = access && (await agentsIn(sql, userId, access))
    return wholeList(hosts.filter(({ id }) => !own || own.some(({ hostId }) => hostId === id)))
  },
  "PATCH /hosts/:id": ({ write, id, input }) => {
    const { name } = input(renameSchema)
    return write((tx) => renameHost(tx, id, name))
  },
  "DELETE /hosts/:id": async ({ write, id }) => {
    await write((tx) => unpairHost(tx, id))
    return DONE
  },
} satisfies Handlers

export async function leaveAccount({ write, caller }: RouteCall) {
  await write((tx) => unpairHost(tx, caller.subjectId))
  return DONE
}
