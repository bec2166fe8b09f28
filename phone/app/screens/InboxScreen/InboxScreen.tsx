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
import { t } from "@/i18n"
import {
  loadMissed,
  useAgents,
  useMissed,
  useOnline,
  useOpenQuestions,
  usePendingRequests,
} from "@/models"
import { space } from "@/theme"
import { HaltedCard } from "./HaltedCard"
import { inboxRows, type InboxRow } from "./inboxRows"
import { MissedCard, MissedHeading } from "./MissedCard"
import { useAnswerReceipts } from "./useAnswerReceipts"

function Row({ row }: { row: InboxRow }) {
  switch (row.type) {
    case "request":
      return <RequestCard named request={row.request} />
    case "question":
      return <QuestionCard named question={row.question} />
    case "halted":
      return <HaltedCard agent={row.agent} />
    case "agent":
      return <MissedHeading agent={row.agent} missed={row.missed} />
    case "missed":
      return <MissedCard agent={row.agent} request={row.request} />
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
        renderItem={({ item }) => <Row row={item} />}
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
