import { randomUUID } from "node:crypto"
import type { ApprovalRequest } from "@reins/protocol"
import { folderChoices, review, RuleIndex } from "@reins/rules"
import {
  startMockModel,
  textsOf,
  type MockModel,
  type MockReply,
  type MockRequest,
} from "../../host/src/agents/built-in/mock-model.test-support"
import type { Computer } from "./computer"
import { until } from "./until"

type ToolCalls = NonNullable<MockReply["calls"]>

/** A built-in agent whose model makes the calls that it is given, one answer at a time. */
export class Worker {
  id = ""
  model!: MockModel
  /** The model call that is being held open. */
  private listening?: (reply: MockReply) => void
  private wake = () => {}
  private commands = 0
  private report?: (request: MockRequest) => void

  private constructor(
    readonly computer: Computer,
    readonly name: string,
    readonly folder: string,
  ) {}

  static async start(computer: Computer, name = "helper", folder = computer.folder("house")) {
    const worker = new Worker(computer, name, folder)
    worker.model = await startMockModel((request) => worker.hear(request))
    computer.closeWith(() => worker.model.close())
    const model = ["--model", "mock", "--endpoint", worker.model.url, "--context-tokens", "16000"]
    for (const args of [
      ["agent", "add", name, "--folder", folder, ...model],
      ["run", name, "Do the chores"],
    ]) {
      const { code, stderr } = await computer.reins(...args)
      if (code !== 0) throw new Error(stderr)
    }
    worker.id = (await computer.owner.agent(name)).id
    return worker
  }

  get owner() {
    return this.computer.owner
  }

  /** What the model is told of each call. */
  async answer(calls: ToolCalls): Promise<string[]> {
    while (!this.listening) await new Promise<void>((resolve) => (this.wake = resolve))
    const next = new Promise<MockRequest>((resolve) => (this.report = resolve))
    this.listening({ calls })
    this.listening = undefined
    return textsOf(await next, "tool").slice(-calls.length)
  }

  async use(name: string, input: object): Promise<string> {
    return (await this.answer([{ name, input }]))[0]!
  }

  shell(command: string, more = {}): Promise<string> {
    // Numbered, so that a test which repeats a command is not paused as a loop.
    return this.use("shell", { command, ...more, nth: ++this.commands })
  }

  /** Ends the task. */
  async finish(text = "Done.") {
    await until(() => this.listening, "a model call")
    // After a failed call the model is asked once more, and says the same.
    await until(async () => {
      this.listening?.({ text })
      this.listening = undefined
      return (await this.owner.agent(this.name)).status === "idle"
    }, `${this.name} to be idle`)
  }

  pending() {
    return this.owner.pending(this.id)
  }

  /** Saves the rules of one of the three plain choices. */
  async choose(choice: "look" | "work") {
    const { folder, home, sandbox } = await this.owner.agent(this.name)
    const { drafts } = folderChoices({ folder, home, sandbox }).find(({ id }) => id === choice)!
    await this.owner.call("POST /agents/:id/rules/batch", this.id, { drafts })
    await this.owner.rulesOnHost(this.id)
  }

  /** Allows a request as Always Allow would, with whatever that proposes. */
  async alwaysAllow(request: ApprovalRequest) {
    const index = new RuleIndex(await this.owner.all("rules", this.id))
    const { proposals } = review(index, request, { ...request.scene, now: Date.now() })
    const drafts = proposals.map(({ draft }) => draft)
    const { id, revision } = request
    await this.owner.decide(id, { allow: true, revision, ruleDraft: drafts[0] && drafts })
    return drafts
  }

  instruct(text: string, interrupt = false) {
    return this.owner.send({ type: "message", agentId: this.id, id: randomUUID(), text, interrupt })
  }

  /** Has the model read an instruction, in place of the answer that it was giving. */
  async hearOwner(text: string) {
    const heard = new Promise((resolve) => (this.report = resolve))
    await this.instruct(text, true)
    await heard
  }

  private hear(request: MockRequest): Promise<MockReply> {
    return new Promise((resolve) => {
      this.listening = resolve
      this.report?.(request)
      this.report = undefined
      this.wake()
    })
  }
}
