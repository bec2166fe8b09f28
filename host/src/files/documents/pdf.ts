import { readFile } from "node:fs/promises"
import { createRequire as requireFrom } from "node:module"
import { init } from "@embedpdf/pdfium"
import type { Pixels } from "../jpeg"
import { locked, Unreadable } from "./unreadable"

const MOST_PAGES = 5000
/** A page with a picture and no more words than a scanner's stamp is taken for a scan. */
const STAMP_CHARS = 40
// From PDFium's public headers.
const WRONG_PASSWORD = 4
const [IMAGE_OBJECT, FORM_OBJECT] = [3, 5]
const [NOTE, FREE_TEXT, WIDGET] = [1, 3, 20]
const [PUSH_BUTTON, CHECK_BOX, RADIO_BUTTON] = [1, 2, 3]
const WITH_ANNOTATIONS_AS_RGBA = 0x01 | 0x10

const wasm = await readFile(requireFrom(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm"))
const api = await init({ wasmBinary: new Uint8Array(wasm).buffer })
api.PDFiumExt_Init()
const { malloc, free } = api.pdfium.wasmExports
const heap = () => (api.pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8

interface OpenPdf {
  count: number
  form: number
  withPage<Value>(index: number, use: (page: number) => Value): Value
}

/** Nothing is closed after a failure, since the process then ends. */
function withPdf<Value>(bytes: Buffer, use: (pdf: OpenPdf) => Value): Value {
  const memory = malloc(bytes.length)
  heap().set(bytes, memory)
  const document = api.FPDF_LoadMemDocument(memory, bytes.length, "")
  if (!document) {
    throw api.FPDF_GetLastError() === WRONG_PASSWORD
      ? locked("PDF")
      : new Unreadable("The PDF is damaged")
  }
  const formInfo = api.PDFiumExt_OpenFormFillInfo()
  const form = api.PDFiumExt_InitFormFillEnvironment(document, formInfo)
  const value = use({
    count: api.FPDF_GetPageCount(document),
    form,
    withPage(index, usePage) {
      const page = api.FPDF_LoadPage(document, index)
      if (!page) throw new Unreadable(`Page ${index + 1} of the PDF is damaged`)
      api.FORM_OnAfterLoadPage(page, form)
      const found = usePage(page)
      api.FORM_OnBeforeClosePage(page, form)
      api.FPDF_ClosePage(page)
      return found
    },
  })
  api.PDFiumExt_ExitFormFillEnvironment(form)
  api.PDFiumExt_CloseFormFillInfo(formInfo)
  api.FPDF_CloseDocument(document)
  free(memory)
  return value
}

/** PDFium gives a string's length in bytes when it is asked with no room for it. */
function stringFrom(fill: (buffer: number, bytes: number) => number, bytes = fill(0, 0)): string {
  if (bytes <= 2) return ""
  const buffer = malloc(bytes)
  heap().fill(0, buffer, buffer + bytes)
  fill(buffer, bytes)
  const text = Buffer.from(heap().subarray(buffer, buffer + bytes)).toString("utf16le")
  free(buffer)
  // It marks a hyphen at a line's end with a character that is none.
  return text
    .replace(/\0/g, "")
    .replace(/\r\n?/g, "\n")
    .replace(/\ufffe/g, "-")
    .trim()
}

const upTo = (count: number) => Array.from({ length: count }, (_, index) => index)

export const readPages = (bytes: Buffer) =>
  withPdf(bytes, ({ count, form, withPage }) => {
    if (count > MOST_PAGES) throw new Unreadable(`The PDF has over ${MOST_PAGES} pages`)
    return upTo(count).map((index) =>
      withPage(index, (page) => {
        const words = wordsOn(page)
        const text = [words, ...filledIn(page, form)].filter(Boolean).join("\n")
        return { text, isScan: words.length <= STAMP_CHARS && isPictured(page, words) }
      }),
    )
  })

function wordsOn(page: number): string {
  const textPage = api.FPDFText_LoadPage(page)
  const chars = api.FPDFText_CountChars(textPage)
  const words = stringFrom((to) => api.FPDFText_GetText(textPage, 0, chars, to), 2 * chars + 2)
  api.FPDFText_ClosePage(textPage)
  return words
}

function isPictured(page: number, words: string): boolean {
  const objects = upTo(api.FPDFPage_CountObjects(page))
  const types = objects.map((at) => api.FPDFPageObj_GetType(api.FPDFPage_GetObject(page, at)))
  // Some programs draw their letters as outlines.
  if (!words)
    return objects.length > 1 || types.includes(IMAGE_OBJECT) || types.includes(FORM_OBJECT)
  return types.includes(IMAGE_OBJECT)
}

/** Form fields, and what was typed onto the page or noted beside it. */
function filledIn(page: number, form: number): Set<string> {
  const lines = upTo(api.FPDFPage_GetAnnotCount(page)).map((index) => {
    const annotation = api.FPDFPage_GetAnnot(page, index)
    const type = api.FPDFAnnot_GetSubtype(annotation)
    const note =
      (type === NOTE || type === FREE_TEXT) &&
      stringFrom((...to) => api.FPDFAnnot_GetStringValue(annotation, "Contents", ...to))
    const line = type === WIDGET ? fieldLine(form, annotation) : note ? `[Note] ${note}` : ""
    api.FPDFPage_CloseAnnot(annotation)
    return line
  })
  return new Set(lines)
}

function fieldLine(form: number, field: number): string {
  const type = api.FPDFAnnot_GetFormFieldType(form, field)
  if (type === PUSH_BUTTON) return ""
  const name = stringFrom((...to) => api.FPDFAnnot_GetFormFieldName(form, field, ...to))
  const label = stringFrom((...to) => api.FPDFAnnot_GetFormFieldAlternateName(form, field, ...to))
  const value = stringFrom((...to) => api.FPDFAnnot_GetFormFieldValue(form, field, ...to))
  const isOff = (type === CHECK_BOX || type === RADIO_BUTTON) && (!value || value === "Off")
  const said = isOff
    ? "(not ticked)"
    : type === CHECK_BOX
      ? `${value} (ticked)`
      : value || "(empty)"
  return `[Field ${name}${label && label !== name ? `, "${label}"` : ""}] ${said}`
}

/** Pages count from 1. A long receipt may be four times `edge` tall. */
export const drawPages = (bytes: Buffer, numbers: number[], edge: number) =>
  withPdf(bytes, ({ count, form, withPage }) => {
    if (numbers.some((number) => number > count)) throw new Unreadable("The PDF has no such page")
    const drawn = numbers.map((number) =>
      withPage(number - 1, (page): Pixels => {
        const [across, down] = [api.FPDF_GetPageWidthF(page), api.FPDF_GetPageHeightF(page)]
        const tallest = down > 2 * across ? 4 * edge : edge
        const scale = Math.min(edge / across, tallest / down)
        const [width, height] = [Math.ceil(across * scale), Math.ceil(down * scale)]
        const bitmap = api.FPDFBitmap_Create(width, height, 1)
        const area = [0, 0, width, height] as const
        api.FPDFBitmap_FillRect(bitmap, ...area, 0xffffffff)
        api.FPDF_RenderPageBitmap(bitmap, page, ...area, 0, WITH_ANNOTATIONS_AS_RGBA)
        api.FPDF_FFLDraw(form, bitmap, page, ...area, 0, WITH_ANNOTATIONS_AS_RGBA)
        const start = api.FPDFBitmap_GetBuffer(bitmap)
        const data = heap().slice(start, start + width * height * 4)
        api.FPDFBitmap_Destroy(bitmap)
        return { data, width, height }
      }),
    )
    return { drawn, count }
  })
