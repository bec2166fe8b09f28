import { build } from "esbuild"
import { root } from "./steps.js"

/** Split into chunks, so that a command loads only the code it uses. */
export function bundle(entryPoints, outdir, plugins = []) {
  return build({
    absWorkingDir: root,
    entryPoints,
    outdir,
    plugins,
    bundle: true,
    splitting: true,
    metafile: true,
    chunkNames: "chunk-[hash]",
    format: "esm",
    loader: { ".wasm": "binary" },
    platform: "node",
    target: "node20",
    minifyWhitespace: true,
    minifySyntax: true,
    external: ["better-sqlite3", "sharp", "pg-native", "bufferutil", "utf-8-validate"],
    // Bundled CommonJS packages call require for Node's own modules.
    banner: {
      js: `import { createRequire as __createRequire } from "node:module"; const require = __createRequire(import.meta.url);`,
    },
    define: { __filename: "import.meta.url" },
    logLevel: "warning",
  })
}
