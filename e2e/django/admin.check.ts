// `npm run test:django`: an agent uses Django's admin site, which pip installs into .cache/ first.
import { execFileSync, spawn } from "node:child_process"
import { once } from "node:events"
import { existsSync, mkdtempSync, rmSync } from "node:fs"
import { createServer, type AddressInfo } from "node:net"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { expect, onTestFinished, test } from "vitest"
import { root } from "../../scripts/lib/steps.js"
import { webWorker } from "../integration/web.test-support"
import { until } from "../support"

const PASSWORD = "tr0ub4dor & 3/é"
const environment = join(root, ".cache/django")
const python = join(environment, "bin/python")

async function startDjango() {
  if (!existsSync(join(environment, "bin/django-admin"))) {
    execFileSync("python3", ["-m", "venv", environment])
    execFileSync(python, ["-m", "pip", "install", "-q", "django>=5.2,<5.3"])
  }
  const cwd = mkdtempSync(join(tmpdir(), "reins-django-"))
  const env = { ...process.env, DJANGO_SUPERUSER_PASSWORD: PASSWORD }
  const run = (...args: string[]) => execFileSync(python, args, { cwd, env, encoding: "utf8" })
  run("-m", "django", "startproject", "club", ".")
  run("manage.py", "migrate")
  run("manage.py", "createsuperuser", "--noinput", "--username=owner", "--email=o@home.example")

  const probe = createServer().listen(0, "127.0.0.1")
  await once(probe, "listening")
  const place = `127.0.0.1:${(probe.address() as AddressInfo).port}`
  await once(probe.close(), "close")
  const server = spawn(python, ["manage.py", "runserver", "--noreload", place], {
    cwd,
    stdio: "ignore",
  })
  onTestFinished(() => {
    server.kill()
    rmSync(cwd, { recursive: true })
  })
  await until(() => fetch(`http://${place}/admin/`).catch(() => null), "Django")
  const script = "print(User.objects.get().first_name)"
  return { place, firstName: () => run("manage.py", "shell", "-v", "0", "-c", script).trim() }
}

test("an agent signs in and changes a record, and the password is nowhere", async () => {
  const { place, firstName } = await startDjango()
  const { worker, open, browse, click, answer, allowSite, saveLogin, placesWith } =
    await webWorker()
  const pressed = async (control: string) => {
    const pressing = click(control)
    expect(await answer(true)).toMatchObject({ actionType: "network_call", method: "POST" })
    return pressing
  }
  await allowSite(place, { methods: ["GET"] })
  await saveLogin("admin", `http://${place}`, PASSWORD)
  await open(`http://${place}/admin/`)
  await browse("type", { control: "Username:", text: "owner" })
  await browse("type", { control: "Password:", text: "{{secret:admin}}" })
  expect(await pressed("Log in")).toContain("Site administration")
  const users = await open(`http://${place}/admin/auth/user/`)
  expect(await click(/\[(\d+)\] link "owner"/.exec(users)![1]!)).toContain("Change user")
  expect(await browse("type", { control: "First name:", text: "Robin" })).toContain('= "Robin"')
  expect(await pressed("Save")).toContain("was changed successfully")
  await worker.finish()
  expect(firstName()).toBe("Robin")
  expect(placesWith(PASSWORD)).toEqual([])
})
