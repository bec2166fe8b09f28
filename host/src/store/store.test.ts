import { copyFileSync, readFileSync } from "node:fs"
import { join } from "node:path"
import Sqlite from "better-sqlite3"
import { describe, expect, it } from "vitest"
import { RuleBook } from "../gate/rule-book"
import { openStore, readAgents } from "."
import { databasePath } from "./database"
import { scratchFolder } from "./scratch.test-support"

function firstFormat() {
  const home = scratchFolder()
  copyFileSync(join(import.meta.dirname, "fixtures/format-1.db"), databasePath(home))
  return home
}

describe("the host's store", () => {
  it("opens the first format whole", () => {
    const { journal, roster } = openStore(firstFormat())
    const [cook, photos] = roster.list()
    expect([cook, photos]).toMatchObject([
      { handle: "cook", state: "idle", definition: { driver: "household", model: "llama3" } },
      { handle: "photos", kind: "script", state: "stopped", definition: null },
    ])
    expect(roster.loadMemory(cook.id)).toEqual({ conversation: [] })

    const rules = new RuleBook({ journal, roster, clock: Date } as never)
    const action = { actionType: "shell_command", target: "git log" } as never
    expect(rules.read(cook.id, action, cook, new Map())).toMatchObject({
      verdict: "allow",
      ruleIds: ["rule-1"],
    })
    expect(rules.versions()).toEqual({ [cook.id]: 1, [photos.id]: 0 })
    expect(journal.setting("owner")).toEqual({ userId: "user-1", hostId: "host-1" })
    expect(journal.sql("select text from instructions").pluck().all()).toEqual(["Buy milk too"])
    expect(journal.sql("select id from pending_requests").pluck().all()).toEqual(["request-1"])
    const unsent = journal.sql("select body ->> 'type' from outbox").pluck().all()
    expect(unsent).toEqual(["agent", "agent", "agent", "step", "rules.applied", "message.receipt"])
    journal.close()
  })

  it("refuses a newer format, untouched", () => {
    const home = firstFormat()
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
