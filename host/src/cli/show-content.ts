import type { DashboardWidget, DisplayContent } from "@reins/protocol"
import { LIMITS } from "@reins/protocol/limits"
import { decodeText } from "../files/decode-text"
import { readInput } from "./in-run"

export interface ShowOptions {
  display?: string
  title?: string
  clock?: boolean
  weather?: string
  agents?: boolean
}

const MOST_TEXT_BYTES = 2 ** 20

/** With no words, a note or a list is read from standard input. */
export function contentOf(kind: string, words: string[], options: ShowOptions): DisplayContent {
  const typed = () => decodeText(readInput("-", MOST_TEXT_BYTES, "Too much text")).text
  switch (kind) {
    case "note":
      return { kind, payload: { text: words.length > 0 ? words.join(" ") : typed() } }
    case "list": {
      const items = (words.length > 0 ? words : typed().split(/[\r\n]/)).filter((item) =>
        item.trim(),
      )
      return { kind, payload: { title: options.title, items } }
    }
    case "photo": {
      if (words.length !== 1) throw new Error("Name one JPEG or PNG file: reins show photo FILE")
      const bytes = readInput(words[0]!, LIMITS.photoBytes, "A photo is at most 5 MB")
      return { kind, payload: { base64: bytes.toString("base64") } }
    }
    default: {
      const widgets: DashboardWidget[] = []
      if (options.clock) widgets.push({ type: "clock" })
      if (options.weather) widgets.push({ type: "weather", text: options.weather })
      if (options.agents) widgets.push({ type: "agents" })
      return { kind: "dashboard", payload: { title: options.title ?? words.join(" "), widgets } }
    }
  }
}
