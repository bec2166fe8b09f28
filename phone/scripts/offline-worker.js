const { createHash } = require("node:crypto")
const { readdirSync, readFileSync, statSync } = require("node:fs")
const { join } = require("node:path")
const { buildSync } = require("esbuild")

const WORKER = "service-worker.js"
/** Not needed to open the app. The QR reader is large, and pairing needs the relay anyway. */
const LEFT_OUT = /^(metadata\.json|service-worker\.js)$|\.(br|gz|map|wasm)$/

/** Workbox's own manifest has no checksum, which refuses another build's file or a portal's page. */
function precacheEntry(folder, name) {
  const hash = createHash("sha256").update(readFileSync(join(folder, name)))
  const revision = hash.digest("base64")
  return { url: encodeURI(`/${name}`), revision, integrity: `sha256-${revision}` }
}

/** Writes the service worker into an exported web app, with the list of that app's files. */
exports.writeOfflineWorker = function writeOfflineWorker(folder) {
  const files = readdirSync(folder, { recursive: true })
    .filter((name) => !LEFT_OUT.test(name) && statSync(join(folder, name)).isFile())
    .sort()
    .map((name) => precacheEntry(folder, name))
  buildSync({
    entryPoints: [join(module.path, "../web", WORKER)],
    outfile: join(folder, WORKER),
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(files), "process.env.NODE_ENV": '"production"' },
  })
}
