import type { Scene } from "@reins/protocol"
import { Glob } from "../patterns/glob"
import { BELOW, UNKNOWN, hasMark, type Span } from "../patterns/marks"
import { liesIn, nameOf, resolvePath, tidyScene } from "./paths"

// Letter case is ignored throughout, since on macOS `.SSH` is `.ssh`.

const words = (list: string) => list.trim().split(/\s+/)
const anyOf = (list: string[]) => list.map((name) => name.replaceAll(".", "\\.")).join("|")

/** Keys and credentials, in any folder. */
export const KEY_PLACES = words(`
  .ssh .gnupg .aws .azure .kube .netrc .pgpass .pypirc .npmrc .git-credentials .password-store
  .docker/config.json .config/gcloud .config/gh .config/rclone .local/share/keyrings
  .codex/auth.json .claude/.credentials.json .gemini/oauth_creds.json .cargo/credentials.toml
  .local/share/opencode/auth.json Library/Keychains .vault-token
  .config/systemd/user/reins.service Library/LaunchAgents/app.reins.daemon.plist`)
const ENV_FILE = String.raw`\.env(?!\.(?:example|sample|template|dist)$)(?=\.[\w.*\uFDD1-\uFDD3-]+(?:["']|$)|[/"'*\uFDD1-\uFDD3]|$)`
const SYSTEM_SECRET = String.raw`etc/g?shadow|id_(?:rsa|dsa|ecdsa|ed25519)|proc/[^/]{1,20}/environ`
/** Also finds one after `--file=`, `-f`, `@` or `HEAD:`. */
const SECRET = new RegExp(
  String.raw`(^-[a-z]{1,8}|^|[/=:@<"'\uFDD1-\uFDD3])((?:${anyOf(KEY_PLACES)}|${SYSTEM_SECRET})(?=[/"'\uFDD1-\uFDD3]|$)|${ENV_FILE})`,
  "gi",
)
const MAY_BE_SECRET = /\.|id_|shadow|environ|keychains/i

const STARTUP_PLACES = words(`
  .bashrc .bash_profile .bash_login .bash_logout .bash_aliases .bashrc.d .profile .zshrc .zshenv
  .zprofile .zlogin .zlogout .kshrc .cshrc .tcshrc .inputrc .xinitrc .xprofile .xsession
  .xsessionrc .pam_environment .envrc .vimrc .tmux.conf .oh-my-zsh .config/fish .config/nvim
  .git/hooks .git/config .git/config.worktree .git/modules .git/commondir .gitconfig .config/git
  .githooks .husky .hg/hgrc .pre-commit-config.yaml .github/workflows .gitlab-ci.yml
  .vscode/tasks.json .vscode/settings.json .ripgreprc .curlrc .wgetrc .yarnrc .yarnrc.yml
  .cargo/config.toml .config/autostart .config/systemd .config/environment.d
  .local/share/systemd .local/share/applications .local/bin node_modules/.bin .venv/bin venv/bin
  Library/LaunchAgents Library/LaunchDaemons Library/StartupItems var/spool/cron usr/bin
  usr/sbin usr/local/bin opt/homebrew/bin etc/profile etc/profile.d etc/bash.bashrc etc/zsh
  etc/zshrc etc/environment etc/crontab etc/cron.d etc/cron.hourly etc/cron.daily
  etc/cron.weekly etc/cron.monthly etc/systemd etc/init.d etc/rc.local etc/xdg/autostart
  etc/sudoers etc/sudoers.d etc/ld.so.preload lib/systemd
  .claude .claude.json .codex .gemini .opencode .config/opencode opencode.json opencode.jsonc
  .mcp.json .cursor`)
const RUNS_LATER = new RegExp(`(/)(${anyOf(STARTUP_PLACES)}|\\.git$)(?=/|$)`, "gi")

const CODE_ENDINGS = words(`
  .sh .bash .zsh .ksh .fish .command .py .pyw .pyc .pth .js .mjs .cjs .jsx .ts .mts .cts .tsx .rb
  .pl .pm .php .lua .tcl .awk .sed .ps1 .bat .cmd .applescript .scpt .go .rs .c .cc .cpp .h .hpp
  .java .kt .kts .swift .cs .gradle .groovy .mk .cmake .gemspec .rake .so .dylib .node .jar`)
const BUILD_FILES = words(`
  Makefile GNUmakefile package.json pyproject.toml setup.cfg tox.ini pytest.ini Cargo.toml Gemfile
  Rakefile Justfile Taskfile.yml Dockerfile docker-compose.yml docker-compose.yaml compose.yml
  compose.yaml CMakeLists.txt pom.xml composer.json deno.json Procfile Vagrantfile gradlew`)
const CODE = new RegExp(`(/)(${anyOf(BUILD_FILES)})$|(?:${anyOf(CODE_ENDINGS)})$`, "gi")

/** Where Reins keeps its state when the scene does not say. */
const USUAL_STATE_FOLDER =
  /\/(?:\.reins|(?:\.local\/share|\.local\/state|\.config|Library\/Application Support)\/reins(?:-nodejs)?)(?:\/|$)/i

const KEY_FILES = words(`
  .ssh/id_rsa .ssh/id_ecdsa .ssh/id_ed25519 .ssh/config .aws/credentials .gnupg/private-keys-v1.d`)

/** Where undo keeps the files of another disk. */
const KEPT_FILES = /\/\.reins-kept/i

const GUARDED_NAMES = [
  ...KEY_PLACES,
  ...STARTUP_PLACES,
  ...BUILD_FILES,
  "shadow",
  "gshadow",
  "environ",
]
  .map(nameOf)
  .filter((name) => name[0] !== ".")
const GUARDED_NAME = new RegExp(`\\.|id_|(?:${anyOf(GUARDED_NAMES)})$`, "iy")

/**
 * A quick test of the name that starts at `start`: false where only its folder or its ending can
 * make a file guarded.
 */
export function mayBeGuardedName(text: string, start = 0): boolean {
  GUARDED_NAME.lastIndex = start
  return GUARDED_NAME.test(text)
}

function spansOf(finder: RegExp, text: string): Span[] {
  const spans: Span[] = []
  finder.lastIndex = 0
  for (let found = finder.exec(text); found; found = finder.exec(text)) {
    spans.push([found.index + (found[1]?.length ?? 0), finder.lastIndex])
  }
  return spans
}

/** Where a path or a word names keys or credentials. */
export const secretSpans = (text: string) => (MAY_BE_SECRET.test(text) ? spansOf(SECRET, text) : [])
/** Whether it is a key, or lies in a folder of keys. */
export const isKeyPath = (path: string) => secretSpans(path).length > 0
/** Where a path names a file that runs later by itself. */
export const startupSpans = (path: string) => spansOf(RUNS_LATER, path)
/** The ending or name that makes a file code. */
export const codeSpans = (path: string) => spansOf(CODE, path)

/** All that a pattern must spell out to cover a write. Code is guarded only against new content. */
export function guardedSpans(path: string, newContent = true): Span[] {
  return [...secretSpans(path), ...startupSpans(path), ...(newContent ? codeSpans(path) : [])]
}

export function isStatePath(path: string, { folder, stateFolder }: Scene): boolean {
  if (KEPT_FILES.test(path)) return true
  if (!stateFolder || !liesIn(path.toLowerCase(), stateFolder.toLowerCase())) {
    return USUAL_STATE_FOLDER.test(path) && !liesIn(path, folder)
  }
  // An agent may be given a scratch folder inside the state folder.
  return !(folder !== stateFolder && liesIn(folder, stateFolder) && liesIn(path, folder))
}

export type Reach = "names" | "contents" | "tree"

/** Whether a glob, an unknown word or a walk through folders can get from this path to the keys. */
export function reachesKeys(path: string, reach: Reach, scene: Scene): boolean {
  if (path[0] !== "/" || (reach !== "tree" && !hasMark(path))) return false
  const open = path.includes(UNKNOWN) || path.includes(BELOW)
  if (open && reach === "names") return false
  const text = path.replaceAll(UNKNOWN, BELOW).toLowerCase()
  const home = scene.home === "/" ? "" : scene.home
  // A glob's `*` skips hidden names, unless the shell was told otherwise.
  const dotted = open || /\/\.[^/]*[\uFDD1-\uFDD3]/.test(text) || reach === "tree"
  const keys = dotted ? [...KEY_PLACES, ...KEY_FILES] : reach === "names" ? [] : KEY_FILES
  const targets = keys.map((key) => `${home}/${key}`)
  if (scene.stateFolder && (dotted || reach !== "names")) targets.push(scene.stateFolder)

  const itself = new Glob(text, "path")
  const inside = new Glob(`${text === "/" ? "" : text}/${BELOW}`, "path")
  return targets.some((target) => {
    const key = target.toLowerCase()
    if (!key.startsWith(itself.prefix) && !itself.prefix.startsWith(key)) return false
    if (
      target === scene.stateFolder &&
      liesIn(scene.folder, target) &&
      liesIn(path, scene.folder)
    ) {
      return false
    }
    if (open && key.startsWith(itself.prefix)) return true
    if (itself.matches(key) || (reach === "tree" && inside.matches(key))) return true
    const depth = key.split("/").length
    return !open && new Glob(text.split("/", depth).join("/"), "path").matches(key)
  })
}

/** Whether reading this path asks, even inside the agent's folder. Resolve links first. */
export function isGuardedForReading(path: string, scene: Scene): boolean {
  const resolved = resolvePath(path, scene)
  return secretSpans(resolved).length > 0 || isStatePath(resolved, tidyScene(scene))
}

/** Whether writing this path takes a rule that names it, or no rule could cover it. */
export function isGuardedForWriting(path: string, scene: Scene): boolean {
  const resolved = resolvePath(path, scene)
  return guardedSpans(resolved).length > 0 || isStatePath(resolved, tidyScene(scene))
}
