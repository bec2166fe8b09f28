const { createHash } = require("node:crypto")
const { readdirSync, readFileSync, statSync, writeFileSync } = require("node:fs")
const { join } = require("node:path")

const WORKER = "service-worker.js"
/** Not needed to open the app. The QR reader is large, and pairing needs the relay anyway. */
const LEFT_OUT = /^(metadata\.json|service-worker\.js)$|\.(br|gz|map|wasm)$/

const checksum = (bytes) => createHash("sha256").update(bytes).digest("base64")

/** Writes the service worker into an exported web app, with the list of that app's files. */
exports.writeOfflineWorker = function writeOfflineWorker(folder) {
  const names = readdirSync(folder, { recursive: true })
    .filter((name) => !LEFT_OUT.test(name) && statSync(join(folder, name)).isFile())
    .sort()
  const files = Object.fromEntries(
    names.map((name) => [
      encodeURI(`/${name}`),
      `sha256-${checksum(readFileSync(join(folder, name)))}`,
    ]),
  )
  const build = { id: checksum(JSON.stringify(files)), files }
  const source = readFileSync(join(module.path, "../web", WORKER), "utf8")
  writeFileSync(join(folder, WORKER), `const BUILD = ${JSON.stringify(build)}\n${source}`)
}
