import type { Word, WordPart } from "unbash"
import { BELOW, NAME, UNKNOWN, hasMark, withoutForgedMarks } from "../patterns/marks"
import { combine, guessesOf, literal, unknown, type Arg } from "./arg"
import { expandBraces } from "./braces"
import { readExpansion, type Site } from "./expansions"
import { checkInOldBash } from "./old-bash"

// A word is first written as a template: quoted characters escaped, each expansion a numbered slot.
const SLOT = "\uFDD5"
const QUOTE = "\uFDD6"
const PLAIN = /^[\w./:%+,@-][\w./:=%+,@-]*$/
const TOKEN =
  /\\[^]|\uFDD5\d+\uFDD5|\*+|\?|\[[!^]?\]?(?:\[:\w+:\]|[^\]/\uFDD5]){0,64}\]|[^\\\uFDD5*?[]+|[^]/g
const TILDE = /^(\w+=|)~([\w.+-]*)(?=\/|$)/

interface Slot {
  value: Arg
  quoted: boolean
}

const protect = (text: string) => QUOTE + text.replace(/[\\{},*?[\]]/g, "\\$&")

/** Escapes such as `$'\uFDD0'` must not pose as marks, and bash ends a word at a null character. */
const sanitised = (text: string) =>
  withoutForgedMarks(text).replace(/[\uFDD4-\uFDD6]|\0[^]*/g, UNKNOWN)

function templateOf(
  parts: readonly WordPart[],
  site: Site,
  slots: Slot[],
  quoted: boolean,
): string {
  const slot = (value: Arg) => `${SLOT}${slots.push({ value, quoted }) - 1}${SLOT}`
  return parts
    .map((part) => {
      switch (part.type) {
        case "Literal":
          return quoted ? protect(part.value) : unquoted(part.text, site)
        case "SingleQuoted":
          return protect(part.value)
        case "AnsiCQuoted":
          return protect(sanitised(part.value))
        case "DoubleQuoted":
        case "LocaleString":
          return QUOTE + templateOf(part.parts, site, slots, true)
        case "Glob":
        case "BraceExpansion": {
          // The brackets and commas lie between the nested parts.
          let template = ""
          let at = 0
          for (const inner of part.parts ?? []) {
            template +=
              part.text.slice(at, inner.pos - part.pos) + templateOf([inner], site, slots, quoted)
            at = inner.end - part.pos
          }
          return template + unquoted(part.text.slice(at), site)
        }
        case "ExtendedGlob":
          templateOf(part.parts ?? [], site, slots, quoted)
          site.reader.doubt(part.text, "An extended glob can run a command in some shells")
          return slot(unknown())
        default:
          if (part.type === "CommandExpansion" || part.type === "ProcessSubstitution")
            checkInOldBash(part.text, quoted, site.reader)
          return slot(readExpansion(part, site))
      }
    })
    .join("")
}

function unquoted(text: string, { reader }: Site): string {
  const joined = text.replace(/\\[^]/g, (escape) => (escape === "\\\n" ? "" : escape))
  // zsh expands `$=name` and its kin; the rest is what the parser should have taken apart.
  if (/\$[\w=~^+({[]|[`'"]/.test(joined.replace(/\\[^]/g, " "))) {
    reader.refuse(text, "This word is not understood")
  }
  return joined
}

function expandTilde(template: string, site: Site, slots: Slot[]): string {
  return template.replace(TILDE, (_found, name: string, user: string) => {
    const { home } = site.reader.scene
    if (user === "") return name + protect(home)
    const value = user === "+" ? { text: UNKNOWN, values: site.folders } : unknown([home])
    return `${name}${SLOT}${slots.push({ value, quoted: true }) - 1}${SLOT}`
  })
}

function argOf(template: string, slots: Slot[], globs: boolean): Arg {
  let text = ""
  let values: readonly string[] = [""]
  let hints: readonly string[] = [""]
  let splits = false
  let tame = true
  let expansions = 0
  let linkFree = false
  let inherited = true
  for (const [token] of template.matchAll(TOKEN)) {
    const slot = token[0] === SLOT ? slots[Number(token.slice(1, -1))] : undefined
    if (slot) {
      const { value, quoted } = slot
      const reshaped = !quoted && globs && value.values.some((one) => /^$|[\s*?[\uFDD1]/.test(one))
      const certain = reshaped ? [UNKNOWN] : value.values
      const guesses = guessesOf(value)
      text += reshaped ? UNKNOWN : value.text
      values = combine(values, certain)
      hints = combine(
        hints,
        reshaped ? guesses.flatMap(splitAndGlob).slice(0, 32) : guesses.slice(0, 32),
      )
      splits ||= reshaped || value.splits === true
      tame &&= value.tame === true || !hasMark(value.text)
      inherited &&= value.inherited === true
      linkFree = value.linkFree === true
      expansions++
      continue
    }
    const isGlob =
      globs && (token[0] === "*" || token === "?" || (token[0] === "[" && token.length > 2))
    const typed = token.replace(/\\([^])|\uFDD6/g, "$1")
    const piece = !isGlob ? typed : token === "**" ? BELOW : NAME
    text += typed
    values = values.map((value) => value + piece)
    hints = hints.map((hint) => hint + piece)
    if (isGlob) tame = inherited = false
    if (piece !== "") linkFree = false
  }
  if (expansions === 0) return { text, values }
  const unsure = values.some((value) => value.includes(UNKNOWN))
  return {
    text,
    values,
    hints: unsure ? hints : undefined,
    splits,
    tame: tame && hasMark(text),
    linkFree,
    inherited,
  }
}

const splitAndGlob = (text: string) => text.replace(/[*?]+|\[[^\]]{1,64}\]/g, NAME).split(/\s+/, 8)

/** The words that one word of a command becomes. */
export function readWords(word: Word, site: Site): Arg[] {
  if (PLAIN.test(word.text)) return [literal(word.text)]
  const slots: Slot[] = []
  const template = word.parts
    ? templateOf(word.parts, site, slots, false)
    : unquoted(word.text, site)
  const templates = expandBraces(template, (steps) => site.reader.spend(steps))
  if (!templates) {
    site.reader.doubt(word.text, "What these braces expand to is not understood")
    return [unknown([], true)]
  }
  return templates
    .filter((one) => one !== "")
    .map((one) => argOf(expandTilde(one, site, slots), slots, true))
}

/** A word that is neither split nor globbed, as in an assignment. */
export function readWord(word: Word, site: Site): Arg {
  if (PLAIN.test(word.text)) return literal(word.text)
  const slots: Slot[] = []
  const template = word.parts ? templateOf(word.parts, site, slots, false) : word.text
  if (!word.parts && /\$\(|`/.test(word.text.replace(/\\[^]/g, ""))) {
    site.reader.refuse(word.text, "This word is not understood")
  }
  return argOf(expandTilde(template, site, slots), slots, false)
}

/** The text of an unquoted here-document. */
export function readQuotedParts(parts: readonly WordPart[], site: Site): Arg {
  const slots: Slot[] = []
  return argOf(templateOf(parts, site, slots, true), slots, false)
}
