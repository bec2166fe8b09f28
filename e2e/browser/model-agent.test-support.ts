import { mkdirSync, writeFileSync } from "node:fs"
import { dirname, join } from "node:path"
import {
  startMockModel,
  type MockModel,
  type MockReply,
  type MockScript,
} from "../../host/src/agents/built-in/mock-model.test-support"
import { test as base, expect } from "../support/browser"

/** A one-pixel red PNG. */
export const PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==",
  "base64",
)

export const runs = (command: string, more = {}): MockReply => ({
  calls: [{ name: "shell", input: { command, ...more } }],
})

export const python = (code: string) => `python3 - <<'EOF'\n${code}\nEOF`

interface ModelAgent {
  id: string
  model: MockModel
  path: (name: string) => string
  start: (task?: string) => Promise<unknown>
}

type AddAgent = (
  name: string,
  script: MockScript,
  files?: Record<string, string | Buffer>,
) => Promise<ModelAgent>

/** `modelAgent` adds a built-in agent in `~/Downloads`, whose model is the mock endpoint. */
export const test = base.extend<{ modelAgent: AddAgent }>({
  modelAgent: async ({ owner, computer }, use) => {
    const models: MockModel[] = []
    await use(async (name, script, files = {}) => {
      const model = await startMockModel(script)
      models.push(model)
      const folder = computer.folder("Downloads")
      const path = (file: string) => join(folder, file)
      for (const [file, content] of Object.entries(files)) {
        mkdirSync(dirname(path(file)), { recursive: true })
        writeFileSync(path(file), content)
      }
      const options = ["--folder", folder, "--model", "small", "--endpoint", model.url]
      expect(await computer.reins("agent", "add", name, ...options)).toMatchObject({ code: 0 })
      const { id } = await owner.agent(name)
      const start = (task = "Tidy up") => owner.call("POST /agents/:id/start", id, { task })
      return { id, model, path, start }
    })
    for (const model of models) await model.close()
  },
})
