import { spawn } from "node:child_process"
import { once } from "node:events"
import { createServer, type AddressInfo } from "node:net"
import { until } from "../support"

const AS_IN_MANUAL = ["--jinja", "-c", "8192"]
const FIXED_AND_SHORT = ["--temp", "0", "--n-predict", "400", "--parallel", "1"]
const LOADING_MS = 5 * 60_000

async function freePort(): Promise<string> {
  const server = createServer().listen(0, "127.0.0.1")
  await once(server, "listening")
  const { port } = server.address() as AddressInfo
  await once(server.close(), "close")
  return String(port)
}

/** With fixed answers. Reins is not told the window, so that it has to ask. */
export async function startLlamaServer() {
  const [program, ...model] = JSON.parse(process.env.MODEL_SERVER!) as [string, ...string[]]
  const port = await freePort()
  const server = spawn(program, [...model, ...AS_IN_MANUAL, ...FIXED_AND_SHORT, "--port", port], {
    // Threads that spin while they wait would starve the relay and the host.
    env: { ...process.env, OMP_WAIT_POLICY: "PASSIVE" },
    stdio: ["ignore", "ignore", "pipe"],
  })
  let log = ""
  server.stderr.setEncoding("utf8").on("data", (text) => (log = (log + text).slice(-3000)))
  server.on("exit", (code) => code && console.error(log))
  const stop = () => void server.kill("SIGKILL")
  process.on("exit", stop)
  const url = `http://127.0.0.1:${port}`
  const isReady = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    )
  await until(isReady, "llama-server to load its model", LOADING_MS)
  return { options: ["--model", "local", "--endpoint", `${url}/v1`], stop }
}
