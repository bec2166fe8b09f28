import { zodResolver } from "@hookform/resolvers/zod"
import { mailDraftSchema, type ApprovalRequest } from "@reins/protocol"
import Pencil from "lucide-react-native/icons/pencil"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { Button, FormField, PreviewBlock, Sheet, Text } from "@/components"
import { t } from "@/i18n"
import { useIsOwner } from "@/models"
import { layout, size } from "@/theme"
import type { AnswerProps } from "./useAnswer"

const resolver = zodResolver(mailDraftSchema)

/** The corrections outlive the sheet, so closing it or a failed send loses nothing. */
export function CorrectMail({ request, answering, obstacle }: AnswerProps) {
  const [open, setOpen] = useState(false)
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: request.mail })
  const { isDirty } = formState
  if (!useIsOwner()) return null
  const send = handleSubmit((corrections) => {
    setOpen(false)
    return answering.give({ allow: true, corrections })
  })
  return (
    <>
      <Button
        icon={Pencil}
        label={t("sends.mail.correct")}
        disabled={!!obstacle || !!answering.given}
        onPress={() => setOpen(true)}
      />
      {isDirty && !open && !answering.given && (
        <Text preset="caption">{t("sends.mail.unsent")}</Text>
      )}
      <Sheet open={open} title={t("sends.mail.title")} onClose={() => setOpen(false)}>
        <FormField control={control} name="subject" label={t("sends.mail.subject")} />
        <FormField
          control={control}
          name="text"
          label={t("sends.mail.text")}
          multiline
          style={styles.text}
        />
        <Button
          preset="primary"
          label={t("sends.mail.send")}
          disabled={!!obstacle || !isDirty}
          onPress={send}
        />
      </Sheet>
    </>
  )
}

export function CorrectedMail({ request: { mail, corrections } }: { request: ApprovalRequest }) {
  if (!mail || !corrections) return null
  const { subject, text } = { ...mail, ...corrections }
  const body = `${t("sends.mail.subjectLine", { subject })}\n\n${text}`
  return (
    <View style={layout.tight}>
      <Text preset="caption">{t("sends.mail.corrected")}</Text>
      <PreviewBlock preview={{ kind: "text", body }} />
    </View>
  )
}

const styles = StyleSheet.create({ text: { height: size.longText, textAlignVertical: "top" } })
