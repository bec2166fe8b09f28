import { View } from "react-native"
import { create } from "zustand"
import { t } from "@/i18n"
import { layout } from "@/theme"
import { Button } from "./Button"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

interface Question {
  title: string
  message: string
  /** The confirming button's label. */
  action: string
  danger?: boolean
}

const useQuestion = create<{ open: (Question & { resolve(yes: boolean): void }) | null }>(() => ({
  open: null,
}))

function answer(yes: boolean): void {
  useQuestion.getState().open?.resolve(yes)
  useQuestion.setState({ open: null })
}

/** In place of `Alert.alert`, which does nothing on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
  answer(false)
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }))
}

/** A question belongs to the screen that asked it. */
export const dropQuestion = () => answer(false)

export function ConfirmationHost() {
  const question = useQuestion((state) => state.open)
  if (!question) return null
  return (
    <Sheet open title={question.title} onClose={() => answer(false)}>
      <Text tone="dim">{question.message}</Text>
      <View style={layout.row}>
        <Button grow label={t("common.cancel")} onPress={() => answer(false)} />
        <Button
          grow
          label={question.action}
          preset={question.danger ? "danger" : "primary"}
          onPress={() => answer(true)}
        />
      </View>
    </Sheet>
  )
}
