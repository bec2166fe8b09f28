// The tests of the sandbox, landing, undo and faults once more, with every folder in a mirror.
import { defineConfig } from "vitest/config"

export default defineConfig({
  test: {
    include: [
      "host/src/sandbox/{confinement,everyday,held-back,network,places}.test.ts",
      "host/src/changes/{faults,properties,undo}.test.ts",
      "e2e/integration/undo.test.ts",
      "e2e/faults/faults.test.ts",
    ],
    env: { REINS_SANDBOX: "mirror" },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
