import { pagesOfHistory, writeHistory, type HistoryFormat } from "../history/export"
import { readPairing } from "../state/pairing-file"
import { reinsHome } from "../state/home"
import { openStore } from "../store"

export interface HistoryOptions {
  format: HistoryFormat
  requests?: boolean
}

export async function printHistory(name: string, options: HistoryOptions): Promise<void> {
  const home = reinsHome()
  const pairing = readPairing(home)
  if (!pairing) throw new Error("The relay keeps the history, and this computer is not paired.")
  const { journal, roster } = openStore(home)
  const { id } = roster.everNamed(name) ?? roster.named(name)
  journal.close()

  const list = options.requests ? "requests" : "steps"
  const pages = pagesOfHistory(pairing, id, list)
  await writeHistory(pages, list, options.format, process.stdout).catch(
    (error: NodeJS.ErrnoException) => {
      // A reader such as `head` has seen enough.
      if (error.code !== "EPIPE") throw error
    },
  )
}
