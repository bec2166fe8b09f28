import FileIcon from "lucide-react-native/icons/file"
import { lazy, Suspense, useState } from "react"
import { ComputerState, EmptyState, LoadingState, Screen } from "@/components"
import { SaveButton } from "@/components/changes/SaveButton"
import { useReachable } from "@/hooks/useReachable"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import type { ScreenPropsOf } from "@/routes"
import { nameOf, sizeText } from "@/utils/changeText"
import { fileKindOf } from "@/utils/fileKinds"
import { dayAndTime } from "@/utils/time"
import { visibleLine } from "@/utils/visibleText"
import { PartPicker } from "./PartPicker"

const FileView = lazy(async () => ({ default: (await import("./FileView")).FileView }))

const READ_AS = {
  picture: "picture",
  pdf: "picture",
  workbook: "sheets",
  markdown: "text",
  table: "text",
  text: "text",
  other: "bytes",
} as const

export function FileScreen({ route }: ScreenPropsOf<"File">) {
  const { agentId, path, before } = route.params
  const [asText, setAsText] = useState(false)
  const kind = fileKindOf(path)
  const reachable = useReachable(agentId)
  const query = useRelayQuery(
    "GET /agents/:id/file",
    { id: agentId, input: { path, before, as: asText ? "text" : READ_AS[kind] } },
    { enabled: reachable, gcTime: 0 },
  )
  const { data: file, problem } = query
  // The file is there, and is not what its name suggests or is too large to view.
  const unviewable = problem?.code === "bad_input" || problem?.code === "over_limit"

  const subtitle =
    file &&
    t(before ? "files.keptFacts" : "files.facts", {
      size: sizeText(file.bytes),
      time: dayAndTime(file.modifiedAt),
    })
  const footer = (file || unviewable) && (
    <SaveButton
      {...{ agentId, path, before }}
      primary={!file || kind === "other"}
      disabled={!reachable}
    />
  )
  return (
    <Screen
      preset="fixed"
      header={{ title: visibleLine(nameOf(path)), subtitle, leave: "back" }}
      footer={footer}
    >
      {kind === "pdf" && !unviewable && (
        <PartPicker
          labels={[t("files.pages"), t("files.text")]}
          chosen={Number(asText)}
          onChoose={(index) => setAsText(index === 1)}
        />
      )}
      {file ? (
        <Suspense fallback={<LoadingState />}>
          <FileView file={file} kind={kind} source={route.params} />
        </Suspense>
      ) : unviewable ? (
        <EmptyState icon={FileIcon} text={t("files.cannotShow")} hint={problem.message} />
      ) : (
        <ComputerState agentId={agentId} {...query} />
      )}
    </Screen>
  )
}
