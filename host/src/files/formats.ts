// What a file's first bytes say that it is.
const startOf = (bytes: Buffer) => bytes.toString("latin1", 0, 64)

export const isPdf = (start: Buffer) => startOf(start).startsWith("%PDF-")
export const isZip = (start: Buffer) => startOf(start).startsWith("PK\x03\x04")
/** The wrapper of old Office files, and of new ones that have a password. */
export const isCompound = (start: Buffer) => startOf(start).startsWith("\xd0\xcf\x11\xe0")

/** Only reading it tells a workbook from any other archive. */
export const mayBeDocument = (start: Buffer) => isPdf(start) || isZip(start) || isCompound(start)

export const isBmp = (start: Buffer) => /^BM.{12}[\f(48l|]\0\0\0/s.test(startOf(start))
export const isHeic = (start: Buffer) => /^.{4}ftyp(hei[cx]|m[is]f1.*hei[cx])/s.test(startOf(start))

const RASTER =
  /^(\xff\xd8\xff|\x89PNG\r\n|GIF8[79]a|RIFF.{4}WEBP|II\*\0|MM\0\*|.{4}ftyp(avif|mif1))/s

/** JPEG, PNG, GIF, WebP, TIFF, AVIF, HEIC and BMP. Nothing else, such as SVG, may reach a decoder. */
export const isPicture = (start: Buffer) =>
  RASTER.test(startOf(start)) || isHeic(start) || isBmp(start)
