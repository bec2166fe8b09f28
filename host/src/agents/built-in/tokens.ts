/** No tokenizer suits every model. Three bytes a token errs on the safe side for prose. */
export function estimateTokens(value: unknown): number {
  const text = JSON.stringify(value, (key, inner: unknown) =>
    // Room for pictures is set aside beforehand.
    (key === "picture" || key === "pictures") && /^data:/.test(String(inner).slice(0, 5))
      ? undefined
      : inner,
  )
  return Math.ceil(Buffer.byteLength(text) / 3)
}

/** About what models charge for one picture. */
export const PICTURE_TOKENS = 1000
