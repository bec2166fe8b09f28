import type { World } from "../support"
import type { Computer } from "../support/computer"
import { linkIs } from "./host.test-support"

const DAY = 24 * 3_600_000

/** Moves a world through the week that begins on the next Monday, in UTC. */
export function calendarOf(world: World, computer: Computer) {
  const today = Math.floor(Date.now() / DAY)
  const monday = (today + 7 - ((today + 3) % 7)) * DAY
  let skipped = 0
  /** Day 0 is that Monday. */
  const at = (day: number, time: string) =>
    new Date(monday + day * DAY + Date.parse(`1970-01-01T${time}Z`)).toISOString()
  /** With the link cut, since a heartbeat between the two jumps would set the host days wrong. */
  async function goOfflineTo(day: number, time: string) {
    computer.link.cut()
    if (computer.daemon.running) await linkIs(computer, "offline")
    const ms = Date.parse(at(day, time)) - Date.now() - skipped
    skipped += ms
    await world.skip(ms)
  }
  async function goTo(day: number, time: string) {
    await goOfflineTo(day, time)
    computer.link.restore()
    if (computer.daemon.running) await linkIs(computer, "online")
  }
  return { at, goTo, goOfflineTo }
}
