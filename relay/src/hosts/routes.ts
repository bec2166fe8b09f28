import { DONE, wholeList, type Handlers } from "../core/handlers"
import { listHosts, unpairHost } from "./records"

export const hostRoutes = {
  "GET /hosts": async ({ relay, sql, caller }) =>
    wholeList(await listHosts(sql, caller.userId, relay.clock.now())),
  "DELETE /hosts/:id": async ({ write, id }) => {
    await write((tx) => unpairHost(tx, id))
    return DONE
  },
} satisfies Handlers
