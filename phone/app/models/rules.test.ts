import { renderHook } from "@testing-library/react-native"
import { anAgent } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { useAgentRules, useRules } from "."

test("fifty agents' rules load a few at a time, those in view first", async () => {
  const agents = Array.from({ length: 50 }, (_, n) => anAgent({ id: `a${n}` }))
  const asked = []
  for (const { id } of agents) {
    standIn.routes[`GET /agents/${id}/rules`] = () => {
      asked.push(id)
      return new Promise((resolve) => setTimeout(resolve, 100, { items: [], next: null }))
    }
  }
  renderHook(() => useAgentRules("a49"))
  await standIn.signIn({ agents })
  expect(asked).toEqual(["a49", "a0", "a1"])
  await standIn.pass(2000)
  expect(Object.keys(useRules.getState().byAgent)).toHaveLength(50)
  expect(asked).toHaveLength(50)
})
