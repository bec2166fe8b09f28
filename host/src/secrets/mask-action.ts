import type { Action } from "@reins/protocol"
import type { Mask } from "./masker"

/** For a request, which the relay stores. A command and a path stay, since they are what is acted on. */
export function maskAction(action: Action, mask: Mask): Action {
  const { actionType, target, summary, preview, control } = action
  const origin = /^https?:\/\/[^/]*/.exec(target)?.[0]
  const isUrl = actionType === "network_call" && origin
  return {
    ...action,
    target: isUrl ? origin + mask(target.slice(origin.length)) : target,
    summary: mask(summary),
    preview: preview.kind === "command" ? preview : { ...preview, body: mask(preview.body) },
    ...(control && { control: mask(control) }),
  }
}
