import type { PresetName } from "../../../driver/definition"
import { claude } from "./claude"
import { codex } from "./codex"
import { gemini } from "./gemini"
import { opencode } from "./opencode"
import type { Preset } from "./preset"

export const PRESETS: Record<PresetName, Preset> = { opencode, gemini, codex, claude }

export function installAdvice({ install, versions }: Preset): string {
  const needs = install.needs ? ` (it needs ${install.needs})` : ""
  return `Install it with \`npm install -g ${install.name}@${versions.from}\`${needs}, and restart the host.`
}

const compareVersions = new Intl.Collator("en", { numeric: true }).compare

export function checkVersion(preset: Preset, version: string | undefined): void {
  const { from, before } = preset.versions
  if (version && compareVersions(version, from) >= 0 && compareVersions(version, before) < 0) return
  throw new Error(
    `${preset.title} ${version ?? "of an unknown version"} is not supported: Reins can gate ${from} and later, before ${before}. ${installAdvice(preset)}`,
  )
}
