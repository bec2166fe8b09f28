import { isPrivateHost } from "@reins/rules"
import { t } from "@/i18n"
import { useSession } from "@/models/session"

/** What to say of a relay whose address leads nowhere from away. */
export function useHomeOnly(): string | undefined {
  const address = useSession((state) => state.address)
  const host = /^\w+:\/\/(\[.*\]|[^:/]*)/.exec(address ?? "")?.[1]?.toLowerCase()
  if (!host || !isPrivateHost(host)) return undefined
  return t(/^(localhost$|127\.|\[::1\])/.test(host) ? "common.computerOnly" : "common.homeOnly")
}
