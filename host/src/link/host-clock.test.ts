import { isoTime } from "@reins/protocol"
import { afterEach, beforeEach, expect, it, vi } from "vitest"
import { systemClock } from "@reins/protocol/clock"
import { HostClock } from "./host-clock"

const HOUR = 3_600_000
const NOON = Date.parse("2027-01-06T12:00:00Z")

beforeEach(() => void vi.useFakeTimers({ now: NOON }))
afterEach(() => void vi.useRealTimers())

it("goes on when the computer's clock is set back, also over a restart", () => {
  const clock = new HostClock(systemClock, null)
  vi.advanceTimersByTime(5000)
  vi.setSystemTime(NOON - HOUR)
  expect(clock.now()).toBe(NOON + 5000)

  const saved = clock.save()
  vi.setSystemTime(NOON - 2 * HOUR)
  expect(new HostClock(systemClock, saved).now()).toBe(NOON + 5000)
})

it("meets a deadline that passed while the computer slept", () => {
  const expire = vi.fn()
  new HostClock(systemClock, null).after(HOUR / 6, expire)
  vi.advanceTimersByTime(5000)
  expect(expire).not.toHaveBeenCalled()
  vi.setSystemTime(NOON + HOUR)
  vi.advanceTimersByTime(1000)
  expect(expire).toHaveBeenCalledOnce()
})

it("takes the relay's time, but is not thrown off by a late answer", () => {
  const clock = new HostClock(systemClock, null)
  clock.sync(isoTime(NOON + HOUR), clock.local.now())
  const askedAt = clock.local.now()
  vi.advanceTimersByTime(18_000)
  clock.sync(isoTime(NOON + HOUR + 17_000), askedAt)
  expect(clock.now()).toBe(NOON + HOUR + 18_000)
})
