import type { Host } from "@reins/protocol"
import Check from "lucide-react-native/icons/check"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Laptop from "lucide-react-native/icons/laptop"
import Terminal from "lucide-react-native/icons/terminal"
import { useEffect, useState } from "react"
import { useForm, useWatch } from "react-hook-form"
import {
  Button,
  Card,
  EmptyState,
  FormNotice,
  LoadingState,
  ProblemState,
  Screen,
  TaskField,
  Text,
  useAwayText,
  WhenKnown,
} from "@/components"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import {
  agentNamed,
  forgetNewAgent,
  saveNewAgentForm,
  setUpAgent,
  useAgents,
  useHosts,
  useNewAgent,
  type NewAgentForm,
} from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { haptic } from "@/services/haptics"
import { byName } from "@/utils/records"
import { homePath, visibleLine } from "@/utils/visibleText"
import { Definition } from "./Definition"
import { blankForm, resolver, typedPartOf } from "./newAgentForm"
import { ComputerField } from "./PlaceFields"
import { ScheduleFields } from "./ScheduleFields"

type Navigation = ScreenPropsOf<"NewAgent">["navigation"]

const header = () => ({ title: t("newAgent.title"), leave: "close" as const })

/** The kept form, on a computer that is still paired. */
function firstValues(hosts: Host[]): NewAgentForm {
  const { form = blankForm(), asked } = useNewAgent.getState()
  const kept = asked ? form : typedPartOf(form)
  if (hosts.some(({ id }) => id === kept.hostId)) return kept
  const hostId = (hosts.find(({ online }) => online) ?? hosts[0])?.id ?? ""
  return { ...kept, hostId, folder: "" }
}

function Form({ hosts, navigation }: { hosts: [Host, ...Host[]]; navigation: Navigation }) {
  const [defaultValues] = useState(() => firstValues(hosts))
  const form = useForm<NewAgentForm>({ resolver, defaultValues })
  const { control, subscribe, formState } = form
  const [failure, setFailure] = useState<string>()
  useEffect(() => {
    let saved = JSON.stringify(defaultValues)
    // The form also reports when a submit ends, which must not bring back a finished draft.
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (saved === (saved = JSON.stringify(values))) return
        saveNewAgentForm(JSON.parse(saved))
        // What the computer refused was the form as it stood then.
        setFailure(undefined)
      },
    })
  }, [subscribe, defaultValues])
  const [hostId, scheduled, startNow] = useWatch({
    control,
    name: ["hostId", "scheduled", "startNow"],
  })
  const host = hosts.find(({ id }) => id === hostId) ?? hosts[0]
  const away = useAwayText(host.id)
  const setup = useRelayQuery("GET /hosts/:id/setup", { id: host.id }, { enabled: !away })
  const asked = useNewAgent((state) => state.asked)
  const made = useAgents(({ byId }) => agentNamed(Object.values(byId), asked))
  // On a first try the agent appears while the rest is still being saved.
  const halfMade = formState.isSubmitting && !failure ? undefined : made
  const notice = Object.keys(formState.errors).length > 0 ? t("newAgent.invalid") : failure
  const offered = setup.data?.models.length && setup.data.folders.length ? setup.data : undefined

  const open = (agentId: string) => {
    if (navigation.isFocused()) navigation.replace("Agent", { agentId })
    forgetNewAgent()
  }
  const submit = form.handleSubmit(async (values) => {
    const outcome = await setUpAgent({ ...values, hostId: host.id })
    haptic(outcome.ok ? "done" : "failed")
    if (outcome.ok) return open(outcome.agent.id)
    setFailure(t(`newAgent.failed.${outcome.stage}`, { cause: outcome.problem.message }))
  })

  const computer = (
    <ComputerField
      hosts={hosts}
      value={host.id}
      onChange={(id) =>
        id !== host.id && form.reset({ ...form.getValues(), hostId: id, folder: "", modelId: "" })
      }
    />
  )

  if (!halfMade && !offered) {
    const again = { label: t("newAgent.checkAgain"), onPress: setup.reload }
    const unready = () => {
      if (away) return <EmptyState icon={CloudOff} text={away} />
      if (setup.problem) return <ProblemState problem={setup.problem} onRetry={setup.reload} />
      if (setup.loading) return <LoadingState />
      return (
        <EmptyState
          icon={Terminal}
          text={t("newAgent.notSetUp", { host: host.name })}
          action={again}
        />
      )
    }
    return (
      <Screen header={header()}>
        {hosts.length > 1 && computer}
        {unready()}
      </Screen>
    )
  }

  const label = halfMade ? "finish" : scheduled && !startNow ? "createScheduled" : "create"
  const footer = (
    <>
      <FormNotice away={away} failure={formState.isSubmitting ? undefined : notice} />
      <Button
        preset="primary"
        label={t(`newAgent.${label}`)}
        disabled={!!away}
        busy={formState.isSubmitting}
        onPress={() => submit()}
      />
    </>
  )
  return (
    <Screen header={header()} footer={footer}>
      {halfMade ? (
        <>
          <Card icon={Check} title={halfMade.name}>
            <Text>{visibleLine(homePath(halfMade.folder, halfMade.home))}</Text>
            <Text preset="caption">{t("newAgent.halfMade")}</Text>
            <Button label={t("newAgent.leave")} onPress={() => open(halfMade.id)} />
          </Card>
          <TaskField control={control} name="task" label={t("newAgent.task")} />
        </>
      ) : (
        offered && <Definition {...{ form, host, computer }} setup={offered} />
      )}
      <ScheduleFields control={control} />
    </Screen>
  )
}

export function NewAgentScreen({ navigation }: ScreenPropsOf<"NewAgent">) {
  const [first, ...others] = Object.values(useHosts((state) => state.byId)).sort(byName)
  if (first) return <Form hosts={[first, ...others]} navigation={navigation} />
  const pair = {
    label: t("agents.pairHost"),
    onPress: () => navigation.replace("Pair", { target: "host" }),
  }
  return (
    <Screen header={header()}>
      <WhenKnown>
        <EmptyState icon={Laptop} text={t("newAgent.noComputer")} action={pair} />
      </WhenKnown>
    </Screen>
  )
}
