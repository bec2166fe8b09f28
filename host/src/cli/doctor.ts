import { diagnose } from "../doctor/checks"
import { reinsHome } from "../state/home"

export async function doctor(json: boolean): Promise<void> {
  const findings = await diagnose(reinsHome())
  const lines = findings.map(
    ({ ok, warning, check, message }) =>
      `${!ok ? "FAIL" : warning ? "warn" : "ok  "} ${check}: ${message}`,
  )
  console.log(json ? JSON.stringify(findings, null, 2) : lines.join("\n"))
  if (findings.some(({ ok }) => !ok)) process.exitCode = 1
}
