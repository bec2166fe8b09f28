import { symlinkSync } from "node:fs"
import { describe, expect, test } from "vitest"
import { SCENE, actionOf, linesOf, reviewOf, ruleOf, under } from "../cases.test-support"
import { judge, recordFacts } from "../index"
import { indexOf, makeHouse } from "../sandbox/house.test-support"

const { root, put, home, folder, scene } = makeHouse()
const onHost = () => ({ ...scene, sandbox: undefined })

describe("a pattern's path counts", () => {
  under(
    ["call: bank.example/balance", "call: https://*.books.example/loans/*", "call: open.example/*"],
    {
      allow: `
      call: https://BANK.example:443/balance/?month=1#top
      call: https://bank.example/x/../%62alance
      call: https://www.books.example/loans/2026/a
      call: https://open.example`,
      ask: `
      call: https://bank.example/transfer
      call: https://bank.example
      call: https://bank.example/balance/../transfer
      call: https://bank.example/balance/close
      call: https://bank.example/balances
      call: https://bank.example/transfer?x=/balance
      call: https://www.books.example/loans/..%2fpay
      call: https://other.example/www.books.example/loans/a`,
    },
  )
  under(["call: *", "curl *", "(deny) call: shop.example/checkout"], {
    allow: "call: shop.example/checkouts\ncurl shop.example/milk\ncall: shop.example",
    ask: 'curl "shop.example/§page"',
    deny: "call: shop.example/Checkout/pay?x=1\ncall: shop.example//checkout\ncurl shop.example/checkout",
  })
})

describe("throwing work away is a delete", () => {
  under(["*"], {
    delete: `
      git -C lists reset --hard HEAD~1
      git restore .
      git restore --staged --worktree a.md
      git checkout -- a.md
      git checkout .
      git checkout HEAD~1 lists
      git checkout notes.md
      git checkout -f main
      git switch --discard-changes main
      git stash drop
      git stash clear
      git branch -D old
      git tag -d v1
      git push -f
      git push origin main --force-with-lease
      git push origin +main
      git push origin :old
      git push --mirror
      git reflog expire --all
      git gc --prune=now
      git update-ref -d refs/heads/old
      hg revert --all
      gh repo delete a/b`,
    allow: `
      git reset HEAD a.md
      git restore --staged a.md
      git checkout main
      git checkout release/1.2
      git checkout -b fix origin/main
      git switch -c fix
      git stash pop
      git branch -a
      git tag -a v1 -m done
      git push -u origin main:main
      git push --dry-run --force
      git reflog
      git gc`,
  })
})

describe("a read through folders must not reach their keys", () => {
  under(
    ["grep *", "rg *", "tar *", "find *", "cat *", "wc *", "diff *", "zip *"],
    {
      ask: `
        grep -r TOKEN .
        grep -R TOKEN
        rg --hidden TOKEN
        diff -r . lists
        tar czf /dev/stdout .
        zip -r - .
        find . -type f -exec cat {} +`,
      allow: `
        grep -r milk lists
        grep -r milk *
        grep -r --include='*.md' milk .
        grep -r --exclude=.env milk .
        rg TOKEN
        find . -name '*.md' -exec cat {} +
        find . -type f -exec wc -l {} +`,
    },
    onHost,
  )
})

test.each(
  linesOf("cat a.txt\nhead a.txt\nsort < a.txt\nsed -n 1p a.txt\nls | grep milk\njq . a.txt"),
)("the proposal for %j reads no other folder", (target) => {
  const { draft } = reviewOf(["ls *"], target).proposals[0]
  const reading = (path) => reviewOf([draft], `${draft.pattern.slice(0, -2)} p ${path}`).verdict
  expect([reading("lists/b.txt"), reading("~/Documents/tax.txt")]).toEqual(["allow", "ask"])
})

describe("Never rules read widely", () => {
  const never = [
    "git push --force",
    "git pull",
    "cat diary.txt",
    "delete: ~/Photos/",
    "write: ~/Taxes",
    "write: lists/*",
    "buy: Shop.example",
    "tool: door.unlock",
  ]
  under(["*", "write: ~/**", "tool: *", ...never.map((rule) => `(deny) ${rule}`)], {
    deny: `
      git pull --rebase origin main
      git push origin main --force
      cat -n a.txt diary.txt
      delete: ~/Photos/2026/a.jpg
      rm ~/Photos/*.jpg
      write: ~/Taxes/2026/return.txt
      write: lists/old/milk.md
      buy: SHOP.example: 2 items
      buy: https://www.SHOP.example/basket
      tool: door.unlock {"door":"front"}`,
    allow: `
      git pull-request
      git commit -m pull
      git push origin main
      write: ~/Taxes-old/a.txt
      tool: door.unlocked`,
    ask: "buy: workshop.example",
  })
})

describe("macOS's own programs and shell", () => {
  under(["*"], {
    delete: `
      arch -x86_64 rm a
      xcrun rm a
      lockf -t 5 a.lock rm a
      sandbox-exec -n no-network rm a
      taskpolicy -b rm a
      script -q /dev/null rm a
      diskutil eraseDisk APFS New disk4
      tmutil delete /Volumes/Backup
      launchctl submit -l tidy -- rm a
      security delete-keychain a
      dot_clean .`,
    ask: `
      sed -l 'w b.txt' a.txt
      cp -S a.txt b.txt
      tar -cL -f a.tar lists
      git commit -m "§(cat <<'END'⏎1) run ´make´⏎END⏎)"
      git commit -m "§(cat <<'END'⏎1) say "; make; "⏎END⏎)"
      git commit -m "§(cat <<'END'⏎don't⏎END⏎)" -m ')"; make #'`,
    allow: `
      arch
      sed -l 40 -n l a.txt
      git commit -m "§(cat <<'END'⏎1) milk, and don't forget (two) eggs⏎END⏎)"
      git commit -m "§(cat <<'END'⏎Run ´make´ (twice)⏎END⏎)"`,
  })
  under(["ls * (within .)"], { ask: "ls -I ~/Documents" })

  put("home/house/new/milk.md")
  put("home/house/Links/")
  symlinkSync(`${home}/.ssh/config`, `${folder}/Links/key`)
  under(
    ["cp *", "ditto *", "grep *"],
    {
      ask: "cp -R new/ lists\nditto new lists\ngrep -rS Host Links",
      allow: "cp -R new lists\nditto new Sorted",
    },
    onHost,
  )

  test("a newer bash takes a here-document as text", () => {
    const modern = { ...onHost(), probe: { ...scene.probe, bashIsModern: () => true } }
    const target = "git commit -m \"$(cat <<'END'\n1) run `make`\nEND\n)\""
    expect(
      [modern, onHost()].map((one) => reviewOf(["git *", "cat *"], target, one).verdict),
    ).toEqual(["allow", "ask"])
  })
})

describe("with thousands of file rules", () => {
  const many = Array.from({ length: 3000 }, (_, n) => [
    `(deny) delete: d${n}/**`,
    `write: ~/w${n}/*`,
    `(ask) write: **/*.x${n}`,
  ]).flat()
  put("disk/taxes/2026.txt")
  symlinkSync(`${root}/disk/taxes`, `${home}/Taxes`)
  const index = indexOf([...many, "(deny) write: ~/Taxes/**"])

  test("a request looks at the disk only a few times", () => {
    let looks = 0
    const counted = Object.entries(scene.probe).map(([name, look]) => [
      name,
      (path) => (looks++, look(path)),
    ])
    const verdictOf = (text) =>
      judge(index, actionOf(text), { ...onHost(), probe: Object.fromEntries(counted) }).verdict
    expect(["rm -r d1", "rm -r ~", "rm -r e", "write: ~/w7/a"].map(verdictOf)).toEqual([
      "deny",
      "deny",
      "ask",
      "allow",
    ])
    expect(looks).toBeLessThan(60)
  })

  test("a link at the start of one is still followed, on the phone too", () => {
    const { probe, facts } = recordFacts(scene.probe)
    const action = actionOf(`write: ${root}/disk/taxes/2026.txt`)
    expect(judge(index, action, { ...onHost(), probe }).verdict).toBe("deny")
    expect(judge(index, action, { ...onHost(), probe: undefined, facts }).verdict).toBe("deny")
  })
})

test.each([
  ["docker system prune -af", ["Deletes containers, or their images or data"]],
  [
    "rclone sync empty remote:Photos",
    ["Deletes files in remote:Photos", "rclone can send data to another computer"],
  ],
  ['mkdir -p "Sorted/$d"', []],
  ["> notes.txt", ["Empties ~/house/notes.txt"]],
  ["truncate -s 0 notes.txt", ["Empties ~/house/notes.txt"]],
  ["cat /dev/null > notes.txt", ["Empties ~/house/notes.txt"]],
  ["true >> notes.txt", []],
  ["systemctl reboot", ["Shuts down, restarts or suspends the computer"]],
  ["kill -9 -1", ["Ends every program that you have open"]],
  ["kill -0 12", []],
])("the risks of %j are %j", (target, texts) => {
  expect(reviewOf([], target, SCENE).risks.map(({ text }) => text)).toEqual(texts)
})

test("a pattern of two lines covers that script, and not one command of all its words", () => {
  const verdictOf = (target) => reviewOf([ruleOf("ls\npwd")], target).verdict
  expect(["ls\npwd", "ls pwd"].map(verdictOf)).toEqual(["allow", "ask"])
})

test.each([
  ["cat a.txt | head", "head ~/Documents/tax.txt"],
  ["git diff", "git diff /dev/null ~/Documents/tax.txt"],
])("the proposals for %j do not cover %j", (first, later) => {
  const drafts = reviewOf([], first).proposals.map(({ draft }) => draft)
  expect([first, later].map((target) => reviewOf(drafts, target).verdict)).toEqual(["allow", "ask"])
})

describe("a query does not stand in for the end of a rule's path", () => {
  under(["call: shop.example/api/*/status", "call: shop.example/*/find?q=*"], {
    allow: `
      call: https://shop.example/api/1/status?full=1
      call: https://shop.example/books/find?q=tea`,
    ask: `
      call: https://shop.example/api/checkout?x=/status
      call: https://shop.example/checkout?x=/find&q=tea`,
  })
})

describe("a Never rule for a script holds when an interpreter is handed it", () => {
  under(["*", "(deny) ./pay.sh"], {
    allow: "cat pay.sh\nbash other.sh pay.sh",
    deny: "bash pay.sh now\nsh -e ./pay.sh\ncd lists && bash ../pay.sh\nsource pay.sh",
  })
})
