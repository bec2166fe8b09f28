import { zodResolver } from "@hookform/resolvers/zod"
import { messageTextSchema } from "@reins/protocol"
import MessageSquare from "lucide-react-native/icons/message-square"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { StyleSheet } from "react-native"
import { z } from "zod"
import { Button, FormField, Sheet } from "@/components"
import { t } from "@/i18n"
import { size } from "@/theme"
import type { AnswerProps } from "./useAnswer"

const resolver = zodResolver(z.object({ note: messageTextSchema }))

/** The note outlives the sheet, so closing it or a failed send loses nothing. */
export function DenyWithNote({ answering, obstacle, name }: AnswerProps & { name: string }) {
  const [open, setOpen] = useState(false)
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { note: "" } })
  const send = handleSubmit(({ note }) => {
    setOpen(false)
    return answering.give({ allow: false, note })
  })
  return (
    <>
      <Button
        preset="quiet"
        icon={MessageSquare}
        label={t("review.denyWithNote")}
        disabled={!!obstacle}
        held={!!answering.given}
        onPress={() => setOpen(true)}
        style={styles.opener}
      />
      <Sheet open={open} title={t("review.noteTitle")} onClose={() => setOpen(false)}>
        <FormField
          control={control}
          name="note"
          label={t("review.noteLabel", { name })}
          autoFocus
          multiline
          style={styles.note}
        />
        <Button
          preset="primary"
          label={t("review.noteSend")}
          disabled={!!obstacle}
          onPress={send}
        />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  opener: { alignSelf: "flex-start", paddingHorizontal: 0 },
  note: { height: size.textArea, textAlignVertical: "top" },
})
