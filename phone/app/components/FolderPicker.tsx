import type { ComputerSetup } from "@reins/protocol"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import Folder from "lucide-react-native/icons/folder"
import { useState } from "react"
import { View } from "react-native"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { nameOf } from "@/utils/changeText"
import { homePath, visibleLine } from "@/utils/visibleText"
import { Button } from "./Button"
import { LinkRow } from "./LinkRow"
import { Sheet } from "./Sheet"
import { LoadingState, ProblemState } from "./States"
import { Text } from "./Text"

interface Props {
  hostId: string
  setup: ComputerSetup
  onChoose(path: string): void
  onClose(): void
}

/** The offered folders, and what lies inside them. */
export function FolderPicker({ hostId, setup, onChoose, onClose }: Props) {
  const [trail, setTrail] = useState<string[]>([])
  const path = trail.at(-1)
  const inside = useRelayQuery(
    "GET /hosts/:id/folders",
    { id: hostId, input: { path } },
    { enabled: !!path },
  )
  const shown = (folder: string) => visibleLine(homePath(folder, setup.home))
  const folders = path ? inside.data?.items : setup.folders
  return (
    <Sheet open title={path ? shown(path) : t("newAgent.chooseFolder")} onClose={onClose}>
      {path ? (
        <>
          <Button preset="primary" label={t("newAgent.useFolder")} onPress={() => onChoose(path)} />
          <Button
            icon={ChevronLeft}
            label={t("newAgent.up")}
            onPress={() => setTrail(trail.slice(0, -1))}
          />
        </>
      ) : (
        <Text preset="caption">{t("newAgent.folderHelp")}</Text>
      )}
      {folders?.length === 0 && <Text preset="caption">{t("newAgent.noSubfolders")}</Text>}
      <View>
        {folders?.map((folder) => (
          <LinkRow
            key={folder}
            icon={Folder}
            label={path ? visibleLine(nameOf(folder)) : shown(folder)}
            onPress={() => setTrail([...trail, folder])}
          />
        ))}
      </View>
      {!folders &&
        (inside.problem ? (
          <ProblemState problem={inside.problem} onRetry={inside.reload} />
        ) : (
          <LoadingState />
        ))}
    </Sheet>
  )
}
