import { join } from "node:path"
import { Secrets } from "../secrets/secrets"
import { workFolder } from "./agent-folders"

/** Every agent's secrets. They are erased with the agent, and left out of backups. */
export class Vault {
  private readonly opened = new Map<string, Secrets>()

  constructor(private readonly stateFolder: string) {}

  of(agentId: string): Secrets {
    const secrets =
      this.opened.get(agentId) ?? new Secrets(join(workFolder(this.stateFolder, agentId), "web"))
    this.opened.set(agentId, secrets)
    return secrets
  }

  forgetErased(): void {
    for (const secrets of this.opened.values()) secrets.forgetIfErased()
  }
}
