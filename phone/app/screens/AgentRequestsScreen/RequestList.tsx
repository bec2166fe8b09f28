import type { ApprovalRequest } from "@reins/protocol"
import Funnel from "lucide-react-native/icons/funnel"
import Hand from "lucide-react-native/icons/hand"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useMemo, useState } from "react"
import { EmptyState, List, LoadingState, ProblemState, RequestCard } from "@/components"
import { passes, usePastRequests, type RequestFilter } from "@/hooks/usePastRequests"
import { t } from "@/i18n"
import { useConnection, usePendingRequests } from "@/models"
import { size } from "@/theme"
import { PastRequestRow } from "./PastRequestRow"

interface Props {
  agentId: string
  filter: RequestFilter
  onClear: () => void
}

/** Pending requests oldest first, then the past ones newest first. */
export function RequestList({ agentId, filter, onClear }: Props) {
  const pending = usePendingRequests(agentId)
  const { rows: past, complete, problem, loadMore, reload } = usePastRequests(agentId, filter)
  const offline = useConnection((state) => state.link === "offline")
  // While the owner reads further down, newer rows wait, and do not push the list about.
  const [newest, setNewest] = useState(Infinity)

  const rows = useMemo(() => {
    const shown = ({ createdAt }: ApprovalRequest) => Date.parse(createdAt) <= newest
    return [...pending.filter((request) => passes(request, filter)), ...past.filter(shown)]
  }, [pending, past, filter, newest])

  const noteScroll = (offset: number) => {
    const times = () => rows.map(({ createdAt }) => Date.parse(createdAt))
    if (offset < size.header) setNewest(Infinity)
    else if (newest === Infinity) setNewest(times().reduce((a, b) => Math.max(a, b), 0))
  }

  const rest =
    complete || filter.status === "pending" ? null : offline ? (
      <EmptyState icon={WifiOff} text={t("requests.pastOffline")} />
    ) : problem ? (
      <ProblemState problem={problem} onRetry={reload} />
    ) : (
      <LoadingState />
    )
  const clear = { label: t("requests.filter.clear"), onPress: onClear }
  const nothing =
    filter.status || filter.actionType ? (
      <EmptyState icon={Funnel} text={t("requests.filter.nothing")} action={clear} />
    ) : (
      <EmptyState icon={Hand} text={t("requests.empty")} hint={t("requests.emptyHint")} />
    )

  return (
    <List
      data={rows}
      // A request can be both pending and past for the moment between two stores' updates.
      keyExtractor={({ id, status }) => `${id} ${status}`}
      getItemType={({ status }) => (status === "pending" ? "pending" : "past")}
      renderItem={({ item }) =>
        item.status === "pending" ? (
          <RequestCard request={item} />
        ) : (
          <PastRequestRow request={item} />
        )
      }
      onScroll={({ nativeEvent }) => noteScroll(nativeEvent.contentOffset.y)}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={rest}
      empty={rest ?? nothing}
    />
  )
}
