// For Vitest. Browser tests import ./browser instead.
import { onTestFailed, onTestFinished } from "vitest"
import { World } from "./world"

export { call } from "./owner"
export { until } from "./until"
export { World }

/** A world that is closed when the current test ends. */
export async function startWorld(relayEnv?: NodeJS.ProcessEnv) {
  const world = await World.start(relayEnv)
  onTestFailed(() => console.error(`Relay output:\n${world.relay.output}`))
  onTestFinished(() => world.close())
  return world
}

/** The usual start: a relay, a signed-in owner and one paired computer. */
export async function startHousehold() {
  const world = await startWorld()
  const owner = await world.signIn()
  const computer = await world.computer(owner)
  onTestFailed(() => console.error(`Daemon output:\n${computer.daemon.output}`))
  return { world, owner, computer }
}
