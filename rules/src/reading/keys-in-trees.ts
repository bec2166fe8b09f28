import { brief } from "../needs/reasons"
import { Glob, markWildcards } from "../patterns/glob"
import { UNKNOWN, hasMark } from "../patterns/marks"
import { nameOf, showPath } from "../places/paths"
import type { Reader } from "../shell/reader"

/** `grep -r TOKEN .` prints the folder's `.env` without naming it. */
export function checkKeysInTrees(reader: Reader): void {
  const { host, scene } = reader
  for (const { folder, skipped } of host.isPresent ? reader.trees : []) {
    const folders = hasMark(folder)
      ? host.pickMatches("folders among", folder, (match, _isLink, probe) =>
          probe.kindOf(match) === "folder" ? match : null,
        )
      : [folder]
    const skips = skipped.map((pattern) => new Glob(markWildcards(pattern, "text")))
    const key = folders
      .flatMap((one) => (one === UNKNOWN ? one : host.keysUnder(one)))
      .find((path) => path === UNKNOWN || !skips.some((glob) => glob.matches(nameOf(path))))
    if (key === undefined) continue
    const shown = brief(showPath(key === UNKNOWN ? folder : key, scene))
    if (key === UNKNOWN) return reader.doubt(shown, `${shown} is too large to check for keys`)
    reader.doubt(shown, `It would also read ${shown}, which holds keys or credentials`)
    return void reader.risks.push({ kind: "touches_guarded", text: `Reads ${shown}` })
  }
}
