import { useFocusEffect, useIsFocused } from "@react-navigation/native"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import Hand from "lucide-react-native/icons/hand"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import ScrollText from "lucide-react-native/icons/scroll-text"
import { useCallback, useEffect, useImperativeHandle, useMemo, useState, type Ref } from "react"
import { ActivityIndicator, Platform, StyleSheet, View } from "react-native"
import { Banner, Button, List, showProblem, Text } from "@/components"
import { HoldPlaceContext } from "@/components/steps/FoldedText"
import { SlimButton } from "@/components/steps/parts"
import { styles } from "@/components/steps/styles"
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
import { inBurst, shows, withoutPartialStart, type Entry } from "./entries"
import { EntryRow } from "./EntryRow"
import type { Place } from "./usePinnedRow"
import { useFollowEnd } from "./useFollowEnd"
import { useBurst } from "./useBurst"

export interface StepListHandle {
  jumpToLatest(): void
}

const JUMPS = {
  jump: ArrowDown,
  jumpToRequest: Hand,
  jumpToQuestion: Hand,
  jumpToFailure: TriangleAlert,
}

interface Props {
  agentId: string
  held: TranscriptWindow
  entries: Entry[]
  /** What the jump button says is at the end. */
  atTheEnd: keyof typeof JUMPS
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

/** Above what waits for the owner, when the steps before it were never loaded. */
function NotKept() {
  return (
    <View style={looks.notKept}>
      <Banner
        icon={ScrollText}
        text={`${t("transcript.notKept")} ${t("transcript.notKeptHint")}`}
      />
    </View>
  )
}

export function StepList({ agentId, held, entries, atTheEnd, ref }: Props) {
  const { steps, known, behind, found, problem } = held
  const online = useOnline()
  const rows = useMemo(() => [...withoutPartialStart(entries, found?.id), END], [entries, found])
  // Which list this is, and where it opens if not at the end.
  const [start, setStart] = useState<{ count: number; place?: Place }>(() => {
    const row = rows.find((one) => shows(one, found?.id))
    return { count: 0, place: row && { key: row.key, below: 0 } }
  })
  const firstSeq = steps[0]?.seq ?? 1
  const bursting = useBurst(steps)
  const loadOlder = () => void loadOlderSteps(agentId)
  const loadNewer = () => void loadNewerSteps(agentId)
  const { atEnd, hold, showsEnd, jump, reveal, pinPlace, listProps, frameProps } = useFollowEnd({
    rows,
    opensAt: start.place,
    hasEnd: !behind,
    ...(online && !problem && { onNearStart: loadOlder, onNearEnd: loadNewer }),
  })

  const data = bursting && atEnd ? [...inBurst(entries, steps), END] : rows
  // When a burst ends, a new list at the end is quicker than moving the old one there.
  const [wasBursting, setWasBursting] = useState(bursting)
  if (wasBursting !== bursting) {
    setWasBursting(bursting)
    if (wasBursting && atEnd) setStart({ count: start.count + 1 })
  }
  // A browser lays out a covered screen at no size, where a list loses its place and draws every row.
  const covered = !useIsFocused() && Platform.OS === "web"
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "web") return undefined
      return () => {
        const place = pinPlace()
        setStart(({ count }) => ({ count: count + 1, place }))
      }
    }, [pinPlace]),
  )
  const startRow = data.findIndex(({ key }) => key === start.place?.key)

  const jumpToLatest = () => {
    if (behind) void showLatest(agentId).then((failure) => failure && showProblem(failure))
    else jump()
  }
  useImperativeHandle(ref, () => ({ jumpToLatest }))
  useEffect(() => setReadingAtEnd(agentId, atEnd), [agentId, atEnd])

  const renderItem = useCallback(
    ({ item }: { item: Entry }) => (
      <EntryRow entry={item} found={shows(item, found?.id) ? found : undefined} onMarked={reveal} />
    ),
    [found, reveal],
  )

  const older = firstSeq > 1 ? <Edge failed={!!problem} onRetry={loadOlder} /> : null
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
          ListHeaderComponent={known ? older : <NotKept />}
          ListFooterComponent={behind ? <Edge failed={!!problem} onRetry={loadNewer} /> : null}
        />
      </HoldPlaceContext>
      {!showsEnd && (
        <View style={looks.jumpPlace}>
          <Button
            icon={JUMPS[atTheEnd]}
            label={t(`transcript.${atTheEnd}`)}
            preset={atTheEnd === "jump" ? "outline" : "primary"}
            onPress={jumpToLatest}
            style={[looks.jump, atTheEnd === "jump" && looks.quietJump]}
          />
        </View>
      )}
    </View>
  )
}

const looks = StyleSheet.create({
  notKept: { paddingBottom: space.sm },
  jumpPlace: { position: "absolute", bottom: space.xs, alignSelf: "center" },
  jump: { borderRadius: radius.round, paddingHorizontal: space.md },
  quietJump: { backgroundColor: color.surface },
})
