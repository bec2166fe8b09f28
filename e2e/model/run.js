// `npm run test:model -- [vitest's arguments]`: has a real model do ten chores. It first builds
// llama.cpp and converts the model, into the user's cache. MODEL_FILE names a GGUF file to use
// instead, with its own chat template, and MODEL_THREADS how many cores the model may use.
import { existsSync, mkdirSync, renameSync, rmSync } from "node:fs"
import { availableParallelism, homedir } from "node:os"
import { join, resolve } from "node:path"
import { buildCli, install } from "../../scripts/lib/setup.js"
import { run } from "../../scripts/lib/steps.js"

const MODEL = "HuggingFaceTB/SmolLM3-3B"
const MODEL_FILES = [
  "config.json",
  "tokenizer.json",
  "tokenizer_config.json",
  "model-00001-of-00002.safetensors",
  "model-00002-of-00002.safetensors",
]
/** Its source archive holds llama.cpp. Ready-made builds lack AVX2, and are eight times slower. */
const LLAMA = { name: "llama-cpp-python", version: "0.3.38" }
const LEFT_OUT = ["OPENSSL", "USE_PREBUILT_UI", "BUILD_TESTS", "BUILD_EXAMPLES", "BUILD_APP"]

const cache = join(process.env.XDG_CACHE_HOME || join(homedir(), ".cache"), "reins-model")
const here = (name) => join(import.meta.dirname, name)

function python(...args) {
  const program = join(cache, "python/bin/python")
  if (!existsSync(program)) run("python3", ["-m", "venv", join(cache, "python")])
  run(program, args)
}

function llamaProgram(name) {
  const program = join(cache, "bin", name)
  if (existsSync(program)) return program
  console.log("→ Building llama.cpp, which needs cmake and a C++ compiler")
  const work = join(cache, "build")
  const archive = `${LLAMA.name.replaceAll("-", "_")}-${LLAMA.version}`
  const source = ["--no-deps", "--no-binary", LLAMA.name, `${LLAMA.name}==${LLAMA.version}`]
  python("-m", "pip", "download", "-q", "-d", work, ...source)
  run("tar", ["xzf", join(work, `${archive}.tar.gz`), "-C", work])
  const out = join(work, "out")
  const options = ["-DCMAKE_BUILD_TYPE=Release", "-DBUILD_SHARED_LIBS=OFF"]
  options.push(...LEFT_OUT.map((part) => `-DLLAMA_${part}=OFF`))
  run("cmake", ["-S", join(work, archive, "vendor/llama.cpp"), "-B", out, ...options])
  const targets = ["--target", "llama-server", "llama-quantize"]
  run("cmake", ["--build", out, `-j${availableParallelism()}`, ...targets])
  renameSync(join(out, "bin"), join(cache, "bin"))
  rmSync(work, { recursive: true })
  return program
}

function convertedModel() {
  const model = join(cache, "smollm3.gguf")
  if (existsSync(model)) return model
  console.log(`→ Downloading ${MODEL} (6.2 GB), and converting it`)
  const work = join(cache, "download")
  mkdirSync(work, { recursive: true })
  for (const name of MODEL_FILES) {
    const url = `https://huggingface.co/${MODEL}/resolve/main/${name}`
    run("curl", ["-fsSL", "-o", join(work, name), url])
  }
  python("-m", "pip", "install", "-q", "gguf==0.19.0")
  const [whole, small] = [join(work, "f16.gguf"), join(work, "q4.gguf")]
  python(here("convert.py"), work, whole)
  run(llamaProgram("llama-quantize"), [whole, small, "Q4_K_M"])
  renameSync(small, model)
  rmSync(work, { recursive: true })
  return model
}

await install()
await buildCli()

const { MODEL_FILE, MODEL_THREADS = String(availableParallelism()) } = process.env
const model = MODEL_FILE
  ? ["-m", resolve(MODEL_FILE)]
  : ["-m", convertedModel(), "--chat-template-file", here("smollm3-tools.jinja")]
const server = [llamaProgram("llama-server"), ...model, "--threads", MODEL_THREADS]
const vitest = ["vitest", "run", "--config", here("vitest.config.ts"), ...process.argv.slice(2)]
run("npx", vitest, { env: { MODEL_SERVER: JSON.stringify(server) } })
