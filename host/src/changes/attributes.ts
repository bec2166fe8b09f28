// Extended attributes: a file's tags, and on Linux its ACL.
import { isDeepStrictEqual } from "node:util"
import {
  getAttributeSync,
  listAttributesSync,
  removeAttributeSync,
  setAttributeSync,
} from "@napi-rs/xattr"
import { orNull } from "../paths/real-location"

/** Values are in base64. */
export type Attributes = Record<string, string>

export const ACL = "system.posix_acl_access"
export const DEFAULT_ACL = "system.posix_acl_default"

/** The rest belong to the system, or grant privileges. */
const isOwners = (name: string) =>
  process.platform === "darwin" || name.startsWith("user.") || name === ACL || name === DEFAULT_ACL
const isOverlays = (name: string) => name.startsWith("user.overlay.")
const namesAt = (path: string) => (orNull(() => listAttributesSync(path)) ?? []).filter(isOwners)

/** Empty on a disk that keeps none. A link is not followed. */
export function attributesOf(path: string): Attributes {
  const attributes: Attributes = {}
  for (const name of namesAt(path)) {
    const value = !isOverlays(name) && orNull(() => getAttributeSync(path, name))
    if (value) attributes[name] = value.toString("base64")
  }
  return attributes
}

/** Leaves it with just these. Setting an ACL also sets the mode. */
export function setAttributes(path: string, wanted: Attributes): void {
  const now = attributesOf(path)
  for (const name of namesAt(path)) if (!(name in wanted)) removeAttributeSync(path, name)
  // The ACL last, since it may take away the right to set tags.
  const names = Object.keys(wanted).sort((a, b) => Number(a === ACL) - Number(b === ACL))
  for (const name of names) {
    if (now[name] !== wanted[name])
      setAttributeSync(path, name, Buffer.from(wanted[name]!, "base64"))
  }
}

export const hasAttributes = (path: string) => namesAt(path).length > 0

/**
 * What a command made of `original` by changing its copy, or undefined if nothing. A tag is taken for
 * removed only from a `faithful` copy. A new mode shows in the ACL too, and is not counted again.
 */
export function changedAttributes(
  original: string,
  copy: string,
  { isFaithful, hasNewMode }: { isFaithful: boolean; hasNewMode: boolean },
): Record<"before" | "after", Attributes> | undefined {
  const [before, given] = [attributesOf(original), attributesOf(copy)]
  if (hasNewMode) delete given[ACL]
  const staying = Object.entries(before).filter(
    ([name]) => !isFaithful || name.startsWith("system."),
  )
  const after = { ...Object.fromEntries(staying), ...given }
  return isDeepStrictEqual(before, after) ? undefined : { before, after }
}
