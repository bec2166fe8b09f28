import { symlinkSync } from "node:fs"
import { join } from "node:path"
import { USUAL_SPENDING_LIMITS } from "@reins/protocol"
import { describe, expect, it, onTestFinished } from "vitest"
import { readMailAccount } from "../../host/src/state/mail-file"
import { startHousehold, startWorld, until } from "../support"
import { launch } from "../support/command"
import { startMailServer } from "../support/mail-server"
import { programs } from "../support/programs"
import { Terminal } from "../support/terminal"
import { agentWhere, instruct, messageWhere, mockModel, textsOf } from "./host.test-support"

const TOOL_CALL = { calls: [{ name: "read_file", input: { path: "list.txt" } }] }

async function withSetup() {
  const household = await startHousehold()
  const { owner, computer } = household
  const model = await mockModel([TOOL_CALL])
  const folder = computer.folder("Papers")
  const flags = ["--model", "small", "--endpoint", model.url, "--folder", "~/Papers"]
  expect(await computer.reins("setup", ...flags)).toMatchObject({ code: 0 })
  const setup = await owner.call("GET /hosts/:id/setup", computer.hostId)
  const add = (fields = {}) =>
    owner.call("POST /hosts/:id/agents", computer.hostId, {
      ...{ name: "Bills", folder, modelId: setup.models[0].id },
      ...fields,
    })
  return { ...household, model, folder, setup, add }
}

describe("reins setup", () => {
  it("offers a model that made a real tool call, and tells the phone no address", async () => {
    const { computer, model, folder, setup } = await withSetup()
    expect(model.requests).toHaveLength(1)
    expect(setup).toEqual({
      home: computer.home,
      models: [{ id: expect.any(String), label: "small", kind: "built_in" }],
      folders: [folder],
    })
    const chatty = await computer.reins("setup", "--model", "chatty", "--endpoint", model.url)
    expect(chatty).toMatchObject({ code: 1, stdout: expect.stringContaining("Nothing was saved") })
    const removed = await computer.reins(
      "setup",
      "--remove-model",
      "small",
      "--remove-folder",
      folder,
    )
    expect(removed.stdout).toContain("Models: none\nFolders: none")
  })

  it("asks a paid model's prices, and for the mail account until it works", async () => {
    const world = await startWorld()
    const [model, server] = [await mockModel([TOOL_CALL]), await startMailServer()]
    onTestFinished(server.close)
    const byFlags = await world.unpairedComputer("by-flags")
    await server.setUp(byFlags)
    const account = readMailAccount(byFlags.stateFolder)
    const mailAnswers = (password: string): [RegExp, string][] => [
      [/Your address/, "Owner <owner@home.example>"],
      [/Its SMTP server/, `${account.host}:${account.port}`],
      [/The user name/, account.user],
      [/Its password/, password],
    ]

    const env = { SHOP_KEY: "k", NODE: process.execPath, REINS: (await programs()).reins }
    const computer = await world.unpairedComputer("study-pc", { env })
    const inTerminal = ["-qefc", '"$NODE" "$REINS" setup', "/dev/null"]
    const terminal = new Terminal(launch("script", inTerminal, { env: computer.daemon.env }))
    const { child, output, finished } = terminal.command
    onTestFinished(() => void child.kill())
    let answered = 0
    for (const [question, answer] of [
      [/What should your agents run on/, ""],
      [/Its server's address/, model.url],
      [/holds its key/, "SHOP_KEY"],
      [/The model's name/, "large"],
      [/million input tokens/, "2,50"],
      [/such as 2\.50/, "\b\b\b.50"],
      [/million output tokens/, "€10"],
      [/Their currency/, "eur"],
      [/Add another model/, ""],
      [/A folder to offer/, computer.folder("Papers")],
      [/Another folder/, ""],
      [/Set up your mail account/, "y"],
      ...mailAnswers("mistyped"),
      [/Wrong password[^]*Try again/, "y"],
      ...mailAnswers(account.password),
    ] as const) {
      await terminal.read(question, answered)
      answered = output.stdout.length
      terminal.type(answer)
    }
    const { code, stdout } = await finished
    expect(code).toBe(0)
    expect(stdout).toContain("large (2.5 in, 10 out, EUR a million tokens)")
    expect(stdout).not.toContain(account.password)
    expect(readMailAccount(computer.stateFolder)).toEqual(account)
  })

  it("refuses guarded folders, an agent, and asking without a terminal", async () => {
    const { computer } = await startHousehold()
    for (const folder of [computer.folder(".ssh"), computer.stateFolder]) {
      expect((await computer.reins("setup", "--folder", folder)).stderr).toContain(
        "cannot be offered",
      )
    }
    const script = await computer.puppet("sly")
    expect((await script.reins("setup", "--folder", ".")).stderr).toContain("inside a run")
    expect((await computer.reins("setup")).stderr).toContain("no terminal")
  })
})

describe("an agent made on the phone", () => {
  it("needs an offered model and folder, and a name that looks like no other", async () => {
    const { owner, computer, folder, add } = await withSetup()
    const inner = computer.folder("Papers/Bills")
    symlinkSync(computer.folder("Private"), join(folder, "out"))
    const listed = await owner.call("GET /hosts/:id/folders", computer.hostId, { path: folder })
    expect(listed.items).toEqual([inner])
    const { agentId } = await add({ folder: inner })
    const { items } = await owner.call("GET /agents")
    expect(items).toMatchObject([{ id: agentId, folder: inner, status: "stopped", canStart: true }])

    for (const [fields, code] of [
      [{ name: "Other", folder: join(folder, "out") }, "forbidden"],
      [{ name: "Other", folder: `${folder}/../Private` }, "forbidden"],
      [{ name: "Other", modelId: "made-up" }, "not_found"],
      [{ name: "bi\u200blls" }, "name_taken"],
      [{ name: "\u200b" }, "bad_input"],
    ] as const) {
      await expect(add(fields)).rejects.toMatchObject({ code })
    }
    const twin = await computer.reins("agent", "add", "Ｂills", "--folder", folder, "--acp", "x")
    expect(twin.stderr).toContain('"Bills" already exists')
  })

  it("follows its standing instructions as they are edited, and can forget", async () => {
    const { owner, model, add } = await withSetup()
    const { agentId: id } = await add({ standingInstructions: "Use euros." })
    const ask = async (text: string) => {
      await messageWhere(owner, id, await instruct(owner, id, text), "readAt")
      await owner.agent("Bills", "idle")
      return model.requests.at(-1)
    }
    await owner.call("POST /agents/:id/start", id, { task: "Total March" })
    await agentWhere(owner, id, ({ result }) => result === "done")
    expect(textsOf(await until(() => model.requests[1]), "system")[0]).toContain("Use euros.")

    const standingInstructions = "Use pounds."
    await owner.call("PATCH /agents/:id/settings", id, { standingInstructions })
    const settings = await owner.call("GET /agents/:id/settings", id)
    expect(settings).toEqual({
      standingInstructions,
      model: "small",
      mail: false,
      notes: "",
      limits: USUAL_SPENDING_LIMITS,
    })
    const second = await ask("And April")
    expect(textsOf(second, "system")[0]).toContain("Use pounds.")
    expect(textsOf(second, "user")).toEqual(["Total March", "And April"])

    await owner.call("DELETE /agents/:id/memory", id)
    expect(textsOf(await ask("And May"), "user")).toEqual(["And May"])
  })
})
