import { chmodSync, mkdirSync, readdirSync, symlinkSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { sandboxReportSchema } from "@reins/protocol"
import { expect, it } from "vitest"
import which from "which"
import { asEachUser } from "../changes/users.test-support"
import { checkSandbox } from "."
import { computerWith, temporaryFolder } from "./fixtures.test-support"
import { diagnose } from "./linux/diagnose"
import { TOOL_NAMES } from "./linux/lane"

/** The report of a computer on which some programs are missing, or are these scripts instead. */
async function reportWith(programs: Record<string, string | null>) {
  const root = temporaryFolder()
  const PATH = join(root, "bin")
  mkdirSync(PATH)
  for (const name of new Set([...TOOL_NAMES, ...Object.keys(programs)])) {
    const [path, script] = [join(PATH, name), programs[name]]
    if (script === undefined) symlinkSync(which.sync(name), path)
    if (typeof script !== "string") continue
    writeFileSync(path, `#!/bin/sh\n${script}\n`)
    chmodSync(path, 0o755)
  }
  const report = await checkSandbox(join(root, "state"), { PATH })
  expect(readdirSync(join(root, "state"))).toEqual([])
  return sandboxReportSchema.parse(report)
}

it.each([
  ["user.max_user_namespaces", "0", /user namespaces/, "user.max_user_namespaces=15000"],
  ["kernel.unprivileged_userns_clone", "0", /user namespaces/, "unprivileged_userns_clone=1"],
  [
    "kernel.apparmor_restrict_unprivileged_userns",
    "1",
    /AppArmor/,
    "/bin/bwrap flags=(unconfined)",
  ],
])("names the kernel's setting %s as the cause", (setting, value, cause, fix) => {
  const read = (name: string) => (name === setting ? value : null)
  expect(diagnose("No permissions", { bwrap: "/bin/bwrap" }, read)).toEqual({
    mode: "none",
    cause: expect.stringMatching(cause),
    fix: expect.stringContaining(fix),
  })
})

asEachUser(() => {
  it("finds a sandbox, also beside a daemon that is holding changes", async () => {
    const { run, land, stateFolder } = await computerWith({ a: "a" })
    const { held } = await run("echo b > a")
    expect(await checkSandbox(stateFolder, { PATH: process.env.PATH })).toEqual({ mode: "overlay" })
    await land(held)
    expect((await run("cat a")).output).toBe("b\n")
  })

  it("mirrors the folders where Reins' own disk carries no overlay, or if told to", async () => {
    expect(await reportWith({ mount: "echo wrong fs type; exit 32" })).toEqual({
      mode: "overlay",
      mirror: "in_place",
    })
    const env = { PATH: process.env.PATH, REINS_SANDBOX: "mirror" }
    expect(await checkSandbox(temporaryFolder(), env)).toEqual({
      mode: "overlay",
      mirror: "elsewhere",
    })
  })

  it("says why there is none, and how to mend it", async () => {
    expect(await checkSandbox(temporaryFolder(), { REINS_SANDBOX: "off" })).toMatchObject({
      mode: "none",
      fix: "unset REINS_SANDBOX",
    })
    expect(await reportWith({ bwrap: null, dnf: "" })).toEqual({
      mode: "none",
      cause: "bubblewrap is not installed.",
      fix: "sudo dnf install -y bubblewrap",
    })
    expect((await reportWith({ nsenter: null })).fix).toContain("util-linux")
    expect((await reportWith({ bwrap: "echo bubblewrap 0.6.1" })).cause).toContain(
      "0.6.1 is too old",
    )
    const refusing =
      'test "$1" = --version && echo bubblewrap 0.8.0 || { echo No permissions >&2; exit 1; }'
    expect(await reportWith({ bwrap: refusing })).toMatchObject({
      mode: "none",
      fix: expect.any(String),
    })
  })
})
