import {
  appendFileSync,
  chmodSync,
  existsSync,
  linkSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from "node:fs"
import { join, relative } from "node:path"
import { expect, it, vi } from "vitest"
import { StaleChanges } from "../changes"
import { readTree, writeTree } from "../changes/tree.test-support"
import { asEachUser } from "../changes/users.test-support"
import { ON_MIRROR } from "./computer.test-support"
import { computerWith, OTHER_DISK, temporaryFolder } from "./fixtures.test-support"
import { NOTES } from "./notes"

const FILES = { "a.txt": "apples", "b.txt": "bread", "lists/c.txt": "cheese", "lists/d.txt": "" }
const read = (...path: string[]) => readFileSync(join(...path), "utf8")

const SHOWN: Record<string, string[]> = {
  "ls -R; cat a.txt": [],
  "echo x > new; rm new; : >> a.txt; chmod 644 b.txt": [],
  "perl -e 'unlink q(a.txt)'": ["deleted a.txt"],
  ": > a.txt": ["deleted a.txt (emptied)"],
  "echo more >> a.txt": ["changed a.txt"],
  "sed -i s/a/A/ a.txt": ["changed a.txt"],
  "sed -i.bak s/a/A/ a.txt": ["changed a.txt", "created a.txt.bak"],
  "cp -p a.txt t; printf APPLES > a.txt; touch -r t a.txt; rm t": ["changed a.txt"],
  "cp -p a.txt t; printf APPLES > t; touch -r a.txt t; rm a.txt": ["deleted a.txt", "created t"],
  "chmod +x a.txt": ["changed a.txt (mode)"],
  "chmod 700 lists": ["changed lists/ (mode)"],
  "touch a.txt": ["changed a.txt (time)"],
  "mv a.txt lists/": ["moved a.txt > lists/a.txt"],
  "cp a.txt z; rm a.txt": ["moved a.txt > z"],
  "mv a.txt z; chmod +x z": ["changed z (mode)", "moved a.txt > z"],
  "mv a.txt b.txt": ["deleted b.txt (replaced)", "moved a.txt > b.txt"],
  "mv a.txt t; mv b.txt a.txt; mv t b.txt": ["moved b.txt > a.txt", "moved a.txt > b.txt"],
  "mv a.txt /tmp/": ["deleted a.txt"],
  "rm lists/d.txt; touch e": ["deleted lists/d.txt", "created e"],
  "ln -sf b.txt a.txt": ["deleted a.txt (replaced)", "created a.txt"],
  "rm -r lists; mkdir lists": ["deleted lists/c.txt", "deleted lists/d.txt"],
  "mv lists shop": [
    "moved lists > shop/",
    "moved lists/c.txt > shop/c.txt",
    "moved lists/d.txt > shop/d.txt",
  ],
  "mkdir x; echo y > x/y; chmod 0 x/y x": ["created x/", "created x/y"],
  "touch $'caf\\xe9' $'two\\nlines' -- -rf": [
    "created -rf",
    "created caf\\xe9",
    "created two\nlines",
  ],
}

asEachUser(() => {
  it("shows what each command did, and changes nothing until that lands", async () => {
    const { run, folder } = await computerWith(FILES)
    const first = readTree(folder)
    for (const [script, lines] of Object.entries(SHOWN)) {
      const result = await run(script)
      expect([result.output.includes(": "), result.lines], script).toEqual([false, lines])
      await result.held.discard()
    }
    expect(readTree(folder)).toEqual(first)
  })

  it("counts files, gives both sides of a change, and lands a move as a rename", async () => {
    const { run, land, folder } = await computerWith(FILES)
    const { ino } = statSync(join(folder, "a.txt"))
    const { held } = await run("mkdir x; mv a.txt x; rm lists/c.txt; echo ham > b.txt")
    expect(held.summary).toMatchObject({
      counts: { created: 0, changed: 1, moved: 1, deleted: 1 },
      ...{ total: 4, intoFolders: 1, deletedBytes: 6 },
    })
    const { before, after } = held.sides(join(folder, "b.txt"))!
    expect([readFileSync(before!, "utf8"), readFileSync(after!, "utf8")]).toEqual([
      "bread",
      "ham\n",
    ])
    await land(held)
    expect(statSync(join(folder, "x/a.txt")).ino).toBe(ino)
    await expect(land(held)).rejects.toThrow("already landed")
  })

  it("keeps nothing of a command that is interrupted, and leaves no files of its own", async () => {
    const { run, folder, stateFolder } = await computerWith(FILES)
    const interrupt = new AbortController()
    const { exitCode, held } = await run("rm a.txt; echo x > /tmp/x; echo done; sleep 600", {
      signal: interrupt.signal,
      onOutput: () => interrupt.abort(),
    })
    expect([exitCode, held.list, read(folder, "a.txt")]).toEqual([null, [], "apples"])
    await (await run("test ! -e /tmp/x && rm b.txt")).held.discard()
    const left = () => readdirSync(join(stateFolder, "sandbox"), { recursive: true }).join()
    await vi.waitFor(() => expect(left()).not.toContain("command-"), 20_000)
  })

  it("refuses to land once a touched file has changed, even while the command ran", async () => {
    const { run, land, folder } = await computerWith(FILES)
    const meanwhile: Record<string, () => void> = {
      "rm a.txt b.txt": () => appendFileSync(join(folder, "b.txt"), "!"),
      "rm -r lists": () => writeFileSync(join(folder, "lists/mine"), "mine"),
      "echo theirs > new": () => writeFileSync(join(folder, "new"), "mine"),
    }
    for (const [script, change] of Object.entries(meanwhile)) {
      const { held } = await run(script)
      expect(await held.isStale()).toBe(false)
      change()
      const changed = readTree(folder)
      expect(await held.isStale()).toBe(true)
      await expect(land(held)).rejects.toThrow(StaleChanges)
      expect(readTree(folder)).toEqual(changed)
    }
    const untilGo = `until test -s ${join(folder, "../go")}; do sleep .01; done`
    const during = await run(`echo 1 >> a.txt; echo go; ${untilGo}`, {
      onOutput: () => writeTree(join(folder, ".."), { "house/a.txt": "mine", go: "go" }),
    })
    await expect(land(during.held)).rejects.toThrow(StaleChanges)
  })

  it("never lands through a link or a hard link", async () => {
    const { run, runAndLand, land, folder, home } = await computerWith(FILES)
    writeTree(home, { "outside/photo": "photo", "outside/other": "other" })
    linkSync(join(home, "outside/photo"), join(folder, "photo"))
    linkSync(join(home, "outside/other"), join(folder, "other"))
    symlinkSync(join(home, "outside"), join(folder, "out"))
    const first = readTree(join(home, "outside"))

    const through = await runAndLand("echo x > out/photo; rm out/other; ln ../outside/photo mine")
    expect([through.lines, through.notes]).toEqual([[], [NOTES.outside, NOTES.folderRename]])
    await runAndLand("echo x >> photo; chmod 600 other; rm out; mkdir out; echo x > out/photo")
    expect([read(folder, "photo"), statSync(join(folder, "other")).mode]).toEqual([
      "photox\n",
      0o100600,
    ])

    const { held } = await run("echo x > lists/planted")
    renameSync(join(folder, "lists"), join(folder, "old"))
    symlinkSync(join(home, "outside"), join(folder, "lists"))
    await expect(land(held)).rejects.toThrow(StaleChanges)
    expect(readTree(join(home, "outside"))).toEqual(first)
  })

  it("lands no setuid bit and no pipe, and lands in and as locked folders", async () => {
    const { runAndLand, folder } = await computerWith(FILES)
    chmodSync(join(folder, "lists"), 0o555)
    const { notes } = await runAndLand(
      "cp a.txt run; chmod 6755 run b.txt; mkfifo pipe; chmod u+w lists; rm lists/c.txt; chmod 500 lists",
    )
    const modes = ["run", "b.txt", "lists"].map(
      (name) => statSync(join(folder, name)).mode & 0o7777,
    )
    expect(modes).toEqual([0o755, 0o755, 0o500])
    expect(["pipe", "lists/c.txt"].filter((name) => existsSync(join(folder, name)))).toEqual([])
    expect(notes.join()).toContain("Pipes and sockets do not outlast")
  })

  it("holds scratch back with the rest, lists none of it, and keeps it between commands", async () => {
    const { run, runAndLand, locate, home, folder } = await computerWith(FILES)
    await (await run("echo denied > /tmp/denied")).held.discard()
    const made = await runAndLand("mkdir -p /tmp/x/y; echo 1 > /tmp/x/old; ln -s ~/house /tmp/link")
    await runAndLand("rm -r /tmp/x; mkdir /tmp/x; echo 2 > /tmp/x/new")
    expect([made.lines, (await run("ls /tmp/x; ls /tmp/denied 2>&-")).output]).toEqual([
      [],
      "new\n",
    ])

    expect(read(locate("/tmp/x/new").path)).toBe("2\n")
    expect(locate("/tmp/x/new").inScratch).toBe(true)
    for (const path of ["/tmp/link/a.txt", `${home}/house/../house/a.txt`]) {
      expect(locate(path)).toEqual({ path: join(folder, "a.txt"), inScratch: false })
    }
  })

  it("holds folders that nest, have odd names, or are on another disk", async () => {
    const { runAndLand, run, undo, folder, home, changes } = await computerWith(FILES)
    const disk = temporaryFolder(OTHER_DISK)
    const odd = join(home, "a, b:c\\ 'd'\n")
    writeTree(disk, { "old.jpg": "old", "back.jpg": "back" })
    writeTree(odd, {})
    const trees = () => [folder, disk, odd].map((path) => readTree(path))
    const first = trees()
    const { lines, callId } = await runAndLand(
      `d=${relative(folder, disk)}; mv a.txt $d; mv $d/back.jpg lists; rm $d/old.jpg; cp b.txt ../a,*/`,
      { folders: [join(folder, "lists"), folder, disk, odd] },
    )
    expect(lines).toHaveLength(4)
    expect([read(disk, "a.txt"), read(folder, "lists/back.jpg"), read(odd, "b.txt")]).toEqual([
      ...["apples", "back", "bread"],
    ])
    expect(changes.keptAreas).toEqual([`${OTHER_DISK}/.reins-kept-${process.getuid!()}`])
    expect((await run(`ls ${changes.keptAreas[0]}`, { folders: [folder, disk] })).exitCode).toBe(2)
    await undo({ callId })
    expect(trees()).toEqual(first)
  })

  it("renames a folder in a mirror, and says why an overlay cannot", async () => {
    const { run } = await computerWith(FILES)
    const { notes, lines } = await run("perl -e 'rename q(lists), q(shop) or die $!'")
    expect([notes, lines]).toEqual(
      ON_MIRROR ? [[], SHOWN["mv lists shop"]] : [[NOTES.folderRename], []],
    )
  })

  it("keeps nothing of a tree too deep to read, and clears it away", async () => {
    const { run } = await computerWith(FILES)
    const deep = await run("rm a.txt; perl -e 'mkdir $_ and chdir $_ for (q(x) x 200) x 30'")
    expect([deep.exitCode, deep.lines]).toEqual([1, []])
    expect(deep.notes.join()).toContain("none of its changes were kept")
  })
})
