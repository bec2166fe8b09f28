import { join } from "node:path"
import { SERVER_NAME } from "../tool-server"
import { pick, readTable, tableOf } from "./files"
import { TOOL_CALL_LIMIT_MS, type AgentNotification, type Preset } from "./preset"

const MODEL_VARIABLES =
  /^(ANTHROPIC_|CLAUDE_CODE_(USE_|OAUTH_TOKEN$|DISABLE_)|AWS_(REGION|PROFILE|BEARER_TOKEN_BEDROCK)$|CLOUD_ML_REGION$|DISABLE_)/

export const claude: Preset = {
  title: "Claude Code",
  program: "claude-agent-acp",
  versions: { from: "0.117.1", before: "1.0.0" },
  install: { name: "@agentclientprotocol/claude-agent-acp", needs: "Node 22" },
  signIn:
    "Run `claude-agent-acp --cli auth login` on the computer, or set ANTHROPIC_API_KEY for `reins host`.",
  variables: new RegExp(
    `${MODEL_VARIABLES.source}|^AWS_|^CLAUDE_CONFIG_DIR$|^GOOGLE_APPLICATION_CREDENTIALS$`,
  ),

  // It echoes a steered message as it takes it in.
  showsSteeringTaken(notification, text) {
    const { role, texts } = rawMessage(notification)
    return role === "user" && texts.includes(text)
  },

  ownTextIn(notification) {
    const { model, texts } = rawMessage(notification)
    return model === "<synthetic>" ? texts[0] : undefined
  },

  // Its config folder stays the owner's, since the sign-in is tied to it. No settings are loaded.
  async prepare({ env, ownerHome, model, tools }) {
    const ownerFolder = env.CLAUDE_CONFIG_DIR || join(ownerHome, ".claude")
    const owners = await readTable(join(ownerFolder, "settings.json"))
    const variables = Object.entries(pick(tableOf(owners.env), MODEL_VARIABLES))
    // The server's entry reaches a command line, which other users can see, so it names a variable.
    const headers = { Authorization: "Bearer ${REINS_TOOLS_PASS}" }
    const options = {
      tools: [],
      settingSources: [],
      strictMcpConfig: true,
      settings: { disableAllHooks: true },
      mcpServers: { [SERVER_NAME]: { type: "http", url: tools.url, headers } },
      allowedTools: tools.names.map((name) => `mcp__${SERVER_NAME}__${name}`),
      allowDangerouslySkipPermissions: false,
    }
    return {
      args: [],
      env: {
        ...Object.fromEntries(variables.map(([name, value]) => [name, String(value)])),
        ...(model && { ANTHROPIC_MODEL: model }),
        REINS_TOOLS_PASS: tools.token,
        MCP_TOOL_TIMEOUT: String(TOOL_CALL_LIMIT_MS),
        CLAUDE_CODE_MCP_AUTO_BACKGROUND_MS: "0",
        // Otherwise `@path` in a prompt reads that file unasked.
        CLAUDE_CODE_DISABLE_ATTACHMENTS: "1",
        ENABLE_TOOL_SEARCH: "false",
        ENABLE_CLAUDEAI_MCP_SERVERS: "false",
      },
      sessionMeta: {
        claudeCode: { options, emitRawSDKMessages: [{ type: "user" }, { type: "assistant" }] },
      },
      onSession: (agent, sessionId) =>
        agent.request("session/set_mode", { sessionId, modeId: "default" }),
    }
  },
}

function rawMessage({ params }: AgentNotification) {
  const { role, model, content } = tableOf(tableOf(tableOf(params).message).message)
  const texts = Array.isArray(content) ? content.map((block) => tableOf(block).text) : []
  return { role, model, texts }
}
