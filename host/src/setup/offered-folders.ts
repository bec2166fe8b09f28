import { realpathSync, statSync } from "node:fs"
import { readdir } from "node:fs/promises"
import { isAbsolute, join, relative, sep } from "node:path"
import { LIMITS, Refusal, type Page } from "@reins/protocol"
import { isGuardedForWriting } from "@reins/rules"
import { isInside } from "../paths/agent-paths"
import { orNull, realLocation } from "../paths/real-location"
import { readSetup } from "../state/setup-file"

export interface Places {
  /** The user's home folder. */
  home: string
  stateFolder: string
}

/** Keys, start-up files and Reins' own state are no place for an agent to live. */
export function isGuardedFolder(folder: string, { home, stateFolder }: Places): boolean {
  const scene = { home: realLocation(home), stateFolder: realLocation(stateFolder), folder: "/" }
  return [folder, join(folder, "file")].some((path) => isGuardedForWriting(path, scene))
}

function realFolder(path: string): string | null {
  return orNull(() => (statSync(path).isDirectory() ? realpathSync.native(path) : null))
}

/** Those that are there now. One that has become a link leads somewhere that nobody offered. */
export function offeredFolders(places: Places): string[] {
  return readSetup(places.stateFolder).folders.filter((folder) => realFolder(folder) === folder)
}

/** The real path of an offered folder, or of a visible one inside it. Anything else is refused. */
export function requireOffered(path: string, places: Places): string {
  const real = isAbsolute(path) ? realFolder(path) : null
  const isWithin = (offered: string) =>
    real !== null && isInside(offered, real) && !relative(offered, real).split(sep).some(isHidden)
  // One answer for every cause, so that it tells nothing of what lies outside.
  if (real && offeredFolders(places).some(isWithin) && !isGuardedFolder(real, places)) return real
  throw new Refusal(
    "forbidden",
    "That folder is not offered on the computer. Choose another, or offer it there with reins setup.",
  )
}

export async function subfolders(path: string, places: Places): Promise<Page<string>> {
  const folder = requireOffered(path, places)
  const items = (await readdir(folder, { withFileTypes: true }))
    .filter((entry) => entry.isDirectory() && !isHidden(entry.name))
    .map(({ name }) => join(folder, name))
    .sort(new Intl.Collator("en", { numeric: true }).compare)
    .slice(0, LIMITS.pageItems)
    .filter((subfolder) => !isGuardedFolder(subfolder, places))
  return { items, next: null }
}

const isHidden = (name: string) => name.startsWith(".")
