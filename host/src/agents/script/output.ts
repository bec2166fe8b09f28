import type { Readable, Writable } from "node:stream"
import { StringDecoder } from "node:string_decoder"
import { LIMITS } from "@reins/protocol/limits"
import { cutText } from "@reins/protocol/text"

/** How long half a line, such as a prompt, waits for its end. */
const PARTIAL_LINE_MS = 100

/** Splits at line ends into pieces that each fit a step. */
export function stepTexts(output: string): string[] {
  const texts: string[] = []
  for (let rest = output; rest !== "";) {
    const room = cutText(rest, LIMITS.stepChars)
    const lineEnd = room.length < rest.length ? room.lastIndexOf("\n") + 1 : 0
    const piece = lineEnd > 0 ? room.slice(0, lineEnd) : room
    texts.push(piece.replace(/\r?\n$/, ""))
    rest = rest.slice(piece.length)
  }
  return texts.filter((text) => /[^\s\p{Cc}]/u.test(text))
}

/** Copies a script's stream to the terminal byte for byte, and to the transcript as text. */
export async function passOutput(
  source: Readable,
  terminal: Writable,
  transcribe: (texts: string[]) => Promise<void>,
): Promise<void> {
  const decoder = new StringDecoder("utf8")
  let held = ""
  let timer: NodeJS.Timeout | undefined
  const release = async (length = held.length) => {
    const texts = stepTexts(held.slice(0, length))
    held = held.slice(length)
    clearTimeout(timer)
    timer = undefined
    if (texts.length > 0) await transcribe(texts)
  }

  for await (const bytes of source as AsyncIterable<Buffer>) {
    const failure = await new Promise<NodeJS.ErrnoException | null | undefined>((written) =>
      terminal.write(bytes, written),
    )
    held += decoder.write(bytes)
    // A reader such as `head` has seen enough. Leaving closes the script's pipe, as a shell would.
    if (failure?.code === "EPIPE") break
    const whole = held.length > LIMITS.stepChars && !held.includes("\n")
    const length = whole ? held.length : held.lastIndexOf("\n") + 1
    if (length > 0) await release(length)
    if (held) timer ??= setTimeout(() => void release(), PARTIAL_LINE_MS)
  }
  held += decoder.end()
  await release()
}
