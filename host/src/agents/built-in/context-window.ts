import { OUTPUT_CHARS } from "../../text/bounded-text"
import { picturesIn, withLatestPictures, type Entry } from "./conversation"
import { CutWatch } from "./cut-watch"
import { estimateTokens, PICTURE_TOKENS } from "./tokens"
import { trimConversation } from "./trim"

/** The rest of the window is for the model's answer. */
const PROMPT_SHARE = 0.8
/** With fewer tokens than this for the conversation, even the task would be trimmed away. */
const LEAST_ROOM = 500
const MOST_PICTURES = 10
const SHORTEST_PAGE_BYTES = 200

/** How much one model can be sent. */
export class ContextWindow {
  tokens: number
  /** The most of a file that the next prompt has room for. */
  pageBytes = OUTPUT_CHARS
  /** Estimated, for the latest prompt. */
  sentTokens = 0
  private sentTextTokens = 0
  private readonly cuts = new CutWatch()

  constructor(private readonly declaredTokens: number) {
    this.tokens = declaredTokens
  }

  /** Undefined when `fixed`, the system prompt and the tools, leaves no room to work in. */
  fit(fixed: unknown, whole: Entry[], takesPictures: boolean) {
    const fixedTokens = estimateTokens(fixed)
    const space = this.tokens * PROMPT_SHARE - fixedTokens
    if (space < LEAST_ROOM) return undefined
    const mostPictures = Math.min(MOST_PICTURES, Math.floor((space - LEAST_ROOM) / PICTURE_TOKENS))
    // Like a trim, leaving out a picture changes the start, so half go at once.
    const isFull = whole.flatMap(picturesIn).length > mostPictures
    const newest = whole.slice(
      Math.max(
        0,
        whole.findLastIndex(({ from }) => from === "model"),
      ),
    )
    const wanted = isFull
      ? Math.max(mostPictures >> 1, newest.flatMap(picturesIn).length)
      : Infinity
    const pictured = withLatestPictures(whole, takesPictures ? Math.min(wanted, mostPictures) : 0)
    const pictureTokens = pictured.flatMap(picturesIn).length * PICTURE_TOKENS
    const trimmed = trimConversation(pictured, space - pictureTokens)

    const { conversation } = trimmed
    this.sentTextTokens = fixedTokens + estimateTokens(conversation)
    this.sentTokens = this.sentTextTokens + pictureTokens
    const hasThought = conversation.some(
      (entry) => "reasoningContent" in entry || "reasoningDetails" in entry,
    )
    const last = conversation.at(-1)
    const endsOnWords = last?.from !== "model" || last.remark !== undefined
    if (isFull || (hasThought && endsOnWords)) this.cuts.expectLess()
    const owners = estimateTokens(conversation.filter(({ from }) => from === "owner"))
    // A byte for each free token is a third of the room, which leaves some for escapes and the call.
    const free = Math.floor(space - pictureTokens - owners)
    this.pageBytes = Math.max(SHORTEST_PAGE_BYTES, Math.min(OUTPUT_CHARS, free))
    return trimmed
  }

  /** The server found the last prompt too long: its window is smaller, or the text denser. */
  shrink(namedTokens = Infinity): void {
    const sent = this.sentTokens / PROMPT_SHARE
    this.tokens = Math.floor(namedTokens < sent ? Math.min(namedTokens, this.tokens) : sent * 0.8)
  }

  /** Whether the server's count shows that it left part of the last prompt out. If so, this shrinks. */
  wasCut(reportedTokens: number): boolean {
    const wasCut = this.cuts.wasCut(this.sentTextTokens, reportedTokens)
    // A server that drops whole messages reports well under its window, so the next cut tells more.
    if (wasCut) this.shrink(Math.max(reportedTokens, this.sentTokens / 2))
    return wasCut
  }

  /** The owner may since have restarted the server with another one. */
  reset(serversTokens = Infinity): void {
    this.tokens = Math.min(this.declaredTokens, serversTokens)
  }
}
