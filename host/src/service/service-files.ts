import { existsSync } from "node:fs"
import { homedir } from "node:os"
import { join } from "node:path"

interface Service {
  command: string[]
  env: Record<string, string>
  /** Reins' state folder. */
  home: string
}

interface ServiceManager {
  path(): string
  text(service: Service): string
  /** What the owner runs next. */
  turnOn(service: Service): string[]
  turnOff: string
}

/** Homebrew removes a version's folder at the next upgrade, and points `opt` at the new one. */
export function lastingPath(path: string): string {
  const lasting = path.replace(/\/Cellar\/([^/]+)\/[^/]+\//, "/opt/$1/")
  return existsSync(lasting) ? lasting : path
}

const LABEL = "app.reins.daemon"

// systemd reads C escapes in quotes, and expands % everywhere and $ in a command.
const unitWord = (word: string) => JSON.stringify(word).replaceAll("%", "%%")
const commandWord = (word: string) => unitWord(word).replaceAll("$", "$$$$")

const systemd: ServiceManager = {
  path: () =>
    join(process.env.XDG_CONFIG_HOME || join(homedir(), ".config"), "systemd/user/reins.service"),
  text: ({ command, env }) => `[Unit]
Description=Reins

[Service]
ExecStart=${command.map(commandWord).join(" ")}
${Object.entries(env)
  .map(([name, value]) => `Environment=${unitWord(`${name}=${value}`)}`)
  .join("\n")}
Restart=on-failure
RestartSec=2

[Install]
WantedBy=default.target
`,
  turnOn: () => [
    "systemctl --user daemon-reload && systemctl --user enable --now reins",
    "loginctl enable-linger        # keeps it running after you log out",
    "journalctl --user -fu reins   # its output, sign-in codes included",
  ],
  turnOff: "systemctl --user disable --now reins",
}

const xml = (text: string) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`)
const logPath = (home: string) => join(home, "reins.log")

const launchd: ServiceManager = {
  path: () => join(homedir(), `Library/LaunchAgents/${LABEL}.plist`),
  text: ({ command, env, home }) => `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
<plist version="1.0">
<dict>
  <key>Label</key><string>${LABEL}</string>
  <key>ProgramArguments</key>
  <array>
${command.map((word) => `    <string>${xml(word)}</string>`).join("\n")}
  </array>
  <key>EnvironmentVariables</key>
  <dict>
${Object.entries(env)
  .map(([name, value]) => `    <key>${xml(name)}</key><string>${xml(value)}</string>`)
  .join("\n")}
  </dict>
  <key>MaterializeDatalessFiles</key><true/>
  <key>RunAtLoad</key><true/>
  <key>KeepAlive</key><dict><key>SuccessfulExit</key><false/></dict>
  <key>StandardOutPath</key><string>${xml(logPath(home))}</string>
  <key>StandardErrorPath</key><string>${xml(logPath(home))}</string>
</dict>
</plist>
`,
  turnOn: ({ home }) => [
    `launchctl bootstrap gui/$(id -u) ~/Library/LaunchAgents/${LABEL}.plist`,
    `tail -f ${JSON.stringify(logPath(home))}   # its output, sign-in codes included`,
  ],
  turnOff: `launchctl bootout gui/$(id -u)/${LABEL}`,
}

export const SERVICE_MANAGERS = { linux: systemd, mac: launchd }
