import { once } from "node:events"
import { readdirSync } from "node:fs"
import { createServer } from "node:net"
import { dirname, join } from "node:path"
import { expect, it, onTestFinished } from "vitest"
import { writeTree } from "../changes/tree.test-support"
import { asEachUser } from "../changes/users.test-support"
import { AGENT, SYSTEM_PATH } from "./computer.test-support"
import { computerWith, OTHER_DISK, temporaryFolder } from "./fixtures.test-support"
import { NOTES } from "./notes"

const TRIAL = { sees: "folders", trial: true } as const

asEachUser(() => {
  it("lets programs use local sockets among themselves, and none of the owner's", async () => {
    const root = temporaryFolder("/var/tmp")
    const tools = join(root, "home/.tools")
    writeTree(tools, { "bin/": "", "lib/": "" })
    const { run, folder, home } = await computerWith(
      {},
      { root, path: `${tools}/bin:${SYSTEM_PATH}` },
    )
    const owners = [
      join(folder, "s"),
      join(home, "s"),
      join(tools, "lib/s"),
      `\0reins-${process.pid}`,
    ]
    let reached = 0
    for (const address of owners) {
      const server = createServer(() => reached++).listen(address)
      onTestFinished(() => void server.close())
      await once(server, "listening")
    }
    const list = owners.map((address) => `"${address.replace("\0", "\\0")}"`).join()
    const script = `perl -MIO::Socket::UNIX -le '
      $own = IO::Socket::UNIX->new(Local => "/tmp/own", Listen => 1);
      IO::Socket::UNIX->new($_) and print for "/tmp/own", "s", ${list}'`
    expect([(await run(script, TRIAL)).output, reached]).toEqual(["/tmp/own\n", 0])
    // A command that sees everything gets them only by naming a program that needs them.
    expect((await run(script)).output).toBe("")
    expect([(await run(`: soffice; ${script}`)).output, reached]).toEqual(["/tmp/own\n", 0])
  })

  it("ends LibreOffice where it would wait for a socket for good", async () => {
    const { run } = await computerWith()
    const { exitCode, notes } = await run("p=/tmp/sof; p+=fice.bin; ln -s /bin/sleep $p; $p 600")
    expect([exitCode, notes]).toEqual([null, [NOTES.socket]])
  })

  it("gives a command a place for settings that goes with it, and git the owner's name", async () => {
    const { runAndLand, home } = await computerWith()
    writeTree(home, {
      ".gitconfig": '[user]\nname = Zoë \\"Z\\"\nemail = z@home.example\n[alias]\nsecret = log',
      ".config/tool/settings": "mine",
      ".config/libreoffice/4/lock": "",
    })
    const plant = "mkdir -p $XDG_CONFIG_HOME/libreoffice/4 && mkdir $XDG_CONFIG_HOME/planted"
    for (const sees of ["folders", "everything", "folders"] as const) {
      const { output, lines } = await runAndLand(`${plant} && git config user.name`, { sees })
      expect([output, lines]).toEqual(['Zoë "Z"\n', []])
    }
    const look = "cat $XDG_CONFIG_HOME/tool/settings 2>&-; git config alias.secret"
    expect((await runAndLand(look)).output).toBe("minelog\n")
    expect((await runAndLand(look, TRIAL)).output).toBe("")
  })

  it("gives df's true figures for a folder on another disk", async () => {
    const { run } = await computerWith()
    const disk = temporaryFolder(OTHER_DISK)
    expect((await run("df -h .")).notes).toEqual([])
    expect((await run("df -h .", { cwd: disk, folders: [disk] })).notes).toEqual([
      expect.stringMatching(`${disk}. Its own disk has .* free of`),
    ])
  })

  it("notices a look for the owner's other places, however quiet", async () => {
    const scripts = {
      "named.pl": 'print for glob "$ENV{HOME}/" . "Scans" . "/*"',
      "computed.pl": 'print -e "$ENV{HOME}/" . reverse "serutciP"',
      "walk.pl": "use File::Find; find(sub {}, $ENV{HOME})",
      "beside.pl": 'open my $in, "<", "../budget.csv"',
      "find.sh": "# not ~/Pictures\nfind ~/Scans -type f 2>/dev/null | wc -l",
      "sort.pl": 'mkdir $_ for "Pictures", "Scans"; print -e "$ENV{HOME}/house/Scans"',
      "settings.pl": 'print -e "$ENV{HOME}/.config/tool", -e "$ENV{HOME}/Nowhere", -e "/var/lib"',
    }
    const { run, home } = await computerWith(scripts)
    writeTree(home, {
      "Scans/a": "",
      "Pictures/b": "",
      "budget.csv": "",
      ".config/tool": "",
      "Tax/": "",
    })
    const unseen = async (command: string) =>
      (await run(command, TRIAL)).unseen.map((path) => path.replace(home, "~"))
    expect(await unseen("perl named.pl")).toEqual(["~/Scans"])
    expect(await unseen("perl computed.pl")).toEqual(["~/Pictures"])
    expect(await unseen("perl walk.pl")).toContain("~")
    expect(await unseen("perl beside.pl")).toEqual(["~/budget.csv"])
    expect(await unseen("bash find.sh")).toEqual(["~/Scans"])
    expect(await unseen("perl sort.pl; perl settings.pl; ls -R")).toEqual([])
    expect((await run("perl named.pl; ls -A ~", TRIAL)).output).not.toContain("Tax")
    expect((await run("perl named.pl")).unseen).toEqual([])
  })

  it("keeps nothing of a command that overfills scratch, and lets one empty it", async () => {
    const { runAndLand } = await computerWith({ a: "a" }, { limits: { scratchBytes: 3 * 2 ** 20 } })
    await runAndLand("head -c 2M /dev/zero > /tmp/one")
    const over = await runAndLand(
      "rm a; mkdir /tmp/d; head -c 2M /dev/zero > /tmp/d/two; chmod 0 /tmp/d",
    )
    expect([over.exitCode, over.lines]).toEqual([1, []])
    expect(over.notes.join()).toContain("Scratch holds at most 3 MB")
    await runAndLand("rm /tmp/one")
    expect((await runAndLand("head -c 2M /dev/zero > /tmp/two")).exitCode).toBe(0)
  })

  it("empties scratch to make room, and tells the next command", async () => {
    const { runAndLand, sandboxes, stateFolder, locate } = await computerWith()
    await runAndLand("echo x > /tmp/x")
    await sandboxes.freeSpace([join(stateFolder, AGENT)])
    expect(readdirSync(dirname(locate("/tmp/x").path))).toEqual([])
    expect((await runAndLand("true")).notes).toEqual([NOTES.scratchEmptied])
    expect((await runAndLand("true")).notes).toEqual([])
  })
})
