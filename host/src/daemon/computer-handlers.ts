import { storePiece } from "../files/uploads"
import type { Services } from "../runs/services"
import type { Supervisor } from "../runs/supervisor"
import type { Scheduler } from "../schedules/scheduler"
import { subfolders } from "../setup/offered-folders"
import { addAgent, describeSetup, saveSettings, settingsOf } from "../setup/phone-agents"
import { uploadsFolder } from "../state/agent-folders"
import { purchaseLimitOf, savePurchaseLimit } from "../store/purchases"
import type { StoredAgent } from "../store/roster"
import type { ComputerHandlers } from "./computer-calls"
import { keptVersion } from "./kept-version"

const DONE = { ok: true } as const

/** What the computer does for each of the owner's routes that it answers. */
export function computerHandlers(
  services: Services,
  supervisor: Supervisor,
  scheduler: Scheduler,
): ComputerHandlers {
  const { home, stateFolder, changes } = services
  // Loaded on first use, with the libraries that read pictures and old encodings.
  const browsing = () => import("../files/browse")
  const placesOf = async ({ id, folder }: StoredAgent, path?: string) => ({
    scene: { home, folder, stateFolder },
    folders: [folder],
    extraPaths: path && (await changes.hasLanded(id, path)) ? [path] : [],
  })

  return {
    "GET /agents/:id/folder": async ({ agent, input }) =>
      (await browsing()).listFolder(await placesOf(agent), input),
    async "GET /agents/:id/file"({ agent, input }) {
      const { fileContent, keptContent } = await browsing()
      const { path, before } = input
      if (!before) return fileContent(await placesOf(agent, path), input)
      const { scene } = await placesOf(agent)
      return keptContent(scene, await keptVersion(changes, agent.id, before, path), input)
    },
    "PUT /agents/:id/upload": ({ agent, input }) =>
      storePiece(uploadsFolder(stateFolder, agent.id), input),

    "POST /agents/:id/schedules": ({ agent, input }) => scheduler.save(agent, input),
    "PUT /agents/:id/schedules/:scheduleId": ({ agent, input }) => scheduler.save(agent, input),
    "POST /agents/:id/schedules/resume"({ agent }) {
      scheduler.resume(agent)
      return DONE
    },
    "DELETE /agents/:id/schedules/:scheduleId"({ agent, input }) {
      scheduler.remove(agent, input.scheduleId)
      return DONE
    },

    "GET /agents/:id/purchase-limit": ({ agent }) =>
      purchaseLimitOf(services.journal, agent.id, services.clock.now()),
    "PUT /agents/:id/purchase-limit"({ agent, input }) {
      const { journal, clock } = services
      journal.commit(() => savePurchaseLimit(journal, agent.id, input.limit))
      return purchaseLimitOf(journal, agent.id, clock.now())
    },

    "GET /agents/:id/settings": ({ agent }) => settingsOf(services, agent),
    "PATCH /agents/:id/settings": ({ agent, input }) =>
      saveSettings(services, supervisor, agent, input),
    async "DELETE /agents/:id/memory"({ agent }) {
      await supervisor.clearMemory(agent.id)
      return DONE
    },
    "GET /hosts/:id/setup": () => describeSetup(services),
    "GET /hosts/:id/folders": ({ input }) => subfolders(input.path, services),
    "POST /hosts/:id/agents": ({ input }) => addAgent(services, input),
  }
}
