import { describe, expect, it } from "vitest"
import { startHousehold, until } from "../support"
import { definedAgent } from "./host.test-support"

describe("a computer that joins another account", () => {
  it.each(["running", "off"])(
    "brings no standing instructions and no deleted agent, with Reins %s",
    async (state) => {
      const { world, owner, computer } = await startHousehold()
      const kept = await definedAgent(computer, "photos", [])
      const deleted = await definedAgent(computer, "diary", [])
      await owner.call("PATCH /agents/:id/settings", kept.id, {
        standingInstructions: "The PIN is 1234",
      })
      await computer.daemon.kill("SIGTERM")
      await owner.call("DELETE /agents/:id", deleted.id)
      await owner.call("DELETE /hosts/:id", (await owner.agent("photos")).hostId)
      if (state === "running") {
        await computer.daemon.start()
        await until(() => computer.daemon.output.includes('Deleted from the phone: "diary"'))
      }

      const next = await world.signIn("next@home.example")
      await computer.pair(next)
      const { id } = await next.agent("photos")
      expect((await next.call("GET /agents")).items.map(({ name }) => name)).toEqual(["photos"])
      expect(await next.call("GET /agents/:id/settings", id)).toMatchObject({
        standingInstructions: "",
      })
    },
  )
})
