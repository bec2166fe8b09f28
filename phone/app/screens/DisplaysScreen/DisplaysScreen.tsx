import { useNavigation } from "@react-navigation/native"
import type { Display } from "@reins/protocol"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Monitor from "lucide-react-native/icons/monitor"
import Plus from "lucide-react-native/icons/plus"
import Tablet from "lucide-react-native/icons/tablet"
import Wifi from "lucide-react-native/icons/wifi"
import { View } from "react-native"
import {
  Button,
  Card,
  Chip,
  EmptyState,
  IconButton,
  List,
  LoadingState,
  Screen,
  Text,
} from "@/components"
import { t } from "@/i18n"
import { useConnection, useDisplays } from "@/models"
import { layout } from "@/theme"
import { byName } from "@/utils/records"

function DisplayRow({ display }: { display: Display }) {
  const navigation = useNavigation()
  const { id, name, online, currentItemId } = display
  return (
    <Card
      testID="display-row"
      onPress={() => navigation.navigate("SendToDisplay", { displayId: id })}
    >
      <View style={layout.spread}>
        <Text preset="large" numberOfLines={1} style={layout.fill}>
          {name}
        </Text>
        <Chip
          icon={online ? Wifi : CloudOff}
          label={t(online ? "displays.online" : "displays.offline")}
        />
      </View>
      <Text preset="caption">
        {t(`displays.${currentItemId ? (online ? "showing" : "holding") : "blank"}`)}
      </Text>
    </Card>
  )
}

export function DisplaysScreen() {
  const navigation = useNavigation()
  const loading = useConnection((state) => !state.known && state.link === "connecting")
  const displays = Object.values(useDisplays((state) => state.byId)).sort(byName)
  const pair = {
    label: t("displays.pair"),
    onPress: () => navigation.navigate("Pair", { target: "display" }),
  }
  const empty = (
    <EmptyState
      icon={Monitor}
      text={t("displays.empty")}
      hint={t("displays.emptyHint")}
      action={pair}
    />
  )
  return (
    <Screen
      preset="fixed"
      header={{
        title: t("displays.title"),
        actions: displays.length > 0 && <IconButton icon={Plus} {...pair} />,
      }}
      footer={
        <Button
          preset="quiet"
          icon={Tablet}
          label={t("displays.become.entry")}
          onPress={() => navigation.navigate("BecomeDisplay")}
        />
      }
    >
      <List
        data={displays}
        keyExtractor={(display) => display.id}
        renderItem={({ item }) => <DisplayRow display={item} />}
        empty={loading ? <LoadingState /> : empty}
      />
    </Screen>
  )
}
