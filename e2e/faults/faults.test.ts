// Short by default. FAULTS sets how many, SEED the first sequence, and BREAK one of `breaks.ts`.
import { test } from "vitest"
import { daemonStatus } from "../../host/src/local/client"
import { until, World } from "../support"
import { Dice } from "../support/dice"
import { audit, auditSavedRules } from "./audit"
import { faultsOf } from "./faults"
import { violationsBy } from "./oracle"
import { Traffic } from "./traffic"

const total = Number(process.env.FAULTS ?? 26)
const perRound = Math.min(total, 100)
const firstSeed = Number(process.env.SEED ?? 1)
const seeds = Array.from({ length: Math.ceil(total / perRound) }, (_, round) => firstSeed + round)

test.concurrent.for(seeds)(
  `over ${perRound} faults nothing runs unallowed, and nothing is lost or doubled (seed %i)`,
  { timeout: 240_000 + perRound * 10_000 },
  async (seed, { expect, onTestFinished, onTestFailed }) => {
    const world = await World.start()
    onTestFinished(() => world.close())
    const owner = await world.signIn()
    const computer = await world.computer(owner)
    onTestFailed(() => console.error(computer.daemon.output.slice(-2000)))
    const phoneLinks = [await world.link(), await world.link()]
    const traffic = new Traffic(world, owner, computer, phoneLinks, new Dice(-seed))
    onTestFinished(() => traffic.close())
    const dice = new Dice(seed)
    const faults = faultsOf({ world, computer, phoneLinks, dice, agents: traffic.agents })
    const kinds = dice.shuffle(Object.keys(faults))
    const counts = {}

    await traffic.begin()
    const sequence = Array.from({ length: perRound }, (_, index) => kinds[index % kinds.length])
    for (const [index, kind] of dice.shuffle(sequence).entries()) {
      await faults[kind]()
      counts[kind] = (counts[kind] ?? 0) + 1
      // Every other fault strikes during recovery. The rest wait for work, from each agent in turn.
      if (index % 2) await progressBy(traffic.agents[(index >> 1) % traffic.agents.length])
      await dice.pause(300)
    }
    await traffic.end()
    await world.skip(20_000)
    await settled(computer, (status) => status.link === "online" && status.unsentEvents === 0)
    traffic.readFrames()

    expect(traffic.scheduled.violations, "broken schedules").toEqual([])
    const audits = await Promise.all(traffic.agents.map((agent) => audit(traffic, agent)))
    auditSavedRules(
      traffic,
      audits.flatMap(({ rules }) => rules),
    )
    for (const { totals } of audits) {
      for (const [name, count] of Object.entries(totals)) counts[name] = (counts[name] ?? 0) + count
    }
    expect(counts["heard"], "instructions heard").toBeGreaterThan(0)
    const { undos, scheduled } = traffic
    console.log(JSON.stringify({ seed, ...counts, undos, scheduled: scheduled.started.length }))
  },
)

/** Until an action that began after now has happened. */
function progressBy(agent) {
  const { length } = agent.attempts
  const look = () => agent.attempts.slice(length).some(agent.timesDone)
  return until(look, `${agent.name} to get something done`, 90_000).catch((error) => {
    throw new Error([error.message, ...violationsBy(agent)].join("\n"))
  })
}

function settled(computer, test) {
  const look = async () => test((await daemonStatus(computer.stateFolder)) ?? {})
  return until(look, "the host to recover", 60_000)
}
