import { zodResolver } from "@hookform/resolvers/zod"
import { LIMITS, messageTextSchema } from "@reins/protocol"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import CloudOff from "lucide-react-native/icons/cloud-off"
import FastForward from "lucide-react-native/icons/fast-forward"
import Square from "lucide-react-native/icons/square"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { memo, useEffect, useMemo, useRef, useState } from "react"
import { useController, useForm } from "react-hook-form"
import { StyleSheet, TextInput, View } from "react-native"
import { z } from "zod"
import { Glyph, showProblem, Tappable, Text } from "@/components"
import { DictateButton } from "@/components/DictateButton"
import { t } from "@/i18n"
import {
  draftFor,
  extendDraft,
  saveDraft,
  sendInstruction,
  useAgents,
  useAgentStatus,
  useConnection,
  useDrafts,
} from "@/models"
import { color, layout, radius, size, space, typeScale } from "@/theme"
import { Note, SlimButton } from "./parts"
import { useComposerInput } from "./useComposerInput"

const resolver = zodResolver(z.object({ text: messageTextSchema }))
/** A longer one would wrap on a small phone. */
const PLACEHOLDER_CHARS = 19
const COUNT_FROM = LIMITS.messageChars * 0.9

const Arrow = memo(function Arrow() {
  return (
    <View style={looks.disc}>
      <Glyph icon={ArrowUp} size="large" tone="inverse" />
    </View>
  )
})

interface Props {
  agentId: string
  onSent(): void
}

export const Composer = memo(function Composer({ agentId, onSent }: Props) {
  const name = useAgents((state) => state.byId[agentId]?.name ?? "")
  const status = useAgentStatus(agentId)
  const link = useConnection((state) => state.link)
  const input = useRef<TextInput>(null)
  const [focused, setFocused] = useState(false)
  const [dictated, setDictated] = useState(false)

  const { control, handleSubmit, setValue } = useForm({
    resolver,
    defaultValues: { text: draftFor(agentId) },
  })
  const text = useController({ control, name: "text" }).field.value
  // Typing, dictation and "Use again" all write the kept draft, and the form follows it.
  useEffect(
    () => useDrafts.subscribe(() => setValue("text", draftFor(agentId))),
    [agentId, setValue],
  )

  const { length } = text.trim()
  const tooLong = length > LIMITS.messageChars
  const stopped = status === "stopped" || status === "stopping"
  const canSend = link === "online" && !stopped && length > 0 && !tooLong

  const send = (interrupt: boolean) =>
    void handleSubmit((values) => {
      // The second tap of a double tap finds the draft gone.
      if (!canSend || !draftFor(agentId)) return
      const source = dictated ? "voice" : "typed"
      const outcome = sendInstruction(agentId, values.text, { source, interrupt })
      if (!outcome.ok) return showProblem(outcome.problem)
      saveDraft(agentId, "")
      setDictated(false)
      onSent()
    })()
  const platformProps = useComposerInput(input, text, () => send(false))

  // Made once, as is the arrow, so that a key press draws only the field.
  const microphone = useMemo(
    () => (
      <DictateButton
        disabled={stopped}
        onText={(words) => {
          extendDraft(agentId, words)
          setDictated(true)
        }}
      />
    ),
    [agentId, stopped],
  )

  function notice() {
    if (link === "offline") return <Note icon={WifiOff} text={t("transcript.composer.offline")} />
    if (stopped) return <Note icon={Square} text={t("transcript.composer.stopped")} />
    if (tooLong) {
      return <Note icon={TriangleAlert} tone="danger" text={t("transcript.composer.tooLong")} />
    }
    if (status === "offline") {
      return <Note icon={CloudOff} text={t("transcript.composer.hostOffline")} />
    }
    if (length === 0 || (status !== "running" && status !== "waiting")) return null
    return (
      <>
        <Text preset="caption" style={layout.shrink}>
          {t(`transcript.composer.${status}`)}
        </Text>
        <SlimButton
          icon={FastForward}
          text={t("transcript.interrupt")}
          aria-label={t("transcript.composer.interrupt")}
          onPress={() => send(true)}
        />
      </>
    )
  }

  const above = notice()
  const label = t("transcript.composer.label", { name })
  return (
    <View style={layout.tight}>
      {above && <View style={layout.spread}>{above}</View>}
      <View style={[looks.surface, focused && looks.focused, tooLong && looks.invalid]}>
        {microphone}
        <TextInput
          ref={input}
          multiline
          aria-label={label}
          aria-invalid={tooLong}
          placeholder={label.length > PLACEHOLDER_CHARS ? t("transcript.composer.unnamed") : label}
          placeholderTextColor={color.dim}
          selectionColor={color.dim}
          keyboardAppearance="dark"
          value={text}
          onChangeText={(typed) => saveDraft(agentId, typed)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={looks.input}
          {...platformProps}
        />
        <Tappable
          aria-label={t("transcript.composer.send")}
          disabled={!canSend}
          onPress={() => send(false)}
          style={looks.send}
        >
          <Arrow />
        </Tappable>
      </View>
      {length >= COUNT_FROM && (
        <Text preset="caption" tone={tooLong ? "danger" : "dim"} style={looks.count}>
          {t("transcript.composer.count", { length, limit: LIMITS.messageChars })}
        </Text>
      )}
    </View>
  )
})

const looks = StyleSheet.create({
  surface: {
    flexDirection: "row",
    alignItems: "flex-end",
    padding: space.hair,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: color.surface,
    backgroundColor: color.surface,
  },
  focused: { borderColor: color.outline },
  invalid: { borderColor: color.dangerText },
  input: {
    ...typeScale.large,
    flex: 1,
    minHeight: size.touch,
    maxHeight: size.composer,
    paddingVertical: space.xs + space.hair,
    paddingHorizontal: space.xxs,
    color: color.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  send: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
  disc: {
    width: space.xl,
    height: space.xl,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: color.text,
  },
  count: { alignSelf: "flex-end" },
})
