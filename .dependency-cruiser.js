// Each package lists its floors in floors.json, lowest first. A name may import only lower floors.
import { readFileSync } from "node:fs"

const ROOTS = ["protocol/src", "rules/src", "disk/src", "relay/src", "host/src", "phone/app"]

function floorRules(root) {
  const floors = JSON.parse(readFileSync(`${root.split("/")[0]}/floors.json`, "utf8"))
  const among = (names) => `^${root}/(${names.join("|")})(/|\\.)`
  const placed = floors.flatMap((floor, level) =>
    floor.map((name) => ({
      name: "floors",
      severity: "error",
      from: { path: among([name]) },
      to: { path: `^${root}/`, pathNot: among([name, ...floors.slice(0, level).flat()]) },
    })),
  )
  const unplaced = {
    name: "on-no-floor",
    severity: "error",
    from: { path: `^${root}/`, pathNot: among(floors.flat()) },
    to: {},
  }
  return [...placed, unplaced]
}

export default {
  forbidden: [
    { name: "cycle", severity: "error", from: {}, to: { circular: true } },
    ...["rules/src", "relay/src", "host/src", "phone/app"].flatMap(floorRules),
  ],
  options: {
    includeOnly: ROOTS.map((root) => `^${root}/`),
    exclude: "\\.test(-support)?\\.",
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: "scripts/lib/alias.cjs" },
  },
}
