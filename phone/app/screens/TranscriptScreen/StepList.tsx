import ArrowDown from "lucide-react-native/icons/arrow-down"
import Hand from "lucide-react-native/icons/hand"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useCallback, useEffect, useImperativeHandle, useMemo, useState, type Ref } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { Button, List, showProblem, Text } from "@/components"
import { t } from "@/i18n"
import {
  loadNewerSteps,
  loadOlderSteps,
  setReadingAtEnd,
  showLatest,
  useOnline,
  type TranscriptWindow,
} from "@/models"
import { color, layout, radius, space } from "@/theme"
import { inRush, showsStep, withoutPartialStart, type Entry } from "./entries"
import { EntryRow } from "./EntryRow"
import { HoldPlaceContext, SlimButton } from "./parts"
import { styles } from "./styles"
import { useFollowEnd } from "./useFollowEnd"
import { useRush } from "./useRush"

export interface StepListHandle {
  jumpToLatest(): void
}

const JUMPS = {
  jump: ArrowDown,
  jumpToRequest: Hand,
  jumpToFailure: TriangleAlert,
}

interface Props {
  agentId: string
  stretch: TranscriptWindow
  entries: Entry[]
  /** What the jump button says is at the end. */
  news: keyof typeof JUMPS
  ref: Ref<StepListHandle>
}

/** The list opens on this empty row, so it opens at the very end however tall the last step is. */
const END: Entry = { type: "end", key: "end" }
const KEEP_PLACE = { disabled: false }
const keyOf = ({ key }: Entry) => key
const typeOf = ({ type }: Entry) => type

/** Where more steps are to come from the relay. */
function Edge({ failed, onRetry }: { failed: boolean; onRetry: () => void }) {
  const online = useOnline()
  return (
    <View style={styles.edge}>
      {!online && <Text preset="caption">{t("transcript.moreOffline")}</Text>}
      {online && failed && (
        <SlimButton icon={TriangleAlert} text={t("transcript.pageFailed")} onPress={onRetry} />
      )}
      {online && !failed && <ActivityIndicator aria-hidden color={color.dim} />}
    </View>
  )
}

export function StepList({ agentId, stretch, entries, news, ref }: Props) {
  const { steps, behind, foundSeq, problem } = stretch
  const online = useOnline()
  const rows = useMemo(() => [...withoutPartialStart(entries), END], [entries])
  const [foundAt] = useState(() => rows.findIndex((row) => showsStep(row, foundSeq)))
  const [firstRow] = useState(foundAt < 0 ? rows.length - 1 : Math.max(0, foundAt - 1))
  const firstSeq = steps[0]?.seq ?? 1
  const rushing = useRush(steps.at(-1)?.seq ?? 0)
  const loadOlder = () => void loadOlderSteps(agentId)
  const loadNewer = () => void loadNewerSteps(agentId)
  const { atEnd, hold, jump, listProps, frameProps } = useFollowEnd({
    rows,
    startsAtEnd: foundAt < 0,
    hasEnd: !behind,
    ...(online && !problem && { onNearStart: loadOlder, onNearEnd: loadNewer }),
  })

  const jumpToLatest = () => {
    if (behind) void showLatest(agentId).then((failure) => failure && showProblem(failure))
    else jump()
  }
  useImperativeHandle(ref, () => ({ jumpToLatest }))
  useEffect(() => setReadingAtEnd(agentId, atEnd), [agentId, atEnd])

  const renderItem = useCallback(
    ({ item }: { item: Entry }) => <EntryRow entry={item} found={showsStep(item, foundSeq)} />,
    [foundSeq],
  )

  return (
    <View style={layout.fill} {...frameProps}>
      <HoldPlaceContext value={hold}>
        <List
          {...listProps}
          testID="transcript"
          aria-label={t("transcript.title")}
          role="region"
          tabIndex={0}
          data={rushing && atEnd ? [...inRush(entries, steps), END] : rows}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={typeOf}
          initialScrollIndex={firstRow}
          maintainVisibleContentPosition={KEEP_PLACE}
          contentContainerStyle={layout.gutter}
          ListHeaderComponent={
            firstSeq > 1 ? <Edge failed={!!problem} onRetry={loadOlder} /> : null
          }
          ListFooterComponent={behind ? <Edge failed={!!problem} onRetry={loadNewer} /> : null}
        />
      </HoldPlaceContext>
      {!atEnd && (
        <View style={looks.jumpPlace}>
          <Button
            icon={JUMPS[news]}
            label={t(`transcript.${news}`)}
            preset={news === "jump" ? "outline" : "primary"}
            onPress={jumpToLatest}
            style={[looks.jump, news === "jump" && looks.quietJump]}
          />
        </View>
      )}
    </View>
  )
}

const looks = StyleSheet.create({
  jumpPlace: { position: "absolute", bottom: space.xs, alignSelf: "center" },
  jump: { borderRadius: radius.round, paddingHorizontal: space.md },
  quietJump: { backgroundColor: color.surface },
})
