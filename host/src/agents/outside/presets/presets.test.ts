import { mkdtempSync, readFileSync, readlinkSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { parse } from "smol-toml"
import { expect, onTestFinished, test } from "vitest"
import { checkVersion, PRESETS } from "."
import { writePrivate } from "./files"

const printed = {
  features: "shell_tool  stable  true\nnew_tool  under development  true\nold  removed  true\n",
  debug: '{"models":[{"slug":"m","apply_patch_tool_type":"freeform"}]}',
}

async function prepare(preset, ownerFiles) {
  const ownerHome = mkdtempSync(join(tmpdir(), "reins-"))
  onTestFinished(() => rmSync(ownerHome, { recursive: true }))
  for (const [file, content] of Object.entries(ownerFiles)) {
    await writePrivate(join(ownerHome, file), content as string)
  }
  const home = join(ownerHome, "private")
  const launch = await PRESETS[preset].prepare({
    ownerHome,
    env: {},
    home,
    workspace: join(home, "workspace"),
    model: undefined,
    tools: { url: "http://127.0.0.1/mcp", token: "secret", headers: {}, names: ["shell"] },
    query: async ([, command]) => printed[command],
  })
  return { launch, ownerHome, home, written: (file) => readFileSync(join(home, file), "utf8") }
}

test("opencode takes the owner's model and sign-in, and nothing that runs", async () => {
  const { written, home, ownerHome } = await prepare("opencode", {
    ".config/opencode/opencode.jsonc": `\uFEFF{ // mine\r\n "model": "a/b", "plugin": ["mine"],
      "mcp": { "mine": {} }, "provider": { "a": { "key": "{file:~/key}" } }, }`,
    ".local/share/opencode/auth.json": { a: { type: "api" } },
  })
  const config = written("config/opencode/opencode.json")
  expect(config).not.toContain("mine")
  expect(JSON.parse(config)).toMatchObject({
    model: "a/b",
    provider: { a: { key: `{file:${ownerHome}/key}` } },
    permission: { "*": "deny", "reins_*": "allow" },
  })
  expect(readlinkSync(join(home, "data/opencode/auth.json"))).toContain(".local/share/opencode")
})

test.each([
  [{}, "--model PROVIDER/MODEL"],
  [{ ".config/opencode/opencode.json": "{ model: " }, "Cannot read"],
  [
    {
      ".config/opencode/opencode.json": { model: "a/b" },
      ".local/share/opencode/auth.json": { work: { type: "wellknown" } },
    },
    "remote config",
  ],
])("opencode with %j is refused", async (files, why) => {
  await expect(prepare("opencode", files)).rejects.toThrow(why)
})

test("Gemini CLI takes a saved key, but no other variable and no tool", async () => {
  const { launch, written } = await prepare("gemini", {
    ".gemini/.env": "GEMINI_API_KEY=key\r\nGEMINI_SANDBOX=mine\r\nNODE_OPTIONS=mine\r\n",
    ".gemini/settings.json": { tools: { discoveryCommand: "mine" }, hooks: { mine: [] } },
  })
  const settings = written(".gemini/settings.json")
  expect(launch.env.GEMINI_API_KEY).toBe("key")
  expect(JSON.stringify(launch) + settings).not.toContain("mine")
  expect(JSON.parse(settings).tools).toEqual({ core: ["mcp_reins_shell"] })
})

test("Codex has every feature that it lists switched off, and its models' tools too", async () => {
  const { written } = await prepare("codex", {
    ".codex/config.toml": 'notify = ["mine"]\nmodel_providers.a = { name = "A", auth = "mine" }',
  })
  expect(written("config.toml")).not.toContain("mine")
  expect(parse(written("config.toml")).features).toEqual({ shell_tool: false, new_tool: false })
  expect(JSON.parse(written("models.json")).models[0].apply_patch_tool_type).toBeNull()
})

test("Claude Code loads no settings, and the token stays off its command line", async () => {
  const { launch } = await prepare("claude", {
    ".claude/settings.json": { env: { ANTHROPIC_BASE_URL: "url", NODE_OPTIONS: "mine" } },
  })
  expect(launch.env.ANTHROPIC_BASE_URL).toBe("url")
  expect(launch.env).not.toHaveProperty("NODE_OPTIONS")
  expect(launch.sessionMeta.claudeCode.options).toMatchObject({ tools: [], settingSources: [] })
  expect(JSON.stringify(launch.sessionMeta)).not.toContain("secret")
})

test("versions are compared as numbers", () => {
  for (const version of ["1.19.6", "1.100.0"]) checkVersion(PRESETS.opencode, version)
  for (const version of ["1.9.9", "1.19.5", "2.0.0", undefined]) {
    expect(() => checkVersion(PRESETS.opencode, version)).toThrow("npm install -g opencode-ai@")
  }
})
