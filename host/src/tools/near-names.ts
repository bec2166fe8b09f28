import type { RunContext } from "../driver/driver"
import { folderListing, nearNames } from "../files/folder-survey"
import type { GatedTool } from "./tool"

const LISTING_CHARS = 500
const MOST_WRONG = 5

/** As Reins' own tools say it, as programs do with the name quoted, and with the name bare. */
const MISSING =
  /There is no such file: (.+?)\.(?: |$)|['‘"]([^'‘’"\n]+)['’"]: (?:No such file|Not a directory)|No such file or directory: '(.+)'|: (?:can't read )?([^:'‘"\n]+): No such file/gm

/** Answers a name that is not there with those that are, since a weak model only guesses again. */
export function withNearNames({ scene }: RunContext, tool: GatedTool): GatedTool {
  return {
    ...tool,
    async run(input, signal) {
      const result = await tool.run(input, signal)
      if (result.outcome !== "failed") return result
      const found = [...result.text.matchAll(MISSING)].slice(0, MOST_WRONG)
      const wrong = found.map((match) => match.slice(1).join(""))
      if (wrong.length === 0) return result
      const near = await nearNames(scene, wrong)
      const names = near.join("\n") || (await folderListing(scene, LISTING_CHARS))
      const lead = near.length > 0 ? "Names that are near it" : "Your folder holds"
      return names ? { ...result, text: `${result.text}\n${lead}:\n${names}` } : result
    },
  }
}
