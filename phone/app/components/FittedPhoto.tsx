import { useState } from "react"
import { Image, StyleSheet, View } from "react-native"
import { color } from "@/theme"

interface Props {
  uri: string
  width: number
  height: number
  label: string
}

/** Fills its parent as far as its shape allows. Dark and light lines both show on its grey ground. */
export function FittedPhoto({ uri, width, height, label }: Props) {
  const [room, setRoom] = useState({ width: 0, height: 0 })
  const scale = Math.min(room.width / width, room.height / height)
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        resizeMode="stretch"
        style={[
          styles.photo,
          { width: Math.round(width * scale), height: Math.round(height * scale) },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  room: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  photo: { backgroundColor: color.dim },
})
