import { headlineOf } from "@reins/rules"
import { View } from "react-native"
import {
  ACTION_GLYPHS,
  Button,
  ComputerState,
  LinkRow,
  LoadingState,
  ProblemState,
  Screen,
  Text,
} from "@/components"
import { useReachable } from "@/hooks/useReachable"
import { useRelayPages, useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useAgent } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { dayAndTime } from "@/utils/time"
import { visibleLine } from "@/utils/visibleText"
import { LimitForm } from "./LimitForm"

const PURCHASES = { actionType: "purchase", brief: true, limit: 50 } as const

export function PurchasesScreen({ route, navigation }: ScreenPropsOf<"Purchases">) {
  const { agentId: id } = route.params
  const agent = useAgent(id)
  const limit = useRelayQuery(
    "GET /agents/:id/purchase-limit",
    { id },
    { enabled: useReachable(id) },
  )
  const { items, problem, complete, loading, loadMore, reload } = useRelayPages(
    "GET /agents/:id/requests",
    { id, input: PURCHASES },
  )
  // A call that a rule approved may have been marked as a purchase since.
  const bought = items?.filter(({ status }) => status === "allowed" || status === "auto_allowed")
  return (
    <Screen header={{ title: t("purchases.title"), subtitle: agent?.name, leave: "back" }}>
      {limit.data ? (
        <LimitForm id={id} {...limit.data} />
      ) : (
        <ComputerState agentId={id} {...limit} />
      )}
      <View testID="bought">
        <Text preset="strong" role="heading">
          {t("purchases.bought")}
        </Text>
        {bought?.map((request) => (
          <LinkRow
            key={request.id}
            icon={ACTION_GLYPHS.purchase}
            label={visibleLine(headlineOf(request))}
            detail={dayAndTime(request.createdAt)}
            onPress={() => navigation.navigate("RequestReview", { requestId: request.id })}
          />
        ))}
        {complete && bought?.length === 0 && <Text tone="dim">{t("purchases.none")}</Text>}
      </View>
      {problem ? (
        <ProblemState problem={problem} onRetry={reload} />
      ) : !items ? (
        <LoadingState />
      ) : (
        !complete && <Button label={t("purchases.earlier")} busy={loading} onPress={loadMore} />
      )}
    </Screen>
  )
}
