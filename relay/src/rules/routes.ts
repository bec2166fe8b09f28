import {
  pageQuerySchema,
  ruleCopySchema,
  ruleDraftsSchema,
  rulePatchSchema,
  sentDraftSchema,
} from "@reins/protocol"
import { z } from "zod"
import { DONE, wholeList, type Handlers } from "../core/handlers"
import { listRules } from "./records"
import { copyRules, deleteRule, editRule, restoreRule, saveDrafts } from "./saving"

const batchSchema = z.object({ drafts: ruleDraftsSchema })

export const ruleRoutes = {
  "GET /agents/:id/rules": async ({ relay, sql, readAgent, input }) =>
    listRules(sql, await readAgent(), relay.clock.now(), input(pageQuerySchema)),
  "POST /agents/:id/rules": ({ withAgent, input }) =>
    withAgent(async (tx, agent) => (await saveDrafts(tx, agent, [input(sentDraftSchema)]))[0]!),
  "POST /agents/:id/rules/batch": ({ withAgent, input }) =>
    withAgent(async (tx, agent) =>
      wholeList(await saveDrafts(tx, agent, input(batchSchema).drafts)),
    ),
  "POST /agents/:id/rules/copy": ({ withAgent, input }) =>
    withAgent(async (tx, agent) => wholeList(await copyRules(tx, agent, input(ruleCopySchema)))),
  "PATCH /rules/:id": ({ write, id, input }) =>
    write((tx) => editRule(tx, id, input(rulePatchSchema))),
  "DELETE /rules/:id": async ({ write, id }) => {
    await write((tx) => deleteRule(tx, id))
    return DONE
  },
  "POST /rules/:id/restore": ({ write, id }) => write((tx) => restoreRule(tx, id)),
} satisfies Handlers
