export { currentChoice, planChoice } from "./manage/choices"
export { narrowedRule } from "./manage/narrowing"
export { describeRule } from "./manage/describe"
export {
  asMeant,
  couldSpend,
  refusalOf,
  runsAnything,
  scriptsNamedBy,
  withScriptPins,
} from "./manage/drafts"
export { dryRun, suggestRules } from "./manage/history"
export { purchaseMarks, shopsPaidBy } from "./manage/purchase-marks"
export { supersedingRuleId } from "./manage/redundancy"
export { retargetRule } from "./manage/retarget"
export { starterRules } from "./manage/starter"
export { quoteWord } from "./patterns/shell-pattern"
export {
  KEY_PLACES,
  isGuardedForReading,
  isGuardedForWriting,
  isKeyPath,
  isStatePath,
} from "./places/guarded"
export { MISSING_SCRIPT, recordFacts } from "./places/host-view"
export { isPrivateAddress, isPrivateHost } from "./places/hosts"
export { hostNamesOf } from "./reading/read-action"
export { describeChanges } from "./review/describe-changes"
export { withoutKept } from "./review/without-kept"
export { folderChoices } from "./review/folder-choices"
export { headlineOf, irreversibleReason } from "./review/headline"
export { review } from "./review/review"
export { judgeChanges } from "./sandbox/judge-changes"
export { judge } from "./sandbox/judge-request"
export { planCommand } from "./sandbox/plan-command"
export type * from "./types"
export { isRuleActive, ruleKey } from "./verdict/compile-rule"
export { isScratch } from "./verdict/judging"
export { ridesAlong } from "./verdict/ride-along"
export { RuleIndex } from "./verdict/rule-index"
