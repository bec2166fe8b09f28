import { defineConfig } from "vitest/config"

/** From run.js: the folders to put on PATH for each agent that runs here. */
const paths: Record<string, string> = JSON.parse(process.env.AGENT_PATHS ?? "{}")

export default defineConfig({
  test: {
    reporters: "verbose",
    projects: Object.entries(paths).map(([name, path]) => ({
      test: {
        name,
        root: import.meta.dirname,
        include: ["*.agents.ts"],
        env: { AGENT: name, AGENT_PATH: path },
        testTimeout: 180_000,
        hookTimeout: 60_000,
      },
    })),
  },
})
