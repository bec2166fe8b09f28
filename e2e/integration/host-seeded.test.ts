import { join } from "node:path"
import Sqlite from "better-sqlite3"
import { expect, it } from "vitest"
import { withDaemon } from "../../host/src/local/client"
import { startWorld, until } from "../support"
import { Dice } from "../support/dice"
import {
  allSent,
  instruct,
  linkIs,
  mockModel,
  modelAgent,
  shellCall,
  shellRule,
  textsOf,
} from "./host.test-support"

const SEED = Number(process.env.SEED ?? 1)

/** Has the host's store keep a copy of every event, in the order things happened there. */
function auditEvents(stateFolder: string) {
  const path = join(stateFolder, "host.db")
  new Sqlite(path)
    .exec(
      `create table audit (body text);
      create trigger audit after insert on outbox begin insert into audit values (new.body); end`,
    )
    .close()
  return () => {
    const database = new Sqlite(path)
    const bodies = database.prepare("select body from audit order by rowid").pluck().all()
    database.close()
    return bodies.map((body: string) => JSON.parse(body))
  }
}

it("reads each of 1,000 instructions once and in order, or says it did not, through faults", async () => {
  const world = await startWorld()
  const owner = await world.signIn()
  const computer = await world.computer(owner)
  await computer.daemon.kill("SIGTERM")
  const events = auditEvents(computer.stateFolder)
  await computer.daemon.start()
  let busy = false
  const { id: agentId, model } = await modelAgent(computer, "cook", () =>
    busy ? shellCall("echo work") : { text: "Resting." },
  )
  await owner.addRule(agentId, shellRule("echo *"))
  busy = true

  const faults = {
    none: async () => {},
    cutLink: async () => computer.link.cut(),
    loseReceipts: async () => computer.link.stall("toRelay"),
    killRelay: () => world.relay.restart().then(() => until(() => owner.connected)),
    killHost: () => computer.daemon.restart(),
    closeHost: () => computer.daemon.restart("SIGTERM"),
    async outlastDeadline() {
      computer.link.cut()
      await linkIs(computer, "offline")
    },
  }
  const plan = new Dice(SEED).shuffle([
    ...Object.keys(faults),
    ...Object.keys(faults),
    ...Array(6).fill("none"),
  ])
  const sent: string[] = []
  const sendSome = async () => {
    for (let count = 0; count < 25; count++) {
      const id = `m${sent.push(`m${sent.length}`) - 1}`
      const frame = {
        type: "message",
        agentId,
        id,
        text: `<${id}>`,
        interrupt: sent.length % 97 === 0,
      }
      await owner.send(frame)
      if (sent.length % 7 === 0) await owner.send(frame)
    }
    await owner.frame("message.sending", ({ message }) => message.id === sent.at(-1))
  }
  for (const fault of plan) {
    await sendSome()
    await faults[fault]()
    await sendSome()
    if (fault === "outlastDeadline") await world.skip(16_000)
    if (fault === "loseReceipts") computer.link.cut()
    computer.link.restore()
    await linkIs(computer, "online")
    const seen = model.requests.length
    if (fault === "none") await until(() => model.requests.length > seen + 1)
  }
  busy = false
  const messages = await until(async () => {
    const all = await owner.all("messages", agentId)
    return all.every((each) => each.readAt || each.unreadCause || each.state === "failed") && all
  })
  await owner.agent("cook", "idle")
  await allSent(computer)

  const told = new Map((await owner.all("messages", agentId)).map((each) => [each.id, each]))
  const read = sent.filter((id) => told.get(id).readAt)
  expect(messages).toHaveLength(1000)
  expect(read.length).toBeGreaterThan(500)
  expect(read.length).toBeLessThan(1000)
  const steps = await owner.all("steps", agentId)
  expect(steps.flatMap(({ messageId }) => messageId ?? [])).toEqual(read)
  const modelSaw = textsOf(model.requests.at(-1), "user")
    .join()
    .match(/(?<=<)m\d+/g)
  expect(modelSaw).toEqual(read)

  const unread = new Set()
  const unreadAtStart = new Map()
  let actions = 0
  for (const event of events()) {
    if (event.type === "message.receipt") {
      if (event.readAt || event.unreadCause) unread.delete(event.messageId)
      else unread.add(event.messageId)
    }
    if (event.step?.kind === "tool_call") unreadAtStart.set(event.step.callId, [...unread])
    if (event.type !== "request") continue
    expect(unreadAtStart.get(event.request.id)).toEqual([])
    actions++
  }
  expect(actions).toBeGreaterThan(5)
  expect(await owner.all("rules", agentId)).toMatchObject([{ hitCount: actions }])
}, 180_000)

it("keeps 50 agents on 2 accounts and 3 hosts apart", async () => {
  const world = await startWorld()
  const owners = [await world.signIn("a@home.example"), await world.signIn("b@home.example")]
  const computers = await Promise.all(
    [0, 1, 2].map((n) => world.computer(owners[n % 2], `pc-${n}`)),
  )
  const dice = new Dice(SEED)
  const markOf = (n: number) => `mark-${n}-`
  const marksIn = (value: unknown) => [...new Set(JSON.stringify(value).match(/mark-\d+-/g))]

  // Each runs what its own rule covers, then asks for what only its neighbours' rules cover.
  const model = await mockModel((request) => {
    const mark = marksIn(request.messages)[0]
    const turn = request.messages.filter(({ role }) => role === "assistant").length
    const theirs = Number(/\d+/.exec(mark)[0]) % 2 === 0 ? "odd" : "even"
    return (
      [shellCall(`echo ${mark}`), shellCall(`echo ${theirs} ${mark}`)][turn] ?? {
        text: `Done ${mark}`,
      }
    )
  })

  const agents = await Promise.all(
    dice.shuffle([...Array(50).keys()]).map(async (n) => {
      const computer = computers[n % 3]
      const { owner } = computer
      // The same names recur on every host.
      const name = `agent ${Math.floor(n / 3)}`
      const mark = markOf(n)
      const definition = {
        driver: "household",
        folder: computer.folder(name),
        model: "mock",
        endpoint: model.url,
      } as const
      const caller = { pid: process.pid, tags: [] }
      const { id } = await withDaemon(computer.stateFolder, (daemon) =>
        daemon.call("define", { caller, name, definition }),
      )
      await owner.frame("agent.status", ({ agent }) => agent.id === id)
      await owner.call("POST /agents/:id/rules", id, shellRule(`echo ${mark}`))
      await owner.call(
        "POST /agents/:id/rules",
        id,
        shellRule(`echo ${n % 2 === 0 ? "even" : "odd"} *`),
      )
      await owner.send({ type: "resume", agentId: id, lastSeq: 0 })
      return { n, id, mark, owner }
    }),
  )
  await Promise.all(
    dice.shuffle(agents).map(async ({ n, id, mark, owner }) => {
      await owner.call("POST /agents/:id/start", id, { task: `Task ${mark}` })
      const { request } = await owner.frame("request.new", (frame) => frame.request.agentId === id)
      await instruct(owner, id, `Instruction ${mark}`)
      await owner.decide(
        request.id,
        n % 5 < 2 ? { allow: true } : { allow: false, note: `Note ${mark}` },
      )
      await owner.frame("step", ({ step }) => step.agentId === id && step.text === `Done ${mark}`)
      if (n % 4 === 0) await owner.send({ type: "stop", agentId: id })
      const status = n % 4 === 0 ? "stopped" : "idle"
      await until(
        () =>
          owner.frames.findLast((frame) => frame.type === "agent.status" && frame.agent.id === id)
            .agent.status === status,
      )
    }),
  )

  for (const { n, id, mark, owner } of agents) {
    const [steps, requests, messages, rules] = await Promise.all(
      (["steps", "requests", "messages", "rules"] as const).map((list) => owner.all(list, id)),
    )
    expect(marksIn([steps, requests, messages, rules])).toEqual([mark])
    expect(requests).toMatchObject([
      { status: n % 5 < 2 ? "allowed" : "denied" },
      { status: "auto_allowed" },
    ])
    const read = { readAt: expect.any(String) }
    const note = n % 5 < 2 ? [] : [{ ...read, requestId: requests[0].id }]
    expect(messages).toMatchObject([...note, read, { ...read, starts: true }])
    expect(rules.map(({ hitCount }) => hitCount).sort()).toEqual([0, 1])
  }
  for (const request of model.requests) expect(marksIn(request.messages)).toHaveLength(1)
  for (const owner of owners) {
    const own = agents.filter((agent) => agent.owner === owner).map(({ mark }) => mark)
    expect(marksIn(owner.frames).sort()).toEqual(own.sort())
  }
}, 120_000)
