import type { ComponentProps } from "react"
import { Text } from "@/components"
import { roomFace } from "@/theme"
import { fitType, type Box } from "./fitting"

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
  return (
    <RoomText type={fitType(text.split("\n"), box)} {...rest}>
      {text}
    </RoomText>
  )
}
