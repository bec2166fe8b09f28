import { setImmediate } from "node:timers/promises"

export const isPdf = (start: Buffer) => start.toString("latin1", 0, 5) === "%PDF-"

/** Stops after the page that passes `mostChars`. */
export async function pdfText(bytes: Buffer, mostChars: number): Promise<string> {
  const { getDocumentProxy } = await import("unpdf")
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 }).catch(
    (cause: Error) => {
      const why = cause.name === "PasswordException" ? "needs a password" : "is damaged"
      throw new Error(`The PDF ${why}`, { cause })
    },
  )
  try {
    let text = ""
    for (let number = 1; number <= pdf.numPages && text.length <= mostChars; number++) {
      const { items } = await (await pdf.getPage(number)).getTextContent()
      const words = items.map((item) => ("str" in item ? item.str + (item.hasEOL ? "\n" : "") : ""))
      const page = words.join("").trim() || "[No text on this page: it may be a scan]"
      text += pdf.numPages > 1 ? `[Page ${number} of ${pdf.numPages}]\n${page}\n` : page
      // The parser shares a thread with every gate.
      await setImmediate()
    }
    return text
  } finally {
    await pdf.loadingTask.destroy()
  }
}
