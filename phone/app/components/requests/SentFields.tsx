import type { ApprovalRequest } from "@reins/protocol"
import { StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { color, layout, radius, space } from "@/theme"
import { glanceAt } from "@/utils/previewRows"
import { visibleLine, visibleText } from "@/utils/visibleText"
import { Text } from "../Text"

const ON_CARD = { rows: 6, chars: 100 }
const LOGIN = /^\{\{secret:([^{}:]+)\}\}$/

type Fields = NonNullable<ApprovalRequest["fields"]>

/** The rows of a page's send, where they stand for its body. */
export const fieldsOf = ({ fields, hasBody }: ApprovalRequest): Fields | undefined =>
  fields && (fields.length > 0 || !hasBody) ? fields : undefined

export const fieldsFitOnCard = ({ target, moreTargets }: ApprovalRequest, fields: Fields) =>
  !moreTargets?.length &&
  glanceAt(target).whole &&
  fields.length <= ON_CARD.rows &&
  fields.every(({ value }) => value.length <= ON_CARD.chars)

function valueText(value: string, glance?: boolean): string {
  const name = LOGIN.exec(value)?.[1]
  if (name) return t("sends.login", { name })
  const isCut = glance && value.length > ON_CARD.chars
  return isCut ? `${value.slice(0, ON_CARD.chars)}…` : value || t("sends.empty")
}

export function SentFields({ fields, glance }: { fields: Fields; glance?: boolean }) {
  const shown = glance ? fields.slice(0, ON_CARD.rows) : fields
  const count = fields.length - shown.length
  if (fields.length === 0) return null
  return (
    <View testID="sent-fields" style={styles.block}>
      {shown.map(({ name, value }, place) => (
        <View key={place} style={styles.row}>
          <Text preset="caption" style={styles.name}>
            {visibleLine(name)}
          </Text>
          <Text selectable preset="caption" tone={value ? "plain" : "dim"} style={layout.fill}>
            {visibleText(valueText(value, glance))}
          </Text>
        </View>
      ))}
      {count > 0 && <Text preset="caption">{t("sends.moreFields", { count })}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  block: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: color.surface,
  },
  row: { ...layout.row, alignItems: "flex-start" },
  name: { width: "35%" },
})
