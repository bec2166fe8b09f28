import * as fs from "node:fs"
import { join } from "node:path"
import { describe, expect, test } from "vitest"
import { actionOf, reviewOf, under } from "../cases.test-support"
import { probe, scratchDisk } from "../disk.test-support"
import { recordFacts, scriptsNamedBy, withScriptPins } from "../index"

const { root, put } = scratchDisk()

for (const path of [
  "lists/a.md",
  "Camera/a.jpg",
  "Camera/b.jpg",
  "Sorted/a.jpg",
  "Empty/.keep",
  "Inbox/run.sh",
  "Odd/--remove-files",
  "Links/a.txt",
  "Copy/Camera/b.jpg",
]) {
  put(`disk/house/${path}`)
}
put("disk/.ssh/id_rsa")
put("outside/deep/a.md")
// The home folder is itself a link, as `/tmp` is on macOS.
fs.symlinkSync("disk", join(root, "home"))
const home = join(root, "home")
const folder = join(home, "house")
fs.symlinkSync(join(root, "outside/deep"), join(folder, "lists/out"))
fs.symlinkSync(join(root, "outside/new.md"), join(folder, "lists/dangling.md"))
fs.symlinkSync("../../.ssh/id_rsa", join(folder, "Links/key.txt"))
const setting = { home, folder, now: 0, probe }

describe("a pattern that goes through a link", () => {
  const at = (path) => join(root, path)
  put("volume/taxes/2026.txt")
  put("volume/scratch/a.txt")
  fs.symlinkSync(at("volume/taxes"), join(home, "Taxes"))
  fs.symlinkSync(at("volume/scratch"), at("scratch"))
  fs.symlinkSync(at("disk/.ssh"), at("keys"))
  const verdictOf = (rules, request) => reviewOf(rules, request, setting).verdict

  test.each([
    `write: ${at("volume/taxes/2026.txt")}`,
    "write: ~/Taxes/2026.txt",
    `cp lists/a.md ${at("volume/taxes")}`,
    `mv ~/Taxes/2026.txt .`,
    `rm -r ${at("volume")}`,
  ])("denies %s", (request) => {
    expect(verdictOf(["*", "write: /**", "(deny) write: ~/Taxes/**"], request)).toBe("deny")
  })

  test("holds back a write to the target of one file's link, and one through a link", () => {
    const asks = (pattern, path) =>
      verdictOf(["write: /**", `(ask) write: ${pattern}`], `write: ${path}`)
    expect(asks("lists/dangling.md", at("outside/new.md"))).toBe("ask")
    expect(asks(at("outside/**"), "lists/out/a.md")).toBe("ask")
    expect(asks("lists/dangling.md", at("outside/other.md"))).toBe("allow")
  })

  test("covers what lies behind it, also as a rule's folder", () => {
    const rules = [`write: ${at("scratch/*")}`, `mkdir * (within ${at("scratch")})`]
    expect(verdictOf(rules, `write: ${at("scratch/b.txt")}`)).toBe("allow")
    expect(verdictOf(rules, `write: ${at("volume/scratch/b.txt")}`)).toBe("allow")
    expect(verdictOf(rules, `mkdir ${at("scratch/new")}`)).toBe("allow")
    expect(verdictOf(rules, `mkdir ${at("volume/new")}`)).toBe("ask")
  })

  test("covers nothing behind a link in the agent's folder, or a link to keys", () => {
    expect(verdictOf(["write: lists/out/*"], "write: lists/out/a.md")).toBe("ask")
    expect(verdictOf(["mkdir * (within lists/out)"], "mkdir lists/out/new")).toBe("ask")
    expect(verdictOf([`write: ${at("keys/*")}`], `write: ${at("keys/config")}`)).toBe("ask")
  })

  test("is read the same way from the recorded facts", () => {
    const { probe: recording, facts } = recordFacts(probe)
    const rules = ["write: /**", "(deny) write: ~/Taxes/**"]
    const request = `write: ${at("volume/taxes/2026.txt")}`
    reviewOf(rules, request, { ...setting, probe: recording })
    expect(reviewOf(rules, request, { home, folder, now: 0, facts }).verdict).toBe("deny")
  })
})

test("one decision looks at a bounded part of the disk", () => {
  let looks = 0
  const entries = Array.from({ length: 1000 }, (_, n) => ({ name: `f${n}`, kind: "file" as const }))
  const endless: HostProbe = {
    ...probe,
    realPath: (path) => (looks++, path),
    list: () => ((looks += entries.length), entries),
  }
  const globs = Array.from({ length: 1000 }, (_, n) => `d${n}/*`).join(" ")
  for (const command of [
    `mv ${globs} Empty`,
    `mv ${"a/".repeat(900)}${"../".repeat(900)}b Empty`,
  ]) {
    expect(reviewOf(["mv * (within .)"], command, { ...setting, probe: endless }).verdict).toBe(
      "ask",
    )
  }
  expect(looks).toBeLessThan(110_000)
})

describe("links are followed", () => {
  under(
    ["write: lists/**", "cat *", "echo *", "grep *", "ls * (within .)", "call: *"],
    {
      allow: `
        write: lists/new/b.md
        cat Links/a.txt
        ls lists
        grep -r a Links
        cd lists; echo x > b.md
        call: https://a.example`,
      ask: `
        write: lists/out/a.md
        write: lists/dangling.md
        write: lists/out/../b.md
        echo x > lists/out/../b.md
        echo x > lists/*.md
        cat Links/key.txt
        cat Links/*.txt
        cat ${"lists/../".repeat(40)}Links/key.txt
        cat < Links/key.txt
        grep -R a Links
        ls lists/out
        cd lists/out && echo
        call: https://router.example`,
    },
    () => setting,
  )
})

describe("a move onto a file deletes it, and a copy onto one writes it", () => {
  under(
    ["mv *", "cp *", "ln *", "tar *", "find *", "mkdir *", "echo *", "write: lists/**"],
    {
      allow: String.raw`
        mv Camera/b.jpg Sorted
        mv Camera/*.jpg Empty/
        mv -n Camera/a.jpg Sorted/
        mv Camera Pictures
        mkdir New && mv Camera/a.jpg New && mv Camera/b.jpg New
        find Camera -type f -exec mv {} Empty/ \;
        for f in Camera/*; do mv "§f" Empty/; done
        for f in Camera/*.jpg; do mv "§f" "§{f%.jpg}.png"; done
        cp Camera/a.jpg lists/a.md
        cp -r Camera Empty/
        cd Camera && tar -cf ../a.tar *`,
      delete: String.raw`
        mv Camera/a.jpg Sorted
        mv Camera/b.jpg Camera/a.jpg
        mv -t Sorted Camera/*
        mv -n -f Camera/a.jpg Sorted/
        mv Camera/a.jpg c.jpg; mv Camera/b.jpg c.jpg
        find Camera Sorted -name '*.jpg' -exec mv {} Sorted/ \;
        find . -name 'a.jpg' -exec mv {} Empty/ \;
        mv Camera/* Empty/; mv Sorted/* Empty/
        mv Camera/* Empty/; mv Sorted/a.jpg Empty/
        mv Sorted/a.jpg Empty/; mv Camera/* Empty/
        ln -sf b.jpg Camera/a.jpg`,
      ask: `
        mv "§file" Sorted/
        mv Camera/a.jpg "§target"
        cp Camera/a.jpg Sorted/
        cp Camera/* Sorted/
        cp -r Camera Copy/
        cp Inbox/* Empty/
        mv lists/out lists/moved && echo x > lists/moved/a.md
        cd Odd && tar -cf ../a.tar *
        cd Odd && find *`,
    },
    () => setting,
  )
})

describe("a rule for a script", () => {
  test.each(["./backup.sh", "bash backup.sh --full", "python3 backup.sh > lists/log.md"])(
    "stops covering %s once the script has changed, until it is renewed",
    (command) => {
      put("disk/house/backup.sh", "one")
      const saved = reviewOf([], command, setting).proposals.map(({ draft }) => draft)
      expect(reviewOf(saved, command, setting).verdict).toBe("allow")

      put("disk/house/backup.sh", "two")
      const changed = reviewOf(saved, command, setting)
      expect(changed.reason).toBe("~/house/backup.sh has changed since its rule was saved")
      expect(changed.proposals.map(({ draft }) => draft.pattern)).toEqual([saved.at(-1).pattern])
      expect(reviewOf([...saved, changed.proposals[0].draft], command, setting).verdict).toBe(
        "allow",
      )
    },
  )

  test("counts a script that appears as changed", () => {
    const saved = reviewOf([], "./later.sh", setting).proposals.map(({ draft }) => draft)
    put("disk/house/later.sh")
    expect(reviewOf(saved, "./later.sh", setting).verdict).toBe("ask")
  })

  test("is pinned from the request's facts, and only to scripts that it names", () => {
    put("disk/house/mail.py", "one")
    const recorded = recordFacts(probe)
    const action = actionOf("python3 mail.py a")
    reviewOf([], action, { ...setting, probe: recorded.probe })
    const pinned = (pattern) =>
      withScriptPins({ actionType: "shell_command", pattern }, action, {
        home,
        folder,
        facts: recorded.facts,
      })
    const path = join(folder, "mail.py")
    expect(pinned("python3 mail.py *").scriptPins).toEqual({ [path]: probe.hashOf(path) })
    expect(pinned("python3 *").scriptPins).toBeUndefined()
    expect(scriptsNamedBy(pinned("python3 ~/house/mail.py --to *"), setting)).toEqual([path])
  })
})

test.each([
  "mv Camera/* Sorted",
  "cat Links/*",
  "write: lists/out/a.md",
  "cd lists; ./x > b.md",
  "call: router.example",
])("recorded facts let the phone read %s as the host did", (request) => {
  const { probe: recording, facts } = recordFacts(probe)
  const onHost = reviewOf(["cat *"], request, { ...setting, probe: recording })
  expect(
    reviewOf(["cat *"], request, {
      home,
      folder,
      now: 0,
      facts: JSON.parse(JSON.stringify(facts)),
    }),
  ).toEqual(onHost)
  expect(reviewOf(["cat *"], request, { home, folder, now: 0 })).not.toEqual(onHost)
})
