import { createMarkdownIt } from "@ronradtke/react-native-markdown-display/dist/lib/view/createMarkdownIt"
import type { TokenLike } from "@ronradtke/react-native-markdown-display/dist/lib/view/types"
import { stringToTokens } from "@ronradtke/react-native-markdown-display/dist/lib/view/util/stringToTokens"

// Typography would turn `--force` into a dash.
const parser = createMarkdownIt({ typographer: false })

/** Past these, drawing it could stall the screen or overflow the stack. */
const MOST = { depth: 24, tokens: 6000 }

/** A top-level block. Two with the same signature look the same. */
export interface Piece {
  tokens: TokenLike[]
  signature: string
}

/** Nothing, for a text that is better shown as it was written. */
export function piecesOf(text: string): Piece[] | undefined {
  const pieces: Piece[] = []
  let piece: Piece = { tokens: [], signature: "" }
  let depth = 0
  let count = 0
  for (const token of stringToTokens(text, parser)) {
    piece.tokens.push(token)
    for (const { type, nesting, content, attrs } of [token, ...(token.children ?? [])]) {
      depth += nesting
      if (depth > MOST.depth || ++count > MOST.tokens) return undefined
      piece.signature += JSON.stringify([type, content, attrs])
    }
    if (depth > 0) continue
    pieces.push(piece)
    piece = { tokens: [], signature: "" }
  }
  return pieces.length > 0 ? pieces : undefined
}
