import { once } from "node:events"
import { readFileSync, writeFileSync } from "node:fs"
import { createServer } from "node:http"
import { join } from "node:path"
import { describe, expect, it, onTestFinished } from "vitest"
import { daemonStatus } from "../../host/src/local/client"
import { startHousehold, startWorld, until } from "../support"
import { launch } from "../support/command"
import { programs } from "../support/programs"
import { Terminal } from "../support/terminal"
import { allSent, alive, linkIs, stepSaying } from "./host.test-support"

/** Runs a line of bash, in which `$NODE $REINS` is the CLI. With `terminal`, on one of its own. */
async function shellOn(computer, line, { terminal = false } = {}) {
  const { reins } = await programs()
  const env = { ...computer.daemon.env, NODE: process.execPath, REINS: reins, SHELL: "/bin/bash" }
  const options = { cwd: computer.home, env }
  const shell = terminal
    ? launch("script", ["-qfc", line, "/dev/null"], options)
    : launch("bash", ["-c", line], options)
  onTestFinished(() => void shell.child.kill("SIGKILL"))
  return shell
}

/** Waits for a daemon that a shell has started, and ends it with the test. */
async function daemonOf(computer) {
  const { pid } = await until(() => daemonStatus(computer.stateFolder))
  onTestFinished(async () => {
    if (alive(pid)) process.kill(pid, "SIGKILL")
    await until(() => !alive(pid))
  })
  return pid
}

describe("a script", () => {
  it("can write to /dev/stdout and /dev/stderr by name", async () => {
    const { owner, computer } = await startHousehold()
    const script = "echo fine > /dev/stdout; echo warning > /dev/stderr"
    expect(await computer.reins("run", "lists", "--", "sh", "-c", script)).toEqual({
      code: 0,
      stdout: "fine\n",
      stderr: "warning\n",
    })
    await stepSaying(owner, (await owner.agent("lists")).id, "warning")
  })

  it("runs without a usable temporary folder", async () => {
    const { computer } = await startHousehold()
    const shell = await shellOn(computer, `TMPDIR=missing "$NODE" "$REINS" run lists -- echo fine`)
    expect(await shell.finished).toMatchObject({ code: 0, stdout: "fine\n" })
  })

  it("ends when the reader of its output has seen enough", async () => {
    const { owner, computer } = await startHousehold()
    const shell = await shellOn(computer, `"$NODE" "$REINS" run lists -- yes | head -1`)
    expect((await shell.finished).stdout).toBe("y\n")
    await owner.agent("lists", "stopped")
  })

  it("is told why it could not start, and that Python must not hold its output back", async () => {
    const { computer } = await startHousehold()
    writeFileSync(join(computer.home, "job.sh"), "echo $PYTHONUNBUFFERED")
    expect(await computer.reins("run", "lists", "--", "./job.sh")).toMatchObject({
      code: 126,
      stderr: expect.stringContaining("chmod +x"),
    })
    expect((await computer.reins("run", "lists", "--", "sh", "job.sh")).stdout).toBe("1\n")
  })

  it("leaves no crash in the transcript when its terminal closes during a request", async () => {
    const { owner, computer } = await startHousehold()
    const ask = "reins ask --type other --target milk"
    const line = `"$NODE" "$REINS" run lists -- sh -c 'trap "" HUP TERM; ${ask}; sleep 600'`
    const shell = await shellOn(computer, line, { terminal: true })
    const { id } = await owner.agent("lists", "waiting")
    shell.child.kill("SIGKILL")
    await owner.agent("lists", "stopped")
    await allSent(computer)
    expect(JSON.stringify(await owner.all("steps", id))).not.toMatch(/Assertion|Abort/)
  })

  it("has its list read a line at a time, however the lines end", async () => {
    const { owner, computer, world } = await startHousehold()
    const { code } = await owner.call("POST /pairing", "", { target: "display" })
    const tablet = await world.signIn(owner.email)
    await tablet.call("POST /pairing/display", "", { code, name: "Hall" })
    const script = "printf 'Milk\\rEggs\\r\\nTea\\n' | reins show list"
    await computer.launch(["run", "lists", "--", "sh", "-c", script])
    const { request } = await owner.frame("request.new")
    expect(request.preview.body).toMatch(/- Milk\n- Eggs\n- Tea$/)
  })
})

describe("in the background", () => {
  it("reins host outlasts the terminal when it was started with nohup", async () => {
    const { owner, computer } = await startHousehold()
    await computer.daemon.kill("SIGTERM")
    await shellOn(computer, `nohup "$NODE" "$REINS" host </dev/null >host.log 2>&1 &`)
    const pid = await daemonOf(computer)
    process.kill(pid, "SIGHUP")
    expect((await computer.reins("run", "lists", "--", "echo", "still here")).code).toBe(0)
    await stepSaying(owner, (await owner.agent("lists")).id, "still here")
  })

  it("a paired reins start leaves the keyboard alone, and listens again after Unpair", async () => {
    const computer = await (await startWorld()).unpairedComputer()
    const first = new Terminal(await computer.launch(["start", "--port", "0"]))
    const owner = await first.signIn(await first.address())
    onTestFinished(() => owner.close())
    const newCode = async () => (await owner.call("POST /pairing", "", { target: "host" })).code
    first.type(await newCode())
    await linkIs(computer, "online")
    await owner.call("DELETE /hosts/:id", (await owner.call("GET /hosts")).items[0].id)
    await linkIs(computer, "revoked")
    first.type(await newCode())
    await linkIs(computer, "online")
    await first.pressCtrlC()

    const line = `set -m; "$NODE" "$REINS" start --port 0 & sleep 600`
    const second = new Terminal(await shellOn(computer, line, { terminal: true }))
    const pid = await daemonOf(computer)
    await second.read(/is paired with/)
    second.type("the next command")
    await second.read(/the next command/)
    expect((await computer.reins("status")).code).toBe(0)
    expect(readFileSync(`/proc/${pid}/stat`, "utf8")).not.toMatch(/\) T /)
  })
})

describe("names and addresses as people type them", () => {
  it("finds an agent in any letter case, and its history after it is removed", async () => {
    const { owner, computer } = await startHousehold()
    await computer.reins("run", "Küche", "--", "echo", "one")
    await computer.reins("run", "KÜCHE", "--", "echo", "two")
    await computer.reins("agent", "remove", "küche")
    await allSent(computer)
    expect((await owner.call("GET /agents")).items).toHaveLength(1)
    expect((await computer.reins("history", "KÜCHE")).stdout).toMatch(/"one"[^]*"two"/)
  })

  it("takes an endpoint with its route, and reins doctor spots one without /v1", async () => {
    const computer = await (await startWorld()).unpairedComputer()
    const model = createServer(({ url }, response) =>
      response.writeHead(url === "/v1/models" ? 200 : 404).end(),
    )
    await once(model.listen(0, "127.0.0.1"), "listening")
    onTestFinished(() => void model.close())
    const origin = `http://127.0.0.1:${model.address().port}`
    const endpoints = { long: `${origin}/v1/chat/completions`, short: origin }
    for (const [name, endpoint] of Object.entries(endpoints)) {
      const options = ["--folder", ".", "--model", "m", "--endpoint", endpoint]
      await computer.reins("agent", "add", name, ...options)
    }
    expect(JSON.parse((await computer.reins("doctor", "--json")).stdout).slice(-2)).toEqual([
      { check: "agent long", ok: true, message: `m at ${origin}/v1, which answers.` },
      { check: "agent short", ok: false, message: expect.stringContaining("Add /v1") },
    ])
  })
})
