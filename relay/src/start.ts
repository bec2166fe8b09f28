import { ensurePrivateFolder } from "@reins/disk"
import { systemClock, type Clock } from "@reins/protocol"
import { convertStored } from "./conversions"
import { Alarm } from "./core/alarm"
import { Hub } from "./core/hub"
import { createRelay, type Relay } from "./core/relay"
import { Tasks } from "./core/tasks"
import { createApp } from "./http/app"
import { listen, type Listener } from "./http/listen"
import { noticeFor } from "./push/notices"
import { noticeBackup } from "./restore/records"
import { readSettings } from "./settings"
import { openSqlite } from "./storage/sqlite"
import { certificatesFor, type Certificates } from "./tls/certificates"
import { Upkeep } from "./upkeep"

const CERTIFICATE_CHECK_MS = 15_000

export interface RelayOptions {
  dataFolder: string
  /** 0, the default, takes any free port. */
  port?: number
  /** Lets other computers in, over HTTPS. */
  lan?: boolean
  /** The web app's files. */
  webFolder?: string
  clock?: Clock
  env?: NodeJS.ProcessEnv
  /** Is given the sign-in line when there is no SMTP_URL. */
  print?: (line: string) => void
}

export interface RunningRelay {
  /** For phones. */
  url: string
  /** For a host on this computer; the same with or without `lan`. */
  localUrl: string
  port: number
  /** The relay's own certificate authority, when it uses one. */
  authority: { pem: string; fingerprint: string } | null
  close(): Promise<void>
}

async function keepCertificateFresh(relay: Relay, listener: Listener, certificates: Certificates) {
  let served = await certificates.current()
  return setInterval(() => {
    relay.tasks.run("Renewing the certificate", async () => {
      const current = await certificates.current()
      if (current !== served) listener.useCertificate((served = current))
    })
  }, CERTIFICATE_CHECK_MS)
}

async function closeRelay({ tasks, hub, db }: Relay): Promise<void> {
  tasks.closing = true
  hub.dropAll()
  await tasks.finish()
  await db.close()
}

export async function startRelay(options: RelayOptions): Promise<RunningRelay> {
  const { dataFolder, port = 0, lan = false, webFolder } = options
  const { clock = systemClock, env = process.env, print = console.log } = options
  const settings = readSettings(env)
  ensurePrivateFolder(dataFolder)

  const hub = new Hub()
  const db = settings.DATABASE_URL
    ? await (await import("./storage/postgres")).openPostgres(settings.DATABASE_URL, hub)
    : openSqlite(dataFolder, hub)

  try {
    await convertStored(db)
    const certificates = lan ? await certificatesFor(dataFolder, settings) : undefined
    const authority = certificates?.authority ?? null
    const relay: Relay = createRelay({
      db,
      hub,
      tasks: new Tasks(),
      alarm: new Alarm(clock),
      clock,
      settings,
      print,
      webFolder,
      secured: lan,
      authority,
      onMilestone: noticeFor,
    })
    const upkeep = new Upkeep(relay)
    await noticeBackup(relay)
    const app = await createApp(relay)
    const host = settings.REINS_BIND ?? (lan ? "0.0.0.0" : "127.0.0.1")
    const listener = await listen(app.server, { host, port }, await certificates?.current())
    await upkeep.start()
    const renewal = certificates && (await keepCertificateFresh(relay, listener, certificates))

    const local =
      host === "0.0.0.0" || host === "::" ? "127.0.0.1" : host.includes(":") ? `[${host}]` : host
    const localUrl = `http://${local}:${listener.port}`
    const ownUrl = certificates ? `https://${certificates.host}:${listener.port}` : localUrl
    let closing: Promise<void> | undefined
    return {
      url: settings.REINS_PUBLIC_URL?.replace(/\/+$/, "") ?? ownUrl,
      localUrl,
      port: listener.port,
      authority,
      close() {
        clearInterval(renewal)
        upkeep.stop()
        return (closing ??= Promise.all([listener.close(), closeRelay(relay)]).then(() => {}))
      },
    }
  } catch (error) {
    await db.close()
    throw error
  }
}
