import { cutText, LIMITS, nameKey, Refusal } from "@reins/protocol"

const isAmong = (name: string, names: string[]) =>
  names.some((other) => nameKey(other) === nameKey(name))

/** `what` completes "There is already". A pair of twins from before may keep their name. */
export function refuseTakenName(what: string, name: string, others: string[], present?: string) {
  if (!isAmong(name, others) || (present !== undefined && isAmong(name, [present]))) return
  throw new Refusal("name_taken", `There is already ${what} called ${name}`)
}

/** For a name that nobody can be asked about: the name itself, or else "name 2", "name 3". */
export function freeName(name: string, others: string[]): string {
  const taken = new Set(others.map(nameKey))
  let free = name
  for (let number = 2; taken.has(nameKey(free)); number++) {
    free = `${cutText(name, LIMITS.nameChars - ` ${number}`.length)} ${number}`
  }
  return free
}
