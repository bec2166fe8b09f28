import AsyncStorage from "@react-native-async-storage/async-storage"
import * as models from "@/models"
import { anAgent, aRequest, aRule } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import firstFormat from "./fixtures/format-1.json"
import { CACHE_ENTRY_CHARS, CACHE_FORMAT, eraseCache, flushCache, openCache } from "./offlineCache"

const STORES = {
  account: models.useAccount,
  agents: models.useAgents,
  connection: models.useConnection,
  displays: models.useDisplays,
  drafts: models.useDrafts,
  hosts: models.useHosts,
  instructions: models.useInstructions,
  requests: models.useRequests,
  rules: models.useRules,
  transcripts: models.useTranscripts,
}
const AGENTS = "reins.cache.agents"

async function coldStart(entries) {
  await eraseCache()
  await AsyncStorage.multiSet(entries)
  await openCache()
}
const everything = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys())

test("a cache in the first format opens whole, and its kept Stop is sent", async () => {
  await standIn.signIn()
  standIn.socket.close()
  await coldStart(Object.entries(firstFormat).map(([key, entry]) => [key, JSON.stringify(entry)]))

  expect(Object.keys(firstFormat)).toEqual(Object.keys(STORES).map((name) => `reins.cache.${name}`))
  for (const [name, store] of Object.entries(STORES)) {
    expect(store.getState()).toMatchObject(firstFormat[`reins.cache.${name}`].state)
  }

  const agents = Object.values(firstFormat[AGENTS].state.byId)
  await standIn.pass(1000)
  await standIn.connect({ agents })
  expect(standIn.socket.sent).toMatchObject([{ type: "stop", runId: agents[0].runId }])
})

test("an entry in a newer format is neither read nor overwritten", async () => {
  await standIn.signIn()
  const newer = JSON.stringify({ ...firstFormat[AGENTS], format: CACHE_FORMAT + 1 })
  await coldStart([[AGENTS, newer]])
  expect(models.useAgents.getState().byId).toEqual({})

  await standIn.connect()
  await flushCache()
  expect(models.useAgents.getState().byId.a1.name).toBe("Photos")
  expect(await AsyncStorage.getItem(AGENTS)).toBe(newer)
})

test("a damaged entry is passed over, and mended by the relay", async () => {
  await standIn.signIn()
  await coldStart([[AGENTS, '{"format":1,"sta']])
  await standIn.connect()
  await flushCache()
  expect(JSON.parse(await AsyncStorage.getItem(AGENTS)).state.byId.a1.name).toBe("Photos")
})

test("a huge account stays within the bound, and keeps its Stop and its small request", async () => {
  const agents = Array.from({ length: 2000 }, (_, n) => anAgent({ id: `a${n}` }))
  const huge = aRequest({ id: "huge", preview: { kind: "diff", body: "x".repeat(1_000_000) } })
  const rules = Array.from({ length: 10_000 }, (_, n) => aRule({ id: `r${n}` }))
  await standIn.signIn()
  models.useAgents.setState({ byId: Object.fromEntries(agents.map((one) => [one.id, one])) })
  models.useRequests.setState({ pending: { huge, q1: aRequest() } })
  models.useRules.setState({ byAgent: { a1: rules, a2: [aRule()] } })
  models.stopAgent("a1999")
  await flushCache()

  const entries = await everything()
  for (const [, text] of entries) expect(text.length).toBeLessThanOrEqual(CACHE_ENTRY_CHARS)
  standIn.socket.close()
  await coldStart(entries)
  expect(models.statusOf(models.useAgents.getState(), "a1999")).toBe("stopping")
  expect(Object.keys(models.useRequests.getState().pending)).toEqual(["q1"])
  expect(Object.keys(models.useRules.getState().byAgent)).toEqual(["a2"])
})
