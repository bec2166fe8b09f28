import { mkdir } from "node:fs/promises"
import { join } from "node:path"
import { parse, stringify } from "smol-toml"
import { z } from "zod"
import { SERVER_NAME } from "../tool-server"
import { pick, readTable, shareSignIn, tableOf, writePrivate } from "./files"
import { TOOL_CALL_LIMIT_MS, type Preset } from "./preset"

const MODEL_SETTINGS =
  /^(model|model_(provider|reasoning_\w+|verbosity|context_window)|openai_base_url|analytics)$/

/** Codex takes these tools from each model's catalogue entry, whatever its features say. */
const NO_MODEL_TOOLS = {
  shell_type: "disabled",
  apply_patch_tool_type: null,
  tool_mode: "direct",
  multi_agent_version: "disabled",
  experimental_supported_tools: [],
  supports_search_tool: false,
  node_repl_disabled: true,
}

const catalogueSchema = z.object({ models: z.array(z.looseObject({})) })

export const codex: Preset = {
  title: "Codex",
  program: "codex-acp",
  // Its tools are switched off one by one, so a later release has to be tested first.
  versions: { from: "2.14.1", before: "2.15.0" },
  install: { name: "@agentclientprotocol/codex-acp", needs: "Node 22" },
  signIn: "Run `codex-acp cli login` on the computer.",
  variables: /^(CODEX|OPENAI|AZURE_OPENAI)_|_API_KEY$/,

  // Usage is reported once a batch of tool calls is over, just before the next model call.
  showsSteeringTaken: ({ params }) =>
    tableOf(tableOf(params).update).sessionUpdate === "usage_update",

  ownTextIn({ params }) {
    const { messageId, content } = tableOf(tableOf(params).update)
    return messageId ? undefined : tableOf(content).text
  },

  async prepare({ env, home, ownerHome, model, tools, query }) {
    const ownerFolder = env.CODEX_HOME || join(ownerHome, ".codex")
    const owners = await readTable(join(ownerFolder, "config.toml"), parse)
    await shareSignIn(join(ownerFolder, "auth.json"), join(home, "auth.json"))

    const bare = { CODEX_HOME: join(home, "defaults"), CODEX_PATH: "", CODEX_CONFIG: "" }
    await mkdir(bare.CODEX_HOME, { recursive: true })
    const features = await query(["cli", "features", "list"], bare)
    const switchedOn = [...features.matchAll(/^(\S+) +(?!removed)\S.* true$/gm)]
    if (!switchedOn.some(([, name]) => name === "shell_tool")) {
      throw new Error("Codex lists its features in a way that Reins does not know.")
    }
    const { models } = catalogueSchema.parse(
      JSON.parse(await query(["cli", "debug", "models", "--bundled"], bare)),
    )
    const catalogue = join(home, "models.json")
    await writePrivate(catalogue, { models: models.map((it) => ({ ...it, ...NO_MODEL_TOOLS })) })

    // A provider's `auth` names a command to run.
    const providers = Object.entries(tableOf(owners.model_providers)).map(([name, provider]) => [
      name,
      pick(tableOf(provider), /^(?!auth$)/),
    ])
    const config = {
      ...pick(owners, MODEL_SETTINGS),
      ...(model && { model }),
      model_providers: Object.fromEntries(providers),
      model_catalog_json: catalogue,
      features: Object.fromEntries(switchedOn.map(([, name]) => [name, false])),
      web_search: "disabled",
      check_for_update_on_startup: false,
      project_root_markers: [],
      mcp_servers: {
        [SERVER_NAME]: {
          url: tools.url,
          http_headers: tools.headers,
          required: true,
          tool_timeout_sec: TOOL_CALL_LIMIT_MS / 1000,
          default_tools_approval_mode: "approve",
        },
      },
    }
    await writePrivate(join(home, "config.toml"), stringify(config))
    return {
      args: [],
      env: { ...bare, CODEX_HOME: home, INITIAL_AGENT_MODE: "read-only", NO_BROWSER: "1" },
    }
  },
}
