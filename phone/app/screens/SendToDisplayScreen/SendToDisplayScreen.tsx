import { useNavigation } from "@react-navigation/native"
import type { Display } from "@reins/protocol"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Monitor from "lucide-react-native/icons/monitor"
import Unlink from "lucide-react-native/icons/unlink"
import { useEffect } from "react"
import { useForm, useWatch } from "react-hook-form"
import { View } from "react-native"
import {
  askToConfirm,
  Banner,
  Button,
  Chip,
  EmptyState,
  IconButton,
  LoadingState,
  RenameButton,
  Screen,
  showProblem,
  useKeepEdits,
} from "@/components"
import { t } from "@/i18n"
import { useConnection, useDisplays, useOnline } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { callRelay } from "@/services/api"
import { layout } from "@/theme"
import { clearDisplay } from "./clearDisplay"
import { CurrentItem } from "./CurrentItem"
import { afterSending, BLANK_DRAFT, checkDraft, holdsWork, type ItemDraft } from "./draft"
import { DashboardFields, ListFields, NoteFields } from "./ItemFields"
import { PhotoField } from "./PhotoField"

const FIELDS = { note: NoteFields, list: ListFields, photo: PhotoField, dashboard: DashboardFields }
const KINDS = ["note", "list", "photo", "dashboard"] as const

const askToDiscard = () =>
  askToConfirm({
    title: t("displays.send.discardTitle"),
    message: t("displays.send.discardHelp"),
    action: t("displays.send.discard"),
    danger: true,
  })

function ItemForm({ display }: { display: Display }) {
  const { id, name, currentItemId } = display
  const navigation = useNavigation()
  const online = useOnline()
  const form = useForm({ defaultValues: BLANK_DRAFT })
  const { control } = form
  const kind = useWatch({ control, name: "kind" })
  const unsent = useWatch({ control, compute: holdsWork })
  const picking = useWatch({ control, name: "picking" })
  const Fields = FIELDS[kind]

  useKeepEdits(unsent)
  // An error can stand beside one field and be mended in another, as with "Choose a widget".
  useEffect(() => {
    const callback = ({ type }: { type?: string }) => type === "change" && form.clearErrors()
    return form.subscribe({ formState: { values: true }, callback })
  }, [form])

  const send = form.handleSubmit(async (draft) => {
    const checked = checkDraft(draft)
    if ("field" in checked) return form.setError(checked.field, { message: checked.message })
    const route = currentItemId ? "PUT /displays/:id/item" : "POST /displays/:id/item"
    const outcome = await callRelay(route, { id, input: checked.content })
    if (!outcome.ok) return showProblem(outcome.problem)
    form.reset(afterSending(draft, form.getValues()))
  })

  const edit = async (fields: Partial<ItemDraft>) => {
    if (!unsent || (await askToDiscard())) form.reset({ ...BLANK_DRAFT, ...fields })
  }

  const unpair = async () => {
    const sure = await askToConfirm({
      title: t("displays.unpairTitle", { name }),
      message: t("displays.unpairHelp"),
      action: t("settings.hosts.unpair"),
      danger: true,
    })
    if (!sure) return
    const outcome = await callRelay("DELETE /displays/:id", { id })
    if (!outcome.ok) return showProblem(outcome.problem)
    navigation.navigate("Main", { screen: "Displays" }, { pop: true })
  }

  return (
    <Screen
      header={{
        title: name,
        subtitle: t(display.online ? "displays.online" : "displays.offline"),
        leave: "back",
        actions: (
          <>
            <RenameButton
              name={name}
              onRename={(input) => callRelay("PATCH /displays/:id", { id, input })}
            />
            <IconButton
              icon={Unlink}
              tone="dim"
              label={t("displays.unpair")}
              disabled={!online}
              onPress={unpair}
            />
          </>
        ),
      }}
      footer={
        <View style={layout.row}>
          <Button
            label={t("displays.send.clear")}
            disabled={!online || !currentItemId}
            onPress={() => clearDisplay(display)}
          />
          <Button
            grow
            preset="primary"
            label={t(currentItemId ? "displays.send.replace" : "displays.send.send")}
            disabled={!online || (kind === "photo" && !!picking)}
            busy={form.formState.isSubmitting}
            onPress={() => {
              form.clearErrors()
              void send()
            }}
          />
        </View>
      }
    >
      {online && !display.online && (
        <Banner icon={CloudOff} text={t("displays.send.later", { name })} />
      )}
      {currentItemId && <CurrentItem display={display} onEdit={edit} />}
      <View style={layout.wrap}>
        {KINDS.map((choice) => (
          <Chip
            key={choice}
            label={t(`displays.kind.${choice}`)}
            selected={choice === kind}
            onPress={() => form.setValue("kind", choice)}
          />
        ))}
      </View>
      <Fields control={control} />
    </Screen>
  )
}

export function SendToDisplayScreen({ route }: ScreenPropsOf<"SendToDisplay">) {
  const display = useDisplays((state) => state.byId[route.params.displayId])
  const connecting = useConnection((state) => state.link === "connecting")
  if (display) return <ItemForm key={display.id} display={display} />
  return (
    <Screen header={{ title: t("displays.send.title"), leave: "back" }}>
      {connecting ? <LoadingState /> : <EmptyState icon={Monitor} text={t("displays.gone")} />}
    </Screen>
  )
}
