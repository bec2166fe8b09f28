// Exports the web app to the given folder, with a compressed copy beside each text file.
const { execFileSync } = require("node:child_process")
const { readdirSync, readFileSync, writeFileSync } = require("node:fs")
const { join, resolve } = require("node:path")
const { brotliCompressSync, constants, gzipSync } = require("node:zlib")
const { writeOfflineWorker } = require("./offline-worker")

if (!process.argv[2]) {
  console.error("Usage: node scripts/export-web.js OUTPUT_FOLDER")
  process.exit(2)
}
const output = resolve(process.argv[2])

execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "export", "--platform", "web", "--output-dir", output],
  {
    cwd: join(module.path, ".."),
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
)

writeOfflineWorker(output)

// For a quick build while working on the app.
if (process.env.REINS_UNCOMPRESSED) process.exit(0)

// The last level of brotli takes several times as long to save one part in a hundred.
const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }
for (const name of readdirSync(output, { recursive: true })) {
  if (!/\.(html|js|css|json|webmanifest|svg|ttf|wasm)$/.test(name)) continue
  const path = join(output, name)
  const bytes = readFileSync(path)
  writeFileSync(`${path}.br`, brotliCompressSync(bytes, brotli))
  writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }))
}
