import { opendir } from "node:fs/promises"
import { basename, join } from "node:path"
import { isGuardedForReading } from "@reins/rules"
import { distance } from "fastest-levenshtein"
import type { RunContext } from "../driver/driver"

type Scene = RunContext["scene"]

const MOST_NAMES = 2000
const DEEPEST = 4
const MOST_NEAR = 5
/** The share of two names' letters that must agree. */
const NEAR_ENOUGH = 0.5

interface Survey {
  /** From the agent's folder, shallowest first. A folder's ends in a slash. */
  paths: string[]
  isWhole: boolean
}

/** The names that an agent is free to read, without hidden ones, and never through a link. */
async function survey(scene: Scene): Promise<Survey> {
  const paths: string[] = []
  const folders = [""]
  let looked = 0
  for (const folder of folders) {
    if (folder.split("/").length > DEEPEST) break
    const found: string[] = []
    for await (const entry of await opendir(join(scene.folder, folder)).catch(() => [])) {
      if (++looked > MOST_NAMES) break
      const path = folder + entry.name
      if (entry.name.startsWith(".")) continue
      if (isGuardedForReading(join(scene.folder, path), scene)) continue
      found.push(entry.isDirectory() ? `${path}/` : path)
    }
    paths.push(...found.sort())
    if (looked > MOST_NAMES) return { paths, isWhole: false }
    folders.push(...found.filter((path) => path.endsWith("/")))
  }
  return { paths, isWhole: true }
}

/** Quoted where a space or a line end would otherwise mislead. */
const spelled = (path: string) => (/^[\p{L}\p{N}_./+-]+$/u.test(path) ? path : JSON.stringify(path))

/** One name a line, in at most about `room` characters. */
export async function folderListing(scene: Scene, room: number): Promise<string> {
  const { paths, isWhole } = await survey(scene)
  const shown = paths.filter((path) => (room -= spelled(path).length + 1) >= 0).sort()
  const more = paths.length - shown.length
  const rest = !isWhole ? ["(and many more)"] : more > 0 ? [`(and ${more} more)`] : []
  return [...shown.map(spelled), ...rest].join("\n")
}

const stemOf = (path: string) =>
  basename(path)
    .toLowerCase()
    .replace(/(?<=.)\.\w{1,5}$/, "")

function nearness(wrong: string, path: string): number {
  const [a, b] = [stemOf(wrong), stemOf(path)]
  const alike = 1 - distance(a, b) / Math.max(a.length, b.length)
  const isPart = Math.min(a.length, b.length) >= 3 && (a.includes(b) || b.includes(a))
  return isPart ? Math.max(alike, NEAR_ENOUGH) : alike
}

/** What a model may have meant by names that are not there. Empty if nothing is near. */
export async function nearNames(scene: Scene, wrong: string[]): Promise<string[]> {
  const { paths } = await survey(scene)
  return paths
    .map((path) => ({ path, near: Math.max(...wrong.map((name) => nearness(name, path))) }))
    .filter(({ near }) => near >= NEAR_ENOUGH)
    .sort((a, b) => b.near - a.near)
    .slice(0, MOST_NEAR)
    .map(({ path }) => spelled(path))
}
