import type { FileContent } from "@reins/protocol"
import FileIcon from "lucide-react-native/icons/file"
import Scissors from "lucide-react-native/icons/scissors"
import { useMemo } from "react"
import { Image, ScrollView, StyleSheet } from "react-native"
import { Banner, EmptyState, List, Text } from "@/components"
import { Markdown } from "@/components/steps/Markdown"
import { t } from "@/i18n"
import { layout, space } from "@/theme"
import type { FileKind } from "@/utils/fileKinds"
import { previewRows } from "@/utils/previewRows"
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

function TextView({ file, kind }: { file: Extract<FileContent, { as: "text" }>; kind: FileKind }) {
  const { name, truncated } = file
  const text = useMemo(() => file.text.replace(/\r\n/g, "\n"), [file.text])
  if (text.trim() === "") return <EmptyState icon={FileIcon} text={t("files.emptyFile")} />
  if (kind === "table") return <TableView text={text} truncated={truncated} />
  if (kind !== "markdown" || text.length > MARKDOWN_CHARS) return <PlainText {...{ text, name }} />
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      <Markdown text={text} />
    </ScrollView>
  )
}

export function FileView({ file, kind }: { file: FileContent; kind: FileKind }) {
  if (file.as === "text") {
    return (
      <>
        {file.truncated && <Banner inset icon={Scissors} text={t("files.cut")} />}
        <TextView file={file} kind={kind} />
      </>
    )
  }
  // Any other address would be fetched.
  if (file.as !== "picture" || !/^data:image\/(jpeg|png|gif|webp);/.test(file.dataUri)) {
    return <EmptyState icon={FileIcon} text={t("files.noPreview")} />
  }
  return (
    <ScrollView maximumZoomScale={4} contentContainerStyle={layout.fill}>
      <Image
        accessible
        aria-label={file.name}
        source={{ uri: file.dataUri }}
        resizeMode="contain"
        style={layout.fill}
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({ page: { padding: space.md, paddingTop: space.xxs } })
