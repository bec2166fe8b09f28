import Camera from "lucide-react-native/icons/camera"
import Check from "lucide-react-native/icons/check"
import FileIcon from "lucide-react-native/icons/file"
import Images from "lucide-react-native/icons/images"
import Paperclip from "lucide-react-native/icons/paperclip"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import X from "lucide-react-native/icons/x"
import { memo, useState } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { attachFiles, removeUpload, retryUpload, useUploadsFor, type Upload } from "@/models"
import { pickFiles, type FileSource } from "@/services/files/pick"
import { color, layout, radius, size, space } from "@/theme"
import { sizeText } from "@/utils/changeText"
import { visibleLine } from "@/utils/visibleText"
import { Button, IconButton } from "./Button"
import { Glyph } from "./Glyph"
import { Sheet } from "./Sheet"
import { Text } from "./Text"
import { showToast } from "./Toast"

const SOURCES = [
  ["camera", Camera],
  ["photos", Images],
  ["files", FileIcon],
] as const

/** Answers with why something was not attached. */
async function pickAndAttach(agentId: string, source: FileSource): Promise<string | undefined> {
  const picked = await pickFiles(source)
  return typeof picked === "string" ? t(`files.attach.${picked}`) : attachFiles(agentId, picked)
}

export const AttachButton = memo(function AttachButton(props: {
  agentId: string
  disabled: boolean
}) {
  const [open, setOpen] = useState(false)
  // The sheet stays until the picker has closed: iOS would take the picker away with it.
  const pick = async (source: FileSource) => {
    const refusal = await pickAndAttach(props.agentId, source)
    setOpen(false)
    if (refusal) showToast({ text: refusal, tone: "danger" })
  }
  return (
    <>
      <IconButton
        icon={Paperclip}
        label={t("files.attach.title")}
        tone="dim"
        disabled={props.disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t("files.attach.title")} onClose={() => setOpen(false)}>
        <Text tone="dim">{t("files.attach.help")}</Text>
        {SOURCES.map(([source, icon]) => (
          <Button
            key={source}
            icon={icon}
            label={t(`files.attach.from.${source}`)}
            onPress={() => pick(source)}
          />
        ))}
      </Sheet>
    </>
  )
})

const STATE_GLYPHS = { uploading: Paperclip, ready: Check, failed: TriangleAlert }

function UploadRow({ upload }: { upload: Upload }) {
  const { uploadId, bytes, sent, state, failure } = upload
  const name = visibleLine(upload.name)
  const percent = Math.floor((100 * sent) / (bytes || 1))
  const tone = failure ? "danger" : "dim"
  return (
    <View testID="upload" style={styles.row}>
      <Glyph icon={STATE_GLYPHS[state]} tone={tone} />
      <View style={[layout.fill, styles.words]}>
        <Text preset="caption" tone="plain" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text preset="caption" tone={tone} role={failure ? "alert" : undefined}>
          {failure ??
            t(state === "ready" ? "files.attach.ready" : "files.attach.progress", {
              size: sizeText(bytes),
              percent,
            })}
        </Text>
      </View>
      {state === "failed" && (
        <IconButton
          icon={RotateCw}
          label={t("files.attach.retry", { name })}
          onPress={() => retryUpload(uploadId)}
        />
      )}
      <IconButton
        icon={X}
        tone="dim"
        label={t("files.attach.remove", { name })}
        onPress={() => removeUpload(uploadId)}
      />
      {state === "uploading" && <View style={[styles.bar, { width: `${percent}%` }]} />}
    </View>
  )
}

export const UploadList = memo(function UploadList({ uploads }: { uploads: Upload[] }) {
  if (uploads.length === 0) return null
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.rows}
    >
      {uploads.map((upload) => (
        <UploadRow key={upload.uploadId} upload={upload} />
      ))}
    </ScrollView>
  )
})

/** For a form that gives an agent its task. */
export function AttachField({ agentId }: { agentId: string }) {
  const uploads = useUploadsFor(agentId)
  const [refusal, setRefusal] = useState<string>()
  return (
    <View style={layout.tight}>
      <View style={layout.row}>
        <Text preset="caption" style={layout.fill}>
          {t("files.attach.withTask")}
        </Text>
        {SOURCES.map(([source, icon]) => (
          <IconButton
            key={source}
            icon={icon}
            label={t(`files.attach.from.${source}`)}
            onPress={async () => setRefusal(await pickAndAttach(agentId, source))}
          />
        ))}
      </View>
      {!!refusal && (
        <Text preset="caption" tone="danger" role="alert">
          {refusal}
        </Text>
      )}
      <UploadList uploads={uploads} />
    </View>
  )
}

const styles = StyleSheet.create({
  list: { maxHeight: size.composer, flexGrow: 0 },
  rows: { gap: space.xxs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.sm,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: color.border,
    overflow: "hidden",
  },
  words: { paddingLeft: space.xs, paddingVertical: space.xxs },
  bar: { position: "absolute", left: 0, bottom: 0, height: size.rule, backgroundColor: color.text },
})
