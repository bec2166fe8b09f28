import type { ChangeKind, Changes, ChangeScope } from "@reins/protocol"
import FilePenLine from "lucide-react-native/icons/file-pen-line"
import FilePlus from "lucide-react-native/icons/file-plus"
import FolderInput from "lucide-react-native/icons/folder-input"
import Trash from "lucide-react-native/icons/trash"
import { useMemo, useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useReachable } from "@/hooks/useReachable"
import { useRelayPages } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useAgent } from "@/models"
import { color, layout, size, space } from "@/theme"
import { folderText, sizeText } from "@/utils/changeText"
import { Glyph } from "../Glyph"
import { List } from "../List"
import { LoadingState, ProblemState } from "../States"
import { Text } from "../Text"
import { ChangedFile } from "./ChangedFile"
import { changeRows, type ChangeRow } from "./changeRows"

const GLYPHS = { deleted: Trash, changed: FilePenLine, moved: FolderInput, created: FilePlus }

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
  header?: ReactNode
  footer?: ReactNode
  onOpenFile?: (path: string) => void
}

function KindHeading({ kind, changes, landed, undo }: { kind: ChangeKind } & Partial<Props>) {
  const count = changes?.counts[kind]
  const files = count === undefined ? t("changes.someFiles") : t("changes.files", { count })
  const tone = kind === "deleted" ? "danger" : "plain"
  return (
    <View style={styles.kind}>
      <Glyph icon={GLYPHS[kind]} tone={tone} />
      <Text preset="strong" tone={tone} role="heading" style={layout.fill}>
        {t(`${undo ? "undo.kinds" : "changes"}.${landed ? "did" : "will"}.${kind}`, { files })}
      </Text>
      {kind === "deleted" && !!changes?.deletedBytes && (
        <Text preset="caption">{sizeText(changes.deletedBytes)}</Text>
      )}
    </View>
  )
}

/** A whole list for a `fixed` screen: deletes first, grouped by folder. */
export function ChangeList(props: Props) {
  const { agentId, changes, scope, version, landed, undo, header, footer, onOpenFile } = props
  const { home = "", folder = "" } = useAgent(agentId) ?? {}
  const reachable = useReachable(agentId)
  const [expanded, setExpanded] = useState<string>()
  const [wantsMore, setWantsMore] = useState(false)
  const isCut = !changes || changes.items.length < changes.total
  const pages = useRelayPages(
    "GET /agents/:id/changes",
    { id: agentId, input: scope },
    { enabled: !!scope && reachable && isCut && (wantsMore || !changes), version, gcTime: 0 },
  )
  const items = pages.items ?? changes?.items
  const rows = useMemo(() => changeRows(items ?? []), [items])
  const source = { agentId, place: { home, folder }, scope, version, reachable }

  const renderRow = (row: ChangeRow) => {
    if (row.type === "kind") return <KindHeading {...{ changes, landed, undo }} kind={row.kind} />
    if (row.type === "folder") {
      return (
        <Text preset="caption" style={styles.folder}>
          {t(`changes.place.${row.kind}`, { folder: folderText(row.folder, source.place) })}
        </Text>
      )
    }
    const { kind, entry, path } = row.change
    return (
      <ChangedFile
        change={row.change}
        source={source}
        expanded={expanded === row.key}
        onToggle={() => setExpanded(expanded === row.key ? undefined : row.key)}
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
      testID="change-list"
      data={rows}
      extraData={[expanded, source, changes]}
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
