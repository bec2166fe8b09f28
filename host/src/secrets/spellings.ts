const NAMED_ENTITIES: Record<string, string> = {
  "&": "amp",
  "<": "lt",
  ">": "gt",
  '"': "quot",
  "'": "apos",
}
/** A shorter number would also be found inside every longer one. */
const SHORT_NUMBER = /^\d{1,7}$/

const escapeRegExp = (text: string) => text.replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&")

const eitherCase = (hex: string) =>
  hex.replace(/[a-f]/g, (digit) => `[${digit}${digit.toUpperCase()}]`)
const hexOf = (text: string) => Buffer.from(text).toString("hex")

/** As itself, or as a URL, a form, JSON, a shell or HTML escapes it. */
function characterPattern(character: string): string {
  if (/[a-z\d]/i.test(character)) return character
  const point = character.codePointAt(0)!
  const units = character.split("").map((unit) => unit.charCodeAt(0).toString(16).padStart(4, "0"))
  const spellings = [
    hexOf(character).replace(/../g, (byte) => `%(?:25)?${eitherCase(byte)}`),
    units.map((unit) => `\\\\u${eitherCase(unit)}`).join(""),
    `&#0*${point};`,
    `&#[xX]0*${eitherCase(point.toString(16))};`,
    ...(character in NAMED_ENTITIES ? [`&${NAMED_ENTITIES[character]};`] : []),
    ...(character === " " ? ["\\+"] : []),
    `\\\\?${escapeRegExp(character)}`,
  ]
  return `(?:${spellings.join("|")})`
}

/** The part of its base64 that no neighbouring text changes, at each of the three alignments. */
function base64Patterns(value: string): string[] {
  const bytes = Buffer.from(value)
  return [0, 1, 2].map((shift) => {
    const whole = Buffer.concat([Buffer.alloc(shift), bytes]).toString("base64")
    return whole
      .slice(Math.ceil((shift * 4) / 3), Math.floor(((shift + bytes.length) * 4) / 3))
      .replace(/[+/]/g, (sign) => (sign === "+" ? "(?:[+-]|%2[bB])" : "(?:[/_]|%2[fF])"))
  })
}

/** A regular expression, without groups, for a value in its usual encodings. */
export function spellingsOf(value: string): string {
  const plain = SHORT_NUMBER.test(value)
    ? `(?:(?<!\\d)|(?<=%[\\da-fA-F]{2}|\\\\u00[\\da-fA-F]{2}))${value}(?!\\d)`
    : [...value].map(characterPattern).join("")
  const encoded = value.length < 4 ? [] : [...base64Patterns(value), eitherCase(hexOf(value))]
  return [plain, ...encoded].join("|")
}
