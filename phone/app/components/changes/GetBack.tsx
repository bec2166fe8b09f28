import { useNavigation } from "@react-navigation/native"
import type { ChangeScope, UndoReport } from "@reins/protocol"
import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import { useState } from "react"
import { View } from "react-native"
import { refreshRoute } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { callRelay } from "@/services/api"
import { layout } from "@/theme"
import { nameOf } from "@/utils/changeText"
import { visibleLine } from "@/utils/visibleText"
import { Button } from "../Button"
import { askToConfirm } from "../Confirmation"
import { showProblem, showToast } from "../Toast"
import { SaveButton } from "./SaveButton"

interface Props {
  agentId: string
  scope: ChangeScope
  path: string
  /** Its earlier content is kept, so it can be opened and saved. Otherwise Save takes the file as it is. */
  isKept: boolean
  restorable: boolean
  disabled: boolean
}

function receiptOf({ changes, left }: UndoReport, path: string) {
  const name = visibleLine(nameOf(path))
  const files = changes.items.filter(({ entry }) => entry !== "folder")
  const beside = files.length === 1 && files[0]?.kind === "created" && files[0].path !== path
  if (beside) return { text: t("losses.restoredAs", { name: visibleLine(nameOf(files[0]!.path)) }) }
  if (changes.total > 0) return { text: t("losses.restored", { name }) }
  if (!left[0]) return { text: t("losses.nothingToRestore", { name }) }
  return {
    text: t("losses.notRestored", { name, reason: left[0].reason }),
    tone: "danger" as const,
  }
}

/** Bringing a file back needs no question, unless that changes what is there now. */
async function restore({ agentId: id, scope, path }: Props): Promise<void> {
  const input = { ...scope, paths: [path] }
  const plan = await callRelay("GET /agents/:id/undo", { id, input })
  if (!plan.ok) return showProblem(plan.problem)
  const { changes, planId } = plan.data
  if (changes.total === 0) return showToast(receiptOf(plan.data, path))
  const { changed, deleted, moved, created } = changes.counts
  const isMore = changed + deleted + moved + created > 1
  const confirmed =
    (!isMore && changed + deleted === 0) ||
    (await askToConfirm({
      title: t("losses.confirmTitle", { name: visibleLine(nameOf(path)) }),
      message: isMore
        ? t("losses.confirmHelp", { count: changes.total })
        : t("losses.confirmReplace"),
      action: t("losses.restore"),
    }))
  if (!confirmed) return
  const done = await callRelay("POST /agents/:id/undo", { id, input: { ...input, planId } })
  if (!done.ok) return showProblem(done.problem)
  showToast(receiptOf(done.data, path))
  void refreshRoute("GET /agents/:id/kept", id)
}

/** Restore and Save, for one file of a call's changes. */
export function GetBack(props: Props) {
  const { agentId, scope, path, isKept, restorable, disabled } = props
  const navigation = useNavigation()
  const [busy, setBusy] = useState(false)
  const before = isKept ? (scope.callId ?? scope.taskId ?? scope.runId) : undefined
  const onRestore = () => {
    setBusy(true)
    void restore(props).finally(() => setBusy(false))
  }
  return (
    <>
      <View style={layout.row}>
        {restorable && (
          <Button
            grow
            icon={ArchiveRestore}
            label={t("losses.restore")}
            {...{ busy, disabled }}
            onPress={onRestore}
          />
        )}
        <SaveButton brief {...{ agentId, path, before, disabled }} />
      </View>
      {isKept && (
        <Button
          label={t("losses.openKept")}
          disabled={disabled}
          onPress={() => navigation.navigate("File", { agentId, path, before })}
        />
      )}
    </>
  )
}
