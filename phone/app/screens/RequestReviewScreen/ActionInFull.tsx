import type { ActionType, ApprovalRequest } from "@reins/protocol"
import Copy from "lucide-react-native/icons/copy"
import { StyleSheet, View } from "react-native"
import { ACTION_GLYPHS, Chip, IconButton, PreviewBlock, Text } from "@/components"
import { t } from "@/i18n"
import { layout, space } from "@/theme"
import { aimOf, detailOf, isCommand } from "@/utils/actionText"
import { copyText } from "@/components/copyText"
import { homePath, visibleLine } from "@/utils/visibleText"

interface Props {
  request: ApprovalRequest
  /** The engine's type for it: a command that deletes is a delete. */
  readAs: ActionType
}

/** The target that rules judge comes first, since the preview is the agent's own account. */
export function ActionInFull({ request, readAs }: Props) {
  const { actionType, target, moreTargets = [], preview, cwd, scene } = request
  const aim = aimOf(request)
  const command = isCommand(request)
  const onFiles = actionType.startsWith("file_") && !command
  const sentAs = command ? "shell_command" : actionType
  const paths = [target, ...moreTargets].map((path) => visibleLine(homePath(path, scene.home)))
  const body = detailOf(request)
  const addsMore = body.trim() !== ""
  const folder = visibleLine(homePath(cwd ?? scene.folder, scene.home))
  return (
    <View style={styles.action}>
      <View style={layout.row}>
        <View style={[layout.wrap, layout.fill]}>
          {[...new Set([sentAs, readAs])].map((type) => (
            <Chip
              key={type}
              icon={ACTION_GLYPHS[type]}
              tone={type === sentAs ? "dim" : "danger"}
              label={t(`requests.actionType.${type}`)}
            />
          ))}
          {(onFiles || command) && (
            <Text preset="caption" style={layout.shrink}>
              {t("requests.inFolder", { folder })}
            </Text>
          )}
        </View>
        <IconButton
          icon={Copy}
          label={t("review.copyAction")}
          onPress={() => copyText(addsMore ? `${aim}\n\n${body}` : aim)}
          style={styles.copy}
        />
      </View>
      <PreviewBlock preview={{ kind: "command", body: onFiles ? paths.join("\n") : aim }} />
      {addsMore && (
        <>
          <Text preset="caption" style={styles.label}>
            {t("review.preview")}
          </Text>
          <PreviewBlock preview={{ kind: preview.kind, body }} />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  action: { gap: space.xxs },
  copy: { marginRight: -space.sm },
  label: { marginTop: space.xs },
})
