import { defineConfig } from "vitest/config"

export default defineConfig({
  test: { root: import.meta.dirname, include: ["*.check.ts"], testTimeout: 10 * 60_000 },
})
