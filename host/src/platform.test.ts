import { expect, it } from "vitest"
import { parsePs } from "./platform"

it("reads the table of macOS's ps, without its zombies", () => {
  const table = [
    "  501     1   501 Ss   Wed Jan  6 09:05:01 2027     sleep 600 HOME=/Users/o REINS_PROCESS_TAG=77",
    "  502   501   501 Z    Wed Jan  6 09:05:02 2027     <defunct>",
    "91503   501   501 R+   Wed Jan 13 09:05:03 2027     ls NOT_REINS_PROCESS_TAG=78",
  ]
  expect(parsePs(table.join("\n"))).toEqual([
    { pid: 501, parent: 1, group: 501, started: "Wed Jan  6 09:05:01 2027", tags: [77] },
    { pid: 91503, parent: 501, group: 501, started: "Wed Jan 13 09:05:03 2027", tags: [] },
  ])
})
