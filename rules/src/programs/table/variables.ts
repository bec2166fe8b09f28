const HARMLESS =
  /^(?:LANG|LANGUAGE|LC_[A-Z]+|TZ|NO_COLOR|FORCE_COLOR|CLICOLOR(?:_FORCE)?|CI|TERM|COLUMNS|LINES|PYTHONUNBUFFERED|PYTHONDONTWRITEBYTECODE)$/

/** Names that the shell acts on, or that are commonly exported already. */
const ACTED_ON = new RegExp(
  `^(?:${[
    "path|fpath|cdpath|manpath|module_path|commands|functions|aliases|options|\\w+_proxy|npm_config_\\w+",
    "PATH|\\w+PATH|(?:CLASS|GEM_|NODE_|LIBRARY_|PKG_CONFIG_)PATH|\\w*HOME|(?:OLD)?PWD|IFS|ENV|SHELL|SHELLOPTS|BASHOPTS",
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
  // `FILE_PATH` is a script's own; the search paths have no underscore or are listed.
  return (
    !ACTED_ON.test(name) ||
    /^(?:FILE|DIR|SRC|DEST|OUT(?:PUT)?|INPUT|LOG|BACKUP|TARGET)_?PATH$/.test(name)
  )
}

/** It changes what later words mean, so that the engine could no longer follow them. */
export const movesPaths = (name: string) =>
  /^(?:HOME|(?:OLD)?PWD|IFS|CDPATH|cdpath|GLOBIGNORE)$/.test(name)
