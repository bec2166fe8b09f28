import { toTheOwner } from "./decisionText"

test.each([
  ["Allowed by the owner", "Allowed by you"],
  ["Denied by the owner: ask the owner of the car", "Denied by you: ask the owner of the car"],
  ["Paused until the owner sends an instruction", "Paused until you send an instruction"],
])("%s", (told, shown) => expect(toTheOwner(told)).toBe(shown))
