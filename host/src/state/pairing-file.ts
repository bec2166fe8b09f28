import { join } from "node:path"
import { z } from "zod"
import { readJsonFile, writeJsonFile } from "./json-file"

const pairingSchema = z.object({
  relayUrl: z.url(),
  token: z.string(),
  hostId: z.string(),
  hostName: z.string(),
  userId: z.string(),
  email: z.string(),
  /** The relay's own authority, in PEM, checked against the QR code's fingerprint. */
  ca: z.string().optional(),
  /** Agents that the account before this one had deleted. */
  deletedAgentIds: z.array(z.string()).optional(),
})
export type Pairing = z.infer<typeof pairingSchema>

export const pairingPath = (home: string) => join(home, "pairing.json")

export const readPairing = (home: string): Pairing | null =>
  readJsonFile(pairingPath(home), pairingSchema, "run reins pair again")

/** A running daemon notices the new file and connects with it. */
export const writePairing = (home: string, pairing: Pairing) =>
  writeJsonFile(pairingPath(home), pairing)
