import type { ComponentProps } from "react"
import { Text } from "@/components"
import { roomFace } from "@/theme"
import { fitType, withoutTabs, type Box } from "./fitting"
import { useShrinkToFit } from "./useShrinkToFit"

interface Props extends Omit<ComponentProps<typeof Text>, "preset"> {
  type: number
  bold?: boolean
}

/** Text at a size worked out from the screen, which the system's text size must not change. */
export function RoomText({ type, bold, style, ...rest }: Props) {
  const face = roomFace(type, bold ? "bold" : "regular")
  return <Text allowFontScaling={false} {...rest} style={[face, style]} />
}

/** Text as large as its box allows. */
export function FittedText({
  text,
  box,
  ...rest
}: Omit<Props, "type"> & { text: string; box: Box }) {
  const shown = withoutTabs(text)
  const fitted = useShrinkToFit(fitType(shown.split("\n"), box), shown, box.height)
  return (
    <RoomText {...fitted} {...rest}>
      {shown}
    </RoomText>
  )
}
