// A phone without a screen: it signs in, shows a pairing code, and allows the first request.
import { once } from "node:events"
import { createInterface } from "node:readline"
import WebSocket from "ws"

const url = process.argv[2]
const email = "owner@home.example"

async function post(path, input, token) {
  const headers = { "content-type": "application/json", authorization: `Bearer ${token}` }
  const response = await fetch(url + path, { method: "POST", headers, body: JSON.stringify(input) })
  return response.json()
}

await post("/auth/code", { email })
const [code] = await once(createInterface({ input: process.stdin }), "line")
const { token } = await post("/auth/verify", { email, code })
const socket = new WebSocket(`${url}/ws`, ["reins", `bearer.${token}`])
socket.on("message", (message) => {
  for (const { type, request } of [JSON.parse(message)].flat()) {
    if (type !== "request.new") continue
    socket.send(JSON.stringify({ type: "decision", requestId: request.id, allow: true }))
  }
})
console.log(`Pairing code ${(await post("/pairing", { target: "host" }, token)).code}`)
