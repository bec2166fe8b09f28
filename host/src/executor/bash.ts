// With -p bash ignores exported functions, CDPATH and SHELLOPTS, which change what words mean.
const OPTIONS = ["--noprofile", "--norc", "-p", "-c", "--"]

/** A nested bash would read BASH_ENV, and ~/.bashrc too if it took itself for the outermost shell. */
export const BASH_ENVIRONMENT = { BASH_ENV: "", ENV: "", SHLVL: "1" }

export const bashArguments = (command: string) => [...OPTIONS, command]
