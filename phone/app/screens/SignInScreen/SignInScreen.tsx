import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { Screen, Text } from "@/components"
import { t } from "@/i18n"
import { layout, space } from "@/theme"
import { CodeForm, type SentCode } from "./CodeForm"
import { EmailForm } from "./EmailForm"

export function SignInScreen() {
  const [sent, setSent] = useState<SentCode>()
  const [email, setEmail] = useState("")
  const askForCode = (code: SentCode) => {
    setEmail(code.email)
    setSent(code)
  }
  return (
    <Screen>
      <View style={styles.page}>
        <View style={layout.tight}>
          <Text preset="hero" role="heading">
            {t("common.appName")}
          </Text>
          <Text tone="dim">{t("signIn.pitch")}</Text>
        </View>
        {sent ? (
          <CodeForm sent={sent} onChangeEmail={() => setSent(undefined)} />
        ) : (
          <EmailForm email={email} onSent={askForCode} />
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center", gap: space.xl, paddingVertical: space.lg },
})
