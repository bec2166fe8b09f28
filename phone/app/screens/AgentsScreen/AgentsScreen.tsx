import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useMemo, useState } from "react"
import { View } from "react-native"
import { Button, List, RestoredBanner, Screen, WhenKnown } from "@/components"
import { useFingerOnList } from "@/hooks/useFingerOnList"
import { t } from "@/i18n"
import { useAgents } from "@/models"
import { layout } from "@/theme"
import { AddButton } from "./AddButton"
import { AgentRow } from "./AgentRow"
import { AwayLink } from "./AwayLink"
import { lineUp, type LineUp } from "./lineUp"
import { NoAgents } from "./NoAgents"
import { ReachBanner } from "./ReachBanner"
import { StopAllButton } from "./StopAllButton"

/** The row that folds the archived agents away. No id holds a space. */
const FOLD = "archived agents"

/** While `held`, rows keep their places and only their content changes. */
function useLineUp(held: boolean): LineUp {
  const byId = useAgents((state) => state.byId)
  const latest = useMemo(() => lineUp(Object.values(byId)), [byId])
  const [shown, setShown] = useState(latest)
  if (!held && shown !== latest) setShown(latest)
  return held ? shown : latest
}

export function AgentsScreen() {
  const { held, touches, onScroll } = useFingerOnList()
  const { listed, archived } = useLineUp(held)
  const [unfolded, setUnfolded] = useState(false)
  const rows = archived.length > 0 ? [...listed, FOLD, ...(unfolded ? archived : [])] : listed

  const actions = (
    <>
      <StopAllButton />
      <AddButton />
    </>
  )
  const fold = (
    <Button
      preset="quiet"
      icon={unfolded ? ChevronDown : ChevronRight}
      label={t("agents.archivedCount", { count: archived.length })}
      aria-expanded={unfolded}
      onPress={() => setUnfolded(!unfolded)}
    />
  )
  return (
    <Screen preset="fixed" header={{ title: t("agents.title"), actions }}>
      <RestoredBanner />
      {rows.length > 0 && <AwayLink />}
      <ReachBanner />
      <View testID="agent-list" style={layout.fill} {...touches}>
        <List
          data={rows}
          keyExtractor={(id) => id}
          getItemType={(id) => (id === FOLD ? "fold" : "agent")}
          renderItem={({ item }) => (item === FOLD ? fold : <AgentRow agentId={item} />)}
          onScroll={onScroll}
          empty={
            <WhenKnown>
              <NoAgents />
            </WhenKnown>
          }
        />
      </View>
    </Screen>
  )
}
