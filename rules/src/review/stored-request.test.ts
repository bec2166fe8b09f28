import { describe, expect, test } from "vitest"
import { actionOf, ruleOf } from "../cases.test-support"
import {
  currentChoice,
  describeChanges,
  dryRun,
  folderChoices,
  headlineOf,
  irreversibleReason,
  judgeChanges,
  planChoice,
  planCommand,
  recordFacts,
  refusalOf,
  review,
  runsAnything,
  suggestRules,
} from "../index"
import { LOOK, WORK, carried, indexOf, makeHouse } from "../sandbox/house.test-support"

const { scene, changeOf } = makeHouse()
const TRIAL = { actionType: "shell_command", pattern: "*", trial: true, within: ["~/house"] }
const ONE_OFF = "python3 -c 'tidy()'"

/** The request as the host stores it: with facts, and without the disk. */
function stored(rules, given, lines, sandbox = "overlay") {
  const { probe, facts } = recordFacts(scene.probe)
  const live = { ...scene, sandbox, probe }
  const action = actionOf(given)
  const request = { ...action, scene: { ...live, probe: undefined, facts } }
  if (action.actionType === "shell_command") {
    const plan = planCommand(indexOf(rules), action, live)
    Object.assign(request, { unconfined: plan.unconfined, preview: { kind: "command", body: "" } })
    request.actionType = plan.verdict.actionType
    if (lines) {
      const list = lines.map(changeOf)
      const basis = plan.way === "words" ? "words" : "trial"
      const { actionType } = judgeChanges(indexOf(rules), action, list, live, basis)
      Object.assign(request, { actionType, changes: carried(list), trial: "done" })
    }
  }
  review(indexOf(rules), request, live)
  return request
}

const reviewed = (rules, ...rest) => {
  const request = stored(rules, ...rest)
  return review(indexOf(rules), request, request.scene)
}
const shown = ({ pattern, trial, unconfined, within }) =>
  [trial && "trial", unconfined && "unconfined", pattern, within?.join(" ")]
    .filter(Boolean)
    .join(" | ")
const many = (count, line) => Array.from({ length: count }, (_, n) => line.replaceAll("#", n))

describe("Always Allow", () => {
  test.each([
    [
      ["exiftool *"],
      "exiftool -all= Camera",
      ["~ Camera/a.jpg", "~ Camera/b.jpg"],
      ["~/house/Camera/*"],
    ],
    [[LOOK], "mv a.txt Sorted/", ["> a.txt Sorted/a.txt"], ["~/house/**"]],
    [[LOOK], "make", ["+ Makefile", "+ lists/a.md"], ["~/house/Makefile", "~/house/lists/*"]],
    [[], "./tidy.py", ["+ c.txt"], ["./tidy.py * | ~/house", "~/house/c.txt"]],
    [[], "./tidy.py", ["~ a.txt"], ["./tidy.py * | ~/house", "~/house/*"]],
    [[], "rm -f nothing", [], ["trial | * | ~/house"]],
    [[], ONE_OFF, undefined, ["trial | * | ~/house"]],
    [[], "echo 'print(1)' | python3", undefined, ["trial | * | ~/house"]],
    [[], "python3 /tmp/once.py", undefined, ["trial | * | ~/house"]],
    [[], `${ONE_OFF} ~/Pictures`, undefined, ["trial | * | ~/house ~/Pictures"]],
    [
      [],
      ONE_OFF,
      ["~ a.txt"],
      ["trial | * | ~/house", "~/house/**", "~/house/**/*.py", "~/house/**/*.sh"],
    ],
    [[], "df -h", undefined, ["df *"]],
    [[], "df -h; make", undefined, ["df *", "unconfined | make"]],
    [
      [],
      { actionType: "shell_command", target: "ls", unconfined: true },
      undefined,
      ["unconfined | ls *"],
    ],
  ])("under %j for %j with %j proposes %j", (rules, action, lines, patterns) => {
    const { proposals, offersChoice } = reviewed(rules, action, lines)
    const drafts = proposals.map(({ draft }) => draft)
    expect(drafts.map(shown)).toEqual(patterns)
    expect(offersChoice).toBe(patterns[0].startsWith("trial"))
    expect(drafts.map(refusalOf).filter(Boolean)).toEqual([])
    expect(drafts.map(runsAnything)).toEqual(drafts.map((draft) => draft.unconfined === true))
    expect(reviewed([...rules, ...drafts], action, lines).verdict).toBe("allow")
  })

  test("covers the changes past the end of a cut list", () => {
    const lines = [...many(150, "~ Camera/#.jpg"), ...many(80, "~ ~/Pictures/#/a.jpg"), "~ run.sh"]
    const drafts = reviewed(["./tidy.py"], "./tidy.py", lines).proposals.map(({ draft }) => draft)
    expect(drafts.map(shown).sort()).toEqual(["~/Pictures/**", "~/house/**", "~/house/run.sh"])
    const index = indexOf(["./tidy.py", ...drafts])
    expect(
      judgeChanges(index, actionOf("./tidy.py"), lines.map(changeOf), scene, "words").verdict,
    ).toBe("allow")
  })

  test("with no sandbox proposes an unconfined rule, and never a trial", () => {
    const { proposals, risks } = reviewed([], "python3 tidy.py | head", undefined, "none")
    expect(proposals.map(({ draft }) => shown(draft))).toEqual([
      "unconfined | python3 tidy.py * | ~/house",
      "head * | ~/house",
    ])
    expect(risks[0].kind).toBe("unconfined")
  })

  test("proposes nothing for changes that delete, and says what is lost", () => {
    expect(reviewed(WORK, ONE_OFF, many(130, "- #.jpg"))).toMatchObject({
      actionType: "file_delete",
      proposals: [],
      noProposalReason: "Must be approved each time",
      why: ["Deletes are always asked"],
      risks: [{ kind: "deletes", text: "Deletes 130 files (130 kB)" }],
    })
  })

  test("proposes a tunnel's host with no method, since no narrower rule covers it", () => {
    const tunnel = { actionType: "network_call", target: "bank.example:443", method: "CONNECT" }
    const narrow = [
      "call: bank.example/balance",
      { ...ruleOf("call: bank.example"), methods: ["GET", "CONNECT"] },
    ]
    expect(reviewed(narrow, tunnel).proposals[0].draft).toEqual({
      actionType: "network_call",
      pattern: "bank.example",
    })
    expect(reviewed(["call: *", "(deny) call: bank.example/pay"], tunnel).verdict).toBe("ask")
  })

  test("is suggested, and dry-run, from requests that carry changes", () => {
    const history = [1, 2, 3].map((id) => ({ ...stored([], ONE_OFF, []), id, status: "allowed" }))
    expect(suggestRules(history, [], 0).map(({ draft }) => draft)).toEqual([TRIAL])
    const writes = { ...stored([], ONE_OFF, ["+ c.txt"]), id: 4, status: "allowed" }
    expect(dryRun([TRIAL], [], [...history, writes], 0).covered).toEqual(history)
  })
})

test.each([
  [[], "git status -s | head -3", ["No rule allows “git status” and “head” yet"]],
  [[], "ls; rm a.txt", ["No rule allows “ls” yet", "Deletes are always asked"]],
  [[], "sudo rm a.txt", ["Deletes are always asked"]],
  [[], "rm ~/.ssh/old", ["Deletes are always asked"]],
  [[], "send: display:Kitchen", ["No rule allows showing things on this display yet"]],
  [[], "call: https://a.example/x", ["No rule allows this kind of call to this site yet"]],
  [["date *"], "date > a.txt; date >> a.txt", ["No rule allows changing ~/house/a.txt yet"]],
  [
    ["ps *", "make *"],
    "ps; make",
    ["It runs outside the sandbox, which the rule make * does not cover"],
  ],
])("under %j, %j is asked because %j", (rules, action, why) => {
  expect(reviewed(rules, action).why).toEqual(why)
})

test("each folder choice is told from its rules, and offered only where it holds", () => {
  for (const { id, drafts } of folderChoices(scene)) {
    const rules = drafts.map((draft, at) => ({ ...draft, id: String(at) }))
    expect(currentChoice([...rules, ruleOf("call: a.example")], scene, 0)).toBe(id)
  }
  const offered = (sandbox) => folderChoices({ ...scene, sandbox }).map(({ id }) => id)
  expect(["overlay", "read_only", "none", undefined].map(offered)).toEqual([
    ["ask", "look", "work"],
    ["ask", "look"],
    [],
    [],
  ])
  expect(currentChoice(WORK.map(ruleOf), scene, 0)).toBe("work")
})

test("a choice removes the rules that would make it untrue, and keeps a second folder", () => {
  const two = "(trial) * (within . ~/Pictures)"
  const rules = [two, "write: lists/**", "mv *", "ls *", "(deny) write: a.txt"].map(ruleOf)
  const plan = (id) => {
    const { remove, add } = planChoice(id, rules, scene, 0)
    return [remove.map((rule) => rule.id), add.length]
  }
  expect(currentChoice(rules, scene, 0)).toBeUndefined()
  expect(plan("ask")).toEqual([[two, "write: lists/**", "mv *", "ls *"], 0])
  expect(plan("look")).toEqual([["write: lists/**", "mv *"], 0])
  expect(plan("work")).toEqual([[], 3])
})

const purchase = (target, body) => ({
  actionType: "purchase",
  target,
  preview: { kind: "text", body },
})

test.each([
  ["rm -rf ~/Pictures", "Deletes ~/Pictures with everything in it"],
  ["rm a.txt b.txt Camera/a.jpg", "Deletes 3 things in ~/house"],
  ["du -sh ~/Pictures | sort -h", "Looks at names and sizes in ~/Pictures"],
  ["grep milk lists/milk.md", "Reads ~/house/lists/milk.md"],
  ["mkdir -p New && mv Camera/*.jpg New/", "Moves ~/house/Camera/*.jpg to ~/house/New"],
  ['find . -name "*.pdf" -delete', "Deletes .pdf files in ~/house and all its subfolders"],
  ["python3 -m pip install -q openpyxl==3.1 | tail -1", "Installs openpyxl"],
  ["npm i left-pad @a/b@2", "Installs left-pad and @a/b"],
  [
    "pip install openpyxl; rm a.txt",
    "Deletes ~/house/a.txt, runs pip install and uses the network",
  ],
  ["send: agent:Bills", "Hands work to the agent Bills"],
  ["date > c.txt", "Writes ~/house/c.txt"],
  [": > a.txt", "Empties ~/house/a.txt"],
  ["python3 tidy.py", "Runs the script ~/house/tidy.py"],
  [ONE_OFF, "Runs a script that the agent wrote"],
  ["curl -s https://a.example/x", "Contacts a.example"],
  ["git commit -m done", "Runs git commit"],
  ["git reset --hard", "Deletes changes that are not committed"],
  ["sudo shutdown now", "Shuts down, restarts or suspends the computer, as administrator"],
  ["write: lists/milk.md", "Writes to ~/house/lists/milk.md"],
  ["delete: a.txt", "Deletes ~/house/a.txt"],
  ["call: https://a.example/today?q=1", "Reads a.example/today"],
  ["send: ada@a.example, bob@a.example", "Sends a message to ada@a.example and bob@a.example"],
  ["send: display:Kitchen", "Shows something on the display Kitchen"],
  ["send: Display:Hall, display:Den", "Shows something on the display Hall and the display Den"],
  ["send: ada@a.example, display:Hall", "Sends a message to ada@a.example and the display Hall"],
  [purchase("Water bill, 38.00", "Water bill, 38.00"), "Makes a purchase: Water bill, 38.00"],
  [purchase("Milk 1.20", "Milk 1.20\nTotal 91.20"), "Makes a purchase: Milk 1.20"],
  ['tool: lights.dim {"room":"hall"}', "Uses the tool lights.dim"],
  [purchase("shop.example", "shop.example\n\nOat milk, £4.50"), "Buys from shop.example"],
  [
    purchase("shop.example", "ORDER\nOn Friday.\n\nMilk   1.20\nEggs   2.10\nTotal  3.30"),
    "Buys from shop.example",
  ],
  [
    purchase(
      'shop.buy {"a":1}',
      'shop.buy\n{\n  "item": "Red kettle",\n  "price": 24.99,\n  "n": 1\n}',
    ),
    "Makes a purchase with shop.buy",
  ],
])("%j reads %j", (action, headline) => {
  expect(headlineOf(stored([], action))).toBe(headline)
})

test("changes are told in one sentence, which leads a request that carries them", () => {
  const moves = many(170, "").map((_, n) => `> ${n}.pdf ${n % 6}/${n}.pdf`)
  const request = stored([], ONE_OFF, [...many(30, "- #.tmp"), ...moves])
  expect(headlineOf(request)).toBe("Moves 170 files into 6 folders and deletes 30")
  const told = (...lines) => describeChanges(carried(lines.map(changeOf)))
  expect([told(), told("+ New/"), told("+ c.txt")]).toEqual([
    "Changes no files",
    "Creates 1 empty folder",
    "Creates 1 file",
  ])
})

test.each([
  ["rm a.txt", "overlay", null],
  ["delete: a.txt", "none", null],
  ["ls", "none", null],
  ["mv a.txt c.txt", "none", /cannot hold/],
  ["sudo ls", "overlay", /outside the sandbox/],
  ["curl a.example", "overlay", /network/],
  ["buy: shop.example", "overlay", /purchase/],
  ["write: a.txt", null, /own program/],
])("what undo cannot reach: %j with the sandbox %s", (action, sandbox, reason) => {
  expect(irreversibleReason(stored([], action, undefined, sandbox))).toEqual(
    reason && expect.stringMatching(reason),
  )
})

test("a rewrite leads its request, and Always Allow proposes that one file", () => {
  const changes = carried([changeOf("! lists/milk.md")])
  const sentence = "Rewrites ~/house/lists/milk.md, losing most of what it held"
  const byTool = { ...stored(WORK, "write: lists/milk.md"), changes }
  for (const request of [stored(WORK, ONE_OFF, ["! lists/milk.md"]), byTool]) {
    const { risks, proposals } = review(indexOf(WORK), request, request.scene)
    expect(headlineOf(request)).toBe(sentence)
    expect(risks).toContainEqual({ kind: "rewrites", text: sentence })
    expect(proposals.map(({ draft }) => draft.pattern)).toEqual(["~/house/lists/milk.md"])
  }
})

test("a rule for a script says what it leaves to be asked, and opens only its folders", () => {
  expect(reviewed([], "./tidy.py").stillAsks).toContain("will still be asked")
  expect(reviewed([], "./tidy.py", ["+ c.txt"]).stillAsks).toBeNull()
  const plan = planCommand(indexOf(["python3 tidy.py *"]), actionOf("python3 tidy.py"), scene)
  expect(plan).toMatchObject({ way: "words", seesOnlyFolders: true, folders: [scene.folder] })
})

test("opening files to everyone is a risk", () => {
  expect(reviewed([], "chmod -R 777 .").risks.map(({ text }) => text)).toEqual([
    "Lets everyone who uses this computer change everything in ~/house",
  ])
  expect(reviewed([], "chmod +x a.txt").risks).toEqual([])
  expect(headlineOf(stored([], "chmod -R 777 ."))).toBe("Changes the permissions of ~/house")
})

test.each([
  [3, ["Camera/0.jpg", "a.txt"], "Deletes 2 files", ["Deletes 2 files (2 kB)"]],
  [3, ["Camera", "a.txt"], "Changes no files", []],
  [150, ["Camera/0.jpg"], "Rewrites 1 file and deletes 149", ["Deletes 149 files (149 kB)"]],
  [
    150,
    ["Camera"],
    "Rewrites 1 file and deletes 150, except what is kept",
    ["Deletes 150 files (150 kB), except what is kept"],
  ],
])("of %i deletes and a rewrite, keeping %j reads %j", (count, kept, headline, deletes) => {
  const lines = [...many(count, "- Camera/#.jpg"), "- Camera/", "! a.txt"]
  const except = kept.map((name) => `${scene.folder}/${name}`)
  const request = { ...stored([LOOK], ONE_OFF, lines), except }
  const { risks, verdict } = review(indexOf([LOOK]), request, request.scene)
  expect(headlineOf(request)).toBe(headline)
  expect(risks.filter(({ kind }) => kind === "deletes").map(({ text }) => text)).toEqual(deletes)
  expect(verdict).toBe("ask")
})
