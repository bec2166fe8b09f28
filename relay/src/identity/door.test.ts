import { once } from "node:events"
import { text } from "node:stream/consumers"
import { SMTPServer } from "smtp-server"
import { describe, expect, it, onTestFinished, vi } from "vitest"
import { Keeper } from "../keeper/keeper"
import { Owner, Site, STORES } from "../testing/site.test-support"

const [OWNER, PARTNER, STRANGER] = ["owner", "partner", "stranger"].map((n) => `${n}@example.com`)

/** A relay behind one proxy, that mails through a real SMTP server on loopback. */
async function setUp(store, env = {}) {
  const mails = []
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo[0].address, body: await text(stream) })
      done()
    },
  })
  await once(smtp.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => smtp.close())
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`
  const site = await Site.open(store, { env: { SMTP_URL, REINS_TRUST_PROXY: "1", ...env } })

  async function post(path, body, from) {
    const response = await fetch(site.url + path, {
      method: "POST",
      headers: { "content-type": "application/json", ...(from && { "x-forwarded-for": from }) },
      body: JSON.stringify(body),
    })
    return { status: response.status, ...(await response.json()) }
  }
  const ask = (email, from) => post("/auth/code", { email }, from)
  const verify = (email, code, from) => post("/auth/verify", { email, code }, from)
  const codeFor = (email) =>
    /code is (\d{6})/.exec(mails.findLast(({ to }) => to === email)?.body)?.[1]
  async function signIn(email, from) {
    await ask(email, from)
    return verify(email, codeFor(email) ?? "000000", from)
  }
  return { site, smtp, mails, ask, verify, codeFor, signIn }
}

describe.each(STORES)("a relay that sends mail, on %s", (store) => {
  it("takes its first account, and then only addresses that its keeper lists", async () => {
    const { site, mails, signIn } = await setUp(store, {
      REINS_SIGN_UP: "Aunt@example.com, b@c.de",
    })
    expect((await signIn(OWNER)).status).toBe(200)
    expect((await signIn(PARTNER)).code).toBe("wrong_code")
    expect(mails.map(({ to }) => to)).toEqual([OWNER])
    expect((await signIn("aunt@example.com")).status).toBe(200)

    const keeper = await Keeper.open(site.options.dataFolder, site.options.env)
    onTestFinished(() => keeper.close())
    await expect(keeper.invite("partner")).rejects.toThrow("Enter a valid email address")
    await keeper.invite(" Partner@Example.com")
    expect((await signIn(PARTNER)).status).toBe(200)
    expect(await keeper.uninvite(PARTNER)).toBe(true)
    expect((await signIn(PARTNER)).status).toBe(200)
    expect(await keeper.addresses()).toEqual({
      accounts: ["aunt@example.com", OWNER, PARTNER],
      invited: [],
    })
  })

  it("gives the first place to one of two who race for it, and stays closed after a deletion", async () => {
    const { site, mails, ask, verify, codeFor, signIn } = await setUp(store)
    await Promise.all([ask(OWNER), ask(STRANGER)])
    const owner = new Owner(site.url, (await verify(OWNER, codeFor(OWNER))).token)
    expect((await verify(STRANGER, codeFor(STRANGER))).code).toBe("forbidden")

    await owner.call("POST /me/delete-code")
    expect(mails.at(-1).body).toContain("It deletes your account for good.")
    await owner.call("DELETE /me", "", { code: codeFor(OWNER) })
    expect((await signIn(PARTNER)).code).toBe("wrong_code")
    expect((await signIn(OWNER)).status).toBe(200)
  })

  it("is open to anyone when told so", async () => {
    const { signIn } = await setUp(store, { REINS_SIGN_UP: "anyone" })
    expect([(await signIn(OWNER)).status, (await signIn(STRANGER)).status]).toEqual([200, 200])
  })

  it("answers an unknown address exactly as a known one", async () => {
    const { smtp, ask, verify, codeFor, signIn } = await setUp(store, { REINS_SIGN_IN_RATE: "16" })
    await signIn(OWNER)
    async function probe(email) {
      const answers = [await verify(email, "000000"), await ask(email)]
      const wrong = codeFor(email) === "000000" ? "000001" : "000000"
      for (let n = 0; n < 6; n++) answers.push(await verify(email, wrong))
      for (let n = 0; n < 4; n++) answers.push(await ask(email))
      return answers
    }
    const known = await probe(OWNER)
    expect(known.at(-1).code).toBe("rate_limited")
    expect((await probe(STRANGER)).slice(0, -1)).toEqual(known.slice(0, -1))
    expect(await ask(STRANGER, "192.168.0.9")).toEqual(known.at(-1))

    const logged = vi.spyOn(console, "error").mockImplementation(() => {})
    onTestFinished(() => logged.mockRestore())
    await new Promise((closed) => smtp.close(closed))
    expect((await ask(PARTNER)).code).toBe("unavailable")
  })

  it("lets no stranger use up or spoil the owner's codes", async () => {
    const { ask, verify, codeFor, signIn } = await setUp(store, { REINS_SIGN_IN_RATE: "8" })
    // Only ever a header's text: nothing is sent to either.
    const [home, afar] = ["93.184.215.14", "93.184.215.15"]
    await signIn(OWNER, home)
    await ask(OWNER, home)
    const code = codeFor(OWNER)
    for (let n = 0; n < 2; n++) await ask(OWNER, afar)
    expect((await ask(OWNER, afar)).code).toBe("rate_limited")
    for (let n = 0; n < 6; n++) await verify(OWNER, "000000", afar)
    expect((await verify(OWNER, code, home)).status).toBe(200)
    expect((await signIn(OWNER)).status).toBe(200)
  })
})
