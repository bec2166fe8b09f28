import { zodResolver } from "@hookform/resolvers/zod"
import { LIMITS } from "@reins/protocol"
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
import { AttachButton, UploadList } from "@/components/Attachments"
import { DictateButton } from "@/components/DictateButton"
import { Note, SlimButton } from "@/components/steps/parts"
import { useInterruptible } from "@/hooks/useInterruptible"
import { t } from "@/i18n"
import {
  attachmentsFor,
  clearUploads,
  draftFor,
  extendDraft,
  saveDraft,
  sendInstruction,
  useAgents,
  useAgentStatus,
  useConnection,
  useDrafts,
  useOpenQuestions,
  useUploadsFor,
} from "@/models"
import { color, layout, radius, size, space, typeScale } from "@/theme"
import { useComposerInput } from "./useComposerInput"

// Files may go with no words.
const resolver = zodResolver(z.object({ text: z.string().trim().max(LIMITS.instructionChars) }))
/** A longer one would wrap on a small phone. */
const PLACEHOLDER_CHARS = 14
const COUNT_FROM = LIMITS.instructionChars * 0.9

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
  const interruptible = useInterruptible(agentId)
  const answers = useOpenQuestions(agentId).some(({ login }) => !login)
  const uploads = useUploadsFor(agentId)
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
  const tooLong = length > LIMITS.instructionChars
  const stopped = status === "stopped" || status === "stopping"
  const empty = length === 0 && uploads.length === 0
  const uploaded = uploads.every(({ state }) => state === "ready")
  const canSend = link === "online" && !stopped && !empty && uploaded && !tooLong

  const send = (interrupt: boolean) =>
    void handleSubmit((values) => {
      // The second tap of a double tap finds the draft gone.
      const files = attachmentsFor(agentId)
      if (!canSend || (!draftFor(agentId) && files.length === 0)) return
      const source = dictated ? "voice" : "typed"
      const words = values.text || t("files.attach.noWords", { count: files.length })
      const attachments = files.length > 0 ? files : undefined
      const outcome = sendInstruction(agentId, words, { source, interrupt, attachments })
      if (!outcome.ok) return showProblem(outcome.problem)
      saveDraft(agentId, "")
      clearUploads(agentId)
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
    if (empty || !uploaded || (status !== "running" && status !== "waiting")) return null
    return (
      <>
        <Text preset="caption" style={layout.shrink}>
          {t(`transcript.composer.${answers ? "answers" : status}`)}
        </Text>
        {interruptible && (
          <SlimButton
            icon={FastForward}
            text={t("transcript.interrupt")}
            aria-label={t("transcript.composer.interrupt")}
            onPress={() => send(true)}
          />
        )}
      </>
    )
  }

  const above = notice()
  const label = t("transcript.composer.label", { name })
  return (
    <View style={layout.tight}>
      {above && <View style={layout.spread}>{above}</View>}
      <UploadList uploads={uploads} />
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
        <AttachButton agentId={agentId} disabled={stopped} />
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
          {t("transcript.composer.count", { length, limit: LIMITS.instructionChars })}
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
