import { actionTypeSchema, requestStatusSchema } from "@reins/protocol"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { Menu, Screen } from "@/components"
import type { RequestFilter } from "@/hooks/usePastRequests"
import { t } from "@/i18n"
import { useAgentId } from "@/routes"
import { layout, space } from "@/theme"
import { RequestList } from "./RequestList"

export function AgentRequestsScreen() {
  const agentId = useAgentId()
  const [filter, setFilter] = useState<RequestFilter>({})
  return (
    <Screen preset="fixed">
      <View style={styles.filters}>
        <Menu
          title={t("requests.filter.status")}
          values={[undefined, ...requestStatusSchema.options]}
          value={filter.status}
          labelOf={(status) =>
            status ? t(`requests.filter.statuses.${status}`) : t("requests.filter.anyStatus")
          }
          onChange={(status) => setFilter({ ...filter, status })}
        />
        <Menu
          title={t("requests.filter.actionType")}
          values={[undefined, ...actionTypeSchema.options]}
          value={filter.actionType}
          labelOf={(type) =>
            type ? t(`requests.actionType.${type}`) : t("requests.filter.anyActionType")
          }
          onChange={(actionType) => setFilter({ ...filter, actionType })}
        />
      </View>
      <RequestList
        key={`${filter.status} ${filter.actionType}`}
        agentId={agentId}
        filter={filter}
        onClear={() => setFilter({})}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  filters: { ...layout.row, ...layout.gutter, paddingTop: space.xxs, paddingBottom: space.xs },
})
