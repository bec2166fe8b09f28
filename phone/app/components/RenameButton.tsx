import { zodResolver } from "@hookform/resolvers/zod"
import { renameSchema } from "@reins/protocol"
import Pencil from "lucide-react-native/icons/pencil"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { useFieldProblem } from "@/hooks/useRelayReturn"
import { t } from "@/i18n"
import { useOnline } from "@/models"
import type { Outcome } from "@/services/api"
import { Button, IconButton } from "./Button"
import { FormField } from "./Field"
import { Sheet } from "./Sheet"

interface Props {
  name: string
  onRename: (input: { name: string }) => Promise<Outcome<unknown>>
}

function RenameSheet({ name, onRename, onClose }: Props & { onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(renameSchema), defaultValues: { name } })
  const showBeside = useFieldProblem(form)
  const submit = form.handleSubmit(async (input) => {
    const outcome = await onRename(input)
    if (outcome.ok) onClose()
    else showBeside("name", outcome.problem)
  })
  return (
    <Sheet open title={t("settings.rename")} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label={t("settings.name")}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button
        preset="primary"
        label={t("common.save")}
        busy={form.formState.isSubmitting}
        onPress={() => submit()}
      />
    </Sheet>
  )
}

/** A pencil that asks for a new name for a device, a computer or a display. */
export function RenameButton(props: Props) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <IconButton
        icon={Pencil}
        tone="dim"
        label={t("settings.renameNamed", { name: props.name })}
        disabled={!useOnline()}
        onPress={() => setOpen(true)}
      />
      {open && <RenameSheet {...props} onClose={() => setOpen(false)} />}
    </>
  )
}
