// Short by default. `npm run test:faults` sets FAULTS=1000; SEED picks another sequence.
import { expect, test } from "vitest"
import { startHousehold, until } from "../support"
import { Dice } from "../support/dice"
import { audit, auditSavedRules } from "./audit"
import { faultsOf } from "./faults"
import { Traffic } from "./traffic"

const total = Number(process.env.FAULTS ?? 20)
const perRound = Math.min(total, 100)
const firstSeed = Number(process.env.SEED ?? 1)
const seeds = Array.from({ length: Math.ceil(total / perRound) }, (_, round) => firstSeed + round)

test.each(seeds)(
  `over ${perRound} faults nothing runs unallowed, and nothing is lost or doubled (seed %i)`,
  { timeout: 120_000 + perRound * 10_000 },
  async (seed) => {
    const { world, owner, computer } = await startHousehold()
    const scene = { world, owner, computer, phoneLinks: [await world.link(), await world.link()] }
    const traffic = new Traffic({ ...scene, dice: new Dice(-seed) })
    const dice = new Dice(seed)
    const faults = faultsOf({ ...scene, dice })
    const kinds = Object.keys(faults)
    const counts = {}

    await traffic.begin(["photos", "bills", "lists"])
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
    for (const { name } of traffic.agents) await owner.agent(name, "stopped")
    for (const phone of traffic.phones) phone.close()

    const audits = await Promise.all(traffic.agents.map((agent) => audit(owner, traffic, agent)))
    auditSavedRules(
      traffic,
      audits.flatMap(({ rules }) => rules),
    )
    for (const { totals } of audits) {
      for (const [name, count] of Object.entries(totals)) counts[name] = (counts[name] ?? 0) + count
    }
    expect(counts["actions"]).toBeGreaterThan(0)
    console.log(JSON.stringify({ seed, ...counts, decisions: traffic.decisions.size }))
  },
)

function settled(computer, test) {
  const look = async () => test(JSON.parse((await computer.reins("status", "--json")).stdout))
  return until(look, "the host to recover", 60_000)
}
