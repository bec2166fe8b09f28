import LogOut from "lucide-react-native/icons/log-out"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { Banner, Screen, Text } from "@/components"
import { t } from "@/i18n"
import { awaitCode, useOwedSignOuts, useSession, useSignInHints } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { layout, space } from "@/theme"
import { CodeForm } from "./CodeForm"
import { EmailForm } from "./EmailForm"
import { JoinForm } from "./JoinForm"

function OwedBanner() {
  const owed = useOwedSignOuts((state) => state.owed)
  if (owed.length === 0) return null
  const hasStop = owed.some(({ stops }) => stops.length > 0)
  return <Banner icon={WifiOff} text={t(hasStop ? "signIn.owedStop" : "signIn.owed")} />
}

export function SignInScreen({ route }: Partial<ScreenPropsOf<"SignIn">>) {
  const { why, code } = useSignInHints()
  const linkedCode = route?.params?.join ?? code
  const awaited = useSession((state) => state.awaited)
  const [joining, setJoining] = useState(!!linkedCode)
  const [email, setEmail] = useState("")
  const changeEmail = () => {
    setEmail(awaited?.email ?? "")
    void awaitCode(null)
  }
  return (
    <Screen>
      <View style={styles.page}>
        <View style={layout.tight}>
          <Text preset="hero" role="heading">
            {t("common.appName")}
          </Text>
          <Text tone="dim">{t("signIn.pitch")}</Text>
          {!!why && <Banner icon={LogOut} text={why} />}
          <OwedBanner />
        </View>
        {joining ? (
          <JoinForm linkedCode={linkedCode} onLeave={() => setJoining(false)} />
        ) : awaited ? (
          <CodeForm awaited={awaited} onChangeEmail={changeEmail} />
        ) : (
          <EmailForm email={email} onJoin={() => setJoining(true)} />
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center", gap: space.xl, paddingVertical: space.lg },
})
