// `npm run test:model`: has a real model do a small chore. It fetches llama.cpp and the model into
// .cache/ first. MODEL_FILE names a GGUF file to use instead, with its own chat template.
import { spawnSync } from "node:child_process"
import { existsSync, mkdirSync, renameSync, rmSync } from "node:fs"
import { join, resolve } from "node:path"
import { buildCli, install } from "../../scripts/lib/setup.js"
import { root, run } from "../../scripts/lib/steps.js"

const MODEL = "HuggingFaceTB/SmolLM2-1.7B-Instruct"
const MODEL_FILES = ["config.json", "tokenizer.json", "tokenizer_config.json", "model.safetensors"]
const cache = join(root, ".cache/model")
const here = (name) => join(import.meta.dirname, name)
const isInstalled = (program) => !spawnSync(program, ["--version"]).error

/** The one on PATH, or else conda-forge's. */
function llamaServer() {
  if (isInstalled("llama-server")) return "llama-server"
  const prefix = join(cache, "llama")
  const program = join(prefix, "bin/llama-server")
  if (existsSync(program)) return program
  if (!isInstalled("micromamba")) throw new Error("Install llama.cpp, or micromamba to fetch it.")
  console.log("→ Installing llama.cpp")
  const from = ["--override-channels", "-c", "conda-forge", "llama.cpp=*=cpu*"]
  run("micromamba", ["create", "-qy", "-p", prefix, ...from])
  return program
}

function convertedModel() {
  const model = join(cache, "smollm2.gguf")
  if (existsSync(model)) return model
  console.log(`→ Downloading ${MODEL} (3.4 GB), and converting it`)
  const work = join(cache, "download")
  mkdirSync(work, { recursive: true })
  for (const name of MODEL_FILES) {
    const url = `https://huggingface.co/${MODEL}/resolve/main/${name}`
    run("curl", ["-fsSL", "-o", join(work, name), url])
  }
  run("python3", ["-m", "venv", join(work, "python")])
  const python = join(work, "python/bin/python")
  run(python, ["-m", "pip", "install", "-q", "gguf==0.19.0"])
  run(python, [here("convert.py"), work, join(work, "model.gguf")])
  renameSync(join(work, "model.gguf"), model)
  rmSync(work, { recursive: true })
  return model
}

await install()
await buildCli()

const { MODEL_FILE } = process.env
const model = MODEL_FILE
  ? ["-m", resolve(MODEL_FILE)]
  : ["-m", convertedModel(), "--chat-template-file", here("smollm2-tools.jinja")]
const env = { MODEL_SERVER: JSON.stringify([llamaServer(), ...model]) }
run("npx", ["vitest", "run", "--config", here("vitest.config.ts")], { env })
