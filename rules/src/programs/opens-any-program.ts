import { findProgram } from "./find-program"

const WILDCARD = /[\uFDD1-\uFDD4]/
const isSetting = (word: string) => /^\w+=/.test(word)

/** Whether a pattern, given as marked words, leaves the choice of program or code to the agent. */
export function opensAnyProgram(pattern: string[]): boolean {
  const words = pattern.slice(
    Math.max(
      0,
      pattern.findIndex((word) => !isSetting(word)),
    ),
  )
  const open = words.findIndex((word) => WILDCARD.test(word))
  if (open <= 0)
    return open === 0 && !/^[.~\w/-]*\w\/[^/]*$/.test(words[0]?.replace(/^.*bin\//, "") ?? "")
  let program = findProgram(words[0] ?? "").program
  let named = words.slice(1, open).filter((word) => word[0] !== "-")
  while (program?.subcommands && !program.opensAnything && named[0] !== undefined) {
    program = new Map(Object.entries(program.subcommands)).get(named[0])
    named = named.slice(1)
  }
  if (!program?.opensAnything) return false
  // What is named may itself open anything (`sudo bash *`), or be only a duration or a user.
  const next = named.findIndex((word) => findProgram(word).program !== undefined)
  if (next >= 0) return opensAnyProgram([...named.slice(next), ...words.slice(open)])
  const isValue = (word: string) =>
    /^\d/.test(word) || /^-[ugWX]$/.test(words[words.indexOf(word) - 1] ?? "")
  return named.every(isValue) || (program.sends === true && named.length === 1)
}
