import { useCallback, useEffect, useState } from "react"
import { loadRequest, useOnline, useRequest } from "@/models"
import type { Problem } from "@/services/api"

/** A request that a screen was opened for, fetched when it is not among those the phone holds. */
export function useOpenedRequest(id: string | undefined) {
  const request = useRequest(id)
  const online = useOnline()
  const [problem, setProblem] = useState<Problem>()
  const missing = request ? undefined : id
  const load = useCallback(() => {
    if (!missing) return
    void loadRequest(missing).then((outcome) =>
      setProblem(outcome.ok ? undefined : outcome.problem),
    )
  }, [missing])
  useEffect(load, [load, online])
  return { request, problem, retry: load }
}
