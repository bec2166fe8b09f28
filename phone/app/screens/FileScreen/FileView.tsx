import { useNavigation } from "@react-navigation/native"
import type { FileContent } from "@reins/protocol"
import FileIcon from "lucide-react-native/icons/file"
import Scissors from "lucide-react-native/icons/scissors"
import { useMemo } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { Banner, EmptyState, List, Text } from "@/components"
import { OpenLinkedFile } from "@/components/steps/links"
import { Markdown } from "@/components/steps/Markdown"
import { t } from "@/i18n"
import type { ScreenPropsOf, StackParams } from "@/routes"
import { space } from "@/theme"
import { parentOf } from "@/utils/changeText"
import type { FileKind } from "@/utils/fileKinds"
import { previewRows } from "@/utils/previewRows"
import { PagesView } from "./PagesView"
import { SheetsView } from "./SheetsView"
import { tableOf } from "./tableOf"
import { TableView } from "./TableView"

/** Markdown is drawn all at once, so a longer one is listed as plain lines. */
const MARKDOWN_CHARS = 50_000

function PlainText({ text, name }: { text: string; name: string }) {
  const rows = useMemo(() => previewRows({ kind: "text", body: text }), [text])
  return (
    <List
      role="region"
      aria-label={name}
      tabIndex={0}
      data={rows}
      renderItem={({ item }) => <Text selectable>{item.text}</Text>}
      ItemSeparatorComponent={null}
    />
  )
}

type TextFile = Extract<FileContent, { as: "text" }>

function SeparatedValues({ text, truncated }: TextFile) {
  return <TableView table={useMemo(() => tableOf(text, truncated), [text, truncated])} />
}

interface Props<File> {
  file: File
  kind: FileKind
  source: StackParams["File"]
}

function TextView({ file, kind, source: { agentId, path } }: Props<TextFile>) {
  const navigation = useNavigation<ScreenPropsOf<"File">["navigation"]>()
  const text = useMemo(() => file.text.replace(/\r\n?/g, "\n"), [file.text])
  if (text.trim() === "") return <EmptyState icon={FileIcon} text={t("files.emptyFile")} />
  if (kind === "table") return <SeparatedValues {...file} />
  if (kind !== "markdown" || text.length > MARKDOWN_CHARS) {
    return <PlainText text={text} name={file.name} />
  }
  const open = (link: string) =>
    navigation.push("File", {
      agentId,
      path: link.startsWith("/") ? link : `${parentOf(path)}/${link}`,
    })
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      <OpenLinkedFile value={open}>
        <Markdown text={text} />
      </OpenLinkedFile>
    </ScrollView>
  )
}

export function FileView({ file, kind, source }: Props<FileContent>) {
  if (file.as === "bytes") return <EmptyState icon={FileIcon} text={t("files.noPreview")} />
  if (file.as === "sheets") return <SheetsView sheets={file.sheets} />
  if (file.as === "picture") return <PagesView {...file} source={source} />
  return (
    <>
      {file.truncated && <Banner inset icon={Scissors} text={t("files.cut")} />}
      <TextView {...{ file, kind, source }} />
    </>
  )
}

const styles = StyleSheet.create({ page: { padding: space.md, paddingTop: space.xxs } })
