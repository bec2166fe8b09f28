import { onTestFinished, vi } from "vitest"
import { StandInRun } from "../../tools/run-context.test-support"
import { createBuiltInDriver } from "."
import { startMockModel, type MockScript } from "./mock-model.test-support"

export const never = new Promise(() => {})
export const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000 })
export const shell = (command: string) => ({ name: "shell", input: { command } })

export async function builtInAgent(
  script: MockScript,
  extra = {},
  run = new StandInRun(),
  pages = {},
) {
  const model = await startMockModel(script, pages)
  const driver = createBuiltInDriver(
    {
      driver: "household",
      folder: run.scene.folder,
      model: "small",
      endpoint: model.url,
      ...extra,
    },
    run,
  )
  onTestFinished(async () => {
    await driver.stop()
    await model.close()
  })
  const tell = (text: string, interrupt = false) => {
    run.tell(text)
    driver.instruct({ interrupt })
  }
  const work = (task?: string) => run.turn(() => driver.start(task))
  return { run, model, driver, tell, work, requests: model.requests }
}
