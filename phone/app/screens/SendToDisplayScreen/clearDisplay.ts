import type { Display, DisplayContent } from "@reins/protocol"
import { showProblem, showToast } from "@/components"
import { t } from "@/i18n"
import { callRelay, type Outcome } from "@/services/api"

async function readContent(id: string): Promise<Outcome<DisplayContent | null>> {
  const shown = await callRelay("GET /displays/:id/item", { id })
  if (!shown.ok) return shown
  const { item } = shown.data
  if (item?.kind !== "photo") return { ok: true, data: item }
  const photo = await callRelay("GET /displays/:id/photo", { id })
  if (!photo.ok) return photo
  const [, base64 = ""] = photo.data.dataUri.split(",")
  return { ok: true, data: { kind: "photo", payload: { base64 } } }
}

/** The relay erases a cleared item, so Undo sends a copy, and only to a display that is empty. */
export async function clearDisplay(display: Display): Promise<void> {
  const { id, name } = display
  const content = await readContent(id)
  const cleared = content.ok ? await callRelay("DELETE /displays/:id/item", { id }) : content
  if (!cleared.ok) return showProblem(cleared.problem, () => void clearDisplay(display))
  const input = content.ok && content.data
  if (!input) return
  const undo = async () => {
    const outcome = await callRelay("POST /displays/:id/item", { id, input })
    if (!outcome.ok) showProblem(outcome.problem, undo)
  }
  showToast({
    text: t("displays.send.cleared", { name }),
    action: { label: t("common.undo"), onPress: undo },
  })
}
