import { readFileSync, rmSync } from "node:fs"
import { join } from "node:path"
import type { CDPSession } from "playwright-core"
import type { RunContext } from "../../driver/driver"
import { freePath } from "../../files/uploads"
import { changedSincePreview, entryAt, shownPath } from "../../paths/agent-paths"
import { failed, type ToolCall } from "../define-tool"
import type { ToolResult } from "../tool"

const MOST_A_STEP = 10

interface Download {
  guid: string
  name: string
  host: string
  isWhole: Promise<boolean>
}

/** What the browser saves waits in its profile, until a write of it is allowed. */
export class Downloads {
  readonly begun: Download[] = []
  private readonly endings = new Map<string, (isWhole: boolean) => void>()

  constructor(
    private readonly context: RunContext,
    private readonly devTools: CDPSession,
    private readonly folder: string,
  ) {
    rmSync(folder, { recursive: true, force: true })
    devTools.on("Browser.downloadWillBegin", ({ guid, url, suggestedFilename: name }) => {
      if (this.begun.length >= MOST_A_STEP) {
        return void devTools.send("Browser.cancelDownload", { guid }).catch(() => {})
      }
      const isWhole = new Promise<boolean>((resolve) => this.endings.set(guid, resolve))
      this.begun.push({ guid, name, host: URL.canParse(url) ? new URL(url).origin : "", isWhole })
    })
    devTools.on("Browser.downloadProgress", ({ guid, state }) => {
      if (state === "inProgress") return
      this.endings.get(guid)?.(state === "completed")
      this.endings.delete(guid)
    })
  }

  async enable(): Promise<void> {
    const behaviour = { downloadPath: this.folder, eventsEnabled: true }
    await this.devTools.send("Browser.setDownloadBehavior", {
      behavior: "allowAndName",
      ...behaviour,
    })
  }

  /** Under a name that nothing has, so that it replaces nothing. */
  async land({ guid, name, host }: Download, call: ToolCall): Promise<ToolResult> {
    const { scene, secrets } = this.context
    const saved = join(this.folder, guid)
    if (!entryAt(saved)?.isFile()) return failed(`The download of ${name} broke off`)
    const bytes = readFileSync(saved)
    rmSync(saved)
    const path = freePath(scene, secrets.mask(name))
    const shown = shownPath(path, scene)
    const size = `${bytes.length} bytes`
    return call.act(
      {
        actionType: "file_write",
        target: path,
        summary: `Save the download ${shown}`,
        preview: { kind: "text", body: `A download of ${size} from ${host}` },
      },
      {
        kind: "write",
        path,
        bytes,
        report: `Downloaded ${shown} (${size})`,
        check() {
          if (entryAt(path)) throw changedSincePreview(shown)
        },
      },
    )
  }
}
