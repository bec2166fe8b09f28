import { shareAsync } from "expo-sharing"
import { beginSaving } from "./disk"
import { safeName } from "./save"

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

/** A path as RFC 2396 has it, which is what `java.net.URI` parses. */
const FILE_URI = /^file:\/\/(\/([\w\-.!~*'():@&=+$,;]|%[0-9A-F]{2})+)+$/

test.each(["Invoice [2027].pdf", "100% {paid} #2 ^`.txt", "a%20b.txt", "Müller's 請求書.pdf"])(
  "%j is shared under its own name, by a URI that Android accepts",
  async (name) => {
    const saving = beginSaving(safeName(name))
    saving.add("AAAA")
    await saving.handOver()
    const [uri] = jest.mocked(shareAsync).mock.lastCall!
    expect(uri).toMatch(FILE_URI)
    expect(decodeURIComponent(uri.split("/").at(-1)!)).toBe(name)
  },
)
