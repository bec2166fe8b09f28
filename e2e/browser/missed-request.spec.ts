import { expect } from "../support/browser"
import { button, part, visit } from "./app.test-support"
import { inspect, runs, start, test } from "./built-in.test-support"

test("a missed request is tried again from its own screen", async ({
  phone,
  owner,
  world,
  builtIn,
}) => {
  const agent = await builtIn("Tidy", ({ messages }) =>
    messages.at(-1).role === "user" ? runs("mkdir Sorted") : { text: "I will wait." },
  )
  await start(phone, "Tidy up")
  const missed = await owner.pending(agent.id)
  await world.skip(10 * 60_000)
  await owner.agent("Tidy", "idle")
  await visit(phone, `requests/${missed.id}`)
  const tryAgain = button(part(phone, "outcome"), "Try again")
  await expect(tryAgain).toBeEnabled()
  await inspect(phone, "missed-request")
  await tryAgain.click()
  await expect(tryAgain).toBeHidden()
  expect((await owner.pending(agent.id)).id).not.toBe(missed.id)
})
