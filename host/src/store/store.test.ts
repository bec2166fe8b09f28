import { copyFileSync, cpSync, readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import Sqlite from "better-sqlite3"
import { describe, expect, it, onTestFinished } from "vitest"
import { RuleBook } from "../gate/rule-book"
import { openStore, readAgents } from "."
import { databasePath } from "./database"
import { unreadInstructions } from "./instructions"
import { irreversibleCalls } from "./irreversible-calls"
import { openQuestions } from "./questions"
import { schedulesOf } from "./schedules"
import { scratchFolder } from "./scratch.test-support"

function storeOfFormat(format: number) {
  const home = scratchFolder()
  copyFileSync(join(import.meta.dirname, `fixtures/format-${format}.db`), databasePath(home))
  return home
}

describe("the host's store", () => {
  it("opens the first format whole", () => {
    const { journal, roster } = openStore(storeOfFormat(1))
    const [cook, photos] = roster.list()
    expect([cook, photos]).toMatchObject([
      { handle: "cook", state: "idle", definition: { driver: "household", model: "llama3" } },
      { handle: "photos", kind: "script", state: "stopped", definition: null },
    ])
    expect(roster.loadMemory(cook.id)).toEqual({ conversation: [] })

    const rules = new RuleBook({ journal, roster })
    expect(rules.rulesOf(cook.id)).toMatchObject([{ id: "rule-1", pattern: "git *" }])
    expect(rules.versions()).toEqual({ [cook.id]: 1, [photos.id]: 0 })
    expect(journal.setting("owner")).toEqual({ userId: "user-1", hostId: "host-1" })
    expect(journal.sql("select text from instructions").pluck().all()).toEqual(["Buy milk too"])
    expect(journal.sql("select id from pending_requests").pluck().all()).toEqual(["request-1"])
    const unsent = journal.sql("select body ->> 'type' from outbox").pluck().all()
    expect(unsent).toEqual(["agent", "agent", "agent", "step", "rules.applied", "message.receipt"])
    journal.close()
  })

  it("opens the second format whole", () => {
    const { journal, roster } = openStore(storeOfFormat(2))
    const [bills] = roster.list()
    expect(bills).toMatchObject({
      result: "failed",
      attention: { kind: "failed" },
      bySchedule: true,
    })
    expect(unreadInstructions(journal, bills.id)).toMatchObject([
      { text: "File this", files: ["/home/owner/Bills/receipt.jpg"], device: { name: "Phone" } },
      { text: "Not that one", kind: "note" },
    ])
    expect(openQuestions(journal)).toMatchObject([{ choices: ["March", "April"] }])
    expect(schedulesOf(journal)).toMatchObject([
      { cron: "0 18 * * 5", paused: true, last: { outcome: "late" } },
    ])
    expect(irreversibleCalls(journal, bills.id, { runId: "run-1" })).toEqual(["lp bill.pdf"])
    journal.close()
  })

  it("finishes erasing what a killed daemon had deleted", async () => {
    const home = scratchFolder()
    const killed = openStore(home)
    killed.journal.commit(() => {
      const id = killed.roster.enrol("diary", 0)
      killed.roster.saveMemory(id, JSON.stringify("a secret"))
    })
    killed.journal.commit(() => killed.roster.erase(killed.roster.named("diary").id))
    const copy = scratchFolder()
    cpSync(home, copy, { recursive: true })
    killed.journal.close()
    const holdsIt = () =>
      readdirSync(copy).some((name) => readFileSync(join(copy, name)).includes("a secret"))
    expect(holdsIt()).toBe(true)

    const { journal } = openStore(copy)
    onTestFinished(() => journal.close())
    journal.scrubSoon()
    await expect.poll(holdsIt, { timeout: 30_000 }).toBe(false)
  })

  it("refuses a newer format, untouched", () => {
    const home = storeOfFormat(1)
    new Sqlite(databasePath(home)).exec("pragma user_version = 999").close()
    const before = readFileSync(databasePath(home))
    expect(() => readAgents(home)).toThrow("format 999, from a newer Reins")
    expect(readFileSync(databasePath(home)).equals(before)).toBe(true)
  })

  it("keeps neither a change nor its event when the write fails, and keeps what was queued", () => {
    const { journal, roster } = openStore(scratchFolder())
    journal.later(() => roster.update(roster.enrol("queued", 0)))
    expect(() =>
      journal.commit(() => {
        roster.update(roster.enrol("failed", 0))
        throw new Error("No room")
      }),
    ).toThrow("No room")
    journal.flush()
    expect(roster.list()).toMatchObject([{ handle: "queued" }])
    expect(journal.sql("select body ->> '$.agent.handle' from outbox").pluck().all()).toEqual([
      "queued",
    ])
    journal.close()
  })
})
