import { defineConfig } from "vitest/config"

export default defineConfig({
  test: { include: ["e2e/away/*.away.ts"], testTimeout: 180_000 },
})
