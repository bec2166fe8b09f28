import { digestQuerySchema } from "@reins/protocol"
import type { Handlers } from "../core/handlers"
import { readDigest } from "./digest"

export const digestRoutes = {
  "GET /digest": ({ sql, caller, input }) =>
    readDigest(sql, caller.userId, input(digestQuerySchema)),
} satisfies Handlers
