import { expect, it } from "vitest"
import { computerWith } from "../sandbox/fixtures.test-support"

const FOLDERS = {
  "mv a z": ["moved a > z/", "moved a/empty > z/empty/", "moved a/in > z/in/"],
  "mkdir z; mv a/in z/out": ["moved a/in > z/out/", "created z/"],
  "mv a z; rm z/one": [
    ...["deleted a/", "deleted a/empty/", "moved a/in > z/in/"],
    ...["created z/", "created z/empty/"],
  ],
  "mkdir z; mv a/in/* b/* z; rmdir a/in b": ["deleted b/", "moved a/in > z/"],
  "mv b z; chmod 700 z": ["deleted b/", "created z/"],
  "rmdir a/empty; mkdir z": ["deleted a/empty/", "created z/"],
}

it("lists a folder as moved only if all that it held went with it", async () => {
  const files = { "a/one": "1", "a/in/two": "22", "a/empty/": "", "b/three": "333" }
  const { run } = await computerWith(files)
  for (const [script, expected] of Object.entries(FOLDERS)) {
    const { lines, held } = await run(script)
    await held.discard()
    const folders = lines.filter((line) => line.endsWith("/"))
    expect(folders, script).toEqual(expected)
  }
})
