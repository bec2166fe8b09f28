import { actionTypeSchema, APPROVED_EACH_TIME, GRANT_MINUTES, type Rule } from "@reins/protocol"
import { isRuleActive, review } from "@reins/rules"
import Hand from "lucide-react-native/icons/hand"
import SearchX from "lucide-react-native/icons/search-x"
import { useState } from "react"
import { EmptyState, LoadingState, ProblemState, Screen } from "@/components"
import { RulesMissing } from "@/components/rules/RuleNotices"
import { useOpenedRequest } from "@/hooks/useOpenedRequest"
import { t } from "@/i18n"
import { useAgent, useRuleBook } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { relayClock } from "@/services/socket"
import { visibleLine } from "@/utils/visibleText"
import { ChoiceEditor } from "./ChoiceEditor"
import { RuleEditor } from "./RuleEditor"
import { entryOf, type RuleForm, type Subject } from "./ruleForm"

type Params = ScreenPropsOf<"RuleEditor">["route"]["params"]

/** Saving a grant that has expired starts it again. */
const endOf = (grant: Rule) => (isRuleActive(grant, relayClock.now()) ? "kept" : GRANT_MINUTES[0])

function openingFor({ book, request, rule }: Subject, params: Params) {
  const reading =
    request && review(book.index, request, { ...request.scene, now: relayClock.now() })
  const blank = {
    actionType: actionTypeSchema.catch("shell_command").parse(params.actionType),
    pattern: params.pattern ?? "",
  }
  const drafts = reading?.proposals.map(({ draft }) => draft) ?? [rule ?? blank]
  const minutes = GRANT_MINUTES.find((span) => String(span) === params.minutes)
  const values: RuleForm = {
    entries: drafts.map(entryOf),
    lasts: rule?.expiresAt ? endOf(rule) : (minutes ?? "always"),
  }
  return { values, reading, rule }
}

interface OpenedProps {
  subject: Subject
  props: ScreenPropsOf<"RuleEditor">
  onReopen: () => void
}

/** The form starts from the rules as they were on opening, and is not reset under the owner. */
function Opened({ subject, props, onReopen }: OpenedProps) {
  const { route, navigation } = props
  const [{ values, reading, rule }] = useState(() => openingFor(subject, route.params))
  const [byHand, setByHand] = useState(!!route.params.minutes)
  const proposals = reading?.proposals ?? []
  if (reading?.offersChoice && !byHand) {
    const proposed = proposals.map(({ draft }) => draft)
    return <ChoiceEditor {...{ subject, proposed }} onEditRules={() => setByHand(true)} />
  }
  if (values.entries.length > 0) {
    return (
      <RuleEditor
        subject={{ ...subject, rule }}
        opening={values}
        proposals={proposals}
        newer={subject.rule?.version === rule?.version ? undefined : subject.rule}
        onReopen={onReopen}
      />
    )
  }
  const reason = reading?.noProposalReason ?? t("review.nowCovered")
  const eachTime = reason === APPROVED_EACH_TIME
  const subtitle = t("rules.editor.onlyFor", { name: subject.agent.name })
  return (
    <Screen header={{ title: t("rules.editor.always"), subtitle, leave: "close" }}>
      <EmptyState
        icon={Hand}
        text={eachTime ? reason : t("rules.editor.nothingProposed")}
        hint={eachTime ? t("rules.editor.eachTimeHelp") : visibleLine(reason)}
        action={{ label: t("rules.editor.backToRequest"), onPress: navigation.goBack }}
      />
    </Screen>
  )
}

export function RuleEditorScreen(props: ScreenPropsOf<"RuleEditor">) {
  const { requestId, ruleId } = props.route.params
  const { request, problem, retry } = useOpenedRequest(requestId)
  const agentId = request?.agentId ?? props.route.params.agentId
  const agent = useAgent(agentId)
  const book = useRuleBook(agentId)
  const rule = book?.byId[ruleId ?? ""]

  const [openings, setOpenings] = useState(0)

  const obstacle = () => {
    if (!agent || !book) return <RulesMissing agentId={agentId} />
    if (ruleId) return <EmptyState icon={SearchX} text={t("rules.detail.gone")} />
    return problem ? <ProblemState problem={problem} onRetry={retry} /> : <LoadingState />
  }
  if (agent && book && (request || !requestId) && (rule || !ruleId)) {
    const key = `${agentId} ${requestId} ${ruleId} ${openings}`
    return (
      <Opened
        key={key}
        subject={{ agent, book, request, rule }}
        props={props}
        onReopen={() => setOpenings(openings + 1)}
      />
    )
  }
  return <Screen header={{ title: t("rules.detail.title"), leave: "close" }}>{obstacle()}</Screen>
}
