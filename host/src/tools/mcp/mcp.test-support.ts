import { fileURLToPath } from "node:url"
import { onTestFinished } from "vitest"
import type { McpServerDefinition } from "../../driver/definition"
import { StandInRun } from "../run-context.test-support"
import { McpServers } from "./servers"

export const shop = {
  command: process.execPath,
  args: [fileURLToPath(new URL("shop-server.test-support.mjs", import.meta.url))],
}

export function connect(definitions: Record<string, McpServerDefinition>) {
  const run = new StandInRun()
  const servers = new McpServers(run, definitions)
  onTestFinished(() => servers.close())
  const tools = () => servers.tools(new AbortController().signal)
  const use = async (prefix: string, input = {}) =>
    (await tools())
      .find(({ name }) => name.startsWith(prefix))!
      .run(input, new AbortController().signal)
  return { run, use, tools }
}
