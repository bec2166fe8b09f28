import { join } from "node:path"
import type {
  MockModel,
  MockReply,
  MockScript,
} from "../../host/src/agents/built-in/mock-model.test-support"
import { button } from "./app.test-support"
import { test as base } from "./built-in.test-support"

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
  start: () => Promise<unknown>
}

type Files = Record<string, string | Buffer>

/** `modelAgent` is `builtIn` for a test that starts the agent itself, from the main tabs. */
export const test = base.extend<{
  modelAgent: (name: string, script: MockScript, files?: Files) => Promise<ModelAgent>
}>({
  modelAgent: async ({ phone, owner, builtIn }, use) =>
    use(async (name, script, files) => {
      const { id, folder, model } = await builtIn(name, script, files)
      await button(phone, "Back").click()
      return {
        id,
        model,
        path: (file) => join(folder, file),
        start: () => owner.call("POST /agents/:id/start", id, { task: "Tidy up" }),
      }
    }),
})
