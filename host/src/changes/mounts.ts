import { readFileSync } from "node:fs"
import { orNull } from "../paths/real-location"
import { fromDisk } from "./names"

/** Empty on macOS. */
export const mountTable = () => orNull(() => readFileSync("/proc/self/mountinfo", "latin1")) ?? ""

/** Every path at which something is mounted. */
export function mountPoints(table = mountTable()): string[] {
  const unescaped = (field: string) =>
    field.replace(/\\([0-7]{3})/g, (_, octal: string) => String.fromCharCode(parseInt(octal, 8)))
  return table
    .split("\n")
    .filter(Boolean)
    .map((line) => fromDisk(unescaped(line.split(" ", 5)[4]!)))
}
