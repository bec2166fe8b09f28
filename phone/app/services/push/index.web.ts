import type { LocalPushGateway } from "./gateway"

export type * from "./gateway"

const nothing = async () => {}

/** Web push goes through the browser vendor's servers, so a browser shows requests in-app only. */
export const pushGateway: LocalPushGateway = {
  register: nothing,
  unregister: nothing,
  onNotification: () => nothing,
  raise: nothing,
  withdrawAllBut: nothing,
  permission: async () => "unavailable",
}
