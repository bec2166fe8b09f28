import { mkdirSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { brotliCompressSync } from "node:zlib"
import { describe, expect, it } from "vitest"
import { scratchFolder, Site } from "../testing/site.test-support"

const SCRIPT = "/static/index-0123456789abcdef0123456789abcdef.js"
const AS_PAGE = { headers: { accept: "text/html,*/*" } }

async function serveApp() {
  const root = scratchFolder()
  const webFolder = join(root, "web")
  mkdirSync(join(webFolder, "static"), { recursive: true })
  const files = {
    "index.html": "<p>App",
    "sw.js": "worker",
    "reader.wasm": "",
    [SCRIPT]: "plain",
    [`${SCRIPT}.br`]: brotliCompressSync("packed"),
    "../outside": "hidden",
  }
  for (const [name, content] of Object.entries(files)) writeFileSync(join(webFolder, name), content)
  const site = await Site.open("sqlite", { webFolder })
  return (path, options) => fetch(site.url + path, options)
}

describe("the web app", () => {
  it("is the answer to every page, under a strict policy, and is never cached blindly", async () => {
    const get = await serveApp()
    for (const path of ["/", "/inbox", "/agents", "/agents/a/rules", "/requests/r"]) {
      const page = await get(path, AS_PAGE)
      expect([path, page.status, await page.text(), page.headers.get("cache-control")]).toEqual([
        path,
        200,
        "<p>App",
        "no-cache",
      ])
      expect(page.headers.get("content-security-policy")).toMatch(
        /default-src 'none'; script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/,
      )
    }
    expect((await get("/sw.js")).headers.get("cache-control")).toBe("no-cache")
    expect((await get("/reader.wasm")).headers.get("content-type")).toBe("application/wasm")
  })

  it("has its hashed files cached for good, compressed where the browser can take it", async () => {
    const get = await serveApp()
    const packed = await get(SCRIPT, { headers: { "accept-encoding": "br, gzip" } })
    expect(await packed.text()).toBe("packed")
    expect(Object.fromEntries(packed.headers)).toMatchObject({
      "cache-control": expect.stringContaining("immutable"),
      "content-type": expect.stringContaining("javascript"),
      vary: expect.stringContaining("accept-encoding"),
    })
    expect(await (await get(SCRIPT, { headers: { "accept-encoding": "gzip" } })).text()).toBe(
      "plain",
    )
  })

  it("does not stand in for a missing file or the API, or reach outside its folder", async () => {
    const get = await serveApp()
    for (const path of [SCRIPT.replace("0123", "3210"), "/..%2Foutside", "/%00", "/%", "/agents"]) {
      const response = await get(path)
      expect(await response.json(), path).toEqual({
        code: expect.stringMatching(/not_found|bad_input|unauthorized/),
        message: expect.any(String),
      })
      expect(response.headers.get("cache-control") ?? "").not.toContain("immutable")
    }
  })

  it("may be missing, and the API still answers", async () => {
    const site = await Site.open("sqlite", { webFolder: join(scratchFolder(), "unbuilt") })
    expect((await fetch(`${site.url}/agents`, AS_PAGE)).status).toBe(404)
    expect((await fetch(`${site.url}/health`)).status).toBe(200)
  })
})

describe("the server", () => {
  it("reads JSON with a byte order mark, and names what is wrong with any other body", async () => {
    const site = await Site.open("sqlite")
    const post = async (body, type = "application/json") =>
      (
        await fetch(`${site.url}/auth/code`, {
          method: "POST",
          body,
          headers: { "content-type": type },
        })
      ).json()
    const valid = '{"email":"a@example.com"}\r\n'
    expect(await post(`\ufeff${valid}`)).toEqual({ sentBy: "terminal" })
    expect(await post(valid, "text/plain")).toMatchObject({
      code: "bad_input",
      message: expect.stringContaining("application/json"),
    })
    expect(await post("{")).toMatchObject({
      code: "bad_input",
      message: expect.stringContaining("JSON"),
    })
    expect(await post('{"email":"a"}')).toEqual({
      code: "bad_input",
      message: "email: Enter a valid email address",
    })
  })

  it("names a port in use or a wrong setting, and frees its folder", async () => {
    const { relay } = await Site.open("sqlite")
    const dataFolder = scratchFolder()
    await expect(Site.open("sqlite", { dataFolder, port: relay.port })).rejects.toMatchObject({
      code: "EADDRINUSE",
    })
    for (const name of [
      "SMTP_URL",
      "REINS_PUSH_URL",
      "REINS_SIGN_IN_RATE",
      "REINS_TLS_CERT",
      "REINS_BIND",
      "REINS_TRUST_PROXY",
    ]) {
      await expect(
        Site.open("sqlite", { dataFolder, env: { [name]: "nonsense" } }),
      ).rejects.toThrow(name)
    }
    await Site.open("sqlite", { dataFolder })
  })
})
