import { Image, StyleSheet } from "react-native"
import { color, radius, size } from "@/theme"

/** Only a picture that came as data is drawn: an address would be fetched. */
export function Picture({ dataUri, label }: { dataUri: string; label: string }) {
  if (!dataUri.startsWith("data:image/")) return null
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri: dataUri }}
      resizeMode="contain"
      style={styles.picture}
    />
  )
}

const styles = StyleSheet.create({
  picture: { height: size.longText, borderRadius: radius.control, backgroundColor: color.surface },
})
