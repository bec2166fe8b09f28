import { build } from "esbuild"
import { root } from "./steps.js"

/** Fastify asks for these only to compile JSON schemas, to log and to inject, which the relay never does. */
const UNUSED_BY_FASTIFY = [
  "@fastify/ajv-compiler",
  "@fastify/fast-json-stringify-compiler",
  "pino",
  "light-my-request",
]

const STARTED_BY_THE_HOST = { "document-reader": "host/src/files/documents/document-reader.ts" }

/** Every start would read zod's messages in fifty languages. It imports English by itself. */
const withoutZodLocales = {
  name: "without-zod-locales",
  setup: (build) =>
    build.onLoad({ filter: /zod\/v4\/locales\/index\.js$/ }, () => ({ contents: "export {}" })),
}

/** Split into chunks, so that a command loads only the code it uses. */
export function bundle(entryPoints, outdir, plugins = []) {
  return build({
    absWorkingDir: root,
    entryPoints: { ...entryPoints, ...STARTED_BY_THE_HOST },
    outdir,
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
    external: [
      "better-sqlite3",
      "sharp",
      "@napi-rs/xattr",
      "@embedpdf/pdfium",
      "heic-decode",
      "playwright-core",
      "pg-native",
      "bufferutil",
      "utf-8-validate",
      ...UNUSED_BY_FASTIFY,
    ],
    plugins: [withoutZodLocales, ...plugins],
    // Bundled CommonJS packages call require for Node's own modules.
    banner: {
      js: `import { createRequire as __createRequire } from "node:module"; const require = __createRequire(import.meta.url);`,
    },
    define: { __filename: "import.meta.url" },
    logLevel: "warning",
  })
}
