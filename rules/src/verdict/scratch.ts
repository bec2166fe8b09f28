import type { Scene } from "@reins/protocol"
import { isCommand, isFileNeed, refusal, type Need, type Reading } from "../needs/needs"
import { liesIn, showPath, upwardsFrom } from "../places/paths"
import { SCRATCH } from "../places/system"
import { foldersAskedFor } from "../reading/read-action"
import type { JudgedAction } from "../types"
import type { Lookup } from "./lookup"

/** `/tmp` is the agent's own, but for the real folders in it that the agent has been given. */
export function scratchTest(action: JudgedAction, lookup: Lookup): (path: string) => boolean {
  const { host } = lookup
  const { home, folder, stateFolder = home } = host.scene
  let given: string[] | undefined
  return (path) => {
    if (!liesIn(path, SCRATCH) || (liesIn(path, folder) && folder !== "/")) return false
    given ??= [home, folder, stateFolder, ...foldersAskedFor(action, host)].filter((one) =>
      liesIn(one, SCRATCH),
    )
    return (
      !given.some((one) => liesIn(path, one)) &&
      !upwardsFrom(path).some((up) => up !== "/" && lookup.namesFolder(up))
    )
  }
}

/** What a request needs once its work in scratch is left out. */
export function withoutScratch(
  reading: Reading,
  isScratch: (path: string) => boolean,
  scene: Scene,
): Reading {
  const usesScratch = (need: Need) =>
    isCommand(need)
      ? need.paths.some(isScratch) || (need.script !== undefined && isScratch(need.script.path))
      : isFileNeed(need) && isScratch(need.path)
  if (!reading.needs.some(usesScratch)) return reading
  const { home, folder } = scene
  const isFree = (path: string, written: string, tree = false) =>
    isScratch(path) &&
    isScratch(written) &&
    !(tree && [home, folder].some((own) => liesIn(own, path)))
  let { oneOff } = reading
  const needs = reading.needs.flatMap((need): Need | Need[] => {
    if (isFileNeed(need)) return isFree(need.path, need.written, need.tree) ? [] : need
    if (!isCommand(need)) return need
    // The host's disk does not show scratch, so such a script cannot be pinned.
    if (need.script && isScratch(need.script.path)) {
      oneOff = true
      const path = showPath(need.script.path, scene)
      return [need, refusal(path, `${path} is a script of the agent's own, which no rule has seen`)]
    }
    const paths = need.paths.filter((path) => !isScratch(path))
    if (paths.length === need.paths.length) return need
    const isIdle = paths.length === 0 && (need.deletes === "only" || need.program === "cd")
    return { ...need, paths, required: need.required && !isIdle }
  })
  return { ...reading, needs, oneOff, usesScratch: true }
}
