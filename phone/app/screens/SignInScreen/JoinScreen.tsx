import { useQuery } from "@tanstack/react-query"
import { Button, LoadingState, ProblemState, Screen, Text } from "@/components"
import { t } from "@/i18n"
import { signOut, useAccount, useSignInHints } from "@/models"
import type { ScreenPropsOf } from "@/routes"
import { callRelay } from "@/services/api"
import { queryClient } from "@/services/api/queryClient"

/** An Add a device link, opened on a device that is signed in. */
export function JoinScreen({ route, navigation }: ScreenPropsOf<"Join">) {
  const { code } = route.params
  const own = useAccount((state) => state.user?.email) ?? ""
  const queryFn = () => callRelay("POST /pairing/peek", { input: { code } })
  const { data: peek, refetch } = useQuery({ queryKey: ["peek", code], queryFn }, queryClient)
  const email = peek?.ok ? peek.data.email : undefined
  const join = () => {
    useSignInHints.setState({ code })
    void signOut()
  }
  return (
    <Screen header={{ title: t("settings.access.switch.title"), leave: "close" }}>
      {email ? (
        <>
          <Text>
            {t(`settings.access.switch.${email === own ? "same" : "other"}`, { email, own })}
          </Text>
          <Button label={t("settings.access.switch.action")} onPress={join} />
          <Button
            preset="primary"
            label={t("settings.access.switch.stay")}
            onPress={() => navigation.popTo("Main")}
          />
        </>
      ) : peek?.ok === false ? (
        <ProblemState problem={peek.problem} onRetry={() => void refetch()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  )
}
