import { act, renderHook } from "@testing-library/react-native"
import { forgetSession } from "@/models"
import { callRelay } from "@/services/api"
import { standIn } from "@/standIns/relay.test-support"
import { useRelayQuery } from "./useRelayQuery"

const read = () => renderHook(() => useRelayQuery("GET /agents/:id/kept", { id: "a1" }))

test("what one account read is not shown to the next", async () => {
  standIn.routes["GET /agents/a1/kept"] = () => ({ files: 3 })
  await standIn.signIn()
  const first = read()
  await standIn.pass(1)
  expect(first.result.current.data).toEqual({ files: 3 })
  first.unmount()

  await act(forgetSession)
  standIn.routes["GET /agents/a1/kept"] = () => new Promise(() => {})
  await standIn.signIn()
  expect(read().result.current.data).toBeUndefined()
})

test("every parameter of a path is filled", async () => {
  standIn.routes["DELETE /agents/a1/schedules/s%3A1"] = () => ({ ok: true })
  await standIn.signIn()
  const call = { id: "a1", input: { scheduleId: "s:1" } }
  expect(await callRelay("DELETE /agents/:id/schedules/:scheduleId", call)).toEqual({
    ok: true,
    data: { ok: true },
  })
})
