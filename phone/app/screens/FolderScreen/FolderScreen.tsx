import type { FolderEntry } from "@reins/protocol"
import FileIcon from "lucide-react-native/icons/file"
import FileImage from "lucide-react-native/icons/file-image"
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import FileText from "lucide-react-native/icons/file-text"
import Folder from "lucide-react-native/icons/folder"
import { ComputerState, EmptyState, LinkRow, List, Screen } from "@/components"
import { useReachable } from "@/hooks/useReachable"
import { useRelayPages } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useAgent } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { nameOf, sizeText } from "@/utils/changeText"
import { fileKindOf } from "@/utils/fileKinds"
import { dayAndTime } from "@/utils/time"
import { homePath, visibleLine } from "@/utils/visibleText"

const GLYPHS = {
  picture: FileImage,
  table: FileSpreadsheet,
  workbook: FileSpreadsheet,
  pdf: FileText,
  markdown: FileText,
  text: FileText,
  other: FileIcon,
}

export function FolderScreen({ route, navigation }: ScreenPropsOf<"Folder">) {
  const { agentId, path } = route.params
  const agent = useAgent(agentId)
  const pages = useRelayPages(
    "GET /agents/:id/folder",
    { id: agentId, input: { path } },
    { enabled: useReachable(agentId), gcTime: 0 },
  )

  const rowOf = ({ name, path, kind, bytes, modifiedAt }: FolderEntry) =>
    kind === "folder" ? (
      <LinkRow
        icon={Folder}
        label={visibleLine(name)}
        onPress={() => navigation.push("Folder", { agentId, path })}
      />
    ) : (
      <LinkRow
        icon={GLYPHS[fileKindOf(name)]}
        label={visibleLine(name)}
        detail={t("files.facts", { size: sizeText(bytes), time: dayAndTime(modifiedAt) })}
        onPress={() => navigation.navigate("File", { agentId, path })}
      />
    )

  const title = path ? visibleLine(nameOf(path)) : t("files.title")
  const subtitle = agent && visibleLine(homePath(path ?? agent.folder, agent.home))
  const waiting = <ComputerState agentId={agentId} {...pages} />
  return (
    <Screen preset="fixed" header={{ title, subtitle, leave: "back" }}>
      {pages.items ? (
        <List
          testID="folder"
          data={pages.items}
          keyExtractor={(entry) => entry.path}
          renderItem={({ item }) => rowOf(item)}
          ItemSeparatorComponent={null}
          onEndReached={pages.loadMore}
          ListFooterComponent={pages.complete ? null : waiting}
          empty={<EmptyState icon={Folder} text={t("files.empty")} hint={t("files.emptyHint")} />}
        />
      ) : (
        waiting
      )}
    </Screen>
  )
}
