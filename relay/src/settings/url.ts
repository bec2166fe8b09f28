import { z } from "zod"

export const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `Expected an address such as ${example}` }).optional()
