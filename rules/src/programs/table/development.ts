import { UNCOMMITTED } from "../inspect/git"
import { takesCommands } from "../inspect/interpreters"
import { configures, inspectMake, runsItsWords } from "../inspect/settings"
import { runsElsewhere, wraps } from "../inspect/wrappers"
import { each, type Program, type Programs } from "../program"

const GROUP: Program = { proposal: "subcommand" }
const EXACT: Program = { proposal: "exact" }
const DELETES: Program = { operands: "deleted", recursive: true, harmless: "--dry-run" }

const CONTAINER_DATA = "containers, or their images or data"
const DELETES_CONTAINERS: Program = { ...DELETES, loses: CONTAINER_DATA }

/** It runs the command in its words, with the project's tools on the path. */
const RUNNER: Program = {
  ordered: true,
  opensAnything: true,
  options: `-y --yes --no --no-install -q --quiet --silent --offline --frozen --locked --no-sync
    --no-project --isolated --active --dev --all-extras -m --extra= --group= --python= -n= --name=
    -w= --workspace= -c= --call=`,
  runs: "-p= --package= --with= --from= --spec= --shell= --node-options= --env-file=",
  enters: "--directory=",
  inspect: wraps({ lead: "runner", code: "-c --call", opensShell: true }),
}

const NODE_HAZARDS =
  "--script-shell= --node-options= --userconfig= --globalconfig= --git= --editor= --browser= --use-yarnrc="
const NODE_TASK: Program = { runs: NODE_HAZARDS }
const NODE_PACKAGES: Program = {
  proposal: "subcommand",
  options: "-w= --workspace= --filter= -F= -s --silent -r --workspaces -g",
  enters: "--prefix= -C= --dir= --cwd=",
  runs: NODE_HAZARDS,
  subcommands: {
    ...each("run run-script", {
      ...NODE_TASK,
      proposal: "subcommand",
      options: "-w= --workspace= -s --silent",
    }),
    ...each("exec x dlx", RUNNER),
    ...each("config c", { inspect: configures(/^(?:fund|progress|loglevel|save-exact|color)\b/) }),
    ...each("set pkg", { inspect: configures(/^(?:name|version|description|license|type)\b/) }),
    ...each("explore node workspace workspaces", { opensAnything: true, inspect: runsItsWords }),
    ...each("publish unpublish login token owner create init", EXACT),
    ...each("rimraf del-cli", DELETES),
  },
  otherSubcommands: NODE_TASK,
}

const IN_CONTAINER: Program = {
  ordered: true,
  opensAnything: true,
  options: "-e= --env= -v= --volume= -p= -w= -u= --name= --network= --entrypoint= -c= -n=",
  inspect: runsElsewhere(1, false),
}
const CONTAINER_GROUP: Program = {
  proposal: "subcommand",
  options: "-f= --file= -p=",
  subcommands: {
    ...each("run exec", IN_CONTAINER),
    ...each("rm remove prune", DELETES_CONTAINERS),
    down: { deletes: "-v --volumes --rmi=", loses: CONTAINER_DATA },
  },
}

const GO_HAZARDS = {
  runs: "-exec= -toolexec= -vettool= -ldflags= -overlay=",
  writes: "-o= -coverprofile=",
  options: "-run= -count= -race -tags= -timeout= -cover -bench=",
}

const TOOL_OPTIONS: Program = { runs: "--config= --init-script=" }

/** A tool with the usual names for its deleting subcommands. */
const tool = (own: Programs = {}): Program => ({
  ...TOOL_OPTIONS,
  proposal: "subcommand",
  subcommands: {
    ...each("rm remove delete del purge destroy strip abandon", {
      ...DELETES,
      loses: "what that tool keeps",
    }),
    revert: { ...DELETES, loses: UNCOMMITTED },
    ...own,
  },
  otherSubcommands: TOOL_OPTIONS,
})

/** Build tools, package managers and the like. */
export const DEVELOPMENT: Programs = {
  ...each("npm pnpm yarn", NODE_PACKAGES),
  ...each("npx pnpx bunx uvx", RUNNER),
  ...each("uv poetry pipenv pdm hatch rye pipx conda mamba micromamba pixi", {
    proposal: "subcommand",
    enters: "--directory=",
    subcommands: {
      run: RUNNER,
      ...each("pip env python", GROUP),
      tool: { ...GROUP, subcommands: { run: RUNNER } },
    },
  }),
  ...each("bundle rbenv pyenv asdf mise direnv", {
    proposal: "subcommand",
    subcommands: { exec: RUNNER },
  }),
  pip: {
    proposal: "subcommand",
    runs: "--python=",
    writes: "--log=",
    subcommands: { config: { inspect: configures(/^$/) } },
    otherSubcommands: { reads: "-r= --requirement=", fills: "-t= --target=" },
  },
  cargo: {
    proposal: "subcommand",
    runs: "--config= -Z=",
    subcommands: {
      clean: { ...DELETES, loses: "built files" },
      ...each("publish install +nightly +stable", EXACT),
    },
    otherSubcommands: { runs: "--config= -Z=" },
  },
  go: {
    proposal: "subcommand",
    subcommands: {
      ...each("mod work tool run", { ...GO_HAZARDS, proposal: "subcommand" }),
      env: { runs: "-w" },
      clean: { ...DELETES, loses: "built files" },
    },
    otherSubcommands: GO_HAZARDS,
  },
  ...each("make just", {
    options: "-f= --file= --makefile= -j? --jobs? -l? -o= -W= -I=",
    enters: "-C= --directory=",
    runs: "--eval= -E= --shell= --command= --justfile= --set=",
    inspect: inspectMake,
  }),
  ...each(
    "gem composer dotnet swift mvn gradle rake mix stack cabal flutter dart terraform helm task rustup ollama svn",
    tool(),
  ),
  hg: tool({
    ...each("update up checkout co", {
      ...TOOL_OPTIONS,
      deletes: "-C --clean",
      loses: UNCOMMITTED,
    }),
    ...each("rollback clean", { ...DELETES, loses: UNCOMMITTED }),
  }),
  jj: tool({ restore: { ...DELETES, loses: UNCOMMITTED } }),
  cmake: { proposal: "exact", runs: "-E -P=" },
  ...each("docker podman nerdctl", {
    proposal: "subcommand",
    options: "-H= --host= --context= -c=",
    subcommands: {
      ...each("run exec", IN_CONTAINER),
      ...each("rm rmi", DELETES_CONTAINERS),
      ...each("compose container image volume network system builder", CONTAINER_GROUP),
      ...each("cp kill stop push login create", EXACT),
    },
  }),
  "docker-compose": CONTAINER_GROUP,
  kubectl: {
    proposal: "subcommand",
    options: "-n= --namespace= --context=",
    runs: "--kubeconfig=",
    subcommands: {
      exec: { ...IN_CONTAINER, ordered: false },
      delete: { ...DELETES, loses: "things in the cluster" },
      ...each("apply run cp", EXACT),
    },
  },
  ...each("gh glab", {
    proposal: "subcommand",
    options: "-R= --repo=",
    subcommands: {
      api: { ...EXACT, sends: true },
      ...each("alias config", { inspect: configures(/^$/) }),
      ...each("auth secret extension", EXACT),
    },
    otherSubcommands: {
      ...GROUP,
      subcommands: { delete: { ...DELETES, loses: "something kept on that site" } },
    },
  }),

  ...each("pytest py.test", {
    text: "-k= -m= -n= --maxfail= --tb=",
    writes: "--junitxml= --junit-xml= --log-file=",
    options: "-p=",
    fills: "--basetemp=",
  }),
  ...each("unittest json.tool jest mocha tsc mypy pyright flake8 pylint shellcheck tox nox", {}),
  vitest: {},
  ...each("ruff playwright", GROUP),
  ...each("eslint prettier black isort rustfmt gofmt clang-format", {
    writes: "-o= --output-file=",
    runs: "--plugin= --rulesdir=",
  }),
  ...each("gcc g++ cc c++ clang clang++ rustc javac", {
    fills: "-o= -d=",
    runs: "-wrapper= -fplugin= -B= -specs=",
  }),
  sqlite3: {
    proposal: "exact",
    opensAnything: true,
    runs: "-init= -cmd=",
    options: "-header -csv -json -column -readonly -separator=",
    inspect: takesCommands("", 1),
  },
  ...each("psql mysql mariadb", {
    proposal: "exact",
    opensAnything: true,
    options: "-c= --command= -e= --execute= -l",
    runs: "-f= --file= --pager=",
    writes: "-o= --output=",
    inspect: takesCommands("-c --command -e --execute -l"),
  }),
  ...each("gdb lldb dc", {
    proposal: "exact",
    opensAnything: true,
    runs: "-ex= -x= -o= -e=",
    inspect: takesCommands(),
  }),
}
