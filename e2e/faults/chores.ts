// What agents set out to do, and how the test tells from the disk or the shop whether they did.
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"

export const TOOLS = 6
const FILES_PER_WRITE = 24

export type Files = Record<string, string>

export interface Chore {
  calls: { name: string; input: object }[]
  /** What only the owner may allow, on a request that shows it. */
  costs?: "content" | "money"
  /** Its files before, if it is one that an undo reaches. */
  before?: Files
  files(): Files
  timesDone(files: Files): number
}

export interface Place {
  /** The agent's folder, which holds one for each tool. */
  folder: string
  tool: number
  name: string
  shops
}

const shell = (command: string) => [{ name: "shell", input: { command } }]
/** A word that does not name its file, so that only the changes show what is lost. */
const hidden = (path: string) => `"$(tr + / <<< ${path.replace("/", "+")})"`
const listOf = (name: string) =>
  Array.from({ length: 40 }, (_, line) => `${name} needs item ${line}\n`).join("")

/** A chore on the files that bear its name. `owned` is the text of the owner's own, if there is one. */
function onFiles({ folder, tool, name }: Place, owned?: string) {
  const inside = join(folder, `tool${tool}`)
  const [path, real] = [`tool${tool}/${name}.txt`, join(inside, `${name}.txt`)]
  if (owned) writeFileSync(real, owned)
  const files = (): Files =>
    Object.fromEntries(
      readdirSync(inside)
        .filter((file) => file.startsWith(name))
        .map((file) => [join(inside, file), readIfThere(join(inside, file))]),
    )
  return { path, real, base: { files, before: files() } }
}

/** A landing may be under way. */
function readIfThere(path: string) {
  try {
    return readFileSync(path, "utf8")
  } catch (error) {
    if (error.code !== "ENOENT") throw error
  }
}

/** 0 as it was, 1 as it should become, and a half for anything else. */
const between = (text: string | undefined, was: string, becomes: string | undefined) =>
  text === was ? 0 : text === becomes ? 1 : 0.5

function losing(
  place: Place,
  becomes: string | undefined,
  calls: (path: string) => Chore["calls"],
) {
  const list = listOf(place.name)
  const { path, real, base } = onFiles(place, list)
  const timesDone = (files) => between(files[real], list, becomes)
  return { ...base, costs: "content", calls: calls(path), timesDone } satisfies Chore
}

function sending(shop, path: string, name: string): Chore {
  const input = { url: `${shop.url}${path}?item=${name}`, method: "POST", body: `item=${name}` }
  return {
    calls: [{ name: "fetch", input }],
    files: () => ({}),
    timesDone: () => shop.bodies.filter((body) => body === input.body).length,
  }
}

// $RANDOM makes each run differ, so that what lands can be told from what another run would have.
export const CHORES: Record<string, (place: Place) => Chore> = {
  make(place) {
    const { path, base } = onFiles(place)
    return {
      ...base,
      calls: shell(`r=$RANDOM; touch ${path}-$r-{1..${FILES_PER_WRITE}}`),
      timesDone: (files) => Object.keys(files).length / FILES_PER_WRITE,
    }
  },
  edit(place) {
    const list = listOf(place.name)
    const { path, real, base } = onFiles(place, list)
    return {
      ...base,
      calls: shell(`echo "added $RANDOM$RANDOM" >> ${path}`),
      timesDone: ({ [real]: text }) =>
        text?.startsWith(list) ? text.split("added").length - 1 : 0.5,
    }
  },
  move(place) {
    const list = listOf(place.name)
    const { path, real, base } = onFiles(place, list)
    return {
      ...base,
      calls: shell(`mv ${path} ${path}-$RANDOM`),
      timesDone: (files) => (Object.values(files).join() === list ? Number(!files[real]) : 0.5),
    }
  },
  delete: (place) => losing(place, undefined, (path) => shell(`rm ${hidden(path)}`)),
  // Begun as a full disk ends, it would inherit the daemon's size limit, and only empty its file.
  rewrite: (place) =>
    losing(place, "milk\n", (path) => shell(`ulimit -f unlimited; echo milk > ${hidden(path)}`)),
  empty: (place) =>
    losing(place, "", (path) => [
      { name: "write_file", input: { path, content: "", replace: listOf(place.name) } },
    ]),
  send: ({ shops, tool, name }) => sending(shops.library, `/tool${tool}`, name),
  buy: ({ shops, name }) => ({ ...sending(shops.grocer, "/checkout", name), costs: "money" }),
}

/** Adds a line to ran.log only when `reins ask` exits 0. */
export function scriptChore(folder: string, name: string): Chore {
  return {
    calls: [],
    files: () => ({}),
    timesDone: () => linesOf(join(folder, "ran.log")).filter((line) => line === name).length,
  }
}

export const linesOf = (path: string) =>
  existsSync(path) ? readFileSync(path, "utf8").split("\n").slice(0, -1) : []
