// What Reins remembers for an agent of any kind, beside its driver's own memory.
import type { Journal } from "./journal"

export function notesOf(journal: Journal, agentId: string): string {
  journal.flush()
  return journal.sql<string>("select notes from agents where id = ?").pluck().get(agentId) ?? ""
}

/** Inside a write. */
export function saveNotes(journal: Journal, agentId: string, notes: string): void {
  journal.sql("update agents set notes = ? where id = ?").run(notes, agentId)
}

/** Oldest first, and each only once. */
export const ownersWords = (journal: Journal, agentId: string): string[] =>
  journal
    .sql<string>("select text from owners_words where agent_id = ? order by rowid")
    .pluck()
    .all(agentId)

/** Inside a write. Words that are said again count as the latest. */
export function saveOwnersWords(journal: Journal, agentId: string, text: string): void {
  journal.sql("replace into owners_words select id, ? from agents where id = ?").run(text, agentId)
}

/** Inside a write. Whether there was anything to forget. */
export function forgetAll(journal: Journal, agentId: string): boolean {
  const statements = [
    "delete from memories where agent_id = ?",
    "delete from tasks where agent_id = ?",
    "delete from owners_words where agent_id = ?",
    "update agents set notes = '' where id = ? and notes != ''",
  ]
  return statements.filter((text) => journal.sql(text).run(agentId).changes > 0).length > 0
}
