import type { OpenRoutes, Page, Routes } from "@reins/protocol"
import type { z } from "zod"
import type { Sql } from "../storage/query"
import type { AgentRow } from "./agents"
import type { Caller } from "./caller"
import type { Relay } from "./relay"
import type { Transaction } from "./transaction"

export interface OpenCall {
  relay: Relay
  /** The caller's address. */
  ip: string
  /** For reading. */
  sql: Sql
  /** The query of a GET, else the body. Refuses what the schema does not accept. */
  input<Schema extends z.ZodType>(schema: Schema): z.output<Schema>
}

export interface RouteCall extends OpenCall {
  caller: Caller
  /** The `:id` in the path. */
  id: string
  /** A transaction on the caller's account. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>
  /** A transaction on the agent that `id` names. */
  withAgent<Result>(work: (tx: Transaction, agent: AgentRow) => Promise<Result>): Promise<Result>
  /** The agent that `id` names, if the caller may read it. */
  readAgent(): Promise<AgentRow>
}

export type AllHandlers<Names extends keyof Routes> = {
  [Name in Names]: (
    call: Name extends keyof OpenRoutes ? OpenCall : RouteCall,
  ) => Promise<Routes[Name]["output"]>
}
export type Handlers = Partial<AllHandlers<keyof Routes>>

export const DONE = { ok: true } as const

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, next: null })
