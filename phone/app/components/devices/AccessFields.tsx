import type { DeviceAccess } from "@reins/protocol"
import { View } from "react-native"
import { t } from "@/i18n"
import { useAgents } from "@/models"
import { layout } from "@/theme"
import { byName } from "@/utils/records"
import { Chip } from "../Chip"
import { ChoiceRow } from "../rules/ChoiceRow"
import { Text } from "../Text"
import { Toggle } from "../Toggle"

interface Props {
  /** Null is everything. Undefined: nothing has been chosen yet. */
  value: DeviceAccess | null | undefined
  onChange(value: DeviceAccess | null): void
}

export function AccessSummary({ access }: { access: DeviceAccess | null | undefined }) {
  const byId = useAgents((state) => state.byId)
  const names = access?.agentIds.flatMap((id) => byId[id]?.name ?? []).join(", ") ?? ""
  const kind = !access ? "everything" : !names ? "none" : access.approve ? "approving" : "some"
  return <Text testID="access">{t(`settings.access.summary.${kind}`, { names })}</Text>
}

function Limits({ value, onChange }: Props & { value: DeviceAccess }) {
  const agents = Object.values(useAgents((state) => state.byId)).sort(byName)
  const { agentIds, approve } = value
  const toggle = (id: string) =>
    onChange({
      approve,
      agentIds: agentIds.includes(id) ? agentIds.filter((one) => one !== id) : [...agentIds, id],
    })
  return (
    <>
      <Text tone="dim">{t("settings.access.chosenHelp")}</Text>
      <ChoiceRow label={t("settings.access.agents")}>
        {agents.map(({ id, name }) => (
          <Chip key={id} label={name} selected={agentIds.includes(id)} onPress={() => toggle(id)} />
        ))}
      </ChoiceRow>
      {agents.length === 0 && <Text>{t("settings.access.noAgents")}</Text>}
      <Toggle
        label={t("settings.access.approve")}
        hint={t("settings.access.approveHint")}
        value={approve}
        onChange={(approve) => onChange({ agentIds, approve })}
      />
    </>
  )
}

/** Everything, or chosen agents; and whether it may approve. */
export function AccessFields({ value, onChange }: Props) {
  return (
    <View style={layout.stack}>
      <ChoiceRow label={t("settings.access.question")}>
        <Chip
          label={t("settings.access.everything")}
          selected={value === null}
          onPress={() => onChange(null)}
        />
        <Chip
          label={t("settings.access.chosen")}
          selected={!!value}
          onPress={() => onChange(value ?? { agentIds: [], approve: false })}
        />
      </ChoiceRow>
      {value === null && <Text tone="dim">{t("settings.access.everythingHelp")}</Text>}
      {value && <Limits value={value} onChange={onChange} />}
    </View>
  )
}
