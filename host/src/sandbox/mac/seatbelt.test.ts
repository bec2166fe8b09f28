import { spawn } from "node:child_process"
import { chmodSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { systemClock } from "@reins/protocol"
import { expect, it, onTestFinished } from "vitest"
import { ChangeStore } from "../../changes"
import { linesOf, writeTree } from "../../changes/tree.test-support"
import { temporaryFolder } from "../fixtures.test-support"
import { SANDBOX_LIMITS } from "../limits"
import { selfCheck } from "../self-check"
import { seatbeltProfile, type ProfilePlan } from "./profile"
import { Seatbelt } from "./seatbelt"

const HOUSE = "/Users/o/house"
const STATE = "/Users/o/Library/Application Support/reins"
const ROOT = `${STATE}/root`
const PLAN: ProfilePlan = {
  ...{ sees: "folders", shown: [HOUSE], root: ROOT, writable: [ROOT + HOUSE] },
  ...{ keys: [], namedKeys: [], stateFolder: STATE, proxyPort: 4000 },
}

const rulesOf = (plan: Partial<ProfilePlan>) =>
  seatbeltProfile({ ...PLAN, ...plan })
    .replaceAll("\n  ", " ")
    .split("\n")

it("denies by default, and opens only the proxy and the mirrors", () => {
  const rules = rulesOf({})
  expect(rules.slice(0, 2)).toEqual(["(version 1)", "(deny default)"])
  expect(rules.filter((rule) => rule.includes("network-outbound"))).toEqual([
    '(allow network-outbound (remote ip "localhost:4000"))',
    `(allow network-outbound (remote unix-socket (subpath "${ROOT}${HOUSE}")))`,
  ])
  expect(rules.filter((rule) => /^\(allow .*file-write\*/.test(rule))).toEqual([
    `(allow file-read* file-write* (subpath "${ROOT}${HOUSE}"))`,
  ])
  expect(rules).not.toContain("(allow file-read*)")
  expect(rulesOf({ sees: "everything" })).toContain("(allow file-read*)")
})

it("puts each exception after the rule that it overrides", () => {
  const rules = rulesOf({ namedKeys: [`${HOUSE}/.env`, `${STATE}/pairing.json`] })
  const order = [
    `(allow file-read* (subpath "${HOUSE}"))`,
    `(deny file-read* (subpath "${STATE}"))`,
    '(deny file-read* (regex #"/\\.[sS][sS][hH](/|$)")',
    `(allow file-read* (subpath "${HOUSE}/.env"))`,
    `(allow file-read* (subpath "${ROOT}"))`,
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

/** All of the macOS backend but `sandbox-exec`, whose stand-in confines nothing. */
function pretendMac(standIn = 'shift 2; exec "$@"') {
  // Not under /tmp, which is scratch to a command, and is /private/tmp on a Mac.
  const home = temporaryFolder("/var/tmp")
  const stateFolder = join(home, "Application Support")
  const [workFolder, scratch] = [join(stateFolder, "work"), join(stateFolder, "scratch")]
  writeTree(home, { "sandbox-exec": `#!/bin/sh\n${standIn}`, "house/a": "a", "Pictures/b": "b" })
  writeTree(stateFolder, { "work/": "", "scratch/": "" })
  chmodSync(join(home, "sandbox-exec"), 0o755)
  const changes = new ChangeStore({ stateFolder, clock: systemClock })
  const options = { stateFolder, workFolder, changes, limits: SANDBOX_LIMITS }
  const seatbelt = new Seatbelt(options, join(home, "sandbox-exec"))
  onTestFinished(async () => void (await Promise.all([seatbelt.close(), changes.close()])))
  const folder = join(home, "house")

  async function run(script: string, folders = [folder]) {
    let output = ""
    const result = await seatbelt.run(
      {
        ...{ argv: ["bash", "-c", script], cwd: folder, folders },
        ...{ sees: "folders", trial: true, signal: new AbortController().signal },
        spawn: (command, args) => ({ child: spawn(command, args), killTree: async () => {} }),
        connect: async () => null,
        onOutput: (text) => (output += text),
      },
      { folder, home, scratch, toolchains: [] },
    )
    return { ...result, output, lines: linesOf(result.held.list, home) }
  }
  return { home, folder, scratch, run, check: () => selfCheck(seatbelt, workFolder, changes) }
}

it("works in mirrors, shows the real paths, and gives mktemp a place in scratch", async () => {
  const { home, folder, scratch, run } = pretendMac()
  const { output, lines, held } = await run(
    `pwd -P; mv a ~/Pictures; d=$(mktemp -d); dirname $d $(mktemp -t x); echo $PWD > $TMPDIR/where`,
    [folder, join(home, "Pictures")],
  )
  expect([output, lines]).toEqual([`${folder}\n/tmp\n/tmp\n`, ["moved house/a > Pictures/a"]])
  expect(readFileSync(join(folder, "a"), "utf8")).toBe("a")
  await held.land({ agentId: "agent", callId: "call" })
  expect(readFileSync(join(home, "Pictures/a"), "utf8")).toBe("a")
  expect(readFileSync(join(scratch, "where"), "utf8")).toBe(`${folder}\n`)
})

it("takes a trial that spells out a place beside its folders to have looked there", async () => {
  const { home, run } = pretendMac()
  expect((await run("ls ~/Pictures 2>&-")).unseen).toEqual([join(home, "Pictures")])
  expect((await run("mkdir Pictures")).unseen).toEqual([])
})

it("fails the self-check if nothing is confined, or the profile is refused", async () => {
  expect(await pretendMac().check()).toEqual(expect.any(String))
  expect(await pretendMac("echo unbound variable >&2; exit 65").check()).toBe("unbound variable")
})
