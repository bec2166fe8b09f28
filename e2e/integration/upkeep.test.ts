import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from "node:fs"
import { join } from "node:path"
import { formatPairingLink } from "@reins/protocol"
import QRCode from "qrcode"
import { describe, expect, onTestFinished, test } from "vitest"
import { startHousehold, startWorld, until, type World } from "../support"

describe("reins pair", () => {
  async function unpaired(target = "host") {
    const world = await startWorld()
    const owner = await world.signIn()
    const { code } = await owner.call("POST /pairing", "", { target })
    const hosts = async () => (await owner.call("GET /hosts")).items
    return { world, owner, code, hosts, computer: await world.unpairedComputer() }
  }

  test("shows the account, and pairs only on yes", async () => {
    const { world, code, hosts, computer } = await unpaired()
    const answer = async (typed) => {
      const { child, finished } = await computer.launch(["pair", code, "--relay", world.url])
      child.stdin.end(typed)
      return finished
    }
    expect(await answer("\n")).toMatchObject({
      code: 1,
      stdout: expect.stringContaining("owner@home.example"),
    })
    expect((await answer("")).stderr).toMatch(/--yes/)
    expect(await hosts()).toEqual([])
    expect((await answer(" Yes\r\n")).code).toBe(0)
    expect(await hosts()).toHaveLength(1)
    expect(statSync(join(computer.stateFolder, "pairing.json")).mode & 0o777).toBe(0o600)
  })

  test("reads the code and the relay from a picture, and leaves one host when paired again", async () => {
    const { world, owner, code, hosts, computer } = await unpaired()
    const picture = join(computer.home, "code.png")
    await QRCode.toFile(picture, formatPairingLink({ code, relay: world.url }))
    expect((await computer.reins("pair", picture, "--yes")).code).toBe(0)
    const [first] = await hosts()

    writeFileSync(join(computer.stateFolder, "pairing.json"), "{ damaged")
    const second = await owner.call("POST /pairing", "", { target: "host" })
    const link = formatPairingLink({ code: second.code, relay: world.url })
    expect((await computer.reins("pair", link, "--yes")).code).toBe(0)
    expect((await hosts()).map(({ id }) => id)).toEqual([first.id])
  })

  test("names the cause of a failure", async () => {
    const { world, code, computer } = await unpaired("display")
    const failure = async (...args) => (await computer.reins("pair", ...args, "--yes")).stderr
    const text = join(computer.home, "notes.txt")
    writeFileSync(text, "milk")
    expect(await failure("short")).toMatch(/not an 8-character pairing code/)
    expect(await failure(text)).toMatch(/shows no pairing QR code/)
    expect(await failure(code, "--relay", world.url)).toMatch(/display/)
    expect(await failure(code, "--relay", "ftp://x")).toMatch(/not a relay's address/)
    await world.relay.kill()
    expect(await failure(code, "--relay", world.url)).toMatch(/Cannot reach the relay/)
  })
})

/** A PATH on which this script comes before the system's program of that name. */
function pathWith({ root }: World, program: string, script: string) {
  const bin = mkdtempSync(join(root, "bin-"))
  writeFileSync(join(bin, program), `#!/bin/sh\n${script}\n`, { mode: 0o755 })
  return `${bin}:${process.env.PATH}`
}

test("reins history exports JSON Lines, and CSV in which a formula stays text", async () => {
  const { owner, computer } = await startHousehold()
  const agent = await computer.puppet("bills")
  const asked = agent.ask('=HYPERLINK("x"),1', "other")
  await owner.decide((await owner.pending(agent.id)).id, { allow: true })
  await asked
  await until(async () => (await owner.all("steps", agent.id)).some((s) => s.kind === "decision"))

  const lines = (await computer.reins("history", "bills")).stdout.trim().split("\n")
  expect(lines.map((line) => JSON.parse(line))).toEqual(await owner.all("steps", agent.id))
  const { stdout } = await computer.reins("history", "Bills", "--csv", "--requests")
  expect(stdout).toContain(`,"other","'=HYPERLINK(""x""),1",`)
  expect(await computer.reins("history", "nobody")).toMatchObject({
    code: 2,
    stderr: expect.stringContaining("nobody"),
  })
})

test("reins doctor says what is wrong and what to do", async () => {
  const { world, owner, computer } = await startHousehold()
  const doctor = async () => {
    const { code, stdout } = await computer.reins("doctor", "--json")
    return { code, problems: JSON.parse(stdout).filter(({ ok }) => !ok) }
  }
  expect(await doctor()).toEqual({ code: 0, problems: [] })

  const deadEnd = await world.link()
  deadEnd.cut()
  const model = ["--model", "m", "--endpoint", `${deadEnd.url}/v1`]
  await computer.reins("agent", "add", "garden", "--folder", computer.folder("garden"), ...model)
  await owner.call("DELETE /hosts/:id", computer.hostId)
  expect(await doctor()).toEqual({
    code: 1,
    problems: [
      { check: "relay", ok: false, message: expect.stringMatching(/unpaired.*reins pair/) },
      { check: "agent garden", ok: false, message: expect.stringMatching(/Cannot reach/) },
    ],
  })
})

test("reins doctor tells what the running daemon can reach, and not what its terminal can", async () => {
  const world = await startWorld()
  const computer = await world.computer(await world.signIn())
  computer.daemon.env.GARDEN_KEY = "set since the daemon started"
  const model = ["--model", "m", "--endpoint", `${computer.link.url}/v1`, "--key-env", "GARDEN_KEY"]
  const add = ["agent", "add", "garden", "--folder", computer.folder("garden"), ...model]
  expect(await computer.reins(...add)).toMatchObject({ code: 0, stderr: "" })
  expect((await computer.reins("doctor")).stdout).toContain(
    "FAIL agent garden: GARDEN_KEY is not set",
  )
})

test("reins doctor leaves the state in a home that carries no overlay, and calls it back from /var/tmp", async () => {
  const world = await startWorld()
  const PATH = pathWith(world, "mount", "echo wrong fs type; exit 32")
  const env = { PATH, REINS_SANDBOX: undefined }
  const computer = await world.unpairedComputer("study-pc", { env })
  const { stdout } = await computer.reins("doctor")
  expect(stdout).toMatch(/^ok +sandbox: .* in a copy of each folder/m)
  expect(stdout).not.toContain("/var/tmp")

  const moved = mkdtempSync("/var/tmp/reins-")
  onTestFinished(() => rmSync(moved, { recursive: true }))
  rmSync(computer.stateFolder, { recursive: true, force: true })
  symlinkSync(moved, computer.stateFolder)
  expect((await computer.reins("doctor")).stdout).toContain(
    `FAIL state: ${moved} gets emptied, and is not encrypted`,
  )
})

test("only idle sleep is held off, and only while an agent works", async () => {
  const world = await startWorld()
  const lock = join(world.root, "lock")
  const inhibit = `echo "$@" > ${lock}.new; mv ${lock}.new ${lock}; cat; rm ${lock}`
  const env = { PATH: pathWith(world, "systemd-inhibit", inhibit) }
  const computer = await world.computer(await world.signIn(), "study-pc", { env })
  expect(existsSync(lock)).toBe(false)
  const script = await computer.puppet("backup")
  await until(() => existsSync(lock))
  expect(readFileSync(lock, "utf8").match(/--what\S*/g)).toEqual(["--what=idle"])
  await script.exit()
  await until(() => !existsSync(lock))
})

test("reins service install writes a private unit with the settings in use", async () => {
  const world = await startWorld()
  const env = { SMTP_URL: "smtp://a:50%25@mail.example", UNRELATED: "x" }
  const computer = await world.unpairedComputer("study pc", { env })
  const { stdout } = await computer.reins("service", "install", "--lan", "--port", "8000")
  const path = /Wrote (.+?), with/.exec(stdout)[1]
  const text = readFileSync(path, "utf8")
  expect(text).toMatch(/^ExecStart=".+" ".+reins.js" "start" "--port" "8000" "--lan"$/m)
  expect(text).toContain(`Environment="REINS_HOME=${computer.stateFolder}"`)
  expect(text).toContain('Environment="SMTP_URL=smtp://a:50%%25@mail.example"')
  expect(text).not.toContain("UNRELATED")
  expect(statSync(path).mode & 0o777).toBe(0o600)
})
