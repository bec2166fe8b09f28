import { expect, test } from "vitest"
import { pngOf, SVG } from "../files/samples.test-support"
import { StandInRun } from "./run-context.test-support"

async function showPhoto(content: Buffer | string) {
  const run = new StandInRun()
  const path = run.put("photo.png", content)
  return { run, result: await run.use("show_on_display", { kind: "photo", path }) }
}

test("a photo is in its request", async () => {
  const { run, result } = await showPhoto(await pngOf())
  expect(run.asked).toMatchObject([{ picture: expect.stringMatching(/^data:image\/jpeg/) }])
  expect(result.text).toBe("Shown on Hall")
})

test("a fake, damaged or oversized photo is refused before it is asked", async () => {
  for (const [content, cause] of [
    [SVG, /JPEG or PNG/],
    [(await pngOf()).subarray(0, 60), /damaged/],
    [await pngOf(3000, 9), /at most 2,048 pixels/],
  ] as const) {
    const { run, result } = await showPhoto(content)
    expect([result.text, run.asked]).toEqual([expect.stringMatching(cause), []])
  }
})

test("an item for a display that has gone offline is not reported as shown", async () => {
  const run = new StandInRun()
  run.whileAsked(() => (run.displayOnline = false))
  const { text } = await run.use("show_on_display", { kind: "note", text: "Dinner" })
  expect(text).toMatch(/^Not shown yet: Hall is offline/)
})
