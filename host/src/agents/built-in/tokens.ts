/** No tokenizer suits every model. Three bytes a token errs on the safe side for prose. */
export function estimateTokens(value: unknown): number {
  const text = JSON.stringify(value, (key, inner: unknown) =>
    // Room for pictures is set aside beforehand, and signatures are not read as text.
    key === "reasoningDetails" || (key === "pictures" && String(inner).startsWith("data:"))
      ? undefined
      : inner,
  )
  return Math.ceil(Buffer.byteLength(text) / 3)
}

/** About what models charge for one picture. */
export const PICTURE_TOKENS = 1000
