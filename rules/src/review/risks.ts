import type { Scene } from "@reins/protocol"
import { showMarks } from "../patterns/marks"
import { secretSpans, startupSpans } from "../places/guarded"
import { liesIn } from "../places/paths"
import type { Risk, RiskKind } from "../types"
import { showPath } from "../verdict/cover"
import type { Need, Reading } from "../needs/needs"
import { brief } from "../needs/reasons"

const GRAVEST_FIRST: RiskKind[] = [
  "unreadable",
  "deletes",
  "spends_money",
  "runs_as_root",
  "touches_guarded",
  "runs_unseen_code",
  "sends_data",
  "writes_outside",
]
const READING_METHODS = ["GET", "HEAD", "OPTIONS"]

/** One risk of each kind, from the engine's own reading of the action. */
export function risksOf(reading: Reading, scene: Scene): Risk[] {
  const all = [...reading.risks, ...reading.needs.flatMap((need) => risksOfNeed(need, scene))]
  return GRAVEST_FIRST.flatMap((kind) => {
    const texts = [...new Set(all.filter((risk) => risk.kind === kind).map((risk) => risk.text))]
    const more = texts.length > 1 ? `, and ${texts.length - 1} more` : ""
    return texts.length > 0 ? [{ kind, text: texts[0] + more }] : []
  })
}

function risksOfNeed(need: Need, scene: Scene): Risk[] {
  switch (need.kind) {
    case "delete":
    case "write": {
      const path = need.path[0] === "/" ? brief(showPath(need.path, scene)) : "files not named yet"
      if (need.kind === "delete" && need.required)
        return [{ kind: "deletes", text: `Deletes ${path}` }]
      const risks: Risk[] = []
      if (secretSpans(need.path).length + startupSpans(need.path).length > 0) {
        risks.push({ kind: "touches_guarded", text: `Changes a guarded place: ${path}` })
      }
      if (!liesIn(need.path, scene.folder)) {
        const verb = need.path[0] === "/" ? "Writes" : "May write"
        risks.push({ kind: "writes_outside", text: `${verb} outside the agent's folder: ${path}` })
      }
      return risks
    }
    case "network":
      return need.method === null || READING_METHODS.includes(need.method)
        ? []
        : [{ kind: "sends_data", text: `Sends data to ${showMarks(need.target)}` }]
    case "message_send":
      return [{ kind: "sends_data", text: `Sends a message to ${brief(need.text)}` }]
    case "purchase":
      return [{ kind: "spends_money", text: "Spends money" }]
    default:
      return []
  }
}
