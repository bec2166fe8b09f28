import { parsePairingLink, type PairingLink } from "@reins/protocol"
import { CameraView, type BarcodeScanningResult } from "expo-camera"
import ScanLine from "lucide-react-native/icons/scan-line"
import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { prepareScanner } from "@/services/scanner"
import { color, layout, radius, size } from "@/theme"
import { Button } from "./Button"
import { Text } from "./Text"

export function CodeScanner({ onLink }: { onLink: (link: PairingLink) => void }) {
  const [state, setState] = useState<"off" | "preparing" | "scanning">("off")
  const [trouble, setTrouble] = useState<"noCamera" | "notPairing">()
  const scanning = state === "scanning"

  const giveUp = () => {
    setState("off")
    setTrouble("noCamera")
  }

  const begin = async () => {
    setTrouble(undefined)
    setState("preparing")
    if (await prepareScanner().catch(() => false)) setState("scanning")
    else giveUp()
  }

  const read = ({ data }: BarcodeScanningResult) => {
    const link = parsePairingLink(data)
    setTrouble(link ? undefined : "notPairing")
    if (!link) return
    setState("off")
    onLink(link)
  }

  return (
    <View style={layout.tight}>
      {scanning && (
        <View
          accessible
          role="img"
          aria-label={t("displays.become.viewfinder")}
          style={styles.view}
        >
          <CameraView
            facing="back"
            barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
            onBarcodeScanned={read}
            onMountError={giveUp}
            style={layout.fill}
          />
        </View>
      )}
      <Button
        icon={ScanLine}
        label={t(scanning ? "displays.become.stopScanning" : "displays.become.scan")}
        busy={state === "preparing"}
        onPress={scanning ? () => setState("off") : begin}
      />
      {trouble && (
        <Text preset="caption" tone="danger" role="alert">
          {t(`displays.become.${trouble}`)}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  view: {
    height: size.picture,
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
})
