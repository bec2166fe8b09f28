import type { World } from "../support"

export const HOUR = 3_600_000
export const DAY = 24 * HOUR

/** Moves a world through the week that begins on the next Monday, in UTC. */
export function calendarOf(world: World) {
  const today = Math.floor(Date.now() / DAY)
  const monday = (today + 7 - ((today + 3) % 7)) * DAY
  let skipped = 0
  /** Day 0 is that Monday. */
  const at = (day: number, time: string) =>
    new Date(monday + day * DAY + Date.parse(`1970-01-01T${time}Z`)).toISOString()
  async function goTo(day: number, time: string) {
    const ms = Date.parse(at(day, time)) - Date.now() - skipped
    skipped += ms
    await world.skip(ms)
  }
  return { at, goTo }
}
