// `npm run test:away`, as root: each way of docs/remote-access.md, from a phone outside the house.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"
import { programs } from "../support/programs"
import { until } from "../support/until"
import { buildNetwork, fromManual, type Network } from "./network"

const PHONE = join(import.meta.dirname, "phone.js")
const KEY = "-newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes"

const printed = ({ output }, pattern: RegExp) =>
  until(() => pattern.exec(output.stdout + output.stderr), String(pattern)).catch((error) => {
    throw new Error(`${error.message} in:\n${output.stdout}${output.stderr}`)
  })

/** Starts Reins as the manual says, and has the phone allow a request. Gives doctor's finding. */
async function useFromAway(
  { folder, start, run }: Network,
  startReins: string,
  ownAuthority = false,
) {
  mkdirSync(join(folder, "bin"))
  const command = `#!/bin/sh\nexec ${process.execPath} ${(await programs()).reins} "$@"\n`
  writeFileSync(join(folder, "bin/reins"), command, { mode: 0o755 })
  const trust = { NODE_EXTRA_CA_CERTS: join(folder, "root.pem") }
  const env = { PATH: `${folder}/bin:${process.env.PATH}`, REINS_HOME: join(folder, "state") }
  const atHome = (script: string, more = {}) => start("home", script, { ...env, ...more })
  const doctor = async (more) =>
    JSON.parse((await atHome("reins doctor --json", more).finished).stdout).find(
      ({ check }) => check === "away",
    )

  const reins = atHome(startReins)
  const [, url] = await printed(reins, /Reins is at (\S+)/)
  if (ownAuthority) run("phone", `curl -sSk ${url}/reins-ca.pem > root.pem`)
  const phone = start("phone", `exec node ${PHONE} ${url}`, trust)
  phone.child.stdin.write(`${(await printed(reins, /code for \S+: (\d{6})/))[1]}\n`)
  reins.child.stdin.write(`${(await printed(phone, /Pairing code (\w+)/))[1]}\n`)
  await printed(reins, /Paired "/)
  const ask = "reins run chores -- reins ask --type shell_command --target 'echo secret-chore'"
  expect(await atHome(ask).finished).toMatchObject({ code: 0 })
  expect(await doctor(ownAuthority ? {} : trust)).toMatchObject({
    ok: true,
    message: expect.stringContaining(`${url} answers`),
  })
  return { doctor }
}

/** Caddy gets its certificate from a test authority, which must reach it at the domain's address. */
async function startCaddy({ folder, run, start }: Network) {
  const name = "-subj /CN=authority.example -addext subjectAltName=DNS:authority.example"
  run("authority", `openssl req -x509 ${KEY} ${name} -keyout acme.key -out acme.pem`)
  const listen = { listenAddress: ":14000", managementListenAddress: ":15000", tlsPort: 443 }
  const pebble = { ...listen, httpPort: 80, certificate: "acme.pem", privateKey: "acme.key" }
  writeFileSync(join(folder, "pebble.json"), JSON.stringify({ pebble }))
  const quick = { PEBBLE_VA_NOSLEEP: "1", PEBBLE_WFE_NONCEREJECT: "0" }
  await printed(start("authority", "exec pebble -config pebble.json", quick), /directory available/)
  const options = `{
    acme_ca https://authority.example:14000/dir
    acme_ca_root acme.pem
    email owner@home.example
  }\n`
  writeFileSync(join(folder, "Caddyfile"), options + fromManual("reverse_proxy"))
  const data = { XDG_DATA_HOME: folder, XDG_CONFIG_HOME: folder }
  await printed(start("home", "exec caddy run", data), /certificate obtained successfully/)
  run("phone", "curl -sS --cacert acme.pem https://authority.example:15000/roots/0 > root.pem")
}

test("by the owner's own VPN", async () => {
  const network = buildNetwork({ domainAt: "router", forwarded: "udp dport 51820" })
  network.run("home", fromManual("wg genkey"))
  for (const [place, file] of [
    ["home", "reins"],
    ["phone", "phone"],
  ] as const) {
    await printed(network.start(place, `wg-quick up ./${file}.conf; echo is up`), /is up/)
  }
  await useFromAway(network, fromManual("10.73.46.1:7346"), true)
  expect(() => network.run("phone", "curl -sSk -m 3 https://203.0.113.2:7346/health")).toThrow()
})

test("by the owner's own domain, whose certificate doctor checks", async () => {
  const network = buildNetwork({ domainAt: "router", forwarded: "tcp dport 443" })
  await startCaddy(network)
  const { doctor } = await useFromAway(network, fromManual("REINS_TRUST_PROXY=1"))
  expect(await doctor({ NODE_EXTRA_CA_CERTS: "" })).toMatchObject({
    ok: false,
    message: expect.stringContaining("A phone would refuse this certificate"),
  })
})

test("through a rented server, which reads nothing", async () => {
  const network = buildNetwork({ domainAt: "server" })
  const { folder, run, start } = network
  run(
    "home",
    "chmod 755 .; for key in id server-key; do ssh-keygen -qt ed25519 -N '' -f $key; done",
  )
  const keys = `HostKey ${folder}/server-key\nAuthorizedKeysFile ${folder}/id.pub\nStrictModes no\n`
  writeFileSync(join(folder, "sshd_config"), keys + fromManual("Match User tunnel"))
  // The server's accounts are a file that only its own processes see.
  const sshd = `sysctl ${fromManual("ip_unprivileged_port_start")}
    (cat /etc/passwd; echo 'tunnel:*:7346:7346::/:/bin/sh') > passwd
    mount --bind passwd /etc/passwd; mount -t tmpfs none /run; mkdir /run/sshd
    exec /usr/sbin/sshd -De -f ${folder}/sshd_config`
  await printed(start("server", sshd), /Server listening/)
  const capture = start("server", "exec tcpdump -Ui any -Z root -w seen.pcap")
  await printed(capture, /listening on/)
  const known = "-v -i id -o UserKnownHostsFile=known -o StrictHostKeyChecking=accept-new"
  const tunnel = start("home", fromManual("ssh -N").replace("ssh", `ssh ${known}`))
  await printed(tunnel, /remote forward success/)
  await startCaddy(network)
  await useFromAway(network, fromManual("REINS_TRUST_PROXY=1"))

  const seen = readFileSync(join(folder, "seen.pcap"), "latin1")
  expect(seen).toContain("reins.example.com")
  expect(seen).not.toMatch(/secret-chore|owner@home|bearer\./)
})
