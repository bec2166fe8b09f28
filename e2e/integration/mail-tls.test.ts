import { execFileSync } from "node:child_process"
import { once } from "node:events"
import { readFileSync } from "node:fs"
import type { AddressInfo } from "node:net"
import { join } from "node:path"
import { SMTPServer, type SMTPServerOptions } from "smtp-server"
import { expect, onTestFinished, test } from "vitest"
import { startWorld, type World } from "../support"
import type { Computer } from "../support/computer"
import { definedAgent } from "./host.test-support"

/** It leads to the test's server on loopback, yet Reins takes it for another computer. */
const AFAR = "0.0.0.0"

function certificateFor({ root }: World, address: string) {
  const [path, key] = [join(root, `${address}.pem`), join(root, `${address}.key`)]
  const make = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=mail -addext subjectAltName=IP:${address}`
  execFileSync("openssl", [...make.split(" "), "-out", path, "-keyout", key], { stdio: "pipe" })
  return { path, cert: readFileSync(path), key: readFileSync(key) }
}

/** `heard` says what the server was given, and how. */
async function mailServer(host: string, options: SMTPServerOptions) {
  const heard: string[] = []
  const hear = (what: string, { secure }) => heard.push(`${what} ${secure ? "by TLS" : "bare"}`)
  const smtp = new SMTPServer({
    ...options,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username: user }, session, done) => (
      hear("password", session),
      done(null, { user })
    ),
    onData: (stream, session, done) => (hear("mail", session), stream.on("end", done).resume()),
  }).on("error", () => {})
  await once(smtp.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => smtp.close())
  const { port } = smtp.server.address() as AddressInfo
  const url = `${options.secure ? "smtps" : "smtp"}://owner:hush@${host}:${port}`
  const setUp = (computer: Computer) =>
    computer.reins("setup", "--smtp", url, "--mail-from", "owner@home.example")
  return { heard, setUp }
}

test("a password and a mail go by TLS, from the start or after STARTTLS", async () => {
  const world = await startWorld()
  const owner = await world.signIn()
  const { path, ...trusted } = certificateFor(world, AFAR)
  const computer = await world.computer(owner, "study-pc", { env: { NODE_EXTRA_CA_CERTS: path } })
  const { id } = await definedAgent(computer, "post", (_, nth) => {
    const input = { to: "gran@home.example", subject: `News ${nth}`, text: "All is well." }
    return nth % 2 ? { text: "Sent." } : { calls: [{ name: "send_mail", input }] }
  })
  await computer.reins("agent", "edit", "post", "--mail")
  await owner.addRule(id, { actionType: "message_send", pattern: "gran@home.example" })
  for (const secure of [true, false]) {
    const { heard, setUp } = await mailServer(AFAR, { ...trusted, secure })
    expect(await setUp(computer)).toMatchObject({ code: 0 })
    expect(await computer.reins("run", "post", "Write", "--wait")).toMatchObject({ code: 0 })
    expect(heard).toEqual(["password by TLS", "password by TLS", "mail by TLS"])
  }
})

test("a server without TLS, or with a certificate that is unknown or another's, gets no password", async () => {
  const world = await startWorld()
  const [unknown, anothers] = [AFAR, "192.0.2.1"].map((name) => certificateFor(world, name))
  const env = { NODE_EXTRA_CA_CERTS: anothers.path }
  const computer = await world.unpairedComputer("study-pc", { env })
  for (const [options, cause] of [
    [{ disabledCommands: ["STARTTLS"] }, /STARTTLS/],
    [unknown, /certificate/],
    [{ ...unknown, secure: true }, /certificate/],
    [anothers, /does not match/],
  ] satisfies [SMTPServerOptions, RegExp][]) {
    const { heard, setUp } = await mailServer(AFAR, options)
    expect(await setUp(computer)).toMatchObject({ code: 1, stdout: expect.stringMatching(cause) })
    expect(heard).toEqual([])
  }
})

test("a server on this computer may insist on STARTTLS with a certificate of its own making", async () => {
  const world = await startWorld()
  const { heard, setUp } = await mailServer("127.0.0.1", certificateFor(world, AFAR))
  expect(await setUp(await world.unpairedComputer())).toMatchObject({ code: 0 })
  expect(heard).toEqual(["password by TLS"])
})
