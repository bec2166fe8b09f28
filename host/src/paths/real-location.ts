import { readlinkSync, realpathSync } from "node:fs"
import { basename, dirname, join } from "node:path"

const MOST_LINKS = 40

/** Where a path leads with every link followed, even when its end does not exist yet. */
export function realLocation(path: string): string {
  const whole = orNull(() => realpathSync.native(path))
  if (whole) return whole
  // Down from the root, since `realpath` gives up on a dangling link or a missing name.
  let reached = "/"
  let linksLeft = MOST_LINKS
  const names = path.split("/").reverse()
  for (let name; (name = names.pop()) !== undefined;) {
    const next = join(reached, name)
    const target = linksLeft > 0 ? orNull(() => readlinkSync(next)) : null
    if (target === null) {
      reached = next
      continue
    }
    linksLeft--
    if (target.startsWith("/")) reached = "/"
    names.push(...target.split("/").reverse())
  }
  // On a disk that ignores letter case, this gives the folder's own spelling.
  return join(
    orNull(() => realpathSync.native(dirname(reached))) ?? dirname(reached),
    basename(reached),
  )
}

export function orNull<Value>(look: () => Value): Value | null {
  try {
    return look()
  } catch {
    return null
  }
}
