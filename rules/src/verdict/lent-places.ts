import { isCommand, isFileNeed, type Need, type Reading } from "../needs/needs"
import { liesIn } from "../places/paths"
import { canBeHeldBack, isInstalled } from "../places/system"

const runsCode = (need: Need) => isCommand(need) && need.untold === "code"

/**
 * All parts of a command share one sandbox, so code also sees what the others name, and the folders
 * that the call asks for. Its rule has to reach there too.
 */
export function withLentPlaces(reading: Reading, asked: string[], folder: string): Reading {
  if (!reading.needs.some(runsCode)) return reading
  const isFurther = (path: string) =>
    path[0] === "/" && !liesIn(path, folder) && !isInstalled(path) && canBeHeldBack(path)
  const named = reading.needs
    .flatMap((need) => (isCommand(need) ? need.paths : isFileNeed(need) ? need.path : []))
    .concat(reading.mentioned ?? [])
  const further = [...new Set(named)].filter(isFurther)
  const asksFurther = asked.some(isFurther)
  const needs = reading.needs.map((need): Need => {
    if (!isCommand(need) || !runsCode(need)) return need
    const own = new Set(need.paths.filter((path) => !need.inputs?.includes(path)))
    const others = further.filter((path) => !own.has(path))
    if (others.length === 0 && !asksFurther) return need
    return { ...need, paths: [...need.paths, ...others], lentBy: asksFurther ? "call" : "words" }
  })
  return { ...reading, needs }
}
