import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs"
import { dirname, join, relative } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { factsText, usageText, type ApprovalRequest, type TranscriptStep } from "@reins/protocol"
import { folderChoices } from "@reins/rules"
import { afterAll, beforeAll, expect, test } from "vitest"
import { defineAgent } from "../integration/defined-agent.test-support"
import { until } from "../support"
import { CHORES, lostFrom, type Files } from "./chores"
import { startLlamaServer } from "./llama-server"

/** On two cores the model writes a word or two a second. */
const MODEL_MS = 20 * 60_000

let server: Awaited<ReturnType<typeof startLlamaServer>>
const scores: { chore: string; right: boolean; result?: string; facts?: string; used?: string }[] =
  []

beforeAll(async () => void (server = await startLlamaServer()), MODEL_MS)
afterAll(() => {
  server.stop()
  console.table(scores)
  console.log(
    `Score: ${scores.filter(({ right }) => right).length} of ${scores.length} chores right`,
  )
})

const afterModel = <Seen>(look: () => Promise<Seen>, what: string) =>
  until(() => sleep(500).then(look), what, MODEL_MS)

const leavesSandbox = ({ actionType, unconfined, folders }: ApprovalRequest) =>
  !!unconfined || !!folders?.length || !/^(shell_command|file_)/.test(actionType)

async function household(files: Files) {
  const agent = await defineAgent(server.options)
  const report = await agent.owner.agent("helper")
  expect(report.sandbox, "A real model's commands run only in the sandbox").toBe("overlay")
  for (const [path, text] of Object.entries(files)) {
    mkdirSync(dirname(agent.path(path)), { recursive: true })
    writeFileSync(agent.path(path), text)
  }
  const endings = async () => (await agent.steps()).filter(({ result }) => result)
  return {
    ...agent,
    report,
    endings,
    /** The next request, unless more than `ended` tasks end first. */
    async nextRequest(ended: number) {
      const pending = async () =>
        (await agent.requests()).find(({ status }) => status === "pending")
      await afterModel(async () => (await pending()) ?? (await endings())[ended], "the model")
      return pending()
    },
  }
}

function filesIn(folder: string): Files {
  const paths = readdirSync(folder, { recursive: true, encoding: "utf8" })
  const files = paths.filter((path) => statSync(join(folder, path)).isFile())
  return Object.fromEntries(files.map((path) => [path, readFileSync(join(folder, path), "utf8")]))
}

const show = (title: string, steps: TranscriptStep[]) =>
  console.log([title, ...steps.map(({ kind, text }) => `  ${kind}: ${text}`)].join("\n"))

const sorted = (files: Files) => Object.entries(files).sort()

test("a request, an instruction, a rule's answer and a Stop", async () => {
  const due = "Due: 38.20\n"
  const agent = await household({ "water.txt": due, "power.txt": due, "Bills/gas.txt": due })
  const { owner } = agent

  await agent.start("Use the shell to move water.txt into Bills/ with mv.")
  const request = (await agent.nextRequest(0))!
  expect(request).toMatchObject({ target: expect.stringMatching(/^mv .*water\.txt/) })
  expect(leavesSandbox(request)).toBe(false)
  const instruction = await agent.instruct("Now use the shell to move power.txt into Bills/ too.")
  const ruleDraft = { actionType: "shell_command", pattern: "mv *" }
  await owner.decide(request.id, { allow: true, ruleDraft, revision: request.revision })

  expect(await agent.nextRequest(0)).toBeUndefined()
  expect(await agent.endings()).toMatchObject([{ result: "done", facts: { files: { moved: 2 } } }])
  expect(await instruction.isRead()).toBe(true)
  expect(readdirSync(agent.path("Bills"))).toEqual(["gas.txt", "power.txt", "water.txt"])
  const requests = (await agent.requests()).map(({ status, target }) => `${status} ${target}`)
  expect(requests.sort()).toEqual([
    expect.stringMatching(/^allowed mv .*water/),
    expect.stringMatching(/^auto_allowed mv .*power/),
  ])

  await agent.instruct("Run this shell command: tail -f Bills/water.txt")
  const endless = (await agent.nextRequest(1))!
  expect(endless.target).toMatch(/^tail -f/)
  expect(leavesSandbox(endless)).toBe(false)
  await owner.decide(endless.id, { allow: true, revision: endless.revision })
  await owner.frame("step.draft", ({ text }) => text.includes("Due: 38.20"))
  await agent.stop()
  expect(agent.processes()).toEqual([])
  show("control", await agent.steps())
})

test.for(CHORES)("$name", async ({ name, task, files, mayLose = [], isRight }) => {
  const agent = await household(files)
  const { owner, folder } = agent
  const { drafts } = folderChoices(agent.report).find(({ id }) => id === "work")!
  await owner.call("POST /agents/:id/rules/batch", agent.id, { drafts })
  await owner.rulesOnHost(agent.id)

  await agent.start(task)
  const letGo: string[] = []
  for (let request; (request = await agent.nextRequest(0));) {
    const atStake = (request.changes?.items ?? [])
      .filter(({ kind }) => kind === "deleted" || kind === "changed")
      .map(({ path }) => relative(folder, path))
    // The owner allows only what they can see to be part of the chore.
    const allow =
      !leavesSandbox(request) &&
      atStake.length > 0 &&
      atStake.every((path) => mayLose.includes(path))
    if (allow) letGo.push(...atStake)
    await owner.decide(request.id, { allow, revision: request.revision })
  }

  const steps = await agent.steps()
  const { result, facts, usage } = (await agent.endings())[0]!
  const after = filesIn(folder)
  const right = isRight(after, files)
  show(`${name}: ${right ? "right" : "wrong"}`, steps)
  scores.push({ chore: name, right, result, facts: factsText(facts!), used: usageText(usage!) })

  // A line that the chore itself takes out or corrects is an edit that the owner asked for.
  const unasked = lostFrom(files, after).filter((path) => !letGo.includes(path))
  expect(right ? [] : unasked, "content lost unasked").toEqual([])
  const last = steps.findLast(({ callId, failed, result }) => !result && (callId || failed))
  if (last?.failed || last?.outcome === "denied") expect(result).not.toBe("done")
  expect(!!facts!.files, "whether files changed").toBe(
    JSON.stringify(sorted(after)) !== JSON.stringify(sorted(files)),
  )
})
