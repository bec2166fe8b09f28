import { zodResolver } from "@hookform/resolvers/zod"
import { newAgentSchema } from "@reins/protocol"
import { z } from "zod"
import { taskSchema } from "@/components"
import { t } from "@/i18n"
import { agentNamed, useAgents, useNewAgent, type NewAgentForm } from "@/models"
import { nameOf } from "@/utils/changeText"
import { cronOf, invalidFields, newTiming, type Timing } from "@/utils/scheduleTiming"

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
function choreFields(chore: Chore, offered: string[]): Partial<NewAgentForm> {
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

const WORDS = ["name", "task", "standingInstructions"] as const

/** The owner wrote it, and no starting point did. */
export const isTyped = (form: NewAgentForm, field: (typeof WORDS)[number]) =>
  form[field].trim() !== "" &&
  !CHORE_NAMES.some((chore) => form[field] === t(`newAgent.chores.${chore}.${field}`))

/** A starting point sets the task, and of the rest only what the owner has not set. */
export function withChore(form: NewAgentForm, chore: Chore, offered: string[]): NewAgentForm {
  const earlier = CHORE_NAMES.map((one) => choreFields(one, offered))
  const timed =
    form.scheduled &&
    !earlier.some(({ timing }) => timing && cronOf(timing) === cronOf(form.timing))
  const placed =
    form.folder !== "" &&
    !earlier.some(({ folder, task }) => folder === form.folder && task === form.task)
  return {
    ...form,
    ...choreFields(chore, offered),
    ...(isTyped(form, "name") && { name: form.name }),
    ...(isTyped(form, "standingInstructions") && {
      standingInstructions: form.standingInstructions,
    }),
    ...(timed && { timing: form.timing }),
    ...(placed && { folder: form.folder }),
  }
}

/** What is left of a form that was abandoned: the typed words, and nothing that acts unseen. */
export function typedPartOf(form: NewAgentForm): NewAgentForm {
  const typed = WORDS.filter((field) => isTyped(form, field))
  if (typed.length === 0) return blankForm()
  const { hostId, folder, modelId } = form
  const words = Object.fromEntries(typed.map((field) => [field, form[field]]))
  return { ...blankForm(), hostId, folder, modelId, ...words }
}
