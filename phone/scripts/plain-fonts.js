// Ligatures redraw `--` and `!=`, and a command must read as it was typed. React Native cannot
// switch them off on a phone, so the app is built with copies of its fonts that have none.
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require("node:fs")
const { basename, join } = require("node:path")

const FONTS = ["400Regular", "700Bold"].map((weight) =>
  require.resolve(`@expo-google-fonts/jetbrains-mono/${weight}/JetBrainsMono_${weight}.ttf`),
)

/** Empties the OpenType feature `calt`, which holds all of this font's ligatures. */
function withoutLigatures(font) {
  const table = font.readUInt32BE(font.indexOf("GSUB") + 8)
  const list = table + font.readUInt16BE(table + 6)
  for (let n = 0; n < font.readUInt16BE(list); n++) {
    const record = list + 2 + n * 6
    if (font.toString("latin1", record, record + 4) !== "calt") continue
    const lookupCount = list + font.readUInt16BE(record + 4) + 2
    font.writeUInt16BE(0, lookupCount)
  }
  return font
}

/** Returns the path of each copy, by the font's file name. */
function writePlainFonts(folder) {
  mkdirSync(folder, { recursive: true })
  const copies = new Map()
  for (const original of FONTS) {
    const copy = join(folder, basename(original))
    const font = withoutLigatures(readFileSync(original))
    if (!existsSync(copy) || !font.equals(readFileSync(copy))) writeFileSync(copy, font)
    copies.set(basename(copy), copy)
  }
  return copies
}

module.exports = { writePlainFonts }
