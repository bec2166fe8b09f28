import { execFileSync } from "node:child_process"
import { mkdtempSync, rmSync, symlinkSync } from "node:fs"
import { join } from "node:path"
import { expect, onTestFinished, test } from "vitest"
import { filesIn, putFiles, workerWith } from "./sandbox.test-support"

test("a rule for mv renames folders unasked, and takes no key out of hiding", async () => {
  const first = { "Trip/Day 1/a.jpg": "a", "Bills/b.pdf": "bb", ".docker/config.json": "s3cret" }
  const { worker, files, allowRule } = await workerWith(first)
  for (const pattern of ["mv *", "ls *"]) await allowRule(pattern)
  await worker.shell("mv Trip Holiday")
  await worker.shell("mv Bills Paid && ls")
  expect(await worker.shell("mv .docker open")).toContain("hides keys")
  expect(files()).toEqual({
    "Holiday/Day 1/a.jpg": "a",
    "Paid/b.pdf": "bb",
    ".docker/config.json": "s3cret",
  })
})

test("a trial reaches a folder by the link that the owner knows it by", async () => {
  const { worker, computer, allowRule } = await workerWith({ "peek.sh": 'ls "$HOME" "$HOME"/disk' })
  const at = (name: string) => join(computer.home, name)
  putFiles(at("disk"), { "photos/a": "photo", "tax/b": "" })
  symlinkSync(at("disk/photos"), at("Pictures"))
  symlinkSync(at("disk/tax"), at("Tax"))
  await worker.choose("look")
  await allowRule("*", { trial: true, within: [at("Pictures")] })
  expect(await worker.shell("cat ~/Pictures/a")).toBe("photo")
  expect(await worker.shell("bash peek.sh; ls ~/Pictures")).not.toMatch(/^tax$/im)
})

test("git is given no false picture of hidden keys, or of who the owner is", async () => {
  const { worker, computer } = await workerWith({ ".npmrc": "token", "a.txt": "a" })
  putFiles(computer.home, { ".gitconfig": "[user]\nname = Owner\nemail = owner@home.example\n" })
  const setUp = "git init && git config user.useConfigOnly true && git add . && git commit -m one"
  const env = { PATH: process.env.PATH, HOME: computer.home }
  execFileSync("sh", ["-c", setUp], { cwd: worker.folder, env, stdio: "ignore" })
  await worker.choose("work")
  expect(await worker.shell("git status --short")).toMatch(/look empty or changed.*\.npmrc/)

  const commit = "git commit -q --allow-empty -m two && git log -1 --format=%an"
  expect(await worker.shell(commit)).toBe("Owner")
})

test("a real folder under /tmp leaves no empty twin in scratch", async () => {
  const { worker, answer } = await workerWith({})
  const shared = mkdtempSync("/tmp/reins-shared-")
  onTestFinished(() => rmSync(shared, { recursive: true }))
  await worker.choose("look")
  const written = worker.shell(`echo a > ${shared}/a`, { folders: [shared] })
  await answer(true)
  await written
  expect(filesIn(shared)).toEqual({ a: "a\n" })
  expect(await worker.shell(`ls ${shared}`)).toContain(`did not show ${shared}`)
})

test("a script that finds a folder empty only because it cannot see it lands nothing", async () => {
  const first = {
    "index.csv": "a.jpg\n",
    "index.pl": 'open my $out, ">>", "index.csv"; print $out scalar(@{[glob "~/Scans/*"]}), "\\n"',
  }
  const { worker, computer, files, answer } = await workerWith(first)
  const scans = computer.folder("Scans")
  putFiles(scans, { "a.jpg": "a", "b.jpg": "b" })
  await worker.choose("work")
  expect(await worker.shell("perl index.pl")).toMatch(
    /did not show .*Scans\..*in `folders`.*nothing that it wrote was kept/s,
  )
  expect(files()).toEqual(first)

  const again = worker.shell("perl index.pl", { folders: [scans] })
  await answer(true)
  await again
  expect(files()["index.csv"]).toBe("a.jpg\n2\n")
})

test("a request says that its command failed, and with what error", async () => {
  const { worker, answer } = await workerWith({ a: "a", b: "b" })
  await worker.choose("work")
  const halfDone = worker.shell("echo Tidying; rm a && mv b nowhere/b")
  expect(await answer(false)).toMatchObject({
    changes: { counts: { deleted: 1 } },
    failure: expect.stringMatching(/^Tidying\nmv: cannot move/),
  })
  await halfDone
})

test("on a mirror, the model is told to use relative paths, and reads the real ones", async () => {
  const { worker, files, answer, path } = await workerWith({ a: "a" }, { REINS_SANDBOX: "mirror" })
  await worker.choose("work")
  expect(await worker.shell("pwd; echo b > b")).toBe(worker.folder)
  expect(JSON.stringify(worker.model.requests.at(-1))).toContain("write through relative paths")
  expect(await worker.shell(`echo c > ${path("c")}`)).toContain("Write through relative paths")
  const removed = worker.shell("perl -e 'unlink q(a)'")
  expect((await answer(true)).changes?.items).toMatchObject([{ kind: "deleted", path: path("a") }])
  await removed
  expect(files()).toEqual({ b: "b\n" })
})

// Only `npm run test:sandbox` installs LibreOffice.
test.runIf(process.env.TEST_TOOLS)("a letter becomes a PDF with no question", async () => {
  const { worker, computer, files, requests } = await workerWith({ "letter.txt": "Dear Sir\n" })
  putFiles(computer.home, { "Documents/a": "", ".config/libreoffice/4/.lock": "the owner's" })
  await worker.choose("work")
  await worker.shell("soffice --headless --convert-to docx letter.txt")
  expect(await worker.shell("soffice --headless --convert-to pdf letter.docx")).not.toContain("[")
  expect(files()["letter.pdf"]).toMatch(/^%PDF/)
  expect(await worker.shell("df -h .")).toMatch(/Avail.*\n.*%/)
  expect((await requests()).filter(({ status }) => status !== "auto_allowed")).toEqual([])
})
