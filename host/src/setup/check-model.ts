import { homedir } from "node:os"
import type { Model } from "../driver/definition"

/** A model of the owner's own is asked for one real tool call. An outside agent is started. */
export async function checkModel(model: Model): Promise<{ ok: boolean; message: string }> {
  if (model.driver !== "household") {
    const { diagnoseOutsideAgent } = await import("../agents/outside")
    return diagnoseOutsideAgent({ ...model, folder: homedir() })
  }
  const key = model.keyVariable && process.env[model.keyVariable]
  if (model.keyVariable && !key) {
    return { ok: false, message: `${model.keyVariable} is not set. The daemon needs it too.` }
  }
  const { tryModel } = await import("../agents/built-in")
  return tryModel(model, key)
}
