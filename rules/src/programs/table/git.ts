import {
  COMMITS_ELSEWHERE,
  UNCOMMITTED,
  inspectGitCheckout,
  inspectGitFetch,
  inspectGitPush,
  inspectGitReader,
  inspectGitRemote,
  inspectGitRestore,
} from "../inspect/git"
import { configures, runsItsWords } from "../inspect/settings"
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
const LOST_COMMITS = "the record of earlier commits"
const losing = (loses: string): Program => ({ operands: "deleted", loses })
const discarding = (deletes: string): Program => ({
  operands: "names",
  deletes,
  loses: UNCOMMITTED,
})
const groupOf = (subcommands: Programs): Program => ({ proposal: "subcommand", subcommands })

export const GIT_SUBCOMMANDS: Programs = {
  ...each(
    "log show whatchanged shortlog rev-list diff-tree diff-index diff-files range-diff",
    SHOWS,
  ),
  ...each("diff blame annotate", { ...SHOWS, inspect: inspectGitReader }),
  ...each("status ls-files ls-tree rev-parse describe check-ignore", {
    operands: "names",
  }),
  ...each("commit merge revert cherry-pick", MERGES),
  tag: { ...MERGES, deletes: "-d --delete -f --force", loses: "a tag" },
  notes: {
    ...MERGES,
    ...groupOf(each("remove prune", losing("notes on commits"))),
    otherSubcommands: MERGES,
  },
  branch: {
    operands: "names",
    text: "--contains= --points-at= --sort= --format= -u= --set-upstream-to=",
    deletes: "-d -D --delete -M -C -f --force",
    loses: "a branch",
  },
  reflog: {
    ...SHOWS,
    ...groupOf(each("expire delete drop", losing(LOST_COMMITS))),
    otherSubcommands: SHOWS,
  },
  prune: { ...losing(LOST_COMMITS), harmless: "-n --dry-run" },
  gc: { deletes: "--prune?", loses: LOST_COMMITS },
  "update-ref": losing("a branch, or the commits that only it held"),
  grep: {
    operands: "contents",
    recursive: "--no-index --untracked",
    textFirst: "-e= -f=",
    text: "-e= -A= -B= -C=",
    reads: "-f=",
    runs: "-O? --open-files-in-pager?",
    inspect: inspectGitReader,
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
  reset: discarding("--hard --merge"),
  checkout: {
    ...discarding("-f --force -B= -p --patch --ours --theirs --pathspec-from-file="),
    text: "-b= --orphan=",
    inspect: inspectGitCheckout,
  },
  switch: {
    ...discarding("-f --force --discard-changes -C= --force-create="),
    text: "-c= --create=",
  },
  restore: {
    operands: "names",
    options: "-W --worktree -q",
    text: "-s= --source=",
    harmless: "-S --staged",
    inspect: inspectGitRestore,
  },
  "checkout-index": discarding("-f --force"),
  "read-tree": discarding("--reset"),
  ...each("apply am", { proposal: "exact", runs: "--unsafe-paths" }),
  stash: groupOf({
    show: SHOWS,
    list: SHOWS,
    ...each("push save", MERGES),
    ...each("drop clear", losing("stashed changes")),
  }),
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
    update: discarding("-f --force"),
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
  "sparse-checkout": groupOf({ clean: losing(UNCOMMITTED) }),
  lfs: groupOf({ prune: losing("old versions of large files") }),
  rebase: { ...discarding("--skip"), runs: "-x= --exec=", text: "-X= -s= --onto=" },
  ...each("fetch pull", { ...FETCHES, options: "--force", inspect: inspectGitFetch }),
  ...each("ls-remote fetch-pack", FETCHES),
  ...each("push send-pack", {
    ...FETCHES,
    sends: true,
    options: "-u --set-upstream -q -v --tags --follow-tags --all",
    runs: "--receive-pack= --exec=",
    deletes: "-f --force --force-with-lease? -d --delete --mirror --prune",
    harmless: "-n --dry-run",
    loses: COMMITS_ELSEWHERE,
    inspect: inspectGitPush,
  }),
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
