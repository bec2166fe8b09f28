import type { Transaction } from "../core/transaction"
import { editRules } from "./edit"
import { listedRules, storedTerms, termsOf } from "./records"

const asPattern = (recipient: string) => recipient.replace(/[\\*?]/g, "\\$&")

/** The rules that name a recipient exactly go on naming it under its new name, with their hits. */
export async function renameRecipient(tx: Transaction, from: string, to: string): Promise<void> {
  const former = asPattern(from).toLowerCase()
  for (const agent of await tx.agents.ofAccount()) {
    if (agent.deleted) continue
    const rows = await tx.sql.once((db) =>
      listedRules(db, agent.key).selectAll().where("body", "like", '%"message_send"%'),
    )
    const naming = rows.filter((row) => {
      const { actionType, pattern } = termsOf(row)
      return actionType === "message_send" && pattern.trim().toLowerCase() === former
    })
    await editRules(tx, agent, async (edit) => {
      for (const row of naming) {
        const terms = { ...termsOf(row), pattern: asPattern(to) }
        await edit.put({ ...row, ...(await storedTerms(terms, tx.device)) })
      }
    })
  }
}
