import { QueryClient } from "@tanstack/react-query"
import type { Outcome, Problem } from "./outcome"

class CallError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.message)
  }
}

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: CallError
  }
}

/** The query cache tells a failure by a throw. */
export function dataOf<Data>(outcome: Outcome<Data>): Data {
  if (outcome.ok) return outcome.data
  throw new CallError(outcome.problem)
}

/** Holds what GET routes answered, by `[route, call]`. It is emptied when the session changes. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // The socket knows whether the relay can be reached, and a failure is shown with Retry.
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
})
