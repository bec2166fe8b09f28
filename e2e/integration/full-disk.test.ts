import { spawn } from "node:child_process"
import { once } from "node:events"
import { readdirSync, rmSync, statfsSync, writeFileSync } from "node:fs"
import { basename, dirname, join } from "node:path"
import { LIMITS } from "@reins/protocol"
import { expect, test } from "vitest"
import { startHousehold, until } from "../support"
import { programs } from "../support/programs"
import { Worker } from "../support/worker"
import { filesIn, putFiles } from "./sandbox.test-support"

const MB = 2 ** 20
/** Lays a disk of 100 MB over a folder, with a copy of what is in it, for one program alone. */
const ON_SMALL_DISK =
  'cd "$0" && mount -t tmpfs -o size=100m small "$0" && cp -a . "$0" && cd / && exec "$@"'

/** Workers on a computer whose home and state folders share a small disk. */
async function workersOnSmallDisk(...names: string[]) {
  const { world, owner, computer } = await startHousehold()
  const workers: Worker[] = []
  for (const name of names) {
    const worker = await Worker.start(computer, name, computer.folder(name))
    await worker.choose("work")
    await worker.finish()
    workers.push(worker)
  }
  await computer.daemon.kill("SIGTERM")
  await computer.online(false)

  const top = dirname(computer.home)
  const how = JSON.stringify({ part: "host", skipped: 0, options: { home: computer.stateFolder } })
  const daemon = spawn(
    "unshare",
    ["-Urm", "sh", "-c", ON_SMALL_DISK, top, process.execPath, (await programs()).serve, how],
    { env: computer.daemon.env, stdio: ["ignore", "ignore", "inherit", "ipc"] },
  )
  const ended = once(daemon, "exit")
  computer.closeWith(() => (daemon.kill(), ended))
  await computer.online()
  for (const worker of workers) await worker.hearOwner("More chores")

  const asDaemonSees = (path: string) => `/proc/${daemon.pid}/root${path}`
  const filler = asDaemonSees(join(top, "filler"))
  return {
    owner,
    workers,
    asDaemonSees,
    leaveFree(bytes: number) {
      rmSync(filler, { force: true })
      const { bavail, bsize } = statfsSync(dirname(filler))
      writeFileSync(filler, Buffer.alloc(bavail * bsize - bytes))
    },
    /** To the daemon's next look at its disk. */
    async skipTenMinutes() {
      daemon.send({ skip: 600_000 })
      await Promise.all([once(daemon, "message"), world.skip(600_000)])
    },
  }
}

test("on a full disk scratch goes first, then old versions, and another agent's only copy stays", async () => {
  const { owner, workers, asDaemonSees, leaveFree, skipTenMinutes } = await workersOnSmallDisk(
    "photos",
    "bills",
  )
  const [photos, bills] = workers
  const photo = "p".repeat(MB)
  putFiles(asDaemonSees(photos.folder), { "only.jpg": photo, "list.txt": "milk\n" })
  const deleting = photos.shell("rm only.jpg; echo eggs >> list.txt")
  const { id: callId, revision } = await photos.pending()
  await owner.decide(callId, { allow: true, revision })
  await deleting
  const kept = async () =>
    (await owner.call("GET /agents/:id/kept", photos.id)).items.map(({ path }) => basename(path))

  expect(await bills.shell("head -c 30M /dev/zero > /tmp/pages")).toContain("Scratch holds at most")
  await bills.shell("head -c 10M /dev/zero > /tmp/pages")
  const free = () => {
    const { bavail, bsize } = statfsSync(asDaemonSees(photos.folder))
    return bavail * bsize
  }
  leaveFree(3 * MB)
  await skipTenMinutes()
  await until(() => free() > 10 * MB)
  expect(await bills.shell("ls /tmp/pages")).toMatch(/No such file.*emptied/s)
  expect((await kept()).sort()).toEqual(["list.txt", "only.jpg"])

  leaveFree(3 * MB)
  await skipTenMinutes()
  await until(async () =>
    (await owner.all("steps", photos.id)).find(({ text }) => text.includes("disk is nearly full")),
  )
  expect(await kept()).toEqual(["only.jpg"])
  await owner.call("POST /agents/:id/undo", photos.id, { callId })
  expect(filesIn(asDaemonSees(photos.folder))["only.jpg"] === photo).toBe(true)
})

test("on a full disk an attachment that is cut off does not stay, nor does one taken back", async () => {
  const { owner, workers, asDaemonSees, leaveFree } = await workersOnSmallDisk("bills")
  const [{ id: agentId, folder }] = workers
  const bytes = 4 * MB
  const base64 = Buffer.alloc(LIMITS.filePieceBytes, "scan").toString("base64")
  async function upload() {
    for (let offset = 0; offset < bytes; offset += LIMITS.filePieceBytes) {
      await owner.call("PUT /agents/:id/upload", agentId, { uploadId: "u", offset, base64 })
    }
  }
  const attachments = [{ uploadId: "u", name: "scan.pdf", bytes }]
  const send = (id: string) =>
    owner.send({ type: "message", id, agentId, text: "File it", attachments })
  const names = () => readdirSync(asDaemonSees(folder))

  await upload()
  leaveFree(2 * MB)
  await send("cut-off")
  const { text } = await until(async () =>
    (await owner.all("steps", agentId)).find(({ failed }) => failed),
  )
  expect.soft(text).toBe("Your message was not delivered. The computer's disk is full.")
  expect(names()).toEqual([])

  leaveFree(20 * MB)
  await send("whole")
  await owner.frame(
    "message.ack",
    ({ message }) => message.id === "whole" && message.state === "delivered",
  )
  expect(names()).toEqual(["scan.pdf"])
  leaveFree(2 * MB)
  await owner.send({ type: "message.takeBack", id: "whole" })
  await until(async () =>
    (await owner.all("messages", agentId)).find(({ unreadCause }) => unreadCause === "taken_back"),
  )
  expect(names()).toEqual([])

  leaveFree(MB / 4)
  await expect(upload()).rejects.toThrow("The computer's disk is full")
})
