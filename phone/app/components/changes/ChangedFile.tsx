import { isLoss, type ChangeScope, type FileChange, type Scene } from "@reins/protocol"
import File from "lucide-react-native/icons/file"
import FileImage from "lucide-react-native/icons/file-image"
import Folder from "lucide-react-native/icons/folder"
import Link from "lucide-react-native/icons/link"
import type { ComponentProps, ReactNode } from "react"
import { ActivityIndicator, Image, StyleSheet, View } from "react-native"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { useSteady } from "@/hooks/useSteady"
import { t } from "@/i18n"
import { color, layout, radius, size, space } from "@/theme"
import { folderText, nameOf, parentOf, sizeText } from "@/utils/changeText"
import { fileKindOf } from "@/utils/fileKinds"
import { withoutFileLines } from "@/utils/previewRows"
import { visibleLine } from "@/utils/visibleText"
import { Button } from "../Button"
import { Glyph } from "../Glyph"
import { Picture } from "../Picture"
import { PreviewBlock } from "../PreviewBlock"
import { Tappable } from "../Tappable"
import { Text } from "../Text"
import { CellChanges } from "./CellChanges"
import { Tick } from "./Tick"

/** Where a list's changes come from. Without `scope`, nothing more can be asked about them. */
export interface ChangeSource {
  agentId: string
  place: Pick<Scene, "home" | "folder">
  scope?: ChangeScope
  version?: number
  reachable: boolean
  /** Shows the file as it was, and not the change. */
  side?: "before"
}

interface Props {
  change: FileChange
  source: ChangeSource
  expanded: boolean
  onToggle: () => void
  onOpen?: () => void
  /** Whether it is to be deleted or rewritten, where the owner has a say. */
  tick?: Omit<ComponentProps<typeof Tick>, "label">
  /** Said under its name, in place of what the change tells. */
  subtitle?: string
  /** Drawn under its preview. */
  actions?: ReactNode
}

function noteOf({ path, from, how, copy, into }: FileChange, { place }: ChangeSource): string {
  const near = (other: string) =>
    parentOf(other) === parentOf(path) ? visibleLine(nameOf(other)) : folderText(other, place)
  const notes = [
    copy && t("losses.note.copy", { name: near(copy) }),
    into && t(`losses.note.${into.how}`, { name: near(into.path) }),
    copy === null && !into && t("losses.note.lost"),
    how && t(`changes.how.${how}`),
    from && nameOf(from) !== nameOf(path) && t("changes.was", { name: visibleLine(nameOf(from)) }),
    from &&
      parentOf(from) !== parentOf(path) &&
      t("changes.from", { folder: folderText(parentOf(from), place) }),
  ]
  return notes.filter(Boolean).join(" · ")
}

/** One file of a change list. A tap unfolds its diff or its picture. */
export function ChangedFile(props: Props) {
  const { change, source, expanded, onToggle, onOpen, tick, subtitle, actions } = props
  const { kind, path, entry, bytes } = change
  const { agentId: id, scope, version, reachable, side } = source
  const hasContent = !!scope && !entry
  const isPicture = hasContent && fileKindOf(path) === "picture"
  // Rows that only scroll past cost the computer nothing.
  const resting = useSteady(path)
  const { data, problem, loading, reload } = useRelayQuery(
    "GET /agents/:id/change",
    { id, input: { ...scope, path, side } },
    {
      enabled: hasContent && reachable && (expanded || (isPicture && resting)),
      staleTime: Infinity,
      // A screen of iPhone photos takes the computer longer than the relay waits.
      retry: isPicture ? 2 : 0,
      version,
    },
  )
  const name = visibleLine(nameOf(path))
  const isSpared = tick?.ticked === false
  const note = isSpared ? t("losses.note.kept") : (subtitle ?? noteOf(change, source))
  const isLost = !isSpared && !subtitle && isLoss(change) && !change.copy
  const icon = entry === "folder" ? Folder : entry ? Link : isPicture ? FileImage : File
  const lines = expanded ? undefined : 1

  const content = () => {
    if (data?.kind === "diff") {
      return <PreviewBlock preview={{ kind: "diff", body: withoutFileLines(data.body) }} />
    }
    if (data?.kind === "cells") return <CellChanges {...data} />
    if (data?.kind === "picture") {
      return (
        <>
          {!!data.before && (
            <>
              <Text preset="caption">{t("losses.before")}</Text>
              <Picture dataUri={data.before} label={t("losses.earlierPicture", { name })} />
              <Text preset="caption">{t("losses.after")}</Text>
            </>
          )}
          <Picture dataUri={data.dataUri} label={t("changes.picture", { name })} />
        </>
      )
    }
    if (loading) return <ActivityIndicator aria-label={t("common.loading")} color={color.dim} />
    return (
      <>
        <Text preset="caption">{data?.reason ?? problem?.message ?? t("changes.unseen")}</Text>
        {problem && reachable && <Button label={t("common.retry")} onPress={reload} />}
      </>
    )
  }

  return (
    <View testID="change">
      <View style={styles.head}>
        <Tappable aria-expanded={expanded} onPress={onToggle} style={[styles.line, layout.fill]}>
          <View style={styles.thumbnail}>
            {data?.kind === "picture" ? (
              <Image
                testID="thumbnail"
                source={{ uri: data.before ?? data.dataUri }}
                style={styles.thumbnail}
              />
            ) : (
              <Glyph icon={icon} tone={isLost ? "danger" : "dim"} />
            )}
          </View>
          <View style={layout.fill}>
            <Text numberOfLines={lines} ellipsizeMode="middle">
              {name}
            </Text>
            {note !== "" && (
              <Text preset="caption" tone={isLost ? "danger" : "dim"} numberOfLines={lines}>
                {note}
              </Text>
            )}
          </View>
          <Text preset="caption">{entry ? t(`changes.entry.${entry}`) : sizeText(bytes)}</Text>
        </Tappable>
        {tick && (
          <Tick
            label={t(`losses.tick.${kind === "deleted" ? kind : "changed"}`, { name })}
            {...tick}
          />
        )}
      </View>
      {expanded && (hasContent || onOpen) && (
        <View style={styles.unfolded}>
          {hasContent && content()}
          {actions}
          {onOpen && <Button label={t("changes.open")} disabled={!reachable} onPress={onOpen} />}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center" },
  line: { ...layout.row, gap: space.sm, minHeight: size.touch, paddingVertical: space.hair },
  thumbnail: {
    width: size.thumbnail,
    height: size.thumbnail,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: color.surface,
  },
  unfolded: { ...layout.tight, paddingTop: space.xxs, paddingBottom: space.sm },
})
