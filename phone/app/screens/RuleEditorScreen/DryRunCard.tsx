import type { ApprovalRequest, RuleDraft } from "@reins/protocol"
import { dryRun, ruleKey } from "@reins/rules"
import Ban from "lucide-react-native/icons/ban"
import Check from "lucide-react-native/icons/check"
import Hand from "lucide-react-native/icons/hand"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { Fragment, useMemo } from "react"
import { Button, Card, Text } from "@/components"
import { FactLine } from "@/components/FactLine"
import { lineOf } from "@/components/rules/ruleText"
import { useRequestHistory } from "@/hooks/useRequestHistory"
import { t } from "@/i18n"
import { rulesInPlay } from "@/models"
import { relayClock } from "@/services/socket"
import { homePath } from "@/utils/visibleText"
import type { Subject } from "./ruleForm"

const LINES = 4
const GLYPHS = { allow: Check, ask: Hand, deny: Ban }

const targetLine = ({ target, method, scene }: ApprovalRequest) =>
  (method ? `${method} ` : "") + lineOf(homePath(target, scene.home))

function commonestFirst(requests: ApprovalRequest[]): [line: string, times: number][] {
  const times = new Map<string, number>()
  for (const line of requests.map(targetLine)) times.set(line, (times.get(line) ?? 0) + 1)
  return [...times].sort(([, a], [, b]) => b - a)
}

function More({ beyond }: { beyond: unknown[] }) {
  const count = beyond.length - LINES
  return count > 0 ? <Text preset="caption">{t("rules.dryRun.more", { count })}</Text> : null
}

interface Props {
  subject: Subject
  drafts: RuleDraft[]
  onException: (draft: RuleDraft) => void
}

export function DryRunCard({ subject: { agent, book, rule }, drafts, onException }: Props) {
  const { history, problem, reload } = useRequestHistory(agent.id)
  const editedId = rule?.id
  const others = useMemo(
    () => rulesInPlay(book, history?.all ?? [], relayClock.now(), editedId),
    [book, history, editedId],
  )
  const run = useMemo(
    () => dryRun(drafts, others, history?.all ?? [], relayClock.now()),
    [drafts, others, history],
  )

  if (!history) {
    return (
      <Card>
        <Text tone="dim">{t(problem ? "rules.dryRun.failed" : "rules.dryRun.loading")}</Text>
        {problem && <Button label={t("common.retry")} onPress={reload} />}
      </Card>
    )
  }
  if (run.covered.length === 0) {
    const text = t(history.all.length === 0 ? "rules.dryRun.noHistory" : "rules.dryRun.none")
    return <Text preset="caption">{text}</Text>
  }

  const effect = drafts[0]?.effect ?? "allow"
  const recentIds = new Set(history.recent.map(({ id }) => id))
  const flaggedIds = new Set(run.denied.map(({ request }) => request.id))
  const recent = run.covered.filter(({ id }) => recentIds.has(id))
  const answered = commonestFirst(recent.filter(({ id }) => !flaggedIds.has(id)))
  const denials = [...new Map(run.denied.map((one) => [ruleKey(one.exception), one]))]
  return (
    <Card
      testID="dry-run"
      title={t(`rules.dryRun.${effect}`, { n: recent.length, total: recentIds.size })}
    >
      {answered.slice(0, LINES).map(([line, count]) => (
        <FactLine
          key={line}
          icon={GLYPHS[effect]}
          text={line}
          lines={1}
          aside={t("rules.dryRun.times", { count })}
        />
      ))}
      <More beyond={answered} />
      {denials.slice(0, LINES).map(([key, { request, exception }]) => (
        <Fragment key={key}>
          <FactLine
            icon={TriangleAlert}
            tone="danger"
            text={targetLine(request)}
            lines={2}
            aside={t("rules.dryRun.denied")}
          />
          <Button
            label={t("rules.dryRun.keepAsking", { pattern: lineOf(exception.pattern) })}
            onPress={() => onException(exception)}
          />
        </Fragment>
      ))}
      <More beyond={denials} />
    </Card>
  )
}
