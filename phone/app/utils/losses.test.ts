import type { Changes, FileChange } from "@reins/protocol"
import { lossSentences, toggled } from "./losses"

const deleted = (path: string): FileChange => ({ kind: "deleted", path, bytes: 1, copy: null })
const items = ["/a/1", "/a/b/2", "/ab/3"].map(deleted)

test("what has no copy is counted apart", () => {
  const counts = { created: 0, changed: 0, moved: 0, deleted: 30 }
  const changes: Changes = {
    counts,
    items,
    total: 30,
    intoFolders: 0,
    deletedBytes: 30,
    copied: 28,
  }
  expect(lossSentences(changes)).toEqual([
    { text: "28 have an identical copy that stays. These 2 do not.", grave: true },
  ])
})

test("ticking one file of a kept folder keeps the others", () => {
  const kept = toggled(["/a/1"], ["/a"], true, items)
  expect(kept).toEqual(["/a"])
  expect(toggled(kept, ["/a/1"], false, items)).toEqual(["/a/b/2"])
  expect(toggled(kept, ["/a"], false, items)).toEqual([])
})
