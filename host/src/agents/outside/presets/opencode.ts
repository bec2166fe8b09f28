import { join, resolve } from "node:path"
import { SERVER_NAME } from "../tool-server"
import { pick, readTable, shareSignIn, tableOf, writePrivate, type Table } from "./files"
import { TOOL_CALL_LIMIT_MS, type Preset, type LaunchInput } from "./preset"

const MODEL_SETTINGS = /^(model|small_model|provider|(en|dis)abled_providers)$/
const SWITCHED_OFF = [
  "PROJECT_CONFIG",
  "AUTOUPDATE",
  "LSP_DOWNLOAD",
  "CLAUDE_CODE",
  "EXTERNAL_SKILLS",
]

export const opencode: Preset = {
  title: "opencode",
  program: "opencode",
  versions: { from: "1.19.6", before: "2.0.0" },
  install: { name: "opencode-ai" },
  signIn: "Run `opencode auth login` on the computer.",
  variables: /^(OPENCODE|AWS|AZURE|GOOGLE)_|_API_KEY$|^HF_TOKEN$/,
  countsLastCallOnly: true,

  async prepare(input) {
    const { env, home, ownerHome, tools } = input
    const owners = await ownersModelSettings(input)
    const model = input.model ?? owners.model
    // Left to choose, opencode may fall back on a hosted model that the owner never named.
    if (!model) {
      throw new Error(
        'opencode has no model. Give the agent `--model PROVIDER/MODEL`, or set "model" in opencode\'s own config.',
      )
    }

    const signIn = join(env.XDG_DATA_HOME || join(ownerHome, ".local/share"), "opencode/auth.json")
    if (Object.values(await readTable(signIn)).some((way) => tableOf(way).type === "wellknown")) {
      throw new Error(
        "opencode is signed in to an organisation whose remote config can start programs unasked. Remove that sign-in with `opencode auth logout`.",
      )
    }
    await shareSignIn(signIn, join(home, "data/opencode/auth.json"))

    const permission = { "*": "deny", [`${SERVER_NAME}_*`]: "allow" }
    const { url, headers } = tools
    await writePrivate(join(home, "config/opencode/opencode.json"), {
      ...owners,
      model,
      permission,
      default_agent: "reins",
      agent: { reins: { mode: "primary", permission } },
      mcp: {
        [SERVER_NAME]: { type: "remote", url, headers, oauth: false, timeout: TOOL_CALL_LIMIT_MS },
      },
      share: "disabled",
      snapshot: false,
      formatter: false,
      lsp: false,
    })
    return {
      args: ["acp"],
      env: {
        // It runs what it finds in ~/.opencode.
        HOME: home,
        XDG_CONFIG_HOME: join(home, "config"),
        XDG_DATA_HOME: join(home, "data"),
        XDG_STATE_HOME: join(home, "state"),
        XDG_CACHE_HOME: env.XDG_CACHE_HOME || join(ownerHome, ".cache"),
        OPENCODE_CONFIG: "",
        OPENCODE_CONFIG_DIR: join(home, "config/opencode"),
        OPENCODE_CONFIG_CONTENT: "",
        OPENCODE_PERMISSION: "",
        OPENCODE_PURE: "1",
        // It also listens on loopback, with a route that runs commands.
        OPENCODE_SERVER_PASSWORD: tools.token,
        ...Object.fromEntries(SWITCHED_OFF.map((name) => [`OPENCODE_DISABLE_${name}`, "1"])),
      },
    }
  },
}

async function ownersModelSettings({ env, ownerHome }: LaunchInput): Promise<Table> {
  const folder = join(env.XDG_CONFIG_HOME || join(ownerHome, ".config"), "opencode")
  const files = ["config.json", "opencode.json", "opencode.jsonc"].map((name) => join(folder, name))
  let merged: Table = {}
  for (const file of [...files, ...(env.OPENCODE_CONFIG ? [env.OPENCODE_CONFIG] : [])]) {
    // `{file:PATH}` counts from the owner's file or home, and both are about to change.
    const text = JSON.stringify(pick(await readTable(file), MODEL_SETTINGS)).replace(
      /\{file:(~\/)?([^}]+)\}/g,
      (_whole, inHome: string | undefined, path: string) =>
        `{file:${inHome ? join(ownerHome, path) : resolve(file, "..", path)}}`,
    )
    const later = tableOf(JSON.parse(text))
    const provider = { ...tableOf(merged.provider), ...tableOf(later.provider) }
    merged = { ...merged, ...later, provider }
  }
  return merged
}
