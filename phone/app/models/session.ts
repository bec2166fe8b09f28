import { DURATIONS, SIGNED_OUT, type CodeSent, type Session, type User } from "@reins/protocol"
import { create } from "zustand"
import { buildSettings } from "@/config"
import { callRelay, setCaller, type Outcome } from "@/services/api"
import { nameUserInReports, reportFault } from "@/services/crashReports"
import { relayLink } from "@/services/socket"
import { eraseCache, keepOffline, openCache } from "@/services/storage/offlineCache"
import { secrets } from "@/services/storage/secrets"

const SECRET = "reins.session"

export interface AwaitedCode extends CodeSent {
  email: string
  /** When it expires, by this device's clock. */
  until: number
}

interface SavedSession {
  address: string
  role: "owner" | "display" | "signedOut"
  token?: string
  awaited?: AwaitedCode
}

interface SessionState {
  role: SavedSession["role"] | "starting"
  /** The relay's address, with no trailing slash. It outlasts sign-out. */
  address: string
  /** From a sign-in until the first screen has been chosen. */
  fresh: boolean
  /** The sign-in code that has been sent. Reading one's mail may well restart the app. */
  awaited?: AwaitedCode
}

export const useSession = create<SessionState>(() => ({
  role: "starting",
  address: buildSettings.relayAddress,
  fresh: false,
}))

/** For Sign in: why the relay signed this device out, or the code that it signed out to join with. */
export const useSignInHints = create<{ why?: string; code?: string }>(() => ({}))

/** Set `user` from any route that answers with one. */
export const useAccount = create<{ user: User | null }>(() => ({ user: null }))
export const useIsPro = () => useAccount((state) => state.user?.isPro ?? false)

keepOffline("account", useAccount, ({ user }) => ({ user }))
useAccount.subscribe(({ user }) => nameUserInReports(user?.id))
relayLink.onBatch((frames) => {
  for (const frame of frames) if ("user" in frame) useAccount.setState({ user: frame.user })
})

function enter({ address, role, token, awaited }: SavedSession, fresh = false): void {
  const onUnauthorized = (cause?: string) => {
    const why = Object.entries(SIGNED_OUT).find((named) => named.includes(cause ?? ""))?.[1]
    if (why) useSignInHints.setState({ why })
    void forgetSession()
  }
  setCaller(token ? { address, token, onUnauthorized } : { address })
  useSession.setState({
    address,
    role,
    fresh,
    awaited: awaited && Date.now() < awaited.until ? awaited : undefined,
  })
  if (!token) return
  const onRefusedHandshake = () =>
    void callRelay(role === "owner" ? "GET /me" : "GET /display/photo")
  relayLink.open({ address, token, onUnauthorized, onRefusedHandshake })
}

/** Drops everything of the last session before the next begins. */
async function changeSession(role: SavedSession["role"], token?: string, user?: User) {
  const { address } = useSession.getState()
  const saved = { address, role, token }
  relayLink.close()
  setCaller({ address })
  // The cache goes first: what it holds must never open under the next token.
  await eraseCache().catch(reportFault)
  await secrets.write(SECRET, JSON.stringify(saved)).catch(reportFault)
  if (token) await openCache()
  if (token) useSignInHints.setState({}, true)
  if (user) useAccount.setState({ user })
  enter(saved, role === "owner")
}

export function readSession(): Promise<SavedSession | null> {
  return secrets
    .read(SECRET)
    .then((text) => JSON.parse(text ?? "null"))
    .catch(() => null)
}

let restoring: Promise<void> | undefined

/** Reads the saved session and its cache. Safe to await from anywhere, any number of times. */
export function restoreSession(): Promise<void> {
  if (useSession.getState().role !== "starting") return Promise.resolve()
  return (restoring ??= (async () => {
    const saved = await readSession()
    if (saved?.token) await openCache()
    enter(saved ?? { address: buildSettings.relayAddress, role: "signedOut" })
    restoring = undefined
  })())
}

export function chooseRelay(address: string): void {
  enter({ address, role: "signedOut" })
}

/** With null, goes back to asking for the address. */
export async function awaitCode(sent: Omit<AwaitedCode, "until"> | null): Promise<void> {
  const awaited = sent ? { ...sent, until: Date.now() + DURATIONS.signInCode } : undefined
  const saved = { address: useSession.getState().address, role: "signedOut", awaited } as const
  enter(saved)
  await secrets.write(SECRET, JSON.stringify(saved)).catch(reportFault)
}

export const beginOwnerSession = ({ token, user }: Session) => changeSession("owner", token, user)

/** Swaps the owner's token, and all that was cached under it, for a display's. */
export const beginDisplaySession = (token: string) => changeSession("display", token)

/** Back to Sign in without telling the relay: after a 401, or once the account is deleted. */
export const forgetSession = () => changeSession("signedOut")

/**
 * For a call that revokes this token. The relay's closing of the socket could otherwise sign
 * the app out before the answer arrives. The link returns if the call fails.
 */
export async function revokingCall<Data>(call: () => Promise<Outcome<Data>>) {
  relayLink.close()
  const outcome = await call()
  if (outcome.ok || outcome.problem.code === "unauthorized") return outcome
  const saved = await readSession()
  enter(saved ?? { address: useSession.getState().address, role: "signedOut" })
  return outcome
}
