import { expect, test } from "vitest"
import { serviceEnvironment } from "./service-environment"

const SETTINGS = ["PATH", "LANG", "NODE_EXTRA_CA_CERTS", "https_proxy"]
const KEYS = ["ANTHROPIC_API_KEY", "GEMINI_API_KEY", "OPENAI_API_KEY", "HOUSE_KEY", "SHOP_TOKEN"]
const env = Object.fromEntries([...SETTINGS, ...KEYS, "GITHUB_TOKEN"].map((name) => [name, "x"]))
const preset = (name) => ({ driver: "preset", preset: name })

test.each([
  [preset("claude"), ["ANTHROPIC_API_KEY"]],
  [preset("gemini"), ["GEMINI_API_KEY"]],
  [preset("codex"), KEYS.slice(0, 3)],
  [preset("opencode"), KEYS.slice(0, 3)],
  [
    {
      driver: "household",
      keyVariable: "HOUSE_KEY",
      mcpServers: { shop: { env: { T: "${SHOP_TOKEN}" } } },
    },
    ["HOUSE_KEY", "SHOP_TOKEN"],
  ],
])("a service keeps the settings and the keys that its agents use (%#)", (definition, keys) => {
  expect(Object.keys(serviceEnvironment(env, [definition as never]))).toEqual([
    ...SETTINGS,
    ...keys,
  ])
})
