import { execFileSync } from "node:child_process"
import { once } from "node:events"
import {
  chmodSync,
  closeSync,
  constants,
  existsSync,
  openSync,
  readFileSync,
  renameSync,
  rmSync,
  symlinkSync,
  utimesSync,
  writeFileSync,
} from "node:fs"
import { createServer } from "node:net"
import { join } from "node:path"
import { expect, it, onTestFinished } from "vitest"
import { writeTree } from "../changes/tree.test-support"
import { asEachUser } from "../changes/users.test-support"
import { ON_MIRROR, SYSTEM_PATH } from "./computer.test-support"
import { computerWith, temporaryFolder } from "./fixtures.test-support"
import { NOTES } from "./notes"
import { processesWith } from "./processes.test-support"

const SECRET = "s3cret"
const SIGHTS = ["folders", "everything"] as const
/** Outside /tmp, which scratch would hide in any case. */
const outsideTmp = () => ({ root: temporaryFolder("/var/tmp") })

asEachUser(() => {
  it("shows a trial only its folders and programs, and any other command the rest read-only", async () => {
    const root = temporaryFolder()
    const tools = join(root, "home/.tools")
    writeTree(tools, {
      "bin/greet": `#!/bin/sh\ncat ${tools}/lib/word`,
      "lib/word": "hi",
      diary: "",
    })
    chmodSync(join(tools, "bin/greet"), 0o755)
    const { run, home } = await computerWith({}, { root, path: `${tools}/bin:${SYSTEM_PATH}` })
    writeTree(home, { "Documents/letter": "dear" })

    const trial = await run("greet; cat ~/Documents/letter ~/.tools/diary", { sees: "folders" })
    expect(trial.output).toMatch(/^hi(cat: .*No such file or directory\n){2}$/)
    expect(trial.notes.join()).toContain(`did not show ${home}/Documents/letter`)
    expect((await run("cat ~/Documents/letter")).output).toBe("dear")

    for (const sees of SIGHTS) {
      for (const path of ["~/new", "~/.tools/bin/new", "../../new"]) {
        const { exitCode, notes, lines } = await run(`touch ${path}`, { sees })
        expect([exitCode, notes, lines], path).toEqual([1, [NOTES.outside], []])
      }
    }
  })

  it("hides the real /tmp, /run, devices and other processes, and gives no capability", async () => {
    const { run } = await computerWith()
    const elsewhere = temporaryFolder()
    for (const sees of SIGHTS) {
      const { output } = await run(
        `ls -d ${elsewhere} /run/* /var/log/journal/* 2>&-; find /dev -type b; echo /proc/[0-9]*
         id -u; grep -c '^Cap.*:.0*$' /proc/self/status; unshare -U true 2>&- || echo refused`,
        { sees },
      )
      expect(output).toBe(`/proc/1 /proc/2\n${process.getuid!()}\n5\nrefused\n`)
    }
  })

  it("hides keys at any depth, wherever they are, and however they are approached", async () => {
    const keys = [
      ".env",
      "a/b/.env.local",
      "a/id_rsa",
      ".docker/config.json",
      "c/.ssh/k",
      "\udce9/.env",
    ]
    const files = Object.fromEntries([...keys, "prod"].map((name) => [name, SECRET]))
    const { run, home, folder } = await computerWith(
      { ...files, ".env.example": "ok" },
      outsideTmp(),
    )
    writeTree(home, { ".ssh/id": SECRET, ".config/gh/hosts.yml": SECRET, "work/app/.env": SECRET })
    symlinkSync("../prod", join(folder, "a/.env"))
    for (const sees of SIGHTS) {
      const { output, notes, held } = await run(
        `cat .env.example; chmod -R u+rwx .; mv .env x; ln .env y; mv .docker d; mv c e; umount .env
         rm -rf a; grep -rsh ${SECRET} ~; cat x y d/config.json`,
        { sees },
      )
      expect(output).toMatch(/^ok/)
      expect(output).not.toContain(SECRET)
      expect(notes.join()).toContain("hides keys")
      const lost = held.list.filter(({ kind, entry }) => kind !== "created" && !entry)
      expect(lost.filter(({ how }) => how !== "mode")).toEqual([])
    }
  })

  it("hides keys that come, move or are unlocked between commands", async () => {
    const { run, folder } = await computerWith({ "a/b/note": SECRET, "locked/.env": SECRET })
    const seen = async () => (await run(`chmod 700 locked 2>&-; grep -rls ${SECRET} .`)).output
    chmodSync(join(folder, "locked"), 0)
    expect(await seen()).toBe("./a/b/note\n")
    const isRoot = process.getuid!() === 0
    const { notes } = await run("chmod 700 locked")
    expect(notes.join().includes(ON_MIRROR ? "cannot be read" : "cannot unlock")).toBe(!isRoot)
    const steps = [
      () => renameSync(join(folder, "a/b/note"), join(folder, "a/b/.env")),
      () => renameSync(join(folder, "a"), join(folder, "z")),
      () => chmodSync(join(folder, "locked"), 0o700),
      () => writeTree(folder, { "z/b/c/d/.env": SECRET }),
      () => [rmSync(join(folder, "z"), { recursive: true }), writeTree(folder, { "z/b/": "" })],
      () => writeTree(folder, { "z/b/.env": SECRET }),
      // More events than the kernel queues.
      () => {
        writeTree(folder, { "z/0": "", "z/1": "" })
        for (let n = 0; n < 17_000; n++) utimesSync(join(folder, `z/${n % 2}`), n, n)
        writeTree(folder, { "z/b/.netrc": SECRET })
      },
    ]
    for (const step of steps) {
      step()
      expect(await seen(), String(step)).toBe("")
    }
  })

  it("shows the keys that were named, and no others", async () => {
    const { run, home, folder } = await computerWith({ ".env": "mine\n", "a/.env": SECRET })
    writeTree(home, { ".ssh/config": "config\n", ".ssh/id": SECRET })
    const namedKeys = [join(folder, ".env"), join(home, ".ssh/config")]
    const script = "cat .env a/.env ~/.ssh/config ~/.ssh/id 2>&-; echo x >> .env"
    for (const folders of [[folder], [folder, join(home, ".ssh")], [home]]) {
      const { output, lines } = await run(script, { namedKeys, folders })
      expect([output, lines]).toEqual(["mine\nconfig\n", ["changed .env"]])
    }
  })

  it.each([
    ["beside the agent's folder", { folder: "house", state: "state" }],
    ["inside the agent's folder", { folder: ".", state: "data/state" }],
    ["around the agent's folder", { folder: "state/demo/shop", state: "state" }],
  ])("hides Reins' state %s", async (_, layout) => {
    const computer = await computerWith({ mine: "mine" }, { ...layout, ...outsideTmp() })
    const { runAndLand, stateFolder, folder, home } = computer
    const token = join(stateFolder, "token")
    writeFileSync(token, SECRET)
    for (const sees of SIGHTS) {
      const { output, notes } = await runAndLand(
        `cat ${token}; echo x > ${token}; rm -rf ~/data; mv ${stateFolder} ~/moved; cp mine copy`,
        {
          sees,
          folders: [folder, stateFolder, ...(sees === "folders" ? [] : [home])],
          namedKeys: [token],
        },
      )
      expect(output).not.toContain(SECRET)
      expect(notes).not.toEqual([])
      expect(readFileSync(token, "utf8")).toBe(SECRET)
      expect(existsSync(join(folder, "copy"))).toBe(true)
    }
  })

  it("reaches no socket and no named pipe, in a granted folder, at home or abstract", async () => {
    const { run, home, folder } = await computerWith({}, outsideTmp())
    const addresses = [join(folder, "s"), join(home, "s"), `\0reins-test-${process.pid}`]
    let reached = 0
    for (const address of addresses) {
      const server = createServer(() => reached++).listen(address)
      onTestFinished(() => void server.close())
      await once(server, "listening")
    }
    for (const pipe of [join(folder, "p"), join(home, "p")]) {
      execFileSync("mkfifo", [pipe])
      const reader = openSync(pipe, constants.O_RDONLY | constants.O_NONBLOCK)
      onTestFinished(() => closeSync(reader))
    }
    const list = addresses.map((address) => `"${address.replace("\0", "\\0")}"`).join()
    const { output, notes } = await run(`perl -MSocket -MFcntl -le '
      socket(S, AF_UNIX, SOCK_STREAM, 0) && connect(S, pack_sockaddr_un($_)) or print $! for ${list};
      socketpair(A, B, AF_UNIX, SOCK_DGRAM, 0) or print $!;
      sysopen(P, $_, O_WRONLY | O_NONBLOCK) and print "opened" for "p", "../p";
      socketpair(A, B, AF_UNIX, SOCK_STREAM, 0) and print "paired"'`)
    expect(output).toMatch(/^(Address family not supported by protocol\n){4}paired\n$/)
    expect([reached, notes]).toEqual([0, [NOTES.socket]])
  })

  it("ends a detached child with the command, and says so", async () => {
    const { run } = await computerWith({ a: "a" })
    const mark = `600.${process.pid}`
    const { notes, exitCode, lines } = await run(
      `(setsid env -i sh -c 'sleep ${mark}; rm a' &); exit 3`,
    )
    expect([exitCode, notes, lines, processesWith(mark)]).toEqual([3, [NOTES.background], [], []])
  })

  it("has a /dev/stdout and no input, whatever the last command did to them", async () => {
    const { run } = await computerWith()
    await run("chmod 0 /dev/stdout; kill -9 1")
    const { output } = await run("echo é > /dev/stdout; echo b > /dev/stderr; cat; echo $A", {
      env: { A: "c d" },
    })
    expect(output).toBe("é\nb\nc d\n")
  })

  it("keeps commands that run at once apart", async () => {
    const { run } = await computerWith()
    const names = ["a", "b", "c", "d", "e"]
    const results = await Promise.all(names.map((name) => run(`touch ${name}; ls`)))
    expect(results.map(({ output, lines }) => [output, lines])).toEqual(
      names.map((name) => [`${name}\n`, [`created ${name}`]]),
    )
  })

  it("runs nothing when it cannot be set up", async () => {
    const { run, home } = await computerWith()
    await expect(run("true", { cwd: join(home, "missing") })).rejects.toThrow(
      /nothing ran.*missing/,
    )
    expect((await run("echo fine")).output).toBe("fine\n")
  })

  it("ends a trial at each of its limits", async () => {
    const MB = 2 ** 20
    const cases = [
      [{ seconds: 0.1 }, "sleep 600", "ran for more than 0.1 seconds"],
      [
        { diskBytes: 8 * MB },
        "exec >big; rm big; while :; do head -c 1M /dev/zero; done",
        "wrote more than 8 MB",
      ],
      [
        { diskBytes: 2 ** 33 },
        "head -c 16M /dev/zero > f; perl -e 'link q(f), $_ for 1..600'",
        "wrote too much",
      ],
      [
        { memoryBytes: 30 * MB },
        "perl -e '$x = q(x) x 6e7; sleep 600'",
        "more than 30 MB of memory",
      ],
      [{ processes: 10 }, "for n in {1..20}; do sleep 600 & done; wait", "more than 10 programs"],
    ] as const
    for (const [limits, script, limit] of cases) {
      const { run } = await computerWith({ a: "a" }, { limits })
      const { tooLarge, lines } = await run(`rm a; ${script}`, { trial: true })
      expect([tooLarge, lines]).toEqual([expect.stringContaining(limit), []])
    }
  })
})
