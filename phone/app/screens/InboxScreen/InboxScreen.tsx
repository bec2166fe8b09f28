import Inbox from "lucide-react-native/icons/inbox"
import { EmptyState, List, RequestCard, Screen, WhenKnown } from "@/components"
import { useDepartures } from "@/hooks/useDepartures"
import { t } from "@/i18n"
import { useHosts, usePendingRequests } from "@/models"

export function InboxScreen() {
  const requests = usePendingRequests()
  const departures = useDepartures(requests)
  // A card grows a line while its computer is offline, which moves those under it.
  const hostsAway = useHosts(({ byId }) => Object.values(byId).filter((h) => !h.online).length)
  const count = requests.length
  const subtitle = count > 0 && t("inbox.waiting", { count })
  return (
    <Screen preset="fixed" header={{ title: t("inbox.title"), subtitle }}>
      <List
        data={requests}
        keyExtractor={(request) => request.id}
        renderItem={({ item, index }) => (
          <RequestCard named request={item} position={`${index} ${departures} ${hostsAway}`} />
        )}
        empty={
          <WhenKnown>
            <EmptyState icon={Inbox} text={t("inbox.empty")} hint={t("inbox.emptyHint")} />
          </WhenKnown>
        }
      />
    </Screen>
  )
}
