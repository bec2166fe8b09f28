import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useState, type ComponentProps } from "react"
import { Image, StyleSheet, View } from "react-native"
import { Button, PreviewBlock, Text } from "@/components"
import { fieldsOf, SentFields } from "@/components/requests/SentFields"
import { t } from "@/i18n"
import { color, layout, radius, size } from "@/theme"
import { aimOf } from "@/utils/actionText"
import { ActionInFull } from "./ActionInFull"

/** What a page sends: its picture and plain rows. The request itself is a tap away. */
export function PageSend(props: ComponentProps<typeof ActionInFull>) {
  const { request } = props
  const { picture } = request
  const fields = fieldsOf(request)
  const [unfolded, setUnfolded] = useState(false)
  return (
    <>
      {!!picture?.startsWith("data:image/") && (
        <Image
          accessible
          aria-label={t("sends.picture")}
          source={{ uri: picture }}
          resizeMode="contain"
          style={styles.picture}
        />
      )}
      {fields && (
        <View style={layout.tight}>
          <Text preset="caption">{t("sends.fields")}</Text>
          <SentFields fields={fields} />
          {!unfolded && <PreviewBlock preview={{ kind: "command", body: aimOf(request) }} />}
          <Button
            preset="link"
            icon={unfolded ? ChevronDown : ChevronRight}
            label={t(unfolded ? "sends.hideRequest" : "sends.showRequest")}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        </View>
      )}
      {(unfolded || !fields) && <ActionInFull {...props} />}
    </>
  )
}

const styles = StyleSheet.create({
  picture: { height: size.picture, borderRadius: radius.control, backgroundColor: color.surface },
})
