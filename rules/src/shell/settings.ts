import { showMarks } from "../patterns/marks"
import { isHarmlessVariable, movesPaths } from "./variable-names"
import { sliceArg, type Arg } from "./arg"
import { leadNeed } from "./command-need"
import type { Reader, Scope } from "./reader"
import { matters } from "./variables"

const nameOfSetting = ({ text }: Arg) => text.slice(0, text.indexOf("=") >>> 0)
const changesWhatRuns = (name: string) =>
  `${showMarks(name)} can change what runs, so a rule must name it`

/** A `name=value` word that lasts for the rest of the shell. */
export function setVariable(reader: Reader, scope: Scope, setting: Arg, exported: boolean): void {
  const name = nameOfSetting(setting)
  const risky = exported
    ? !isHarmlessVariable(name)
    : matters(reader, name, sliceArg(setting, name.length + 1))
  if (!risky) return
  if (movesPaths(name) || !setting.text.includes("="))
    reader.doubt(showMarks(setting.text), changesWhatRuns(name))
  else
    reader.needs.push(
      leadNeed(scope, exported ? ["export", setting.text] : [setting.text], changesWhatRuns(name)),
    )
}

/** The scope of a command that is given variables of its own. */
export function withSettings(
  reader: Reader,
  scope: Scope,
  settings: readonly Arg[],
  program: string,
): Scope {
  let inner = scope
  for (const setting of settings) {
    const name = nameOfSetting(setting)
    const free = isHarmlessVariable(name) || (name === "IFS" && program === "read")
    const word = { text: setting.text, spelled: !free }
    const typedLead = [...(inner.typedLead ?? inner.lead), word]
    if (movesPaths(name) && !free) reader.doubt(showMarks(setting.text), changesWhatRuns(name))
    inner = free
      ? { ...inner, typedLead }
      : { ...inner, typedLead, lead: [...inner.lead, word], caution: changesWhatRuns(name) }
  }
  return inner
}
