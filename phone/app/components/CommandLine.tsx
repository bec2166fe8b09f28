import Copy from "lucide-react-native/icons/copy"
import { View } from "react-native"
import { t } from "@/i18n"
import { layout } from "@/theme"
import { IconButton } from "./Button"
import { copyText } from "./copyText"
import { Text } from "./Text"

/** A command for the owner to run on their computer. */
export function CommandLine({ command }: { command: string }) {
  return (
    <View style={layout.row}>
      <Text selectable style={layout.fill}>
        {command}
      </Text>
      <IconButton icon={Copy} label={t("pair.copyCommand")} onPress={() => copyText(command)} />
    </View>
  )
}
