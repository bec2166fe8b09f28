import { expect, it } from "vitest"
import { describeReach } from "./notices"

const phone = { name: "Ana's phone", on: true, lastFailure: null }
const lastFailure = { at: "2027-01-01T03:00:00Z", cause: "HTTP 503" }

it.each([
  [{ isPro: false, devices: [phone], address: null }, true, "that takes Pro"],
  [{ isPro: true, devices: [{ ...phone, on: false }], address: null }, true, "turn on"],
  [{ isPro: true, devices: [phone], address: null }, false, "reached on Ana's phone."],
  [{ isPro: true, devices: [], address: { on: true, lastFailure: null } }, false, "REINS_PUSH_URL"],
  [{ isPro: true, devices: [{ ...phone, lastFailure }], address: null }, true, /^The last .*503$/],
])("says whether a closed app is reached: %j", (reach, warning, saying) => {
  const finding = describeReach(reach)
  expect(finding.warning).toBe(warning)
  expect(finding.message).toMatch(saying)
})
