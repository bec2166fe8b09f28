import { spawn } from "node:child_process"
import { chmodSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { expect, it } from "vitest"
import { writeTree } from "../../changes/tree.test-support"
import { temporaryFolder } from "../fixtures.test-support"
import { selfCheck } from "../self-check"
import { TRIAL_LIMITS } from "../trial-limits"
import { seatbeltProfile, type ProfilePlan } from "./profile"
import { Seatbelt } from "./seatbelt"

const HOUSE = "/Users/o/house"
const STATE = "/Users/o/Library/Application Support/reins"
const PLAN: ProfilePlan = {
  ...{ sees: "folders", shown: [HOUSE], writable: [HOUSE], scratch: `${STATE}/scratch` },
  ...{ keys: [], namedKeys: [], stateFolder: STATE, proxyPort: 4000 },
}

const rulesOf = (plan: Partial<ProfilePlan>) =>
  seatbeltProfile({ ...PLAN, ...plan })
    .replaceAll("\n  ", " ")
    .split("\n")

it("denies by default, opens only the proxy, and has no rule that matches every write", () => {
  const rules = rulesOf({ writable: [] })
  expect(rules.slice(0, 2)).toEqual(["(version 1)", "(deny default)"])
  expect(rules.filter((rule) => rule.includes("network"))).toEqual([
    '(allow network-outbound (remote ip "localhost:4000"))',
  ])
  expect(rules.filter((rule) => /^\(allow .*file-write\*/.test(rule))).toEqual([
    `(allow file-read* file-write* (subpath "${STATE}/scratch"))`,
  ])
  expect(rules).not.toContain("(allow file-read*)")
  expect(rulesOf({ sees: "everything" })).toContain("(allow file-read*)")
})

it("puts each exception after the rule that it overrides", () => {
  const rules = rulesOf({ namedKeys: [`${HOUSE}/.env`, `${STATE}/pairing.json`] })
  const order = [
    `(allow file-read* file-write* (subpath "${HOUSE}"))`,
    `(deny file-read* file-write* (subpath "${STATE}"))`,
    `(allow file-read* file-write* (subpath "${STATE}/scratch"))`,
    '(deny file-read* file-write* (regex #"/\\.[sS][sS][hH](/|$)")',
    `(allow file-read* file-write* (subpath "${HOUSE}/.env"))`,
  ].map((start) => rules.findIndex((rule) => rule.startsWith(start)))
  expect(order).not.toContain(-1)
  expect(order).toEqual(order.toSorted((a, b) => a - b))
  expect(rules.join()).not.toContain("pairing.json")
})

it("keeps a folder's name as text", () => {
  expect(rulesOf({ writable: ['/a")) (allow default) \\'] })).toContain(
    '(allow file-read* file-write* (subpath "/a\\")) (allow default) \\\\"))',
  )
})

/** Stands in for sandbox-exec: it saves the profile, and confines nothing. */
function pretendMac() {
  const root = temporaryFolder()
  const script = `#!/bin/sh\nprintf %s "$2" > ${root}/profile; shift 2; exec "$@"`
  writeTree(root, { "sandbox-exec": script, "house/": "", "state/scratch/": "" })
  chmodSync(join(root, "sandbox-exec"), 0o755)
  return {
    root,
    seatbelt: new Seatbelt(join(root, "state"), TRIAL_LIMITS, join(root, "sandbox-exec")),
  }
}

it("runs a trial with its folders read-only, and with scratch as TMPDIR", async () => {
  const { root, seatbelt } = pretendMac()
  const [folder, scratch] = [join(root, "house"), join(root, "state/scratch")]
  let output = ""
  const { exitCode } = await seatbelt.run(
    {
      ...{ argv: ["sh", "-c", "pwd; echo $TMPDIR >&2; exit 3"], cwd: folder, folders: [folder] },
      ...{ sees: "folders", trial: true, signal: new AbortController().signal },
      spawn: (command, args) => ({ child: spawn(command, args), killTree: async () => {} }),
      connect: async () => null,
      onOutput: (text) => (output += text),
    },
    { folder, home: root, scratch, toolchains: [] },
  )
  expect([exitCode, output]).toEqual([3, `${folder}\n${scratch}\n`])
  expect(readFileSync(join(root, "profile"), "utf8")).not.toContain(
    `file-write*\n  (subpath "${folder}")`,
  )
})

it("fails the self-check if nothing is confined", async () => {
  const { root, seatbelt } = pretendMac()
  expect(await selfCheck(seatbelt, join(root, "state"))).toEqual(expect.any(String))
})
