// What a server leaves in a model's text when it does not know the model's format.

const OPENING = /^\s*<(?:think|thinking|thought)>/
const CLOSING = /<\/(?:think|thinking|thought)>/

/** A chat template may have written the opening tag itself. */
export function splitThinking(text: string): { thinking: string; words: string } {
  const rest = text.replace(OPENING, "")
  const end = CLOSING.exec(rest)
  if (!end) return rest === text ? { thinking: "", words: text } : { thinking: rest, words: "" }
  return {
    thinking: rest.slice(0, end.index),
    words: rest.slice(end.index + end[0].length).trimStart(),
  }
}

/** The marks of Qwen and Hermes, Llama, Mistral, DeepSeek, gpt-oss and Gemma. */
const CALL_MARKUP =
  /<\|?(?:tool_?calls?|function_calls?|python_tag)\b|<function[= ]|\[TOOL_CALLS\]|<｜tool▁call|\bto=functions\.|```tool_(?:code|call)/i

export function holdsWrittenCall(text: string, toolNames: string[]): boolean {
  const name = `(?:${toolNames.join("|")})`
  const asJson = new RegExp(`"(?:name|tool|function)"\\s*:\\s*"${name}"`)
  const asCode = new RegExp(`^[\\[\`]*${name}\\s*(?:\\(\\s*(?:\\w+\\s*=|["'{])|\\{\\s*")`, "m")
  return [CALL_MARKUP, asJson, asCode].some((form) => form.test(text))
}

const CHANGED =
  "moved|copied|renamed|deleted|removed|saved|written|added|updated|changed|sorted|filed"
const CLAIM = new RegExp(
  `(?:\\bha(?:ve|s)|'ve) (?:(?:now|all|been|successfully) )*(?:${CHANGED})\\b`,
)

const PROMISE =
  /\b(?:let's|let me|I'll|I will)(?: now)? (?:move|copy|rename|delete|remove|save|write|add|update)\b/i

/** A change said to be made, or to be next. Only in English, and only a help: an ending's facts never rest on it. */
export const claimsChange = (text: string) => CLAIM.test(text) || PROMISE.test(text)
