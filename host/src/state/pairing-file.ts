import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { describeIssue } from "@reins/protocol"
import { z } from "zod"
import { ensurePrivateFolder } from "./home"

const pairingSchema = z.object({
  relayUrl: z.url(),
  token: z.string(),
  hostId: z.string(),
  hostName: z.string(),
  userId: z.string(),
  email: z.string(),
  /** The relay's own authority, in PEM, checked against the QR code's fingerprint. */
  ca: z.string().optional(),
})
export type Pairing = z.infer<typeof pairingSchema>

export const pairingPath = (home: string) => join(home, "pairing.json")

export function readPairing(home: string): Pairing | null {
  const path = pairingPath(home)
  if (!existsSync(path)) return null
  try {
    return pairingSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))))
  } catch (error) {
    const cause = error instanceof z.ZodError ? describeIssue(error) : (error as Error).message
    throw new Error(`Cannot read ${path} (${cause}). Correct it, or run reins pair again.`)
  }
}

/** A running daemon notices the new file and connects with it. */
export function writePairing(home: string, pairing: Pairing): void {
  const path = pairingPath(ensurePrivateFolder(home))
  writeFileSync(`${path}.new`, JSON.stringify(pairing, null, 2), { mode: 0o600, flush: true })
  renameSync(`${path}.new`, path)
}
