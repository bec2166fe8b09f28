import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { describe, expect, it } from "vitest"
import { household, scratchFolder, Site, STORES } from "../testing/site.test-support"
import { backupRelay } from "./backup"

const modesIn = (folder) => [
  ...new Set(readdirSync(folder).map((name) => statSync(join(folder, name)).mode & 0o777)),
]

describe.each(STORES)("a newer format on %s", (store) => {
  it("is refused untouched", async () => {
    const { site } = await household(store)
    await site.relay.close()
    await site.query("update format set version = 99")
    const contents = async () =>
      store === "sqlite"
        ? readFileSync(join(site.options.dataFolder, "relay.db"), "base64")
        : site.dump()
    const before = await contents()
    await expect(site.startRelay()).rejects.toThrow(/format 99.*left untouched/)
    expect(await contents()).toEqual(before)
  })
})

describe("the data folder", () => {
  it("is private to the user", async () => {
    const { site } = await household("sqlite", { lan: true, env: { REINS_BIND: "127.0.0.1" } })
    const { dataFolder } = site.options
    expect(readdirSync(dataFolder)).toEqual(
      expect.arrayContaining(["relay.db-wal", "authority.json"]),
    )
    expect([statSync(dataFolder).mode & 0o777, ...modesIn(dataFolder)]).toEqual([0o700, 0o600])
  })

  it("serves one relay at a time", async () => {
    const { site, owner } = await household("sqlite")
    await expect(site.startRelay()).rejects.toThrow("Another relay is already running")
    expect(await owner.agent("photos")).toMatchObject({ status: "running" })
  })

  it("names a damaged database, and leaves it as it is", async () => {
    const dataFolder = scratchFolder()
    const damaged = "This is not a database. ".repeat(100)
    writeFileSync(join(dataFolder, "relay.db"), damaged)
    await expect(Site.open("sqlite", { dataFolder })).rejects.toThrow(
      /relay\.db.*Restore it from a backup/,
    )
    expect(readFileSync(join(dataFolder, "relay.db"), "utf8")).toBe(damaged)
  })

  it("is backed up while the relay runs, into a folder that a relay can start on", async () => {
    const secured = { lan: true, env: { REINS_BIND: "127.0.0.1" } }
    const { site, owner, host } = await household("sqlite", secured)
    const request = await host.ask("photos", "ls")
    const dataFolder = join(scratchFolder(), "copy")
    await backupRelay(site.options.dataFolder, dataFolder)
    await owner.decide(request.id, { allow: true })
    await expect(backupRelay(site.options.dataFolder, dataFolder)).rejects.toThrow("already exists")
    expect(modesIn(dataFolder)).toEqual([0o600])

    const restored = await Site.open("sqlite", { ...secured, dataFolder })
    const again = await restored.signIn()
    expect(restored.relay.authority).toEqual(site.relay.authority)
    expect(await again.call("GET /requests/:id", request.id)).toEqual(request)
    expect(await again.agent("photos")).toMatchObject({ status: "offline", pendingCount: 1 })
  })
})
