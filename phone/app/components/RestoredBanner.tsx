import { useNavigation } from "@react-navigation/native"
import DatabaseBackup from "lucide-react-native/icons/database-backup"
import { ScrollView, StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { confirmRestore, useAccount, useOnline, useIsOwner } from "@/models"
import { layout, space } from "@/theme"
import { dayAndTime } from "@/utils/time"
import { Button } from "./Button"
import { Card } from "./Card"
import { askToConfirm } from "./Confirmation"
import { Text } from "./Text"
import { showProblem } from "./Toast"

async function approveAgain(): Promise<void> {
  const sure = await askToConfirm({
    title: t("settings.restored.confirmTitle"),
    message: t("settings.restored.confirmHelp"),
    action: t("settings.restored.confirm"),
  })
  const outcome = sure ? await confirmRestore() : undefined
  if (outcome?.ok === false) showProblem(outcome.problem)
}

/** Stands above a list until the owner has seen that the relay was restored from a backup. */
export function RestoredBanner() {
  const navigation = useNavigation()
  const online = useOnline()
  const restoredAt = useAccount((state) => state.user?.restoredAt)
  if (!useIsOwner() || !restoredAt) return null
  return (
    <ScrollView style={styles.place} contentContainerStyle={layout.gutter}>
      <Card attention testID="restored" icon={DatabaseBackup} title={t("settings.restored.title")}>
        <Text preset="caption" tone="plain">
          {t("settings.restored.help", { day: dayAndTime(restoredAt) })}
        </Text>
        <View style={layout.row}>
          <Button
            grow
            label={t("settings.restored.rules")}
            onPress={() => navigation.navigate("Main", { screen: "AllRules" })}
          />
          <Button
            grow
            label={t("settings.devices.title")}
            onPress={() => navigation.navigate("Devices")}
          />
        </View>
        <Button
          preset="primary"
          label={t("settings.restored.checked")}
          disabled={!online}
          onPress={approveAgain}
        />
      </Card>
    </ScrollView>
  )
}

// On a small screen with large text, the list below must keep some room.
const styles = StyleSheet.create({
  place: { flexGrow: 0, maxHeight: "60%", marginBottom: space.xs },
})
