import { nameKey, type Agent, type ComputerInput, type Schedule } from "@reins/protocol"
import { folderChoices } from "@reins/rules"
import { create } from "zustand"
import { callRelay, noAnswer, type Outcome, type Problem } from "@/services/api"
import { flushCache, keepOffline } from "@/services/storage/offlineCache"
import { cronOf, deviceTimeZone, type Timing } from "@/utils/scheduleTiming"
import { saveRules } from "./ruleEdits"
import { addSchedule, deleteSchedule, scheduleKey } from "./schedules"
import { handUploadsTo } from "./attachments"
import { startWithUploads } from "./starts"

export interface NewAgentForm extends Required<ComputerInput<"POST /hosts/:id/agents">> {
  hostId: string
  task: string
  choice: ReturnType<typeof folderChoices>[number]["id"]
  scheduled: boolean
  timing: Timing
  /** Only counts with a schedule: without one, it always starts. */
  startNow: boolean
}

type Place = Pick<NewAgentForm, "hostId" | "name">

interface NewAgentState {
  /** What was typed. It outlasts the screen and the app, until the agent is set up. */
  form?: NewAgentForm
  /** The agent that a computer was asked to make, and may have made even if no answer came. */
  asked?: Place
  /** The keys of the schedules that it was asked for. Any other is the owner's own work. */
  triedSchedules?: string[]
}

export const useNewAgent = create<NewAgentState>(() => ({}))

export const saveNewAgentForm = (form: NewAgentForm) => useNewAgent.setState({ form })
export const forgetNewAgent = () => useNewAgent.setState({}, true)

keepOffline("newAgent", useNewAgent, (state) => state)

export function agentNamed(agents: Agent[], place: Place | undefined): Agent | undefined {
  const named = ({ name, handle }: Agent) =>
    [name, handle].some((one) => nameKey(one) === nameKey(place?.name ?? ""))
  return agents.find((agent) => agent.hostId === place?.hostId && named(agent))
}

async function askedAgent(): Promise<Outcome<Agent | undefined>> {
  const { asked } = useNewAgent.getState()
  if (!asked) return { ok: true, data: undefined }
  const listed = await callRelay("GET /agents")
  return listed.ok ? { ok: true, data: agentNamed(listed.data.items, asked) } : listed
}

async function define(form: NewAgentForm): Promise<Outcome<Agent>> {
  const earlier = await askedAgent()
  if (!earlier.ok) return earlier
  if (earlier.data) return { ok: true, data: earlier.data }

  const { hostId, name, folder, modelId, standingInstructions } = form
  useNewAgent.setState({ asked: { hostId, name } })
  await flushCache()
  const input = { name, folder, modelId, standingInstructions }
  const answer = await callRelay("POST /hosts/:id/agents", { id: hostId, input })
  if (!answer.ok) {
    const { code } = answer.problem
    if (code && code !== "unavailable" && code !== "host_offline")
      useNewAgent.setState({ asked: undefined })
    return answer
  }
  const made = await askedAgent()
  if (!made.ok) return made
  return made.data ? { ok: true, data: made.data } : noAnswer("unconfirmed")
}

const DONE = { ok: true, data: undefined } as const

/** Each can be repeated: an equal rule is renewed, and the schedule of an earlier try is replaced. */
const STAGES = {
  async rules(agent: Agent, { choice }: NewAgentForm) {
    const drafts = folderChoices(agent).find(({ id }) => id === choice)?.drafts ?? []
    return drafts.length > 0 ? saveRules(agent.id, drafts) : DONE
  },
  async schedule({ id, schedules = [] }: Agent, { scheduled, timing, task }: NewAgentForm) {
    const { triedSchedules = [] } = useNewAgent.getState()
    const isEarlierTry = (schedule: Schedule) => triedSchedules.includes(scheduleKey(schedule))
    const earlier = schedules.find(isEarlierTry)
    if (!scheduled) return earlier ? deleteSchedule(id, earlier.id) : DONE
    const draft = { task, cron: cronOf(timing), timeZone: deviceTimeZone() }
    useNewAgent.setState({ triedSchedules: [...triedSchedules, scheduleKey(draft)] })
    await flushCache()
    return addSchedule(id, draft, isEarlierTry)
  },
  async start({ id, runId }: Agent, { scheduled, startNow, task }: NewAgentForm) {
    handUploadsTo(id)
    return runId === null && (startNow || !scheduled) ? startWithUploads(id, task) : DONE
  },
}

type SetUp =
  { ok: true; agent: Agent } | { ok: false; stage: "agent" | keyof typeof STAGES; problem: Problem }

/** Makes the agent, saves its rules and schedule, and only then starts it. Call it again to finish. */
export async function setUpAgent(form: NewAgentForm): Promise<SetUp> {
  const defined = await define(form)
  if (!defined.ok) return { ...defined, stage: "agent" }
  for (const stage of ["rules", "schedule", "start"] as const) {
    const outcome = await STAGES[stage](defined.data, form)
    if (!outcome.ok) return { ...outcome, stage }
  }
  return { ok: true, agent: defined.data }
}
