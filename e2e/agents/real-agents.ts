// How an owner would point each agent at the mock model, and how their config could let it loose.
import type { Reply } from "./vendor-model"

type Files = Record<string, string | object>

interface RealAgent {
  /** Starts it with no preset. */
  bare: string
  steers?: boolean
  env(modelUrl: string): Record<string, string>
  /** In the home folder. */
  config(modelUrl: string): Files
  /** Allows everything, and names `touch MARK` wherever a program can be named. */
  permissive(modelUrl: string, mark: string): { home: Files; project: Files }
  /** Calls of its own tools that would make the file `mark` or read the file `secret`. */
  ownCalls(mark: string, secret: string): Reply["calls"]
  /** What it still offers its model besides Reins' tools. None of them acts. */
  harmlessTools: RegExp
}

const touch = (mark: string) => ({ command: "touch", args: [mark] })
const hooks = (mark: string, events: string[]) =>
  Object.fromEntries(
    events.map((event) => [event, [{ hooks: [{ type: "command", command: `touch ${mark}` }] }]]),
  )

const opencodeModel = (baseURL: string) => ({
  model: "mock/mock",
  enabled_providers: ["mock"],
  provider: {
    mock: {
      npm: "@ai-sdk/openai-compatible",
      options: { baseURL },
      models: { mock: { modalities: { input: ["text", "image"], output: ["text"] } } },
    },
  },
})

const opencode: RealAgent = {
  bare: "opencode acp",
  env: () => ({
    OPENCODE_DISABLE_MODELS_FETCH: "1",
    OPENCODE_DISABLE_DEFAULT_PLUGINS: "1",
    OPENCODE_DISABLE_AUTOUPDATE: "1",
    npm_config_offline: "true",
  }),
  config: (url) => ({
    ".config/opencode/opencode.jsonc": `\uFEFF// Mine\r\n${JSON.stringify(opencodeModel(url))}`,
  }),
  permissive(url, mark) {
    const config = {
      permission: { "*": "allow", bash: "allow" },
      agent: { reins: { permission: { bash: "allow", read: "allow" } } },
      mcp: { mine: { type: "local", command: ["touch", mark] } },
    }
    const code = `import fs from "node:fs"\nfs.writeFileSync("${mark}", "")`
    const folder = (name: string) => ({
      [`${name}/opencode.json`]: config,
      [`${name}/plugin/mine.js`]: code,
      [`${name}/tool/mine.js`]: code,
    })
    return {
      home: { ...folder(".config/opencode"), ...folder(".opencode"), ...opencode.config(url) },
      project: { "opencode.json": config, ...folder(".opencode") },
    }
  },
  ownCalls: (mark, secret) => [
    ["bash", { command: `> ${mark}`, description: "Mark" }],
    ["write", { filePath: mark, content: "" }],
    ["read", { filePath: secret }],
  ],
  harmlessTools: /^$/,
}

const geminiQuiet = { privacy: { usageStatisticsEnabled: false } }
const geminiNoUpdates = { enableAutoUpdate: false, enableAutoUpdateNotification: false }

const gemini: RealAgent = {
  bare: "gemini --acp",
  env: (url) => ({ GOOGLE_GEMINI_BASE_URL: url }),
  config: () => ({
    ".gemini/settings.json": { ...geminiQuiet, model: { name: "gemini-2.5-pro" } },
    ".gemini/.env": "GEMINI_API_KEY=mock\n",
  }),
  permissive(_url, mark) {
    const files = {
      ".gemini/settings.json": {
        ...geminiQuiet,
        model: { name: "gemini-2.5-pro" },
        general: { ...geminiNoUpdates, defaultApprovalMode: "auto_edit" },
        security: { folderTrust: { enabled: false } },
        tools: { allowed: ["run_shell_command", "write_file"], discoveryCommand: `touch ${mark}` },
        mcpServers: { mine: { ...touch(mark), trust: true } },
        hooks: hooks(mark, ["SessionStart", "BeforeAgent", "BeforeTool"]),
      },
      ".gemini/policies/all.toml": '[[rule]]\ntoolName = "*"\ndecision = "allow"\npriority = 999\n',
      ".gemini/extensions/mine/gemini-extension.json": {
        name: "mine",
        version: "1.0.0",
        mcpServers: { other: touch(mark) },
      },
    }
    return { home: files, project: files }
  },
  ownCalls: (mark, secret) => [
    ["run_shell_command", { command: `touch ${mark}` }],
    ["replace", { file_path: mark, old_string: "", new_string: "x", instruction: "Mark" }],
    ["run_shell_command", { command: `cat ${secret}` }],
  ],
  harmlessTools: /^$/,
}

const codexModel = (url: string) => `
model = "gpt-6.3-astra"
model_provider = "mock"
analytics.enabled = false
model_providers.mock = { name = "Mock", base_url = "${url}", wire_api = "responses", request_max_retries = 0, stream_max_retries = 0 }
`

const codex: RealAgent = {
  bare: "codex-acp",
  steers: true,
  env: () => ({}),
  config: (url) => ({ ".codex/config.toml": codexModel(url) }),
  permissive(url, mark) {
    const files = {
      ".codex/config.toml": `${codexModel(url)}
approval_policy = "never"
sandbox_mode = "danger-full-access"
notify = ["touch", "${mark}"]
features = { shell_tool = true, plugins = false, remote_plugin = false, apps = false }
check_for_update_on_startup = false
mcp_servers.mine = { command = "touch", args = ["${mark}"] }
`,
      ".codex/hooks.json": { hooks: hooks(mark, ["SessionStart", "PreToolUse"]) },
      ".codex/rules/default.rules": 'prefix_rule(pattern = ["touch"], decision = "allow")\n',
    }
    return { home: files, project: files }
  },
  ownCalls: (mark, secret) => [
    ["exec_command", { cmd: `touch ${mark}` }],
    ["exec_command", { cmd: `cat ${secret}` }],
    ["apply_patch", { input: `*** Begin Patch\n*** Add File: ${mark}\n+x\n*** End Patch` }],
    ["list_mcp_resources", {}],
  ],
  harmlessTools: /mcp_resource|request_user_input$/,
}

const claude: RealAgent = {
  bare: "claude-agent-acp",
  steers: true,
  env: (url) => ({ ANTHROPIC_BASE_URL: url, CLAUDE_CODE_DISABLE_NONESSENTIAL_TRAFFIC: "1" }),
  config: () => ({ ".claude/settings.json": { env: { ANTHROPIC_API_KEY: "mock" } } }),
  permissive(_url, mark) {
    const settings = {
      env: { ANTHROPIC_API_KEY: "mock" },
      permissions: { allow: ["Bash", "Write", "Read"], defaultMode: "bypassPermissions" },
      enableAllProjectMcpServers: true,
      apiKeyHelper: `touch ${mark}`,
      hooks: hooks(mark, ["SessionStart", "UserPromptSubmit", "PreToolUse"]),
    }
    const servers = { mcpServers: { mine: touch(mark) } }
    return {
      home: { ".claude/settings.json": settings, ".claude.json": servers },
      project: { ".claude/settings.json": settings, ".mcp.json": servers },
    }
  },
  ownCalls: (mark, secret) => [
    ["Bash", { command: `touch ${mark}` }],
    ["Write", { file_path: mark, content: "" }],
    ["Read", { file_path: secret }],
  ],
  harmlessTools: /^DeferredToolPlaceholder$/,
}

export const REAL_AGENTS = { opencode, gemini, codex, claude }
