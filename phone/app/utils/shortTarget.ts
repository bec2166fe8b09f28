import type { ApprovalRequest } from "@reins/protocol"
import { glanceAt } from "./previewRows"
import { homePath } from "./visibleText"

/** A request's target for a row that cuts it short, where a long folder would hide the file. */
export function shortTarget({ actionType, target, scene }: ApprovalRequest): string {
  const inFolder = actionType.startsWith("file_") && target.startsWith(`${scene.folder}/`)
  const path = inFolder ? target.slice(scene.folder.length + 1) : homePath(target, scene.home)
  return glanceAt(path).text
}
