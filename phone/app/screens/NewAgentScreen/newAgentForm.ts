import { zodResolver } from "@hookform/resolvers/zod"
import { newAgentSchema } from "@reins/protocol"
import { z } from "zod"
import { taskSchema } from "@/components"
import { t } from "@/i18n"
import { agentNamed, useAgents, useNewAgent, type NewAgentForm } from "@/models"
import { nameOf } from "@/utils/changeText"
import { invalidFields, newTiming, type Timing } from "@/utils/scheduleTiming"

function isFree(form: Pick<NewAgentForm, "hostId" | "name">): boolean {
  const agents = Object.values(useAgents.getState().byId)
  const holder = agentNamed(agents, form)
  return !holder || holder === agentNamed(agents, useNewAgent.getState().asked)
}

export const resolver = zodResolver(
  z
    .object({
      ...newAgentSchema.required().shape,
      hostId: z.string(),
      folder: z.string().min(1, t("newAgent.chooseFolder")),
      modelId: z.string().min(1, t("newAgent.chooseModel")),
      task: taskSchema,
      choice: z.custom<NewAgentForm["choice"]>(),
      scheduled: z.boolean(),
      timing: z.custom<Timing>(),
      startNow: z.boolean(),
    })
    .refine(isFree, { path: ["name"], error: t("newAgent.nameTaken") })
    .refine(({ scheduled, timing }) => !scheduled || invalidFields(timing).length === 0, {
      path: ["timing"],
    }),
)

export const blankForm = (): NewAgentForm => ({
  ...{ name: "", hostId: "", folder: "", modelId: "", task: "", standingInstructions: "" },
  ...{ choice: "look", scheduled: false, timing: newTiming(), startNow: true },
})

const CHORES = {
  downloads: { folder: /download/i, timing: { repeat: "weekly", days: [0], time: "18:00" } },
  photos: { folder: /picture|photo/i, timing: { repeat: "weekly", days: [0], time: "19:00" } },
  bills: { folder: /bill|invoice/i, timing: { repeat: "monthly", dayOfMonth: "1", time: "09:00" } },
  shop: { folder: /shop|meal|grocer/i, timing: { repeat: "weekly", days: [5], time: "17:00" } },
} satisfies Record<string, { folder: RegExp; timing: Partial<Timing> }>

export type Chore = keyof typeof CHORES
export const CHORE_NAMES = Object.keys(CHORES) as Chore[]

/** What a starting point fills in. A folder is chosen only if its name fits, or it is the only one. */
export function choreFields(chore: Chore, offered: string[]): Partial<NewAgentForm> {
  const { folder, timing } = CHORES[chore]
  const fitting = offered.find((path) => folder.test(nameOf(path)))
  return {
    name: t(`newAgent.chores.${chore}.name`),
    task: t(`newAgent.chores.${chore}.task`),
    standingInstructions: t(`newAgent.chores.${chore}.standingInstructions`),
    scheduled: true,
    timing: newTiming(timing),
    ...(offered.length > 1 && { folder: fitting ?? "" }),
  }
}
