import { aStep } from "@/standIns/records.test-support"
import { shownText, tookText } from "./stepText"

const decision = (text: string, fields = {}) => aStep(1, { kind: "decision", text, ...fields })

test.each([
  ["Allowed by the owner", "Allowed by you"],
  ["Denied by the owner: ask the owner of the car", "Denied by you: ask the owner of the car"],
  ["Paused until the owner sends an instruction", "Paused until you send an instruction"],
])("%s", (told, shown) => expect(shownText(decision(told), "d1")).toBe(shown))

test("only this device is “you”", () => {
  const step = decision("Denied by the owner", { device: { id: "d2", name: "Sam's $& phone" } })
  expect(shownText(step, "d1")).toBe("Denied by Sam's $& phone")
  expect(shownText(step, "d2")).toBe("Denied by you")
})

test("an agent's own words are left as they are", () =>
  expect(shownText(aStep(1, { text: "I will ask the owner" }), "d1")).toBe("I will ask the owner"))

test("a call's time is told in the units that matter", () =>
  expect([12, 42_900, 185_000, 7_440_000].map(tookText)).toEqual([
    "0.1 s",
    "42 s",
    "3 min 5 s",
    "2 h 4 min",
  ]))
