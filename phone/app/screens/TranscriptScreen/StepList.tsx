import { useFocusEffect, useIsFocused } from "@react-navigation/native"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import Hand from "lucide-react-native/icons/hand"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useCallback, useEffect, useImperativeHandle, useMemo, useState, type Ref } from "react"
import { ActivityIndicator, Platform, StyleSheet, View } from "react-native"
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
  // Which list this is, and the row it opens on if not the last.
  const [start, setStart] = useState<{ count: number; key?: string }>(() => {
    const found = rows.findIndex((row) => showsStep(row, foundSeq))
    return { count: 0, key: found < 0 ? undefined : rows[Math.max(0, found - 1)]?.key }
  })
  const firstSeq = steps[0]?.seq ?? 1
  const rushing = useRush(steps)
  const loadOlder = () => void loadOlderSteps(agentId)
  const loadNewer = () => void loadNewerSteps(agentId)
  const { atEnd, hold, jump, readingAt, listProps, frameProps } = useFollowEnd({
    rows,
    startsAtEnd: !start.key,
    hasEnd: !behind,
    ...(online && !problem && { onNearStart: loadOlder, onNearEnd: loadNewer }),
  })

  const data = rushing && atEnd ? [...inRush(entries, steps), END] : rows
  // When a rush ends, a new list at the end is quicker than moving the old one there.
  const [rushed, setRushed] = useState(rushing)
  if (rushed !== rushing) {
    setRushed(rushing)
    if (rushed && atEnd) setStart({ count: start.count + 1 })
  }
  // A browser lays out a covered screen at no size, where a list loses its place and draws every row.
  const covered = !useIsFocused() && Platform.OS === "web"
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "web") return undefined
      return () => setStart(({ count }) => ({ count: count + 1, key: readingAt()?.key }))
    }, [readingAt]),
  )
  const startRow = data.findIndex(({ key }) => key === start.key)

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

  if (covered) return null
  return (
    <View style={layout.fill} {...frameProps}>
      <HoldPlaceContext value={hold}>
        <List
          key={start.count}
          {...listProps}
          testID="transcript"
          aria-label={t("transcript.title")}
          role="region"
          tabIndex={0}
          data={data}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={typeOf}
          initialScrollIndex={startRow < 0 ? data.length - 1 : startRow}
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
