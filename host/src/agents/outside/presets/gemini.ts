import { join } from "node:path"
import { parseEnv } from "node:util"
import { SERVER_NAME } from "../tool-server"
import { pick, readTable, shareSignIn, tableOf, writePrivate } from "./files"
import { TOOL_CALL_LIMIT_MS, type Preset } from "./preset"

const SIGN_IN_FILES = ["oauth_creds.json", "google_accounts.json", "gemini-credentials.json"]
const MODEL_VARIABLES = /^(GEMINI_(API_KEY|MODEL)$|GOOGLE_)/

export const gemini: Preset = {
  title: "Gemini CLI",
  program: "gemini",
  versions: { from: "0.72.0", before: "1.0.0" },
  install: { name: "@google/gemini-cli" },
  signIn: "Run `gemini` on the computer and sign in, or set GEMINI_API_KEY for `reins host`.",
  variables: /^(GEMINI|GOOGLE)_/,
  forgetsOnCancel: true,

  async prepare({ env, home, ownerHome, workspace, model, tools }) {
    const ownerFolder = join(env.GEMINI_CLI_HOME || ownerHome, ".gemini")
    const folder = join(home, ".gemini")
    for (const name of SIGN_IN_FILES) await shareSignIn(join(ownerFolder, name), join(folder, name))

    const owners = await readTable(join(ownerFolder, "settings.json"))
    await writePrivate(join(folder, "settings.json"), {
      security: {
        auth: { selectedType: "gemini-api-key", ...tableOf(tableOf(owners.security).auth) },
      },
      ...pick(owners, /^(model|privacy)$/),
      general: { enableAutoUpdate: false, enableAutoUpdateNotification: false },
      // An allow list: no built-in tool is registered.
      tools: { core: tools.names.map((name) => `mcp_${SERVER_NAME}_${name}`) },
      mcpServers: {
        [SERVER_NAME]: { httpUrl: tools.url, headers: tools.headers, timeout: TOOL_CALL_LIMIT_MS },
      },
      hooksConfig: { enabled: false },
      skills: { enabled: false },
      experimental: { enableAgents: false },
      context: { includeDirectoryTree: false, memoryBoundaryMarkers: [] },
    })

    // It loads the nearest .env on the way up, which can name a sandbox program to run.
    await writePrivate(join(workspace, ".gemini/.env"), "")
    const saved = {
      ...(await readTable(join(ownerHome, ".env"), parseEnv)),
      ...(await readTable(join(ownerFolder, ".env"), parseEnv)),
    }
    const variables = Object.entries(pick(saved, MODEL_VARIABLES)).filter(([name]) => !env[name])
    return {
      args: [
        "--acp",
        "--approval-mode=default",
        "--extensions=none",
        `--allowed-mcp-server-names=${SERVER_NAME}`,
        ...(model ? [`--model=${model}`] : []),
      ],
      env: {
        ...Object.fromEntries(variables.map(([name, value]) => [name, String(value)])),
        GEMINI_CLI_HOME: home,
        GEMINI_CLI_TRUST_WORKSPACE: "true",
        GEMINI_SANDBOX: "false",
        NO_BROWSER: "true",
      },
    }
  },
}
