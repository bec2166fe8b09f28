import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import { useState, type ComponentProps } from "react"
import type { FieldValues } from "react-hook-form"
import { View } from "react-native"
import { t } from "@/i18n"
import { layout } from "@/theme"
import { Button } from "./Button"
import { FormField } from "./Field"

/** Its text belongs in its form alone, and in no store that is kept on the device. */
export function PasswordField<Values extends FieldValues, Parsed>(
  props: ComponentProps<typeof FormField<Values, Parsed>>,
) {
  const [shown, setShown] = useState(false)
  return (
    <View style={layout.tight}>
      <FormField {...props} verbatim secureTextEntry={!shown} autoComplete="off" />
      <Button
        preset="link"
        icon={shown ? EyeOff : Eye}
        label={t(shown ? "logins.hide" : "logins.show")}
        onPress={() => setShown(!shown)}
      />
    </View>
  )
}
