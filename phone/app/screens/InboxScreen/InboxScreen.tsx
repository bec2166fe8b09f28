import Inbox from "lucide-react-native/icons/inbox"
import { useMemo } from "react"
import { StyleSheet, View } from "react-native"
import {
  EmptyState,
  List,
  ProblemState,
  QuestionCard,
  RequestCard,
  Screen,
  Text,
  WhenKnown,
} from "@/components"
import { useDepartures } from "@/hooks/useDepartures"
import { t } from "@/i18n"
import {
  loadMissed,
  useAgents,
  useHosts,
  useMissed,
  useOnline,
  useOpenQuestions,
  usePendingRequests,
  useQuestions,
  useRules,
} from "@/models"
import { space } from "@/theme"
import { HaltedCard } from "./HaltedCard"
import { inboxRows, type InboxRow } from "./inboxRows"
import { MissedCard, MissedHeading } from "./MissedCard"
import { useAnswerReceipts } from "./useAnswerReceipts"

function Row({ row, position }: { row: InboxRow; position: string }) {
  switch (row.type) {
    case "request":
      return <RequestCard named request={row.request} position={position} />
    case "question":
      return <QuestionCard named question={row.question} position={position} />
    case "halted":
      return <HaltedCard agent={row.agent} position={position} />
    case "agent":
      return <MissedHeading agent={row.agent} missed={row.missed} position={position} />
    case "missed":
      return <MissedCard agent={row.agent} request={row.request} position={position} />
    case "section":
      return (
        <View style={styles.section}>
          <Text preset="heading" role="heading">
            {t(`inbox.${row.section}`)}
          </Text>
          {row.section === "missed" && <Text preset="caption">{t("inbox.missedHelp")}</Text>}
        </View>
      )
  }
}

export function InboxScreen() {
  const requests = usePendingRequests()
  const questions = useOpenQuestions()
  const agents = useAgents((state) => state.byId)
  const { byId: missed, problem } = useMissed()
  const online = useOnline()
  const rows = useMemo(
    () => inboxRows({ requests, questions, agents, missed }),
    [requests, questions, agents, missed],
  )
  const departures = useDepartures(rows)
  // A card grows for an offline computer, a receipt or the folder choices, and moves those under it.
  const hostsAway = useHosts(({ byId }) => Object.values(byId).filter((h) => !h.online).length)
  const answers = useQuestions((state) => Object.keys(state.answers).length)
  const bare = useRules(({ byAgent }) => Object.values(byAgent).filter((all) => !all.length).length)
  useAnswerReceipts()

  const count = requests.length
  const subtitle = count > 0 && t("inbox.waiting", { count })
  const missedProblem = problem && online && (
    <ProblemState
      problem={{ ...problem, message: `${t("inbox.missedUnknown")} ${problem.message}` }}
      onRetry={() => void loadMissed()}
    />
  )
  return (
    <Screen preset="fixed" header={{ title: t("inbox.title"), subtitle }}>
      <List
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item, index }) => (
          <Row row={item} position={`${index} ${departures} ${hostsAway} ${answers} ${bare}`} />
        )}
        ListFooterComponent={missedProblem || null}
        empty={
          missedProblem || (
            <WhenKnown>
              <EmptyState icon={Inbox} text={t("inbox.empty")} hint={t("inbox.emptyHint")} />
            </WhenKnown>
          )
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  section: { paddingTop: space.xs },
})
