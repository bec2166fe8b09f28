import { defineConfig } from "vitest/config"

export default defineConfig({
  test: {
    include: ["e2e/native/*.native.ts"],
    testTimeout: 60_000,
    // A cold export compiles the whole app once for each platform.
    hookTimeout: 15 * 60_000,
  },
})
