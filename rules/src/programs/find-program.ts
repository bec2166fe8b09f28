import { nameOf } from "../places/paths"
import type { Found, Program } from "./program"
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
    INTERPRETERS,
    WRAPPERS,
    BUILTINS,
  ].flatMap((table) => Object.entries(table)),
)
const SYSTEM_PROGRAM =
  /^(?:\/usr(?:\/local)?|\/opt\/homebrew|\/run\/current-system\/sw)?\/s?bin\/[^/]+$/

/** Looks a program up through a path, letter case, a version (`python3.12`) and GNU's `g` (`gsed`). */
export function findProgram(word: string, viaRunner = false): Found {
  const exact = PROGRAMS.get(word)
  if (exact) return { program: exact, genuine: true, isScript: false }
  const typed = nameOf(word)
  const name = typed.toLowerCase().replace(/(?<=.)@.*$|\.exe$/, "")
  const program =
    PROGRAMS.get(name) ??
    PROGRAMS.get(name.replace(/(?<=[a-z])-?\d[\d.]{0,8}$/, "")) ??
    (name.startsWith("git-")
      ? new Map(Object.entries(GIT_SUBCOMMANDS)).get(name.slice(4))
      : undefined) ??
    (name.length > 2 && name[0] === "g" ? PROGRAMS.get(name.slice(1)) : undefined)
  const inSystem = SYSTEM_PROGRAM.test(word)
  const isFile = word.includes("/")
    ? !(viaRunner && word[0] === "@")
    : viaRunner && /\.\w\w$/.test(word)
  return { program, genuine: inSystem && PROGRAMS.has(typed), isScript: isFile && !inSystem }
}
