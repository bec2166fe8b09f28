import type { ApprovalRequest } from "@reins/protocol"
import { useState } from "react"
import { Button, Text } from "@/components"
import { useObstacle } from "@/hooks/useObstacle"
import { useSteady } from "@/hooks/useSteady"
import { t } from "@/i18n"
import { useOnline } from "@/models"
import { editionOf } from "@/utils/actionText"
import type { Subject } from "./ruleForm"
import { saveKindOf, type SaveKind } from "./useSaving"

interface Props {
  subject: Subject
  labelOf: (kind: SaveKind) => string
  busy: boolean
  refused?: boolean
  onSave: (kind: SaveKind) => void
}

interface Standing {
  kind: SaveKind
  note: string
  hindered: boolean
  held?: boolean
}

function Save({ labelOf, busy, refused, onSave, kind, note, hindered, held }: Props & Standing) {
  return (
    <>
      {note !== "" && !busy && (
        <Text preset="caption" role="status" centred>
          {note}
        </Text>
      )}
      <Button
        preset="primary"
        label={labelOf(kind)}
        busy={busy}
        held={held}
        disabled={refused || (hindered && !busy)}
        onPress={() => onSave(kind)}
      />
    </>
  )
}

/** A request that has closed can no longer be allowed, but its rule can be saved. */
function SaveForRequest(props: Props & { request: ApprovalRequest }) {
  const { subject, request, busy } = props
  const obstacle = useObstacle(request)
  const online = useOnline()
  const closed = obstacle === "decided" || obstacle === "expired"
  const [kind, setKind] = useState(saveKindOf(subject, closed))
  if (!busy && kind !== saveKindOf(subject, closed)) setKind(saveKindOf(subject, closed))
  const steady = useSteady(`${editionOf(request)} ${kind}`)
  // The editor does not show what a trial has found since, so it cannot allow that.
  const [seenRevision] = useState(request.revision)
  const unseen = !closed && (request.revision !== seenRevision || request.trial === "running")

  const why = obstacle ? t(`requests.obstacle.${obstacle}`) : ""
  const note = closed
    ? t(online ? "rules.editor.closed" : "rules.editor.offline", { why })
    : why || (unseen ? t("rules.editor.tried") : "")
  const hindered = closed ? !online : !!obstacle || unseen
  return <Save {...props} {...{ kind, note, hindered }} held={!steady} />
}

export function SaveButton(props: Props) {
  const { request } = props.subject
  const online = useOnline()
  if (request) return <SaveForRequest {...props} request={request} />
  const note = online ? "" : t("rules.editor.offline")
  return <Save {...props} kind="save" note={note} hindered={!online} />
}
