import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { onTestFinished } from "vitest"
import { startSite, type Pages } from "../support/site"
import { workerWith } from "./sandbox.test-support"

export async function site(pages?: Pages) {
  const started = await startSite(pages)
  onTestFinished(started.close)
  return started
}

export async function webWorker(files: Record<string, string> = {}, env = {}) {
  const household = await workerWith(files, env)
  const { world, owner, computer, worker } = household
  const browse = (action: string, more: object = {}) => worker.use("browser", { action, ...more })
  return {
    ...household,
    browse,
    open: (url: string) => browse("open", { url }),
    click: (control: string) => browse("click", { control }),
    allowSite: (pattern: string, more = {}) =>
      owner.addRule(worker.id, { actionType: "network_call", pattern, ...more }),
    saveLogin: (name: string, site: string, value: string) =>
      owner.call("PUT /agents/:id/logins", worker.id, { name, site, value }),

    /** Where any of these texts is kept or was sent, other than the agent's own private file. */
    placesWith(...texts: string[]): string[] {
      const files = readdirSync(world.root, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
        .filter((path) => !path.endsWith("/web/secrets.json") && !path.startsWith(worker.folder))
      const places: [string, string | Buffer][] = [
        ["the model", JSON.stringify(worker.model.requests)],
        ["the phone", JSON.stringify(owner.frames)],
        ["a log", world.relay.output + computer.daemon.output],
        ...files.map((path): [string, Buffer] => [path, readFileSync(path)]),
      ]
      const spellings = texts.flatMap((text) => [
        text,
        JSON.stringify(text).slice(1, -1),
        new URLSearchParams({ text }).toString().slice(5),
      ])
      return places
        .filter(([, content]) => spellings.some((text) => content.includes(text)))
        .map(([name]) => name)
    },
  }
}
