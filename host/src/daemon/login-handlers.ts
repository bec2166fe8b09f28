import type { Services } from "../runs/services"
import { changeSecrets } from "../web/change-secrets"
import type { ComputerHandlers } from "./computer-calls"

export function loginHandlers({ vault }: Services): ComputerHandlers {
  return {
    "GET /agents/:id/logins": ({ agent }) => vault.of(agent.id).listed,
    "PUT /agents/:id/logins": ({ agent, input }) =>
      changeSecrets(vault.of(agent.id), { save: input }),
    "DELETE /agents/:id/logins": ({ agent, input }) =>
      changeSecrets(vault.of(agent.id), { remove: input.name }),
    "DELETE /agents/:id/cookies": ({ agent, input }) =>
      changeSecrets(vault.of(agent.id), { signOut: input.site }),
  }
}
