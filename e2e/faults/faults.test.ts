// Short by default. FAULTS sets how many, SEED the first sequence, and BREAK one of `breaks.ts`.
import { test } from "vitest"
import { daemonStatus } from "../../host/src/local/client"
import { until, World } from "../support"
import { Dice } from "../support/dice"
import { audit, auditSavedRules } from "./audit"
import { faultsOf } from "./faults"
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
    const traffic = new Traffic(owner, computer, phoneLinks, new Dice(-seed))
    onTestFinished(() => traffic.phones.forEach((phone) => phone.close()))
    const dice = new Dice(seed)
    const faults = faultsOf({ world, computer, phoneLinks, dice })
    const kinds = dice.shuffle(Object.keys(faults))
    const counts = {}

    await traffic.begin()
    const sequence = Array.from({ length: perRound }, (_, index) => kinds[index % kinds.length])
    for (const kind of dice.shuffle(sequence)) {
      await faults[kind]()
      counts[kind] = (counts[kind] ?? 0) + 1
      // Half the faults strike during recovery; the rest wait for work to flow again.
      if (dice.below(2)) await settled(computer, ({ link }) => link === "online")
      await dice.pause(700)
    }
    await traffic.end()
    await world.skip(20_000)
    await settled(computer, (status) => status.link === "online" && status.unsentEvents === 0)

    const audits = await Promise.all(traffic.agents.map((agent) => audit(traffic, agent)))
    auditSavedRules(
      traffic,
      audits.flatMap(({ rules }) => rules),
    )
    for (const { totals } of audits) {
      for (const [name, count] of Object.entries(totals)) counts[name] = (counts[name] ?? 0) + count
    }
    expect(counts["actions"]).toBeGreaterThan(0)
    console.log(JSON.stringify({ seed, ...counts }))
  },
)

function settled(computer, test) {
  const look = async () => test((await daemonStatus(computer.stateFolder)) ?? {})
  return until(look, "the host to recover", 60_000)
}
