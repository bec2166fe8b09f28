import { decoded, fieldsIn, type Field } from "./payload"
import * as known from "./words"

/** All that can be seen of one request. */
export interface Sending {
  /** False for a request that only reads, which must pay plainly to count. */
  sends: boolean
  path: string
  query: string
  body?: string
  fields?: Field[]
  control?: string
}

const LONGEST_PHRASE = 4
const MOST_NAME_CHARS = 300
const FILLERS = new Set(known.FILLERS)

function wordsOf(text: string): string[] {
  const spaced = text
    .replace(/(\p{Ll})(\p{Lu})|(\p{L})(\d)|(\d)(\p{L})/gu, "$1$3$5 $2$4$6")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f\p{Cf}]/gu, "")
    .toLowerCase()
    .replace(/[ßłøı]/g, (letter) => ({ ß: "ss", ł: "l", ø: "o", ı: "i" })[letter] ?? letter)
  return (spaced.match(/[\p{L}\d]+/gu) ?? []).filter((word) => !FILLERS.has(word))
}

/** Tests whether some words in a row make one of these entries. */
function anyOf(...lists: string[][]): (words: string[]) => boolean {
  const joined = new Set(
    lists.flat().map((entry) =>
      entry
        .split(" ")
        .filter((word) => !FILLERS.has(word))
        .join(""),
    ),
  )
  return (words) =>
    words.some((_, start) => {
      let run = ""
      return words.slice(start, start + LONGEST_PHRASE).some((word) => joined.has((run += word)))
    })
}

const commits = anyOf(known.COMMITS)
const hasVerb = anyOf(known.VERBS)
const speaksOfPaying = anyOf(known.COMMITS, known.VERBS, known.PLACES)
const hasPlace = anyOf(known.PLACES)
const hasOrder = anyOf(known.ALONE)
const finishes = anyOf(known.FINISHES)
const isFree = anyOf(known.FREE)
const looks = anyOf(known.LOOKS)
const hasBasket = anyOf(known.BASKETS)
const edits = anyOf(known.BASKET_EDITS)
const carriesPayment = anyOf(known.PAYMENT_FIELDS)
const hasAmount = anyOf(known.AMOUNTS)
const hasPayee = anyOf(known.PAYEES)
const namesAction = anyOf(known.ACTION_FIELDS)

const whole = (words: string[]) => [words.join("")]
const hasUnspaced = (text: string) => known.UNSPACED.some((entry) => text.includes(entry))

/** The name of a step: a button's words, an operation, or the value of `action=`. */
function stepPays(text: string, sends: boolean): boolean {
  const words = wordsOf(text.slice(0, MOST_NAME_CHARS))
  if (!sends) return commits(words)
  if (commits(words) || hasVerb(words) || hasUnspaced(text)) return true
  return (
    (hasPlace(words) && !looks(words)) || hasOrder(whole(words.filter((word) => !/\d/.test(word))))
  )
}

/** The named parts of a path, without ids and without an ending such as `.php`. */
function stepsOf(path: string): string[][] {
  return decoded(path)
    .split(/[/;]/)
    .map((part) => wordsOf(part.replace(/\.(?:php|aspx?|ashx|jsp|do|action|json|html?|cgi)$/i, "")))
    .filter((words) => words.some((word) => word.length > 1 && !/\d/.test(word)))
}

function sendingPathPays(path: string): boolean {
  const steps = stepsOf(path)
  const words = steps.flat()
  const last = steps.at(-1) ?? []
  const edit = steps.findIndex(
    (step, at) => edits(step) && hasBasket([...(steps[at - 1] ?? []), ...step]),
  )
  const onlyFillsBasket = edit >= 0 && !speaksOfPaying(steps.slice(edit).flat())
  if (commits(words) || hasVerb(last)) return true
  if (onlyFillsBasket || looks(last)) return false
  const subject = finishes(whole(last)) ? (steps.at(-2) ?? []) : last
  const orders = hasOrder(whole(subject)) && !isFree(words)
  return speaksOfPaying(words) || orders || hasUnspaced(decoded(path))
}

/** `/checkout` and `/blog/how-to-pay` are pages, but `/pay?bill=7` and `/place-order` act. */
function readingPathPays(path: string, query: Field[]): boolean {
  const steps = stepsOf(path)
  const last = whole(steps.at(-1) ?? [])
  const given = query
    .map(({ name }) => wordsOf(name))
    .filter((name) => !VIEWING.test(name[0] ?? ""))
  if (commits(last) || (hasVerb(last) && steps.some(([first]) => first === "api"))) return true
  const lastTwo = whole(steps.slice(-2).flat())
  // `/order/confirm` and `/order/complete` are also what pages before and after paying are called.
  if (given.length === 0)
    return commits(lastTwo) && /^(?:place|submit|execute)$/.test(last[0] ?? "")
  const confirms = given.some((name) => hasAmount(name) || name[0] === "confirm")
  return hasVerb(last) || commits(lastTwo) || (confirms && (hasPlace(last) || hasOrder(last)))
}

/** Parameters that say only how a page is shown, or where its visitor came from. */
const VIEWING = /^(?:utm|ref|lang|locale|hl|page|sort|q|search|tab|v|gclid|fbclid|)$/
const DIGITS = /(?:^|[^\w.-])(\d(?:[ -]?\d){12,18})(?![\w-])/g
const ISSUED =
  /^(?:4\d{12}(?:\d{3}){0,2}|(?:5[1-5]|2[2-7])\d{14}|3[47]\d{13}|3[0689]\d{12}|(?:35|6[0245])\d{14,17})$/
const CARD_SECRET = /\{\{secret:[^}]{0,64}(?:visa|mastercard|amex|credit|debit|cvv|cvc)/i

function holdsCard(text: string): boolean {
  return (
    CARD_SECRET.test(text) ||
    Array.from(text.matchAll(DIGITS), ([, found = ""]) => found.replace(/\D/g, "")).some(
      (digits) => ISSUED.test(digits) && passesLuhn(digits),
    )
  )
}

function passesLuhn(digits: string): boolean {
  const weigh = (digit: string, at: number) => Number(digit) * (1 + (at % 2))
  const weighed = [...digits].reverse().map(weigh)
  return weighed.reduce((sum, one) => sum + (one > 9 ? one - 9 : one), 0) % 10 === 0
}

/** The names that a GraphQL mutation calls, and its own. What it only reads back is left out. */
function mutationsIn(text: string): string[] {
  const start = text.search(/(?:^|\})\s{0,100}mutation\b/)
  if (start < 0) return []
  const names: string[] = []
  let depth = 0
  const tokens = text.slice(start).matchAll(/"(?:[^"\\]|\\.)*"?|[{}()]|\w+/g)
  for (const [token] of tokens) {
    if ("{(".includes(token)) depth += token === "{" ? 1 : 2
    else if ("})".includes(token)) depth -= token === "}" ? 1 : 2
    else if (depth <= 1 && token[0] !== '"') names.push(token)
  }
  return names
}

function fieldPays({ name, value }: Field, words: string[], sends: boolean): boolean {
  if (holdsCard(value)) return true
  if (mutationsIn(value).some((called) => stepPays(called, true))) return true
  if (/^(?:|false|0|no|off)$/i.test(value) && !commits(words)) return false
  // A filter such as `?payment_method=card` pays nothing.
  if (sends && (carriesPayment(words) || hasVerb(whole(words)))) return true
  if (commits(words.slice(-3)) || (name === "" && commits(whole(wordsOf(value.slice(0, 40))))))
    return true
  if (!namesAction(words.slice(-1)) && !namesAction(whole(words))) return false
  // A GraphQL query only reads, whatever its operation is called.
  if (/^(?:get|list|fetch)/i.test(value)) return false
  return stepPays(value, sends) || hasVerb(whole(wordsOf(value.slice(0, 40))))
}

/** Whether a request looks like paying: by its path, its fields, a card number or its button. */
export function pays({ sends, path, query, body = "", fields = [], control }: Sending): boolean {
  const asked = fieldsIn(query.slice(1))
  if (sends ? sendingPathPays(path) : readingPathPays(path, asked)) return true
  if (control && stepPays(control, sends)) return true
  const all = [...asked, ...fieldsIn(body), ...fields]
  const names = new Map<string, string[]>()
  for (const field of all) {
    const words = names.get(field.name) ?? wordsOf(field.name.slice(-MOST_NAME_CHARS))
    names.set(field.name, words)
    if (fieldPays(field, words, sends)) return true
  }
  const named = [...names.values()]
  return sends && named.some(hasAmount) && named.some(hasPayee)
}
