import type { Changes, ChangeScope, FileChange } from "@reins/protocol"
import { withoutKept } from "@reins/rules"
import type { FlashListRef } from "@shopify/flash-list"
import FilePenLine from "lucide-react-native/icons/file-pen-line"
import FileX from "lucide-react-native/icons/file-x"
import FilePlus from "lucide-react-native/icons/file-plus"
import FolderInput from "lucide-react-native/icons/folder-input"
import Trash from "lucide-react-native/icons/trash"
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useReachable } from "@/hooks/useReachable"
import { useRelayPages } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useAgent, useIsOwner } from "@/models"
import { color, layout, size, space } from "@/theme"
import { folderText, sizeText } from "@/utils/changeText"
import { isDocument } from "@/utils/fileKinds"
import { Glyph } from "../Glyph"
import { List } from "../List"
import { LoadingState, ProblemState } from "../States"
import { Text } from "../Text"
import { ChangedFile } from "./ChangedFile"
import { changeRows, type ChangeRow, type Section } from "./changeRows"
import { GetBack } from "./GetBack"
import { Tick } from "./Tick"
import { useTicks, type Keeping } from "./useTicks"

const GLYPHS = {
  deleted: Trash,
  rewritten: FileX,
  changed: FilePenLine,
  moved: FolderInput,
  created: FilePlus,
}
const FEW_CHANGED = 3
const NONE: FileChange[] = []

interface Props {
  agentId: string
  /** What a request or a step carries. The rest is paged from the computer. */
  changes?: Changes
  /** Without it, only the items of `changes` are listed. */
  scope?: ChangeScope
  /** A request's revision. */
  version?: number
  /** They have been made, so they are told in the past tense. */
  landed?: boolean
  /** They are an undo's own, and are worded as putting things back. */
  undo?: boolean
  /** For a request: its deletes and rewrites can be unticked. */
  keeping?: Keeping
  /** A few changed documents and rewrites start unfolded. */
  unfoldFew?: boolean
  /** A file that a search found. The list goes to it, and unfolds it. */
  found?: string
  header?: ReactNode
  footer?: ReactNode
  onOpenFile?: (path: string) => void
}

function countIn(section: Section, { counts, rewritten = 0 }: Changes): number {
  if (section === "rewritten") return rewritten
  return counts[section] - (section === "changed" ? rewritten : 0)
}

function filesIn(section: Section, changes?: Changes, rest?: Changes): string {
  if (!changes) return t("changes.someFiles")
  const count = countIn(section, changes)
  if (!rest) return t("losses.ticked")
  const n = countIn(section, rest)
  return n === count ? t("changes.files", { count }) : t("losses.someOf", { n, count })
}

function SectionHeading(props: { section: Section } & Partial<Props>) {
  const { section, changes, landed, undo, keeping } = props
  const loses = section === "deleted" || section === "rewritten"
  const rest = changes && loses ? withoutKept(changes, keeping?.paths) : changes
  const files = filesIn(section, changes, rest)
  const tone = loses ? "danger" : "plain"
  const tense = landed ? "did" : "will"
  return (
    <View style={styles.kind}>
      <Glyph icon={GLYPHS[section]} tone={tone} />
      <Text preset="strong" tone={tone} role="heading" style={layout.fill}>
        {section === "rewritten"
          ? t(`losses.${tense}.rewritten`, { files })
          : t(`${undo ? "undo.kinds" : "changes"}.${tense}.${section}`, { files })}
      </Text>
      {section === "deleted" && !!rest?.deletedBytes && (
        <Text preset="caption">{sizeText(rest.deletedBytes)}</Text>
      )}
    </View>
  )
}

/** A name does not tell a right cell from a wrong one, so a few such changes start unfolded. */
function startsUnfolded({ kind, how, path }: FileChange, changes?: Changes): boolean {
  const isFew = kind === "changed" && !!changes && changes.counts.changed <= FEW_CHANGED
  return isFew && (how === "rewritten" || (!how && isDocument(path)))
}

/** A whole list for a `fixed` screen: deletes first, grouped by folder. */
export function ChangeList(props: Props) {
  const { agentId, changes, scope, version, landed, undo, header, footer, onOpenFile } = props
  const { home = "", folder = "" } = useAgent(agentId) ?? {}
  const reachable = useReachable(agentId)
  const isOwner = useIsOwner()
  const [unfolded, setUnfolded] = useState<Record<string, boolean>>({})
  const [wantsMore, setWantsMore] = useState(!!props.found)
  const isCut = !changes || changes.items.length < changes.total
  const pages = useRelayPages(
    "GET /agents/:id/changes",
    { id: agentId, input: scope },
    { enabled: !!scope && reachable && isCut && (wantsMore || !changes), version, gcTime: 0 },
  )
  const items = pages.items ?? changes?.items
  const hasCopies = !landed && !!changes?.copied
  const rows = useMemo(() => changeRows(items ?? [], hasCopies), [items, hasCopies])
  const ticks = useTicks(props.keeping, changes, items ?? NONE)
  const list = useRef<FlashListRef<ChangeRow>>(null)
  const foundAt = rows.findIndex((row) => row.type === "file" && row.change.path === props.found)
  useEffect(() => {
    if (props.found && foundAt < 0) pages.loadMore()
  })
  const [isDrawn, setIsDrawn] = useState(false)
  useEffect(() => {
    if (isDrawn && foundAt >= 0)
      void list.current?.scrollToIndex({ index: foundAt, viewPosition: 0.2 })
  }, [isDrawn, foundAt])
  const source = { agentId, place: { home, folder }, scope, version, reachable }

  const renderRow = (row: ChangeRow) => {
    if (row.type === "section") {
      return <SectionHeading {...props} section={row.section} />
    }
    if (row.type === "part") {
      return (
        <Text preset="strong" tone={row.part === "lost" ? "danger" : "plain"} style={styles.folder}>
          {t(`losses.part.${row.part}`)}
        </Text>
      )
    }
    if (row.type === "folder") {
      const folder = folderText(row.folder, source.place)
      const tick = ticks?.ofFolder(row.folder, row.first)
      const verb = row.kind === "deleted" ? "deleted" : "changed"
      return (
        <View style={layout.row}>
          <Text preset="caption" style={[layout.fill, !tick && styles.folder]}>
            {t(`changes.place.${row.kind}`, { folder })}
          </Text>
          {tick && <Tick label={t(`losses.tickFolder.${verb}`, { folder })} {...tick} />}
        </View>
      )
    }
    const { kind, entry, path, how } = row.change
    const expanded =
      unfolded[row.key] ??
      (path === props.found || (!!props.unfoldFew && startsUnfolded(row.change, changes)))
    const isKept = kind === "deleted" || (kind === "changed" && (!how || how === "rewritten"))
    const getBack = landed && !undo && scope && !entry && isOwner && (
      <GetBack
        key={path}
        {...{ agentId, scope, path, isKept }}
        restorable={kind !== "created"}
        disabled={!reachable}
      />
    )
    return (
      <ChangedFile
        change={row.change}
        source={source}
        expanded={expanded}
        onToggle={() => setUnfolded({ [row.key]: !expanded })}
        tick={ticks?.ofFile(row.change)}
        subtitle={ticks?.holdsKept(row.change) ? t("losses.note.holdsKept") : undefined}
        actions={getBack}
        onOpen={onOpenFile && !entry && kind !== "deleted" ? () => onOpenFile(path) : undefined}
      />
    )
  }

  const rest = () => {
    const note = (text: string) => (
      <Text preset="caption" style={styles.folder}>
        {text}
      </Text>
    )
    if (!isCut || pages.complete) return rows.length === 0 && !header && note(t("changes.none"))
    const count = (changes?.total ?? 0) - (items?.length ?? 0)
    if (!scope) return note(t("changes.more", { count }))
    if (!reachable) return note(t(changes ? "changes.moreOffline" : "changes.offline", { count }))
    if (pages.problem) return <ProblemState problem={pages.problem} onRetry={pages.reload} />
    return <LoadingState />
  }

  return (
    <List
      ref={list}
      onLoad={() => setIsDrawn(true)}
      testID="change-list"
      data={rows}
      extraData={[unfolded, source, changes, props.keeping]}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={null}
      ListHeaderComponent={<View style={layout.stack}>{header}</View>}
      ListFooterComponent={
        <>
          {rest()}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </>
      }
      onEndReachedThreshold={2}
      onEndReached={() => (wantsMore || !changes ? pages.loadMore() : setWantsMore(true))}
    />
  )
}

const styles = StyleSheet.create({
  kind: {
    ...layout.row,
    marginTop: space.sm,
    paddingTop: space.sm,
    borderTopWidth: size.line,
    borderColor: color.border,
  },
  folder: { paddingTop: space.xs, paddingBottom: space.hair },
  footer: { ...layout.stack, paddingTop: space.sm },
})
