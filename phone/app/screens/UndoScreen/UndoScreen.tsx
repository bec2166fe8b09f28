import type { Agent, UndoReport } from "@reins/protocol"
import Check from "lucide-react-native/icons/check"
import Eye from "lucide-react-native/icons/eye"
import FastForward from "lucide-react-native/icons/fast-forward"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Undo from "lucide-react-native/icons/undo-2"
import { useRef, useState } from "react"
import { View } from "react-native"
import { Banner, Button, Card, ChangeList, ComputerState, Screen, Text } from "@/components"
import { Irreversible } from "@/components/steps/Irreversible"
import { useReachable } from "@/hooks/useReachable"
import { useRelayAction, useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import { useAgent } from "@/models"
import { scopeName } from "@/models/undone"
import type { ScreenPropsOf } from "@/routes"
import { haptic } from "@/services/haptics"
import { layout } from "@/theme"
import { LeftAlone } from "./LeftAlone"

function Plan({ agent, report }: { agent: Agent; report: UndoReport }) {
  if (report.changes.total === 0) {
    return (
      <Card icon={Eye} title={t("undo.nothing")}>
        <Text tone="dim">{t("undo.nothingHelp")}</Text>
      </Card>
    )
  }
  return (
    <>
      <Card icon={Eye} title={t("undo.will")}>
        <Text tone="dim">{t("undo.willHelp")}</Text>
      </Card>
      {(agent.status === "running" || agent.status === "waiting") && (
        <Banner icon={FastForward} text={t("undo.interrupts", { name: agent.name })} />
      )}
    </>
  )
}

function Result({ report: { changes, leftCount, irreversible } }: { report: UndoReport }) {
  const whole = leftCount === 0 && irreversible.length === 0
  const title = changes.total === 0 ? "doneNothing" : whole ? "done" : "partly"
  return (
    <View role="status">
      <Card attention icon={Check} title={t(`undo.${title}`)} />
    </View>
  )
}

/** First what an undo will do, then what it did. */
export function UndoScreen({ route, navigation }: ScreenPropsOf<"Undo">) {
  const { agentId, callId, taskId, runId } = route.params
  const scope = { callId, taskId, runId }
  const call = { id: agentId, input: scope }
  const agent = useAgent(agentId)
  const reachable = useReachable(agentId)
  const undo = useRelayAction("POST /agents/:id/undo")
  const [done, setDone] = useState<UndoReport>()
  const plan = useRelayQuery("GET /agents/:id/undo", call, {
    enabled: reachable && !done && !undo.busy,
    gcTime: 0,
  })
  const report = done ?? (reachable || undo.busy ? plan.data : undefined)

  const planned = { ...scope, planId: report?.planId }
  // Two taps can come before the button is drawn as busy.
  const isSent = useRef(false)

  const confirm = async () => {
    if (isSent.current) return
    isSent.current = true
    const outcome = await undo.run({ id: agentId, input: planned })
    haptic(outcome.ok ? "done" : "failed")
    if (outcome.ok) setDone(outcome.data)
    else isSent.current = false
  }

  function footer() {
    if (done) {
      const { callId } = done
      return (
        <View style={layout.row}>
          {!!callId && (
            <Button
              grow
              label={t("undo.again")}
              onPress={() => navigation.replace("Undo", { agentId, callId })}
            />
          )}
          <Button grow preset="primary" label={t("undo.finish")} onPress={navigation.goBack} />
        </View>
      )
    }
    const { problem, busy } = undo
    const refusal = problem?.code && problem.code !== "unavailable" ? problem.message : undefined
    return (
      <>
        {problem && (
          <Banner icon={TriangleAlert} tone="danger" text={refusal ?? t("undo.unanswered")} />
        )}
        {busy && <Text preset="caption">{t("undo.working")}</Text>}
        {!!report?.changes.total && (
          <Button
            preset="primary"
            icon={Undo}
            label={t("undo.confirm")}
            busy={busy || plan.loading}
            onPress={confirm}
          />
        )}
      </>
    )
  }

  const subtitle = t(`undo.of.${scopeName(scope)}`, { name: agent?.name ?? "" })
  return (
    <Screen
      preset="fixed"
      header={{ title: t("undo.title"), subtitle, leave: "back" }}
      footer={footer()}
    >
      {agent && report ? (
        <ChangeList
          undo
          key={done?.callId ?? report.planId}
          agentId={agentId}
          changes={report.changes}
          landed={!!done}
          scope={done?.callId ? { callId: done.callId } : planned}
          header={
            <>
              {done ? <Result report={done} /> : <Plan agent={agent} report={report} />}
              <LeftAlone lost agent={agent} report={report} done={!!done} />
              <LeftAlone agent={agent} report={report} done={!!done} />
              <Irreversible calls={report.irreversible} />
            </>
          }
          onOpenFile={done && ((path) => navigation.navigate("File", { agentId, path }))}
        />
      ) : (
        <ComputerState agentId={agentId} {...plan} />
      )}
    </Screen>
  )
}
