import { useEffect, useState } from "react"
import { Image, Pressable, ScrollView, StyleSheet, View } from "react-native"
import { List, LoadingState, ProblemState, Text } from "@/components"
import { useRelayQuery } from "@/hooks/useRelayQuery"
import { t } from "@/i18n"
import type { StackParams } from "@/routes"
import { layout, space } from "@/theme"

const A4 = 210 / 297
const ZOOMED = "250%"

/** As wide as its room, however tall that makes it. */
function WidePicture({ dataUri, label }: { dataUri: string; label: string }) {
  const [aspectRatio, setAspectRatio] = useState(A4)
  // Any other address would be fetched.
  const uri = dataUri.startsWith("data:image/jpeg;") ? dataUri : undefined
  useEffect(() => {
    if (uri) Image.getSize(uri, (width, height) => setAspectRatio(width / height))
  }, [uri])
  const style = [styles.picture, { aspectRatio }]
  return <Image accessible aria-label={label} source={{ uri }} resizeMode="contain" style={style} />
}

interface Props {
  source: StackParams["File"]
  name: string
  /** The picture, or a PDF's first page. */
  dataUri: string
  pages?: number
}

function LaterPage({ source: { agentId: id, path, before }, page }: Props & { page: number }) {
  const { data, problem, reload } = useRelayQuery(
    "GET /agents/:id/file",
    { id, input: { path, before, as: "picture", page } },
    { gcTime: 0 },
  )
  if (data?.as === "picture") {
    return <WidePicture dataUri={data.dataUri} label={t("files.page", { page })} />
  }
  return (
    <View style={styles.waiting}>
      {problem ? <ProblemState problem={problem} onRetry={reload} /> : <LoadingState />}
    </View>
  )
}

/** A picture, or the pages of a PDF. A tap enlarges them. */
export function PagesView(props: Props) {
  const { name, dataUri, pages } = props
  const [zoomed, setZoomed] = useState(false)
  const draw = (page: number) => (
    <Pressable
      aria-label={t(zoomed ? "files.zoomOut" : "files.zoomIn")}
      role="button"
      onPress={() => setZoomed(!zoomed)}
    >
      {page > 1 ? (
        <LaterPage key={page} {...props} page={page} />
      ) : (
        <WidePicture dataUri={dataUri} label={pages ? t("files.page", { page }) : name} />
      )}
      {!!pages && (
        <Text preset="caption" centred style={styles.number}>
          {t("files.pageOf", { page, pages })}
        </Text>
      )}
    </Pressable>
  )
  return (
    <ScrollView horizontal contentContainerStyle={{ width: zoomed ? ZOOMED : "100%" }}>
      <View style={layout.fill}>
        <List
          data={Array.from({ length: pages ?? 1 }, (_, index) => index + 1)}
          extraData={zoomed}
          renderItem={({ item }) => draw(item)}
        />
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  picture: { width: "100%" },
  waiting: { width: "100%", aspectRatio: A4 },
  number: { paddingTop: space.xxs },
})
