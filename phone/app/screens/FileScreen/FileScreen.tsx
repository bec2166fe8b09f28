import FileIcon from "lucide-react-native/icons/file"
import { ComputerState, EmptyState, Screen } from "@/components"
import { useReachable } from "@/hooks/useReachable"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import type { ScreenPropsOf } from "@/routes"
import { nameOf, sizeText } from "@/utils/changeText"
import { fileKindOf } from "@/utils/fileKinds"
import { dayAndTime } from "@/utils/time"
import { visibleLine } from "@/utils/visibleText"
import { FileView } from "./FileView"
import { SaveButton } from "./SaveButton"

const READ_AS = {
  picture: "picture",
  markdown: "text",
  table: "text",
  text: "text",
  other: "bytes",
} as const

export function FileScreen({ route }: ScreenPropsOf<"File">) {
  const { agentId, path } = route.params
  const kind = fileKindOf(path)
  const reachable = useReachable(agentId)
  const query = useRelayQuery(
    "GET /agents/:id/file",
    { id: agentId, input: { path, as: READ_AS[kind] } },
    { enabled: reachable, gcTime: 0 },
  )
  const { data: file, problem } = query
  // The file is there, and is not what its name suggests or is too large to view.
  const unviewable = problem?.code === "bad_input" || problem?.code === "over_limit"

  const subtitle =
    file && t("files.facts", { size: sizeText(file.bytes), time: dayAndTime(file.modifiedAt) })
  const footer = (file || unviewable) && (
    <SaveButton {...{ agentId, path }} primary={!file || kind === "other"} disabled={!reachable} />
  )
  return (
    <Screen
      preset="fixed"
      header={{ title: visibleLine(nameOf(path)), subtitle, leave: "back" }}
      footer={footer}
    >
      {file ? (
        <FileView file={file} kind={kind} />
      ) : unviewable ? (
        <EmptyState icon={FileIcon} text={t("files.noPreview")} hint={problem.message} />
      ) : (
        <ComputerState agentId={agentId} {...query} />
      )}
    </Screen>
  )
}
