import type { ChangeStore } from "../changes"
import type { RuleBook } from "../gate/rule-book"
import type { HostClock } from "../link/host-clock"
import type { Outbox } from "../link/outbox"
import type { RelayLink } from "../link/relay-link"
import type { Sandboxes } from "../sandbox"
import type { Vault } from "../state/vault"
import type { Journal } from "../store/journal"
import type { Roster } from "../store/roster"

/** The parts of the daemon that all runs share. */
export interface Services {
  stateFolder: string
  /** The user's home folder. */
  home: string
  env: NodeJS.ProcessEnv
  clock: HostClock
  journal: Journal
  roster: Roster
  rules: RuleBook
  outbox: Outbox
  link: RelayLink
  changes: ChangeStore
  sandboxes: Sandboxes
  vault: Vault
}
