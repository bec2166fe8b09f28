import type { Changes } from "@reins/protocol"
import { isCommand, isFileNeed, type CommandNeed, type Reading } from "../needs/needs"
import { brief } from "../needs/reasons"
import { hasMark } from "../patterns/marks"
import { someOf } from "./wording"

const INSTALLS =
  /^(?:(?:\S*\/)?(?:python[\d.]* -m |uv )?pip[\d.]* install|pipx install|uv add|(?:npm|pnpm|bun) (?:install|i|add|ci)|yarn (?:add|install)|gem install)(?= |$)/
/** Options that change neither what is installed nor where it comes from. */
const QUIET =
  /^(?:-[qUDS]+|--(?:quiet|upgrade|user|silent|save[\w-]*|no-[\w-]+|break-system-packages|disable-pip-version-check))$/
const TAKES_FOLDER = /^(?:-t|--target|--prefix)$/
const PACKAGE = /^(@?\w[\w.-]*|@[\w.-]+\/[\w.-]+)(?:\[[\w,-]+\])?(?:[=<>~!@][\w=<>~!^.,*-]*)?$/
const PACKAGE_FOLDER = /\/(?:node_modules|(?:site|dist)-packages|\.?venv|\.local\/bin)(?:\/|$)/

/** The packages that a command names; null unless it is a plain install from the usual registry. */
function packagesOf({ words }: CommandNeed): string[] | null {
  const start = INSTALLS.exec(words.slice(0, 4).join(" "))?.[0]
  if (!start || words.some(hasMark)) return null
  const names: string[] = []
  const rest = words.slice(start.split(" ").length)
  for (const [at, word] of rest.entries()) {
    if (QUIET.test(word) || TAKES_FOLDER.test(word) || TAKES_FOLDER.test(rest[at - 1] ?? ""))
      continue
    if (word === "-r" || word === "--requirement") continue
    const name = /^(?:-r|--requirement)$/.test(rest[at - 1] ?? "")
      ? `the packages in ${word}`
      : PACKAGE.exec(word)?.[1]
    if (!name) return null
    names.push(brief(name))
  }
  return names.length > 0 ? names : ["the packages that this folder lists"]
}

/** Making the place to install into, and trimming the output, belong to an install. */
const prepares = ({ words, looks, program }: CommandNeed) =>
  looks === true ||
  ["cd", "mkdir"].includes(program) ||
  /^(?:python[\d.]* -m venv|uv venv|(?:\.|source) \S*\/bin\/activate$)/.test(words.join(" "))

export const isInPackages = (path: string) => PACKAGE_FOLDER.test(path)

/** "Installs openpyxl", for a command that does nothing else and loses nothing of the owner's. */
export function installSentence({ needs, risks }: Reading, changes?: Changes): string | undefined {
  const commands = needs.filter(isCommand).filter((need) => need.required && !prepares(need))
  const packages = commands.map(packagesOf)
  const losses = changes?.items.filter(({ kind, how }) => kind === "deleted" || how === "rewritten")
  const doesMore =
    packages.includes(null) ||
    risks.some(({ kind }) => kind === "runs_as_root") ||
    needs.some((need) => isFileNeed(need) && (need.kind === "delete" || need.content)) ||
    losses?.some(({ path }) => !isInPackages(path)) ||
    (losses?.length ?? 0) < (changes?.counts.deleted ?? 0) + (changes?.rewritten ?? 0)
  if (doesMore || packages.length === 0) return undefined
  return `Installs ${someOf(
    packages.flatMap((names) => names ?? []),
    3,
  )}`
}
