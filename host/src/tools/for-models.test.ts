import { expect, test } from "vitest"
import { builtInTools } from "."
import { done } from "./define-tool"
import { forModels } from "./for-models"
import { StandInRun } from "./run-context.test-support"

test("no schema holds what llama.cpp refuses, and the tool still checks its input", async () => {
  const run = new StandInRun()
  expect(JSON.stringify(builtInTools(run))).not.toMatch(/"(pattern|maxLength|maxItems)"/)
  expect((await run.use("shell", { command: " " })).text).toMatch(/Give a command/)
})

test("an argument named pattern stays, and so does a null that the tool takes", async () => {
  const properties = { pattern: { type: "string" }, due: { type: ["string", "null"] } }
  const tool = forModels({
    name: "search",
    description: "",
    inputSchema: { properties },
    run: async (input) => done(JSON.stringify(input)),
  })
  expect(tool.inputSchema).toEqual({ properties })
  const { text } = await tool.run({ pattern: null, due: null }, new AbortController().signal)
  expect(text).toBe('{"due":null}')
})
