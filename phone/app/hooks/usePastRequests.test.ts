import { isoTime, Refusal } from "@reins/protocol"
import { act, renderHook } from "@testing-library/react-native"
import { aRequest } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { usePastRequests } from "./usePastRequests"

const ROUTE = "GET /agents/a1/requests"
const closed = (n, fields = {}) =>
  aRequest({ id: `q${n}`, createdAt: isoTime(n * 1000), status: "denied", ...fields })
const updated = (request) => ({ type: "request.updated", request })

async function open(filter = {}) {
  await standIn.signIn()
  const { result } = renderHook(() => usePastRequests("a1", filter))
  await standIn.pass(1)
  return { result, ids: () => result.current.rows.map(({ id }) => id) }
}

test("what closes while a page loads is kept, if it is this agent's and passes the filter", async () => {
  let answer
  standIn.routes[ROUTE] = () => new Promise((resolve) => (answer = resolve))
  const { ids } = await open({ status: "denied" })
  const others = [closed(4, { agentId: "a2" }), closed(5, { status: "allowed" })]
  await standIn.replay(...[closed(3), closed(2), ...others].map(updated))
  answer({ items: [closed(2), closed(1)], next: null })
  await standIn.pass(1)
  expect(ids()).toEqual(["q3", "q2", "q1"])
})

test("a page of pending requests is passed over, and a failed page can be read again", async () => {
  const pages = {
    first: { items: [aRequest()], next: "second" },
    second: { items: [closed(9)], next: "third" },
  }
  standIn.routes[ROUTE] = ({ cursor = "first" }) => {
    if (!pages[cursor]) throw new Refusal("unavailable", "The relay is busy")
    return pages[cursor]
  }
  const { result, ids } = await open()
  await standIn.pass(1)
  act(result.current.loadMore)
  await standIn.pass(1)
  expect(result.current.problem.message).toBe("The relay is busy")
  expect(ids()).toEqual(["q9"])

  pages.third = { items: [closed(8)], next: null }
  act(result.current.reload)
  await standIn.pass(1)
  expect(result.current).toMatchObject({ complete: true, problem: undefined })
  expect(ids()).toEqual(["q9", "q8"])
})
