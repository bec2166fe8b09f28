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
    file: "host/src/gate/request.ts",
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
    from: "await changes.recoverLandings()",
    to: "",
    noticed: /landed in part/,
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
