import { configures, inspectGitRemote, runsItsWords } from "../inspect/settings"
import { transfers } from "../inspect/transfer"
import { each, type Program, type Programs } from "../program"

const HARMLESS_SETTING =
  /^(?:user\.(?:name|email)|color\.[\w.]+|advice\.\w+|init\.defaultBranch|pull\.(?:rebase|ff)|push\.(?:default|autoSetupRemote)|fetch\.prune|core\.(?:autocrlf|eol|filemode|ignorecase|quotepath)|commit\.gpgsign|merge\.(?:ff|conflictstyle))$/i

const SHOWS: Program = {
  operands: "contents",
  text: "-G= --grep= --author= --since= --until= --format? --pretty? --date=",
  options: "-n= -S= --no-index --output-indicator-new= --text --exit-code",
  recursive: "--no-index",
  writes: "--output=",
  runs: "--ext-diff",
}
const FETCHES: Program = {
  operands: "names",
  runs: "--upload-pack= --exec=",
  inspect: inspectGitRemote,
}
const RUNS: Program = { ordered: true, opensAnything: true, inspect: runsItsWords }
const MESSAGE = { text: "-m= --message=", reads: "-F= --file=" }
const MERGES: Program = { ...MESSAGE, operands: "names" }
const groupOf = (subcommands: Programs): Program => ({ proposal: "subcommand", subcommands })

export const GIT_SUBCOMMANDS: Programs = {
  ...each(
    "log show diff whatchanged shortlog blame annotate rev-list diff-tree diff-index diff-files range-diff reflog",
    SHOWS,
  ),
  ...each("status ls-files ls-tree rev-parse branch describe check-ignore switch", {
    operands: "names",
  }),
  ...each("commit tag merge revert cherry-pick notes", MERGES),
  grep: {
    operands: "contents",
    recursive: "--no-index --untracked",
    textFirst: "-e= -f=",
    text: "-e= -A= -B= -C=",
    reads: "-f=",
    runs: "-O? --open-files-in-pager?",
  },
  add: { operands: "tree" },
  clean: {
    operands: "deleted",
    recursive: true,
    options: "-f -d -x -X -q",
    text: "-e= --exclude=",
    harmless: "-n --dry-run",
  },
  rm: {
    operands: "deleted",
    recursive: "-r",
    options: "-f -q --pathspec-from-file=",
    harmless: "-n --dry-run --cached",
  },
  mv: { options: "-f --force", inspect: transfers("move") },
  reset: { operands: "names", discards: "--hard" },
  ...each("checkout restore", { operands: "names", text: "-b= -B= -s= --source=" }),
  ...each("apply am", { proposal: "exact", runs: "--unsafe-paths" }),
  stash: groupOf({ show: SHOWS, list: SHOWS, ...each("push save", MERGES) }),
  worktree: groupOf({
    remove: { operands: "deleted", recursive: true },
    add: { operands: "changed", text: "-b= -B=" },
  }),
  remote: {
    proposal: "subcommand",
    subcommands: each("add set-url", { ...FETCHES, proposal: "exact" }),
  },
  submodule: groupOf({
    foreach: RUNS,
    deinit: { operands: "deleted", recursive: true },
    add: FETCHES,
  }),
  bisect: groupOf({ run: RUNS }),
  bundle: groupOf({ create: { outputOperand: 0, operands: "names" } }),
  config: {
    options: "-f= --file= --type= --default= --global --local --system --add",
    harmless: "--get --get-all --get-regexp -l --list",
    runs: "-e --edit --rename-section",
    inspect: configures(HARMLESS_SETTING),
  },
  rebase: { operands: "names", runs: "-x= --exec=", text: "-X= -s= --onto=" },
  ...each("fetch pull ls-remote fetch-pack", FETCHES),
  ...each("push send-pack", { ...FETCHES, sends: true, runs: "--receive-pack= --exec=" }),
  clone: {
    ...FETCHES,
    proposal: "exact",
    text: "-b= --branch= --depth= -o=",
    outputOperand: 1,
    runs: "-u= --upload-pack= -c= --config= --template=",
  },
  init: {
    operands: "changed",
    text: "-b= --initial-branch=",
    runs: "--template= --separate-git-dir=",
  },
  archive: { writes: "-o= --output=", runs: "--exec= --remote=" },
  "format-patch": { ...SHOWS, fills: "-o= --output-directory=" },
  ...each(
    "difftool mergetool filter-branch filter-repo for-each-repo hook send-email instaweb daemon credential merge-index web--browse maintenance",
    RUNS,
  ),
}

export const GIT: Programs = {
  git: {
    proposal: "subcommand",
    options:
      "--no-pager -P --no-optional-locks --literal-pathspecs --bare --version --help --namespace= --no-replace-objects",
    enters: "-C= --work-tree=",
    runs: "-c= --config-env= --exec-path? --git-dir=",
    subcommands: GIT_SUBCOMMANDS,
  },
}
