// `npm run test:breaks [NAME…]`: shows that the fault test can fail.
import { execFile } from "node:child_process"
import { BREAKS } from "./breaks"

const SIDE_BY_SIDE = Number(process.env.SIDE_BY_SIDE ?? 4)
const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(BREAKS)

async function tryBreak(name: string) {
  const env = { FAULTS: "100", ...process.env, BREAK: name, NO_COLOR: "1" }
  const output = await new Promise<string>((resolve) =>
    execFile("npx", ["vitest", "run", "e2e/faults/faults"], { env }, (error, stdout, stderr) =>
      resolve(error ? stdout + stderr : ""),
    ),
  )
  const noticed = BREAKS[name].noticed.exec(output)?.[0]
  console.log(
    `${name}: ${noticed ? `failed, as it should (${noticed})` : `NOT NOTICED\n${output}`}`,
  )
  if (!noticed) process.exitCode = 1
}

async function tryTheRest() {
  while (names.length > 0) await tryBreak(names.shift())
}

await Promise.all(Array.from({ length: SIDE_BY_SIDE }, tryTheRest))
