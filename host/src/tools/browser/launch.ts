import { once } from "node:events"
import { realpathSync, rmSync } from "node:fs"
import { dirname, join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { ensurePrivateFolder } from "@reins/disk"
import { chromium, type Browser, type ConnectOverCDPTransport } from "playwright-core"
import split2 from "split2"
import type { RunContext } from "../../driver/driver"
import { OS } from "../../platform"
import { oneLine } from "../../text/plain"

const START_MS = 60_000
const FAREWELL_MS = 2000

/** Chromium takes its orders on descriptors 3 and 4. */
const ON_PIPES = 'exec "$@" 3<&0 4>&1 1>&2 </dev/null'

/** Reins answers every request itself. One that it is not shown finds no name, proxy or route. */
const WITHOUT_NETWORK = [
  "--proxy-server=http://closed.invalid",
  "--proxy-bypass-list=<-loopback>",
  "--host-resolver-rules=MAP * ~NOTFOUND",
  "--webrtc-ip-handling-policy=disable_non_proxied_udp",
  "--force-webrtc-ip-handling-policy=disable_non_proxied_udp",
  "--disable-quic",
]

const WITHOUT_ERRANDS = [
  "--disable-background-networking",
  "--disable-breakpad",
  "--disable-client-side-phishing-detection",
  "--disable-component-extensions-with-background-pages",
  "--disable-component-update",
  "--disable-default-apps",
  "--disable-domain-reliability",
  "--disable-extensions",
  "--disable-sync",
  "--no-default-browser-check",
  "--no-first-run",
  "--no-pings",
  "--disable-features=AutofillServerCommunication,BackForwardCache,MediaRouter,OptimizationHints,Prerender2,Translate",
]

const SETTINGS = [
  "--headless",
  "--remote-debugging-pipe",
  "--window-size=800,760",
  "--enable-features=EnablePortBoundCookies",
  "--disable-gpu",
  "--disable-dev-shm-usage",
  "--disable-popup-blocking",
  "--disable-background-timer-throttling",
  "--disable-renderer-backgrounding",
  "--mute-audio",
  "--password-store=basic",
  "--use-mock-keychain",
]

const SYSTEM = ["/usr", "/bin", "/sbin", "/lib", "/lib64", "/etc", "/opt", "/nix/store", "/sys"]

/** No network, and no files but the system's and its profile. */
function enclosure(program: string, profile: string): string[] {
  const shown = [...SYSTEM, "/var/cache/fontconfig", dirname(realpathSync(program))]
  return [
    ...["bwrap", "--unshare-all", "--die-with-parent", "--new-session"],
    ...["--dev", "/dev", "--proc", "/proc", "--tmpfs", "/tmp"],
    ...shown.flatMap((folder) => ["--ro-bind-try", folder, folder]),
    ...["--bind", profile, profile, "--chdir", profile, "--setenv", "HOME", profile],
    ...["TMPDIR", "XDG_CONFIG_HOME", "XDG_CACHE_HOME"].flatMap((name) => ["--unsetenv", name]),
  ]
}

export interface Chromium {
  browser: Browser
  close(): Promise<void>
}

export async function launch(context: RunContext, program: string, profile: string) {
  ensurePrivateFolder(profile)
  // A browser that was killed leaves its lock behind.
  rmSync(join(profile, "SingletonLock"), { force: true })
  const { sandbox = "none" } = context.scene
  const around = OS === "linux" && sandbox !== "none" ? enclosure(program, profile) : []
  const flags = [...WITHOUT_NETWORK, ...WITHOUT_ERRANDS, ...SETTINGS, `--user-data-dir=${profile}`]
  const command = [...around, realpathSync(program), ...flags, "about:blank"]
  const withoutItsOwnSandbox = () => start(context, [...command, "--no-sandbox"])
  if (process.getuid?.() === 0) return withoutItsOwnSandbox()
  if (around.length === 0) return start(context, command)
  // Some systems allow no sandbox inside another. The outer one then holds alone.
  return start(context, command).catch(withoutItsOwnSandbox)
}

async function start(context: RunContext, command: string[]): Promise<Chromium> {
  const { child, killTree } = context.spawn("/bin/sh", ["-c", ON_PIPES, "sh", ...command], {
    cwd: "/",
  })
  let complaint = ""
  child.stderr.on("data", (text: Buffer) => (complaint = (complaint + String(text)).slice(-400)))
  const exited = once(child, "exit").catch(() => {})
  const transport: ConnectOverCDPTransport = {
    send: (message) => void child.stdin.write(`${JSON.stringify(message)}\0`),
    close: () => void killTree(),
  }
  child.stdout
    .pipe(split2("\0", (line) => JSON.parse(line) as object))
    .on("data", (message: object) => transport.onmessage?.(message))
    .on("error", () => transport.close())
  void exited.then(() => transport.onclose?.())
  try {
    const browser = await chromium.connectOverCDP(transport, { timeout: START_MS })
    async function close() {
      // Asked first, so that it writes down what pages have stored.
      transport.send({ id: -9999, method: "Browser.close" })
      await Promise.race([exited, sleep(FAREWELL_MS, null, { ref: false })])
      await killTree()
    }
    return { browser, close }
  } catch {
    await killTree()
    throw new Error(`The browser did not start. ${oneLine(complaint, 400)}`)
  }
}
