// Only the library's parser: its views fetch images, and bring a highlighter and an icon font.
import type { ASTNode } from "@ronradtke/react-native-markdown-display/dist/lib/view/types"
import tokensToAST from "@ronradtke/react-native-markdown-display/dist/lib/view/util/tokensToAST"
import { Fragment, memo, useContext, type ReactNode } from "react"
import { Text as Span, StyleSheet, View } from "react-native"
import { t } from "@/i18n"
import { color, font, layout, size, space } from "@/theme"
import { findWords } from "@/utils/findWords"
import { proseText, visibleText } from "@/utils/visibleText"
import { Text } from "../Text"
import { FoldedText } from "./FoldedText"
import { addressOf, offerLink, OpenLinkedFile, pathOf } from "./links"
import { Marked, useMatch } from "./Marked"
import { MarkdownTable } from "./MarkdownTable"
import { piecesOf, type Piece } from "./markdownPieces"
import { Copyable } from "./parts"
import { styles } from "./styles"

function Link({ to, children }: { to: string | undefined; children: ReactNode }) {
  const address = addressOf(to ?? "")
  const [openFile, path] = [useContext(OpenLinkedFile), pathOf(to ?? "")]
  const open = address ? () => void offerLink(address) : openFile && path && (() => openFile(path))
  if (!open) return children
  // No `href`: a browser could open that without asking.
  return (
    <Span role="link" style={styles.link} onPress={open}>
      {children}
    </Span>
  )
}

function listOf({ type, attributes, children }: ASTNode): ReactNode {
  const start = Number(attributes.start ?? 1)
  return (
    <View role="list" style={styles.lines}>
      {children.map((item, index) => (
        <View key={index} role="listitem" style={looks.item}>
          <Text tone="dim">{type === "ordered_list" ? `${start + index}.` : "•"}</Text>
          <View style={[layout.fill, styles.lines]}>{drawAll(item.children)}</View>
        </View>
      ))}
    </View>
  )
}

function draw(node: ASTNode): ReactNode {
  const { type, attributes, content } = node
  if (type === "bullet_list" || type === "ordered_list") return listOf(node)
  if (type === "table") return <MarkdownTable table={node} drawAll={drawAll} />
  if (type === "image") {
    const name = visibleText(content || (attributes.src ?? ""))
    return <Link to={attributes.src}>{t("transcript.link.image", { name })}</Link>
  }
  const inside = drawAll(node.children)
  if (type.startsWith("heading")) return <Text preset="strong">{inside}</Text>
  switch (type) {
    case "paragraph":
      return <Text>{inside}</Text>
    case "text":
      return proseText(content)
    case "softbreak":
    case "hardbreak":
      return "\n"
    case "strong":
    case "em":
    case "s":
      return <Span style={looks[type]}>{inside}</Span>
    case "code_inline":
      return <Span style={looks.code}>{visibleText(content)}</Span>
    case "link":
      return <Link to={attributes.href}>{inside}</Link>
    case "fence":
    case "code_block":
      return (
        <Copyable text={content}>
          <View style={styles.block}>
            <Text>{visibleText(content.trimEnd())}</Text>
          </View>
        </Copyable>
      )
    case "blockquote":
      return <View style={[styles.ruled, styles.ruledDim, layout.tight]}>{inside}</View>
    case "hr":
      return <View style={looks.hr} />
    default:
      return inside
  }
}

const drawAll = (nodes: ASTNode[]) =>
  nodes.map((node, index) => <Fragment key={index}>{draw(node)}</Fragment>)

/** Of a text that is being written, only the last block changes. */
const Block = memo(
  function Block({ tokens }: Piece) {
    return drawAll(tokensToAST(tokens))
  },
  (a, b) => a.signature === b.signature,
)

const MARKED_CHARS = 200
const lengthOf = ({ tokens }: Piece) => tokens.reduce((sum, { content }) => sum + content.length, 0)

interface Props {
  text: string
  /** The id of its step, for a search to mark. */
  owner?: string
}

/** An agent's text. It loads nothing, and a link opens only after its address has been shown. */
export const Markdown = memo(function Markdown({ text, owner }: Props) {
  const match = useMatch(owner)
  const pieces = piecesOf(text)
  const holdsMatch = ({ tokens }: Piece) =>
    tokens.some(({ content }) => findWords(content, match?.words ?? ""))
  const marked = match && pieces?.find(holdsMatch)
  // In a block that can be taller than the screen, only the plain text can point at the line.
  if (match?.words && (!marked || lengthOf(marked) > MARKED_CHARS)) {
    return <FoldedText owner={match.owner} text={text} preset="body" />
  }
  if (!pieces) return <Text>{proseText(text)}</Text>
  return (
    <View style={layout.tight}>
      {pieces.map((piece, index) => (
        <Marked key={index} match={piece === (marked ?? pieces[0]) ? match : undefined}>
          <Block {...piece} />
        </Marked>
      ))}
    </View>
  )
})

const looks = StyleSheet.create({
  strong: { fontFamily: font.bold },
  em: { fontStyle: "italic" },
  s: { textDecorationLine: "line-through" },
  code: { backgroundColor: color.border },
  item: { flexDirection: "row", gap: space.xs },
  hr: { height: size.line, marginVertical: space.xxs, backgroundColor: color.muted },
})
