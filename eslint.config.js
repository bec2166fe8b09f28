import expo from "eslint-config-expo/flat.js"
import { defineConfig, globalIgnores } from "eslint/config"
import typescript from "typescript-eslint"

const forbid = (files, group, message) => ({
  files,
  ignores: ["**/*.test.*", "**/*.test-support.*"],
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
})
const part = (name) => [
  `@reins/${name}`,
  `@reins/${name}/*`,
  `**/${name}/src/**`,
  `**/${name}/app/**`,
]
const APART = "phone, relay and host never import each other."

export default defineConfig(
  globalIgnores(["**/dist", "**/.cache", "**/.expo", "**/test-results", "phone/{ios,android}"]),
  { files: ["phone/**"], extends: [expo], rules: { "no-console": "error" } },
  { files: ["phone/scripts/**"], rules: { "no-console": "off" } },
  // TypeScript resolves imports, the `@/` alias and platform twins included.
  { files: ["phone/**"], rules: { "import/no-unresolved": "off" } },
  { ignores: ["phone/**"], extends: [typescript.configs.recommended] },
  {
    files: ["{protocol,rules,disk,relay,host}/src/**/*.ts"],
    ignores: ["**/*.test.ts"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  forbid(["phone/**"], [...part("relay"), ...part("host"), ...part("disk")], APART),
  forbid(["relay/**"], [...part("phone"), ...part("host")], APART),
  forbid(["host/**"], [...part("phone"), ...part("relay")], APART),
  forbid(
    ["host/src/cli/serve-relay.ts"],
    [...part("phone"), "@reins/relay/*", "**/relay/src/**"],
    "The CLI starts the relay through its one entry point.",
  ),
  forbid(
    ["{protocol,rules}/**"],
    ["node:*", "react", "react-*", ...["phone", "disk", "relay", "host"].flatMap(part)],
    "protocol and rules run everywhere, so they use nothing of Node or React.",
  ),
)
