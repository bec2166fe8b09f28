import { spawn } from "node:child_process"
import { once } from "node:events"
import { createServer, type AddressInfo } from "node:net"
import { onTestFailed, onTestFinished } from "vitest"
import { until } from "../support"

export const CONTEXT_TOKENS = "8192"

const FIXED_AND_SHORT = ["--temp", "0", "--n-predict", "100", "--threads", "2"]

async function freePort(): Promise<string> {
  const server = createServer().listen(0, "127.0.0.1")
  await once(server, "listening")
  const { port } = server.address() as AddressInfo
  await once(server.close(), "close")
  return String(port)
}

/** Starts it as the manual does, with fixed answers. It may still be loading its model. */
export async function startLlamaServer(): Promise<string> {
  const [program, ...model] = JSON.parse(process.env.MODEL_SERVER!) as [string, ...string[]]
  const port = await freePort()
  const asInManual = ["--jinja", "-c", CONTEXT_TOKENS, "--port", port]
  const server = spawn(program, [...model, ...asInManual, ...FIXED_AND_SHORT], {
    // Threads that spin while they wait would starve the relay and the host.
    env: { ...process.env, OMP_WAIT_POLICY: "PASSIVE" },
    stdio: ["ignore", "ignore", "pipe"],
  })
  let log = ""
  server.stderr.setEncoding("utf8").on("data", (text) => (log = (log + text).slice(-3000)))
  onTestFailed(() => console.error(log))
  onTestFinished(() => void server.kill("SIGKILL"))
  const url = `http://127.0.0.1:${port}`
  await until(() => fetch(`${url}/health`).catch(() => undefined), "llama-server to listen")
  return `${url}/v1`
}
