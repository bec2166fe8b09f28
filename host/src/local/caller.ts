import { ownTags } from "../platform"
import type { Caller } from "./calls"

export const thisCaller = (): Caller => ({ pid: process.pid, tags: ownTags() })
