import type { ChangeScope, FileChange, Scene } from "@reins/protocol"
import File from "lucide-react-native/icons/file"
import FileImage from "lucide-react-native/icons/file-image"
import Folder from "lucide-react-native/icons/folder"
import Link from "lucide-react-native/icons/link"
import { ActivityIndicator, Image, StyleSheet, View } from "react-native"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { useSteady } from "@/hooks/useSteady"
import { t } from "@/i18n"
import { color, layout, radius, size, space } from "@/theme"
import { folderText, nameOf, parentOf, sizeText } from "@/utils/changeText"
import { withoutFileLines } from "@/utils/previewRows"
import { visibleLine } from "@/utils/visibleText"
import { Button } from "../Button"
import { Glyph } from "../Glyph"
import { Picture } from "../Picture"
import { PreviewBlock } from "../PreviewBlock"
import { Tappable } from "../Tappable"
import { Text } from "../Text"

const PICTURE = /\.(jpe?g|png|gif|webp|heic|bmp|tiff?)$/i

/** Where a list's changes come from. Without `scope`, nothing more can be asked about them. */
export interface ChangeSource {
  agentId: string
  place: Pick<Scene, "home" | "folder">
  scope?: ChangeScope
  version?: number
  reachable: boolean
}

interface Props {
  change: FileChange
  source: ChangeSource
  expanded: boolean
  onToggle: () => void
  onOpen?: () => void
}

function noteOf({ path, from, how }: FileChange, { place }: ChangeSource): string {
  const notes = [
    how && t(`changes.how.${how}`),
    from && nameOf(from) !== nameOf(path) && t("changes.was", { name: visibleLine(nameOf(from)) }),
    from &&
      parentOf(from) !== parentOf(path) &&
      t("changes.from", { folder: folderText(parentOf(from), place) }),
  ]
  return notes.filter(Boolean).join(" · ")
}

/** One file of a change list. A tap unfolds its diff or its picture. */
export function ChangedFile({ change, source, expanded, onToggle, onOpen }: Props) {
  const { kind, path, entry, bytes } = change
  const { agentId: id, scope, version, reachable } = source
  const hasContent = !!scope && !entry
  const isPicture = hasContent && PICTURE.test(path)
  // Rows that only scroll past cost the computer nothing.
  const resting = useSteady(path)
  const { data, problem, loading, reload } = useRelayQuery(
    "GET /agents/:id/change",
    { id, input: { ...scope, path } },
    {
      enabled: hasContent && reachable && (expanded || (isPicture && resting)),
      staleTime: Infinity,
      version,
    },
  )
  const name = visibleLine(nameOf(path))
  const note = noteOf(change, source)
  const icon = entry === "folder" ? Folder : entry ? Link : isPicture ? FileImage : File
  const lines = expanded ? undefined : 1

  const content = () => {
    if (data?.kind === "diff") {
      return <PreviewBlock preview={{ kind: "diff", body: withoutFileLines(data.body) }} />
    }
    if (data?.kind === "cells") return data.cells.map(({ text }) => <Text key={text}>{text}</Text>)
    if (data?.kind === "picture") {
      return <Picture dataUri={data.dataUri} label={t("changes.picture", { name })} />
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
      <Tappable aria-expanded={expanded} onPress={onToggle} style={styles.line}>
        <View style={styles.thumbnail}>
          {data?.kind === "picture" ? (
            <Image testID="thumbnail" source={{ uri: data.dataUri }} style={styles.thumbnail} />
          ) : (
            <Glyph icon={icon} tone={kind === "deleted" ? "danger" : "dim"} />
          )}
        </View>
        <View style={layout.fill}>
          <Text numberOfLines={lines} ellipsizeMode="middle">
            {name}
          </Text>
          {note !== "" && (
            <Text preset="caption" numberOfLines={lines}>
              {note}
            </Text>
          )}
        </View>
        <Text preset="caption">{entry ? t(`changes.entry.${entry}`) : sizeText(bytes)}</Text>
      </Tappable>
      {expanded && (hasContent || onOpen) && (
        <View style={styles.unfolded}>
          {hasContent && content()}
          {onOpen && <Button label={t("changes.open")} disabled={!reachable} onPress={onOpen} />}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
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
