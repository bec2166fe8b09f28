import { readFileSync } from "node:fs"
import { basename } from "node:path"
import { LIMITS } from "@reins/protocol"
import type { RunContext } from "../driver/driver"
import { noSuchFile } from "../files/missing"
import { absolutePath, entryAt } from "../paths/agent-paths"
import { isFreeToRead } from "./read-file"

export interface FileToSend {
  name: string
  bytes: Buffer
}

/** Read now, so that what is sent is what was there when the owner was asked. */
export function fileToSend(context: RunContext, path: string): FileToSend {
  const named = absolutePath(path, context.scene)
  const { path: real, inScratch } = context.locate(named)
  if (!inScratch && !isFreeToRead(named, real, context.scene)) {
    throw new Error(`Only a file in your folder can be sent, and no key. ${path} is not one.`)
  }
  const entry = entryAt(real)
  if (!entry) throw noSuchFile(inScratch ? named : real)
  if (!entry.isFile()) throw new Error(`${path} is not a file`)
  if (entry.size > LIMITS.attachmentBytes) throw new Error(`${path} is over 25 MB`)
  // A link's own name would not tell the owner which file it is.
  return { name: basename(real), bytes: readFileSync(real) }
}
