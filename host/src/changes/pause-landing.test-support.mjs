// Loaded into a daemon, to hold it still at a moment that no test could hit from outside.
import fs from "node:fs"
import { syncBuiltinESMExports } from "node:module"

const PATIENCE_MS = 30_000
const { call, name, paused, resumed } = JSON.parse(process.env.PAUSE_LANDING)

function pauseAfter(done, path) {
  if (done !== call || !String(path).endsWith(`/${name}`) || fs.existsSync(paused)) return
  if (!String(path).startsWith(process.env.HOME)) return
  fs.writeFileSync(paused, "")
  const deadline = Date.now() + PATIENCE_MS
  while (!fs.existsSync(resumed) && Date.now() < deadline) {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10)
  }
}

const { renameSync } = fs
fs.renameSync = (from, to) => {
  renameSync(from, to)
  pauseAfter("rename", from)
}
syncBuiltinESMExports()

const file = await fs.promises.open("/dev/null")
const { appendFile } = file
Object.getPrototypeOf(file).appendFile = async function (...args) {
  await appendFile.apply(this, args)
  pauseAfter("append", fs.readlinkSync(`/proc/self/fd/${this.fd}`))
}
await file.close()
