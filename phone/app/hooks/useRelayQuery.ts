import { useCallback, useEffect, useState } from "react"
import {
  callRelay,
  type CallArguments,
  type Outcome,
  type OutputOf,
  type RouteName,
} from "@/services/api"
import { relayLink } from "@/services/socket"

/** Reads a GET route, again when the link returns. Old data stays while it is read again. */
export function useRelayQuery<Name extends Extract<RouteName, `GET ${string}`>>(
  route: Name,
  ...call: CallArguments<Name>
) {
  const callText = JSON.stringify(call)
  const key = route + callText
  const [round, setRound] = useState(0)
  const [result, setResult] = useState<{
    key: string
    round: number
    outcome: Outcome<OutputOf<Name>>
    data: OutputOf<Name> | undefined
  }>()
  const reload = useCallback(() => setRound((count) => count + 1), [])

  useEffect(() => relayLink.onConnected(reload), [reload])
  useEffect(() => {
    let wanted = true
    void callRelay(route, ...(JSON.parse(callText) as CallArguments<Name>)).then((outcome) => {
      if (!wanted) return
      setResult((last) => {
        const kept = last?.key === key ? last.data : undefined
        return { key, round, outcome, data: outcome.ok ? outcome.data : kept }
      })
    })
    return () => void (wanted = false)
  }, [route, callText, key, round])

  const current = result?.key === key ? result : undefined
  const loading = current?.round !== round
  const problem = !loading && current && !current.outcome.ok ? current.outcome.problem : undefined
  return { data: current?.data, problem, loading, reload }
}
