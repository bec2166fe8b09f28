import type { Page } from "@reins/protocol"
import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query"
import { useMemo } from "react"
import {
  callRelay,
  dataOf,
  queryClient,
  type CallArguments,
  type CallOf,
  type OutputOf,
  type RouteName,
} from "@/services/api"
import { relayLink } from "@/services/socket"

type ReadRoute = Extract<RouteName, `GET ${string}`>
type PagedRoute = {
  [Name in ReadRoute]: OutputOf<Name> extends Page<unknown> ? Name : never
}[ReadRoute]
type ItemOf<Name extends PagedRoute> = OutputOf<Name>["items"][number]

interface ReadOptions {
  /** False holds the read back. */
  enabled?: boolean
  /** How long an answer is used without asking again. By default each new screen asks. */
  staleTime?: number
  /** How long an answer outlives its screen. 0 for one that must never be shown out of date. */
  gcTime?: number
  /** How many more times a failed read is tried. */
  retry?: number
  /** Tells apart answers to the same call, as when what it reads has a revision. */
  version?: string | number
}

type ReadArguments<Name extends RouteName> =
  object extends CallOf<Name>
    ? [call?: CallOf<Name>, options?: ReadOptions]
    : [call: CallOf<Name>, options?: ReadOptions]

const send = <Name extends RouteName>(route: Name, call: unknown) =>
  callRelay(route, ...([call] as CallArguments<Name>))

/** Reads the route again wherever it is shown: for one `id`, or for all. */
export function refreshRoute(route: ReadRoute, id?: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: id ? [route, { id }] : [route] })
}

// What changed while the link was down came in no frame.
relayLink.onConnected(() => void queryClient.invalidateQueries())

/** Reads a GET route, again when the link returns. Old data stays while it is read again. */
export function useRelayQuery<Name extends ReadRoute>(
  route: Name,
  ...[call, { version, ...options } = {}]: ReadArguments<Name>
) {
  const { data, error, isFetching, refetch } = useQuery(
    {
      queryKey: [route, call, version],
      queryFn: async () => dataOf<OutputOf<Name>>(await send(route, call)),
      ...options,
    },
    queryClient,
  )
  return {
    data,
    problem: isFetching ? undefined : error?.problem,
    loading: isFetching,
    reload: () => void refetch(),
  }
}

/** A GET route that answers in pages. `items` is undefined until the first has come. */
export function useRelayPages<Name extends PagedRoute>(
  route: Name,
  ...[call, { version, ...options } = {}]: ReadArguments<Name>
) {
  const query = useInfiniteQuery(
    {
      queryKey: [route, call, version, "pages"],
      queryFn: async ({ pageParam: cursor }) => {
        const input = { ...(call?.input as object), cursor }
        return dataOf(await send(route, { ...call, input })) as Page<ItemOf<Name>>
      },
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ next }) => next,
      ...options,
    },
    queryClient,
  )
  const { data, error, isFetching, hasNextPage, isFetchNextPageError } = query
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data])
  return {
    items,
    problem: isFetching ? undefined : error?.problem,
    loading: isFetching,
    complete: !!data && !hasNextPage,
    /** For `onEndReached`: it does nothing while reading, after a failure, or at the end. */
    loadMore: () => void (hasNextPage && !isFetching && !error && query.fetchNextPage()),
    /** Reads the page that failed, or else all of them again. */
    reload: () => void (isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  }
}

/** `callRelay` for a button: `run` resolves with the outcome, and never throws. */
export function useRelayAction<Name extends RouteName>(route: Name) {
  const { mutateAsync, isPending, data, reset } = useMutation(
    { mutationFn: (call: unknown) => send(route, call) },
    queryClient,
  )
  return {
    run: (...[call]: CallArguments<Name>) => mutateAsync(call),
    busy: isPending,
    problem: data?.ok === false ? data.problem : undefined,
    reset,
  }
}
