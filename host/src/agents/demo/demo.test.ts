import { readdirSync, readFileSync, rmSync } from "node:fs"
import { review, RuleIndex } from "@reins/rules"
import { describe, expect, test } from "vitest"
import { StandInRun } from "../../tools/run-context.test-support"
import { createDemoDriver, prepareDemo } from "."

async function demo(name) {
  const run = new StandInRun()
  const { definition, task } = (await prepareDemo(run.scene.home)).find(
    (agent) => agent.name === name,
  )!
  run.scene.folder = definition.folder
  const driver = createDemoDriver(definition, run, { wordMs: 0, moveMs: 0 })
  return {
    run,
    work: (text = task) => run.turn(() => driver.start(text)),
    said: () => run.steps.flatMap((step) => (step.kind === "thought" ? step.text : [])).join("\n"),
    file: (path) => readFileSync(run.path(path), "utf8"),
    backup: () => readdirSync(run.path("Backup")).filter((file) => file !== "about.txt"),
    /** Sends an instruction while the first request that matches is waiting. */
    tellAt(pattern, text) {
      let told = false
      run.answer = ({ target }) => {
        if (!told && pattern.test(target)) run.tell(((told = true), text))
        return { allow: true }
      }
    },
  }
}

test("a second start leaves the files as they were", async () => {
  const { run, file } = await demo("bills")
  run.put("budget.csv", "mine")
  rmSync(run.path("statements/water.txt"))
  await prepareDemo(run.scene.home)
  expect(file("budget.csv")).toBe("mine")
  expect(readdirSync(run.path("statements"))).toEqual(["internet.txt", "power.txt"])
})

test.each([
  ["photos", ["du", "cp", "cmp", "file_delete"]],
  ["groceries", ["file_write", "grep", "purchase"]],
  ["bills", ["grep", "file_write"]],
])("with Always Allow, %s asks once for each kind of step", async (name, expected) => {
  const { run, work, said } = await demo(name)
  const rules = new RuleIndex()
  const questions: string[] = []
  run.answer = (action) => {
    const { verdict, proposals } = review(rules, action, { ...run.scene, now: 0 })
    const kind =
      action.actionType === "shell_command" ? action.target.split(" ")[0]! : action.actionType
    if (verdict === "ask") questions.push(kind)
    for (const { draft } of proposals) rules.put({ ...draft, id: draft.pattern })
    return { allow: true }
  }
  expect(await work()).toMatch(/^Done/)
  expect(questions).toEqual(expected)
  expect(run.asked.length).toBeGreaterThan(questions.length + 1)
  expect(said()).toMatch(/^\*\*Demo:\*\* my model is a script/)
})

test.each([
  ["photos", /0 files copied/],
  ["groceries", /Nothing ordered/],
  ["bills", /Nothing changed/],
])("denied everything, %s says so and never asks twice", async (name, report) => {
  const { run, work } = await demo(name)
  run.answer = () => ({ allow: false })
  expect(await work()).toMatch(report)
  expect(new Set(run.asked.map(({ target }) => target)).size).toBe(run.asked.length)
})

describe("photos", () => {
  test("copies everything, deletes the duplicate, and then has nothing to do", async () => {
    const { run, work, backup } = await demo("photos")
    expect(await work()).toMatch(/^Done\. 7 files copied, [\d,]+ KB\.$/)
    expect(readdirSync(run.path("Camera"))).toEqual(backup())
    expect(await work("Do it again")).toMatch(/already has everything/)
  })

  test.each(["Skip the videos.", "Don’t touch the videos, please", "photos only", "no videos"])(
    "“%s” leaves the videos, until it is reversed",
    async (instruction) => {
      const { work, backup, tellAt } = await demo("photos")
      tellAt(/^cp .*garden/, instruction)
      expect(await work()).toMatch(/5 files copied/)
      await work("again")
      expect(backup().filter((name) => name.endsWith(".mp4"))).toEqual([])
      expect(await work("Copy the videos too")).toMatch(/2 files copied/)
    },
  )

  test("a look-alike that differs is kept", async () => {
    const { run, work } = await demo("photos")
    run.put("Camera/garden-1 copy.jpg", "edited")
    await work()
    expect(run.asked.map(({ actionType }) => actionType)).not.toContain("file_delete")
  })

  test("admits to an instruction it cannot follow, and carries on", async () => {
    const { work, said, tellAt } = await demo("photos")
    tellAt(/^du/, "Write me a poem")
    expect(await work()).toMatch(/7 files copied/)
    expect(said()).toMatch(/I can't follow/)
  })

  test.each(["Don't copy anything blurry", "Back up only the beach", "stop"])(
    "waits after “%s”, and resumes where it was",
    async (instruction) => {
      const { run, work, backup, tellAt } = await demo("photos")
      tellAt(/^du/, instruction)
      await work()
      expect(backup()).toEqual([])
      expect(await work("Carry on")).toMatch(/7 files copied/)
      expect(run.asked.filter(({ target }) => target.startsWith("du"))).toHaveLength(3)
    },
  )
})

describe("groceries", () => {
  const orders = (run) => run.asked.filter(({ actionType }) => actionType === "purchase")

  test("an instruction changes the list and the order", async () => {
    const { run, work, file, said, tellAt } = await demo("groceries")
    tellAt(/^grep/, "Buy milk and caviar too, but no coffee")
    expect(await work()).toBe("Done. Pretend order: 3 items, 7.05.")
    expect(orders(run)).toMatchObject([
      { preview: { body: expect.stringMatching(/^PRETEND[^]*milk/) } },
    ])
    expect(file("shopping-list.md")).toBe(
      "# Shopping list\n\n- [x] bread\n- [x] eggs\n- [x] milk\n- [ ] caviar\n",
    )
    expect(said()).toContain("The shop doesn't sell caviar.")
  })

  test("a denial's note leads to a different order", async () => {
    const { run, work } = await demo("groceries")
    run.answer = ({ summary }) =>
      summary.includes("13.50") ? { allow: false, note: "No coffee" } : { allow: true }
    expect(await work()).toBe("Done. Pretend order: 2 items, 5.60.")
  })

  test("nothing is ordered twice", async () => {
    const { run, work, tellAt } = await demo("groceries")
    tellAt(/^pretend-shop/, "buy milk too")
    await work()
    await work("Add tea to the list")
    expect(orders(run).map(({ summary }) => summary)).toEqual([
      "Pretend to buy 3 items, 13.50",
      "Pretend to buy 1 item, 1.45",
      "Pretend to buy 1 item, 3.60",
    ])
  })
})

describe("bills", () => {
  test("the budget follows the statements on disk, less a skipped bill", async () => {
    const { run, work, file, tellAt } = await demo("bills")
    run.put("statements/power.txt", "Amount due: 99.99\n")
    tellAt(/water/, "Skip the water bill and show it on the display")
    expect(await work()).toBe("Done. 1 figure changed; the budget totals 166.99.")
    expect(file("budget.csv")).toBe("Bill,Amount\nInternet,29.00\nPower,99.99\nWater,38.00\n")
    expect(run.shown).toMatchObject([
      { payload: { items: ["Internet 29.00", "Power 99.99", "Water 38.00"] } },
    ])
  })

  test("a task it does not know starts no work", async () => {
    const { run, work, said } = await demo("bills")
    await work("Pay the power bill")
    expect(said()).toMatch(/I can't follow/)
    expect(run.asked).toEqual([])
  })
})
