import { inspectShell, interpreter, takesCommands } from "../inspect/interpreters"
import { runsItsWords } from "../inspect/settings"
import { each, type Program, type Programs } from "../program"
import { DEVELOPMENT } from "./development"
import { READERS } from "./readers"

function language(inline: string, more: Program = {}, modules?: Programs): Program {
  const code = [...inline.split(" "), ...(modules ? ["-m"] : [])]
    .map((name) => `${name}=`)
    .join(" ")
  const options = `${code} ${more.options ?? ""}`
  return {
    ordered: true,
    opensAnything: true,
    ...more,
    options,
    inspect: interpreter(inline, modules),
  }
}

const NODE = language("-e --eval -p --print -pe", {
  options: "--test --check -c --input-type= --no-warnings --watch -i --interactive",
  runs: "-r= --require= --import= --loader= --experimental-loader= --env-file=",
})
const RUNS_A_FILE = language("-e --eval", { options: "-A --allow-all --watch" })

/** Programs that run code. A rule for one names its script. */
export const INTERPRETERS: Programs = {
  ...each("sh bash rbash zsh dash ash ksh mksh", {
    ownGrammar: true,
    opensAnything: true,
    inspect: inspectShell,
  }),
  ...each(
    "fish csh tcsh nu xonsh pwsh powershell",
    language("-c --command -Command", { runs: "-c= --command= -Command=" }),
  ),
  ...each(
    "python pypy ipython",
    language(
      "-c",
      { options: "-W= -X= -u -B -O -I -E -s -S -q -i", ends: "-c -m" },
      { ...READERS, ...DEVELOPMENT },
    ),
  ),
  ...each("node nodejs tsx ts-node zx", NODE),
  ...each("deno bun", {
    proposal: "subcommand",
    opensAnything: true,
    runs: "-e= --eval= -p= --print=",
    subcommands: {
      run: RUNS_A_FILE,
      ...each("eval x exec", { opensAnything: true, inspect: runsItsWords }),
      ...each("repl -", { inspect: takesCommands() }),
    },
    inspect: takesCommands("--version -v -e --eval -p --print"),
  }),
  perl: language("-e -E", { options: "-I= -M= -m= -F? -n -p -a -l -w -x? -C?", inPlace: "-i?" }),
  ruby: language("-e", {
    options: "-I= -F? -n -p -a -l -w",
    runs: "-r=",
    inPlace: "-i?",
    enters: "-C=",
  }),
  php: language("-r -B -R -E", { options: "-l", runs: "-d= -c= -S=" }),
  ...each("lua luajit Rscript R julia osascript groovy scala elixir", language("-e")),
  ...each("tclsh wish expect guile racket", language("-c -e")),
  java: language("-e", {
    options: "-cp= -classpath= -jar -version",
    runs: "-javaagent? -agentpath?",
  }),
}
