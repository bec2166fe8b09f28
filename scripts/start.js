import { join } from "node:path"
import { setUp } from "./lib/setup.js"
import { root } from "./lib/steps.js"

await setUp()

const given = process.argv.slice(2)
const options = given.includes("--no-demo")
  ? given.filter((option) => option !== "--no-demo")
  : ["--demo", ...given]

// The CLI runs in this process, so Ctrl-C reaches it directly.
process.argv = [process.argv[0], join(root, "dist/reins.js"), "start", ...options]
await import("../dist/reins.js")
