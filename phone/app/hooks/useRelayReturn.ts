import { useEffect, useEffectEvent } from "react"
import {
  useFormState,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form"
import { callRelay, type Problem } from "@/services/api"

const ASK_EVERY = 2000

/** While `kind` says that the relay cannot be reached, watches for its return. It needs no token. */
export function useRelayReturn(kind: string | undefined, onReturn: () => void): void {
  const returned = useEffectEvent(onReturn)
  useEffect(() => {
    if (kind !== "unreachable") return
    let wanted = true
    const ask = async () => {
      const { ok } = await callRelay("GET /health")
      if (wanted && ok) returned()
      else if (wanted) timer = setTimeout(ask, ASK_EVERY)
    }
    let timer = setTimeout(ask, ASK_EVERY)
    return () => {
      wanted = false
      clearTimeout(timer)
    }
  }, [kind])
}

/** Returns a function that shows a problem beside a field, for as long as it holds. */
export function useFieldProblem<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
) {
  const { errors } = useFormState({ control: form.control })
  const [error] = Object.values(errors) as (FieldError | undefined)[]
  useRelayReturn(error?.type, () => form.clearErrors())
  return (field: FieldPath<Values>, { kind, message }: Problem) =>
    form.setError(field, { type: kind, message })
}
