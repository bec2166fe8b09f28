import { reconnectDelay, type WaitingStop } from "@reins/protocol"
import { create } from "zustand"
import { callRelay, http } from "@/services/api"
import { reportFault } from "@/services/crashReports"
import { relayLink } from "@/services/socket"
import { secrets } from "@/services/storage/secrets"
import { useAgents } from "./agents"
import { forgetSession, readSession, revokingCall, useSession } from "./session"

const SECRET = "reins.signOuts"

interface OwedSignOut {
  address: string
  token: string
  stops: WaitingStop[]
}

/** Sign-outs that the relay has yet to hear of. Their tokens are kept for that alone. */
export const useOwedSignOuts = create<{ owed: OwedSignOut[] }>(() => ({ owed: [] }))

async function keep(owed: OwedSignOut[]): Promise<void> {
  useOwedSignOuts.setState({ owed })
  const saved = owed.length ? secrets.write(SECRET, JSON.stringify(owed)) : secrets.erase(SECRET)
  await saved.catch(reportFault)
}

async function reachesRelay({ address, token, stops }: OwedSignOut): Promise<boolean> {
  const options = { baseURL: address, headers: { Authorization: `Bearer ${token}` } }
  const { data } = await http.post<{ ok?: true; code?: string }>(
    "/auth/signout",
    { stops },
    options,
  )
  // By the body, since a captive portal answers with any status.
  return data?.ok === true || data?.code === "unauthorized"
}

let retry: ReturnType<typeof setTimeout> | undefined

async function sendOwed(attempt = 0): Promise<void> {
  for (const signOut of useOwedSignOuts.getState().owed) {
    if (!(await reachesRelay(signOut))) continue
    await keep(useOwedSignOuts.getState().owed.filter((other) => other !== signOut))
  }
  clearTimeout(retry)
  if (useOwedSignOuts.getState().owed.length === 0) return
  retry = setTimeout(() => void sendOwed(attempt + 1), reconnectDelay(attempt))
}

/** Signs out here at once. What the relay could not be told, it is told when it can be. */
export async function signOut(): Promise<void> {
  const { keptStops } = useAgents.getState()
  const stops = Object.entries(keptStops).map(([agentId, aim]) => ({ agentId, ...aim }))
  const { address, token } = (await readSession()) ?? {}
  const told =
    relayLink.state === "online" &&
    (await revokingCall(() => callRelay("POST /auth/signout", { input: { stops } }))).ok
  if (!told && address !== undefined && token) {
    await keep([...useOwedSignOuts.getState().owed, { address, token, stops }])
  }
  await forgetSession()
  void sendOwed()
}

async function resumeOwed(): Promise<void> {
  useOwedSignOuts.setState({ owed: JSON.parse((await secrets.read(SECRET)) ?? "[]") })
  await sendOwed()
}

useSession.subscribe(({ role }, before) => {
  if (before.role === "starting" && role !== "starting") resumeOwed().catch(reportFault)
})
