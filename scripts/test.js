// Sets up, then runs every check and test. Arguments choose stages: `npm test -- lint browser`.
import { spawnSync } from "node:child_process"
import { existsSync, readFileSync, rmSync } from "node:fs"
import { join } from "node:path"
import { ensureChromium } from "./lib/chromium.js"
import { setUp } from "./lib/setup.js"
import { quietExpo, root } from "./lib/steps.js"

const postgres = process.env.TEST_DATABASE_URL
const report = join(root, ".cache/test-report.json")
const phone = join(root, "phone")

const vitest = ["vitest", "run", "--reporter=default", "--reporter=json", `--outputFile=${report}`]
const jestCounts = (result) => [result.numPassedTests, result.numFailedTests]
const playwrightCounts = ({ stats }) => [stats.expected, stats.unexpected]

const stages = [
  { name: "lint", command: ["eslint", ".", "--max-warnings=0"] },
  {
    name: "lint",
    command: ["depcruise", "protocol", "rules", "disk", "relay", "host", "phone/app"],
  },
  { name: "lint", command: ["knip", "--no-progress"] },
  { name: "format", command: ["prettier", "--check", "."] },
  ...["protocol", "rules", "disk", "relay", "host", "phone", "bench"].map((part) => ({
    name: "types",
    command: ["tsc", "-p", part],
  })),
  { name: "node", command: vitest, counts: jestCounts },
  {
    name: "mirror",
    command: [...vitest, "--config=e2e/mirror/vitest.config.ts"],
    counts: jestCounts,
  },
  postgres && {
    name: "postgres",
    command: [...vitest, "e2e/integration"],
    env: { E2E_DATABASE_URL: postgres },
    counts: jestCounts,
  },
  {
    name: "phone",
    command: ["jest", "--json", `--outputFile=${report}`],
    cwd: phone,
    counts: jestCounts,
  },
  {
    name: "native",
    command: [...vitest, "--config=e2e/native/vitest.config.ts"],
    counts: jestCounts,
  },
  {
    name: "browser",
    command: ["playwright", "test", "--config=e2e/playwright.config.ts", "--reporter=list,json"],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
    counts: playwrightCounts,
  },
].filter(Boolean)

/** A check without tests of its own counts as one. */
function runStage({ name, command, cwd = root, env, counts }) {
  console.log(`\n→ ${name}: ${command.slice(0, 3).join(" ")}`)
  rmSync(report, { force: true })
  const { status } = spawnSync("npx", ["--no", "--", ...command], {
    cwd,
    env: { ...process.env, ...quietExpo, ...env },
    stdio: ["ignore", "inherit", "inherit"],
  })
  const [passed, failed] =
    counts && existsSync(report)
      ? counts(JSON.parse(readFileSync(report, "utf8")))
      : [Number(status === 0), 0]
  return { name, passed, failed: Math.max(failed, Number(status !== 0)) }
}

const wanted = process.argv.slice(2)
const unknown = wanted.find((name) => !stages.some((stage) => stage.name === name))
if (unknown) {
  const names = [...new Set(stages.map(({ name }) => name))]
  console.error(`No stage is called ${unknown}. Choose from: ${names.join(", ")}`)
  process.exit(2)
}

await setUp()
ensureChromium()

const results = stages.filter(({ name }) => !wanted.length || wanted.includes(name)).map(runStage)
const total = (field) => results.reduce((sum, result) => sum + result[field], 0)

console.log()
for (const { name, failed } of results) if (failed) console.log(`Failed: ${name}`)
if (!postgres) console.log("Ran without PostgreSQL. Set TEST_DATABASE_URL to test on it too.")
console.log(`${total("passed")} passed, ${total("failed")} failed`)
process.exitCode = total("failed") === 0 ? 0 : 1
