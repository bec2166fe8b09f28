import { mkdirSync, realpathSync, rmSync, writeFileSync } from "node:fs"
import { dirname } from "node:path"
import { ensurePrivateFolder } from "@reins/disk"
import { lastingPath, SERVICE_MANAGERS } from "../service/service-files"
import { reinsHome } from "../state/home"
import { readSetup } from "../state/setup-file"
import { OS } from "../platform"
import { readAgents } from "../store"
import { serviceEnvironment } from "./service-environment"
import type { RelayOptions } from "./serve-relay"

export type ServiceOptions = RelayOptions & { only?: "host" | "relay" }

const manager = SERVICE_MANAGERS[OS]

export function installService({ only, port, lan }: ServiceOptions): void {
  if (only === "host" && (lan || port !== undefined)) {
    throw new Error("--port and --lan are for the relay, which --only host leaves out.")
  }
  const home = ensurePrivateFolder(reinsHome())
  const command = [
    ...[process.execPath, realpathSync(process.argv[1]!)].map(lastingPath),
    only ?? "start",
  ]
  if (port !== undefined) command.push("--port", String(port))
  if (lan) command.push("--lan")
  const definitions = readAgents(home).flatMap(({ definition }) => definition ?? [])
  const service = {
    command,
    home,
    env: {
      ...serviceEnvironment(process.env, [...definitions, ...readSetup(home).models]),
      REINS_HOME: home,
    },
  }

  const path = manager.path()
  mkdirSync(dirname(path), { recursive: true })
  // It can hold keys, and a mode applies only to a new file.
  rmSync(path, { force: true })
  writeFileSync(path, manager.text(service), { mode: 0o600 })
  console.log(`Wrote ${path}, with ${Object.keys(service.env).join(", ")} as they are set now.`)
  console.log(["Turn it on with:", ...manager.turnOn(service)].join("\n  "))
  console.log(`Turn it off with:\n  ${manager.turnOff}`)
}
