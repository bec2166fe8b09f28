import { existsSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"

export const DEFAULT_PORT = 7346

export const relayFolder = (home: string) => join(home, "relay")
const addressPath = (home: string) => join(relayFolder(home), "address")

/** Lets `reins pair` find the relay on this computer, whatever port it took. */
export function rememberLocalRelay(home: string, url: string): void {
  writeFileSync(addressPath(home), url, { mode: 0o600 })
}

export function localRelayUrl(home: string): string | undefined {
  return existsSync(addressPath(home)) ? readFileSync(addressPath(home), "utf8") : undefined
}
