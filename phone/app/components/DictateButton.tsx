import { useNavigation } from "@react-navigation/native"
import Mic from "lucide-react-native/icons/mic"
import { t } from "@/i18n"
import { IconButton } from "./Button"

export function DictateButton(_props: { onText: (text: string) => void; disabled?: boolean }) {
  const navigation = useNavigation()
  const open = () => navigation.navigate("Voice")
  return <IconButton icon={Mic} label={t("voice.title")} tone="dim" onPress={open} />
}
