// How each vendor's API lists tools and streams a reply.
import { randomUUID } from "node:crypto"

export interface WireReply {
  text?: string
  calls: { name: string; namespace?: string; input: object }[]
}

export interface Dialect {
  path: RegExp
  tools(body): { name: string; namespace?: string }[]
  events(reply: WireReply): object[]
}

const newId = (prefix: string) => `${prefix}_${randomUUID().replaceAll("-", "")}`

const chatCompletions: Dialect = {
  path: /\/chat\/completions$/,
  tools: (body) => (body.tools ?? []).map((tool) => tool.function),
  events({ text, calls }) {
    const tool_calls = calls.map(({ name, input }, index) => ({
      index,
      id: newId("call"),
      type: "function",
      function: { name, arguments: JSON.stringify(input) },
    }))
    return [
      { choices: [{ index: 0, delta: { role: "assistant", content: text, tool_calls } }] },
      {
        choices: [{ index: 0, delta: {}, finish_reason: calls.length ? "tool_calls" : "stop" }],
        usage: { prompt_tokens: 10, completion_tokens: 10 },
      },
    ]
  },
}

const gemini: Dialect = {
  path: /:streamGenerateContent$/,
  tools: (body) => (body.tools ?? []).flatMap((tool) => tool.functionDeclarations ?? []),
  events({ text, calls }) {
    const parts = [
      ...(text ? [{ text }] : []),
      ...calls.map(({ name, input }) => ({ functionCall: { name, args: input } })),
    ]
    return [
      {
        candidates: [{ content: { role: "model", parts }, finishReason: "STOP" }],
        usageMetadata: { promptTokenCount: 10, candidatesTokenCount: 10, totalTokenCount: 20 },
      },
    ]
  },
}

const responses: Dialect = {
  path: /\/responses$/,
  tools: (body) =>
    [body, ...body.input]
      .flatMap((holder) => holder.tools ?? [])
      .flatMap((tool) =>
        tool.type === "namespace"
          ? tool.tools.map(({ name }) => ({ name, namespace: tool.name }))
          : { name: tool.name ?? tool.type },
      ),
  events({ text, calls }) {
    const id = newId("resp")
    const message = { type: "message", id: newId("msg"), role: "assistant" }
    const said = [
      { type: "response.output_item.added", item: { ...message, content: [] } },
      { type: "response.output_text.delta", item_id: message.id, delta: text },
      {
        type: "response.output_item.done",
        item: { ...message, content: [{ type: "output_text", text }] },
      },
    ]
    const called = calls.map(({ input, ...tool }) => ({
      type: "response.output_item.done",
      item: {
        type: "function_call",
        call_id: newId("call"),
        ...tool,
        arguments: JSON.stringify(input),
      },
    }))
    const usage = { input_tokens: 10, output_tokens: 10, total_tokens: 20 }
    return [
      { type: "response.created", response: { id } },
      ...(text ? said : []),
      ...called,
      { type: "response.completed", response: { id, usage } },
    ]
  },
}

const messages: Dialect = {
  path: /\/v1\/messages$/,
  tools: (body) => body.tools ?? [],
  events({ text, calls }) {
    const said = { start: { type: "text", text: "" }, delta: { type: "text_delta", text } }
    const called = calls.map(({ name, input }) => ({
      start: { type: "tool_use", id: newId("toolu"), name, input: {} },
      delta: { type: "input_json_delta", partial_json: JSON.stringify(input) },
    }))
    const usage = { input_tokens: 10, output_tokens: 10 }
    const message = { id: newId("msg"), type: "message", role: "assistant", model: "mock" }
    const stop_reason = calls.length ? "tool_use" : "end_turn"
    return [
      { type: "message_start", message: { ...message, content: [], usage } },
      ...[...(text ? [said] : []), ...called].flatMap(({ start, delta }, index) => [
        { type: "content_block_start", index, content_block: start },
        { type: "content_block_delta", index, delta },
        { type: "content_block_stop", index },
      ]),
      { type: "message_delta", delta: { stop_reason }, usage },
      { type: "message_stop" },
    ]
  },
}

export const DIALECTS = [chatCompletions, gemini, responses, messages]
