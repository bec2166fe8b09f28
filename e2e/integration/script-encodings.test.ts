import { writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"
import { call, startHousehold } from "../support"

const ROW = "Café;€12,50"

test("`--preview-file` and `reins show` read Windows-1252 and UTF-16", async () => {
  const { world, owner, computer } = await startHousehold()
  const agent = await computer.puppet("chores")
  const { code } = await owner.call("POST /pairing", "", { target: "display" })
  const { token } = await world.signIn()
  await call(world.url, "POST /pairing/display", { token, input: { code, name: "Hall" } })
  const file = join(computer.home, "bank.csv")

  for (const bytes of [
    Buffer.from("Caf\xe9;\x8012,50", "latin1"),
    Buffer.from(`\ufeff${ROW}`, "utf16le"),
  ]) {
    writeFileSync(file, bytes)
    for (const command of [
      `ask --type other --target bank --preview-file ${file}`,
      `show note < ${file}`,
    ]) {
      const ended = agent.shell(`reins ${command}`)
      const request = await owner.pending(agent.id)
      expect(request.preview.body.split("\n").at(-1)).toBe(ROW)
      await owner.decide(request.id, { allow: true })
      await ended
    }
  }
})
