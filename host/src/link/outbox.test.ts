import { expect, it, onTestFinished } from "vitest"
import { openStore } from "../store"
import { scratchFolder } from "../store/scratch.test-support"
import { Outbox } from "./outbox"

function setUp() {
  const { journal, roster } = openStore(scratchFolder())
  const outbox = new Outbox(journal)
  onTestFinished(() => {
    outbox.disconnect()
    journal.close()
  })
  const write = async (name, count) => {
    journal.commit(() => {
      const agentId = roster.enrol(name, 0)
      for (let n = 0; n < count; n++) {
        journal.recordStep({ agentId, runId: name, at: "", kind: "output", text: "x".repeat(1000) })
      }
    })
  }
  const connect = () => {
    const wire = []
    outbox.connect((message) => wire.push(...JSON.parse(message)), {})
    return wire
  }
  return { outbox, write, connect }
}

it("sends one agent's event past another's backlog, and keeps each in order", async () => {
  const { outbox, write, connect } = setUp()
  await write("flood", 5000)
  const wire = connect()
  await write("quiet", 1)
  expect(wire.length).toBeLessThan(100)
  expect(wire.at(-1).step.runId).toBe("quiet")

  while (!outbox.drained) outbox.acknowledge(wire.at(-1).n)
  const flood = wire.filter(({ step }) => step.runId === "flood").map(({ step }) => step.seq)
  expect(flood).toEqual(Array.from({ length: 5000 }, (_, index) => index + 1))
  expect(outbox.count()).toBe(0)
})

it("sends again exactly what was not acknowledged", async () => {
  const { outbox, write, connect } = setUp()
  const first = connect()
  await write("photos", 5)
  outbox.acknowledge(first[2].n)
  outbox.disconnect()
  expect(connect().map(({ step }) => step)).toEqual(first.slice(3).map(({ step }) => step))
})
