import { nameOf } from "../places/paths"
import type { Found } from "./program"
import { BUILTINS } from "./table/builtins"
import { DEVELOPMENT } from "./table/development"
import { FILE_CHANGERS } from "./table/file-changers"
import { GIT, GIT_SUBCOMMANDS } from "./table/git"
import { INTERPRETERS } from "./table/interpreters"
import { NETWORK } from "./table/network"
import { READERS } from "./table/readers"
import { SYSTEM } from "./table/system"
import { WRAPPERS } from "./table/wrappers"

const PROGRAMS = new Map(
  [
    READERS,
    FILE_CHANGERS,
    NETWORK,
    SYSTEM,
    DEVELOPMENT,
    GIT,
    Object.fromEntries(Object.entries(GIT_SUBCOMMANDS).map(([name, one]) => [`git-${name}`, one])),
    INTERPRETERS,
    WRAPPERS,
    BUILTINS,
  ].flatMap((table) => Object.entries(table)),
)
const RUN_CODE = new Set(Object.keys({ ...DEVELOPMENT, ...INTERPRETERS }))
const BY_OWN_NAME = new Map([...PROGRAMS.keys()].map((name) => [name, found(name, true, false)]))
const SYSTEM_PROGRAM =
  /^(?:\/usr(?:\/local)?|\/opt\/homebrew|\/run\/current-system\/sw)?\/s?bin\/[^/]+$/

/** Looks a program up through a path, letter case, a version (`python3.12`) and GNU's `g` (`gsed`). */
export function findProgram(word: string, viaRunner = false): Found {
  const exact = BY_OWN_NAME.get(word)
  if (exact) return exact
  const typed = nameOf(word)
  const plain = typed.toLowerCase().replace(/(?<=.)@.*$|\.exe$/, "")
  const meant = [
    plain,
    plain.replace(/(?<=[a-z])-?\d[\d.]{0,8}$/, ""),
    plain.replace(/^g(?=..)/, ""),
  ]
  const name = meant.find((one) => PROGRAMS.has(one)) ?? typed
  const inSystem = SYSTEM_PROGRAM.test(word)
  const isFile = word.includes("/")
    ? !(viaRunner && word[0] === "@")
    : viaRunner && /\.\w\w$/.test(word)
  return found(name, inSystem && PROGRAMS.has(typed), isFile && !inSystem)
}

function found(name: string, genuine: boolean, isScript: boolean): Found {
  const looks = Object.hasOwn(READERS, name)
  return {
    name,
    program: PROGRAMS.get(name),
    runsCode: RUN_CODE.has(name),
    looks,
    genuine,
    isScript,
  }
}
