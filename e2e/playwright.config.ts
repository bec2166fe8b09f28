import { defineConfig } from "@playwright/test"
import { findChromium } from "../scripts/lib/chromium.js"

export default defineConfig({
  testDir: "browser",
  outputDir: `../test-results/${process.env.BROWSER_RESULTS ?? "browser"}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-background-networking", "--disable-component-update", "--disable-quic"],
    },
  },
})
