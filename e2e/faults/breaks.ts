import { readFileSync } from "node:fs"
import { join } from "node:path"
import type { Plugin } from "esbuild"
import { root } from "../../scripts/lib/steps.js"

interface Break {
  file: string
  from: string
  to: string
  noticed: RegExp
}

/** Deliberate breaks of different promises. The fault test must fail for each, saying `noticed`. */
export const BREAKS: Record<string, Break> = {
  "deleted-rule": {
    file: "host/src/gate/rule-book.ts",
    from: "this.index.remove(id)",
    to: "",
    noticed: /ran with no allow and no rule/,
  },
  denial: {
    file: "host/src/gate/outcomes.ts",
    from: 'status === "allowed" ||',
    to: 'status === "allowed" || status === "denied" ||',
    noticed: /ran although it was denied/,
  },
  "unread-instruction": {
    file: "host/src/gate/steps/arrive.ts",
    from: "if (passage.run.inbox.hasUnread) return halt(passage, call, RETURNED)",
    to: "",
    noticed: /ran before instruction-\d+ was read/,
  },
  stop: {
    file: "host/src/processes/run-processes.ts",
    from: "return killTree(this.includes)",
    to: "return Promise.resolve([])",
    noticed: /went on after a phone was told that it had stopped/,
  },
  "half-landing": {
    file: "host/src/daemon/daemon.ts",
    from: "changes.recoverLandings()",
    to: "Promise.resolve()",
    noticed: /landed in part/,
  },
  "false-excuse": {
    file: "host/src/runs/inbox.ts",
    from: "this.entries.push({ ...instruction })",
    to: 'this.close([instruction], "run_ended")',
    noticed: /was dropped as run_ended for no reason/,
  },
  "silent-deletion": {
    file: "host/src/gate/rule-book.ts",
    from: "if (!agent) return\n    const set",
    to: "if (!agent || update.put.length < (update.replace ? this.rulesOf(agentId).length : 1)) return\n    const set",
    noticed: /ran with no allow and no rule/,
  },
  "never-rule": {
    file: "host/src/gate/steps/judge.ts",
    from: 'if (judgement.verdict === "deny") return halt(',
    to: "if (false) return halt(",
    noticed: /ran past a Never rule/,
  },
  revision: {
    file: "relay/src/requests/decisions.ts",
    from: "revision !== row.revision",
    to: "(decision.revision ?? row.revision) !== row.revision",
    noticed: /cost content that no request showed/,
  },
  "second-run": {
    file: "host/src/gate/steps/judge.ts",
    from: "if (!hasRun(ran)) return { at:",
    to: "if (!hasRun(ran) || (byOwner && ran.clearance)) return { at:",
    noticed: /did not land as it was shown/,
  },
  "file-tool": {
    file: "host/src/gate/judge-call.ts",
    from: 'if (ran?.held && verdict !== "deny") {',
    to: "if (false) {",
    noticed: /cost content that no request showed/,
  },
  interrupt: {
    file: "host/src/runs/run.ts",
    from: 'this.gate.withdrawAll("interrupted")',
    to: "",
    noticed: /ran although instruction-\d+ interrupted it/,
  },
  "take-back": {
    file: "host/src/runs/inbox.ts",
    from: 'else if (entry) this.close([entry], "taken_back")',
    to: 'else if (entry) (this.close([entry], "taken_back"), this.entries.push(entry))',
    noticed: /was acted on although it was taken back/,
  },
  rewrite: {
    file: "host/src/changes/describe.ts",
    from: 'isRewrite ? "rewritten" : undefined',
    to: "undefined",
    noticed: /cost content that no request showed/,
  },
  purchase: {
    file: "rules/src/reading/read-action.ts",
    from: "pays: paying }",
    to: "pays: false }",
    noticed: /cost money that no request showed/,
  },
  "double-send": {
    file: "host/src/executor/executor.ts",
    from: "await work.perform(",
    to: "await ((...given) => work.perform(...given).then(() => work.perform(...given)))(",
    noticed: /ran twice/,
  },
  undo: {
    file: "host/src/undo/undo.ts",
    from: "await plan.held.land(",
    to: "await Promise.resolve(",
    noticed: /was not put back by its undo/,
  },
  schedule: {
    file: "host/src/store/schedules.ts",
    from: ".run(Number(paused), agentId)",
    to: ".run(0, agentId)",
    noticed: /started although its agent was stopped/,
  },
}

function brokenSource(name: string): string {
  const { file, from, to } = BREAKS[name]!
  const source = readFileSync(join(root, file), "utf8")
  if (!source.includes(from)) throw new Error(`${file} no longer holds: ${from}`)
  return source.replace(from, to)
}

/** An esbuild plugin, so that the source itself is never touched. */
export const breaking = (name: string): Plugin => ({
  name: "break",
  setup: (build) =>
    build.onLoad({ filter: new RegExp(BREAKS[name]!.file) }, () => ({
      contents: brokenSource(name),
      loader: "ts",
    })),
})
