import { DURATIONS } from "@reins/protocol"
import { expect, onTestFinished, test } from "vitest"
import { PushService } from "../../relay/src/testing/push-service.test-support"
import { startWorld, until } from "../support"
import { definedAgent, instruct } from "./host.test-support"

const writes = (path: string) => ({
  calls: [{ name: "write_file", input: { path, content: "x" } }],
})

test("the notice of an ending puts Reins' facts ahead of the agent's words", async () => {
  const world = await startWorld({ REINS_PUSH_ALLOW_PRIVATE: "1" })
  const owner = await world.signIn()
  const computer = await world.computer(owner)
  const service = await PushService.start()
  onTestFinished(() => service.close())
  const phone = service.subscribe((await owner.call("GET /push")).publicKey)
  await owner.call("PUT /me/pro", "", { active: true })
  await owner.call("PUT /push/subscription", "", phone.subscription)
  const { id } = await definedAgent(computer, "helper", [
    { text: "I sorted all 40 photos." },
    writes("a.txt"),
    { error: { status: 401, message: "Expired" } },
    writes("b.txt"),
    { text: "All done!" },
  ])
  const ending = async (nth: number) => {
    const notice = await until(() => phone.notices.filter(({ tag }) => tag === `agent:${id}`)[nth])
    await owner.agent("helper", "idle")
    return notice
  }

  await owner.call("POST /agents/:id/start", id, { task: "Sort the photos" })
  expect(await ending(0)).toMatchObject({
    kind: "finished",
    body: "No file changed · No action taken\nIt says: “I sorted all 40 photos.”",
  })

  await instruct(owner, id, "Write one")
  await owner.decide((await owner.pending(id)).id, { allow: true })
  expect(await ending(1)).toMatchObject({
    title: "helper has failed",
    body: expect.stringMatching(/^1 file created\n./),
  })

  await instruct(owner, id, "Write another")
  await owner.pending(id)
  await world.skip(DURATIONS.request)
  expect(await ending(2)).toMatchObject({
    kind: "failures",
    body: "No file changed · 1 request missed\nIt says: “All done!”",
  })
})
