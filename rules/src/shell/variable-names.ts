const HARMLESS =
  /^(?:LANG|LANGUAGE|LC_[A-Z]+|TZ|NO_COLOR|FORCE_COLOR|CLICOLOR(?:_FORCE)?|CI|TERM|COLUMNS|LINES|PYTHONUNBUFFERED|PYTHONDONTWRITEBYTECODE)$/

/** Names that the shell acts on, or that are commonly exported already. */
const ACTED_ON = new RegExp(
  `^(?:${[
    "\\w+_proxy|npm_config_\\w+",
    "[A-Z\\d]*PATH|\\w*(?:LIBRARY|INCLUDE|COMPILER|PREFIX|MODULE|PLUGIN|LUA|NIX|GCONV)_C?PATH|\\w*HOME|(?:OLD)?PWD|IFS|ENV|SHELL|SHELLOPTS|BASHOPTS",
    "PS\\d|PROMPT\\w*|GLOBIGNORE|EXECIGNORE|POSIXLY_CORRECT|HISTFILE|ZDOTDIR|(?:READ)?NULLCMD|TMPDIR|DISPLAY",
    "\\w*PAGER|\\w*EDITOR|VISUAL|BROWSER|\\w*ASKPASS|LESS\\w*|\\w+_PROXY|\\w+_OPTIONS|\\w+_OPTS|\\w+_CONFIG\\w*|\\w*FLAGS",
    "CC|CXX|CPP|LD|AR|GZIP|KUBECONFIG|VIRTUAL_ENV|MAKEFILES",
    "(?:BASH|LD|DYLD|GIT|SSH|SSL|SUDO|XDG|NODE|NPM|YARN|PIP|UV|GEM|BUNDLE|CARGO|DOCKER|AWS|CURL|RSYNC|REINS|JAVA)_\\w*",
    "(?:PYTHON|PERL|RUBY|RUST|GO(?=[A-Z]*(?:ROOT|BIN|PROXY|ENV)))\\w*",
  ].join("|")})$`,
)

/** It may be exported to any program without a rule. */
export const isHarmlessVariable = (name: string) => HARMLESS.test(name)

/** Unless it is exported, it matters only to the words that use it. */
export function isScratchVariable(name: string): boolean {
  // The search paths have no underscore, or are listed.
  return (
    !ACTED_ON.test(name) ||
    /^(?:FILE|DIR|SRC|DEST|OUT(?:PUT)?|INPUT|LOG|BACKUP|TARGET)PATH$/.test(name)
  )
}

/** In zsh it is the search path, or a table of what names run. Elsewhere it is an ordinary name. */
export const isZshVariable = (name: string) =>
  /^(?:[fm]?path|manpath|module_path|commands|functions|[gs]?aliases|options)$/.test(name)

/** It does not hold what it was given, because the shell keeps it up to date. */
export const isKeptByShell = (name: string) =>
  /^(?:S?RANDOM|(?:EPOCH)?SECONDS|EPOCHREALTIME|LINENO|BASHPID|PPID|E?[UG]ID|USERNAME|GROUPS|FUNCNAME|DIRSTACK|HISTCMD|OPTIND|PIPESTATUS|COPROC|MATCH|match|(?:pipe)?status|argv|reply)$/.test(
    name,
  )

/** It changes what later words mean, so that the engine could no longer follow them. */
export const movesPaths = (name: string) =>
  /^(?:HOME|(?:OLD)?PWD|IFS|CDPATH|cdpath|GLOBIGNORE)$/.test(name)
