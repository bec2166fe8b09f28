import { describe, expect, it } from "vitest"
import { household, STORES } from "../testing/site.test-support"

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index)
const seqsOn = (phone) => phone.all("step").map(({ step }) => step.seq)
const resume = (lastSeq) => ({ type: "resume", agentId: "photos", lastSeq })

describe.each(STORES)("transcripts on %s", (store) => {
  it("sends every step once and in order to phones that join while steps arrive", async () => {
    const { owner, host, phone } = await household(store)
    const followers = []
    for (let round = 0; round < 30; round++) {
      const steps = range(1, 100).map(() => host.step("photos", "x"))
      const sent = host.emit(...steps, ...steps.slice(0, 10))
      if (round % 6 === 0) {
        const follower = await owner.connect()
        follower.send(resume(round))
        followers.push({ follower, from: round + 1 })
      }
      await sent
    }
    for (const { follower, from } of followers) {
      await follower.next("step", ({ step }) => step.seq === 3000)
      expect(seqsOn(follower)).toEqual(range(from, 3000))
    }
    expect(seqsOn(phone)).toEqual([])
  })

  it("passes drafts to followers without storing them, until they unfollow", async () => {
    const { owner, host, phone } = await household(store)
    const first = host.step("photos", "one")
    await host.emit(first)
    phone.send(resume(0))
    expect(await phone.next("step")).toEqual(first)
    const draft = { type: "step.draft", agentId: "photos", text: "Thinki" }
    await expect
      .poll(() => (host.link.send(draft), phone.all("step.draft")[0]), { timeout: 30_000 })
      .toEqual(draft)

    phone.send([
      { type: "unfollow", agentId: "photos" },
      { type: "stop", agentId: "nobody" },
    ])
    await phone.next("error")
    await host.emit(host.step("photos", "two"))
    await host.ask("photos", "ls")
    await phone.next("request.new")
    expect(seqsOn(phone)).toEqual([1])
    expect((await owner.call("GET /agents/:id/steps", "photos")).items).toHaveLength(2)
  })

  it("serves a phone that stopped reading from the database, with requests going first", async () => {
    const { host, phone } = await household(store)
    phone.send(resume(0))
    await host.emit(host.step("photos", "first"))
    await phone.next("step")
    phone.socket.pause()
    // 40 MB: a relay that queued it all would have cut this phone off.
    for (let round = 0; round < 20; round++)
      await host.emit(...range(1, 100).map(() => host.step("photos", "x".repeat(20_000))))
    await host.ask("photos", "ls")
    phone.socket.resume()
    await phone.next("step", ({ step }) => step.seq === 2001)
    expect(seqsOn(phone)).toEqual(range(1, 2001))
    expect(phone.frames.findIndex(({ type }) => type === "request.new")).toBeLessThan(1000)
  })

  it("pages, filters and searches in both directions", async () => {
    const { owner, host } = await household(store)
    const texts = {
      1: "Größe ÄPFEL",
      2001: 'say "100%_done"\n',
      2002: "äpfel",
      4002: "Äpfel",
      4500: "ЯБЛОКО",
      4501: "100x-done",
    }
    await host.emit(
      ...range(1, 5000).map((seq) =>
        host.step("photos", texts[seq] ?? "plain", { kind: seq % 2 ? "thought" : "output" }),
      ),
    )
    async function seqs(filter) {
      const found = []
      for (let cursor = ""; cursor !== null;) {
        const { items, next } = await owner.call("GET /agents/:id/steps", "photos", {
          limit: 1000,
          ...filter,
          cursor,
        })
        found.push(...items.map(({ seq }) => seq))
        cursor = next
      }
      return found
    }

    expect(await seqs({})).toEqual(range(1, 5000))
    expect(await seqs({ order: "desc", kind: "output" })).toEqual(
      range(1, 2500)
        .map((n) => n * 2)
        .reverse(),
    )
    expect(await seqs({ search: " äPFEL ", limit: 2 })).toEqual([1, 2002, 4002])
    expect(await seqs({ search: "äpfel", order: "desc", kind: "output" })).toEqual([4002, 2002])
    expect(await seqs({ search: "яблоко" })).toEqual([4500])
    expect(await seqs({ search: '"100%_DONE"' })).toEqual([2001])
    expect(await seqs({ search: "100%_done" })).toEqual([2001])
    expect(await seqs({ search: "PLAIN", order: "desc" })).toHaveLength(4994)
    // A field's name or another field's value is not the step's text.
    expect(await seqs({ search: "thought" })).toEqual([])
    await expect(
      owner.call("GET /agents/:id/steps", "photos", { cursor: "x" }),
    ).rejects.toMatchObject({ code: "bad_input" })
  })
})
