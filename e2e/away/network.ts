import { execFileSync } from "node:child_process"
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { onTestFinished } from "vitest"
import { launch } from "../support/command"

/** The last byte of each one's address on an internet that is only a bridge. */
const PUBLIC = { router: 2, server: 3, phone: 4, authority: 5 }
const HOME = "192.168.1.20"
export type Place = keyof typeof PUBLIC | "home" | "internet"

/** A house behind a router, a rented server, a phone and a certificate authority. None has a way out. */
export function buildNetwork({ domainAt, forwarded }: { domainAt: Place; forwarded?: string }) {
  const folder = mkdtempSync(join(tmpdir(), "reins-away-"))
  const places = ["internet", "home", ...Object.keys(PUBLIC)] as Place[]
  const named = (place: string) => `reins-${process.pid}-${place}`
  const inside = (place: Place, script: string) => [
    "netns",
    "exec",
    named(place),
    "bash",
    "-ec",
    script,
  ]
  const run = (place: Place, script: string) =>
    execFileSync("ip", inside(place, script), { cwd: folder, encoding: "utf8", stdio: "pipe" })
  const start = (place: Place, script: string, env = {}) =>
    launch("ip", inside(place, script), { cwd: folder, env: { ...process.env, ...env } })

  onTestFinished(() => {
    for (const name of places.map(named)) {
      execFileSync("bash", ["-c", `ip netns pids ${name} | xargs -r kill -9; ip netns del ${name}`])
      rmSync(`/etc/netns/${name}`, { recursive: true, force: true })
    }
    rmSync(folder, { recursive: true, force: true })
  })
  const hosts = `127.0.0.1 localhost
203.0.113.${PUBLIC[domainAt]} reins.example.com
203.0.113.${PUBLIC.authority} authority.example
`
  for (const place of places) {
    execFileSync("ip", ["netns", "add", named(place)])
    mkdirSync(`/etc/netns/${named(place)}`, { recursive: true })
    writeFileSync(`/etc/netns/${named(place)}/hosts`, hosts)
    writeFileSync(`/etc/netns/${named(place)}/resolv.conf`, "nameserver 127.0.0.1\n")
    run(place, "ip link set lo up")
  }
  run("internet", "ip link add world up type bridge")
  for (const [place, byte] of Object.entries(PUBLIC)) {
    run("internet", `ip link add ${place} up master world type veth peer wan netns ${named(place)}`)
    run(place as Place, `ip addr add 203.0.113.${byte}/24 dev wan; ip link set wan up`)
  }
  const forward = forwarded ? `ip daddr 203.0.113.2 ${forwarded} dnat to ${HOME};` : ""
  run(
    "router",
    `ip link add lan up type veth peer lan netns ${named("home")}
    ip addr add 192.168.1.1/24 dev lan
    sysctl net.ipv4.ip_forward=1
    nft 'table ip nat {
      chain in { type nat hook prerouting priority -100; ${forward} }
      chain out { type nat hook postrouting priority 100; ip saddr 192.168.1.0/24 masquerade; }
    }'`,
  )
  run(
    "home",
    `ip addr add ${HOME}/24 dev lan; ip link set lan up; ip route add default via 192.168.1.1`,
  )
  return { folder, run, start }
}

export type Network = ReturnType<typeof buildNetwork>

/** The manual's block of code that holds these words, so that the test runs what owners read. */
export function fromManual(words: string): string {
  const page = readFileSync(new URL("../../docs/remote-access.md", import.meta.url), "utf8")
  const blocks = [...page.matchAll(/^( *)```\w*\n([^]*?)^ *```/gm)]
  const [, indent, block] = blocks.find(([, , text]) => text.includes(words))
  return block.replaceAll(new RegExp(`^${indent}`, "gm"), "")
}
