import type { Scene } from "@reins/protocol"
import { isCommand, isDelete, isFileNeed, type CommandNeed, type FileNeed } from "../needs/needs"
import { brief } from "../needs/reasons"
import { hasMark } from "../patterns/marks"
import { commonFolderOf, knownFolderOf, nameOf, parentOf } from "../places/paths"
import type { Judging } from "../verdict/judging"
import { SETS_ACCESS, shownPath } from "./risks"
import { capitalised, listOf, someOf } from "./wording"

const MOST_CLAUSES = 3

/** What a command will do by its words, the gravest first. */
export function commandHeadline(judging: Judging): string {
  const { reading, host } = judging
  const { scene } = host
  const commands = reading.needs.filter(isCommand).filter(({ required }) => required)
  const files = reading.needs.filter(isFileNeed)
  const moves = files.filter(({ movedTo }) => movedTo !== undefined)
  const moved = new Set(moves.flatMap(({ path, movedTo }) => [path, movedTo]))
  const destinations = moves.map(({ movedTo = "" }) => parentOf(movedTo))
  const writes = files.filter(
    ({ kind, path }) => kind === "write" && !moved.has(path) && !destinations.includes(path),
  )
  const hosts = (reading.hosts ?? []).filter((name) => !hasMark(name))
  const stops = reading.risks.find(({ kind }) => kind === "stops_programs")?.text
  const acting = commands.filter(({ looks }) => !looks)
  const setsAccess =
    acting.length > 0 && acting.every(({ program }) => SETS_ACCESS.includes(program))
  const clause = (verb: string, needs: FileNeed[]) =>
    needs.length > 0 &&
    `${verb} ${placesOf(
      needs.map(({ path }) => path),
      scene,
    )}`
  const clauses = [
    deleteClause(files.filter(isDelete), judging),
    clause(
      "empties",
      writes.filter(({ empties }) => empties),
    ),
    stops && stops.charAt(0).toLowerCase() + stops.slice(1),
    runClause(commands, judging),
    hosts.length > 0
      ? `contacts ${someOf(hosts, 2)}`
      : commands.some(({ online }) => online) && "uses the network",
    moves.length > 0 && `${clause("moves", moves)} to ${destinationOf(moves, scene)}`,
    clause(
      "writes",
      writes.filter(({ content, empties }) => content && !empties),
    ),
    clause(
      setsAccess ? "changes the permissions of" : "makes or changes",
      writes.filter(({ content }) => !content),
    ),
  ].filter((text): text is string => Boolean(text))
  const told = clauses.length > MOST_CLAUSES ? [...clauses.slice(0, MOST_CLAUSES), "more"] : clauses
  const asRoot = reading.risks.some(({ kind }) => kind === "runs_as_root")
    ? ", as administrator"
    : ""
  if (reading.partial && told.length === 0) return "Runs a command that Reins could not read"
  return capitalised(told.length > 0 ? listOf(told) : lookClause(commands, scene)) + asRoot
}

function placesOf(paths: string[], scene: Scene): string {
  const all = [...new Set(paths)]
  if (all.length <= 2 || all.some((path) => path[0] !== "/"))
    return someOf(
      all.map((path) => shownPath(path, scene)),
      1,
    )
  const folder = commonFolderOf(all.map((path) => knownFolderOf(parentOf(path))))
  return `${all.length} things in ${shownPath(folder, scene)}`
}

function destinationOf(moves: FileNeed[], scene: Scene): string {
  const ends = moves.map(({ path, movedTo = path }) =>
    hasMark(movedTo) || nameOf(movedTo) === nameOf(path)
      ? knownFolderOf(parentOf(movedTo))
      : movedTo,
  )
  return ends.every((end) => end[0] === "/")
    ? shownPath(commonFolderOf(ends), scene)
    : "another place"
}

function deleteClause(deletes: FileNeed[], { host }: Judging): string | false {
  const losses = deletes.flatMap(({ lost }) => lost ?? [])
  const files = deletes.filter(({ lost }) => !lost)
  const [first] = files
  const isTree =
    first?.tree &&
    first.path[0] === "/" &&
    !hasMark(first.path) &&
    host.kindOf(first.path) !== "file"
  const places = placesOf(
    files.map(({ path }) => path),
    host.scene,
  )
  const named = files.length === 1 && isTree ? `${places} with everything in it` : places
  return deletes.length > 0 && `deletes ${listOf([...(first ? [named] : []), ...new Set(losses)])}`
}

const nameOfCommand = ({ words, stem, program, script }: CommandNeed) =>
  brief(
    stem === null || script || words.slice(0, stem).some(hasMark)
      ? program
      : words.slice(0, stem).join(" "),
  )

function runClause(commands: CommandNeed[], { reading, host }: Judging): string | false {
  if (reading.oneOff) return "runs a script that the agent wrote"
  const script = commands.find((need) => need.script)?.script
  if (script) return `runs the script ${shownPath(script.path, host.scene)}`
  const untold = commands.filter((need) => need.untold)
  if (untold.some(({ program }) => hasMark(program))) return "runs a program that it does not name"
  return untold.length > 0 && `runs ${someOf(untold.map(nameOfCommand), 2)}`
}

/** For a command whose words name no change. Only those that merely read are said to. */
function lookClause(commands: CommandNeed[], scene: Scene): string {
  const acting = commands.filter(({ looks }) => !looks)
  if (acting.length > 0) return `runs ${someOf(acting.map(nameOfCommand), 2)}`
  const reading = commands.filter(
    ({ inspectsOnly, paths, program }) => !inspectsOnly && program !== "find" && paths.length > 0,
  )
  const reporting = commands.filter(({ unconfinedBy }) => unconfinedBy)
  if (reading.length === 0 && reporting.length > 0)
    return `looks at the state of the computer with ${someOf(reporting.map(nameOfCommand), 2)}`
  const paths = (reading.length > 0 ? reading : commands).flatMap((need) => need.paths)
  if (paths.length > 0) {
    const verb = reading.length > 0 ? "reads" : "looks at names and sizes in"
    return `${verb} ${placesOf(paths, scene)}`
  }
  return commands.length > 0
    ? `shows the output of ${someOf(commands.map(nameOfCommand), 2)}`
    : "runs a command that needs no rule"
}
