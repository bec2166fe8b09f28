import { zodResolver } from "@hookform/resolvers/zod"
import { instructionTextSchema } from "@reins/protocol"
import { useForm } from "react-hook-form"
import { StyleSheet } from "react-native"
import { z } from "zod"
import { Button, FormField, Sheet } from "@/components"
import { t } from "@/i18n"
import { size } from "@/theme"
import type { AnswerProps } from "./useAnswer"

const resolver = zodResolver(z.object({ note: instructionTextSchema }))

interface Props extends AnswerProps {
  name: string
  open: boolean
  onClose: () => void
}

/** The note outlives the sheet, so closing it or a failed send loses nothing. */
export function NoteSheet({ answering, obstacle, name, open, onClose }: Props) {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { note: "" } })
  const send = handleSubmit(({ note }) => {
    onClose()
    return answering.give({ allow: false, note })
  })
  return (
    <Sheet open={open} title={t("review.noteTitle")} onClose={onClose}>
      <FormField
        control={control}
        name="note"
        label={t("review.noteLabel", { name })}
        autoFocus
        multiline
        style={styles.note}
      />
      <Button preset="primary" label={t("review.noteSend")} disabled={!!obstacle} onPress={send} />
    </Sheet>
  )
}

const styles = StyleSheet.create({ note: { height: size.textArea, textAlignVertical: "top" } })
