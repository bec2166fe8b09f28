import { defineConfig } from "vitest/config"

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ["*.model.ts"],
    testTimeout: 60 * 60_000,
    disableConsoleIntercept: true,
  },
})
