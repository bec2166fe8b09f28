import type { Scene } from "@reins/protocol"
import { folderChoices } from "@reins/rules"
import Circle from "lucide-react-native/icons/circle"
import CircleDot from "lucide-react-native/icons/circle-dot"
import { StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { haptic } from "@/services/haptics"
import { color, layout, radius, size, space } from "@/theme"
import { homePath } from "@/utils/visibleText"
import { Chip } from "../Chip"
import { FactLine } from "../FactLine"
import { Tappable } from "../Tappable"
import { Text } from "../Text"
import { lineOf } from "./ruleText"

export type ChoiceId = ReturnType<typeof folderChoices>[number]["id"]

interface Props {
  place: Pick<Scene, "home" | "folder" | "sandbox">
  value: ChoiceId | undefined
  onChange: (id: ChoiceId) => void
  /** Leaves the others out. */
  only?: ChoiceId[]
  disabled?: boolean
}

/** What an agent asks about. Nothing is drawn where the choices would not be obeyed. */
export function FolderChoices({ place, value, onChange, only, disabled }: Props) {
  const folder = lineOf(homePath(place.folder, place.home))
  const choices = folderChoices(place).filter(({ id }) => !only || only.includes(id))
  if (choices.length === 0) return null
  return (
    <View role="radiogroup" aria-label={t("rules.choice.group")} style={layout.tight}>
      {choices.map(({ id }) => (
        <Tappable
          key={id}
          role="radio"
          aria-checked={id === value}
          disabled={disabled}
          onPress={() => {
            haptic("chosen")
            onChange(id)
          }}
          style={[styles.choice, id === value && styles.chosen]}
        >
          <FactLine strong icon={id === value ? CircleDot : Circle} text={t(`rules.choice.${id}`)}>
            <Text preset="caption">
              {t(`rules.choice.help.${id}`, { folder, context: place.sandbox })}
            </Text>
            {id === "look" && (
              <View style={styles.tag}>
                <Chip label={t("rules.choice.recommended")} />
              </View>
            )}
          </FactLine>
        </Tappable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  choice: {
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: color.outline,
  },
  chosen: { borderColor: color.text, backgroundColor: color.surface },
  tag: { alignSelf: "flex-start", marginTop: space.xxs },
})
