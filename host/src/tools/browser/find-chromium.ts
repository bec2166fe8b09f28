import { realpathSync } from "node:fs"
import which from "which"

const NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome-stable",
  "google-chrome",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
]

/** A snap can open no profile in Reins' state folder, and Ubuntu's `chromium-browser` starts one. */
function isSnap(program: string, path?: string): boolean {
  const isItself = realpathSync(program).endsWith("/snap")
  const snap = which.sync("/snap/bin/chromium", { path, nothrow: true })
  return isItself || (!!snap && program === "/usr/bin/chromium-browser")
}

/** The computer's own Chromium or Chrome. */
export function findChromium(path: string | undefined): string | undefined {
  return NAMES.flatMap((name) => which.sync(name, { path, nothrow: true }) ?? []).find(
    (program) => !isSnap(program, path),
  )
}
