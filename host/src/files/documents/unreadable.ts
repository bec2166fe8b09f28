/** Says why in words for the owner. Any other failure of a parser is told as damage. */
export class Unreadable extends Error {}

export const locked = (what: string) => new Unreadable(`The ${what} needs a password`)
