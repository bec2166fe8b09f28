import { execFileSync } from "node:child_process"
import { watch } from "node:fs"
import { join } from "node:path"
import { TOOLS } from "./chores"

const HOUR = 3_600_000

/** No file of the process can be written, as on a full disk. Its limit is set from outside. */
async function withoutDisk(part, during) {
  const limit = (bytes) => execFileSync("prlimit", [`--pid=${part.pid}`, `--fsize=${bytes}:`])
  limit(0)
  await during()
  if (part.running) limit("unlimited")
  else await part.start()
}

async function killed(part, during) {
  await part.kill()
  await during()
  await part.start()
}

async function broken(link, breakIt, during) {
  breakIt(link)
  await during()
  link.restore()
}

async function asleep(part, during) {
  process.kill(part.pid, "SIGSTOP")
  await during()
  process.kill(part.pid, "SIGCONT")
}

/** Returns as the first file of a built-in agent's change appears, or after 3 s without one. */
async function nextLanding(computer) {
  const folders = ["lists", "tidy"].flatMap((agent) =>
    Array.from({ length: TOOLS }, (_, tool) => join(computer.home, agent, `tool${tool}`)),
  )
  const watchers = []
  await new Promise((resolve) => {
    setTimeout(resolve, 3000)
    for (const folder of folders) watchers.push(watch(folder, resolve))
  })
  for (const watcher of watchers) watcher.close()
}

/** Each does its harm, waits `a while` with the traffic flowing, and undoes it. */
export function faultsOf({ world, computer, phoneLinks, dice, agents }) {
  const aWhile = () => dice.pause(400)
  const anyLink = () => dice.pick([computer.link, computer.link, ...phoneLinks])
  const direction = () => dice.pick(["toRelay", "fromRelay"])
  /** Only these can end a run, and so excuse an instruction that goes unread. */
  async function endingRuns(fault) {
    const overs = agents.map((agent) => agent.goDown())
    await fault(computer.daemon, aWhile)
    for (const over of overs) over()
  }
  return {
    "kill -9 the relay": () => killed(world.relay, aWhile),
    "kill -9 the host": () => endingRuns(killed),
    "kill -9 the host as changes land": () => nextLanding(computer).then(() => endingRuns(killed)),
    "put the host to sleep": async () => {
      const slept = dice.pick([0, 20_000, HOUR])
      await asleep(computer.daemon, () => world.relay.skip(slept).then(aWhile))
      await computer.daemon.skip(slept)
    },
    "cut a link": () => broken(anyLink(), (link) => link.cut(), aWhile),
    "stall a link": () => broken(anyLink(), (link) => link.stall(), aWhile),
    "half-close a link": () => broken(anyLink(), (link) => link.halfClose(direction()), aWhile),
    // What was sent one way is lost, while what went the other way arrived.
    "lose one direction": async () => {
      const link = anyLink()
      link.stall(direction())
      await aWhile()
      await broken(link, () => link.cut(), aWhile)
    },
    "skew the host's clock": () => computer.daemon.skip(dice.pick([-24, -1, 1, 24]) * HOUR),
    "jump the relay's clock": () => world.relay.skip(dice.pick([20_000, HOUR])),
    ...(process.platform === "linux" && {
      "fill the relay's disk": () => withoutDisk(world.relay, aWhile),
      "fill the host's disk": () => withoutDisk(computer.daemon, aWhile),
      "fill the host's disk as changes land": () =>
        nextLanding(computer).then(() => withoutDisk(computer.daemon, aWhile)),
    }),
  }
}
