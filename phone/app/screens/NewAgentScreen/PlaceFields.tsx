import type { ComputerSetup, Host } from "@reins/protocol"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useState, type ReactNode } from "react"
import { useController, type Control } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { Button, Glyph, Menu, Text } from "@/components"
import { FolderPicker } from "@/components/FolderPicker"
import { t } from "@/i18n"
import type { NewAgentForm } from "@/models"
import { color, layout, space } from "@/theme"
import { homePath, visibleLine } from "@/utils/visibleText"

function Labelled(props: { label: string; error?: string; children: ReactNode }) {
  return (
    <View style={layout.tight}>
      <Text preset="caption">{props.label}</Text>
      <View style={layout.row}>{props.children}</View>
      {!!props.error && (
        <Text preset="caption" tone="danger" role="alert">
          {props.error}
        </Text>
      )}
    </View>
  )
}

interface ComputerProps {
  hosts: Host[]
  value: string
  onChange(hostId: string): void
}

export function ComputerField({ hosts, value, onChange }: ComputerProps) {
  const labelOf = (id: string | undefined) => {
    const { name = "", online } = hosts.find((host) => host.id === id) ?? {}
    return online ? name : t("newAgent.offlineHost", { name })
  }
  return (
    <Labelled label={t("newAgent.computer")}>
      <Menu
        title={t("newAgent.computer")}
        values={hosts.map(({ id }) => id)}
        {...{ value, labelOf }}
        onChange={(id) => id && onChange(id)}
      />
    </Labelled>
  )
}

interface Props {
  control: Control<NewAgentForm>
  hostId: string
  setup: ComputerSetup
}

/** A folder and a model, from among those that the computer offers. */
export function PlaceFields({ control, hostId, setup }: Props) {
  const folder = useController({ control, name: "folder" })
  const model = useController({ control, name: "modelId" })
  const [picking, setPicking] = useState(false)
  const path = folder.field.value
  const choice = path ? visibleLine(homePath(path, setup.home)) : t("newAgent.chooseFolder")
  return (
    <>
      <Labelled label={t("newAgent.folder")} error={folder.fieldState.error?.message}>
        <Button
          grow
          label={choice}
          aria-label={t("common.chosen", { title: t("newAgent.folder"), choice })}
          trailing={<Glyph icon={ChevronDown} tone="dim" />}
          onPress={() => setPicking(true)}
          style={styles.picker}
        />
      </Labelled>
      {picking && (
        <FolderPicker
          {...{ hostId, setup }}
          onClose={() => setPicking(false)}
          onChoose={(chosen) => {
            folder.field.onChange(chosen)
            setPicking(false)
          }}
        />
      )}
      <Labelled label={t("newAgent.model")} error={model.fieldState.error?.message}>
        <Menu
          title={t("newAgent.model")}
          values={setup.models.map(({ id }) => id)}
          value={model.field.value || undefined}
          labelOf={(id) =>
            setup.models.find((one) => one.id === id)?.label ?? t("newAgent.chooseModel")
          }
          onChange={model.field.onChange}
        />
      </Labelled>
    </>
  )
}

const styles = StyleSheet.create({
  picker: {
    justifyContent: "space-between",
    paddingHorizontal: space.xs,
    backgroundColor: color.surface,
  },
})
