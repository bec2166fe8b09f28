import type { Placed } from "../shell/call"

export const ROLES = [
  "options",
  "textFirst",
  "text",
  "reads",
  "writes",
  "fills",
  "enters",
  "inPlace",
  "runs",
  "differs",
  "deletes",
  "harmless",
  "recursive",
  "follows",
] as const
export type Role = (typeof ROLES)[number]

export interface Option {
  /** Written out in full, if it was abbreviated. */
  name: string
  at: number
  value?: Placed
  /** Empty for an option that is not listed. */
  roles: readonly Role[]
  abbreviated?: boolean
}

export class Parsed {
  readonly options: Option[] = []
  readonly operands: Placed[] = []
  /** Words that may turn out to be any option. */
  readonly vague: Placed[] = []

  /** The positions that follow an unlisted option. */
  afterUnlisted: Set<number> | undefined

  /** Whether the word at this position may be only the value of an unlisted option. */
  mayBeValue(position: number): boolean {
    return this.afterUnlisted?.has(position) === true
  }

  withRole(role: Role): Option[] {
    return this.options.filter(({ roles }) => roles.includes(role))
  }

  hasRole(role: Role): boolean {
    return this.options.some(({ roles }) => roles.includes(role))
  }

  named(...names: string[]): Option[] {
    return this.options.filter(({ name }) => names.includes(name))
  }

  has(...names: string[]): boolean {
    return this.options.some(({ name }) => names.includes(name))
  }

  valuesOf(...names: string[]): Placed[] {
    return this.named(...names).flatMap(({ value }) => value ?? [])
  }
}
