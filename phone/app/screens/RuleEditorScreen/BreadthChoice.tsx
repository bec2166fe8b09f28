import type { Proposal } from "@reins/rules"
import { Chip } from "@/components"
import { ChoiceRow } from "@/components/rules/ChoiceRow"
import { lineOf } from "@/components/rules/ruleText"
import { t } from "@/i18n"
import { entryOf, linesIn, type Entry } from "./ruleForm"

const LABEL_CHARS = 24

/** Choices for one request begin alike, so a long one keeps its end. */
function labelOf(pattern: string): string {
  if (pattern.length <= LABEL_CHARS) return lineOf(pattern)
  return `…${lineOf(pattern.slice(-LABEL_CHARS).replace(/^[^/]+(?=\/)/, ""))}`
}

interface Props {
  choices: Proposal["choices"]
  entry: Entry
  onChange: (fields: Partial<Entry>) => void
}

/** Narrower and wider patterns. Methods, and folders that the owner added, stay as they are. */
export function BreadthChoice({ choices, entry, onChange }: Props) {
  const confined = choices.some(({ draft }) => draft.within)
  const options = choices.flatMap(({ breadth, draft }, place) => {
    const { pattern, multiline, within } = entryOf(draft)
    const repeats = choices.slice(0, place).some((other) => other.draft.pattern === pattern)
    if (repeats && !confined) return []
    const short = labelOf(pattern)
    const wording = repeats ? t("rules.editor.anywhere", { pattern: short }) : short
    const sameReach = !confined || (within === "") === (linesIn(entry.within).length === 0)
    return {
      label: breadth === "exact" ? t("rules.editor.exactly") : wording,
      selected: pattern === entry.pattern.trim() && sameReach,
      onPress: () => onChange(confined ? { pattern, multiline, within } : { pattern, multiline }),
    }
  })
  if (options.length < 2) return null
  return (
    <ChoiceRow>
      {options.map((option, place) => (
        <Chip key={place} {...option} />
      ))}
    </ChoiceRow>
  )
}
