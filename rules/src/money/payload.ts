export interface Field {
  name: string
  value: string
}

const PART = /\bname="([^"\r\n]*)"[^\n]{0,500}\n(?:[^\r\n]{1,200}\r?\n){0,4}\r?\n([^\r\n]*)/g
const TAG = /<([\w:.-]{1,200})[^<>]{0,1000}>([^<]*)/g

/** The body in an `http` preview, which follows its first empty line. */
export function bodyOf(preview: string): string {
  const gap = /\r?\n\r?\n/.exec(preview)
  return gap ? preview.slice(gap.index + gap[0].length) : ""
}

/** The fields of a query, or of a body in JSON, XML or either encoding of a form. */
export function fieldsIn(payload: string): Field[] {
  const text = payload.trim()
  const pairs = (form: RegExp) =>
    Array.from(text.matchAll(form), ([, name = "", value = ""]) => ({ name, value }))
  if (/^[[{]/.test(text)) return fieldsOfJson(text)
  if (text.startsWith("--")) return pairs(PART).flatMap(withInner)
  if (text.startsWith("<")) return pairs(TAG)
  return text
    .split(/[&\n]/)
    .filter(Boolean)
    .flatMap((pair) => {
      const [name = "", ...value] = pair.split("=").map(decoded)
      // Text with no `=` is a value without a name.
      return withInner(
        value.length > 0 ? { name, value: value.join("=") } : { name: "", value: name },
      )
    })
}

const withInner = (field: Field): Field[] =>
  /^[[{]/.test(field.value) ? [field, ...fieldsOfJson(field.value)] : [field]

function fieldsOfJson(text: string): Field[] {
  const fields: Field[] = []
  const left: [string, unknown][] = []
  try {
    left.push(["", JSON.parse(text)])
  } catch {
    return [{ name: "", value: text }]
  }
  for (let next = left.pop(); next; next = left.pop()) {
    const [name, value] = next
    if (value === null) continue
    if (typeof value !== "object") fields.push({ name, value: String(value) })
    else {
      for (const [key, inner] of Object.entries(value))
        left.push([Array.isArray(value) ? name : `${name.slice(-100)}.${key}`, inner])
    }
  }
  return fields
}

export function decoded(text: string): string {
  const spaced = text.replaceAll("+", " ")
  try {
    return decodeURIComponent(spaced)
  } catch {
    return spaced
  }
}
