import { existsSync, readdirSync, statSync } from "node:fs"
import { basename, dirname, join } from "node:path"
import { orNull } from "../paths/real-location"

/** An unplugged disk must not be mistaken for an empty one. */
export function requireFolder(folder: string): void {
  if (orNull(() => statSync(folder))?.isDirectory()) return
  throw new Error(`The agent's folder ${folder} is missing. Is its disk connected?`)
}

/** The one existing path that differs from this one only in its kinds of space or Unicode form. */
export function lookAlikeOf(path: string): string | undefined {
  if (existsSync(path)) return path
  const folder = lookAlikeOf(dirname(path))
  if (!folder) return undefined
  const names = orNull(() => readdirSync(folder)) ?? []
  const [name, another] = names.filter((name) => folded(name) === folded(basename(path)))
  return name && !another ? join(folder, name) : undefined
}

/** A model cannot see an odd space, so it gets the escape too. */
export function exactSpelling(path: string): string {
  const escaped = JSON.stringify(path).replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  )
  return `Its exact spelling is ${path}, which in JSON is ${escaped}`
}

/** It names a neighbour, so it is only for a path that the agent may read. */
export function noSuchFile(path: string): Error {
  const alike = lookAlikeOf(path)
  const hint = alike && alike !== path ? ` One has nearly that name. ${exactSpelling(alike)}` : ""
  return new Error(`There is no such file: ${path}.${hint}`)
}

const folded = (name: string) => name.normalize("NFC").replace(/\p{Zs}/gu, " ")
