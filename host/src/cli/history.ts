import { pagesOfHistory, writeHistory, type HistoryFormat } from "../history/export"
import { readPairing } from "../state/pairing-file"
import { reinsHome } from "../state/home"
import { readStore } from "../store"

export interface HistoryOptions {
  format: HistoryFormat
  requests?: boolean
}

export async function printHistory(name: string, options: HistoryOptions): Promise<void> {
  const home = reinsHome()
  const pairing = readPairing(home)
  if (!pairing) throw new Error("The relay keeps the history, and this computer is not paired.")
  const id = readStore(home, ({ roster }) => (roster.everNamed(name) ?? roster.named(name)).id)
  if (!id) throw new Error("This computer has no agents yet.")

  const list = options.requests ? "requests" : "steps"
  const pages = pagesOfHistory(pairing, id, list)
  await writeHistory(pages, list, options.format, process.stdout).catch(
    (error: NodeJS.ErrnoException) => {
      // A reader such as `head` has seen enough.
      if (error.code !== "EPIPE") throw error
    },
  )
}
