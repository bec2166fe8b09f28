// The web app contacts no address but its relay, so its faults go to the browser's console.

export function startCrashReports(): void {}

export function nameUserInReports(): void {}

export function reportFault(error: unknown): void {
  globalThis.reportError(error)
}
