import type { Device } from "@reins/protocol"
import { useState } from "react"
import { Button, FormNotice, Sheet } from "@/components"
import { AccessFields } from "@/components/devices/AccessFields"
import { t } from "@/i18n"
import { changeDevice, useOnline } from "@/models"

function AccessForm({ device, onSaved }: { device: Device; onSaved(): void }) {
  const [access, setAccess] = useState(device.access)
  const [busy, setBusy] = useState(false)
  const [failure, setFailure] = useState<string>()
  const save = async () => {
    setBusy(true)
    const outcome = await changeDevice(device.id, { access })
    setBusy(false)
    if (outcome.ok) onSaved()
    else setFailure(outcome.problem.message)
  }
  return (
    <>
      <AccessFields value={access} onChange={setAccess} />
      <FormNotice failure={failure} />
      <Button preset="primary" label={t("common.save")} busy={busy} onPress={save} />
    </>
  )
}

export function AccessButton({ device }: { device: Device }) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button
        label={t("settings.access.change")}
        aria-label={t("settings.access.changeNamed", { name: device.name })}
        disabled={!useOnline()}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={device.name} onClose={() => setOpen(false)}>
        <AccessForm device={device} onSaved={() => setOpen(false)} />
      </Sheet>
    </>
  )
}
