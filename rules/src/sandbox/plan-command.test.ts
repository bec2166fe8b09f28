import { symlinkSync } from "node:fs"
import { describe, expect, test } from "vitest"
import { linesOf, ruleOf } from "../cases.test-support"
import { isScratch, judge, planCommand, recordFacts, review } from "../index"
import { LOOK, WORK, indexOf, makeHouse } from "./house.test-support"

const { put, home, folder, scene, plan } = makeHouse()
const command = (target, more) => ({ actionType: "shell_command", target, ...more })

describe("under a trial rule", () => {
  test.each(
    linesOf(`
      ls -la
      rm a.txt
      for f in §(ls); do mv "§f" "Sorted/§f"; done
      find . -name '*.tmp' -delete
      python3 -c 'import os; os.remove("a.txt"); print("/2026/")'
      python3 - <<'END'⏎print(1)⏎END
      echo 'print(1)' | python3
      §tool --fast
      frobnicate a.txt > /tmp/out.txt
      cat /etc/hosts /dev/null /proc/self/status
      cd /tmp && python3 /tmp/once.py
      grep -r TOKEN .
      echo https://example.com > links.txt
      ln -s / root
      mv *.txt /
      echo x > /etc/motd
      mkdir /reins-missing && tar czf /reins-missing/a.tgz lists
      make clean
      if then`),
  )("%j is tried", (target) => {
    expect(plan([LOOK], target)).toMatchObject({
      way: "trial",
      verdict: { verdict: "allow", actionType: "shell_command", ruleIds: [LOOK] },
      unconfined: false,
      trialFolders: [folder],
    })
  })

  test.each(
    linesOf(`
      cat ~/Documents/tax.txt
      ls ..
      cat < ~/Documents/tax.txt
      cp a.txt ~/Documents/
      ls /
      rm -r /*
      ln ~/Documents/tax.txt tax.txt
      python3 -c 'open("~/Documents/tax.txt")'
      bash <<'END'⏎ls ~/Pictures⏎END
      git reset --hard`),
  )("%j is asked, and may be tried first", (target) => {
    expect(plan([LOOK], target)).toMatchObject({ way: "ask", mayTry: true, unconfined: false })
  })

  test.each(
    linesOf(`
      curl https://example.com
      git pull
      pip install pillow
      cat .env
      python3 -c 'open(".env")'
      ls ~/.reins
      sudo ls
      ps aux | grep tidy`),
  )("%j is asked, and cannot be tried", (target) => {
    expect(plan([LOOK], target)).toMatchObject({ way: "ask", mayTry: false })
  })

  test("Never and ask rules come first, but one that may only apply leaves it to the changes", () => {
    const guard = "(deny) delete: Camera"
    expect(plan([LOOK, guard], "rm Camera/a.jpg")).toMatchObject({
      way: "ask",
      mayTry: false,
      verdict: { verdict: "deny" },
    })
    expect(plan([LOOK, "(ask) make"], "ls; make all")).toMatchObject({ way: "ask", mayTry: false })
    expect(plan([LOOK, "(ask) make"], "$tool all").way).toBe("ask")
    expect(plan([LOOK, guard], 'rm "$f"').way).toBe("trial")
  })

  test("it sees the folders of each rule that it needs, and no others", () => {
    const rules = [LOOK, "(trial) * (within ~/Pictures)", "(trial) * (within ~/Documents)"]
    expect(plan(rules, "ls . ~/Pictures").trialFolders).toEqual([folder, `${home}/Pictures`])
    expect(plan([LOOK], command("make", { folders: ["~/Pictures"] })).way).toBe("ask")
  })

  test("a link in the agent's folder opens nothing to it", () => {
    symlinkSync(`${home}/Documents`, `${folder}/papers`)
    expect(plan([LOOK], "ls papers/").way).toBe("ask")
    for (const test of ["", "-type f"])
      expect(plan([LOOK], `find . ${test} -exec cp {} Sorted/ \\;`).way).toBe("trial")
    expect(plan(["(trial) * (within papers Camera)"], "ls Camera").trialFolders).toEqual([
      `${folder}/Camera`,
    ])
  })

  test.each(["too_large", "needs_network", "failed"])("after %s the words decide", (trial) => {
    expect(plan([LOOK], command("make", { trial }))).toMatchObject({ way: "ask", mayTry: false })
  })

  test("rules on its words come first, and a changed script falls back to a trial", () => {
    expect(plan([LOOK, "ls *"], "ls").way).toBe("words")
    const pinned = { ...ruleOf("python3 tidy.py *"), scriptPins: { [`${folder}/tidy.py`]: "old" } }
    expect(plan([pinned], "python3 tidy.py").way).toBe("ask")
    expect(plan([pinned, LOOK], "python3 tidy.py").way).toBe("trial")
  })

  test.each([undefined, "none"])("with the sandbox %s it covers nothing", (sandbox) => {
    for (const target of ["ls", "*", "make"])
      expect(judge(indexOf([LOOK]), command(target), { ...scene, sandbox }).verdict).toBe("ask")
  })

  test.each(["(trial) *", "(trial) * (within /)", "(trial) ls * (within .)"])(
    "%s covers nothing",
    (rule) => {
      expect(plan([rule], "ls").way).toBe("ask")
    },
  )

  test("where a trial can only look, code is tried, and is unconfined if that fails", () => {
    const mac = { sandbox: "read_only" }
    expect(plan([LOOK], "python3 tidy.py", mac)).toMatchObject({ way: "trial", unconfined: false })
    expect(plan([LOOK], "mv a.txt Sorted/", mac)).toMatchObject({ way: "ask", mayTry: false })
    expect(plan([LOOK], command("python3 tidy.py", { trial: "failed" }), mac)).toMatchObject({
      way: "ask",
      unconfined: true,
    })
  })
})

describe("an unconfined command", () => {
  test.each([
    [["*"], "ps aux", "ask"],
    [["ps *", "grep *"], "ps aux | grep tidy", "words"],
    [["ps *", "make *"], "ps aux; make", "ask"],
    [["ps *", "(unconfined) make *"], "ps aux; make", "words"],
    [["(unconfined) *"], "df -h", "words"],
    [["lp *"], "lp a.txt", "words"],
    [["sudo make install"], "sudo make install", "words"],
    [["sudo make install", ...WORK], "sudo make install", "ask"],
    [["sudo apt update", ...WORK], "sudo apt update", "words"],
    [["git *"], "nohup git gc", "ask"],
    [["git *"], "git clone git@example.com:a", "words"],
    [["ls *"], command("ls", { unconfined: true }), "ask"],
    [["write: *"], command("> c.txt", { unconfined: true }), "ask"],
    [["(unconfined) ls *"], command("ls", { unconfined: true }), "words"],
    [["ps *", "grep *"], "ps; grep -r TOKEN .", "ask"],
    [["ps *", "echo *"], "ps; echo > /tmp/a", "ask"],
  ])("under %j, %j goes by %s", (rules, action, way) => {
    expect(plan(rules, action)).toMatchObject({ way, unconfined: true, mayTry: false })
  })

  test.each([
    ["git *", "git log", false],
    ["mv *", "mv a.txt Sorted/", false],
    ["exiftool *", "exiftool Camera/a.jpg", false],
    ["exiftool *", "exiftool -all= Camera/a.jpg", true],
    ["python3 tidy.py *", "python3 tidy.py", true],
    ["make *", "make", true],
    ["frobnicate *", "frobnicate", true],
    ["unzip *", "unzip a.zip", true],
    ["npx *", "npx ls", true],
  ])("with no sandbox, %s and %s: unconfined is %s", (rule, target, unconfined) => {
    const none = { sandbox: "none" }
    expect(plan([rule], target, none)).toMatchObject({
      unconfined,
      way: unconfined ? "ask" : "words",
    })
    expect(plan([`(unconfined) ${rule}`], target, none).way).toBe("words")
    expect(plan([rule], target)).toMatchObject({ unconfined: false, way: "words" })
  })
})

test("a plan names the folders, keys and hosts of a command", () => {
  expect(
    plan([], "cp ~/Documents/tax.txt ~/Pictures/new/deep/ && cat /etc/hosts /tmp/a").folders.sort(),
  ).toEqual([`${home}/Documents`, `${home}/Pictures`, folder])
  expect(plan(["mv * (within . ~/Pictures)"], "mv a.txt Sorted/").folders).toEqual([
    folder,
    `${home}/Pictures`,
  ])
  expect(plan([], "find . -exec sed -i s/a/b/ {} +").namedKeys).toEqual([])
  expect(plan([], "cat .env ~/.ssh/config a.txt").namedKeys).toEqual([
    `${folder}/.env`,
    `${home}/.ssh/config`,
  ])
  expect(
    plan([], "echo https://a.example; curl b.example:8080/x; ./tidy.py https://c.example").hosts,
  ).toEqual(["b.example:8080", "c.example"])
})

test("scratch is free, but for the folders in it that are real", () => {
  const index = indexOf(["mv * (within /tmp/reins-given)"])
  const paths = ["/tmp/a/b.py", "/tmp/reins-given/a", "/tmp/reins-asked/a", "a.txt", "/var/tmp/a"]
  expect(paths.filter((path) => isScratch(index, path, scene, ["/tmp/reins-asked"]))).toEqual([
    paths[0],
  ])
  expect(isScratch(index, "/tmp/a", { ...scene, sandbox: "none" })).toBe(false)
  expect(judge(index, { actionType: "file_delete", target: "/tmp/a" }, scene).verdict).toBe("allow")
  expect(plan(["echo *"], "echo a > /tmp/a.sh; rm /tmp/a.sh").way).toBe("words")
  expect(plan(["*"], "rm -r /tmp").verdict.actionType).toBe("file_delete")
  expect(plan(["python3 /tmp/once.py *"], "python3 /tmp/once.py").way).toBe("ask")
})

describe("a plain command", () => {
  const at = (path) => `${folder}/${path}`
  put("home/house/Odd/-rf")
  put("home/house/Full/a.jpg")

  test("lists its whole effect", () => {
    expect(plan([], "mv -f Camera/*.jpg 'a.txt' Sorted").plain).toEqual({
      kind: "move",
      pairs: ["Camera/a.jpg", "Camera/b.jpg", "a.txt"].map((path) => ({
        from: at(path),
        to: at(`Sorted/${path.replace("Camera/", "")}`),
      })),
    })
    expect(plan([], 'mv Camera/ ~/Pictures/"New name"').plain.pairs).toEqual([
      { from: at("Camera"), to: `${home}/Pictures/New name` },
    ])
    expect(plan([], "rm -r Camera *.txt").plain).toEqual({
      kind: "delete",
      paths: ["Camera", "a.txt", "b.txt"].map(at),
    })
  })

  test.each(
    linesOf(`
      mv a.txt b.txt
      mv Camera/* Full/
      mv Camera/a.jpg Full/a.jpg Sorted/
      mv a.txt Missing/
      mv a.txt b.txt c.txt
      mv Camera Camera/inner
      mv -v a.txt Sorted/
      mv a.txt Sorted/ -b
      mv ?.txt Sorted/
      mv {a,b}.txt Sorted/
      mv a.txt /tmp/
      mv a.txt .env.local
      mv a.txt Sorted/ > log
      mv a.txt Sorted/; ls
      sudo mv a.txt Sorted/
      rm Camera
      rm missing.txt
      rm *.none
      rm Odd/*
      rm "§f"
      rm a.txt a.txt
      rm -r .
      rm -r ~
      rm .env`),
  )("%j is not one", (target) => {
    expect(plan([], target).plain).toBeUndefined()
  })

  test("leaves few facts however many files it moves, and they give the same plan", () => {
    for (let number = 0; number < 300; number++) put(`home/house/Many/${number}.jpg`)
    const { probe, facts } = recordFacts(scene.probe)
    const action = command("mv Many/*.jpg Sorted/")
    const { plain, ...live } = planCommand(indexOf(["mv *"]), action, { ...scene, probe })
    expect(plain.pairs).toHaveLength(300)
    expect(Object.keys(facts).length).toBeLessThan(10)
    expect(planCommand(indexOf(["mv *"]), action, { ...scene, probe: undefined, facts })).toEqual(
      live,
    )
  })
})

describe("code sees no folder that its rule does not open", () => {
  const DIARY = "~/Documents/tax.txt"
  const lending = (code) => [
    command(code, { folders: ["~/Documents"] }),
    command(`ls ~/Documents; ${code}`),
    command(`${code} < ${DIARY}`),
  ]
  const cases = [
    ["python3 tidy.py * (within .)", "python3 tidy.py"],
    ["python3 tidy.py", "python3 tidy.py"],
    ["make", "make"],
  ].flatMap(([rule, code]) => lending(code).map((action) => [rule, action]))

  test.each(cases)("under %s, %j is asked, and its proposal covers it", (rule, action) => {
    const rules = [rule, "ls *"]
    expect(plan(rules, action).way).toBe("ask")
    const proposed = review(indexOf(rules), action, scene).proposals.map(({ draft }, at) => ({
      id: `proposed-${at}`,
      ...draft,
    }))
    expect(plan([...rules, ...proposed], action).way).toBe("words")
  })

  test("a free command opens nothing", () => {
    expect(plan(["make"], `test -f ${DIARY}; make`).folders).toEqual([folder])
  })

  test("a rule for the whole command opens what it spells out", () => {
    const whole = "ls ~/Documents; make"
    expect(plan([whole], whole)).toMatchObject({ way: "words" })
  })
})
