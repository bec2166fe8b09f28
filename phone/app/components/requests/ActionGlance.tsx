import {
  isLoss,
  liesAmong,
  type ApprovalRequest,
  type Changes,
  type FileChange,
} from "@reins/protocol"
import { StyleSheet, View } from "react-native"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { color, layout, radius, space } from "@/theme"
import { aimOf, detailOf, fitsOnCard, isCommand, shortPath } from "@/utils/actionText"
import { sizeText } from "@/utils/changeText"
import { fileKindOf } from "@/utils/fileKinds"
import { lossCount, someNames } from "@/utils/losses"
import { glanceAt } from "@/utils/previewRows"
import { homePath, visibleLine } from "@/utils/visibleText"
import { CellChanges } from "../changes/CellChanges"
import { LossSummary } from "../changes/LossSummary"
import { Picture } from "../Picture"
import { PreviewBlock } from "../PreviewBlock"
import { Text } from "../Text"
import { fieldsFitOnCard, fieldsOf, SentFields } from "./SentFields"

const CHANGES_ON_CARD = 3
const NAME_CHARS = 80

const firstChanges = ({ items }: Changes) =>
  items.filter(({ entry }) => entry !== "folder").slice(0, CHANGES_ON_CARD)

/** Allow stands on a card only when the card shows every delete and rewrite, or else the whole action. */
export function showsEnough(request: ApprovalRequest): boolean {
  const { changes, preview } = request
  const fields = fieldsOf(request)
  if (fields) return fieldsFitOnCard(request, fields)
  if (!changes?.total) return fitsOnCard(request)
  const losses = firstChanges(changes).filter(isLoss)
  return (
    (preview.kind !== "diff" || fitsOnCard(request)) &&
    losses.length === lossCount(changes) &&
    losses.every(({ path }) => shortPath(path, request.scene).length <= NAME_CHARS)
  )
}

function FirstCells({ request, path }: { request: ApprovalRequest; path: string }) {
  const { data } = useRelayQuery(
    "GET /agents/:id/change",
    { id: request.agentId, input: { callId: request.id, path } },
    { staleTime: Infinity, version: request.revision },
  )
  return data?.kind === "cells" && <CellChanges {...data} most={CHANGES_ON_CARD} />
}

function asideOf({ copy, into, bytes }: FileChange, { copied }: Changes): string {
  if (into) return t(`losses.note.into.${into.how}`)
  if (copy === undefined || !copied) return sizeText(bytes)
  return t(copy ? "losses.note.copied" : "losses.note.lost")
}

function FirstChanges({ changes, request }: { changes: Changes; request: ApprovalRequest }) {
  const { scene, except = [] } = request
  const isKept = liesAmong(except)
  const shown = firstChanges(changes)
  const count = Object.values(changes.counts).reduce((sum, n) => sum + n) - shown.length
  if (shown.length === 0) return null
  return (
    <View testID="first-changes" style={styles.block}>
      {shown.map((change) => {
        const { kind, path, how } = change
        const name = shortPath(path, scene)
        const stays = isLoss(change) && isKept(path)
        const tone = isLoss(change) && !stays ? "danger" : "dim"
        return (
          <View key={kind + path} style={styles.change}>
            <Text preset="caption" tone={tone}>
              {stays
                ? t("losses.keepVerb")
                : t(how === "rewritten" ? "losses.verb" : `changes.verb.${kind}`)}
            </Text>
            <Text preset="caption" tone="plain" style={layout.fill}>
              {visibleLine(name.length > NAME_CHARS ? `…${name.slice(-NAME_CHARS)}` : name)}
            </Text>
            <Text preset="caption">{asideOf(change, changes)}</Text>
          </View>
        )
      })}
      {count > 0 && <Text preset="caption">{t("changes.more", { count })}</Text>}
    </View>
  )
}

function Words({ request, headline }: Props) {
  const { actionType, method, preview, cwd, scene, moreTargets = [] } = request
  const command = isCommand(request)
  const onFile = actionType.startsWith("file_") && !command
  const target = onFile ? shortPath(request.target, scene) : request.target
  const aim = aimOf({ actionType, method, target })
  const fields = fieldsOf(request)
  const detail = fields ? "" : detailOf(request)
  const { text, whole } = glanceAt(aim)
  const alone = detail.trim() === ""
  const unsaid = command || !headline.includes(aim)
  return (
    <>
      {!alone && unsaid && <Text>{visibleLine(text) + (whole ? "" : "…")}</Text>}
      {!alone && <PreviewBlock glance preview={{ ...preview, body: detail }} />}
      {alone && unsaid && <PreviewBlock glance preview={{ kind: "command", body: aim }} />}
      {fields && <SentFields glance fields={fields} />}
      {moreTargets.length > 0 && !fields && (
        <Text preset="caption">{t("requests.moreFiles", { count: moreTargets.length })}</Text>
      )}
      {!!cwd && cwd !== scene.folder && (
        <Text preset="caption">
          {t("requests.inFolder", { folder: visibleLine(homePath(cwd, scene.home)) })}
        </Text>
      )}
    </>
  )
}

interface Props {
  request: ApprovalRequest
  headline: string
}

/** As much of the action as a card holds: its changes once they are known, else its words. */
export function ActionGlance(props: Props) {
  const { changes, picture, preview, except: kept = [] } = props.request
  const workbook =
    changes &&
    firstChanges(changes).find(
      ({ kind, path }) => kind === "changed" && fileKindOf(path) === "workbook",
    )
  return (
    <>
      <LossSummary request={props.request} />
      {!!picture && (
        <Picture
          dataUri={picture}
          label={t(preview.kind === "http" ? "sends.picture" : "requests.picture")}
        />
      )}
      {changes?.total && preview.kind !== "diff" ? (
        <FirstChanges changes={changes} request={props.request} />
      ) : (
        <Words {...props} />
      )}
      {workbook && <FirstCells request={props.request} path={workbook.path} />}
      {kept.length > 0 && <Text>{t("losses.keeping", { names: someNames(kept) })}</Text>}
    </>
  )
}

const styles = StyleSheet.create({
  block: {
    gap: space.hair,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: color.surface,
  },
  change: { ...layout.row, alignItems: "flex-start" },
})
