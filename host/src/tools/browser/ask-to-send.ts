import { cutText, LIMITS, type Action } from "@reins/protocol"
import type { RunContext } from "../../driver/driver"
import { causeOf } from "../../text/cause"
import { isSend } from "../../web/http-request"
import { done, failed, type ToolCall } from "../define-tool"
import type { Price } from "../price"
import type { ToolResult } from "../tool"
import { identityOf, type Held, type Traffic } from "./traffic"

export interface Asking {
  gated: ToolCall["gated"]
  summary: string
  price?: Price
  picture(): Promise<string | undefined>
}

/** The least covered of a step's sends stands for them all, so that no rule lets another by. */
function strictnessOf({ verdict, alongside, pays }: ReturnType<RunContext["foresee"]>): number {
  if (verdict === "deny") return 4
  if (pays) return 3
  return verdict === "allow" ? 0 : alongside === "allow" ? 1 : 2
}

/**
 * Makes one request of what the page has held, and sends that once it is allowed. What needs a
 * request of its own stays held. Undefined: nothing was worth asking.
 */
export async function askToSend(
  context: RunContext,
  traffic: Traffic,
  asking: Asking,
): Promise<ToolResult | undefined> {
  const { step } = traffic
  const isFirst = step.sent.size === 0 && !step.hasNavigated
  const control = isFirst ? step.control : undefined
  const ranked = worthAsking(context, traffic, !!control)
    .map((held) => ({ held, foreseen: context.foresee({ ...held.action, control }) }))
    .sort((a, b) => strictnessOf(b.foreseen) - strictnessOf(a.foreseen))
  if (!ranked[0]) return undefined
  const [{ held: first, foreseen }, ...rest] = ranked
  const comesAlong = ({ request, action, isNavigation }: Held) =>
    request.url.host === first.request.url.host &&
    request.method === first.request.method &&
    !(isNavigation && first.isNavigation) &&
    !context.foresee(action).pays
  const batch = [first, ...rest.map(({ held }) => held).filter(comesAlong)]
  traffic.held.push(...rest.map(({ held }) => held).filter((held) => !batch.includes(held)))

  const price = step.sent.size === 0 && (isSend(first.request) || foreseen.pays) && asking.price
  const byOwner = foreseen.verdict === "ask" || !!(price && price.amount)
  const action: Action = {
    ...first.action,
    ...price,
    ...(batch.length > 1 && { moreTargets: batch.slice(1).map(({ action }) => action.target) }),
    summary: asking.summary,
    control: control && cutText(control, LIMITS.summaryChars),
    fields: batch.flatMap(({ action }) => action.fields ?? []).slice(0, LIMITS.pageItems),
    preview: { kind: "http", body: batch.map(({ action }) => action.preview.body).join("\n\n") },
    picture: byOwner && !traffic.showsSecret ? await asking.picture() : undefined,
  }
  let isSent = false
  const result = await asking
    .gated(action, async ({ addresses }) => {
      isSent = true
      const sending = batch.map((held) => traffic.release(held, addresses, byOwner))
      const statuses = await Promise.all(sending)
      const report = statuses.every((status) => /^HTTP [123]/.test(status)) ? done : failed
      return report(statuses.join("\n"))
    })
    .catch((error) => failed(`Not sent: ${causeOf(error)}`))
  if (isSent) return done(`${action.method} ${action.target}: ${result.text}`)
  step.isRefused = true
  for (const held of [...batch, ...traffic.held.splice(0)]) traffic.drop(held)
  return result
}

/**
 * Takes what is held, and drops repeats. A send to another site is taken for a tracker's, unless it
 * pays or is all that a press did.
 */
function worthAsking(context: RunContext, traffic: Traffic, isPress: boolean): Held[] {
  const held = traffic.held.splice(0)
  const isAllThatHappened = isPress && held.every(({ isElsewhere }) => isElsewhere)
  const seen = new Set(traffic.step.sent)
  return held.filter((one) => {
    const identity = identityOf(one.request)
    const isStray = one.isElsewhere && !isAllThatHappened && !context.foresee(one.action).pays
    if (isStray) traffic.notes.add(`What the page sent to ${one.request.url.host} was dropped`)
    if (isStray || seen.has(identity)) return void traffic.drop(one)
    return seen.add(identity)
  })
}
