import { GAP, UNKNOWN, hasMark } from "../patterns/marks"
import { joinPath, nameOf, tidyPath } from "../places/paths"
import { isKnown } from "./arg"
import type { Invocation } from "./call"

const MOST_LEADING_OPTIONS = 16

/**
 * Every way in which an ask or deny rule may have meant this command. `isWatched` says whether any
 * such rule can match a text with this start, which spares most commands the work.
 */
export function viewsOf(
  call: Invocation,
  spellings: string[][],
  isWatched: (start: string) => boolean,
): string[] {
  const { args, scope } = call
  const leads = [""]
  if (scope.lead.length > 0) leads.push(scope.lead.map(({ text }) => nameOf(text) + GAP).join(""))
  if (scope.raised) leads.push(`sudo${GAP}`)
  const starts: string[] = []
  // Every view of `git log …` starts with those two words.
  const [subcommand] = call.subcommands
  const second = subcommand?.certain && subcommand.at === 1 ? args[1] : undefined
  const next = second && isKnown(second) ? GAP + second.text : ""
  for (const name of namesOf(args[0]?.values ?? [], spellings)) {
    for (const lead of leads) if (isWatched(lead + name + next)) starts.push(lead + name)
  }
  const views = asScript(call, spellings)
  for (const version of starts.length > 0 ? versionsOf(call, spellings) : []) {
    for (const words of [
      ...withoutLeadingOptions(version, call),
      ...withLaterWords(version, call),
    ]) {
      let rest = ""
      for (const word of words) rest += GAP + word
      for (const start of starts) {
        views.push(start + rest)
        // An unknown word at the end may turn out to be no word at all.
        if (args.at(-1)?.splits && rest.endsWith(GAP + UNKNOWN))
          views.push(start + rest.slice(0, -2))
      }
    }
  }
  return views
}

/** `./pay.sh` is also meant for `bash pay.sh`. */
function asScript({ script, anchored }: Invocation, spellings: string[][]): string[] {
  if (!script || !anchored) return []
  const positions = [...anchored.keys()].filter((at) => at > 0)
  return positions.flatMap((at) => spellings.map((words) => words.slice(at).join(GAP)))
}

/** The program as it was typed, without its folder, and in small letters. */
function namesOf(values: readonly string[], spellings: string[][]): Iterable<string> {
  if (values.length === 1 && spellings.length === 1 && !/[/A-Z]/.test(values[0] ?? ""))
    return values
  const typed = [...values, ...spellings.map(([name = ""]) => name)]
  return new Set(typed.flatMap((name) => [name, nameOf(name), nameOf(name).toLowerCase()]))
}

/** The arguments as typed, as each of their possible values, and as paths. */
function versionsOf(
  { args, folder, reader, subcommands }: Invocation,
  spellings: string[][],
): string[][] {
  const rest = args.slice(1)
  const typed = rest.map(({ text }) => text)
  const versions = [typed]
  if (spellings.length > 1) for (const words of spellings) versions.push(words.slice(1))
  if (!rest.every(isKnown)) {
    if (typed.some(hasMark)) versions.length = 0
    const rounds = rest.reduce((most, { values }) => Math.max(most, values.length), 1)
    for (let round = 0; round < rounds; round++) {
      versions.push(rest.map(({ values }) => values[round % values.length] ?? UNKNOWN))
    }
  }
  const firstPath = subcommands.at(-1)?.at ?? 0
  const last = versions.at(-1) ?? []
  if (folder[0] !== "/" || last.length <= firstPath) return versions
  const own = `${reader.scene.folder}/`
  const absolute = last.map((word, at) =>
    at < firstPath || word[0] === "-" || word[0] === UNKNOWN
      ? word
      : tidyPath(joinPath(folder, word)),
  )
  return [
    ...versions,
    absolute,
    absolute.map((word) => (word.startsWith(own) ? word.slice(own.length) : word)),
  ]
}

/** The arguments as they are, and with the options before them or their subcommands left out. */
function withoutLeadingOptions(words: string[], { subcommands }: Invocation): string[][] {
  const versions = [words]
  subcommands.forEach(({ at }, level) => {
    if (at === level + 1) return
    const path = subcommands.slice(0, level + 1).map((subcommand) => words[subcommand.at - 1] ?? "")
    versions.push([...path, ...words.slice(at)])
  })
  if (subcommands[0]?.certain) return versions
  const isOption = (word = "") => word[0] === "-" || word[0] === "+"
  for (let at = 0; at < Math.min(words.length - 1, MOST_LEADING_OPTIONS); at++) {
    const mayBeValue = isOption(words[at - 1]) && !words[at - 1]?.includes("=")
    if (!isOption(words[at]) && !mayBeValue) break
    versions.push(words.slice(at + 1))
  }
  return versions
}

/** `git push --force` is also meant for `git push origin --force`, and `cat a` for `cat b a`. */
function withLaterWords(words: string[], call: Invocation): string[][] {
  const { subcommands, plainText, role, script, traits } = call
  if (role !== "ruled" || script || (traits.untold && subcommands.length === 0)) return []
  const head = subcommands.map(({ at }) => words[at - 1] ?? "")
  const first = subcommands.at(-1)?.at ?? 0
  const rest = words.slice(first)
  const versions = [[...head, ...rest.filter((word) => word[0] !== "-")]]
  for (let at = 1; at < Math.min(rest.length, MOST_LEADING_OPTIONS); at++) {
    const isText =
      plainText?.has(first + at + 1) || (call.paths.length === 0 && rest[at]?.[0] !== "-")
    if (!isText) versions.push([...head, ...rest.slice(at)])
  }
  return versions
}
