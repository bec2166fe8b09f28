const { createHash } = require("node:crypto")
const { readFileSync } = require("node:fs")
const { join } = require("node:path")
const { build } = require("esbuild")
const { getManifest } = require("workbox-build")

const WORKER = "service-worker.js"
/** Not needed to open the app. The QR reader is large, and pairing needs the relay anyway. */
const LEFT_OUT = ["metadata.json", WORKER, "**/*.{br,gz,map,wasm}"]

/** Writes the service worker into an exported web app, with the list of that app's files. */
exports.writeOfflineWorker = async function writeOfflineWorker(folder) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ["**/*"],
    globIgnores: LEFT_OUT,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  })
  const files = manifestEntries.map(({ url, revision }) => {
    const checksum = createHash("sha256").update(readFileSync(join(folder, url)))
    // The checksum refuses a file of another build, or a captive portal's page.
    return { url: encodeURI(`/${url}`), revision, integrity: `sha256-${checksum.digest("base64")}` }
  })
  warnings.forEach((warning) => console.warn(warning))
  await build({
    entryPoints: [join(module.path, "../web", WORKER)],
    outfile: join(folder, WORKER),
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(files), "process.env.NODE_ENV": '"production"' },
  })
}
