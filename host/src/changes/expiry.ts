import { statfsSync } from "node:fs"
import { DURATIONS } from "@reins/protocol"
import { orNull } from "../paths/real-location"
import { onDisk } from "./names"
import type { LandingRecord } from "./records"

/** A disk is short of space below the smaller of these. */
const SHORT_BYTES = 2 ** 30
const SHORT_SHARE = 0.05

function isShortOfSpace(folder: string): boolean {
  const disk = orNull(() => statfsSync(onDisk(folder)))
  if (!disk) return false
  return disk.bavail * disk.bsize < Math.min(SHORT_BYTES, disk.blocks * disk.bsize * SHORT_SHARE)
}

/** Why a landing's kept files should go now, if they should. */
export function expiryOf({ at, folders }: LandingRecord, now: number): "age" | "space" | null {
  if (now - at >= DURATIONS.keptFiles) return "age"
  // Every landing has a folder in the state folder, though its files may all be on other disks.
  return (folders.length > 1 ? folders.slice(1) : folders).some(isShortOfSpace) ? "space" : null
}
